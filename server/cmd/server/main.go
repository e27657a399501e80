// Command server runs the Chalkline API. docs/deployment.md lists its settings.
package main

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strconv"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9/logging"

	"chalkline/server/internal/app"
	"chalkline/server/internal/config"
)

func main() {
	// go-redis would print plain-text copies of the errors that it also returns.
	logging.Disable()
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	if err := run(logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func run(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", net.JoinHostPort(settings.Host, strconv.Itoa(settings.Port)))
	if err != nil {
		return err
	}
	server, err := app.New(ctx, app.Options{
		Config: settings,
		Logger: logger,
		Now:    time.Now,
		// Hand in a payment.Processor here to turn payments on. See docs/payments.md.
		Processor: nil,
	})
	if err != nil {
		return err
	}
	return errors.Join(server.Run(ctx, listener), server.Close())
}
