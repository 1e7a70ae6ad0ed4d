package app_test

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/json"
	"maps"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/coreos/go-oidc/v3/oidc/oidctest"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roadseal/server/api"
	"roadseal/server/internal/apiclient"
)

var loadIssuerKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

// openIDIssuer serves discovery and keys on the loopback interface, and signs ID tokens.
type openIDIssuer struct {
	server            *httptest.Server
	key               *rsa.PrivateKey
	isKeyRouteFailing atomic.Bool
}

func newGoogleDeployment(t *testing.T, overrides ...environment) (*deployment, *openIDIssuer) {
	key, err := loadIssuerKey()
	require.NoError(t, err)
	issuer := &openIDIssuer{key: key}
	routes := &oidctest.Server{PublicKeys: []oidctest.PublicKey{{PublicKey: key.Public(), KeyID: "key", Algorithm: oidc.RS256}}}
	issuer.server = httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, request *http.Request) {
		if request.URL.Path == "/keys" && issuer.isKeyRouteFailing.Load() {
			w.WriteHeader(http.StatusBadGateway)
			return
		}
		routes.ServeHTTP(w, request)
	}))
	t.Cleanup(issuer.server.Close)
	routes.SetIssuer(issuer.server.URL)
	overrides = append(overrides, environment{"GOOGLE_ISSUER_URL": issuer.server.URL, "GOOGLE_CLIENT_IDS": "ios-client, web-client"})
	return newDeployment(t, overrides...), issuer
}

func (i *openIDIssuer) signIDToken(t *testing.T, overrides object) string {
	claims := object{
		"iss": i.server.URL, "aud": "web-client", "sub": "subject-1", "email": "Driver@Example.com", "email_verified": true,
		"iat": time.Now().Unix(), "exp": time.Now().Add(time.Hour).Unix(),
	}
	maps.Copy(claims, overrides)
	encoded, err := json.Marshal(claims)
	require.NoError(t, err)
	return oidctest.SignIDToken(i.key, "key", oidc.RS256, string(encoded))
}

func (c client) signInWithGoogle(idToken string) response {
	c.t.Helper()
	return c.send("POST /auth/google", object{"idToken": idToken, "locale": "ja"})
}

func TestGoogleSignInCreatesAccount(t *testing.T) {
	t.Parallel()
	server, issuer := newGoogleDeployment(t)

	user := decodeOK[api.Session](server.signInWithGoogle(issuer.signIDToken(t, nil))).User

	assert.Equal(t, api.User{ID: user.ID, CreatedAt: user.CreatedAt, Email: "driver@example.com", Provider: "google", Locale: "ja"}, user)
}

func TestGoogleAccountIsKeyedOnSubject(t *testing.T) {
	t.Parallel()
	server, issuer := newGoogleDeployment(t)
	first := decodeOK[api.Session](server.signInWithGoogle(issuer.signIDToken(t, nil)))

	second := decodeOK[api.Session](server.signInWithGoogle(issuer.signIDToken(t, object{"email": otherEmail})))

	assert.Equal(t, first.User.ID, second.User.ID)
}

func TestGoogleSignInNeverMergesWithPasswordAccount(t *testing.T) {
	t.Parallel()
	server, issuer := newGoogleDeployment(t)
	server.signUp(driverEmail)

	server.signInWithGoogle(issuer.signIDToken(t, nil)).requireProblem(409, "email_already_registered")
}

func TestGoogleSignInRefusesInvalidToken(t *testing.T) {
	t.Parallel()
	server, issuer := newGoogleDeployment(t)
	foreignKey, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)

	for name, idToken := range map[string]string{
		"malformed":        "not.a.token",
		"foreign key":      (&openIDIssuer{server: issuer.server, key: foreignKey}).signIDToken(t, nil),
		"other issuer":     issuer.signIDToken(t, object{"iss": "https://issuer.example"}),
		"other audience":   issuer.signIDToken(t, object{"aud": "other-client"}),
		"expired":          issuer.signIDToken(t, object{"exp": time.Now().Add(-time.Minute).Unix()}),
		"unverified email": issuer.signIDToken(t, object{"email_verified": false}),
		"no subject":       issuer.signIDToken(t, object{"sub": ""}),
	} {
		t.Run(name, func(t *testing.T) {
			server.withT(t).signInWithGoogle(idToken).requireProblem(401, "invalid_credentials")
		})
	}
}

func TestGoogleSignInIsUnavailableUntilIssuerServesKeys(t *testing.T) {
	t.Parallel()
	server, issuer := newGoogleDeployment(t)

	issuer.isKeyRouteFailing.Store(true)
	server.signInWithGoogle(issuer.signIDToken(t, nil)).requireProblem(503, "google_sign_in_unavailable")

	issuer.isKeyRouteFailing.Store(false)
	server.signInWithGoogle(issuer.signIDToken(t, nil)).requireStatus(200)
}

func TestGoogleSignInIsUnavailableWithoutClientIDs(t *testing.T) {
	t.Parallel()
	server, issuer := newGoogleDeployment(t)

	server.addInstance(environment{"GOOGLE_CLIENT_IDS": ""}).signInWithGoogle(issuer.signIDToken(t, nil)).
		requireProblem(503, "google_sign_in_unavailable")
}

func TestGoogleAccountDeletionNeedsFreshTokenOfSameSubject(t *testing.T) {
	t.Parallel()
	server, issuer := newGoogleDeployment(t)
	driver := server.withToken(decodeOK[api.Session](server.signInWithGoogle(issuer.signIDToken(t, nil))).Token)

	for _, credentials := range []object{
		{"idToken": issuer.signIDToken(t, object{"iat": time.Now().Add(-11 * time.Minute).Unix()})},
		{"idToken": issuer.signIDToken(t, object{"sub": "subject-2"})},
		{"password": apiclient.Password},
	} {
		driver.send("DELETE /account", credentials).requireProblem(401, "invalid_credentials")
	}
	driver.send("DELETE /account", object{"idToken": issuer.signIDToken(t, nil)}).requireStatus(204)
}
