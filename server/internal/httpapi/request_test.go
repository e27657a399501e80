package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/api"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
)

func TestEveryErrorCodeOfTheContractHasAStatus(t *testing.T) {
	for _, value := range api.GetSpec().Components.Schemas["ErrorCode"].Value.Enum {
		if code := apperror.Code(value.(string)); code != apperror.InternalError {
			assert.NotEqual(t, http.StatusInternalServerError, code.HTTPStatus(), code)
		}
	}
}

func TestMalformedRequestsGetCodedErrors(t *testing.T) {
	_, owner := testkit.StartBusiness(t)
	sendPath := "/estimates/" + owner.CreateDraft("100").ID.String() + "/send"
	putPolicy := func(contentType, body string) *testkit.Response {
		return owner.Send(http.MethodPut, "/business/fee-policy", contentType, []byte(body))
	}

	owner.Get("/no-such-route").RequireError(apperror.RouteNotFound)
	owner.Delete("/members/not-a-uuid").RequireError(apperror.InvalidRequest)
	owner.Get("/sync?since=-1").RequireError(apperror.ValidationFailed)
	owner.Get("/ws").RequireError(apperror.InvalidRequest)
	putPolicy("application/json", `{"feePayer":`).RequireError(apperror.InvalidRequest)
	putPolicy("application/json", `null`).RequireError(apperror.ValidationFailed)
	putPolicy("application/json", `{"feePayer":"client","cardFeePct":0}`).RequireError(apperror.ValidationFailed)
	putPolicy("text/plain", `{"feePayer":"client"}`).RequireError(apperror.InvalidRequest)
	owner.Send(http.MethodPost, sendPath, "multipart/form-data", nil).RequireError(apperror.InvalidRequest)
	owner.Send(http.MethodPost, sendPath, "multipart/form-data; boundary=", nil).RequireError(apperror.InvalidRequest)
	owner.Send(http.MethodPost, sendPath, "multipart/form-data; boundary=x", []byte("--x\r\nno colon\r\n\r\n")).RequireError(apperror.InvalidRequest)
	owner.SendFile(http.MethodPost, sendPath, "pdf", testkit.SamplePDF, nil).RequireError(apperror.ValidationFailed)
	owner.SendFile(http.MethodPut, "/business/logo", "image", nil, nil).RequireError(apperror.ValidationFailed)
}

func TestJSONBodyIsLimitedToTwoMegabytes(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/sync", strings.NewReader(strings.Repeat(" ", 2<<20+1)))
	request.ContentLength = -1
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+owner.Token)
	response := httptest.NewRecorder()

	kit.App.Router.ServeHTTP(response, request)

	assert.Equal(t, http.StatusRequestEntityTooLarge, response.Code)
	assert.Contains(t, response.Body.String(), "larger than 2097152 bytes")
}

func TestPDFIsLimitedToTwentyFiveMegabytes(t *testing.T) {
	_, owner := testkit.StartBusiness(t)
	pdf := slices.Concat(testkit.SamplePDF, make([]byte, 25<<20))

	owner.SendFile(http.MethodPost, "/estimates/"+owner.CreateDraft("100").ID.String()+"/send", "pdf", pdf,
		map[string]string{"deliveryChannel": "email", "cursor": "9"}).RequireError(apperror.FileTooLarge)
}

func TestInternalErrorHidesItsCause(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	require.NoError(t, kit.Query().Exec("DROP TABLE invitations").Error)

	refusal := owner.Get("/invitations").RequireError(apperror.InternalError)

	assert.NotContains(t, refusal.Message, "invitations")
	assert.Contains(t, kit.GetLog(), "SQLSTATE 42P01")
}

func TestHealthFailsWithoutPostgreSQL(t *testing.T) {
	kit, _ := testkit.StartBusiness(t)
	kit.NewClient("").Get("/healthz").RequireStatus(http.StatusOK)

	require.NoError(t, kit.App.DB.Close())

	kit.NewClient("").Get("/healthz").RequireError(apperror.ServiceUnavailable)
}

func TestMembershipLookupIsOneStatement(t *testing.T) {
	_, owner := testkit.StartBusiness(t)

	assert.Equal(t, 1, owner.Get("/me").GetStatementCount())
}

func TestLogHoldsNoTokenOrCode(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	sent := owner.CreateSentEstimate("100")
	code := kit.RequestCode(owner.Email)
	browser := kit.NewClient("")
	session := testkit.Decode[api.Session](browser.Post("/auth/verify", testkit.JSON{"email": owner.Email, "code": code}))
	browser.Get(*sent.ProposalURL)
	browser.Get(*sent.ProposalURL + "/no-such-page")
	browser.PostForm(*sent.ProposalURL+"/accept", url.Values{"name": {"Dana"}})
	kit.WaitForJobs()
	require.NoError(t, kit.Query().Exec("DROP TABLE proposals").Error)
	browser.Get(*sent.ProposalURL).RequireStatus(http.StatusInternalServerError)

	kit.Stop()

	assert.Contains(t, kit.GetLog(), "route=/p/:token")
	assert.NotRegexp(t, `\b`+code+`\b`, kit.GetLog())
	for _, token := range []string{owner.Token, session.Token, sent.PublicToken} {
		assert.NotContains(t, kit.GetLog(), token)
	}
}
