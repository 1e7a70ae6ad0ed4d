package app

import (
	"context"
	"errors"
	"time"

	"roadseal/server/internal/problem"
	"roadseal/server/internal/ratelimit"
)

const cleanupInterval = time.Hour

// The sweep lists the whole blob store, so only one instance runs it, once a day.
var sweepRule = ratelimit.Rule{Name: "blob sweeps", Limit: 1, Window: 24 * time.Hour}

// RunCleanupJob calls CleanUp now and then every hour, until ctx ends.
func (a *App) RunCleanupJob(ctx context.Context) {
	ticker := time.NewTicker(cleanupInterval)
	defer ticker.Stop()
	for {
		if err := a.CleanUp(ctx); err != nil && ctx.Err() == nil {
			a.logger.ErrorContext(ctx, "cleanup failed", "error", err)
		}
		select {
		case <-ticker.C:
		case <-ctx.Done():
			return
		}
	}
}

// CleanUp finishes interrupted deletions and removes what has expired. Every step is idempotent, so
// instances can run it at the same time, and a failed step does not stop the others.
func (a *App) CleanUp(ctx context.Context) error {
	return errors.Join(
		a.services.Accounts.FinishDeletions(ctx),
		a.services.Accounts.DeleteExpiredCredentials(ctx),
		a.services.Limiter.DeleteExpired(ctx),
		a.services.Uploads.FinishDeletions(ctx),
		a.services.Uploads.DeleteAbandoned(ctx),
		a.sweepBlobsIfDue(ctx),
	)
}

func (a *App) sweepBlobsIfDue(ctx context.Context) error {
	err := a.services.Limiter.CountAttempt(ctx, sweepRule, "")
	if _, isLimited := errors.AsType[*problem.Error](err); isLimited {
		return nil
	}
	if err != nil {
		return err
	}
	return a.services.Uploads.SweepUnreferencedBlocks(ctx)
}
