// Package app wires the services together and runs the HTTP server and the cleanup job.
package app

import (
	"context"
	"log/slog"
	"net/http"

	"gorm.io/gorm"

	"roadseal/server/internal/account"
	"roadseal/server/internal/announcement"
	"roadseal/server/internal/blob"
	"roadseal/server/internal/chain"
	"roadseal/server/internal/config"
	"roadseal/server/internal/database"
	"roadseal/server/internal/httpapi"
	"roadseal/server/internal/mail"
	"roadseal/server/internal/ratelimit"
	"roadseal/server/internal/segment"
	"roadseal/server/internal/share"
	"roadseal/server/internal/upload"
)

// App is one server instance. All of its state is in the database and the blob store.
type App struct {
	settings config.Server
	logger   *slog.Logger
	services httpapi.Services
	router   http.Handler
}

// New returns an instance. It contacts neither the SMTP server nor the OpenID issuer.
func New(ctx context.Context, settings config.Server, db *gorm.DB, blobs blob.Store, logger *slog.Logger) (*App, error) {
	signer, err := chain.LoadKeyFile(settings.ReceiptKeyFile)
	if err != nil {
		return nil, err
	}
	chains, err := chain.NewService(ctx, db, signer)
	if err != nil {
		return nil, err
	}
	var sender *mail.Sender
	if settings.SMTPURL != "" {
		if sender, err = mail.NewSender(settings.SMTPURL, settings.MailFrom); err != nil {
			return nil, err
		}
	}
	limiter := ratelimit.NewLimiter(db)
	uploads := upload.NewService(db, blobs, settings.UserQuotaBytes)
	services := httpapi.Services{
		Accounts: account.NewService(account.Dependencies{
			DB:      db,
			Blobs:   blobs,
			Limiter: limiter,
			Google:  account.NewGoogleVerifier(settings.GoogleIssuerURL, settings.GoogleClientIDs),
			Mail:    sender,
			Logger:  logger,
		}),
		Uploads:       uploads,
		Chains:        chains,
		Segments:      segment.NewService(db, uploads),
		Shares:        share.NewService(db, uploads, settings.PublicURL+httpapi.VerifierPath),
		Announcements: announcement.NewService(db),
		Limiter:       limiter,
		PingDatabase:  func(ctx context.Context) error { return database.Ping(ctx, db) },
	}
	router, err := httpapi.NewRouter(services, settings, logger)
	if err != nil {
		return nil, err
	}
	return &App{settings: settings, logger: logger, services: services, router: router}, nil
}
