package database

import (
	"context"
	"fmt"

	"github.com/pressly/goose/v3"

	"chalkline/server/migrations"
)

// Migrate applies the pending migrations. Instances that start together take turns.
func (db *DB) Migrate(ctx context.Context) error {
	provider, err := goose.NewProvider(goose.DialectPostgres, db.pool, migrations.Files)
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	return db.Write(ctx, func(lockHolder *Tx) error {
		if err := lockHolder.Exec("SELECT pg_advisory_xact_lock(hashtext(current_schema()))").Error; err != nil {
			return fmt.Errorf("acquire the migration lock: %w", err)
		}
		if _, err := provider.Up(ctx); err != nil {
			return fmt.Errorf("apply migrations: %w", err)
		}
		return nil
	})
}
