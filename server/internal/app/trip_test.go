package app_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roadseal/server/api"
	"roadseal/server/internal/apiclient"
	"roadseal/server/internal/timestamp"
)

const smallVideoBytes = 100

var tripStart = time.Date(2025, time.January, 9, 8, 41, 0, 0, time.UTC)

// recordedTrip is a trip as the phone holds it, with one entry in each list for each segment.
type recordedTrip struct {
	*apiclient.Trip
	videos   []apiclient.Video
	links    []api.Link
	metadata []api.SegmentMetadata
}

func recordTrip(t testing.TB, startedAt time.Time, segmentCount int) *recordedTrip {
	trip := &recordedTrip{Trip: apiclient.NewTrip(startedAt)}
	for range segmentCount {
		video := apiclient.NewVideo(smallVideoBytes)
		samples := []api.GpsSample{{T: timestamp.Format(startedAt), Lat: 37.56652, Lon: -1e-7, SpeedMps: new(13.4)}}
		link, err := trip.SealSegment(video, samples)
		require.NoError(t, err)
		trip.videos = append(trip.videos, video)
		trip.links = append(trip.links, link)
		trip.metadata = append(trip.metadata, api.SegmentMetadata{
			State: "sealed", SizeBytes: smallVideoBytes, Camera: "rear", FileExtension: "mp4", UtcOffsetMinutes: 540,
			ImpactEvents: []api.ImpactEvent{}, GpsSamples: &samples,
		})
	}
	return trip
}

func (c client) appendLinks(trip *recordedTrip, links ...api.Link) response {
	c.t.Helper()
	return c.send("POST "+trip.LinksPath(), api.LinkBatch{Links: links})
}

func (c client) putMetadata(trip *recordedTrip, index int) response {
	c.t.Helper()
	return c.send("PUT /segments/"+trip.links[index].ID, trip.metadata[index])
}

// backUpTrip sends every link and all metadata, and the videos of the sealed segments.
func (c client) backUpTrip(trip *recordedTrip) *recordedTrip {
	c.t.Helper()
	c.appendLinks(trip, trip.links...).requireStatus(200)
	for index, video := range trip.videos {
		c.putMetadata(trip, index).requireStatus(204)
		if trip.metadata[index].State == "sealed" {
			c.uploadVideo(video)
		}
	}
	return trip
}

func (c client) listSegments() []api.BackupSegment {
	c.t.Helper()
	return decodeOK[api.SegmentPage](c.send("GET /segments", nil)).Segments
}

func (c client) requestShare(trip *recordedTrip, firstIndex, lastIndex int) response {
	c.t.Helper()
	return c.send("POST /shares", api.ShareRequest{TripID: trip.ID, FirstIndex: firstIndex, LastIndex: lastIndex, ExpiresInDays: 7})
}

// shareRange returns the share, and a client that has only its token.
func (c client) shareRange(trip *recordedTrip, firstIndex, lastIndex int) (api.Share, client) {
	c.t.Helper()
	created := decode[api.CreatedShare](c.requestShare(trip, firstIndex, lastIndex).requireStatus(201))
	_, token, _ := strings.Cut(created.URL, "#")
	return created.Share, c.withToken(token)
}
