// Package assistant transcribes voice notes and drafts estimates from captures. A model chooses the
// work; this package validates its output, computes the quantities and applies the price list.
package assistant

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"chalkline/server/internal/model"
)

// ErrIncompleteOutput marks an answer that was cut off, refused or empty. It counts as invalid
// output. Any other error of a Drafter means that the model is unavailable.
var ErrIncompleteOutput = errors.New("incomplete output")

// Drafter writes a draft for a job.
type Drafter interface {
	// DraftEstimate returns unvalidated text that should hold an Output as JSON.
	DraftEstimate(ctx context.Context, request DraftRequest) (string, error)
}

// DraftRequest is everything that a Drafter is given.
type DraftRequest struct {
	BusinessID uuid.UUID
	Job        Job
	Images     []Image
	// Rejection is set on the second attempt.
	Rejection *Rejection
}

// Job is the captured data, as the prompt describes it.
type Job struct {
	Title         string        `json:"title"`
	Notes         []string      `json:"notes,omitempty"`
	Transcripts   []string      `json:"transcripts,omitempty"`
	Measurements  []Measurement `json:"measurements,omitempty"`
	PriceList     []ListedPrice `json:"priceList,omitempty"`
	ExistingScope string        `json:"existingScope,omitempty"`
	ExistingLines []string      `json:"existingLines,omitempty"`
}

// ListedPrice is a price item as the model sees it.
type ListedPrice struct {
	ID        uuid.UUID       `json:"id"`
	Name      string          `json:"name"`
	Unit      model.Unit      `json:"unit"`
	UnitPrice decimal.Decimal `json:"unitPrice"`
	Category  string          `json:"category"`
}

// Image is a photo or a scanned document.
type Image struct {
	Caption string
	JPEG    []byte
}

// Rejection is an invalid output and the reason that it was rejected.
type Rejection struct {
	Output string
	Reason string
}
