package database

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

const afterCommitTimeout = 2 * time.Second

// Tx is a write transaction. Make no network call and use no other connection inside one.
type Tx struct {
	*gorm.DB
	// Now is the time of the transaction.
	Now time.Time
	// Business is the locked business row. It is nil inside DB.Write.
	Business *model.Business
	// Sequence is the sync sequence that stamps the records written. It is 0 inside DB.Write.
	Sequence int64

	afterCommitHooks []func(ctx context.Context)
}

// AfterCommit schedules hook to run once the transaction has committed, even if the request
// is canceled by then. A crash can skip it, so it must only speed up what a sweep would do.
func (tx *Tx) AfterCommit(hook func(ctx context.Context)) {
	tx.afterCommitHooks = append(tx.afterCommitHooks, hook)
}

// RunInSavepoint runs write so that its error undoes only its own statements, hooks and
// changes to tx.Business.
func (tx *Tx) RunInSavepoint(write func() error) error {
	hookCount, business := len(tx.afterCommitHooks), *tx.Business
	err := tx.Transaction(func(*gorm.DB) error { return write() })
	if err != nil {
		tx.afterCommitHooks, *tx.Business = tx.afterCommitHooks[:hookCount], business
	}
	return TranslateError(err)
}

// Write runs write in a transaction that changes no synced record.
func (db *DB) Write(ctx context.Context, write func(tx *Tx) error) error {
	tx := &Tx{Now: db.Now()}
	err := db.Query(ctx).Transaction(func(orm *gorm.DB) error {
		tx.DB = orm
		return write(tx)
	})
	if err != nil {
		return TranslateError(err)
	}

	hookContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), afterCommitTimeout)
	defer cancel()
	for _, hook := range tx.afterCommitHooks {
		hook(hookContext)
	}
	return nil
}

// WriteBusiness runs write in a transaction that first increments the business's sync
// counter. That row lock serializes the business's writes, so it orders the sync cursor,
// numbers estimates and protects the sum of payment requests.
func (db *DB) WriteBusiness(ctx context.Context, businessID uuid.UUID, write func(tx *Tx) error) error {
	return db.Write(ctx, func(tx *Tx) error {
		var business model.Business
		result := tx.Raw("UPDATE businesses SET sync_counter = sync_counter + 1 WHERE id = ? RETURNING *", businessID).
			Scan(&business)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return apperror.New(apperror.NotFound, "business %s does not exist", businessID)
		}
		// The clock is read under the lock, so that timestamps follow the sync order.
		tx.Now, tx.Business, tx.Sequence = db.Now(), &business, business.SyncCounter
		tx.AfterCommit(func(ctx context.Context) { db.options.OnBusinessWrite(ctx, businessID, tx.Sequence) })
		return write(tx)
	})
}
