package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// The limits per estimate.
const (
	MaxLineItems = 500
	MaxCaptures  = 200
	MaxPhotos    = 30
)

const (
	openingAreaSqft   = 20
	areaDecimalPlaces = 2
)

// CaptureKind is the type of a capture.
type CaptureKind string

// Values of CaptureKind.
const (
	CaptureText     CaptureKind = "text"
	CaptureVoice    CaptureKind = "voice"
	CapturePhoto    CaptureKind = "photo"
	CaptureDocument CaptureKind = "document"
	CaptureRoom     CaptureKind = "room"
	CaptureMeasure  CaptureKind = "measure"
)

// HasFile reports whether a capture of this kind has a file to upload.
func (k CaptureKind) HasFile() bool {
	return k == CaptureVoice || k == CapturePhoto || k == CaptureDocument
}

// UploadState is the state of a capture's file. The server stores only local and done.
type UploadState string

// Values of UploadState.
const (
	UploadLocal     UploadState = "local"
	UploadUploading UploadState = "uploading"
	UploadDone      UploadState = "done"
	UploadFailed    UploadState = "failed"
)

// TranscriptStatus is the state of a voice note's transcription.
type TranscriptStatus string

// Values of TranscriptStatus.
const (
	TranscriptPending     TranscriptStatus = "pending"
	TranscriptDone        TranscriptStatus = "done"
	TranscriptFailed      TranscriptStatus = "failed"
	TranscriptUnavailable TranscriptStatus = "unavailable"
)

// Capture is one piece of information from the job site.
type Capture struct {
	ID               uuid.UUID         `json:"id"`
	BusinessID       uuid.UUID         `json:"-"`
	EstimateID       uuid.UUID         `json:"estimateId"`
	Kind             CaptureKind       `json:"kind"`
	Text             *string           `json:"text"`
	MediaPath        *string           `json:"mediaPath"`
	DurationSec      *int              `json:"durationSec"`
	Waveform         []int             `json:"waveform" gorm:"serializer:json"`
	Transcript       *string           `json:"transcript"`
	TranscriptStatus *TranscriptStatus `json:"transcriptStatus"`
	Label            *string           `json:"label"`
	Value            *decimal.Decimal  `json:"value"`
	Unit             *Unit             `json:"unit"`
	ShowOnProposal   bool              `json:"showOnProposal"`
	UploadState      UploadState       `json:"uploadState"`
	CreatedAt        time.Time         `json:"createdAt"`
	SyncStamp
}

// RoomScan holds the dimensions of a room capture.
type RoomScan struct {
	ID            uuid.UUID       `json:"id"`
	BusinessID    uuid.UUID       `json:"-"`
	EstimateID    uuid.UUID       `json:"estimateId"`
	CaptureID     uuid.UUID       `json:"captureId"`
	Name          string          `json:"name"`
	LengthFt      decimal.Decimal `json:"lengthFt"`
	WidthFt       decimal.Decimal `json:"widthFt"`
	HeightFt      decimal.Decimal `json:"heightFt"`
	FloorAreaSqft decimal.Decimal `json:"floorAreaSqft"`
	WallAreaSqft  decimal.Decimal `json:"wallAreaSqft"`
	Openings      int             `json:"openings"`
	SyncStamp
}

// GetPerimeterFt returns the unrounded length of the room's walls.
func (r *RoomScan) GetPerimeterFt() decimal.Decimal {
	return r.LengthFt.Add(r.WidthFt).Mul(decimal.NewFromInt(2))
}

// CalculateAreas sets the floor area, and the wall area less openings, from the dimensions.
func (r *RoomScan) CalculateAreas() {
	wallArea := r.GetPerimeterFt().Mul(r.HeightFt).Sub(decimal.NewFromInt(int64(r.Openings) * openingAreaSqft))
	r.FloorAreaSqft = r.LengthFt.Mul(r.WidthFt).Round(areaDecimalPlaces)
	r.WallAreaSqft = decimal.Max(wallArea, decimal.Zero).Round(areaDecimalPlaces)
}
