package business_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/api"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/app"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

func buildProfile(field string, value any) testkit.JSON {
	profile := testkit.JSON{"name": "Alder", "phone": "555", "timeZone": "America/New_York"}
	profile[field] = value
	return profile
}

func TestNewBusinessHasTheContractorPolicyAndTheConfiguredRates(t *testing.T) {
	kit, _ := testkit.StartBusiness(t)

	created := testkit.Decode[model.Business](kit.CreateUser().Post("/business", buildProfile("name", "  Alder ")))

	assert.Equal(t, "Alder", created.Name)
	assert.Equal(t, model.FeePayerContractor, created.FeePayer)
	assert.Equal(t, "2.9", created.CardFeePct.String())
	assert.True(t, created.TaxRatePct.IsZero())
}

func TestTokenGainsTheBusinessWithoutANewSignIn(t *testing.T) {
	_, owner := testkit.StartBusiness(t)

	account := testkit.Decode[api.Account](owner.Get("/me"))

	assert.Equal(t, &owner.BusinessID, account.BusinessID)
	assert.Equal(t, model.RoleOwner, *account.Role)
}

func TestCreateNamesTheInvalidField(t *testing.T) {
	kit, _ := testkit.StartBusiness(t)
	user := kit.CreateUser()

	for _, invalid := range []struct {
		field        string
		value        any
		expectedRule apperror.Rule
	}{
		{"name", "   ", apperror.RuleRequired},
		{"name", strings.Repeat("王", 201), apperror.RuleTooLong},
		{"phone", "", apperror.RuleRequired},
		{"termsText", "a\x00b", apperror.RuleInvalid},
		{"taxRatePct", 25.001, apperror.RuleTooLarge},
		{"taxRatePct", -1, apperror.RuleTooSmall},
		{"taxRatePct", 8.1234, apperror.RuleTooPrecise},
		{"taxRatePct", "8", apperror.RuleInvalid},
		{"feePayer", "nobody", apperror.RuleInvalid},
		{"timeZone", "Pacific Time", apperror.RuleInvalid},
	} {
		refusal := user.Post("/business", buildProfile(invalid.field, invalid.value)).RequireError(apperror.ValidationFailed)
		assert.Equal(t, map[string]apperror.Rule{invalid.field: invalid.expectedRule}, refusal.Fields)
	}
}

func TestUserCannotCreateASecondBusiness(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)

	owner.Post("/business", buildProfile("name", "Second")).RequireError(apperror.AlreadyInBusiness)

	assert.Equal(t, 1, testkit.CountRecords[model.Business](kit))
}

func TestOwnerChangesTheFeePolicy(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)

	owner.Put("/business/fee-policy", testkit.JSON{"feePayer": "client"}).RequireStatus(http.StatusOK)

	stored := testkit.Reload[model.Business](kit, owner.BusinessID)
	assert.Equal(t, model.FeePayerClient, stored.FeePayer)
	assert.Equal(t, stored.SyncCounter, stored.SyncSequence)
}

func TestChangedRatesReachExistingBusinessesAtStart(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)

	kit.Restart(func(options *app.Options) { options.Config.FeeRates.CardFeePct = decimal.Zero })

	stored := testkit.Reload[model.Business](kit, owner.BusinessID)
	assert.True(t, stored.CardFeePct.IsZero())
	assert.EqualValues(t, 2, stored.SyncSequence)
}

func TestMemberReadsTheUploadedLogo(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	owner.UploadLogo(kit.CreatePNG(40, 20)).RequireStatus(http.StatusOK)

	response := kit.CreateMember(owner).Get("/business/logo").RequireStatus(http.StatusOK)

	assert.Equal(t, "image/png", http.DetectContentType(response.Body))
}

func TestReplacedLogoIsDeleted(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	owner.UploadLogo(kit.CreatePNG(40, 20)).RequireStatus(http.StatusOK)

	updated := testkit.Decode[model.Business](owner.UploadLogo(kit.CreatePNG(20, 20)))

	assert.Equal(t, []string{*updated.LogoPath}, kit.ListStoredFiles())
}

func TestRemovedLogoStaysWhileAProposalShowsIt(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	logoPath := *testkit.Decode[model.Business](owner.UploadLogo(kit.CreatePNG(40, 20))).LogoPath
	sent := owner.CreateSentEstimate("100")

	owner.Delete("/business/logo").RequireStatus(http.StatusOK)
	assert.Contains(t, kit.ListStoredFiles(), logoPath)

	require.NoError(t, kit.App.Estimates.Delete(t.Context(), owner.BusinessID, sent.ID, sent.Status, sent.Version, nil))
	assert.Empty(t, kit.ListStoredFiles())
}

func TestLogoMustBeAnImage(t *testing.T) {
	_, owner := testkit.StartBusiness(t)

	owner.UploadLogo(testkit.SamplePDF).RequireError(apperror.UnsupportedFileType)
}
