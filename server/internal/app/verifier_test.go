package app_test

import (
	"log/slog"
	"os"
	"path/filepath"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roadseal/server/internal/app"
	"roadseal/server/internal/config"
)

func newVerifierDeployment(t *testing.T) *deployment {
	parent := t.TempDir()
	require.NoError(t, os.CopyFS(parent, fstest.MapFS{
		"verifier/index.html":     {Data: []byte("<!doctype html>")},
		"verifier/assets/main.js": {Data: []byte("export {}")},
		"private.txt":             {Data: []byte("private")},
	}))
	return newDeployment(t, environment{"VERIFIER_DIRECTORY": filepath.Join(parent, "verifier")})
}

func TestVerifierIsServedWithAndWithoutTrailingSlash(t *testing.T) {
	t.Parallel()
	server := newVerifierDeployment(t)

	assert.Equal(t, "<!doctype html>", string(server.send("GET /verify", nil).requireStatus(200).Body))
	assert.Equal(t, "<!doctype html>", string(server.send("GET /verify/", nil).requireStatus(200).Body))
	assert.Contains(t, server.send("GET /verify/assets/main.js", nil).requireStatus(200).Header.Get("Content-Type"), "javascript")
}

func TestVerifierIsRestrictedAndNotIndexed(t *testing.T) {
	t.Parallel()
	header := newVerifierDeployment(t).send("GET /verify", nil).Header

	assert.Equal(t, "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; img-src 'self' data: blob:; "+
		"connect-src 'self'; media-src blob:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'", header.Get("Content-Security-Policy"))
	assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
	assert.Equal(t, "noindex, nofollow", header.Get("X-Robots-Tag"))
}

func TestVerifierServesNothingOutsideItsDirectory(t *testing.T) {
	t.Parallel()
	server := newVerifierDeployment(t)

	for _, path := range []string{"/verify/../private.txt", "/verify/%2e%2e/private.txt", "/verify/..%2fprivate.txt", "/verify/assets/"} {
		server.send("GET "+path, nil).requireProblem(404, "not_found")
	}
}

func TestAbsentVerifierDirectoryIsRefusedAtStart(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	server.environment["VERIFIER_DIRECTORY"] = filepath.Join(t.TempDir(), "absent")
	settings, err := config.LoadServer(server.environment)
	require.NoError(t, err)

	_, err = app.New(t.Context(), settings, server.db, server.blobs, slog.New(slog.DiscardHandler))

	require.ErrorContains(t, err, "VERIFIER_DIRECTORY")
}
