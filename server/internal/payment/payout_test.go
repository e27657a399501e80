package payment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/api"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/app"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

func startOnboarding(t *testing.T) (*testkit.Kit, *testkit.User, api.PayoutOnboarding) {
	t.Helper()
	t.Parallel()
	kit := testkit.New(t)
	owner := kit.CreateOwner()
	return kit, owner, testkit.Decode[api.PayoutOnboarding](owner.Post("/business/payout-onboarding", nil))
}

func TestOnboardingEndsAtReturnPage(t *testing.T) {
	kit, _, onboarding := startOnboarding(t)

	location := kit.NewClient("").PostForm(onboarding.URL, nil).Header.Get("Location")

	assert.Equal(t, onboarding.ReturnURL, location)
	kit.NewClient("").Get(location).RequireStatus(http.StatusOK)
}

func TestUnfinishedOnboardingAllowsNoRequest(t *testing.T) {
	kit, owner, onboarding := startOnboarding(t)

	kit.NewClient("").Get(onboarding.ReturnURL).RequireStatus(http.StatusOK)

	owner.PreviewPayment(owner.CreateAcceptedEstimate("1000").ID).RequireError(apperror.PayoutNotReady)
}

func TestPayoutStatusIsReadWithoutWebhook(t *testing.T) {
	kit, owner, onboarding := startOnboarding(t)
	kit.NewClient("").PostForm(onboarding.URL, nil)

	business := testkit.Decode[model.Business](owner.Post("/business/payout-status", nil))

	assert.True(t, business.PayoutReady)
}

func TestMemberCannotStartOnboarding(t *testing.T) {
	kit, owner, _ := startOnboarding(t)

	kit.CreateMember(owner).Post("/business/payout-onboarding", nil).RequireError(apperror.OwnerOnly)
}

func TestRestrictedAccountTakesNoPayment(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment(buildDeposit(25))

	require.NoError(t, f.Processor.SetPayoutReady(*testkit.Reload[model.Business](f.Kit, f.owner.BusinessID).PayoutAccountID, false))
	f.DeliverWebhooks()

	f.previewPayment().RequireError(apperror.PayoutNotReady)
	page := f.SubmitPaymentForm(request, model.MethodCard).RequireStatus(http.StatusConflict)
	assert.Contains(t, string(page.Body), "can’t take online payments right now")
}

func TestServerWithoutProcessorHasPaymentsOff(t *testing.T) {
	t.Parallel()
	owner := testkit.New(t, func(options *app.Options) { options.Processor = nil }).CreateOwner()

	assert.False(t, testkit.Decode[api.Account](owner.Get("/me")).PaymentsEnabled)
	owner.Post("/business/payout-onboarding", nil).RequireError(apperror.PaymentsDisabled)
	owner.PreviewPayment(owner.CreateAcceptedEstimate("1000").ID).RequireError(apperror.PaymentsDisabled)
}
