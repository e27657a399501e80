package testkit

import (
	"maps"
	"net/http"
	"strconv"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"chalkline/server/api"
	"chalkline/server/internal/model"
)

// SampleAudio passes the server's type check as an M4A recording.
var SampleAudio = []byte("\x00\x00\x00\x1cftypM4A \x00\x00\x00\x00M4A mp42isom")

// NewCreation returns a change that creates a record with a new id.
func NewCreation(entity model.Entity, fields JSON) api.Change {
	return newChange(entity, uuid.New(), api.ChangeOperationCreate, fields, nil)
}

// NewUpdate returns a change that updates a record. baseFields may be nil.
func NewUpdate(entity model.Entity, id uuid.UUID, fields, baseFields JSON) api.Change {
	return newChange(entity, id, api.ChangeOperationUpdate, fields, baseFields)
}

// NewDeletion returns a change that deletes a record. An estimate is expected to be a first draft.
func NewDeletion(entity model.Entity, id uuid.UUID) api.Change {
	return newChange(entity, id, api.ChangeOperationDelete, nil, JSON{"status": model.EstimateDraft, "version": 1})
}

func newChange(entity model.Entity, id uuid.UUID, operation api.ChangeOperation, fields, baseFields JSON) api.Change {
	change := api.Change{ChangeID: uuid.New(), Entity: api.ChangeEntity(entity), ID: id, Operation: operation}
	if fields != nil {
		change.Fields = &fields
	}
	if baseFields != nil {
		change.BaseFields = &baseFields
	}
	return change
}

// PostChanges sends changes to POST /sync.
func (u *User) PostChanges(changes ...api.Change) *Response {
	return u.Post("/sync", api.PushInput{BusinessID: u.BusinessID, Changes: changes})
}

// Push returns the result of PostChanges, in which changes may have been refused.
func (u *User) Push(changes ...api.Change) api.PushResult {
	u.kit.t.Helper()
	return Decode[api.PushResult](u.PostChanges(changes...))
}

// Apply is Push, and fails the test unless every change is applied.
func (u *User) Apply(changes ...api.Change) api.PushResult {
	u.kit.t.Helper()
	pushed := u.Push(changes...)
	for _, result := range pushed.Results {
		require.Equal(u.kit.t, http.StatusOK, result.StatusCode, "error: %v", result.Error)
	}
	return pushed
}

// Pull returns the page after the cursor since.
func (u *User) Pull(since int64) api.PullResult {
	u.kit.t.Helper()
	return Decode[api.PullResult](u.Get("/sync?since=" + strconv.FormatInt(since, 10)))
}

// CreateCapture pushes a capture without a file, and returns its id.
func (u *User) CreateCapture(estimateID uuid.UUID, kind model.CaptureKind, fields JSON) uuid.UUID {
	u.kit.t.Helper()
	allFields := JSON{"estimateId": estimateID, "kind": kind}
	maps.Copy(allFields, fields)
	return u.applyCreation(model.EntityCapture, allFields)
}

// CreateRoom pushes a room capture and its scan, and returns the scan's id.
func (u *User) CreateRoom(estimateID uuid.UUID, name string, lengthFt, widthFt float64) uuid.UUID {
	u.kit.t.Helper()
	return u.applyCreation(model.EntityRoomScan, JSON{
		"captureId": u.CreateCapture(estimateID, model.CaptureRoom, nil),
		"name":      name, "lengthFt": lengthFt, "widthFt": widthFt, "heightFt": 8, "openings": 2,
	})
}

// CreateCaptureWithFile pushes a capture, uploads its file, and returns its id.
func (u *User) CreateCaptureWithFile(estimateID uuid.UUID, kind model.CaptureKind, content []byte) uuid.UUID {
	u.kit.t.Helper()
	id := u.CreateCapture(estimateID, kind, nil)
	u.UploadFile(id, content).RequireStatus(http.StatusOK)
	return id
}

// UploadFile sends content as the file of a capture.
func (u *User) UploadFile(captureID uuid.UUID, content []byte) *Response {
	return u.SendFile(http.MethodPut, "/media/"+captureID.String(), "file", content, nil)
}

func (u *User) applyCreation(entity model.Entity, fields JSON) uuid.UUID {
	u.kit.t.Helper()
	creation := NewCreation(entity, fields)
	u.Apply(creation)
	return creation.ID
}
