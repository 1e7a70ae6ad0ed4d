package config_test

import (
	"maps"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roadseal/server/internal/config"
)

func loadWith(overrides map[string]string) (config.Server, error) {
	environment := map[string]string{"DATABASE_URL": "postgres://localhost/roadseal", "RECEIPT_KEY_FILE": "key.pem", "BLOB_DIRECTORY": "blobs"}
	maps.Copy(environment, overrides)
	return config.LoadServer(environment)
}

func TestDefaultsListenOnLoopbackAndTrustNobody(t *testing.T) {
	t.Parallel()
	settings, err := loadWith(nil)

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", settings.HTTPAddress)
	assert.Equal(t, "http://127.0.0.1:8080", settings.PublicURL)
	assert.Empty(t, settings.TrustedProxies)
	assert.Empty(t, settings.CORSOrigins)
}

func TestValuesAreAcceptedAsPeopleTypeThem(t *testing.T) {
	t.Parallel()
	settings, err := loadWith(map[string]string{"PUBLIC_URL": "https://roadseal.example/", "TRUSTED_PROXIES": "192.0.2.1, 198.51.100.7/24,"})

	require.NoError(t, err)
	assert.Equal(t, "https://roadseal.example", settings.PublicURL)
	assert.Equal(t, config.Networks{netip.MustParsePrefix("192.0.2.1/32"), netip.MustParsePrefix("198.51.100.0/24")}, settings.TrustedProxies)
}

func TestInvalidSettingIsNamed(t *testing.T) {
	t.Parallel()
	for expectedMessage, overrides := range map[string]map[string]string{
		"DATABASE_URL":                  {"DATABASE_URL": ""},
		"RECEIPT_KEY_FILE":              {"RECEIPT_KEY_FILE": ""},
		"exactly one of BLOB_DIRECTORY": {"S3_ENDPOINT": "https://s3.example"},
		"S3_BUCKET":                     {"BLOB_DIRECTORY": "", "S3_ENDPOINT": "https://s3.example"},
		"PUBLIC_URL":                    {"PUBLIC_URL": "roadseal.example"},
		"TLS_KEY_FILE":                  {"TLS_CERT_FILE": "cert.pem"},
		"MAIL_FROM":                     {"SMTP_URL": "smtp://mail.example"},
		"USER_QUOTA_BYTES":              {"USER_QUOTA_BYTES": "0"},
		"a CIDR range":                  {"TRUSTED_PROXIES": "proxy.example"},
	} {
		_, err := loadWith(overrides)
		assert.ErrorContains(t, err, expectedMessage)
	}
}
