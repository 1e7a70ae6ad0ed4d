package tempdb

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"

	"roadseal/server/internal/database"
)

// CreateForTest returns an empty database that is dropped when the test ends.
func CreateForTest(t testing.TB) *Database {
	t.Helper()
	created, err := Create(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, created.Drop(context.Background())) })
	return created
}

// CreateMigrated is CreateForTest with the migrations applied.
func CreateMigrated(t testing.TB) *Database {
	t.Helper()
	created := CreateForTest(t)
	db, err := database.Open(t.Context(), created.URL)
	require.NoError(t, err)
	require.NoError(t, database.Migrate(t.Context(), db))
	require.NoError(t, database.Close(db))
	return created
}
