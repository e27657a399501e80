// Package realtime tells the subscribers on every instance that a business has changed.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// notification is the message that crosses instances.
type notification struct {
	BusinessID        uuid.UUID `json:"businessId"`
	Cursor            int64     `json:"cursor"`
	MembershipChanged bool      `json:"membershipChanged"`
}

// Hub routes notifications to subscriptions, through one Redis channel.
type Hub struct {
	redis   redis.UniversalClient
	channel string
	logger  *slog.Logger
	pubSub  *redis.PubSub

	mutex         sync.Mutex
	subscriptions map[uuid.UUID]map[*Subscription]struct{}
}

// NewHub returns a Hub that listens to Redis until Close.
func NewHub(ctx context.Context, redisClient redis.UniversalClient, namespace string, logger *slog.Logger) *Hub {
	hub := &Hub{
		redis:         redisClient,
		channel:       namespace + ":changes",
		logger:        logger,
		subscriptions: map[uuid.UUID]map[*Subscription]struct{}{},
	}
	hub.pubSub = redisClient.Subscribe(ctx, hub.channel)
	go hub.receiveNotifications()
	return hub
}

// Close stops listening to Redis.
func (h *Hub) Close() error { return h.pubSub.Close() }

// PublishCursor announces the business's new sync cursor.
func (h *Hub) PublishCursor(ctx context.Context, businessID uuid.UUID, cursor int64) {
	h.publish(ctx, notification{BusinessID: businessID, Cursor: cursor})
}

// PublishMembershipChange makes the business's subscribers check that they are still members.
func (h *Hub) PublishMembershipChange(ctx context.Context, businessID uuid.UUID) {
	h.publish(ctx, notification{BusinessID: businessID, MembershipChanged: true})
}

func (h *Hub) publish(ctx context.Context, message notification) {
	// Local subscribers do not depend on Redis. They ignore the cursor when it comes back.
	h.deliver(message)
	encoded, err := json.Marshal(message)
	if err == nil {
		err = h.redis.Publish(ctx, h.channel, encoded).Err()
	}
	if err != nil {
		h.logger.WarnContext(ctx, "notification was not published", "businessId", message.BusinessID, "error", err)
	}
}

func (h *Hub) receiveNotifications() {
	for received := range h.pubSub.ChannelWithSubscriptions() {
		switch received := received.(type) {
		case *redis.Subscription:
			// The connection is new, so notifications may have been missed.
			h.invalidateAll()
		case *redis.Message:
			var message notification
			if err := json.Unmarshal([]byte(received.Payload), &message); err != nil {
				h.logger.Warn("notification is malformed", "error", err)
				continue
			}
			h.deliver(message)
		}
	}
}

func (h *Hub) deliver(message notification) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscription := range h.subscriptions[message.BusinessID] {
		if message.MembershipChanged {
			subscription.invalidate()
		} else {
			subscription.offerCursor(message.Cursor)
		}
	}
}

func (h *Hub) invalidateAll() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscriptions := range h.subscriptions {
		for subscription := range subscriptions {
			subscription.invalidate()
		}
	}
}
