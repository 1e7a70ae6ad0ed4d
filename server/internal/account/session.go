package account

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"roadseal/server/internal/token"
)

const (
	sessionIdleLifetime = 180 * 24 * time.Hour
	// last_used_at is written at most this often, so that authentication is normally one read.
	sessionRenewalInterval = time.Hour
)

type session struct {
	TokenHash  []byte `gorm:"primaryKey"`
	UserID     string
	LastUsedAt time.Time
}

// Grant is a new session: its token, which is stored only as a hash, and its user.
type Grant struct {
	Token string
	User  User
}

// The row lock and the password_hash condition stop a sign-in that checked the old password from
// creating a session after a concurrent reset has revoked the others.
const insertSessionSQL = `
INSERT INTO sessions (token_hash, user_id, last_used_at)
SELECT ?, id, now() FROM users
WHERE id = ? AND password_hash IS NOT DISTINCT FROM ? AND deletion_started_at IS NULL
FOR SHARE`

func createSession(db *gorm.DB, user User) (Grant, error) {
	sessionToken := token.Generate()
	result := db.Exec(insertSessionSQL, token.Hash(sessionToken), user.ID, user.PasswordHash)
	if result.Error != nil {
		return Grant{}, fmt.Errorf("create session of user %s: %w", user.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return Grant{}, errInvalidCredentials
	}
	return Grant{Token: sessionToken, User: user}, nil
}

const selectSessionUserSQL = `
SELECT users.id, email, password_hash, google_subject, locale, storage_used_bytes,
	deletion_started_at, created_at, last_used_at
FROM sessions JOIN users ON users.id = sessions.user_id
WHERE token_hash = ?`

// Authenticate returns the session's user, whose deletion may have started, or ErrUnauthorized.
func (s *Service) Authenticate(ctx context.Context, sessionToken string) (User, error) {
	var row struct {
		User
		LastUsedAt time.Time
	}
	db := s.deps.DB.WithContext(ctx)
	tokenHash := token.Hash(sessionToken)
	result := db.Raw(selectSessionUserSQL, tokenHash).Scan(&row)
	if result.Error != nil {
		return User{}, fmt.Errorf("find session: %w", result.Error)
	}
	idleDuration := time.Since(row.LastUsedAt)
	if result.RowsAffected == 0 || idleDuration > sessionIdleLifetime {
		return User{}, ErrUnauthorized
	}
	if idleDuration > sessionRenewalInterval {
		if err := db.Model(&session{}).Where("token_hash = ?", tokenHash).Update("last_used_at", time.Now()).Error; err != nil {
			return User{}, fmt.Errorf("renew session: %w", err)
		}
	}
	return row.User, nil
}

// SignOut revokes the session.
func (s *Service) SignOut(ctx context.Context, sessionToken string) error {
	if err := s.deps.DB.WithContext(ctx).Delete(&session{}, "token_hash = ?", token.Hash(sessionToken)).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

// DeleteExpiredCredentials removes the sessions and reset codes that no longer work.
func (s *Service) DeleteExpiredCredentials(ctx context.Context) error {
	db := s.deps.DB.WithContext(ctx)
	if err := db.Delete(&session{}, "last_used_at < ?", time.Now().Add(-sessionIdleLifetime)).Error; err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	if err := db.Delete(&resetCode{}, "expires_at < now()").Error; err != nil {
		return fmt.Errorf("delete expired reset codes: %w", err)
	}
	return nil
}
