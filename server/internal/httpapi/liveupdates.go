package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"chalkline/server/api"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

const (
	pingInterval       = 30 * time.Second
	pongTimeout        = 2*pingInterval + 10*time.Second
	socketWriteTimeout = 10 * time.Second
	socketBufferBytes  = 256
)

var upgrader = websocket.Upgrader{
	ReadBufferSize:  socketBufferBytes,
	WriteBufferSize: socketBufferBytes,
	// The bearer token authorizes the socket. No cookie does, so the origin is irrelevant.
	CheckOrigin: func(*http.Request) bool { return true },
	// OpenLiveUpdates answers a failed handshake with a coded error.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// OpenLiveUpdates implements openLiveUpdates. It returns when the socket has closed.
func (s *Server) OpenLiveUpdates(ctx context.Context, _ api.OpenLiveUpdatesRequestObject) (api.OpenLiveUpdatesResponseObject, error) {
	c := getEchoContext(ctx)
	socket, err := upgrader.Upgrade(c.Response(), c.Request(), nil)
	if err != nil {
		return nil, apperror.New(apperror.InvalidRequest, "%v", err)
	}
	defer socket.Close()
	c.Response().Status = http.StatusSwitchingProtocols

	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	go func() {
		readUntilClosed(socket)
		cancel()
	}()
	closeCode := s.writeUpdates(ctx, socket, getActor(ctx))
	// The peer may be gone already.
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(time.Second))
	return nil, nil
}

// writeUpdates is the socket's only writer. It returns the code to close the socket with.
func (s *Server) writeUpdates(ctx context.Context, socket *websocket.Conn, actor model.Actor) (closeCode int) {
	subscription := s.Hub.Subscribe(actor.BusinessID)
	defer subscription.Close()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	// The state is loaded after subscribing, so that no write falls between the two, and
	// again at each ping, in case a notification was lost.
	var cursor, sentCursor int64
	for needsReload := true; ; {
		if needsReload {
			current, err := s.Auth.FindActor(ctx, actor.UserID)
			if err != nil && !apperror.HasCode(err, apperror.Unauthorized) {
				return websocket.CloseTryAgainLater
			}
			if current.BusinessID != actor.BusinessID {
				return websocket.ClosePolicyViolation
			}
			cursor = current.SyncCounter
		}
		if cursor > sentCursor {
			if socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)) != nil || socket.WriteJSON(api.LiveUpdate{Cursor: cursor}) != nil {
				return websocket.CloseGoingAway
			}
			sentCursor = cursor
		}

		select {
		case cursor = <-subscription.Cursors:
			needsReload = false
		case <-subscription.Invalidations:
			needsReload = true
		case <-pingTicker.C:
			needsReload = true
			if socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout)) != nil {
				return websocket.CloseGoingAway
			}
		case <-s.Stopping:
			return websocket.CloseServiceRestart
		case <-ctx.Done():
			return websocket.CloseNormalClosure
		}
	}
}

// readUntilClosed handles pongs and discards messages, until the peer closes or goes silent.
func readUntilClosed(socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetReadLimit(socketBufferBytes)
	socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = socket.NextReader()
	}
}
