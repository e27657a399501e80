// Package clientpage serves the web pages on which a client reads, decides and pays a proposal.
package clientpage

import (
	"net/http"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"chalkline/server/internal/estimate"
	"chalkline/server/internal/media"
	"chalkline/server/internal/payment"
)

const (
	formBodyLimit = "256K"
	// previewParameter marks the contractor's own look, which records nothing.
	previewParameter = "preview"

	contentPolicyHeader = "Content-Security-Policy"
	contentSources      = "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self'; font-src 'self'; " +
		"connect-src 'self'; base-uri 'none'"
	noFraming = "frame-ancestors 'none'"
)

// Handler serves the pages. A proposal's public token is their only credential.
type Handler struct {
	estimates     *estimate.Service
	payments      *payment.Service
	store         media.Store
	contentPolicy string
}

// NewHandler returns a Handler.
func NewHandler(estimates *estimate.Service, payments *payment.Service, store media.Store) *Handler {
	// Browsers apply form-action to the redirect from the payment form to the checkout too.
	formAction := "form-action 'self' " + payments.GetCheckoutOrigin()
	return &Handler{
		estimates:     estimates,
		payments:      payments,
		store:         store,
		contentPolicy: contentSources + "; " + noFraming + "; " + formAction,
	}
}

// RegisterRoutes adds the pages to router.
func (h *Handler) RegisterRoutes(router *echo.Echo) {
	pageMiddleware := []echo.MiddlewareFunc{h.setPageHeaders, renderErrors, middleware.BodyLimit(formBodyLimit)}
	get := func(path string, handler echo.HandlerFunc) {
		router.Match([]string{http.MethodGet, http.MethodHead}, path, handler, pageMiddleware...)
	}
	post := func(path string, handler echo.HandlerFunc) {
		router.POST(path, handler, pageMiddleware...)
	}

	get(assetPathPrefix+":version/*", serveAsset)
	get(payment.OnboardingReturnPath, showOnboardingReturn)

	get("/p/:token", h.showProposal)
	get("/p/:token/pdf", h.servePDF)
	get("/p/:token/logo", h.serveLogo)
	get("/p/:token/photos/:index", h.servePhoto)
	post("/p/:token/view", h.recordView)
	post("/p/:token/accept", h.acceptProposal)
	post("/p/:token/decline", h.declineProposal)

	get("/p/:token/payments/:id", h.showPayment)
	post("/p/:token/payments/:id/checkout", h.startCheckout)

	get("/p/*", func(echo.Context) error { return echo.ErrNotFound })

	// A refused form leaves the browser at the form's action, from where it may be reloaded.
	get("/p/:token/accept", h.showProposal)
	get("/p/:token/decline", h.showProposal)
	get("/p/:token/payments/:id/checkout", h.showPayment)
}

func (h *Handler) setPageHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		header := c.Response().Header()
		header.Set(contentPolicyHeader, h.contentPolicy)
		header.Set("Referrer-Policy", "no-referrer")
		header.Set("X-Robots-Tag", "noindex, nofollow")
		header.Set("X-Content-Type-Options", "nosniff")
		header.Set("Cache-Control", "no-store")
		return next(c)
	}
}

// findCurrentProposal returns the proposal of the request's token, or errReplaced.
func (h *Handler) findCurrentProposal(c echo.Context) (*estimate.ProposalView, error) {
	view, err := h.estimates.GetProposal(c.Request().Context(), c.Param("token"))
	if err == nil && view.IsReplaced {
		return nil, errReplaced
	}
	return view, err
}

func isPreview(c echo.Context) bool {
	return c.QueryParam(previewParameter) == "1"
}
