package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

func deleteAccount(user *testkit.User, businessName string) *testkit.Response {
	return user.Post("/me/deletion", testkit.JSON{"businessName": businessName})
}

func TestUserWithoutABusinessIsDeleted(t *testing.T) {
	t.Parallel()
	user := testkit.New(t).CreateUser()

	user.Post("/me/deletion", testkit.JSON{}).RequireStatus(http.StatusNoContent)

	user.Get("/me").RequireError(apperror.Unauthorized)
}

func TestMemberDeletionKeepsTheBusinessAndItsEstimates(t *testing.T) {
	t.Parallel()
	kit := testkit.New(t)
	member := kit.CreateMember(kit.CreateOwner())
	member.CreateDraft("100")

	deleteAccount(member, "").RequireStatus(http.StatusNoContent)

	member.Get("/me").RequireError(apperror.Unauthorized)
	assert.Equal(t, 1, testkit.CountRecords[model.Member](kit))
	assert.Equal(t, 1, testkit.CountRecords[model.Estimate](kit))
}

func TestOwnerMustTypeTheBusinessName(t *testing.T) {
	t.Parallel()
	owner := testkit.New(t).CreateOwner(testkit.JSON{"name": "Sam's Floors"})

	deleteAccount(owner, "Sam").RequireError(apperror.BusinessNameMismatch)
	deleteAccount(owner, " sam’s  floors ").RequireStatus(http.StatusNoContent)
}

func TestOwnerDeletionLeavesNoRowOrFileOfTheBusiness(t *testing.T) {
	t.Parallel()
	kit := testkit.New(t)
	owner := kit.CreateOwner()
	kit.CreateMember(owner)
	owner.UploadLogo(kit.CreatePNG(4, 4)).RequireStatus(http.StatusOK)
	owner.CreateAcceptedEstimate("100")
	otherEstimate := kit.CreateOwner().CreateSentEstimate("100")

	deleteAccount(owner, "Alder Floor & Tile").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{*otherEstimate.PDFPath}, kit.ListStoredFiles())
	var tables []string
	require.NoError(t, kit.Query().Table("information_schema.columns").
		Where("table_schema = current_schema() AND column_name = 'business_id'").Pluck("table_name", &tables).Error)
	require.NotEmpty(t, tables)
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, kit.Query().Table(table).Where("business_id = ?", owner.BusinessID).Count(&rowCount).Error)
		assert.Zero(t, rowCount, table)
	}
}

func TestOwnerDeletionRevokesTheMembers(t *testing.T) {
	t.Parallel()
	kit := testkit.New(t)
	owner := kit.CreateOwner()
	member := kit.CreateMember(owner)

	deleteAccount(owner, "Alder Floor & Tile").RequireStatus(http.StatusNoContent)

	member.Get("/sync?since=0").RequireError(apperror.MembershipRevoked)
}
