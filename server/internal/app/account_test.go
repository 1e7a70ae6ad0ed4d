package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"roadseal/server/api"
	"roadseal/server/internal/apiclient"
)

func TestSignUpReturnsSessionOfNewUser(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)

	created := server.send("POST /auth/signup", object{"email": " Driver@Example.com ", "password": "12345678", "locale": "ko"})

	session := decode[api.Session](created.requireStatus(201))
	assert.Equal(t, api.Account{
		ID: session.User.ID, CreatedAt: session.User.CreatedAt, Email: "driver@example.com", Provider: "email", Locale: "ko", QuotaBytes: 107374182400,
	}, server.withToken(session.Token).getAccount())
}

func TestSignUpRefusesRegisteredEmail(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)

	driver.send("POST /auth/signup", object{"email": "DRIVER@example.com", "password": "12345678", "locale": "en"}).
		requireProblem(409, "email_already_registered")
}

func TestSignInNormalizesEmail(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)

	for _, email := range []string{" Driver@Example.com ", "ｄｒｉｖｅｒ＠example.com\u3000"} {
		assert.Equal(t, "driver@example.com", decodeOK[api.Session](driver.signIn(email, apiclient.Password)).User.Email)
	}
}

func TestSignInAcceptsAnotherEncodingOfSamePassword(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	server.send("POST /auth/signup", object{"email": driverEmail, "password": "contrase\u00f1a", "locale": "es"}).requireStatus(201)

	server.signIn(driverEmail, "contrasen\u0303a").requireStatus(200)
}

func TestSignInAnswersUnknownEmailLikeWrongPassword(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)

	wrongPassword := driver.signIn(driverEmail, "wrong password").requireProblem(401, "invalid_credentials")
	unknownEmail := driver.signIn(otherEmail, apiclient.Password).requireProblem(401, "invalid_credentials")

	assert.Equal(t, wrongPassword, unknownEmail)
}

func TestSignOutRevokesOnlyItsSession(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	secondPhone := driver.withToken(decodeOK[api.Session](driver.signIn(driverEmail, apiclient.Password)).Token)

	driver.send("POST /auth/logout", nil).requireStatus(204)

	driver.send("GET /account", nil).requireProblem(401, "unauthorized")
	secondPhone.send("GET /account", nil).requireStatus(200)
}

func TestSessionExpiresAfter180DaysUnused(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)

	server.executeSQL("UPDATE sessions SET last_used_at = now() - interval '181 days'")

	driver.send("GET /account", nil).requireProblem(401, "unauthorized")
}

func TestUseRenewsSession(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)

	for range 2 {
		server.executeSQL("UPDATE sessions SET last_used_at = last_used_at - interval '179 days'")
		driver.send("GET /account", nil).requireStatus(200)
	}
}

func TestUpdateAccountStoresLocale(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)

	updated := decodeOK[api.Account](driver.send("PATCH /account", object{"locale": "ja"}))

	assert.Equal(t, api.LocaleJa, updated.Locale)
	assert.Equal(t, updated, driver.getAccount())
}
