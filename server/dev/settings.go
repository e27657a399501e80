package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"
	"strconv"

	"github.com/caarlos0/env/v11"

	"chalkline/server/dev/localdb"
	"chalkline/server/internal/config"
)

const defaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/chalkline_dev?sslmode=disable"

type devSettings struct {
	config.Config
	// stateDirectory holds the files that belong with the database.
	stateDirectory string
	hasDemoData    bool
	logLevel       slog.Level
}

// loadSettings reads the environment with a local default for every setting, and creates the
// database if it is missing.
func loadSettings(ctx context.Context, smtpPort int) (devSettings, error) {
	environment := env.ToMap(os.Environ())
	databaseURL := cmp.Or(environment["DATABASE_URL"], defaultDatabaseURL)
	connection, err := localdb.Connect(ctx, databaseURL)
	if err != nil {
		return devSettings{}, err
	}
	defer connection.Close(ctx)
	databaseName := connection.Config().Database

	settings := devSettings{stateDirectory: filepath.Join(".data", databaseName), hasDemoData: environment["DEMO_DATA"] != "false"}
	if err := os.MkdirAll(settings.stateDirectory, 0o750); err != nil {
		return devSettings{}, err
	}
	if err := settings.logLevel.UnmarshalText([]byte(cmp.Or(environment["LOG_LEVEL"], "warn"))); err != nil {
		return devSettings{}, fmt.Errorf("parse LOG_LEVEL: %w", err)
	}

	defaults := map[string]string{
		// The inbox shows every sign-in code, so other computers are kept out.
		"HOST":                  "127.0.0.1",
		"PUBLIC_URL":            "http://localhost:" + cmp.Or(environment["PORT"], "8080"),
		"DATABASE_URL":          databaseURL,
		"REDIS_URL":             "redis://127.0.0.1:6379",
		"REDIS_NAMESPACE":       databaseName,
		"JWT_SECRET":            "this secret is for development only",
		"CODES_PER_IP_PER_HOUR": "100000",
		"SHUTDOWN_TIMEOUT":      "1s",
		"SMTP_FROM":             "no-reply@chalkline.example",
	}
	if environment["S3_ENDPOINT"] == "" {
		defaults["MEDIA_DIRECTORY"] = filepath.Join(settings.stateDirectory, "media")
	}
	if environment["SMTP_HOST"] == "" {
		environment["SMTP_HOST"], environment["SMTP_PORT"], environment["SMTP_SECURITY"] = "127.0.0.1", strconv.Itoa(smtpPort), "none"
	}
	for name, value := range defaults {
		environment[name] = cmp.Or(environment[name], value)
	}
	settings.Config, err = config.Load(environment)
	return settings, err
}
