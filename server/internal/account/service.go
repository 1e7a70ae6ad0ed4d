// Package account manages users, sessions, password resets and account deletion.
package account

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"roadseal/server/api"
	"roadseal/server/internal/blob"
	"roadseal/server/internal/mail"
	"roadseal/server/internal/problem"
	"roadseal/server/internal/ratelimit"
)

var (
	signUpRule = ratelimit.Rule{Name: "sign-ups per email", Limit: 10, Window: 15 * time.Minute}
	signInRule = ratelimit.Rule{Name: "sign-ins per account", Limit: 10, Window: 15 * time.Minute}

	errInvalidCredentials = problem.New(api.ProblemCodeInvalidCredentials, "the credentials match no account")
	errEmailRegistered    = problem.NewForField(api.ProblemCodeEmailAlreadyRegistered, "email", "another account has this address")
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB      *gorm.DB
	Blobs   blob.Store
	Limiter *ratelimit.Limiter
	Google  *GoogleVerifier
	// Mail is nil when the server has no SMTP configuration.
	Mail   *mail.Sender
	Logger *slog.Logger
}

// Service implements the account operations.
type Service struct {
	deps        Dependencies
	passwords   passwordHasher
	pendingMail sync.WaitGroup
}

// NewService returns a service. Call WaitForMail before the process exits.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps, passwords: newPasswordHasher()}
}

// SignUp creates an email account and signs it in.
func (s *Service) SignUp(ctx context.Context, request api.SignUpRequest) (Grant, error) {
	email, err := s.countEmailAttempt(ctx, signUpRule, request.Email)
	if err != nil {
		return Grant{}, err
	}
	passwordHash, err := s.passwords.hashPassword(ctx, request.Password)
	if err != nil {
		return Grant{}, err
	}
	user := User{ID: uuid.NewString(), Email: email, PasswordHash: &passwordHash, Locale: request.Locale}
	var grant Grant
	err = s.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&user).Error; err != nil {
			return fmt.Errorf("create user: %w", err)
		}
		grant, err = createSession(tx, user)
		return err
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return Grant{}, errEmailRegistered
	}
	return grant, err
}

// SignIn creates a session. An unknown email and a wrong password give the same error, after the
// same amount of hashing.
func (s *Service) SignIn(ctx context.Context, request api.SignInRequest) (Grant, error) {
	email, err := s.countEmailAttempt(ctx, signInRule, request.Email)
	if err != nil {
		return Grant{}, err
	}
	user, _, err := s.findUser(ctx, User{Email: email})
	if err != nil {
		return Grant{}, err
	}
	if err := s.passwords.checkPassword(ctx, request.Password, user.PasswordHash); err != nil {
		return Grant{}, err
	}
	if err := s.deps.Limiter.ClearAttempts(ctx, signInRule, email); err != nil {
		return Grant{}, err
	}
	return createSession(s.deps.DB.WithContext(ctx), user)
}

// UpdateLocale sets the language of the user's mail.
func (s *Service) UpdateLocale(ctx context.Context, user User, locale api.Locale) (User, error) {
	if err := s.deps.DB.WithContext(ctx).Model(&user).Update("locale", locale).Error; err != nil {
		return User{}, fmt.Errorf("update locale of user %s: %w", user.ID, err)
	}
	return user, nil
}

// countEmailAttempt applies the rule to the normalized email, which it returns.
func (s *Service) countEmailAttempt(ctx context.Context, rule ratelimit.Rule, input string) (string, error) {
	email, err := normalizeEmail(input)
	if err != nil {
		return "", err
	}
	return email, s.deps.Limiter.CountAttempt(ctx, rule, email)
}

// findUser returns the user that has the set fields of filter, unless that user is being deleted.
func (s *Service) findUser(ctx context.Context, filter User) (user User, isFound bool, err error) {
	result := s.deps.DB.WithContext(ctx).Where(&filter).Where("deletion_started_at IS NULL").Find(&user)
	if result.Error != nil {
		return User{}, false, fmt.Errorf("find user: %w", result.Error)
	}
	return user, result.RowsAffected > 0, nil
}
