package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/fixedassistant"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/app"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
)

// accessFixture is a business with one record of each kind that a route takes the id of.
type accessFixture struct {
	kit                       *testkit.Kit
	owner, member             *testkit.User
	draft, sent, accepted     *model.Estimate
	invitationID, voiceNoteID uuid.UUID
	generationID              uuid.UUID
	request                   *model.PaymentRequest
	requestBody               testkit.JSON
}

// expectation is the error code that a caller gets. allowed stands for any 2xx status.
type expectation = apperror.Code

const (
	allowed  expectation = ""
	notFound expectation = "not_found"
)

type accessCase struct {
	call                                       func(caller *testkit.User, f *accessFixture) *testkit.Response
	noToken, removedMember, otherOwner, member expectation
}

type routeCall = func(caller *testkit.User, f *accessFixture) *testkit.Response

func expectForUsers(call routeCall, otherOwner, member expectation) accessCase {
	return accessCase{call, apperror.Unauthorized, allowed, otherOwner, member}
}

func expectForMembers(call routeCall, otherOwner expectation) accessCase {
	return accessCase{call, apperror.Unauthorized, apperror.MembershipRevoked, otherOwner, allowed}
}

func expectForOwner(call routeCall, otherOwner expectation) accessCase {
	return accessCase{call, apperror.Unauthorized, apperror.MembershipRevoked, otherOwner, apperror.OwnerOnly}
}

func newAccessFixture(kit *testkit.Kit) *accessFixture {
	owner := kit.CreateOwner().EnablePayouts()
	f := &accessFixture{kit: kit, owner: owner, member: kit.CreateMember(owner), generationID: uuid.New()}
	f.draft, f.sent, f.accepted = owner.CreateDraft("100"), owner.CreateSentEstimate("100"), owner.CreateAcceptedEstimate("100")
	f.invitationID = testkit.Decode[model.Invitation](owner.Post("/invitations", testkit.JSON{"email": "jo@alderfloor.example"})).ID
	f.voiceNoteID = owner.CreateCaptureWithFile(f.draft.ID, model.CaptureVoice, testkit.SampleAudio)
	f.request = owner.RequestPayment(f.accepted.ID, testkit.JSON{"amountKind": "deposit", "depositPct": 50})
	f.requestBody = owner.BuildRequestBody(f.accepted.ID)
	owner.UploadLogo(kit.CreatePNG(4, 4)).RequireStatus(http.StatusOK)
	owner.Write(func(tx *database.Tx) error {
		return tx.InsertRecord(&model.Generation{
			ID: f.generationID, BusinessID: owner.BusinessID, EstimateID: f.sent.ID, MergeMode: model.MergeAppend, Status: model.GenerationQueued,
		})
	})
	kit.WaitForJobs()
	return f
}

func useFixedAssistant(options *app.Options) {
	standIn := fixedassistant.New()
	options.Drafter, options.Transcriber = standIn, standIn
}

func TestEveryRouteIsInTheAccessTable(t *testing.T) {
	kit, _ := testkit.StartBusiness(t)

	var routes []string
	for _, route := range kit.App.Router.Routes() {
		if !strings.HasPrefix(route.Path, "/dev/") {
			routes = append(routes, strings.Replace(route.Method, http.MethodHead, http.MethodGet, 1)+" "+route.Path)
		}
	}
	slices.Sort(routes)

	assert.ElementsMatch(t, slices.Compact(routes), slices.Concat(slices.Collect(maps.Keys(accessCases)), sessionlessRoutes))
}

func TestAccessToEachRoute(t *testing.T) {
	t.Parallel()
	for route, expected := range accessCases {
		t.Run(route, func(t *testing.T) {
			t.Parallel()
			kit := testkit.New(t, useFixedAssistant)
			f := newAccessFixture(kit)
			removedMember := kit.CreateMember(f.owner)
			f.owner.RemoveMember(removedMember).RequireStatus(http.StatusNoContent)
			getCursor := func() int64 { return testkit.Reload[model.Business](kit, f.owner.BusinessID).SyncCounter }
			check := func(caller *testkit.User, code expectation) {
				t.Helper()
				cursor := getCursor()
				response := expected.call(caller, f)
				if code == allowed {
					require.Less(t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
				} else {
					response.RequireError(code)
				}
				if caller != f.member || code != allowed {
					assert.Equal(t, cursor, getCursor(), "the business was written to")
				}
				if caller != f.member && code == allowed {
					assert.NotContains(t, string(response.Body), f.owner.BusinessID.String())
				}
			}

			check(&testkit.User{Client: kit.NewClient(""), Actor: f.owner.Actor}, expected.noToken)
			check(removedMember, expected.removedMember)
			check(kit.CreateOwner(), expected.otherOwner)
			check(f.member, expected.member)
		})
	}
}

func TestSessionTokenGrantsNothingOnSessionlessRoutes(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	draft, removedMember := owner.CreateDraft("100"), kit.CreateMember(owner)
	owner.RemoveMember(removedMember).RequireStatus(http.StatusNoContent)
	callers := []*testkit.User{owner, kit.CreateMember(owner), removedMember, kit.CreateOwner()}
	fillParameters := strings.NewReplacer(":token", draft.PublicToken, ":id", uuid.NewString(), ":index", "0")

	for _, route := range sessionlessRoutes {
		method, path, _ := strings.Cut(fillParameters.Replace(route), " ")
		anonymous := kit.NewClient("").SendJSON(method, path, nil)
		for _, caller := range callers {
			assert.Equal(t, string(anonymous.Body), string(caller.SendJSON(method, path, nil).Body), route)
		}
	}
}

func TestUserWithoutABusinessIsAskedToSetOneUp(t *testing.T) {
	kit, _ := testkit.StartBusiness(t)

	kit.CreateUser().Get("/sync?since=0").RequireError(apperror.BusinessRequired)
}
