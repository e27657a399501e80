// Package testkit runs the real server for a test, with its own PostgreSQL schema, Redis
// namespace, media directory, inbox, clock and fake payment processor.
//
// TEST_DATABASE_URL and TEST_REDIS_URL override the local defaults.
package testkit

import (
	"context"
	"log/slog"
	"net"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"chalkline/server/dev/fakeprocessor"
	"chalkline/server/dev/inbox"
	"chalkline/server/dev/sqlcount"
	"chalkline/server/internal/app"
	"chalkline/server/internal/config"
	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
	"chalkline/server/internal/queue"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 5 * time.Millisecond
)

// Kit is a running server instance and its surroundings.
type Kit struct {
	App       *app.App
	Config    config.Config
	URL       string
	Clock     *Clock
	Inbox     *inbox.Inbox
	Processor *fakeprocessor.Processor
	// Stop shuts the instance down. The end of the test does so too.
	Stop func()

	t       testing.TB
	options app.Options
	log     *logBuffer
}

// Option changes the options of the server before it starts.
type Option func(options *app.Options)

// New starts a server whose clock stands at StartTime. Sweeps run at the start and in RunSweeps only.
func New(t testing.TB, overrides ...Option) *Kit {
	t.Helper()
	testInbox, err := inbox.Start()
	require.NoError(t, err)
	t.Cleanup(func() { _ = testInbox.Close() })

	listener := listenOnLoopback(t, "127.0.0.1:0")
	kit := &Kit{t: t, Clock: &Clock{now: StartTime}, Inbox: testInbox, log: &logBuffer{}}
	redisURL, namespace := reserveRedisNamespace(t)
	settings, err := config.Load(map[string]string{
		"PUBLIC_URL":               "http://" + listener.Addr().String(),
		"DATABASE_URL":             createSchema(t),
		"DATABASE_MAX_CONNECTIONS": "5",
		"REDIS_URL":                redisURL,
		"REDIS_NAMESPACE":          namespace,
		"JWT_SECRET":               "this secret is for automated tests only",
		"SWEEP_INTERVAL":           "24h",
		"SHUTDOWN_TIMEOUT":         "100ms",
		"MEDIA_DIRECTORY":          t.TempDir(),
		"SMTP_HOST":                "127.0.0.1",
		"SMTP_PORT":                strconv.Itoa(testInbox.GetPort()),
		"SMTP_SECURITY":            "none",
		"SMTP_FROM":                "no-reply@chalkline.example",
	})
	require.NoError(t, err)
	kit.Processor, err = fakeprocessor.New(fakeprocessor.Options{
		PublicURL:  settings.PublicURL,
		WebhookURL: settings.PublicURL + payment.WebhookPath,
		Rates:      model.FeeRates(settings.FeeRates),
		Now:        kit.Clock.Now,
	})
	require.NoError(t, err)

	kit.options = app.Options{
		Config:      settings,
		Logger:      slog.New(slog.NewTextHandler(kit.log, &slog.HandlerOptions{Level: slog.LevelDebug})),
		Now:         kit.Clock.Now,
		Processor:   kit.Processor,
		QueryTracer: sqlcount.Tracer{},
	}
	t.Cleanup(func() {
		if t.Failed() {
			t.Log("server log:\n" + kit.GetLog())
		}
	})
	kit.start(listener, overrides)
	return kit
}

// StartInstance starts another instance on the same data and surroundings.
func (k *Kit) StartInstance(overrides ...Option) *Kit {
	instance := *k
	instance.start(listenOnLoopback(k.t, "127.0.0.1:0"), overrides)
	return &instance
}

// Restart stops the instance, if it is running, and starts it again at the same address.
func (k *Kit) Restart(overrides ...Option) {
	k.Stop()
	k.start(listenOnLoopback(k.t, k.URL[len("http://"):]), overrides)
}

func (k *Kit) start(listener net.Listener, overrides []Option) {
	for _, override := range overrides {
		override(&k.options)
	}
	server, err := app.New(k.t.Context(), k.options)
	require.NoError(k.t, err)
	server.Router.Use(sqlcount.Middleware)
	server.Router.Any(fakeprocessor.PathPrefix+"*", echo.WrapHandler(k.Processor))

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- server.Run(ctx, listener) }()
	k.App, k.Config, k.URL = server, k.options.Config, "http://"+listener.Addr().String()
	k.Stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(k.t, <-result)
		assert.NoError(k.t, server.Close())
	})
	k.t.Cleanup(k.Stop)
}

// Query returns a handle on the test's database.
func (k *Kit) Query() *gorm.DB { return k.App.DB.Query(k.t.Context()) }

// GetLog returns all that the instances have logged.
func (k *Kit) GetLog() string { return k.log.String() }

// WaitUntil fails the test unless condition comes to hold.
func (k *Kit) WaitUntil(description string, condition func() bool) {
	k.t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(k.t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

// WaitForJobs waits until no job is due or running. A retry becomes due when Clock has passed
// its delay, and is then dispatched by RunSweeps.
func (k *Kit) WaitForJobs() {
	k.t.Helper()
	k.WaitUntil("every due job has finished", func() bool {
		var dueCount int64
		require.NoError(k.t, k.Query().Model(&queue.Job{}).Where("run_at <= ?", k.Clock.Now()).Count(&dueCount).Error)
		return dueCount == 0
	})
}

// RunSweeps runs every sweep once, then waits for the jobs.
func (k *Kit) RunSweeps() {
	k.t.Helper()
	require.NoError(k.t, k.App.Worker.RunSweeps(k.t.Context()))
	k.WaitForJobs()
}

// ListMail waits for the jobs, then returns the messages to recipient, newest first.
func (k *Kit) ListMail(recipient string) []inbox.Message {
	k.t.Helper()
	k.WaitForJobs()
	return k.Inbox.ListMessages(recipient)
}

func listenOnLoopback(t testing.TB, address string) net.Listener {
	listener, err := net.Listen("tcp", address)
	require.NoError(t, err)
	return listener
}
