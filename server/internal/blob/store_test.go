package blob_test

import (
	"bytes"
	"crypto/rand"
	"errors"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roadseal/server/internal/blob"
	"roadseal/server/internal/blob/tempbucket"
)

func newDiskStore(t *testing.T) blob.Store {
	store, err := blob.NewDiskStore(t.TempDir())
	require.NoError(t, err)
	return store
}

func newS3Store(t *testing.T) blob.Store {
	store, err := blob.NewS3Store(t.Context(), tempbucket.Create(t))
	require.NoError(t, err)
	return store
}

func TestStores(t *testing.T) {
	t.Parallel()
	for storeName, newStore := range map[string]func(*testing.T) blob.Store{"disk": newDiskStore, "s3": newS3Store} {
		t.Run(storeName, func(t *testing.T) {
			for name, test := range map[string]func(*testing.T, blob.Store){
				"returns the stored bytes":                     testReturnsStoredBytes,
				"reads from an offset":                         testReadsFromOffset,
				"reports an absent key":                        testReportsAbsentKey,
				"leaves no object when the content ends early": testLeavesNoPartialObject,
				"deletes only the named keys":                  testDeletesNamedKeys,
				"deletes only the named prefix":                testDeletesPrefix,
				"stops walking at an error":                    testStopsWalkAtError,
			} {
				t.Run(name, func(t *testing.T) { test(t, newStore(t)) })
			}
		})
	}
}

func putKeys(t *testing.T, store blob.Store, keys ...string) {
	for _, key := range keys {
		require.NoError(t, store.Put(t.Context(), key, strings.NewReader("0123456789"), 10))
	}
}

func readObject(t *testing.T, store blob.Store, key string, offset int64) []byte {
	object, err := store.Open(t.Context(), key, offset)
	require.NoError(t, err)
	content, err := io.ReadAll(object)
	require.NoError(t, errors.Join(err, object.Close()))
	return content
}

func listKeys(t *testing.T, store blob.Store) []string {
	var keys []string
	require.NoError(t, store.WalkKeys(t.Context(), func(key string) error {
		keys = append(keys, key)
		return nil
	}))
	return keys
}

func testReturnsStoredBytes(t *testing.T, store blob.Store) {
	expected := make([]byte, 4<<20)
	rand.Read(expected)

	require.NoError(t, store.Put(t.Context(), "user/block", bytes.NewReader(expected), 4<<20))

	assert.True(t, bytes.Equal(expected, readObject(t, store, "user/block", 0)))
}

func testReadsFromOffset(t *testing.T, store blob.Store) {
	putKeys(t, store, "user/block")

	assert.Equal(t, "789", string(readObject(t, store, "user/block", 7)))
}

func testReportsAbsentKey(t *testing.T, store blob.Store) {
	_, err := store.Open(t.Context(), "user/absent", 0)

	require.ErrorIs(t, err, blob.ErrNotFound)
}

func testLeavesNoPartialObject(t *testing.T, store blob.Store) {
	require.Error(t, store.Put(t.Context(), "user/block", strings.NewReader("01234"), 10))

	assert.Empty(t, listKeys(t, store))
}

func testDeletesNamedKeys(t *testing.T, store blob.Store) {
	putKeys(t, store, "user/a", "user/b", "user/c")

	require.NoError(t, store.Delete(t.Context(), "user/a", "user/absent", "user/c"))
	require.NoError(t, store.Delete(t.Context()))

	assert.Equal(t, []string{"user/b"}, listKeys(t, store))
}

func testDeletesPrefix(t *testing.T, store blob.Store) {
	putKeys(t, store, "user/a", "user/b", "user2/a")

	require.NoError(t, store.DeletePrefix(t.Context(), "user"))
	require.NoError(t, store.DeletePrefix(t.Context(), "absent"))

	assert.Equal(t, []string{"user2/a"}, listKeys(t, store))
}

func testStopsWalkAtError(t *testing.T, store blob.Store) {
	putKeys(t, store, "user/a", "user/b")
	visitCount := 0

	err := store.WalkKeys(t.Context(), func(string) error {
		visitCount++
		return io.ErrClosedPipe
	})

	require.ErrorIs(t, err, io.ErrClosedPipe)
	assert.Equal(t, 1, visitCount)
}
