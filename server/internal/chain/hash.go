package chain

import (
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"

	"github.com/gowebpki/jcs"

	"roadseal/server/api"
)

// GenesisHash is the prevLinkHash of the first link of a chain.
const GenesisHash = "0000000000000000000000000000000000000000000000000000000000000000"

// marshalCanonical returns the RFC 8785 form of value.
func marshalCanonical(value any) ([]byte, error) {
	encoded, err := json.Marshal(value)
	if err != nil {
		return nil, fmt.Errorf("encode canonical JSON: %w", err)
	}
	return jcs.Transform(encoded)
}

func hashToHex(data []byte) string {
	sum := sha256.Sum256(data)
	return hex.EncodeToString(sum[:])
}

// ComputeLinkHash returns the linkHash that the link's other fields give.
func ComputeLinkHash(link api.Link) (string, error) {
	fields, err := marshalCanonical(map[string]any{
		"id":         link.ID,
		"tripId":     link.TripID,
		"index":      link.Index,
		"startedAt":  link.StartedAt,
		"durationMs": link.DurationMs,
		"gpsDigest":  link.GpsDigest,
	})
	if err != nil {
		return "", err
	}
	return hashToHex(append([]byte(link.PrevLinkHash+link.Sha256), fields...)), nil
}

// ComputeGpsDigest returns the gpsDigest of a non-nil list of samples.
func ComputeGpsDigest(samples []api.GpsSample) (string, error) {
	encoded, err := marshalCanonical(samples)
	if err != nil {
		return "", err
	}
	return hashToHex(encoded), nil
}
