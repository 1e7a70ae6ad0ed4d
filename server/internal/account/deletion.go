package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"roadseal/server/api"
	"roadseal/server/internal/problem"
	"roadseal/server/internal/ratelimit"
)

const maxReauthenticationTokenAge = 10 * time.Minute

var reauthenticationRule = ratelimit.Rule{Name: "reauthentications per account", Limit: 10, Window: 15 * time.Minute}

// Delete checks the credentials, blocks the account's writes, and removes its blobs and records.
// After a failure, another call or FinishDeletions completes the work.
func (s *Service) Delete(ctx context.Context, user User, credentials api.Reauthentication) error {
	if err := s.reauthenticate(ctx, user, credentials); err != nil {
		return err
	}
	// A client that disconnects must not leave the account half deleted.
	ctx = context.WithoutCancel(ctx)
	if err := s.deps.DB.WithContext(ctx).Model(&user).Update("deletion_started_at", time.Now()).Error; err != nil {
		return fmt.Errorf("start deletion of user %s: %w", user.ID, err)
	}
	return s.purgeUser(ctx, user.ID)
}

// FinishDeletions completes the deletions that were interrupted.
func (s *Service) FinishDeletions(ctx context.Context) error {
	var userIDs []string
	if err := s.deps.DB.WithContext(ctx).Model(&User{}).Where("deletion_started_at IS NOT NULL").Pluck("id", &userIDs).Error; err != nil {
		return fmt.Errorf("find interrupted deletions: %w", err)
	}
	var errs []error
	for _, userID := range userIDs {
		errs = append(errs, s.purgeUser(ctx, userID))
	}
	return errors.Join(errs...)
}

// The row is deleted last, because it records that blobs remain. Other tables cascade from it.
func (s *Service) purgeUser(ctx context.Context, userID string) error {
	if err := s.deps.Blobs.DeletePrefix(ctx, userID); err != nil {
		return fmt.Errorf("delete blobs of user %s: %w", userID, err)
	}
	if err := s.deps.DB.WithContext(ctx).Delete(&User{ID: userID}).Error; err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	return nil
}

func (s *Service) reauthenticate(ctx context.Context, user User, credentials api.Reauthentication) error {
	if credentials.Password == nil && credentials.IDToken == nil {
		return problem.NewInvalidField("password", "expected password or idToken")
	}
	if err := s.deps.Limiter.CountAttempt(ctx, reauthenticationRule, user.ID); err != nil {
		return err
	}
	switch {
	case credentials.Password != nil && user.PasswordHash != nil:
		return s.passwords.checkPassword(ctx, *credentials.Password, user.PasswordHash)
	case credentials.IDToken != nil && user.GoogleSubject != nil:
		return s.checkFreshIDToken(ctx, *credentials.IDToken, *user.GoogleSubject)
	default:
		return errInvalidCredentials
	}
}

func (s *Service) checkFreshIDToken(ctx context.Context, rawToken, expectedSubject string) error {
	identity, err := s.deps.Google.verifyIDToken(ctx, rawToken)
	if err != nil {
		return err
	}
	if identity.subject != expectedSubject {
		return errInvalidCredentials
	}
	if time.Since(identity.issuedAt) > maxReauthenticationTokenAge {
		return newIDTokenError(fmt.Errorf("issued more than %s ago", maxReauthenticationTokenAge))
	}
	return nil
}
