// Package fixedassistant stands in for the model and the transcriber. It always describes the same
// job, and its output goes through the server's own validation and pricing.
package fixedassistant

import (
	"context"
	"encoding/json"
	"errors"
	"strings"
	"sync"

	"github.com/google/uuid"

	"chalkline/server/internal/assistant"
	"chalkline/server/internal/model"
)

// Transcript is the text of every voice note.
const Transcript = "Pull the old tile in the kitchen and hall, vinyl plank throughout. " +
	"There’s a dip by the sink, so figure about three hours of leveling. New quarter round on all the baseboards."

// ScopeText is the scope of every draft.
const ScopeText = "Remove the tile in the kitchen and hall, level the subfloor and install vinyl plank with new trim."

var errSimulatedFailure = errors.New("the fixed assistant was set to fail")

// Assistant is an assistant.Drafter and an assistant.Transcriber.
type Assistant struct {
	mutex                sync.Mutex
	settingsByBusinessID map[uuid.UUID]setting
}

// New returns an Assistant that succeeds for every business.
func New() *Assistant {
	return &Assistant{settingsByBusinessID: map[uuid.UUID]setting{}}
}

// Transcribe implements assistant.Transcriber.
func (a *Assistant) Transcribe(ctx context.Context, recording assistant.Recording) (string, error) {
	outcome, err := a.waitForOutcome(ctx, recording.BusinessID, func(b Behavior) Outcome { return b.Transcription })
	if err != nil {
		return "", err
	}
	if outcome == Fail {
		return "", errSimulatedFailure
	}
	return Transcript, nil
}

// DraftEstimate implements assistant.Drafter.
func (a *Assistant) DraftEstimate(ctx context.Context, request assistant.DraftRequest) (string, error) {
	outcome, err := a.waitForOutcome(ctx, request.BusinessID, func(b Behavior) Outcome { return b.Generation })
	if err != nil {
		return "", err
	}
	output := buildOutput(request.Job.Measurements)
	switch outcome {
	case Unavailable:
		return "", errSimulatedFailure
	case Invalid:
		output.LineItems = nil
	}
	encoded, err := json.Marshal(output)
	return string(encoded), err
}

func buildOutput(measurements []assistant.Measurement) assistant.Output {
	floorIDs, trimIDs := selectMeasurementIDs(measurements)
	const area = model.UnitSquareFoot
	return assistant.Output{
		ScopeParagraphs: []string{ScopeText},
		LineItems: []assistant.OutputLine{
			{Description: "Remove existing tile", Category: "Removal", Unit: area, Qty: 168, UnitPrice: 2.75, MeasurementIDs: floorIDs},
			{Description: "Vinyl plank, 20 mil", Category: "Materials", Unit: area, Qty: 168, UnitPrice: 4.29, MeasurementIDs: floorIDs, WastePct: 10},
			{Description: "Level subfloor", Category: "Prep", Unit: model.UnitHour, Qty: 3, UnitPrice: 85},
			{Description: "Install plank", Category: "Labor", Unit: area, Qty: 168, UnitPrice: 3.25, MeasurementIDs: floorIDs},
			{Description: "Quarter round", Category: "Trim", Unit: model.UnitLinearFoot, Qty: 64, UnitPrice: 3.50, MeasurementIDs: trimIDs},
		},
	}
}

// selectMeasurementIDs returns every floor area, and the typed lengths or else the rooms' perimeters.
func selectMeasurementIDs(measurements []assistant.Measurement) (floorIDs, trimIDs []string) {
	var perimeterIDs []string
	for _, measurement := range measurements {
		isArea := measurement.Unit == model.UnitSquareFoot || measurement.Unit == model.UnitSquareYard
		switch {
		case strings.HasSuffix(measurement.ID, ":perimeter"):
			perimeterIDs = append(perimeterIDs, measurement.ID)
		case measurement.Unit == model.UnitLinearFoot:
			trimIDs = append(trimIDs, measurement.ID)
		case isArea && !strings.HasSuffix(measurement.ID, ":wall"):
			floorIDs = append(floorIDs, measurement.ID)
		}
	}
	if len(trimIDs) == 0 {
		return floorIDs, perimeterIDs
	}
	return floorIDs, trimIDs
}
