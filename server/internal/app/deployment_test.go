package app_test

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"roadseal/server/internal/apiclient"
	"roadseal/server/internal/app"
	"roadseal/server/internal/blob"
	"roadseal/server/internal/chain"
	"roadseal/server/internal/config"
	"roadseal/server/internal/database"
	"roadseal/server/internal/database/tempdb"
)

const (
	driverEmail = "driver@example.com"
	otherEmail  = "other@example.com"
)

type environment = map[string]string

// deployment is a temporary database, a blob directory and a running instance. Its embedded client
// has no session.
type deployment struct {
	client
	database    *tempdb.Database
	db          *gorm.DB
	blobs       *faultyStore
	environment environment
	logPath     string
	instance    *app.App
	// stopInstance shuts the instance down, and waits for its requests and mail.
	stopInstance func()
}

func newDeployment(t testing.TB, overrides ...environment) *deployment {
	t.Helper()
	directory := t.TempDir()
	temporary := tempdb.CreateMigrated(t)
	d := &deployment{client: client{t: t}, database: temporary, logPath: filepath.Join(directory, "server.log")}
	d.environment = environment{
		"DATABASE_URL":     temporary.URL,
		"BLOB_DIRECTORY":   filepath.Join(directory, "blobs"),
		"RECEIPT_KEY_FILE": filepath.Join(directory, "receipt-key.pem"),
		"PUBLIC_URL":       "https://roadseal.example",
	}
	for _, override := range overrides {
		maps.Copy(d.environment, override)
	}
	_, err := chain.GenerateKeyFile(d.environment["RECEIPT_KEY_FILE"])
	require.NoError(t, err)
	d.start()
	return d
}

// addInstance starts another instance on the same database and blob directory.
func (d *deployment) addInstance(overrides ...environment) *deployment {
	added := *d
	added.environment = maps.Clone(d.environment)
	for _, override := range overrides {
		maps.Copy(added.environment, override)
	}
	added.start()
	return &added
}

func (d *deployment) start() {
	t := d.t
	settings, err := config.LoadServer(d.environment)
	require.NoError(t, err)
	d.db, err = database.Open(t.Context(), settings.DatabaseURL)
	require.NoError(t, err)
	store, err := blob.NewStore(t.Context(), settings.Storage)
	require.NoError(t, err)
	d.blobs = &faultyStore{Store: store}
	logFile, err := os.OpenFile(d.logPath, os.O_WRONLY|os.O_CREATE|os.O_APPEND, 0o600)
	require.NoError(t, err)
	d.instance, err = app.New(t.Context(), settings, d.db, d.blobs, slog.New(slog.NewJSONHandler(logFile, nil)))
	require.NoError(t, err)

	listener := listenOnLoopback(t)
	transport := &http.Transport{}
	d.api = apiclient.Client{HTTP: &http.Client{Transport: transport}, BaseURL: "http://" + listener.Addr().String()}
	ctx, cancel := context.WithCancel(context.Background())
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		assert.NoError(t, d.instance.Serve(ctx, listener))
	}()
	d.stopInstance = func() {
		transport.CloseIdleConnections()
		cancel()
		<-stopped
	}
	t.Cleanup(func() {
		d.stopInstance()
		assert.NoError(t, database.Close(d.db))
		assert.NoError(t, logFile.Close())
	})
}

func listenOnLoopback(t testing.TB) net.Listener {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

// executeSQL ages rows, in place of waiting.
func (d *deployment) executeSQL(statement string, args ...any) {
	d.t.Helper()
	require.NoError(d.t, d.db.Exec(statement, args...).Error)
}

func (d *deployment) countRows(table string) int {
	d.t.Helper()
	var rowCount int64
	require.NoError(d.t, d.db.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

func (d *deployment) listBlobKeys() []string {
	d.t.Helper()
	var keys []string
	require.NoError(d.t, d.blobs.WalkKeys(d.t.Context(), func(key string) error {
		keys = append(keys, key)
		return nil
	}))
	return keys
}

func (d *deployment) getBlobPath(key string) string {
	return filepath.Join(d.environment["BLOB_DIRECTORY"], key)
}

// cleanUp runs the cleanup job, including the daily sweep.
func (d *deployment) cleanUp() {
	d.t.Helper()
	d.executeSQL("DELETE FROM rate_limits")
	require.NoError(d.t, d.instance.CleanUp(d.t.Context()))
}

func (d *deployment) stopAndReadLog() string {
	d.stopInstance()
	log, err := os.ReadFile(d.logPath)
	require.NoError(d.t, err)
	return string(log)
}
