package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"math"
	"net/http"
	"strconv"

	"github.com/labstack/echo/v4"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
)

func newErrorHandler(logger *slog.Logger) echo.HTTPErrorHandler {
	return func(err error, c echo.Context) {
		ctx := c.Request().Context()
		coded := convertError(err)
		status := coded.Code.HTTPStatus()
		if status >= http.StatusInternalServerError && !errors.Is(ctx.Err(), context.Canceled) {
			logger.ErrorContext(ctx, "request failed", "method", c.Request().Method, "route", c.Path(), "error", err)
		}
		if c.Response().Committed {
			return
		}
		if coded.RetryAfter > 0 {
			c.Response().Header().Set(echo.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(coded.RetryAfter.Seconds()))))
		}
		if err := c.JSON(status, coded); err != nil {
			logger.DebugContext(ctx, "error response was not written", "error", err)
		}
	}
}

// convertError returns what the caller may learn of err.
func convertError(err error) *apperror.Error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.BodyTooLarge, "the body is larger than %d bytes", tooLarge.Limit)
	}
	if coded, ok := errors.AsType[*apperror.Error](database.TranslateError(err)); ok {
		return coded
	}
	if routerError, ok := errors.AsType[*echo.HTTPError](err); ok {
		switch {
		case routerError.Code == http.StatusNotFound || routerError.Code == http.StatusMethodNotAllowed:
			return apperror.New(apperror.RouteNotFound, "no route has this method and path")
		case routerError.Code == http.StatusRequestEntityTooLarge:
			return apperror.New(apperror.BodyTooLarge, "the body is larger than the route allows")
		case routerError.Code < http.StatusInternalServerError:
			return apperror.New(apperror.InvalidRequest, "%v", routerError.Message)
		}
	}
	return apperror.New(apperror.InternalError, "the server failed to process the request")
}
