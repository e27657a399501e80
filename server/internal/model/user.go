package model

import (
	"time"

	"github.com/google/uuid"
)

// User is a sign-in identity. It exists from the first verified code.
type User struct {
	ID    uuid.UUID
	Email string
	// MembershipRevoked is true from the loss of a membership until the next one.
	MembershipRevoked bool
	CreatedAt         time.Time
}

// Actor is the signed-in user of a request. BusinessID and Role are zero without a membership.
type Actor struct {
	UserID            uuid.UUID
	Email             string
	BusinessID        uuid.UUID
	Role              Role
	MembershipRevoked bool
	// SyncCounter is the business's sync counter at the start of the request.
	SyncCounter int64
}

// HasBusiness reports whether the actor is a member or the owner of a business.
func (a Actor) HasBusiness() bool { return a.BusinessID != uuid.Nil }

// IsOwner reports whether the actor owns the business.
func (a Actor) IsOwner() bool { return a.Role == RoleOwner }
