package model

import (
	"github.com/google/uuid"
)

// SyncStamp is embedded in every record that phones pull.
type SyncStamp struct {
	// SyncSequence is the business's sync counter at the last write to the record.
	SyncSequence int64 `json:"-"`
}

// SetSyncSequence implements Synced.
func (s *SyncStamp) SetSyncSequence(sequence int64) { s.SyncSequence = sequence }

// Synced is a pointer to a record that embeds SyncStamp.
type Synced interface {
	SetSyncSequence(sequence int64)
}

// Entity names a record type in sync.
type Entity string

// Values of Entity.
const (
	EntityBusiness   Entity = "business"
	EntityMember     Entity = "member"
	EntityInvitation Entity = "invitation"
	EntityClient     Entity = "client"
	EntityEstimate   Entity = "estimate"
	EntityLineItem   Entity = "lineItem"
	EntityCapture    Entity = "capture"
	EntityRoomScan   Entity = "roomScan"
	EntityPriceItem  Entity = "priceItem"
	EntityGeneration Entity = "generation"
)

// Deletion is the tombstone of a deleted record.
type Deletion struct {
	BusinessID uuid.UUID `json:"-"`
	Entity     Entity    `json:"entity"`
	ID         uuid.UUID `json:"id"`
	SyncStamp
}
