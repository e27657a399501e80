package clientpage

import (
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"strings"

	"github.com/labstack/echo/v4"
	"github.com/shopspring/decimal"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
)

// maxConfirmingReloads is how often the page reloads, a second apart, while it awaits the
// processor's confirmation.
const maxConfirmingReloads = 20

// requestView is a payment request as its client sees it.
type requestView struct {
	*model.PaymentRequest
	Page page
	// CanPayOnline is false while the business cannot take payments.
	CanPayOnline bool
	// SelectedMethod is checked on the form.
	SelectedMethod model.PaymentMethod
	// CheckoutError is the reason that the last attempt to open a checkout failed, if any.
	CheckoutError apperror.Code
}

func (h *Handler) newRequestView(parent page, request *model.PaymentRequest) *requestView {
	view := &requestView{
		PaymentRequest: request,
		Page:           parent,
		CanPayOnline:   parent.Business.PayoutReady && h.payments.GetCheckoutOrigin() != "",
		SelectedMethod: model.MethodCard,
	}
	if !request.AllowsMethod(model.MethodCard) {
		view.SelectedMethod = model.MethodBankDebit
	}
	return view
}

// GetURL returns the address of suffix under the request's link.
func (r *requestView) GetURL(suffix string) string {
	return r.Page.GetURL("/payments/" + r.ID.String() + suffix)
}

// GetReceiptNumber returns a short reference that the client can quote.
func (r *requestView) GetReceiptNumber() string {
	return fmt.Sprintf("%d-%s", r.Page.Content.Number, strings.ToUpper(r.ID.String()[30:]))
}

type paymentPage struct {
	*requestView
	// UnpaidAmount is the proposal's total less its paid base amounts.
	UnpaidAmount decimal.Decimal
	// IsConfirming is true between the client's return from a checkout and the processor's event.
	IsConfirming bool
	// IsReloading is true while a confirming page still reloads by itself.
	IsReloading bool
}

// findPaymentPage keeps the receipt of a replaced proposal available, and nothing else of it.
func (h *Handler) findPaymentPage(c echo.Context) (*paymentPage, error) {
	view, err := h.estimates.GetProposal(c.Request().Context(), c.Param("token"))
	if err != nil {
		return nil, err
	}
	requests, err := h.payments.ListProposalRequests(c.Request().Context(), &view.Proposal)
	if err != nil {
		return nil, err
	}

	data := &paymentPage{UnpaidAmount: view.Proposal.Content.Total}
	for _, request := range requests {
		if request.Status == model.PaymentPaid {
			data.UnpaidAmount = data.UnpaidAmount.Sub(request.BaseAmount)
		}
		if request.ID.String() == c.Param("id") {
			data.requestView = h.newRequestView(newPage(c, view), request)
		}
	}
	switch {
	case data.requestView == nil:
		return nil, echo.ErrNotFound
	case view.IsReplaced && data.PaidAt == nil && data.Status != model.PaymentProcessing:
		return nil, errReplaced
	}
	return data, nil
}

func (h *Handler) showPayment(c echo.Context) error {
	data, err := h.findPaymentPage(c)
	if err != nil {
		return err
	}
	reloadCount, err := strconv.Atoi(c.QueryParam(payment.ConfirmingParameter))
	data.IsConfirming = err == nil && data.Status == model.PaymentRequested && data.ProviderRef != ""
	data.IsReloading = data.IsConfirming && reloadCount < maxConfirmingReloads
	if data.IsReloading {
		c.Response().Header().Set("Refresh", "1; url="+data.GetConfirmingURL(reloadCount+1))
	}
	return renderTemplate(c, http.StatusOK, "paymentPage", data)
}

// GetConfirmingURL returns the address of the page that awaits the processor's confirmation.
func (p *paymentPage) GetConfirmingURL(reloadCount int) string {
	return p.GetURL(fmt.Sprintf("?%s=%d", payment.ConfirmingParameter, reloadCount))
}

func (h *Handler) startCheckout(c echo.Context) error {
	data, err := h.findPaymentPage(c)
	if err != nil {
		return err
	}
	if data.Page.IsPreview {
		return c.Redirect(http.StatusSeeOther, data.GetURL(""))
	}

	method := model.PaymentMethod(c.FormValue("method"))
	checkoutURL, err := h.payments.StartCheckout(c.Request().Context(), payment.CheckoutInput{
		Business: &data.Page.Business, Proposal: &data.Page.Proposal, RequestID: data.ID, Method: method,
	})
	if err == nil {
		return c.Redirect(http.StatusSeeOther, checkoutURL)
	}
	if errors.Is(err, payment.ErrNotPayable) {
		return c.Redirect(http.StatusSeeOther, data.GetConfirmingURL(1))
	}

	refusal, isRefusal := errors.AsType[*apperror.Error](err)
	if !isRefusal {
		return err
	}
	data.CheckoutError = refusal.Code
	if data.AllowsMethod(method) {
		data.SelectedMethod = method
	}
	return errors.Join(err, renderTemplate(c, refusal.Code.HTTPStatus(), "paymentPage", data))
}
