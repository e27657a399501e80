package auth_test

import (
	"net/http"
	"net/netip"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/api"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/app"
	"chalkline/server/internal/apperror"
)

const email = "sam@alderfloor.example"

func startServer(t *testing.T, overrides ...testkit.Option) *testkit.Kit {
	t.Parallel()
	return testkit.New(t, overrides...)
}

func requestCode(kit *testkit.Kit) *testkit.Response {
	return kit.NewClient("").Post("/auth/code", testkit.JSON{"email": email})
}

func verifyCode(kit *testkit.Kit, email, code string) *testkit.Response {
	return kit.NewClient("").Post("/auth/verify", testkit.JSON{"email": email, "code": code})
}

func submitWrongCodes(kit *testkit.Kit, count int) {
	for range count {
		verifyCode(kit, email, "wrong").RequireError(apperror.InvalidCode)
	}
}

func TestMailedCodeSignsIn(t *testing.T) {
	kit := startServer(t)
	code := kit.RequestCode(email)

	session := testkit.Decode[api.Session](verifyCode(kit, email, code))

	assert.Regexp(t, `^\d{6}$`, code)
	assert.Equal(t, email, testkit.Decode[api.Account](kit.NewClient(session.Token).Get("/me")).Email)
}

func TestFirstSignInIsTrueUntilTheUserHasABusiness(t *testing.T) {
	kit := startServer(t)
	isFirstSignIn := func(user *testkit.User) bool {
		return testkit.Decode[api.Session](verifyCode(kit, user.Email, kit.RequestCode(user.Email))).FirstSignIn
	}

	assert.True(t, isFirstSignIn(kit.CreateUser()))
	assert.False(t, isFirstSignIn(kit.CreateOwner()))
}

func TestSignInIgnoresLetterCaseAndSpaces(t *testing.T) {
	kit := startServer(t)
	code := kit.RequestCode(" Sam@AlderFloor.example ")

	verifyCode(kit, "SAM@alderfloor.example", " "+code[:3]+" "+code[3:]).RequireStatus(http.StatusOK)
}

func TestCodeWorksOnce(t *testing.T) {
	kit := startServer(t)
	code := kit.RequestCode(email)
	verifyCode(kit, email, code).RequireStatus(http.StatusOK)

	verifyCode(kit, email, code).RequireError(apperror.InvalidCode)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	kit := startServer(t)
	code := kit.RequestCode(email)
	kit.Clock.Advance(10 * time.Minute)

	refusal := verifyCode(kit, email, code).RequireError(apperror.InvalidCode)

	assert.Equal(t, apperror.RuleInvalid, refusal.Fields["code"])
}

func TestNewCodeReplacesTheLast(t *testing.T) {
	kit := startServer(t)
	first, second := kit.RequestCode(email), kit.RequestCode(email)

	verifyCode(kit, email, first).RequireError(apperror.InvalidCode)
	verifyCode(kit, email, second).RequireStatus(http.StatusOK)
}

func TestCodeDoesNotWorkForAnotherAddress(t *testing.T) {
	kit := startServer(t)

	verifyCode(kit, "jo@alderfloor.example", kit.RequestCode(email)).RequireError(apperror.InvalidCode)
}

func TestFiveWrongCodesLockTheAddressForTenMinutes(t *testing.T) {
	kit := startServer(t)
	code := kit.RequestCode(email)
	submitWrongCodes(kit, 5)
	kit.Clock.Advance(9 * time.Minute)
	kit.RunSweeps()

	locked := verifyCode(kit, email, code)
	locked.RequireError(apperror.TooManyAttempts)
	requestCode(kit).RequireError(apperror.TooManyAttempts)
	assert.Equal(t, "60", locked.Header.Get("Retry-After"))

	kit.Clock.Advance(time.Minute)
	verifyCode(kit, email, kit.RequestCode(email)).RequireStatus(http.StatusOK)
}

func TestNewCodeDoesNotResetTheFailureCount(t *testing.T) {
	kit := startServer(t)
	kit.RequestCode(email)
	submitWrongCodes(kit, 4)
	code := kit.RequestCode(email)
	submitWrongCodes(kit, 1)

	verifyCode(kit, email, code).RequireError(apperror.TooManyAttempts)
}

func TestSimultaneousWrongCodesAreEachCounted(t *testing.T) {
	kit := startServer(t)
	kit.RequestCode(email)

	var checkedCount atomic.Int32
	var attempts sync.WaitGroup
	for range 20 {
		attempts.Go(func() {
			if verifyCode(kit, email, "wrong").Status == http.StatusUnprocessableEntity {
				checkedCount.Add(1)
			}
		})
	}
	attempts.Wait()

	assert.EqualValues(t, 5, checkedCount.Load())
}

func TestRefusalDoesNotRevealWhetherAnAccountExists(t *testing.T) {
	kit := startServer(t)

	assert.Equal(t, verifyCode(kit, kit.CreateOwner().Email, "000000").Body, verifyCode(kit, email, "000000").Body)
}

func TestAddressGetsFiveCodesInFifteenMinutes(t *testing.T) {
	kit := startServer(t)
	for range 5 {
		requestCode(kit).RequireStatus(http.StatusNoContent)
	}

	requestCode(kit).RequireError(apperror.CodeLimitExceeded)
	kit.Clock.Advance(15 * time.Minute)
	requestCode(kit).RequireStatus(http.StatusNoContent)
}

func requestCodeThroughProxy(t *testing.T, kit *testkit.Kit, forwardedFor string) *testkit.Response {
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, kit.URL+"/auth/code", strings.NewReader(`{"email":"`+email+`"}`))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("X-Forwarded-For", forwardedFor)
	return kit.NewClient("").Do(request)
}

func TestIPLimitIgnoresTheHeaderOfAnUntrustedProxy(t *testing.T) {
	kit := startServer(t, func(options *app.Options) { options.Config.CodesPerIPPerHour = 1 })

	requestCodeThroughProxy(t, kit, "203.0.113.1").RequireStatus(http.StatusNoContent)
	requestCodeThroughProxy(t, kit, "203.0.113.2").RequireError(apperror.CodeLimitExceeded)
}

func TestIPLimitCountsEachClientOfATrustedProxy(t *testing.T) {
	kit := startServer(t, func(options *app.Options) {
		options.Config.CodesPerIPPerHour = 1
		options.Config.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	})

	requestCodeThroughProxy(t, kit, "203.0.113.1").RequireStatus(http.StatusNoContent)
	requestCodeThroughProxy(t, kit, "203.0.113.2").RequireStatus(http.StatusNoContent)
	requestCodeThroughProxy(t, kit, "203.0.113.2").RequireError(apperror.CodeLimitExceeded)
}

func TestExpiredTokenIsRefused(t *testing.T) {
	kit := startServer(t)
	user := kit.CreateUser()
	kit.Clock.Advance(181 * 24 * time.Hour)

	user.Get("/me").RequireError(apperror.Unauthorized)
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	kit := startServer(t)
	user := kit.CreateUser()
	kit.Restart(func(options *app.Options) { options.Config.JWTSecret = "another secret of sufficient length" })

	user.Get("/me").RequireError(apperror.Unauthorized)
}
