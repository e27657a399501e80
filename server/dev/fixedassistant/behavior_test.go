package fixedassistant_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/fixedassistant"
	"chalkline/server/internal/assistant"
)

func putBehavior(standIn *fixedassistant.Assistant, businessID uuid.UUID, body string) int {
	router := echo.New()
	standIn.RegisterRoutes(router)
	response := httptest.NewRecorder()
	router.ServeHTTP(response, httptest.NewRequest(http.MethodPut, "/dev/assistant/"+businessID.String(), strings.NewReader(body)))
	return response.Code
}

func TestABehaviorAppliesToOneBusinessOnly(t *testing.T) {
	standIn, businessID := fixedassistant.New(), uuid.New()
	require.Equal(t, http.StatusNoContent, putBehavior(standIn, businessID, `{"generation": "unavailable"}`))

	_, ownErr := standIn.DraftEstimate(t.Context(), assistant.DraftRequest{BusinessID: businessID})
	_, otherErr := standIn.DraftEstimate(t.Context(), assistant.DraftRequest{BusinessID: uuid.New()})

	assert.Error(t, ownErr)
	assert.NoError(t, otherErr)
}

func TestAnUnknownOutcomeIsRefused(t *testing.T) {
	assert.Equal(t, http.StatusBadRequest, putBehavior(fixedassistant.New(), uuid.New(), `{"generation": "slow"}`))
}
