// Package tempdb creates temporary databases for tests and benchmarks, on the PostgreSQL server
// that DATABASE_URL names.
package tempdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
)

const defaultServerURL = "postgres://localhost:5432/postgres?sslmode=disable"

// Database is an empty database that the caller must drop.
type Database struct {
	URL       string
	name      string
	serverURL string
}

// Create creates a database with a random name.
func Create(ctx context.Context) (*Database, error) {
	serverURL := cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL)
	databaseURL, err := url.Parse(serverURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := "roadseal_temp_" + strings.ToLower(rand.Text())
	databaseURL.Path = "/" + name
	created := &Database{URL: databaseURL.String(), name: name, serverURL: serverURL}
	return created, created.executeOnServer(ctx, "CREATE DATABASE "+name)
}

// Drop removes the database, closing any connection to it.
func (d *Database) Drop(ctx context.Context) error {
	return d.executeOnServer(ctx, "DROP DATABASE "+d.name+" WITH (FORCE)")
}

// StartOutage closes the connections to the database and refuses new ones.
func (d *Database) StartOutage(ctx context.Context) error {
	return errors.Join(
		d.executeOnServer(ctx, "ALTER DATABASE "+d.name+" ALLOW_CONNECTIONS false"),
		d.executeOnServer(ctx, "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1", d.name),
	)
}

// EndOutage accepts connections again.
func (d *Database) EndOutage(ctx context.Context) error {
	return d.executeOnServer(ctx, "ALTER DATABASE "+d.name+" ALLOW_CONNECTIONS true")
}

func (d *Database) executeOnServer(ctx context.Context, statement string, args ...any) error {
	connection, err := pgx.Connect(ctx, d.serverURL)
	if err != nil {
		return fmt.Errorf("connect to the PostgreSQL server of DATABASE_URL: %w", err)
	}
	_, err = connection.Exec(ctx, statement, args...)
	return errors.Join(err, connection.Close(ctx))
}
