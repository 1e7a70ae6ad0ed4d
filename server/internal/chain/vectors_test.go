package chain_test

import (
	"crypto/ed25519"
	"encoding/hex"
	"encoding/json"
	"errors"
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roadseal/server/api"
	"roadseal/server/internal/chain"
	"roadseal/server/internal/testvectors"
	"roadseal/server/internal/timestamp"
)

func loadUnchangedManifest(t *testing.T) api.Manifest {
	var manifest api.Manifest
	require.NoError(t, json.Unmarshal(testvectors.Load(t).Cases[0].Manifest, &manifest))
	require.Len(t, manifest.Segments, 3)
	return manifest
}

func toLink(entry api.ManifestSegment) api.Link {
	return api.Link{
		ID: entry.ID, TripID: entry.TripID, Index: entry.Index, Sequence: entry.Sequence, StartedAt: entry.StartedAt, DurationMs: entry.DurationMs,
		Sha256: entry.Sha256, GpsDigest: entry.GpsDigest, PrevLinkHash: entry.PrevLinkHash, LinkHash: entry.LinkHash,
	}
}

func TestLinkHashesMatchVectors(t *testing.T) {
	t.Parallel()
	for _, entry := range loadUnchangedManifest(t).Segments {
		actual, err := chain.ComputeLinkHash(toLink(entry))

		require.NoError(t, err)
		assert.Equal(t, entry.LinkHash, actual)
	}
}

func TestGpsDigestsMatchVectors(t *testing.T) {
	t.Parallel()
	for _, entry := range loadUnchangedManifest(t).Segments {
		actual, err := chain.ComputeGpsDigest(*entry.GpsSamples)

		require.NoError(t, err)
		assert.Equal(t, entry.GpsDigest, actual)
	}
}

func TestNegativeZeroHasDigestOfZero(t *testing.T) {
	t.Parallel()
	negative, negativeErr := chain.ComputeGpsDigest([]api.GpsSample{{Lon: math.Copysign(0, -1)}})
	positive, positiveErr := chain.ComputeGpsDigest([]api.GpsSample{{Lon: 0}})

	require.NoError(t, errors.Join(negativeErr, positiveErr))
	assert.Equal(t, positive, negative)
}

func TestKeyAndReceiptsMatchVectors(t *testing.T) {
	t.Parallel()
	vectors, manifest := testvectors.Load(t), loadUnchangedManifest(t)
	seed, err := hex.DecodeString(vectors.TestOnlyPrivateKeySeed)
	require.NoError(t, err)
	signer := chain.NewSigner(ed25519.NewKeyFromSeed(seed))

	assert.Equal(t, vectors.Keys[0], signer.Key())
	for _, entry := range manifest.Segments {
		receivedAt, err := timestamp.Parse(entry.Receipt.ReceivedAt)
		require.NoError(t, err)
		actual, err := signer.SignReceipt(manifest.ChainID, toLink(entry), receivedAt)
		require.NoError(t, err)
		assert.Equal(t, entry.Receipt, actual)
	}
}
