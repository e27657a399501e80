// Package database opens PostgreSQL and runs the transactions that keep sync ordered.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	connectTimeout  = 5 * time.Second
	insertBatchSize = 1000
)

// Options configure Open.
type Options struct {
	URL            string
	MaxConnections int
	// Now is the clock behind every stored timestamp.
	Now func() time.Time
	// OnBusinessWrite is called after each commit of WriteBusiness, with the new sync cursor.
	OnBusinessWrite func(ctx context.Context, businessID uuid.UUID, cursor int64)
	// QueryTracer, if set, observes every SQL statement.
	QueryTracer pgx.QueryTracer
}

// DB is a connection pool with a clock.
type DB struct {
	orm     *gorm.DB
	pool    *sql.DB
	options Options
}

// Open connects to PostgreSQL.
func Open(options Options) (*DB, error) {
	connectionConfig, err := pgx.ParseConfig(options.URL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connectionConfig.Tracer = options.QueryTracer
	connectionConfig.ConnectTimeout = connectTimeout

	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(options.MaxConnections)
	pool.SetMaxIdleConns(options.MaxConnections)
	pool.SetConnMaxIdleTime(time.Minute)

	db := &DB{pool: pool, options: options}
	db.orm, err = gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// Callers log the errors. GORM's own log would include parameter values.
		Logger:                 logger.Discard,
		NowFunc:                db.Now,
		SkipDefaultTransaction: true,
		CreateBatchSize:        insertBatchSize,
	})
	if err != nil {
		_ = pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return db, nil
}

// Now returns the clock's time in UTC, at PostgreSQL's precision.
func (db *DB) Now() time.Time { return db.options.Now().UTC().Truncate(time.Microsecond) }

// Query returns a handle for statements outside a transaction.
func (db *DB) Query(ctx context.Context) *gorm.DB { return db.orm.WithContext(ctx) }

// ReadSnapshot runs read in a read-only transaction whose statements all see one snapshot.
func (db *DB) ReadSnapshot(ctx context.Context, read func(snapshot *gorm.DB) error) error {
	return db.Query(ctx).Transaction(read, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

// Ping runs one statement.
func (db *DB) Ping(ctx context.Context) error { return db.Query(ctx).Exec("SELECT 1").Error }

// Close closes the pool.
func (db *DB) Close() error { return db.pool.Close() }
