package mail_test

import (
	"errors"
	"net/http"
	netmail "net/mail"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/mail"
	"chalkline/server/internal/model"
)

func TestMarkupQuotesAndLineBreaksStayText(t *testing.T) {
	t.Parallel()
	const name = "\"Đặng\" <b>Tile</b> 王,\r\nBcc: extra@recipient.example"
	const flattenedName = "\"Đặng\" <b>Tile</b> 王, Bcc: extra@recipient.example"
	kit := testkit.New(t)

	kit.CreateOwner(testkit.JSON{"name": name}).CreateSentEstimate("100")

	messages := kit.ListMail("")
	require.Len(t, messages, 1)
	assert.Equal(t, flattenedName, messages[0].FromName)
	assert.Equal(t, "Proposal from "+flattenedName+": Kitchen and hall floor", messages[0].Subject)
	assert.Empty(t, messages[0].Header.Get("Bcc"))
	assert.NotContains(t, messages[0].HTML, "<b>")
	assert.Contains(t, messages[0].HTML, "&lt;b&gt;Tile&lt;/b&gt;")
}

func TestBusinessNameCannotChangeTheSenderAddress(t *testing.T) {
	t.Parallel()
	kit := testkit.New(t)

	for _, name := range []string{`Al "Tile" <al@other.example>, \`, `Café \ "Tile" <al@other.example>`, "Harbor Café", strings.Repeat("王", 200)} {
		kit.CreateOwner(testkit.JSON{"name": name}).CreateSentEstimate("100")

		senders, err := kit.ListMail(testkit.ClientEmail)[0].Header.AddressList("From")
		require.NoError(t, err, name)
		assert.Equal(t, []*netmail.Address{{Name: name, Address: "no-reply@chalkline.example"}}, senders)
	}
}

func TestLogoIsEmbeddedInProportion(t *testing.T) {
	t.Parallel()
	kit := testkit.New(t)
	owner := kit.CreateOwner()
	owner.UploadLogo(kit.CreatePNG(2000, 200)).RequireStatus(http.StatusOK)

	owner.CreateSentEstimate("100")

	assert.Regexp(t, `<img src="data:image/png;base64,[^"]+" alt="" width="120" height="12"`, kit.ListMail(testkit.ClientEmail)[0].HTML)
}

func TestRejectedRecipientShowsOnTheTimeline(t *testing.T) {
	t.Parallel()
	kit := testkit.New(t)
	owner := kit.CreateOwner()
	draft := owner.CreateDraft("100")
	require.NoError(t, kit.Query().Model(&model.Client{ID: draft.ClientID}).Update("email", "dana@typo.invalid").Error)

	owner.SendEstimate(draft.ID, model.DeliveryEmail).RequireStatus(http.StatusOK)
	kit.WaitForJobs()

	timeline := kit.ListTimeline(draft.ID)
	require.Len(t, timeline, 3)
	assert.Equal(t, model.EventDeliveryFailed, timeline[2].Kind)
	assert.Equal(t, "dana@typo.invalid", *timeline[2].Detail)
}

func TestTemporaryRefusalIsRetried(t *testing.T) {
	t.Parallel()
	kit := testkit.New(t)
	kit.Inbox.SetRecipientFilter(func(string) error { return errors.New("try again later") })
	sent := kit.CreateOwner().CreateSentEstimate("100")
	require.Empty(t, kit.ListMail(""))

	kit.Inbox.SetRecipientFilter(func(string) error { return nil })
	kit.Clock.Advance(time.Minute)
	kit.RunSweeps()

	assert.Len(t, kit.ListMail(testkit.ClientEmail), 1)
	assert.NotContains(t, kit.ListTimelineKinds(sent.ID), model.EventDeliveryFailed)
}

func TestBusinessSendsTwoHundredMessagesAnHour(t *testing.T) {
	t.Parallel()
	kit := testkit.New(t)
	owner := kit.CreateOwner()
	draft := owner.CreateDraft("100")
	owner.Write(func(tx *database.Tx) error {
		for range 200 {
			require.NoError(t, kit.App.Outbox.EnqueueWithinLimit(tx, mail.Message{To: testkit.ClientEmail, Brand: mail.AppBrand}))
		}
		return nil
	})

	owner.SendEstimate(draft.ID, model.DeliveryEmail).RequireError(apperror.EmailLimitExceeded)
	kit.Clock.Advance(time.Hour)
	owner.SendEstimate(draft.ID, model.DeliveryEmail).RequireStatus(http.StatusOK)
}

func TestInitialsSkipSymbols(t *testing.T) {
	for name, expected := range map[string]string{"Alder Floor & Tile": "AF", "b & k": "BK", "王": "王", "***": ""} {
		assert.Equal(t, expected, mail.Brand{Name: name}.GetInitials())
	}
}
