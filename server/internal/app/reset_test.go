package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"roadseal/server/api"
	"roadseal/server/internal/apiclient"
)

const newPassword = "a new password"

func (c client) confirmReset(code string) response {
	c.t.Helper()
	return c.send("POST /auth/reset/confirm", object{"email": driverEmail, "code": code, "password": newPassword})
}

func TestResetMailIsInAccountLocale(t *testing.T) {
	t.Parallel()
	inbox := newMailbox(t)
	driver := newDeployment(t, inbox.environment).signUp(driverEmail)

	for _, expected := range []struct{ locale, subject, lifetime string }{
		{"en", "Reset your Roadseal password", "15 minutes"},
		{"ko", "Roadseal 비밀번호 재설정", "15분"},
		{"ja", "Roadsealのパスワード再設定", "15分間"},
		{"es", "Restablece tu contraseña de Roadseal", "15 minutos"},
	} {
		driver.send("PATCH /account", object{"locale": expected.locale}).requireStatus(200)
		driver.send("POST /auth/reset", object{"email": " DRIVER@example.com"}).requireStatus(202)

		message := inbox.waitForMail()
		assert.Equal(t, "<driver@example.com>", message.recipient)
		assert.Equal(t, expected.subject, message.subject)
		assert.Contains(t, message.body, expected.lifetime)
		assert.Regexp(t, resetCodePattern, message.body)
	}
}

func TestResetReplacesPassword(t *testing.T) {
	t.Parallel()
	inbox := newMailbox(t)
	driver := newDeployment(t, inbox.environment).signUp(driverEmail)

	driver.confirmReset(inbox.requestResetCode(driver)).requireStatus(200)

	driver.signIn(driverEmail, apiclient.Password).requireStatus(401)
	driver.signIn(driverEmail, newPassword).requireStatus(200)
}

func TestResetRevokesOtherSessions(t *testing.T) {
	t.Parallel()
	inbox := newMailbox(t)
	driver := newDeployment(t, inbox.environment).signUp(driverEmail)

	session := decodeOK[api.Session](driver.confirmReset(inbox.requestResetCode(driver)))

	driver.send("GET /account", nil).requireProblem(401, "unauthorized")
	driver.withToken(session.Token).send("GET /account", nil).requireStatus(200)
}

func TestResetCodeMayContainSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	inbox := newMailbox(t)
	driver := newDeployment(t, inbox.environment).signUp(driverEmail)
	code := inbox.requestResetCode(driver)

	driver.confirmReset(" " + code[:4] + " - " + code[4:] + "\n").requireStatus(200)
}

func TestResetCodeWorksOnce(t *testing.T) {
	t.Parallel()
	inbox := newMailbox(t)
	driver := newDeployment(t, inbox.environment).signUp(driverEmail)
	code := inbox.requestResetCode(driver)
	driver.confirmReset(code).requireStatus(200)

	driver.confirmReset(code).requireProblem(400, "invalid_reset_code")
}

func TestResetCodeExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	inbox := newMailbox(t)
	server := newDeployment(t, inbox.environment)
	code := inbox.requestResetCode(server.signUp(driverEmail))

	server.executeSQL("UPDATE reset_codes SET expires_at = expires_at - interval '15 minutes'")

	server.confirmReset(code).requireProblem(400, "invalid_reset_code")
}

func TestResetCodeAllowsFiveAttempts(t *testing.T) {
	t.Parallel()
	inbox := newMailbox(t)
	driver := newDeployment(t, inbox.environment).signUp(driverEmail)

	for _, expected := range []struct{ wrongAttempts, status int }{{5, 400}, {4, 200}} {
		code := inbox.requestResetCode(driver)
		for range expected.wrongAttempts {
			driver.confirmReset("wrong").requireProblem(400, "invalid_reset_code")
		}
		driver.confirmReset(code).requireStatus(expected.status)
	}
}

func TestResetOfUnknownEmailIsAcceptedAndSendsNothing(t *testing.T) {
	t.Parallel()
	inbox := newMailbox(t)
	server := newDeployment(t, inbox.environment)

	server.send("POST /auth/reset", object{"email": driverEmail}).requireStatus(202)

	server.stopInstance()
	assert.Empty(t, inbox.messages)
}

func TestResetOfGoogleAccountSendsNoCode(t *testing.T) {
	t.Parallel()
	inbox := newMailbox(t)
	server, issuer := newGoogleDeployment(t, inbox.environment)
	server.signInWithGoogle(issuer.signIDToken(t, nil)).requireStatus(200)

	server.send("POST /auth/reset", object{"email": driverEmail}).requireStatus(202)

	assert.Contains(t, inbox.waitForMail().body, "Googleでログイン")
	assert.Zero(t, server.countRows("reset_codes"))
}

func TestResetRequestsAreLimitedPerAccount(t *testing.T) {
	t.Parallel()
	server := newDeployment(t, newMailbox(t).environment)
	for range 5 {
		server.send("POST /auth/reset", object{"email": driverEmail}).requireStatus(202)
	}

	server.send("POST /auth/reset", object{"email": driverEmail}).requireProblem(429, "rate_limited")
}

func TestResetIsUnavailableWithoutSMTP(t *testing.T) {
	t.Parallel()
	newDeployment(t).send("POST /auth/reset", object{"email": driverEmail}).requireProblem(503, "service_unavailable")
}
