// Package sqlcount reports how many SQL statements a request ran.
package sqlcount

import (
	"context"
	"strconv"
	"sync/atomic"

	"github.com/jackc/pgx/v5"
	"github.com/labstack/echo/v4"
)

// Header is the response header that holds the count. BEGIN and COMMIT are included.
const Header = "X-Sql-Statement-Count"

type counterKey struct{}

// Tracer is the pgx.QueryTracer that counts for Middleware.
type Tracer struct{}

// TraceQueryStart implements pgx.QueryTracer.
func (Tracer) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	if counter, ok := ctx.Value(counterKey{}).(*atomic.Int64); ok {
		counter.Add(1)
	}
	return ctx
}

// TraceQueryEnd implements pgx.QueryTracer.
func (Tracer) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

// Middleware sets Header on each response.
func Middleware(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		counter := &atomic.Int64{}
		response := c.Response()
		c.SetRequest(c.Request().WithContext(context.WithValue(c.Request().Context(), counterKey{}, counter)))
		response.Before(func() { response.Header().Set(Header, strconv.FormatInt(counter.Load(), 10)) })
		return next(c)
	}
}
