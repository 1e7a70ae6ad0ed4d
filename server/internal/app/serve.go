package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"
)

const (
	headerTimeout = 10 * time.Second
	// Two 4 MiB blocks that share a 256 kbit/s link take 262 s.
	readTimeout     = 5 * time.Minute
	writeTimeout    = 10 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 32 << 10
)

// Serve answers requests until ctx ends, and then lets the open ones finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           a.router,
		ReadHeaderTimeout: headerTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	serveResult := make(chan error, 1)
	go func() {
		if a.settings.TLSCertFile != "" {
			serveResult <- server.ServeTLS(listener, a.settings.TLSCertFile, a.settings.TLSKeyFile)
			return
		}
		serveResult <- server.Serve(listener)
	}()
	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
	}

	defer a.services.Accounts.WaitForMail()
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	err := server.Shutdown(shutdownCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		// A cut block was never acknowledged, so its client sends it again.
		a.logger.WarnContext(ctx, "closing connections that outlasted the shutdown timeout")
		return server.Close()
	}
	return err
}
