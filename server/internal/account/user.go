package account

import (
	"errors"
	"fmt"
	"net/mail"
	"strings"
	"time"

	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"roadseal/server/api"
	"roadseal/server/internal/problem"
)

const maxEmailBytes = 254

// ErrUnauthorized reports that a request has no usable session.
var ErrUnauthorized = problem.New(api.ProblemCodeUnauthorized, "the session token is missing, expired or revoked")

// User is an account. It has either a PasswordHash or a GoogleSubject.
type User struct {
	ID                string
	Email             string
	PasswordHash      *string
	GoogleSubject     *string
	Locale            api.Locale
	StorageUsedBytes  int64
	DeletionStartedAt *time.Time
	CreatedAt         time.Time
}

// Provider returns how the user signs in.
func (u User) Provider() api.Provider {
	if u.GoogleSubject != nil {
		return api.ProviderGoogle
	}
	return api.ProviderEmail
}

// LockUser locks the user's row until tx ends, which serializes the changes to the user's quota,
// tombstones and shares. It returns ErrUnauthorized once the account's deletion has started.
func LockUser(tx *gorm.DB, userID string) (User, error) {
	var user User
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&user, "id = ? AND deletion_started_at IS NULL", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, ErrUnauthorized
	}
	if err != nil {
		return User{}, fmt.Errorf("lock user %s: %w", userID, err)
	}
	return user, nil
}

// NFKC maps the full-width letters of Japanese and Korean keyboards to ASCII.
func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(norm.NFKC.String(input)))
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || address.Address != email || !strings.Contains(domain, ".") || len(email) > maxEmailBytes {
		return "", problem.NewInvalidField("email", "expected an email address of at most %d bytes", maxEmailBytes)
	}
	return email, nil
}
