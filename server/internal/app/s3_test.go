package app_test

import (
	"bytes"
	"io"
	"testing"

	"github.com/stretchr/testify/assert"

	"roadseal/server/internal/apiclient"
	"roadseal/server/internal/blob/tempbucket"
)

func newS3Deployment(t *testing.T) *deployment {
	bucket := tempbucket.Create(t)
	return newDeployment(t, environment{
		"BLOB_DIRECTORY": "", "S3_ENDPOINT": bucket.Endpoint, "S3_BUCKET": bucket.Bucket, "S3_REGION": bucket.Region,
		"S3_ACCESS_KEY_ID": bucket.AccessKeyID, "S3_SECRET_ACCESS_KEY": bucket.SecretAccessKey,
	})
}

func TestS3HoldsVideoFromUploadToAccountDeletion(t *testing.T) {
	t.Parallel()
	server := newS3Deployment(t)
	driver := server.signUp(driverEmail)
	video := apiclient.NewVideo(twoBlockVideoBytes)

	driver.uploadVideo(video)

	driver.requireStoredVideo(video)
	assert.Equal(t, video.Content[4194300:], driver.withHeader("Range", "bytes=4194300-").downloadVideo(video.SegmentID).Body)
	driver.deleteAccount().requireStatus(204)
	assert.Empty(t, server.listBlobKeys())
}

func TestS3StoresNoBlockOfWrongLength(t *testing.T) {
	t.Parallel()
	server := newS3Deployment(t)
	driver := server.signUp(driverEmail)
	uploadID := driver.createUpload(apiclient.NewVideo(200_000)).ID

	for _, sizeBytes := range []int{199_999, 200_001} {
		driver.putBlock(uploadID, 0, io.MultiReader(bytes.NewReader(make([]byte, sizeBytes)))).requireInvalidField("body")
	}

	assert.Empty(t, server.listBlobKeys())
}
