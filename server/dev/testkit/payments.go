package testkit

import (
	"maps"
	"net/http"
	"net/url"
	"path"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"chalkline/server/api"
	"chalkline/server/dev/fakeprocessor"
	"chalkline/server/internal/model"
)

// EnablePayouts completes the payout onboarding of the owner's business.
func (u *User) EnablePayouts() *User {
	u.kit.t.Helper()
	onboarding := Decode[api.PayoutOnboarding](u.Post("/business/payout-onboarding", nil))
	u.kit.NewClient("").PostForm(onboarding.URL, nil).RequireStatus(http.StatusSeeOther)
	u.kit.DeliverWebhooks()
	return u
}

// PreviewPayment previews a request for the full total by either method. overrides replace
// fields of the body.
func (u *User) PreviewPayment(estimateID uuid.UUID, overrides ...JSON) *Response {
	return u.Post("/payment-requests/preview", buildPreviewBody(estimateID, overrides))
}

// BuildRequestBody previews a request, and returns the body that creates it as previewed.
func (u *User) BuildRequestBody(estimateID uuid.UUID, overrides ...JSON) JSON {
	u.kit.t.Helper()
	preview := Decode[api.PaymentPreview](u.PreviewPayment(estimateID, overrides...))
	body := buildPreviewBody(estimateID, overrides)
	body["id"], body["expectedClientCharge"], body["expectedRemainingAmount"] = uuid.New(), preview.ClientCharge, preview.RemainingAmount
	body["expectedNetPayout"] = preview.NetPayout
	return body
}

// RequestPayment previews and creates a request.
func (u *User) RequestPayment(estimateID uuid.UUID, overrides ...JSON) *model.PaymentRequest {
	u.kit.t.Helper()
	created := Decode[model.PaymentRequest](u.Post("/payment-requests", u.BuildRequestBody(estimateID, overrides...)))
	return Reload[model.PaymentRequest](u.kit, created.ID)
}

// CancelPayment asks to cancel a request.
func (u *User) CancelPayment(request *model.PaymentRequest) *Response {
	return u.Post("/payment-requests/"+request.ID.String()+"/cancel", nil)
}

func buildPreviewBody(estimateID uuid.UUID, overrides []JSON) JSON {
	body := JSON{"estimateId": estimateID, "amountKind": "full", "methods": []string{"card", "bank_debit"}}
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	return body
}

// SubmitPaymentForm submits the client's payment form.
func (k *Kit) SubmitPaymentForm(request *model.PaymentRequest, method model.PaymentMethod) *Response {
	return k.NewClient("").PostForm(request.LinkURL+"/checkout", url.Values{"method": {string(method)}})
}

// OpenCheckout submits the payment form and returns the ref of the checkout that it leads to.
func (k *Kit) OpenCheckout(request *model.PaymentRequest, method model.PaymentMethod) string {
	k.t.Helper()
	location := k.SubmitPaymentForm(request, method).RequireStatus(http.StatusSeeOther).Header.Get("Location")
	require.Contains(k.t, location, fakeprocessor.PathPrefix)
	return path.Base(location)
}

// RunScenarios runs each scenario on a checkout, and applies its webhook before the next.
func (k *Kit) RunScenarios(checkoutRef string, scenarios ...fakeprocessor.Scenario) {
	k.t.Helper()
	for _, scenario := range scenarios {
		require.NoError(k.t, k.Processor.RunScenario(checkoutRef, scenario))
		k.DeliverWebhooks()
	}
}

// PayRequest opens the checkout that the first scenario needs, runs the scenarios and returns
// the stored request.
func (k *Kit) PayRequest(request *model.PaymentRequest, scenarios ...fakeprocessor.Scenario) *model.PaymentRequest {
	k.t.Helper()
	k.RunScenarios(k.OpenCheckout(request, scenarios[0].GetMethod()), scenarios...)
	return Reload[model.PaymentRequest](k, request.ID)
}

// DeliverWebhooks delivers the processor's pending events and waits for their jobs.
func (k *Kit) DeliverWebhooks() {
	k.t.Helper()
	require.NoError(k.t, k.Processor.DeliverWebhooks(k.t.Context()))
	k.WaitForJobs()
}
