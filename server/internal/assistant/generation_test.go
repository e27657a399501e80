package assistant_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/api"
	"chalkline/server/dev/fixedassistant"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

const groutOutput = `{"scopeParagraphs": ["Regrout the bath."], "lineItems": [
	{"description": "Regrout", "category": "Labor", "unit": "hr", "qty": 4, "unitPrice": 80}]}`

func TestAGenerationIsMeasuredAndPricedByTheServer(t *testing.T) {
	f := newFixture(t)
	f.owner.CreateRoom(f.draft.ID, "Kitchen", 12, 10)
	f.owner.CreateCapture(f.draft.ID, model.CaptureMeasure, JSON{"label": "Hall", "value": 48, "unit": "sqft", "createdAt": "2999-01-01T00:00:00Z"})
	f.owner.Apply(testkit.NewCreation(model.EntityPriceItem, JSON{"name": "vinyl plank, 20 MIL", "unit": "sqft", "unitPrice": 5}))

	generated := testkit.Decode[api.GeneratedEstimate](f.generate(uuid.New(), model.MergeReplace))

	var summaries []string
	for _, line := range generated.LineItems {
		summaries = append(summaries, fmt.Sprintf("%s: %s × %s, unsure %t", line.Description, line.Qty, line.UnitPrice, line.AIUnsure))
	}
	require.Equal(t, []string{
		"Remove existing tile: 168 × 2.75, unsure true",
		"Vinyl plank, 20 mil: 184.8 × 5, unsure false",
		"Level subfloor: 3 × 85, unsure true",
		"Install plank: 168 × 3.25, unsure true",
		"Quarter round: 44 × 3.5, unsure true",
	}, summaries)
	assert.Equal(t, new("Kitchen 120 + Hall 48, plus 10% waste"), generated.LineItems[1].QuantitySource)
	assert.Equal(t, "2341", testkit.Reload[model.Estimate](f.Kit, f.draft.ID).Total.String())
}

func TestReplaceReachesOtherPhonesBySync(t *testing.T) {
	f := newFixture(t)
	before := f.owner.Pull(0)

	f.generate(uuid.New(), model.MergeReplace).RequireStatus(http.StatusOK)

	after := f.owner.Pull(before.Cursor)
	assert.Equal(t, []model.Deletion{{Entity: model.EntityLineItem, ID: before.LineItems[0].ID}}, after.Deletions)
	assert.Len(t, after.LineItems, 5)
	assert.Equal(t, fixedassistant.ScopeText, after.Estimates[0].ScopeText)
	assert.Equal(t, model.GenerationSucceeded, after.Generations[0].Status)
}

func TestAppendAddsAfterTheExistingScopeAndLines(t *testing.T) {
	f := newFixture(t)

	generated := testkit.Decode[api.GeneratedEstimate](f.generate(uuid.New(), model.MergeAppend))

	assert.Equal(t, f.draft.ScopeText+"\n\n"+fixedassistant.ScopeText, generated.ScopeText)
	require.Len(t, generated.LineItems, 6)
	assert.Equal(t, "Item 1", generated.LineItems[0].Description)
}

func TestAGenerationThatWouldPassTheTotalLimitChangesNothing(t *testing.T) {
	server := startModelServer(t, completeWith(strings.Replace(groutOutput, "80", "99999999", 1)))
	f := newFixture(t, useModelServer(server))

	f.generate(uuid.New(), model.MergeReplace).RequireError(apperror.TotalLimitExceeded)

	assert.Equal(t, []string{"Item 1"}, f.listDescriptions())
}

func TestTheModelIsSentTheCapturesAndPricesButNotTheClient(t *testing.T) {
	server := startModelServer(t, completeWith(groutOutput))
	f := newFixture(t, useModelServer(server))
	roomID := f.owner.CreateRoom(f.draft.ID, "Bath", 8, 5)
	f.addVoiceNote()
	f.owner.Apply(testkit.NewCreation(model.EntityPriceItem, JSON{"name": "Epoxy grout", "unit": "sqft", "unitPrice": 3}))
	f.CreateOwner().Apply(testkit.NewCreation(model.EntityPriceItem, JSON{"name": "Competitor’s price", "unit": "ea", "unitPrice": 1}))

	f.generate(uuid.New(), model.MergeAppend).RequireStatus(http.StatusOK)

	body := server.readRequestBody(t, 0)
	for _, expected := range []string{"Vinyl plank in the kitchen", fixedassistant.Transcript, roomID.String() + ":wall", "Epoxy grout", "Item 1 (1 ea)"} {
		assert.Contains(t, body, expected)
	}
	for _, private := range []string{"Whitfield", "Juniper", "Competitor"} {
		assert.NotContains(t, body, private)
	}
}

func TestTheModelIsSentEightImagesWithDocumentsFirst(t *testing.T) {
	server := startModelServer(t, completeWith(groutOutput))
	f := newFixture(t, useModelServer(server))
	for range 10 {
		f.owner.CreateCaptureWithFile(f.draft.ID, model.CapturePhoto, f.CreatePNG(4, 3))
	}
	f.owner.CreateCaptureWithFile(f.draft.ID, model.CaptureDocument, f.CreatePNG(4, 3))

	f.generate(uuid.New(), model.MergeReplace).RequireStatus(http.StatusOK)

	body := server.readRequestBody(t, 0)
	assert.Equal(t, 8, strings.Count(body, "data:image/jpeg;base64,"))
	assert.Contains(t, body[:strings.Index(body, "data:image")], "A document")
}

func TestAnInvalidOutputIsRetriedWithItsErrors(t *testing.T) {
	server := startModelServer(t, completeWith(strings.Replace(groutOutput, `"qty": 4`, `"qty": -4`, 1)), completeWith(groutOutput))
	f := newFixture(t, useModelServer(server))

	f.generate(uuid.New(), model.MergeReplace).RequireStatus(http.StatusOK)

	assert.Contains(t, server.readRequestBody(t, 1), "lineItems[0].qty breaks the rule")
	assert.Equal(t, []string{"Regrout"}, f.listDescriptions())
}

func TestTwoInvalidOutputsFailAndChangeNothing(t *testing.T) {
	for name, handler := range map[string]http.HandlerFunc{
		"malformed JSON": completeWith(groutOutput[:60]),
		"wrong unit":     completeWith(strings.Replace(groutOutput, `"hr"`, `"hours"`, 1)),
		"no items":       completeWith(`{"scopeParagraphs": ["Regrout."], "lineItems": []}`),
		"length limit":   respondWith(http.StatusOK, `{"choices": [{"finish_reason": "length", "message": {"content": "{"}}]}`),
	} {
		t.Run(name, func(t *testing.T) {
			server := startModelServer(t, handler)
			f := newFixture(t, useModelServer(server))
			before := testkit.Reload[model.Estimate](f.Kit, f.draft.ID)

			f.generate(uuid.New(), model.MergeReplace).RequireError(apperror.AssistantOutputInvalid)

			assert.Len(t, server.getRequests(), 2)
			assert.Equal(t, before, testkit.Reload[model.Estimate](f.Kit, f.draft.ID))
			assert.Equal(t, []string{"Item 1"}, f.listDescriptions())
		})
	}
}

func TestAnUnavailableModelIsReportedByResponseAndBySync(t *testing.T) {
	f := newFixture(t)
	f.setBehavior(fixedassistant.Behavior{Generation: fixedassistant.Unavailable})

	f.generate(uuid.New(), model.MergeReplace).RequireError(apperror.AssistantUnavailable)

	generation := f.owner.Pull(0).Generations[0]
	assert.Equal(t, model.GenerationFailed, generation.Status)
	assert.Equal(t, new("assistant_unavailable"), generation.ErrorCode)
}
