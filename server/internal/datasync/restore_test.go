package datasync_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/internal/apperror"
)

func TestCursorIssuedAfterTheBackupIsRefusedDespiteLaterWrites(t *testing.T) {
	kit, owner := startWithOwner(t)
	lostCursor := owner.Pull(0).Cursor + 1
	require.NoError(t, kit.Query().Exec("CALL skip_lost_cursors()").Error)

	owner.Apply(newClient())
	owner.Apply(newClient())

	owner.Get(fmt.Sprintf("/sync?since=%d", lostCursor)).RequireError(apperror.CursorAhead)
}

func TestCursorInTheBackupStillPullsLaterWrites(t *testing.T) {
	kit, owner := startWithOwner(t)
	backupCursor := owner.Pull(0).Cursor
	require.NoError(t, kit.Query().Exec("CALL skip_lost_cursors()").Error)

	owner.Apply(newClient())

	assert.Len(t, owner.Pull(backupCursor).Clients, 1)
}
