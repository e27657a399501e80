package datasync_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

func TestDeletingAnEstimateLeavesOneTombstone(t *testing.T) {
	kit, owner := startWithOwner(t)
	draft := owner.CreateDraft("100")
	owner.CreateRoom(draft.ID, "Kitchen", 12, 10)

	pushed := owner.Apply(testkit.NewDeletion(model.EntityEstimate, draft.ID))

	assert.Equal(t, []model.Deletion{{Entity: model.EntityEstimate, ID: draft.ID}}, owner.Pull(pushed.Cursor-1).Deletions)
	assert.Zero(t, testkit.CountRecords[model.RoomScan](kit))
}

func TestDeletingAMissingRecordSucceeds(t *testing.T) {
	_, owner := startWithOwner(t)
	draft := owner.CreateDraft()
	line := newLine(draft.ID, 1, 1)
	owner.Apply(line, testkit.NewDeletion(model.EntityClient, draft.ClientID))

	pushed := owner.Push(testkit.NewDeletion(model.EntityLineItem, line.ID),
		testkit.NewDeletion(model.EntityEstimate, draft.ID), testkit.NewDeletion(model.EntityClient, draft.ClientID))

	for _, result := range pushed.Results {
		assert.Equal(t, http.StatusOK, result.StatusCode)
	}
}

func TestADeletedRecordCannotBeWrittenAgain(t *testing.T) {
	_, owner := startWithOwner(t)
	draft := owner.CreateDraft()
	owner.Apply(testkit.NewDeletion(model.EntityEstimate, draft.ID))
	recreation := newEstimate(draft.ClientID)
	recreation.ID = draft.ID

	requireRefusal(t, owner, recreation, apperror.RecordDeleted)
	requireRefusal(t, owner, testkit.NewUpdate(model.EntityEstimate, draft.ID, JSON{"title": "Bath"}, nil), apperror.RecordDeleted)
	requireRefusal(t, owner, newLine(draft.ID, 1, 1), apperror.RecordDeleted)
}

func TestARecordCanBeCreatedAndDeletedInOnePush(t *testing.T) {
	kit, owner := startWithOwner(t)
	capture := testkit.NewCreation(model.EntityCapture, JSON{"estimateId": owner.CreateDraft().ID, "kind": "room"})
	room := testkit.NewCreation(model.EntityRoomScan, JSON{
		"captureId": capture.ID, "name": "Hall", "lengthFt": 12, "widthFt": 4, "heightFt": 8, "openings": 0,
	})

	owner.Apply(capture, room, testkit.NewDeletion(model.EntityCapture, capture.ID))

	assert.Zero(t, testkit.CountRecords[model.Capture](kit))
	assert.Zero(t, testkit.CountRecords[model.RoomScan](kit))
}

func TestDeletingAnEstimateThatWasSentMeanwhileIsRefused(t *testing.T) {
	_, owner := startWithOwner(t)

	sent := owner.CreateSentEstimate("100")

	requireRefusal(t, owner, testkit.NewDeletion(model.EntityEstimate, sent.ID), apperror.EstimateChanged)
}

func TestDeletingAClientDeletesItsDrafts(t *testing.T) {
	_, owner := startWithOwner(t)
	client := newClient()
	draft := newEstimate(client.ID)

	owner.Apply(client, draft, testkit.NewDeletion(model.EntityClient, client.ID))

	assert.ElementsMatch(t, []model.Deletion{
		{Entity: model.EntityClient, ID: client.ID}, {Entity: model.EntityEstimate, ID: draft.ID},
	}, owner.Pull(0).Deletions)
}

func TestDeletingAClientWithASentEstimateIsRefused(t *testing.T) {
	_, owner := startWithOwner(t)

	sent := owner.CreateSentEstimate("100")

	requireRefusal(t, owner, testkit.NewDeletion(model.EntityClient, sent.ClientID), apperror.ClientHasEstimates)
}
