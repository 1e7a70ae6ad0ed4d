package app_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roadseal/server/api"
)

func TestListReturnsAllThatNewPhoneNeeds(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := recordTrip(t, tripStart, 1)
	trip.metadata[0].ProtectReason = new(api.ProtectReasonImpact)
	trip.metadata[0].ImpactEvents = []api.ImpactEvent{{ID: uuid.NewString(), T: "2025-01-09T08:41:10.000Z", PeakG: 3.1, SegmentIds: []string{trip.links[0].ID}}}
	driver.backUpTrip(trip)
	receipt := decodeReceipts(driver.appendLinks(trip, trip.links...))[0]

	assert.Equal(t, []api.BackupSegment{{
		ChainID:      trip.ChainID,
		Link:         trip.links[0],
		Receipt:      api.Receipt{KeyID: receipt.KeyID, ReceivedAt: receipt.ReceivedAt, Signature: receipt.Signature},
		ContentState: "available",
		Metadata:     &trip.metadata[0],
	}}, driver.listSegments())
}

func TestListIncludesLinkWithoutVideoOrMetadata(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := recordTrip(t, tripStart, 1)
	driver.appendLinks(trip, trip.links...).requireStatus(200)

	listed := driver.listSegments()[0]

	assert.Equal(t, api.ContentStateNone, listed.ContentState)
	assert.Nil(t, listed.Metadata)
}

func TestPagesCoverEveryChainOnce(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	var expected, actual []api.Link
	for range 2 {
		trip := recordTrip(t, tripStart, 3)
		driver.appendLinks(trip, trip.links...).requireStatus(200)
		expected = append(expected, trip.links...)
	}

	var page api.SegmentPage
	for pageIndex := range 3 {
		route := "GET /segments?limit=2"
		if pageIndex > 0 {
			route += "&cursor=" + *page.NextCursor
		}
		page = decodeOK[api.SegmentPage](driver.send(route, nil))
		actual = append(actual, page.Segments[0].Link, page.Segments[1].Link)
	}

	assert.Nil(t, page.NextCursor)
	assert.ElementsMatch(t, expected, actual)
}

func TestListFiltersByTrip(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	driver.backUpTrip(recordTrip(t, tripStart, 1))
	trip := driver.backUpTrip(recordTrip(t, tripStart, 1))

	segments := decodeOK[api.SegmentPage](driver.send("GET /segments?tripId="+trip.ID, nil)).Segments

	require.Len(t, segments, 1)
	assert.Equal(t, trip.links[0], segments[0].Link)
}

func TestMetadataNeedsLink(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)

	driver.putMetadata(recordTrip(t, tripStart, 1), 0).requireProblem(404, "not_found")
}

func TestSamplesMustMatchLinkDigest(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := driver.backUpTrip(recordTrip(t, tripStart, 1))
	(*trip.metadata[0].GpsSamples)[0].SpeedMps = new(5.0)

	driver.putMetadata(trip, 0).requireProblem(422, "gps_digest_mismatch")
}

func TestNullSamplesKeepStoredOnesWhileOtherFieldsChange(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := recordTrip(t, tripStart, 1)
	trip.metadata[0].ProtectReason = new(api.ProtectReasonManual)
	driver.backUpTrip(trip)
	trip.metadata[0].State, trip.metadata[0].ProtectReason = "pruned", nil
	expected := trip.metadata[0]
	trip.metadata[0].GpsSamples = nil

	driver.putMetadata(trip, 0).requireStatus(204)

	assert.Equal(t, &expected, driver.listSegments()[0].Metadata)
}
