package httpapi

import (
	"compress/gzip"
	"context"
	"log/slog"
	"net"
	"net/netip"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"chalkline/server/api"
)

const minCompressedBytes = 4096

type echoContextKey struct{}

// NewRouter returns a router with logging, panic recovery and coded errors, but no routes.
func NewRouter(logger *slog.Logger, trustedProxies []netip.Prefix) *echo.Echo {
	router := echo.New()
	router.HTTPErrorHandler = newErrorHandler(logger)
	router.IPExtractor = newIPExtractor(trustedProxies)
	router.Use(newRequestLogger(logger), middleware.RecoverWithConfig(middleware.RecoverConfig{
		DisableStackAll: true,
		LogErrorFunc: func(c echo.Context, err error, stack []byte) error {
			logger.ErrorContext(c.Request().Context(), "handler panicked", "route", c.Path(), "stack", string(stack))
			return err
		},
	}))
	return router
}

// RegisterRoutes adds every operation of openapi.yaml to router, behind the checks that the
// file declares for it.
func (s *Server) RegisterRoutes(router *echo.Echo) {
	middlewares := map[string][]echo.MiddlewareFunc{}
	for _, pathItem := range api.GetSpec().Paths.Map() {
		for _, operation := range pathItem.Operations() {
			chain := append([]echo.MiddlewareFunc{setPrivateHeaders}, s.newAccessChecks(operation)...)
			middlewares[operation.OperationID] = append(chain, newRequestCheck(operation))
		}
	}
	middlewares["pullChanges"] = append(middlewares["pullChanges"],
		middleware.GzipWithConfig(middleware.GzipConfig{Level: gzip.BestSpeed, MinLength: minCompressedBytes}))

	handler := api.NewStrictHandler(s, []api.StrictMiddlewareFunc{exposeEchoContext})
	api.RegisterHandlersWithOptions(router, handler, api.RegisterHandlersOptions{OperationMiddlewares: middlewares})
}

func exposeEchoContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c echo.Context, request any) (any, error) {
		c.SetRequest(c.Request().WithContext(context.WithValue(c.Request().Context(), echoContextKey{}, c)))
		return next(c, request)
	}
}

// getEchoContext returns the request's Echo context, for what the generated types omit.
func getEchoContext(ctx context.Context) echo.Context {
	return ctx.Value(echoContextKey{}).(echo.Context)
}

func setPrivateHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
		c.Response().Header().Set(echo.HeaderXContentTypeOptions, "nosniff")
		return next(c)
	}
}

// newRequestLogger logs the route pattern and never the path, which can hold a client's token.
func newRequestLogger(logger *slog.Logger) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			startedAt := time.Now()
			if err := next(c); err != nil {
				c.Error(err)
			}
			logger.InfoContext(c.Request().Context(), "request", "method", c.Request().Method, "route", c.Path(),
				"status", c.Response().Status, "durationMs", time.Since(startedAt).Milliseconds())
			return nil
		}
	}
}

func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	if len(trustedProxies) == 0 {
		return echo.ExtractIPDirect()
	}
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		options = append(options, echo.TrustIPRange(&net.IPNet{
			IP: prefix.Masked().Addr().AsSlice(), Mask: net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen()),
		}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}
