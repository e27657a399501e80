package fixedassistant

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
)

// Outcome is what a call to the Assistant does. The zero value succeeds.
type Outcome string

// Values of Outcome.
const (
	Succeed Outcome = "succeed"
	// Hold blocks the call until the business's Behavior is set again.
	Hold Outcome = "hold"
	// Invalid makes a draft without line items.
	Invalid Outcome = "invalid"
	// Unavailable makes a draft fail as an unreachable model does.
	Unavailable Outcome = "unavailable"
	// Fail makes a transcription fail.
	Fail Outcome = "fail"
)

// Behavior is how the Assistant answers one business.
type Behavior struct {
	Generation    Outcome `json:"generation"`
	Transcription Outcome `json:"transcription"`
}

type setting struct {
	behavior Behavior
	// replaced is closed when the business gets its next setting.
	replaced chan struct{}
}

// SetBehavior applies behavior to the business's later calls, and to those on hold.
func (a *Assistant) SetBehavior(businessID uuid.UUID, behavior Behavior) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	if previous, ok := a.settingsByBusinessID[businessID]; ok {
		close(previous.replaced)
	}
	a.settingsByBusinessID[businessID] = setting{behavior, make(chan struct{})}
}

func (a *Assistant) waitForOutcome(ctx context.Context, businessID uuid.UUID, selectOutcome func(Behavior) Outcome) (Outcome, error) {
	for {
		a.mutex.Lock()
		current := a.settingsByBusinessID[businessID]
		a.mutex.Unlock()
		if outcome := selectOutcome(current.behavior); outcome != Hold {
			return outcome, nil
		}
		select {
		case <-current.replaced:
		case <-ctx.Done():
			return "", ctx.Err()
		}
	}
}

// RegisterRoutes adds PUT /dev/assistant/:businessId, whose JSON body is a Behavior.
func (a *Assistant) RegisterRoutes(router *echo.Echo) {
	router.PUT("/dev/assistant/:businessId", func(c echo.Context) error {
		businessID, err := uuid.Parse(c.Param("businessId"))
		if err != nil {
			return c.String(http.StatusBadRequest, "businessId: "+err.Error())
		}
		var behavior Behavior
		if err := json.NewDecoder(c.Request().Body).Decode(&behavior); err != nil {
			return c.String(http.StatusBadRequest, "body: "+err.Error())
		}
		if !slices.Contains([]Outcome{"", Succeed, Hold, Invalid, Unavailable}, behavior.Generation) ||
			!slices.Contains([]Outcome{"", Succeed, Hold, Fail}, behavior.Transcription) {
			return c.String(http.StatusBadRequest, fmt.Sprintf("body %+v has an unknown outcome", behavior))
		}
		a.SetBehavior(businessID, behavior)
		return c.NoContent(http.StatusNoContent)
	})
}
