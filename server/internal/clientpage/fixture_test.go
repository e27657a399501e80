package clientpage_test

import (
	"html"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"chalkline/server/dev/testkit"
	"chalkline/server/internal/database"
	"chalkline/server/internal/estimate"
	"chalkline/server/internal/model"
)

// fixture is a business whose clients cover the credit card fee, and a client's browser.
type fixture struct {
	*testkit.Kit
	owner   *testkit.User
	browser *testkit.Client
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	kit := testkit.New(t)
	return &fixture{Kit: kit, owner: kit.CreateOwner(testkit.JSON{"feePayer": "client"}), browser: kit.NewClient("")}
}

// sendDraft runs each SQL statement on a new draft of 1,000.00, then sends the draft.
func (f *fixture) sendDraft(t *testing.T, statements ...string) *model.Estimate {
	t.Helper()
	draft := f.owner.CreateDraft("1000")
	for _, statement := range statements {
		require.NoError(t, f.Query().Exec(statement).Error)
	}
	f.owner.Write(func(tx *database.Tx) error {
		return estimate.RecalculateTotals(tx, testkit.Reload[model.Estimate](f.Kit, draft.ID))
	})
	f.owner.SendEstimate(draft.ID, model.DeliveryEmail).RequireStatus(http.StatusOK)
	return f.reloadEstimate(draft)
}

func (f *fixture) reloadEstimate(stale *model.Estimate) *model.Estimate {
	return testkit.Reload[model.Estimate](f.Kit, stale.ID)
}

func (f *fixture) reviseEstimate(sent *model.Estimate) {
	body := testkit.JSON{"expectedStatus": sent.Status, "expectedVersion": sent.Version}
	f.owner.Post("/estimates/"+sent.ID.String()+"/revise", body).RequireStatus(http.StatusOK)
}

// readPage returns the visible text of the page at target.
func (f *fixture) readPage(target string) string {
	return extractText(f.browser.Get(target).RequireStatus(http.StatusOK))
}

var tagPattern = regexp.MustCompile(`<[^>]*>`)

func extractText(response *testkit.Response) string {
	text := html.UnescapeString(tagPattern.ReplaceAllString(string(response.Body), " "))
	return strings.Join(strings.Fields(text), " ")
}
