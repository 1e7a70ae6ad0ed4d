package app_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"roadseal/server/api"
	"roadseal/server/internal/apiclient"
)

func (c client) deleteUnprotected(olderThanDays int) api.DeleteUnprotectedResult {
	c.t.Helper()
	return decodeOK[api.DeleteUnprotectedResult](c.send("POST /segments/delete-unprotected", object{"olderThanDays": olderThanDays}))
}

func TestDeletionRemovesVideoAndSamplesAndKeepsLink(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	trip := driver.backUpTrip(recordTrip(t, tripStart, 2))

	driver.deleteVideo(trip.links[0].ID).requireStatus(204)

	deleted := driver.listSegments()[0]
	assert.Equal(t, trip.links[0], deleted.Link)
	assert.Equal(t, api.ContentStateDeleted, deleted.ContentState)
	assert.Nil(t, deleted.Metadata.GpsSamples)
	assert.Len(t, server.listBlobKeys(), 1)
	driver.requireStoredVideo(trip.videos[1])
}

func TestRepeatedDeletionReleasesQuotaOnce(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := driver.backUpTrip(recordTrip(t, tripStart, 3))

	for range 2 {
		driver.deleteVideo(trip.links[0].ID).requireStatus(204)
	}

	assert.EqualValues(t, 200, driver.getAccount().StorageUsedBytes)
}

func TestDeletedSegmentRefusesLaterRequests(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := driver.backUpTrip(recordTrip(t, tripStart, 1))
	video := trip.videos[0]
	uploadID := driver.createUpload(video).ID

	driver.deleteVideo(video.SegmentID).requireStatus(204)

	driver.send("POST /uploads", video.UploadRequest()).requireProblem(410, "segment_deleted")
	driver.putBlock(uploadID, 0, video.Content).requireProblem(410, "segment_deleted")
	driver.completeUpload(uploadID).requireProblem(410, "segment_deleted")
	driver.putMetadata(trip, 0).requireProblem(410, "segment_deleted")
	driver.downloadVideo(video.SegmentID).requireProblem(410, "segment_deleted")
}

func TestSegmentDeletedBeforeItsUploadCannotBeUploaded(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := recordTrip(t, tripStart, 1)
	driver.appendLinks(trip, trip.links...).requireStatus(200)

	driver.deleteVideo(trip.links[0].ID).requireStatus(204)

	driver.send("POST /uploads", trip.videos[0].UploadRequest()).requireProblem(410, "segment_deleted")
}

func TestBlockRacingSegmentDeletionLeavesNoBlob(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	video := apiclient.NewVideo(smallVideoBytes)
	finishWrite := server.startPausedWrite(afterWrite, driver, driver.createUpload(video).ID, 0, video.Content)

	driver.deleteVideo(video.SegmentID).requireStatus(204)

	finishWrite().requireProblem(410, "segment_deleted")
	assert.Empty(t, server.listBlobKeys())
}

func TestDeleteUnprotectedSparesRecentProtectedAndSharedSegments(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	driver.backUpTrip(recordTrip(t, time.Now().AddDate(0, 0, -29), 1))
	trip := recordTrip(t, time.Now().AddDate(0, 0, -31), 4)
	trip.metadata[0].ProtectReason = new(api.ProtectReasonImpact)
	driver.backUpTrip(trip)
	driver.shareRange(trip, 1, 1)
	revoked, _ := driver.shareRange(trip, 2, 2)
	driver.send("DELETE /shares/"+revoked.ID, nil).requireStatus(204)

	assert.Equal(t, api.DeleteUnprotectedResult{SegmentIds: []string{trip.links[2].ID, trip.links[3].ID}, FreedBytes: 200}, driver.deleteUnprotected(30))
	assert.EqualValues(t, 300, driver.getAccount().StorageUsedBytes)
}

func TestDeleteUnprotectedSparesProtectedUploadWithoutLink(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	protected, unprotected := apiclient.NewVideo(smallVideoBytes), apiclient.NewVideo(smallVideoBytes)
	driver.uploadVideo(protected)
	driver.uploadVideo(unprotected)
	request := protected.UploadRequest()
	request.IsProtected = new(true)
	driver.send("POST /uploads", request).requireStatus(200)
	server.executeSQL("UPDATE uploads SET created_at = now() - interval '31 days'")

	assert.Equal(t, []string{unprotected.SegmentID}, driver.deleteUnprotected(30).SegmentIds)
}

func TestDeleteUnprotectedRemovesReleasedSegment(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := driver.backUpTrip(recordTrip(t, tripStart, 1))

	for _, reason := range []*api.ProtectReason{new(api.ProtectReasonManual), nil} {
		trip.metadata[0].ProtectReason = reason
		driver.putMetadata(trip, 0).requireStatus(204)
	}

	assert.Equal(t, []string{trip.links[0].ID}, driver.deleteUnprotected(30).SegmentIds)
}
