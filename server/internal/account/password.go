package account

import (
	"context"
	"fmt"

	"github.com/alexedwards/argon2id"
	"golang.org/x/sync/semaphore"
	"golang.org/x/text/unicode/norm"
)

// Each hash allocates argon2Parameters.Memory, so this bounds the memory that sign-ins can take.
const maxConcurrentHashes = 2

// OWASP's recommended minimum for Argon2id.
var argon2Parameters = &argon2id.Params{Memory: 19 * 1024, Iterations: 2, Parallelism: 1, SaltLength: 16, KeyLength: 32}

// passwordHasher applies NFKC first, because keyboards encode accents and Hangul in different forms.
type passwordHasher struct {
	slots *semaphore.Weighted
}

func newPasswordHasher() passwordHasher {
	return passwordHasher{slots: semaphore.NewWeighted(maxConcurrentHashes)}
}

func (h passwordHasher) hashPassword(ctx context.Context, password string) (string, error) {
	if err := h.slots.Acquire(ctx, 1); err != nil {
		return "", err
	}
	defer h.slots.Release(1)
	return argon2id.CreateHash(norm.NFKC.String(password), argon2Parameters)
}

// checkPassword returns errInvalidCredentials on a mismatch. A nil hash never matches, and takes
// as long as any other.
func (h passwordHasher) checkPassword(ctx context.Context, password string, hash *string) error {
	if hash == nil {
		if _, err := h.hashPassword(ctx, password); err != nil {
			return err
		}
		return errInvalidCredentials
	}
	if err := h.slots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer h.slots.Release(1)
	isMatch, err := argon2id.ComparePasswordAndHash(norm.NFKC.String(password), *hash)
	if err != nil {
		return fmt.Errorf("compare password hash: %w", err)
	}
	if !isMatch {
		return errInvalidCredentials
	}
	return nil
}
