// Command dev runs the server for development: the production constructor, with a test inbox,
// a fake payment processor, a fixed assistant and a demo business.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"strconv"
	"syscall"

	"github.com/labstack/echo/v4"
	"github.com/redis/go-redis/v9/logging"

	"chalkline/server/dev/demo"
	"chalkline/server/dev/fakeprocessor"
	"chalkline/server/dev/inbox"
	"chalkline/server/dev/sqlcount"
	"chalkline/server/internal/app"
	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
)

func main() {
	logging.Disable() // go-redis would repeat the errors that it also returns.
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	testInbox, err := inbox.Start()
	if err != nil {
		return err
	}
	defer testInbox.Close()
	settings, err := loadSettings(ctx, testInbox.GetPort())
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", net.JoinHostPort(settings.Host, strconv.Itoa(settings.Port)))
	if err != nil {
		return err
	}

	clock := &demo.Clock{}
	processor, err := fakeprocessor.New(fakeprocessor.Options{
		PublicURL:  settings.PublicURL,
		WebhookURL: "http://" + listener.Addr().String() + payment.WebhookPath,
		StatePath:  filepath.Join(settings.stateDirectory, "processor.json"),
		Rates:      model.FeeRates(settings.FeeRates),
		Now:        clock.Now,
	})
	if err != nil {
		return err
	}
	options := app.Options{
		Config:      settings.Config,
		Logger:      slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.logLevel})),
		Now:         clock.Now,
		Processor:   processor,
		QueryTracer: sqlcount.Tracer{},
	}
	fixedAssistant := useFixedAssistant(&options)

	server, err := app.New(ctx, options)
	if err != nil {
		return err
	}
	defer server.Close()
	if settings.hasDemoData {
		// Ctrl-C must not leave half a business, which would count as seeded.
		if err := demo.Seed(context.WithoutCancel(ctx), server, processor, clock); err != nil {
			return err
		}
	}
	server.Router.Use(sqlcount.Middleware)
	server.Router.Any(fakeprocessor.PathPrefix+"*", echo.WrapHandler(processor))
	testInbox.RegisterRoutes(server.Router)
	fixedAssistant.RegisterRoutes(server.Router)
	go processor.Run(ctx)

	fmt.Printf("Server: %s\nInbox:  %s/dev/inbox\n", settings.PublicURL, settings.PublicURL)
	return server.Run(ctx, listener)
}
