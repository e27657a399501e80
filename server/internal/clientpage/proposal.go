package clientpage

import (
	"errors"
	"net/http"

	"github.com/labstack/echo/v4"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

// The decision sheets, as named by the `sheet` query parameter.
const (
	acceptSheet  = "accept"
	declineSheet = "decline"
)

type proposalPage struct {
	page
	// Sheet is rendered open, which is how the forms work without JavaScript.
	Sheet sheet
	// DueRequest is the oldest request that the client can pay, if any.
	DueRequest    *requestView
	OtherRequests []*requestView
}

type sheet struct {
	Name string
	// Value and BrokenRule belong to the sheet's one field, after a refused submission.
	Value      string
	BrokenRule apperror.Rule
}

// IsUndecided reports whether the client can still accept or decline.
func (p proposalPage) IsUndecided() bool {
	return p.Status == model.EstimateSent || p.Status == model.EstimateViewed
}

func (h *Handler) showProposal(c echo.Context) error {
	return h.renderProposal(c, http.StatusOK, sheet{Name: c.QueryParam("sheet")})
}

func (h *Handler) renderProposal(c echo.Context, statusCode int, openSheet sheet) error {
	view, err := h.findCurrentProposal(c)
	if err != nil {
		return err
	}

	data := proposalPage{page: newPage(c, view)}
	if data.IsUndecided() && (openSheet.Name == acceptSheet || openSheet.Name == declineSheet) {
		data.Sheet = openSheet
	}
	if view.Status == model.EstimateAccepted {
		requests, err := h.payments.ListProposalRequests(c.Request().Context(), &view.Proposal)
		if err != nil {
			return err
		}
		for _, request := range requests {
			switch entry := h.newRequestView(data.page, request); {
			case request.Status == model.PaymentRequested && data.DueRequest == nil:
				data.DueRequest = entry
			case request.Status != model.PaymentCanceled:
				data.OtherRequests = append(data.OtherRequests, entry)
			}
		}
	}
	return renderTemplate(c, statusCode, "proposalPage", data)
}

func (h *Handler) recordView(c echo.Context) error {
	if !isPreview(c) {
		if err := h.estimates.MarkViewed(c.Request().Context(), c.Param("token")); err != nil {
			return err
		}
	}
	return c.NoContent(http.StatusNoContent)
}

func (h *Handler) acceptProposal(c echo.Context) error {
	if isPreview(c) {
		return h.showProposal(c)
	}
	name := c.FormValue("name")
	err := h.estimates.Accept(c.Request().Context(), c.Param("token"), name)
	return h.respondToDecision(c, err, sheet{Name: acceptSheet, Value: name})
}

func (h *Handler) declineProposal(c echo.Context) error {
	if isPreview(c) {
		return h.showProposal(c)
	}
	reason := c.FormValue("reason")
	err := h.estimates.Decline(c.Request().Context(), c.Param("token"), reason)
	return h.respondToDecision(c, err, sheet{Name: declineSheet, Value: reason})
}

// respondToDecision answers a refusal with the proposal as it now stands: expired, decided,
// replaced, or with the submitted sheet and its field error.
func (h *Handler) respondToDecision(c echo.Context, decisionErr error, submitted sheet) error {
	if decisionErr == nil {
		return c.Redirect(http.StatusSeeOther, "/p/"+c.Param("token"))
	}
	refusal, isRefusal := errors.AsType[*apperror.Error](decisionErr)
	if !isRefusal {
		return decisionErr
	}
	for _, rule := range refusal.Fields {
		submitted.BrokenRule = rule
	}
	return h.renderProposal(c, refusal.Code.HTTPStatus(), submitted)
}
