package account

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync/atomic"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"roadseal/server/api"
	"roadseal/server/internal/problem"
)

const issuerTimeout = 10 * time.Second

var errGoogleUnavailable = problem.New(api.ProblemCodeGoogleSignInUnavailable, "Google ID tokens cannot be verified")

// GoogleVerifier checks Google ID tokens. It contacts the issuer only when a token arrives.
type GoogleVerifier struct {
	issuerURL string
	clientIDs []string
	verifier  atomic.Pointer[oidc.IDTokenVerifier]
}

type googleIdentity struct {
	subject  string
	email    string
	issuedAt time.Time
}

// NewGoogleVerifier returns a verifier that accepts tokens issued to any of clientIDs.
func NewGoogleVerifier(issuerURL string, clientIDs []string) *GoogleVerifier {
	return &GoogleVerifier{issuerURL: issuerURL, clientIDs: clientIDs}
}

func (g *GoogleVerifier) loadVerifier(ctx context.Context) (*oidc.IDTokenVerifier, error) {
	if len(g.clientIDs) == 0 {
		return nil, fmt.Errorf("%w: GOOGLE_CLIENT_IDS is not set", errGoogleUnavailable)
	}
	if verifier := g.verifier.Load(); verifier != nil {
		return verifier, nil
	}
	provider, err := oidc.NewProvider(oidc.ClientContext(ctx, &http.Client{Timeout: issuerTimeout}), g.issuerURL)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", errGoogleUnavailable, err)
	}
	// go-oidc checks one client ID, and each platform has its own, so verifyIDToken checks aud.
	verifier := provider.Verifier(&oidc.Config{SkipClientIDCheck: true})
	g.verifier.Store(verifier)
	return verifier, nil
}

func (g *GoogleVerifier) verifyIDToken(ctx context.Context, rawToken string) (googleIdentity, error) {
	verifier, err := g.loadVerifier(ctx)
	if err != nil {
		return googleIdentity{}, err
	}
	idToken, err := verifier.Verify(ctx, rawToken)
	// go-oidc has no error type for a failed download of the issuer's keys.
	if err != nil && strings.HasPrefix(err.Error(), "failed to verify signature: fetching keys") {
		return googleIdentity{}, fmt.Errorf("%w: %w", errGoogleUnavailable, err)
	}
	if err != nil {
		return googleIdentity{}, newIDTokenError(err)
	}
	if !slices.ContainsFunc(idToken.Audience, func(audience string) bool { return slices.Contains(g.clientIDs, audience) }) {
		return googleIdentity{}, newIDTokenError(errors.New("aud is not a configured client ID"))
	}
	var claims struct {
		Email         string `json:"email"`
		EmailVerified bool   `json:"email_verified"`
	}
	if err := idToken.Claims(&claims); err != nil {
		return googleIdentity{}, newIDTokenError(err)
	}
	email, err := normalizeEmail(claims.Email)
	if err != nil || !claims.EmailVerified || idToken.Subject == "" {
		return googleIdentity{}, newIDTokenError(errors.New("expected sub and a verified email"))
	}
	return googleIdentity{subject: idToken.Subject, email: email, issuedAt: idToken.IssuedAt}, nil
}

func newIDTokenError(cause error) error {
	return problem.NewForField(api.ProblemCodeInvalidCredentials, "idToken", "%v", cause)
}

// SignInWithGoogle creates a session, and the account at first use. Accounts are keyed on the
// token's subject, and are never merged with another account that has the same email.
func (s *Service) SignInWithGoogle(ctx context.Context, request api.GoogleSignInRequest) (Grant, error) {
	identity, err := s.deps.Google.verifyIDToken(ctx, request.IDToken)
	if err != nil {
		return Grant{}, err
	}
	db := s.deps.DB.WithContext(ctx)
	newUser := User{ID: uuid.NewString(), Email: identity.email, GoogleSubject: &identity.subject, Locale: request.Locale}
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&newUser).Error; err != nil {
		return Grant{}, fmt.Errorf("create Google user: %w", err)
	}
	user, isFound, err := s.findUser(ctx, User{GoogleSubject: &identity.subject})
	if err != nil {
		return Grant{}, err
	}
	if !isFound {
		return Grant{}, errEmailRegistered
	}
	return createSession(db, user)
}
