package testkit

import (
	"bytes"
	"fmt"
	"image"
	"image/png"
	"maps"
	"net/http"
	"path/filepath"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"chalkline/server/internal/database"
	"chalkline/server/internal/estimate"
	"chalkline/server/internal/model"
)

// ClientEmail is the address of the client that CreateDraft creates.
const ClientEmail = "dana@whitfield.example"

// SamplePDF passes the server's type check.
var SamplePDF = []byte("%PDF-1.4\n%%EOF\n")

// User is a signed-in user.
type User struct {
	*Client
	model.Actor
}

// CreateUser returns a user who belongs to no business.
func (k *Kit) CreateUser() *User {
	id := uuid.New()
	user := model.User{ID: id, Email: fmt.Sprintf("user-%.8s@alderfloor.example", id)}
	require.NoError(k.t, k.Query().Create(&user).Error)
	token, err := k.App.Auth.IssueToken(id)
	require.NoError(k.t, err)
	return &User{Client: k.NewClient(token), Actor: model.Actor{UserID: id, Email: user.Email}}
}

// CreateOwner returns the owner of a new business in Los Angeles, with no tax and the default
// fee policy. overrides replace fields of the body of POST /business.
func (k *Kit) CreateOwner(overrides ...JSON) *User {
	k.t.Helper()
	body := JSON{"name": "Alder Floor & Tile", "phone": "(555) 010-0142", "timeZone": "America/Los_Angeles"}
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	owner := k.CreateUser()
	owner.BusinessID, owner.Role = Decode[model.Business](owner.Post("/business", body)).ID, model.RoleOwner
	return owner
}

// CreateMember returns a user who has accepted an invitation from owner.
func (k *Kit) CreateMember(owner *User) *User {
	k.t.Helper()
	member := k.CreateUser()
	invitation := Decode[model.Invitation](owner.Post("/invitations", JSON{"email": member.Email}))
	member.Post("/invitations/"+invitation.ID.String()+"/accept", nil).RequireStatus(http.StatusOK)
	member.BusinessID, member.Role = owner.BusinessID, model.RoleMember
	return member
}

// Write runs write in a transaction of the user's business.
func (u *User) Write(write func(tx *database.Tx) error) {
	u.kit.t.Helper()
	require.NoError(u.kit.t, u.kit.App.DB.WriteBusiness(u.kit.t.Context(), u.BusinessID, write))
}

// CreateDraft stores a draft for a new client, with one line item for each of lineTotals.
func (u *User) CreateDraft(lineTotals ...string) *model.Estimate {
	u.kit.t.Helper()
	var draft *model.Estimate
	u.Write(func(tx *database.Tx) error {
		client := &model.Client{
			ID: uuid.New(), BusinessID: u.BusinessID, Name: "Dana Whitfield",
			Email: new(ClientEmail), Phone: new("(555) 010-0177"), JobAddress: new("18 Juniper Lane"),
		}
		require.NoError(u.kit.t, tx.InsertRecord(client))
		draft = estimate.NewDraft(tx, uuid.New(), client.ID, u.UserID)
		draft.Title, draft.ScopeText = "Kitchen and hall floor", "Remove the tile and install vinyl plank."
		require.NoError(u.kit.t, estimate.InsertDraft(tx, draft))
		for index, lineTotal := range lineTotals {
			amount := decimal.RequireFromString(lineTotal)
			require.NoError(u.kit.t, tx.InsertRecord(&model.LineItem{
				ID: uuid.New(), BusinessID: u.BusinessID, EstimateID: draft.ID, Position: index,
				Description: fmt.Sprintf("Item %d", index+1), Qty: decimal.NewFromInt(1), Unit: model.UnitEach,
				UnitPrice: amount, LineTotal: amount,
			}))
		}
		return estimate.RecalculateTotals(tx, draft)
	})
	return draft
}

// SendEstimate sends the estimate by channel, as a phone that is up to date does.
func (u *User) SendEstimate(id uuid.UUID, channel model.DeliveryChannel) *Response {
	return u.SendEstimateAtCursor(id, channel, Reload[model.Business](u.kit, u.BusinessID).SyncCounter)
}

// SendEstimateAtCursor sends the estimate as a phone that has pulled up to cursor does.
func (u *User) SendEstimateAtCursor(id uuid.UUID, channel model.DeliveryChannel, cursor int64) *Response {
	return u.SendFile(http.MethodPost, "/estimates/"+id.String()+"/send", "pdf", SamplePDF,
		map[string]string{"deliveryChannel": string(channel), "cursor": strconv.FormatInt(cursor, 10)})
}

// CreateSentEstimate is CreateDraft followed by a Send by e-mail.
func (u *User) CreateSentEstimate(lineTotals ...string) *model.Estimate {
	u.kit.t.Helper()
	id := u.CreateDraft(lineTotals...).ID
	u.SendEstimate(id, model.DeliveryEmail).RequireStatus(http.StatusOK)
	return Reload[model.Estimate](u.kit, id)
}

// CreateAcceptedEstimate is CreateSentEstimate followed by the client's acceptance.
func (u *User) CreateAcceptedEstimate(lineTotals ...string) *model.Estimate {
	u.kit.t.Helper()
	sent := u.CreateSentEstimate(lineTotals...)
	require.NoError(u.kit.t, u.kit.App.Estimates.Accept(u.kit.t.Context(), sent.PublicToken, "Dana Whitfield"))
	return Reload[model.Estimate](u.kit, sent.ID)
}

// Reload returns the stored record with the given id.
func Reload[Record any](k *Kit, id uuid.UUID) *Record {
	k.t.Helper()
	var record Record
	require.NoError(k.t, k.Query().Where("id = ?", id).Take(&record).Error)
	return &record
}

// CountRecords returns how many records of a type are stored.
func CountRecords[Record any](k *Kit) int {
	var count int64
	require.NoError(k.t, k.Query().Model(new(Record)).Count(&count).Error)
	return int(count)
}

// ListTimeline returns the estimate's timeline, oldest first.
func (k *Kit) ListTimeline(estimateID uuid.UUID) []model.TimelineEvent {
	var events []model.TimelineEvent
	require.NoError(k.t, k.Query().Where("estimate_id = ?", estimateID).Order("sync_sequence, id").Find(&events).Error)
	return events
}

// ListTimelineKinds returns the kinds of ListTimeline's events.
func (k *Kit) ListTimelineKinds(estimateID uuid.UUID) []model.TimelineEventKind {
	var kinds []model.TimelineEventKind
	for _, event := range k.ListTimeline(estimateID) {
		kinds = append(kinds, event.Kind)
	}
	return kinds
}

// CreatePNG returns a transparent image.
func (k *Kit) CreatePNG(width, height int) []byte {
	var encoded bytes.Buffer
	require.NoError(k.t, png.Encode(&encoded, image.NewNRGBA(image.Rect(0, 0, width, height))))
	return encoded.Bytes()
}

// ListStoredFiles waits for the jobs, then returns the keys of the files in the media store.
func (k *Kit) ListStoredFiles() []string {
	k.WaitForJobs()
	keys, err := filepath.Glob(filepath.Join(k.Config.MediaDirectory, "*", "*"))
	require.NoError(k.t, err)
	for index, path := range keys {
		keys[index] = strings.TrimPrefix(path, k.Config.MediaDirectory+"/")
	}
	return keys
}
