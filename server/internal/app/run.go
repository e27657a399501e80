package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"
)

// The read timeout fits a 25 MB upload on a weak signal, and the write timeout a generation.
const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 10 * time.Minute
	writeTimeout      = 15 * time.Minute
	idleTimeout       = 2 * time.Minute
)

// Run serves requests and runs jobs until ctx is done. It then gives the requests, and after
// them the jobs, ShutdownTimeout each to finish.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	defer a.Worker.Stop()
	if err := a.Worker.Start(); err != nil {
		return err
	}

	server := &http.Server{
		Handler:           a.Router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		ErrorLog:          slog.NewLogLogger(a.Logger.Handler(), slog.LevelWarn),
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	a.Logger.InfoContext(ctx, "server started", "address", listener.Addr().String())

	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
	}

	close(a.stopping)
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), a.options.Config.ShutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); !errors.Is(err, context.DeadlineExceeded) {
		return err
	}
	return server.Close()
}
