package account

import (
	"context"
	"crypto/rand"
	"crypto/subtle"
	"fmt"
	"math/big"
	"strings"
	"time"

	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"roadseal/server/api"
	"roadseal/server/internal/mail"
	"roadseal/server/internal/problem"
	"roadseal/server/internal/ratelimit"
	"roadseal/server/internal/token"
)

const (
	resetCodeLifetime    = 15 * time.Minute
	maxResetCodeAttempts = 5
	mailTimeout          = 20 * time.Second
)

var (
	resetRequestRule = ratelimit.Rule{Name: "reset requests per account", Limit: 5, Window: time.Hour}
	resetConfirmRule = ratelimit.Rule{Name: "reset confirmations per account", Limit: 30, Window: time.Hour}

	errInvalidResetCode = problem.NewForField(api.ProblemCodeInvalidResetCode, "code", "wrong, used or expired")
)

type resetCode struct {
	UserID       string `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

func hashResetCode(userID, code string) []byte {
	digits := strings.Join(strings.Fields(strings.ReplaceAll(norm.NFKC.String(code), "-", "")), "")
	return token.Hash(userID + ":" + digits)
}

// RequestPasswordReset mails a code that replaces any earlier one. The mail is sent in the
// background, so that neither the result nor SMTP's latency reveals whether the account exists.
func (s *Service) RequestPasswordReset(ctx context.Context, emailInput string) error {
	if s.deps.Mail == nil {
		return problem.New(api.ProblemCodeServiceUnavailable, "password reset needs SMTP_URL, which is not set")
	}
	email, err := s.countEmailAttempt(ctx, resetRequestRule, emailInput)
	if err != nil {
		return err
	}
	user, isFound, err := s.findUser(ctx, User{Email: email})
	if err != nil || !isFound {
		return err
	}
	s.pendingMail.Go(func() {
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), mailTimeout)
		defer cancel()
		if err := s.sendResetMail(ctx, user); err != nil {
			s.deps.Logger.ErrorContext(ctx, "password reset mail failed", "user_id", user.ID, "error", err)
		}
	})
	return nil
}

// WaitForMail returns when every background mail has been sent or has failed.
func (s *Service) WaitForMail() {
	s.pendingMail.Wait()
}

func (s *Service) sendResetMail(ctx context.Context, user User) error {
	if user.Provider() == api.ProviderGoogle {
		return s.deps.Mail.Send(ctx, user.Email, mail.NewGoogleAccountMessage(user.Locale))
	}
	number, err := rand.Int(rand.Reader, big.NewInt(100_000_000))
	if err != nil {
		return fmt.Errorf("generate reset code: %w", err)
	}
	code := fmt.Sprintf("%08d", number)
	stored := resetCode{UserID: user.ID, CodeHash: hashResetCode(user.ID, code), ExpiresAt: time.Now().Add(resetCodeLifetime)}
	if err := s.deps.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&stored).Error; err != nil {
		return fmt.Errorf("store reset code: %w", err)
	}
	return s.deps.Mail.Send(ctx, user.Email, mail.NewResetCodeMessage(user.Locale, code, resetCodeLifetime))
}

// ConfirmPasswordReset sets the password, revokes every session and creates a new one.
func (s *Service) ConfirmPasswordReset(ctx context.Context, request api.PasswordResetConfirmation) (Grant, error) {
	email, err := s.countEmailAttempt(ctx, resetConfirmRule, request.Email)
	if err != nil {
		return Grant{}, err
	}
	stored, err := s.checkResetCode(ctx, email, request.Code)
	if err != nil {
		return Grant{}, err
	}
	passwordHash, err := s.passwords.hashPassword(ctx, request.Password)
	if err != nil {
		return Grant{}, err
	}
	if err := s.deps.Limiter.ClearAttempts(ctx, signInRule, email); err != nil {
		return Grant{}, err
	}
	var grant Grant
	err = s.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		grant, err = replacePassword(tx, stored, passwordHash)
		return err
	})
	return grant, err
}

// checkResetCode counts the attempt before it compares, so that parallel guesses share the limit.
func (s *Service) checkResetCode(ctx context.Context, email, code string) (resetCode, error) {
	var stored resetCode
	result := s.deps.DB.WithContext(ctx).Model(&stored).Clauses(clause.Returning{}).
		Where("user_id = (SELECT id FROM users WHERE email = ?)", email).
		Where("attempt_count < ? AND expires_at > now()", maxResetCodeAttempts).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	if result.Error != nil {
		return resetCode{}, fmt.Errorf("count reset code attempt: %w", result.Error)
	}
	if subtle.ConstantTimeCompare(stored.CodeHash, hashResetCode(stored.UserID, code)) != 1 {
		return resetCode{}, errInvalidResetCode
	}
	return stored, nil
}

func replacePassword(tx *gorm.DB, code resetCode, passwordHash string) (Grant, error) {
	user, err := LockUser(tx, code.UserID)
	if err != nil {
		return Grant{}, err
	}
	consumed := tx.Delete(&code, "code_hash = ?", code.CodeHash)
	if consumed.Error != nil {
		return Grant{}, fmt.Errorf("delete reset code: %w", consumed.Error)
	}
	if consumed.RowsAffected == 0 {
		return Grant{}, errInvalidResetCode
	}
	if err := tx.Model(&user).Update("password_hash", &passwordHash).Error; err != nil {
		return Grant{}, fmt.Errorf("update password of user %s: %w", user.ID, err)
	}
	if err := tx.Delete(&session{}, "user_id = ?", user.ID).Error; err != nil {
		return Grant{}, fmt.Errorf("revoke sessions of user %s: %w", user.ID, err)
	}
	return createSession(tx, user)
}
