package app_test

import (
	"crypto/x509"
	"encoding/pem"
	"net/http/httptest"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"roadseal/server/internal/apiclient"
)

// newTLSClient starts an instance with httptest's loopback certificate, and returns an HTTP/2 client of it.
func newTLSClient(t *testing.T) client {
	certificateSource := httptest.NewUnstartedServer(nil)
	certificateSource.EnableHTTP2 = true
	certificateSource.StartTLS()
	key, err := x509.MarshalPKCS8PrivateKey(certificateSource.TLS.Certificates[0].PrivateKey)
	require.NoError(t, err)
	path := filepath.Join(t.TempDir(), "tls.pem")
	require.NoError(t, os.WriteFile(path, slices.Concat(
		pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateSource.Certificate().Raw}),
		pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: key}),
	), 0o600))

	server := newDeployment(t, environment{"TLS_CERT_FILE": path, "TLS_KEY_FILE": path})
	t.Cleanup(certificateSource.Close)
	return client{t: t, api: apiclient.Client{HTTP: certificateSource.Client(), BaseURL: strings.Replace(server.api.BaseURL, "http:", "https:", 1)}}
}

func TestVideoIsUploadedAndDownloadedOverTLS(t *testing.T) {
	t.Parallel()
	driver := newTLSClient(t).signUp(driverEmail)
	video := apiclient.NewVideo(twoBlockVideoBytes)

	driver.uploadVideo(video)

	driver.requireStoredVideo(video)
}
