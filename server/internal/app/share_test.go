package app_test

import (
	"encoding/json"
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roadseal/server/api"
	"roadseal/server/internal/apiclient"
	"roadseal/server/internal/testvectors"
	"roadseal/server/internal/timestamp"
)

var sharedRoutes = []string{"GET /shared", "GET /shared/manifest", "GET /shared/videos/0"}

func (c client) getManifest() api.Manifest {
	c.t.Helper()
	return decodeOK[api.Manifest](c.send("GET /shared/manifest", nil))
}

func (c client) listShares() []api.Share {
	c.t.Helper()
	return decodeOK[api.ShareList](c.send("GET /shares", nil)).Shares
}

func TestShareURLCarriesTokenInFragment(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := driver.backUpTrip(recordTrip(t, tripStart, 1))

	created := decode[api.CreatedShare](driver.requestShare(trip, 0, 0).requireStatus(201))

	assert.Regexp(t, `^https://roadseal\.example/verify#[A-Z2-7]{26,}$`, created.URL)
}

func TestListedShareNamesItsTimesAndExpiry(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	created, _ := driver.shareRange(driver.backUpTrip(recordTrip(t, tripStart, 3)), 1, 2)

	assert.Equal(t, []api.Share{created}, driver.listShares())
	assert.Equal(t, "2025-01-09T08:41:30.000Z", created.StartedAt)
	assert.Equal(t, "2025-01-09T08:42:30.000Z", created.EndedAt)
	expiresAt, err := timestamp.Parse(created.ExpiresAt)
	require.NoError(t, err)
	assert.WithinDuration(t, time.Now().Add(7*24*time.Hour), expiresAt, time.Minute)
}

func TestSharedManifestEqualsVectorManifest(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	vector := testvectors.Load(t).Cases[0]
	var expected api.Manifest
	require.NoError(t, json.Unmarshal(vector.Manifest, &expected))
	driver.send("POST /chains/"+expected.ChainID+"/links", object{"links": expected.Segments}).requireStatus(200)
	for _, entry := range expected.Segments {
		content := vector.Files[fmt.Sprintf("clip-%04d.mp4", entry.Index+1)]
		driver.uploadVideo(apiclient.Video{SegmentID: entry.ID, Content: []byte(content), Sha256: entry.Sha256})
		driver.send("PUT /segments/"+entry.ID, api.SegmentMetadata{
			State: entry.State, SizeBytes: entry.SizeBytes, Camera: entry.Camera, HasAudio: entry.HasAudio, ProtectReason: entry.ProtectReason,
			FileExtension: "mp4", UtcOffsetMinutes: expected.UtcOffsetMinutes, ImpactEvents: []api.ImpactEvent{}, GpsSamples: entry.GpsSamples,
		}).requireStatus(204)
	}
	_, reviewer := driver.shareRange(&recordedTrip{Trip: &apiclient.Trip{ID: expected.Segments[0].TripID}}, 0, 2)

	actual := reviewer.getManifest()

	expected.ExportedAt = actual.ExportedAt
	for i, stored := range driver.listSegments() {
		expected.Segments[i].Receipt = stored.Receipt
	}
	assert.Equal(t, expected, actual)
}

func TestShareServesOnlyVideosOfItsRange(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := recordTrip(t, tripStart, 3)
	trip.metadata[1].FileExtension = "mov"
	_, reviewer := driver.shareRange(driver.backUpTrip(trip), 1, 1)

	assert.Equal(t, []api.SharedVideo{{Index: 1, FileName: "clip-0002.mov", SizeBytes: 100}}, decodeOK[api.SharedEvidence](reviewer.send("GET /shared", nil)).Videos)
	assert.Equal(t, trip.videos[1].Content, reviewer.send("GET /shared/videos/1", nil).requireStatus(200).Body)
	reviewer.send("GET /shared/videos/0", nil).requireProblem(404, "not_found")
	reviewer.send("GET /shared/videos/2", nil).requireProblem(404, "not_found")
}

func TestShareIsRefusedUntilRangeIsBackedUp(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := recordTrip(t, tripStart, 2)

	driver.appendLinks(trip, trip.links[0]).requireStatus(200)
	driver.requestShare(trip, 0, 1).requireProblem(409, "share_links_missing")

	driver.appendLinks(trip, trip.links[1]).requireStatus(200)
	driver.putMetadata(trip, 0).requireStatus(204)
	driver.requestShare(trip, 0, 1).requireProblem(409, "share_metadata_missing")

	driver.putMetadata(trip, 1).requireStatus(204)
	driver.uploadVideo(trip.videos[0])
	driver.createUpload(trip.videos[1])
	driver.requestShare(trip, 0, 1).requireProblem(409, "share_uploads_pending")

	driver.uploadVideo(trip.videos[1])
	driver.requestShare(trip, 0, 1).requireStatus(201)
}

func TestShareWithoutAnyVideoIsRefused(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := recordTrip(t, tripStart, 1)
	trip.metadata[0].State = "pruned"

	driver.requestShare(driver.backUpTrip(trip), 0, 0).requireProblem(409, "share_has_no_video")
}

func TestShareNeverServesVideoThatDiffersFromLink(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := recordTrip(t, tripStart, 2)
	trip.metadata[0].State = "pruned"
	substitute := apiclient.NewVideo(smallVideoBytes)
	substitute.SegmentID = trip.links[0].ID
	driver.uploadVideo(substitute)

	_, reviewer := driver.shareRange(driver.backUpTrip(trip), 0, 1)

	reviewer.send("GET /shared/videos/0", nil).requireProblem(404, "not_found")
}

func TestManifestListsTombstonesWithoutSamples(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := recordTrip(t, tripStart, 3)
	trip.metadata[0].State = "pruned"
	_, reviewer := driver.shareRange(driver.backUpTrip(trip), 0, 2)
	driver.deleteVideo(trip.links[1].ID).requireStatus(204)

	entries := reviewer.getManifest().Segments

	assert.Equal(t, []api.SegmentState{"pruned", "deleted", "sealed"}, []api.SegmentState{entries[0].State, entries[1].State, entries[2].State})
	assert.Nil(t, entries[0].GpsSamples)
	assert.Nil(t, entries[1].GpsSamples)
}

func TestManifestListsEachImpactOfItsRangeOnce(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := recordTrip(t, tripStart, 3)
	segmentIDs := []string{trip.links[0].ID, trip.links[1].ID, trip.links[2].ID}
	inside := api.ImpactEvent{ID: uuid.NewString(), T: "2025-01-09T08:41:40.000Z", PeakG: 3.2, SegmentIds: segmentIDs}
	outside := api.ImpactEvent{ID: uuid.NewString(), T: "2025-01-09T08:42:20.000Z", PeakG: 2.6, SegmentIds: segmentIDs[1:]}
	trip.metadata[0].ImpactEvents = []api.ImpactEvent{inside}
	trip.metadata[1].ImpactEvents = []api.ImpactEvent{inside, outside}

	_, reviewer := driver.shareRange(driver.backUpTrip(trip), 0, 1)

	assert.Equal(t, []api.ManifestImpactEvent{{T: "2025-01-09T08:41:40.000Z", PeakG: 3.2, SegmentIds: segmentIDs[:2]}}, reviewer.getManifest().ImpactEvents)
}

func TestRevokedShareSaysSo(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	created, reviewer := driver.shareRange(driver.backUpTrip(recordTrip(t, tripStart, 1)), 0, 0)

	driver.send("DELETE /shares/"+created.ID, nil).requireStatus(204)

	assert.Equal(t, api.ShareStatusRevoked, driver.listShares()[0].Status)
	for _, route := range sharedRoutes {
		reviewer.send(route, nil).requireProblem(410, "share_revoked")
	}
}

func TestExpiredShareSaysSo(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	_, reviewer := driver.shareRange(driver.backUpTrip(recordTrip(t, tripStart, 1)), 0, 0)

	server.executeSQL("UPDATE shares SET expires_at = expires_at - interval '7 days 1 hour'")

	assert.Equal(t, api.ShareStatusExpired, driver.listShares()[0].Status)
	for _, route := range sharedRoutes {
		reviewer.send(route, nil).requireProblem(410, "share_expired")
	}
}

func TestShareAndSessionTokensAreNotInterchangeable(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	_, reviewer := driver.shareRange(driver.backUpTrip(recordTrip(t, tripStart, 1)), 0, 0)

	reviewer.send("GET /segments", nil).requireProblem(401, "unauthorized")
	for _, route := range sharedRoutes {
		driver.send(route, nil).requireProblem(404, "share_not_found")
	}
}
