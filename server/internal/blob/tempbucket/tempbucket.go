// Package tempbucket creates temporary buckets for tests, on the S3 server that TEST_S3_ENDPOINT,
// TEST_S3_ACCESS_KEY_ID and TEST_S3_SECRET_ACCESS_KEY name.
package tempbucket

import (
	"context"
	"crypto/rand"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/minio/minio-go/v7"
	"github.com/stretchr/testify/require"

	"roadseal/server/internal/blob"
	"roadseal/server/internal/config"
)

// Create returns an empty bucket that is removed when the test ends. It skips the test when
// TEST_S3_ENDPOINT is not set.
func Create(t testing.TB) config.S3 {
	t.Helper()
	settings, err := env.ParseAsWithOptions[config.S3](env.Options{Prefix: "TEST_S3_"})
	require.NoError(t, err)
	if settings.Endpoint == "" {
		t.Skip("TEST_S3_ENDPOINT is not set, so S3 storage is not tested")
	}
	settings.Bucket = "roadseal-test-" + strings.ToLower(rand.Text())
	client, err := blob.NewS3Client(settings)
	require.NoError(t, err)
	require.NoError(t, client.MakeBucket(t.Context(), settings.Bucket, minio.MakeBucketOptions{}))
	t.Cleanup(func() {
		ctx := context.Background()
		store, err := blob.NewS3Store(ctx, settings)
		require.NoError(t, err)
		require.NoError(t, store.WalkKeys(ctx, func(key string) error { return store.Delete(ctx, key) }))
		require.NoError(t, client.RemoveBucket(ctx, settings.Bucket))
	})
	return settings
}
