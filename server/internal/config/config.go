// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Database holds the settings of the commands that need only PostgreSQL.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// S3 addresses an S3-compatible bucket.
type S3 struct {
	Endpoint        string `env:"ENDPOINT"`
	Bucket          string `env:"BUCKET"`
	Region          string `env:"REGION"`
	AccessKeyID     string `env:"ACCESS_KEY_ID"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY"`
}

// Storage holds the settings of the commands that also read blobs.
type Storage struct {
	Database
	BlobDirectory string `env:"BLOB_DIRECTORY"`
	S3            S3     `envPrefix:"S3_"`
}

// Server holds the settings of the serve command.
type Server struct {
	Storage
	HTTPAddress       string   `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	PublicURL         string   `env:"PUBLIC_URL"`
	ReceiptKeyFile    string   `env:"RECEIPT_KEY_FILE,notEmpty"`
	SMTPURL           string   `env:"SMTP_URL"`
	MailFrom          string   `env:"MAIL_FROM"`
	GoogleClientIDs   List     `env:"GOOGLE_CLIENT_IDS"`
	GoogleIssuerURL   string   `env:"GOOGLE_ISSUER_URL" envDefault:"https://accounts.google.com"`
	TLSCertFile       string   `env:"TLS_CERT_FILE"`
	TLSKeyFile        string   `env:"TLS_KEY_FILE"`
	TrustedProxies    Networks `env:"TRUSTED_PROXIES"`
	CORSOrigins       List     `env:"CORS_ORIGINS"`
	UserQuotaBytes    int64    `env:"USER_QUOTA_BYTES" envDefault:"107374182400"`
	VerifierDirectory string   `env:"VERIFIER_DIRECTORY"`
}

// LoadDatabase reads the database settings from the environment variables.
func LoadDatabase(environment map[string]string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: environment})
}

// LoadStorage reads the database and blob settings from the environment variables.
func LoadStorage(environment map[string]string) (Storage, error) {
	settings, err := env.ParseAsWithOptions[Storage](env.Options{Environment: environment})
	return settings, errors.Join(err, settings.validate())
}

// LoadServer reads all settings from the environment variables, and reports every invalid one.
func LoadServer(environment map[string]string) (Server, error) {
	settings, err := env.ParseAsWithOptions[Server](env.Options{Environment: environment})
	if settings.PublicURL == "" {
		settings.PublicURL = "http://" + settings.HTTPAddress
		if settings.TLSCertFile != "" {
			settings.PublicURL = "https://" + settings.HTTPAddress
		}
	}
	settings.PublicURL = strings.TrimRight(settings.PublicURL, "/")
	return settings, errors.Join(err, settings.validate())
}

func (s Storage) validate() error {
	if (s.BlobDirectory == "") == (s.S3.Endpoint == "") {
		return errors.New("set exactly one of BLOB_DIRECTORY and S3_ENDPOINT")
	}
	if s.S3.Endpoint == "" {
		return nil
	}
	if s.S3.Bucket == "" || s.S3.AccessKeyID == "" || s.S3.SecretAccessKey == "" {
		return errors.New("S3_ENDPOINT needs S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY")
	}
	return validateOrigin("S3_ENDPOINT", s.S3.Endpoint)
}

func (s Server) validate() error {
	errs := []error{s.Storage.validate(), validateOrigin("PUBLIC_URL", s.PublicURL)}
	if (s.TLSCertFile == "") != (s.TLSKeyFile == "") {
		errs = append(errs, errors.New("set both TLS_CERT_FILE and TLS_KEY_FILE, or neither"))
	}
	if s.SMTPURL != "" && s.MailFrom == "" {
		errs = append(errs, errors.New("SMTP_URL needs MAIL_FROM"))
	}
	if s.UserQuotaBytes <= 0 {
		errs = append(errs, fmt.Errorf("USER_QUOTA_BYTES: expected a positive integer, received %d", s.UserQuotaBytes))
	}
	return errors.Join(errs...)
}

func validateOrigin(name, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Hostname() == "" || strings.Trim(parsed.Path, "/") != "" ||
		(parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s: expected an http or https URL with a host and no path, received %q", name, value)
	}
	return nil
}

// List is a list of values separated by commas or spaces.
type List []string

// UnmarshalText implements encoding.TextUnmarshaler.
func (l *List) UnmarshalText(text []byte) error {
	*l = strings.Fields(strings.ReplaceAll(string(text), ",", " "))
	return nil
}

// Networks is a List of IP addresses and CIDR ranges.
type Networks []netip.Prefix

// UnmarshalText implements encoding.TextUnmarshaler.
func (n *Networks) UnmarshalText(text []byte) error {
	var entries List
	if err := entries.UnmarshalText(text); err != nil {
		return err
	}
	for _, entry := range entries {
		if address, err := netip.ParseAddr(entry); err == nil {
			*n = append(*n, netip.PrefixFrom(address, address.BitLen()))
			continue
		}
		network, err := netip.ParsePrefix(entry)
		if err != nil {
			return fmt.Errorf("expected an IP address or a CIDR range, received %q", entry)
		}
		*n = append(*n, network.Masked())
	}
	return nil
}
