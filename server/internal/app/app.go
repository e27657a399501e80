// Package app constructs the server from its settings and outside services, and runs it.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/labstack/echo/v4"
	"github.com/redis/go-redis/v9"

	"chalkline/server/internal/assistant"
	"chalkline/server/internal/cleanup"
	"chalkline/server/internal/config"
	"chalkline/server/internal/database"
	"chalkline/server/internal/httpapi"
	"chalkline/server/internal/mail"
	"chalkline/server/internal/media"
	"chalkline/server/internal/payment"
	"chalkline/server/internal/queue"
	"chalkline/server/internal/realtime"
	"chalkline/server/internal/worker"
)

// Options are what an entry point hands in.
type Options struct {
	Config config.Config
	Logger *slog.Logger
	Now    func() time.Time
	// Processor is the payment processor. Without one, payments are off.
	Processor payment.Processor
	// Drafter and Transcriber default to HTTP clients of the configured URLs.
	Drafter     assistant.Drafter
	Transcriber assistant.Transcriber
	// QueryTracer, if set, observes every SQL statement.
	QueryTracer pgx.QueryTracer
}

// App is one server instance.
type App struct {
	// Server holds the services, as the API's handlers use them.
	*httpapi.Server
	Router  *echo.Echo
	Worker  *worker.Worker
	DB      *database.DB
	Queue   *queue.Queue
	Store   media.Store
	Outbox  *mail.Outbox
	Cleaner *cleanup.Cleaner

	options  Options
	redis    *redis.Client
	stopping chan struct{}
	// closers run in reverse order.
	closers []func() error
}

// New connects to PostgreSQL and Redis, applies migrations and wires the services. The
// caller must Close the App.
func New(ctx context.Context, options Options) (*App, error) {
	a := &App{options: options, stopping: make(chan struct{})}
	a.Server = &httpapi.Server{Logger: options.Logger, CheckHealth: a.checkHealth, Stopping: a.stopping}
	a.Router = httpapi.NewRouter(options.Logger, options.Config.TrustedProxies)

	for _, step := range []func(context.Context) error{
		a.openRedis, a.openDatabase, a.openStore, a.wireJobs, a.wireServices, a.wirePayments, a.wireSync,
	} {
		if err := step(ctx); err != nil {
			return nil, errors.Join(err, a.Close())
		}
	}
	a.RegisterRoutes(a.Router)
	return a, nil
}

// Close releases the connections. Call it after Run has returned.
func (a *App) Close() error {
	var failures []error
	for index := len(a.closers) - 1; index >= 0; index-- {
		failures = append(failures, a.closers[index]())
	}
	return errors.Join(failures...)
}

func (a *App) openRedis(ctx context.Context) error {
	redisOptions, err := redis.ParseURL(a.options.Config.RedisURL)
	if err != nil {
		return errors.New("REDIS_URL is not a valid redis:// or rediss:// URL")
	}
	redisOptions.ContextTimeoutEnabled = true
	a.redis = redis.NewClient(redisOptions)
	a.closers = append(a.closers, a.redis.Close)
	if err := a.redis.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("connect to Redis: %w", err)
	}
	a.Hub = realtime.NewHub(ctx, a.redis, a.options.Config.RedisNamespace, a.Logger)
	a.closers = append(a.closers, a.Hub.Close)
	return nil
}

func (a *App) openDatabase(ctx context.Context) (err error) {
	a.DB, err = database.Open(database.Options{
		URL:             a.options.Config.DatabaseURL,
		MaxConnections:  a.options.Config.DatabaseMaxConnections,
		Now:             a.options.Now,
		OnBusinessWrite: a.Hub.PublishCursor,
		QueryTracer:     a.options.QueryTracer,
	})
	if err != nil {
		return err
	}
	a.closers = append(a.closers, a.DB.Close)
	return a.DB.Migrate(ctx)
}

func (a *App) openStore(context.Context) (err error) {
	s3 := a.options.Config.S3
	if s3.Endpoint == "" {
		a.Store, err = media.NewDirectoryStore(a.options.Config.MediaDirectory)
		return err
	}
	a.Store, err = media.NewS3Store(media.S3Config{
		Endpoint: s3.Endpoint, Region: s3.Region, Bucket: s3.Bucket, AccessKeyID: s3.AccessKey, SecretAccessKey: s3.SecretKey,
	})
	return err
}

func (a *App) checkHealth(ctx context.Context) error {
	return errors.Join(a.DB.Ping(ctx), a.redis.Ping(ctx).Err())
}
