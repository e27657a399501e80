package httpapi_test

import (
	"github.com/google/uuid"

	"chalkline/server/api"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

// sessionlessRoutes are public, or are authorized by a link's token or a webhook's signature.
var sessionlessRoutes = []string{
	"GET /healthz",
	"POST /auth/code",
	"POST /auth/verify",
	"POST /webhooks/payments",
	"GET /payouts/return",
	"GET /p/assets/:version/*",
	"GET /p/*",
	"GET /p/:token/accept",
	"GET /p/:token/decline",
	"GET /p/:token/payments/:id/checkout",
	"GET /p/:token",
	"GET /p/:token/pdf",
	"GET /p/:token/logo",
	"GET /p/:token/photos/:index",
	"POST /p/:token/view",
	"POST /p/:token/accept",
	"POST /p/:token/decline",
	"GET /p/:token/payments/:id",
	"POST /p/:token/payments/:id/checkout",
}

// accessCases calls each route with the records of the fixture's business. On a route without
// an id, another owner is allowed, and acts on their own business.
var accessCases = map[string]accessCase{
	"GET /me": expectForUsers(func(caller *testkit.User, _ *accessFixture) *testkit.Response {
		return caller.Get("/me")
	}, allowed, allowed),
	"GET /invitations": expectForUsers(func(caller *testkit.User, _ *accessFixture) *testkit.Response {
		return caller.Get("/invitations")
	}, allowed, allowed),
	"POST /business": expectForUsers(func(caller *testkit.User, _ *accessFixture) *testkit.Response {
		return caller.Post("/business", testkit.JSON{"name": "Second", "phone": "555", "timeZone": "UTC"})
	}, apperror.AlreadyInBusiness, apperror.AlreadyInBusiness),
	"POST /me/deletion": expectForUsers(func(caller *testkit.User, _ *accessFixture) *testkit.Response {
		return caller.Post("/me/deletion", testkit.JSON{"businessName": "Alder Floor & Tile"})
	}, allowed, allowed),
	"POST /invitations/:id/accept": {func(caller *testkit.User, f *accessFixture) *testkit.Response {
		return caller.Post("/invitations/"+f.invitationID.String()+"/accept", nil)
	}, apperror.Unauthorized, notFound, notFound, notFound},
	"PUT /business/fee-policy": expectForOwner(func(caller *testkit.User, _ *accessFixture) *testkit.Response {
		return caller.Put("/business/fee-policy", testkit.JSON{"feePayer": "client"})
	}, allowed),
	"PUT /business/logo": expectForOwner(func(caller *testkit.User, f *accessFixture) *testkit.Response {
		return caller.UploadLogo(f.kit.CreatePNG(4, 4))
	}, allowed),
	"DELETE /business/logo": expectForOwner(func(caller *testkit.User, _ *accessFixture) *testkit.Response {
		return caller.Delete("/business/logo")
	}, allowed),
	"POST /business/payout-onboarding": expectForOwner(func(caller *testkit.User, _ *accessFixture) *testkit.Response {
		return caller.Post("/business/payout-onboarding", nil)
	}, allowed),
	"POST /invitations": expectForOwner(func(caller *testkit.User, _ *accessFixture) *testkit.Response {
		return caller.Post("/invitations", testkit.JSON{"email": "luis@alderfloor.example"})
	}, allowed),
	"DELETE /invitations/:id": expectForOwner(func(caller *testkit.User, f *accessFixture) *testkit.Response {
		return caller.Delete("/invitations/" + f.invitationID.String())
	}, notFound),
	"DELETE /members/:id": expectForOwner(func(caller *testkit.User, f *accessFixture) *testkit.Response {
		return caller.RemoveMember(f.member)
	}, notFound),
	"GET /business/logo": expectForMembers(func(caller *testkit.User, _ *accessFixture) *testkit.Response {
		return caller.Get("/business/logo")
	}, notFound),
	"POST /business/payout-status": expectForMembers(func(caller *testkit.User, _ *accessFixture) *testkit.Response {
		return caller.Post("/business/payout-status", nil)
	}, allowed),
	"GET /sync": expectForMembers(func(caller *testkit.User, _ *accessFixture) *testkit.Response {
		return caller.Get("/sync?since=0")
	}, allowed),
	"POST /sync": expectForMembers(func(caller *testkit.User, f *accessFixture) *testkit.Response {
		return caller.Post("/sync", api.PushInput{
			BusinessID: f.owner.BusinessID, Changes: []api.Change{testkit.NewDeletion(model.EntityEstimate, f.draft.ID)},
		})
	}, apperror.BusinessMismatch),
	// A member passes the access checks, and is refused only for lacking the handshake headers.
	"GET /ws": {func(caller *testkit.User, _ *accessFixture) *testkit.Response {
		return caller.Get("/ws")
	}, apperror.Unauthorized, apperror.MembershipRevoked, apperror.InvalidRequest, apperror.InvalidRequest},
	"GET /media/:captureId": expectForMembers(func(caller *testkit.User, f *accessFixture) *testkit.Response {
		return caller.Get("/media/" + f.voiceNoteID.String())
	}, notFound),
	"PUT /media/:captureId": expectForMembers(func(caller *testkit.User, f *accessFixture) *testkit.Response {
		return caller.UploadFile(f.voiceNoteID, testkit.SampleAudio)
	}, notFound),
	"POST /captures/:id/transcribe": expectForMembers(func(caller *testkit.User, f *accessFixture) *testkit.Response {
		return caller.Post("/captures/"+f.voiceNoteID.String()+"/transcribe", nil)
	}, notFound),
	"POST /estimates/:id/generate": expectForMembers(func(caller *testkit.User, f *accessFixture) *testkit.Response {
		return caller.Post("/estimates/"+f.draft.ID.String()+"/generate", testkit.JSON{"generationId": uuid.New(), "mergeMode": "append"})
	}, notFound),
	"POST /generations/:id/cancel": expectForMembers(func(caller *testkit.User, f *accessFixture) *testkit.Response {
		return caller.Post("/generations/"+f.generationID.String()+"/cancel", nil)
	}, notFound),
	"POST /estimates/:id/send": expectForMembers(func(caller *testkit.User, f *accessFixture) *testkit.Response {
		return caller.SendEstimateAtCursor(f.draft.ID, model.DeliveryEmail, 1000)
	}, notFound),
	"POST /estimates/:id/resend": expectForMembers(func(caller *testkit.User, f *accessFixture) *testkit.Response {
		return caller.Post("/estimates/"+f.sent.ID.String()+"/resend", testkit.JSON{"deliveryChannel": "email"})
	}, notFound),
	"POST /estimates/:id/revise": expectForMembers(func(caller *testkit.User, f *accessFixture) *testkit.Response {
		return caller.Post("/estimates/"+f.sent.ID.String()+"/revise", testkit.JSON{"expectedStatus": "sent", "expectedVersion": 1})
	}, notFound),
	"POST /payment-requests/preview": expectForMembers(func(caller *testkit.User, f *accessFixture) *testkit.Response {
		return caller.PreviewPayment(f.accepted.ID)
	}, notFound),
	"POST /payment-requests": expectForMembers(func(caller *testkit.User, f *accessFixture) *testkit.Response {
		return caller.Post("/payment-requests", f.requestBody)
	}, notFound),
	"POST /payment-requests/:id/cancel": expectForMembers(func(caller *testkit.User, f *accessFixture) *testkit.Response {
		return caller.CancelPayment(f.request)
	}, notFound),
}
