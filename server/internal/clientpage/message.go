package clientpage

import (
	"errors"
	"net/http"

	"github.com/labstack/echo/v4"

	"chalkline/server/internal/apperror"
)

var errReplaced = echo.NewHTTPError(http.StatusGone, "the proposal was replaced by a later version")

// renderErrors answers a handler's error with a page. It returns the error for the request log.
func renderErrors(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		err := next(c)
		if err == nil || c.Response().Committed {
			return err
		}
		statusCode, name := getStatusCode(err), "failurePage"
		switch statusCode {
		case http.StatusNotFound:
			name = "unknownPage"
		case http.StatusGone:
			name = "replacedPage"
		}
		return errors.Join(err, renderTemplate(c, statusCode, name, nil))
	}
}

func getStatusCode(err error) int {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return refusal.Code.HTTPStatus()
	}
	if refusal, ok := errors.AsType[*echo.HTTPError](err); ok {
		return refusal.Code
	}
	return http.StatusInternalServerError
}

func showOnboardingReturn(c echo.Context) error {
	// The page is static and ends a flow that is embedded in the app, so it may be framed.
	c.Response().Header().Set(contentPolicyHeader, contentSources)
	return renderTemplate(c, http.StatusOK, "onboardingReturnPage", nil)
}
