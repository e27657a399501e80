package database

import (
	"context"
	"time"

	"chalkline/server/internal/apperror"
)

// RateLimit allows MaxCount uses per subject within a Window that starts at the first use.
type RateLimit struct {
	// Name identifies the limit in storage and in the error message, such as "e-mails per business".
	Name     string
	MaxCount int
	Window   time.Duration
	Code     apperror.Code
}

const consumeRateLimitSQL = `
INSERT INTO rate_limits AS stored (key, use_count, resets_at) VALUES (@key, 1, @resetsAt)
ON CONFLICT (key) DO UPDATE SET
    use_count = CASE WHEN stored.resets_at <= @now THEN 1 ELSE stored.use_count + 1 END,
    resets_at = CASE WHEN stored.resets_at <= @now THEN excluded.resets_at ELSE stored.resets_at END
RETURNING use_count, resets_at`

// ConsumeRateLimit counts one use by subject, and returns an error with limit.Code once the
// limit is exceeded. A rollback returns the use.
func (tx *Tx) ConsumeRateLimit(limit RateLimit, subject string) error {
	var usage struct {
		UseCount int
		ResetsAt time.Time
	}
	err := tx.Raw(consumeRateLimitSQL, map[string]any{
		"key": limit.Name + ":" + subject, "now": tx.Now, "resetsAt": tx.Now.Add(limit.Window),
	}).Scan(&usage).Error
	if err != nil || usage.UseCount <= limit.MaxCount {
		return err
	}
	refusal := apperror.New(limit.Code, "the limit of %d %s in %.0f minutes is reached",
		limit.MaxCount, limit.Name, limit.Window.Minutes())
	refusal.RetryAfter = usage.ResetsAt.Sub(tx.Now)
	return refusal
}

// DeleteExpiredRateLimits removes the counters whose window has ended.
func (db *DB) DeleteExpiredRateLimits(ctx context.Context) error {
	return db.Query(ctx).Exec("DELETE FROM rate_limits WHERE resets_at <= ?", db.Now()).Error
}
