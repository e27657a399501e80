package testkit

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"chalkline/server/internal/model"
)

// StartBusiness marks the test as parallel, and returns New's server with CreateOwner's owner.
func StartBusiness(t *testing.T, overrides ...JSON) (*Kit, *User) {
	t.Parallel()
	kit := New(t)
	return kit, kit.CreateOwner(overrides...)
}

// FindMemberID returns the id of the user's membership.
func (u *User) FindMemberID() uuid.UUID {
	var member model.Member
	require.NoError(u.kit.t, u.kit.Query().Where("auth_user_id = ?", u.UserID).Take(&member).Error)
	return member.ID
}

// RemoveMember asks to remove member from the user's business.
func (u *User) RemoveMember(member *User) *Response {
	return u.Delete("/members/" + member.FindMemberID().String())
}

// UploadLogo replaces the logo of the user's business with content.
func (u *User) UploadLogo(content []byte) *Response {
	return u.SendFile(http.MethodPut, "/business/logo", "file", content, nil)
}

// RequestCode asks for a sign-in code and returns it from the inbox.
func (k *Kit) RequestCode(email string) string {
	k.t.Helper()
	k.NewClient("").Post("/auth/code", JSON{"email": email}).RequireStatus(http.StatusNoContent)
	code, _, _ := strings.Cut(k.ListMail(email)[0].Subject, " ")
	return code
}
