package app_test

import (
	"bytes"
	"fmt"
	"io"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"roadseal/server/api"
	"roadseal/server/internal/apiclient"
	"roadseal/server/internal/upload"
)

const twoBlockVideoBytes = upload.BlockSizeBytes + 1000

func TestUploadedVideoDownloadsUnchanged(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)

	for _, sizeBytes := range []int{1, upload.BlockSizeBytes, twoBlockVideoBytes} {
		video := apiclient.NewVideo(sizeBytes)

		assert.Equal(t, api.UploadStateCompleted, driver.uploadVideo(video).State)
		driver.requireStoredVideo(video)
	}
}

func TestRepeatedCreateReturnsSameUploadWithProgress(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	video, uploadID := driver.uploadFirstOfTwoBlocks()

	assert.Equal(t, api.Upload{ID: uploadID, BlockSize: 4194304, TotalBlocks: 2, BlocksDone: 1, State: "uploading"}, driver.createUpload(video))
	assert.EqualValues(t, 4195304, driver.getAccount().StorageUsedBytes)
}

func TestCreateRefusesAnotherHashOrSizeForSegment(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	video := apiclient.NewVideo(smallVideoBytes)
	driver.createUpload(video)

	for _, request := range []api.UploadRequest{
		{SegmentID: video.SegmentID, SizeBytes: 101, Sha256: video.Sha256},
		{SegmentID: video.SegmentID, SizeBytes: 100, Sha256: strings.Repeat("a", 64)},
	} {
		driver.send("POST /uploads", request).requireProblem(409, "upload_conflict")
	}
}

func TestStoredBlockIsNeverReplaced(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	video := apiclient.NewVideo(upload.BlockSizeBytes)
	uploadID := driver.createUpload(video).ID
	driver.putBlock(uploadID, 0, video.Content).requireStatus(200)

	repeated := decodeOK[api.Upload](driver.putBlock(uploadID, 0, make([]byte, upload.BlockSizeBytes)))

	assert.Equal(t, 1, repeated.BlocksDone)
	driver.completeUpload(uploadID).requireStatus(200)
	driver.requireStoredVideo(video)
}

func TestBlockPastBlocksDoneIsRefused(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	video := apiclient.NewVideo(twoBlockVideoBytes)

	driver.putBlock(driver.createUpload(video).ID, 1, video.Blocks()[1]).requireProblem(409, "block_out_of_order")
}

func TestBlockPastTotalBlocksIsRefused(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	completed := driver.uploadVideo(apiclient.NewVideo(smallVideoBytes))

	driver.putBlock(completed.ID, 1, []byte("x")).requireInvalidField("n")
}

func TestBlockOfWrongLengthIsRefused(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	uploadID := driver.createUpload(apiclient.NewVideo(smallVideoBytes)).ID

	for _, sizeBytes := range []int{0, 99, 101} {
		withLength := make([]byte, sizeBytes)
		chunked := io.MultiReader(bytes.NewReader(withLength))
		for _, content := range []any{withLength, chunked} {
			refusal := driver.putBlock(uploadID, 0, content).requireInvalidField("body")
			assert.Equal(t, fmt.Sprintf("body: block 0: expected 100 bytes, received %d", sizeBytes), refusal.Detail)
		}
	}
	assert.Empty(t, server.listBlobKeys())
}

func TestCompleteRefusesMissingBlocks(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)

	driver.completeUpload(driver.createUpload(apiclient.NewVideo(smallVideoBytes)).ID).requireProblem(409, "upload_incomplete")
}

func TestCompleteIsRepeatable(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	completed := driver.uploadVideo(apiclient.NewVideo(smallVideoBytes))

	assert.Equal(t, completed, decodeOK[api.Upload](driver.completeUpload(completed.ID)))
}

func TestHashMismatchRestartsUpload(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	video := apiclient.NewVideo(smallVideoBytes)
	uploadID := driver.createUpload(video).ID
	driver.putBlock(uploadID, 0, make([]byte, smallVideoBytes)).requireStatus(200)

	driver.completeUpload(uploadID).requireProblem(409, "hash_mismatch")

	assert.Zero(t, driver.getUpload(uploadID).BlocksDone)
	assert.Empty(t, server.listBlobKeys())
	driver.uploadVideo(video)
	driver.requireStoredVideo(video)
}

func TestLastTenthOfQuotaIsForProtectedSegments(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t, environment{"USER_QUOTA_BYTES": "1000"}).signUp(driverEmail)
	requestUpload := func(sizeBytes int, isProtected bool) response {
		request := apiclient.NewVideo(sizeBytes).UploadRequest()
		request.IsProtected = &isProtected
		return driver.send("POST /uploads", request)
	}

	requestUpload(900, false).requireStatus(200)
	requestUpload(1, false).requireProblem(507, "quota_exceeded")
	requestUpload(100, true).requireStatus(200)
	requestUpload(1, true).requireProblem(507, "quota_exceeded")
}

func TestConcurrentUploadsCannotExceedQuota(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t, environment{"USER_QUOTA_BYTES": "1000"}).signUp(driverEmail)

	var requests sync.WaitGroup
	for range 8 {
		requests.Go(func() { driver.send("POST /uploads", apiclient.NewVideo(300).UploadRequest()) })
	}
	requests.Wait()

	assert.EqualValues(t, 900, driver.getAccount().StorageUsedBytes)
}
