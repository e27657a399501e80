package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/api"
	"chalkline/server/dev/testkit"
)

// openSocket returns a socket to instance and the cursor of its first message.
func openSocket(t *testing.T, instance *testkit.Kit, user *testkit.User) (*websocket.Conn, int64) {
	t.Helper()
	socket, response, err := websocket.DefaultDialer.Dial(
		strings.Replace(instance.URL, "http", "ws", 1)+"/ws", http.Header{"Authorization": {"Bearer " + user.Token}})
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = socket.Close() })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(20*time.Second)))
	return socket, readCursor(t, socket)
}

func readCursor(t *testing.T, socket *websocket.Conn) int64 {
	t.Helper()
	var update api.LiveUpdate
	require.NoError(t, socket.ReadJSON(&update))
	return update.Cursor
}

func readCloseCode(t *testing.T, socket *websocket.Conn) int {
	t.Helper()
	for {
		if _, _, err := socket.ReadMessage(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(t, err, &closeError)
			return closeError.Code
		}
	}
}

func TestFirstMessageCarriesTheCurrentCursor(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	draft := owner.CreateDraft()

	_, cursor := openSocket(t, kit, owner)

	assert.Equal(t, draft.SyncSequence, cursor)
}

func TestWriteOnOneInstanceReachesASocketOnAnother(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	socket, _ := openSocket(t, kit.StartInstance(), owner)

	for range 3 {
		assert.Equal(t, owner.CreateDraft().SyncSequence, readCursor(t, socket))
	}
}

func TestSocketGetsNoCursorOfAnotherBusiness(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	socket, _ := openSocket(t, kit, owner)
	otherOwner := kit.CreateOwner()
	otherOwner.CreateDraft()
	otherOwner.CreateDraft()

	assert.Equal(t, owner.CreateDraft().SyncSequence, readCursor(t, socket))
}

func TestRemovalClosesTheMembersSocketOnAnotherInstance(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	member := kit.CreateMember(owner)
	socket, _ := openSocket(t, kit.StartInstance(), member)

	owner.RemoveMember(member).RequireStatus(http.StatusNoContent)

	assert.Equal(t, websocket.ClosePolicyViolation, readCloseCode(t, socket))
}

func TestShutdownClosesSockets(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	socket, _ := openSocket(t, kit, owner)

	kit.Stop()

	assert.Equal(t, websocket.CloseServiceRestart, readCloseCode(t, socket))
}
