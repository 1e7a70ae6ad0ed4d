package app_test

import (
	"io"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roadseal/server/internal/apiclient"
)

func TestRangeSpansBlocks(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	video := apiclient.NewVideo(twoBlockVideoBytes)
	driver.uploadVideo(video)

	partial := driver.withHeader("Range", "bytes=4194300-4194309").downloadVideo(video.SegmentID).requireStatus(206)

	assert.Equal(t, "bytes 4194300-4194309/4195304", partial.Header.Get("Content-Range"))
	assert.Equal(t, video.Content[4194300:4194310], partial.Body)
}

func TestRangePastEndIsRefused(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	video := apiclient.NewVideo(smallVideoBytes)
	driver.uploadVideo(video)

	refusal := driver.withHeader("Range", "bytes=100-").downloadVideo(video.SegmentID).requireProblem(416, "invalid_request")

	assert.Equal(t, new("Range"), refusal.Field)
}

func TestSeveralRangesGetWholeVideo(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	video := apiclient.NewVideo(smallVideoBytes)
	driver.uploadVideo(video)

	driver.withHeader("Range", "bytes=0-1,5-6").requireStoredVideo(video)
}

func TestUnfinishedUploadCannotBeDownloaded(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	video := apiclient.NewVideo(smallVideoBytes)
	driver.putBlock(driver.createUpload(video).ID, 0, video.Content).requireStatus(200)

	driver.downloadVideo(video.SegmentID).requireProblem(404, "not_found")
}

func TestDownloadOfLostBlobIsServerError(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	video := apiclient.NewVideo(smallVideoBytes)
	driver.uploadVideo(video)
	require.NoError(t, server.blobs.Delete(t.Context(), server.listBlobKeys()...))

	driver.downloadVideo(video.SegmentID).requireProblem(500, "internal_error")
}

func TestDownloadOfTruncatedBlobFailsVisibly(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	video := apiclient.NewVideo(twoBlockVideoBytes)
	driver.uploadVideo(video)
	require.NoError(t, os.Truncate(server.getBlobPath(server.listBlobKeys()[0]), 1000))

	_, err := driver.api.Send(t.Context(), http.MethodGet, "/segments/"+video.SegmentID+"/content", nil)

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	assert.Contains(t, server.stopAndReadLog(), "block 0 is truncated")
}
