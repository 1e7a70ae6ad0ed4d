package apiclient

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"time"

	"github.com/google/uuid"

	"roadseal/server/api"
	"roadseal/server/internal/chain"
	"roadseal/server/internal/timestamp"
)

const segmentDuration = 30 * time.Second

// NewVideo returns random content for a new segment.
func NewVideo(sizeBytes int) Video {
	content := make([]byte, sizeBytes)
	rand.Read(content)
	sum := sha256.Sum256(content)
	return Video{SegmentID: uuid.NewString(), Content: content, Sha256: hex.EncodeToString(sum[:])}
}

// Trip seals segments into a new chain, as a phone does.
type Trip struct {
	ChainID   string
	ID        string
	StartedAt time.Time
	// NextIndex is also the next sequence, because the chain holds only this trip.
	NextIndex    int
	PrevLinkHash string
}

// NewTrip returns a trip without segments.
func NewTrip(startedAt time.Time) *Trip {
	return &Trip{ChainID: uuid.NewString(), ID: uuid.NewString(), StartedAt: startedAt, PrevLinkHash: chain.GenesisHash}
}

// LinksPath returns the path to which the trip's links are posted.
func (t *Trip) LinksPath() string {
	return "/chains/" + t.ChainID + "/links"
}

// SealSegment returns the link of the trip's next 30 seconds.
func (t *Trip) SealSegment(video Video, samples []api.GpsSample) (api.Link, error) {
	gpsDigest, err := chain.ComputeGpsDigest(samples)
	if err != nil {
		return api.Link{}, err
	}
	link := api.Link{
		ID:           video.SegmentID,
		TripID:       t.ID,
		Index:        t.NextIndex,
		Sequence:     t.NextIndex,
		StartedAt:    timestamp.Format(t.StartedAt.Add(time.Duration(t.NextIndex) * segmentDuration)),
		DurationMs:   int(segmentDuration.Milliseconds()),
		Sha256:       video.Sha256,
		GpsDigest:    gpsDigest,
		PrevLinkHash: t.PrevLinkHash,
	}
	link.LinkHash, err = chain.ComputeLinkHash(link)
	t.NextIndex++
	t.PrevLinkHash = link.LinkHash
	return link, err
}
