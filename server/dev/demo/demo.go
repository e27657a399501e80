// Package demo seeds a business with a few months of history. It goes through the real
// services on a shifted clock, so that its links, timelines and payments all work.
package demo

import (
	"context"
	"fmt"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"chalkline/server/dev/fakeprocessor"
	"chalkline/server/internal/app"
	"chalkline/server/internal/business"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
	"chalkline/server/internal/queue"
)

// The test logins. Their codes arrive in the inbox like any other.
const (
	OwnerEmail  = "sam@alderfloor.example"
	MemberEmail = "jo@alderfloor.example"
)

const day = 24 * time.Hour

// Clock is the server's clock, which Seed moves into the past and then resets.
type Clock struct{ age atomic.Int64 }

// Now returns the current time, less the age that is set.
func (c *Clock) Now() time.Time { return time.Now().Add(-time.Duration(c.age.Load())) }

func (c *Clock) setAge(age time.Duration) { c.age.Store(int64(age)) }

type seeder struct {
	server    *app.App
	processor *fakeprocessor.Processor
	clock     *Clock

	owner, member model.Actor
}

// Seed creates the demo business unless its owner exists. server must use clock and
// processor, and must not be running yet.
func Seed(ctx context.Context, server *app.App, processor *fakeprocessor.Processor, clock *Clock) error {
	var ownerCount int64
	if err := server.DB.Query(ctx).Model(&model.User{}).Where("email = ?", OwnerEmail).Count(&ownerCount).Error; err != nil || ownerCount > 0 {
		return err
	}
	defer clock.setAge(0)
	startedAt := clock.Now()

	s := &seeder{server: server, processor: processor, clock: clock}
	clock.setAge(90 * day)
	for _, seed := range []func(context.Context) error{s.createBusiness, s.createTeam, s.enablePayouts, s.createClientsAndPrices} {
		if err := seed(ctx); err != nil {
			return fmt.Errorf("seed the demo business: %w", err)
		}
	}
	for _, job := range jobs {
		if err := s.createJob(ctx, job); err != nil {
			return fmt.Errorf("seed the demo estimate %q: %w", job.title, err)
		}
	}
	// The history's mail belongs to the past, and would bury the sign-in code.
	return server.DB.Query(ctx).Where("queue = ? AND run_at < ?", queue.Mail, startedAt).Delete(&queue.Job{}).Error
}

func (s *seeder) createUser(ctx context.Context, email string) (model.Actor, error) {
	var user model.User
	err := s.server.DB.Query(ctx).Where("email = ?", email).Attrs(model.User{ID: uuid.New(), Email: email}).FirstOrCreate(&user).Error
	return model.Actor{UserID: user.ID, Email: email}, err
}

func (s *seeder) createBusiness(ctx context.Context) (err error) {
	if s.owner, err = s.createUser(ctx, OwnerEmail); err != nil {
		return err
	}
	created, err := s.server.Businesses.Create(ctx, s.owner, business.Profile{
		Name:       "Alder Floor & Tile",
		Phone:      "(555) 010-0142",
		LicenseNo:  "884120",
		TaxRatePct: decimal.NewFromInt(8),
		FeePayer:   model.FeePayerClient,
		TermsText:  "Half is due before work starts and the rest on completion. Our labor is guaranteed for two years.",
		TimeZone:   "America/Los_Angeles",
	})
	if err != nil {
		return err
	}
	s.owner.BusinessID, s.owner.Role = created.ID, model.RoleOwner
	return s.server.DB.Query(ctx).Model(created).Update("last_estimate_number", firstEstimateNumber-1).Error
}

func (s *seeder) createTeam(ctx context.Context) (err error) {
	if s.member, err = s.createUser(ctx, MemberEmail); err != nil {
		return err
	}
	invitation, err := s.server.Businesses.CreateInvitation(ctx, s.owner, MemberEmail)
	if err != nil {
		return err
	}
	if _, err := s.server.Businesses.AcceptInvitation(ctx, s.member, invitation.ID); err != nil {
		return err
	}
	s.member.BusinessID, s.member.Role = s.owner.BusinessID, model.RoleMember
	_, err = s.server.Businesses.CreateInvitation(ctx, s.owner, "luis@alderfloor.example")
	return err
}

func (s *seeder) enablePayouts(ctx context.Context) error {
	if _, err := s.server.Payments.StartOnboarding(ctx, s.owner.BusinessID); err != nil {
		return err
	}
	onboarded, err := s.server.Payments.RefreshPayoutStatus(ctx, s.owner.BusinessID)
	if err != nil {
		return err
	}
	if err := s.processor.SetPayoutReady(*onboarded.PayoutAccountID, true); err != nil {
		return err
	}
	_, err = s.server.Payments.RefreshPayoutStatus(ctx, s.owner.BusinessID)
	return err
}

func (s *seeder) createClientsAndPrices(ctx context.Context) error {
	var records []model.Synced
	for _, client := range clients {
		client.ID, client.BusinessID = s.deriveID(client.Name), s.owner.BusinessID
		records = append(records, &client)
	}
	for _, price := range prices {
		records = append(records, &model.PriceItem{
			ID: s.deriveID(price.name), BusinessID: s.owner.BusinessID,
			Name: price.name, Unit: price.unit, UnitPrice: decimal.NewFromFloat(price.unitPrice), Category: price.category,
		})
	}
	return s.server.DB.WriteBusiness(ctx, s.owner.BusinessID, func(tx *database.Tx) error { return insertRecords(tx, records) })
}

// deriveID returns the id of the client or price item with the given name.
func (s *seeder) deriveID(name string) uuid.UUID {
	return uuid.NewSHA1(s.owner.BusinessID, []byte(name))
}

func insertRecords(tx *database.Tx, records []model.Synced) error {
	for _, record := range records {
		if err := tx.InsertRecord(record); err != nil {
			return err
		}
	}
	return nil
}
