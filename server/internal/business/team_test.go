package business_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"chalkline/server/api"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

func createInvitation(owner *testkit.User, email string) model.Invitation {
	return testkit.Decode[model.Invitation](owner.Post("/invitations", testkit.JSON{"email": email}))
}

func acceptInvitation(user *testkit.User, invitation model.Invitation) *testkit.Response {
	return user.Post("/invitations/"+invitation.ID.String()+"/accept", nil)
}

func TestInvitedUserIsMailedAndSeesTheInvitationWithoutJoining(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	user := kit.CreateUser()

	invitation := createInvitation(owner, " "+strings.ToUpper(user.Email))

	assert.Equal(t, "Join Alder Floor & Tile on Chalkline", kit.ListMail(user.Email)[0].Subject)
	assert.Equal(t, []api.ReceivedInvitation{{ID: invitation.ID, BusinessName: "Alder Floor & Tile"}},
		testkit.Decode[[]api.ReceivedInvitation](user.Get("/invitations")))
	assert.Nil(t, testkit.Decode[api.Account](user.Get("/me")).BusinessID)
}

func TestAcceptingMakesAMemberAndUsesUpTheInvitation(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)

	member := kit.CreateMember(owner)

	assert.Equal(t, model.RoleMember, *testkit.Decode[api.Account](member.Get("/me")).Role)
	assert.Zero(t, testkit.CountRecords[model.Invitation](kit))
}

func TestInvitingAnAddressAgainKeepsOneInvitation(t *testing.T) {
	_, owner := testkit.StartBusiness(t)

	assert.Equal(t, createInvitation(owner, "jo@alderfloor.example").ID, createInvitation(owner, "jo@alderfloor.example").ID)
}

func TestMemberCannotBeInvited(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)

	owner.Post("/invitations", testkit.JSON{"email": kit.CreateMember(owner).Email}).RequireError(apperror.AlreadyMember)
}

func TestWithdrawnInvitationCannotBeAccepted(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	user := kit.CreateUser()
	invitation := createInvitation(owner, user.Email)

	owner.Delete("/invitations/" + invitation.ID.String()).RequireStatus(http.StatusNoContent)

	acceptInvitation(user, invitation).RequireError(apperror.NotFound)
}

func TestOwnerOfAnotherBusinessCannotJoin(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	otherOwner := kit.CreateOwner()

	acceptInvitation(otherOwner, createInvitation(owner, otherOwner.Email)).RequireError(apperror.AlreadyInBusiness)

	assert.Equal(t, 1, testkit.CountRecords[model.Invitation](kit))
}

func TestRemovedMemberCanJoinAgain(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	member := kit.CreateMember(owner)
	owner.RemoveMember(member).RequireStatus(http.StatusNoContent)

	acceptInvitation(member, createInvitation(owner, member.Email)).RequireStatus(http.StatusOK)

	member.Get("/sync?since=0").RequireStatus(http.StatusOK)
}

func TestOwnerCannotBeRemoved(t *testing.T) {
	_, owner := testkit.StartBusiness(t)

	owner.RemoveMember(owner).RequireError(apperror.OwnerNotRemovable)
}
