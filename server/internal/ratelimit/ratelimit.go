// Package ratelimit counts attempts in fixed windows. The counts are in PostgreSQL, so all
// instances share them.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"roadseal/server/api"
	"roadseal/server/internal/problem"
	"roadseal/server/internal/token"
)

// Rule allows Limit attempts per subject in each Window.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Subjects are emails and IP addresses, so they are stored only as hashes.
func (r Rule) hashKey(subject string) []byte {
	return token.Hash(r.Name + ":" + subject)
}

// Limiter applies rules.
type Limiter struct {
	db *gorm.DB
}

// NewLimiter returns a limiter that counts in db.
func NewLimiter(db *gorm.DB) *Limiter {
	return &Limiter{db: db}
}

const countAttemptSQL = `
INSERT INTO rate_limits AS stored (attempt_count, key_hash, expires_at)
VALUES (1, ?, now() + make_interval(secs => ?))
ON CONFLICT (key_hash) DO UPDATE SET
	attempt_count = CASE WHEN stored.expires_at > now() THEN stored.attempt_count + 1 ELSE 1 END,
	expires_at = CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
RETURNING attempt_count, ceil(extract(epoch FROM expires_at - now()))::integer AS remaining_seconds`

// CountAttempt records one attempt, and returns rate_limited when it exceeds the rule.
func (l *Limiter) CountAttempt(ctx context.Context, rule Rule, subject string) error {
	var window struct{ AttemptCount, RemainingSeconds int }
	err := l.db.WithContext(ctx).Raw(countAttemptSQL, rule.hashKey(subject), rule.Window.Seconds()).Scan(&window).Error
	if err != nil {
		return fmt.Errorf("count attempt for rule %s: %w", rule.Name, err)
	}
	if window.AttemptCount <= rule.Limit {
		return nil
	}
	refusal := problem.New(api.ProblemCodeRateLimited, "%s: more than %d attempts in %s", rule.Name, rule.Limit, rule.Window)
	refusal.RetryAfter = time.Duration(window.RemainingSeconds) * time.Second
	return refusal
}

// ClearAttempts restarts the subject's window.
func (l *Limiter) ClearAttempts(ctx context.Context, rule Rule, subject string) error {
	if err := l.db.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE key_hash = ?", rule.hashKey(subject)).Error; err != nil {
		return fmt.Errorf("clear attempts for rule %s: %w", rule.Name, err)
	}
	return nil
}

// DeleteExpired removes the windows that have ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	if err := l.db.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE expires_at < now()").Error; err != nil {
		return fmt.Errorf("delete expired rate limits: %w", err)
	}
	return nil
}
