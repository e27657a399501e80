// Package migrations holds the SQL migrations that goose applies in file-name order.
package migrations

import "embed"

// Files contains every migration.
//
//go:embed *.sql
var Files embed.FS
