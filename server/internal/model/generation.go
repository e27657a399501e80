package model

import (
	"time"

	"github.com/google/uuid"
)

// MergeMode is how generated lines join the existing ones.
type MergeMode string

// Values of MergeMode.
const (
	MergeReplace MergeMode = "replace"
	MergeAppend  MergeMode = "append"
)

// GenerationStatus is the state of a generation.
type GenerationStatus string

// Values of GenerationStatus.
const (
	GenerationQueued    GenerationStatus = "queued"
	GenerationRunning   GenerationStatus = "running"
	GenerationSucceeded GenerationStatus = "succeeded"
	GenerationFailed    GenerationStatus = "failed"
	GenerationCanceled  GenerationStatus = "canceled"
)

// GenerationStep is the current step of a running generation.
type GenerationStep string

// Values of GenerationStep.
const (
	StepTranscribing GenerationStep = "transcribing"
	StepDrafting     GenerationStep = "drafting"
	StepChecking     GenerationStep = "checking"
)

// Generation is one run of the assistant on a draft.
type Generation struct {
	ID         uuid.UUID        `json:"id"`
	BusinessID uuid.UUID        `json:"-"`
	EstimateID uuid.UUID        `json:"estimateId"`
	MergeMode  MergeMode        `json:"mergeMode"`
	Status     GenerationStatus `json:"status"`
	Step       *GenerationStep  `json:"step"`
	ErrorCode  *string          `json:"errorCode"`
	CreatedAt  time.Time        `json:"createdAt"`
	FinishedAt *time.Time       `json:"finishedAt"`
	// DraftSequence is the sync sequence of the estimate that the generation works from. A later
	// one means that the draft has been edited.
	DraftSequence int64 `json:"-"`
	SyncStamp
}

// IsActive reports whether the generation is queued or running.
func (g *Generation) IsActive() bool { return g.FinishedAt == nil }
