package app_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roadseal/server/internal/apiclient"
)

func TestSignInIsLimitedPerAccountAcrossInstances(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	for range 10 {
		driver.signIn(driverEmail, "wrong password").requireStatus(401)
	}

	limited := server.addInstance().signIn(driverEmail, apiclient.Password)

	limited.requireProblem(429, "rate_limited")
	retryAfterSeconds, err := strconv.Atoi(limited.Header.Get("Retry-After"))
	require.NoError(t, err)
	assert.InDelta(t, 900, retryAfterSeconds, 120)
}

func TestSignInLimitEndsWithItsWindow(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	driver.signIn(driverEmail, "wrong password").requireStatus(401)

	server.executeSQL("UPDATE rate_limits SET attempt_count = 1000, expires_at = now()")

	driver.signIn(driverEmail, apiclient.Password).requireStatus(200)
}

// exhaustAddressLimit sends one request, and multiplies its count to the limit.
func exhaustAddressLimit(server *deployment, forwardedFor string) {
	sendFromAddress(server, forwardedFor).requireStatus(400)
	server.executeSQL("UPDATE rate_limits SET attempt_count = 300")
}

// The malformed email counts against the address and against no account.
func sendFromAddress(server *deployment, forwardedFor string) response {
	return server.withHeader("X-Forwarded-For", forwardedFor).signIn("malformed", "password")
}

func TestOneAddressMaySend60RequestsInOneMinute(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)

	for range 60 {
		sendFromAddress(server, "192.0.2.1").requireStatus(400)
	}
}

func TestAddressLimitIgnoresForwardedHeaderOfUntrustedPeer(t *testing.T) {
	t.Parallel()
	server := newDeployment(t, environment{"TRUSTED_PROXIES": "198.51.100.0/24"})
	exhaustAddressLimit(server, "192.0.2.1")

	sendFromAddress(server, "192.0.2.2").requireProblem(429, "rate_limited")
}

func TestAddressLimitUsesForwardedHeaderOfTrustedProxy(t *testing.T) {
	t.Parallel()
	server := newDeployment(t, environment{"TRUSTED_PROXIES": "127.0.0.1"})
	exhaustAddressLimit(server, "192.0.2.1")

	sendFromAddress(server, "192.0.2.2, 192.0.2.1").requireProblem(429, "rate_limited")
	sendFromAddress(server, "192.0.2.2").requireStatus(400)
}

func TestAddressLimitCoversWholeIPv6Subnet(t *testing.T) {
	t.Parallel()
	server := newDeployment(t, environment{"TRUSTED_PROXIES": "127.0.0.1"})
	exhaustAddressLimit(server, "2001:db8::1")

	sendFromAddress(server, "2001:db8::2").requireProblem(429, "rate_limited")
}
