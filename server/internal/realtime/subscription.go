package realtime

import "github.com/google/uuid"

// Subscription receives the changes of one business. A slow reader blocks nobody: each
// channel holds only its latest value.
type Subscription struct {
	// Cursors yields increasing sync cursors.
	Cursors <-chan int64
	// Invalidations fires when the reader should reload its state from PostgreSQL, because a
	// membership has changed or notifications may have been missed.
	Invalidations <-chan struct{}

	hub           *Hub
	businessID    uuid.UUID
	cursors       chan int64
	invalidations chan struct{}
	latestCursor  int64
}

// Subscribe starts a Subscription, which the caller must close.
func (h *Hub) Subscribe(businessID uuid.UUID) *Subscription {
	cursors, invalidations := make(chan int64, 1), make(chan struct{}, 1)
	subscription := &Subscription{
		Cursors: cursors, Invalidations: invalidations,
		hub: h, businessID: businessID, cursors: cursors, invalidations: invalidations,
	}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscriptions[businessID] == nil {
		h.subscriptions[businessID] = map[*Subscription]struct{}{}
	}
	h.subscriptions[businessID][subscription] = struct{}{}
	return subscription
}

// Close ends the subscription.
func (s *Subscription) Close() {
	s.hub.mutex.Lock()
	defer s.hub.mutex.Unlock()
	delete(s.hub.subscriptions[s.businessID], s)
	if len(s.hub.subscriptions[s.businessID]) == 0 {
		delete(s.hub.subscriptions, s.businessID)
	}
}

// offerCursor replaces an unread cursor. The hub's mutex makes the caller the only sender.
func (s *Subscription) offerCursor(cursor int64) {
	if cursor <= s.latestCursor {
		return
	}
	s.latestCursor = cursor
	select {
	case <-s.cursors:
	default:
	}
	s.cursors <- cursor
}

func (s *Subscription) invalidate() {
	select {
	case s.invalidations <- struct{}{}:
	default:
	}
}
