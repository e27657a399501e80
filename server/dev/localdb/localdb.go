// Package localdb creates the PostgreSQL databases of development and tests.
package localdb

import (
	"context"
	"errors"
	"fmt"
	"net"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"chalkline/server/internal/database"
)

const (
	missingDatabaseCode   = "3D000"
	duplicateDatabaseCode = "42P04"
)

// Connect connects to the database of databaseURL, which it creates if it is missing.
func Connect(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse the database URL: %w", err)
	}
	connection, err := pgx.ConnectConfig(ctx, settings)
	if hasErrorCode(err, missingDatabaseCode) {
		if err := createDatabase(ctx, settings); err != nil {
			return nil, fmt.Errorf("create database %s: %w", settings.Database, err)
		}
		connection, err = pgx.ConnectConfig(ctx, settings)
	}
	if dialError, ok := errors.AsType[*net.OpError](err); ok {
		err = dialError // pgx's own message repeats this on several lines.
	}
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL at %s:%d: %w", settings.Host, settings.Port, err)
	}
	return connection, nil
}

func createDatabase(ctx context.Context, settings *pgx.ConnConfig) error {
	maintenanceSettings := settings.Copy()
	maintenanceSettings.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, maintenanceSettings)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{settings.Database}.Sanitize()+" ENCODING 'UTF8' TEMPLATE template0")
	if hasErrorCode(err, duplicateDatabaseCode) || database.IsUniqueViolation(err) {
		return nil // Another process created it meanwhile.
	}
	return err
}

func hasErrorCode(err error, code string) bool {
	cause, ok := errors.AsType[*pgconn.PgError](err)
	return ok && cause.Code == code
}
