package app_test

import (
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roadseal/server/api"
	"roadseal/server/internal/apiclient"
	"roadseal/server/internal/upload"
)

// startPausedWrite returns when the write has reached the point. The returned function resumes it.
func (d *deployment) startPausedWrite(point pausePoint, driver client, uploadID string, blockIndex int, content []byte) func() response {
	pause := d.blobs.pauseNextPut(point)
	result := driver.sendInBackground(formatBlockRoute(uploadID, blockIndex), content)
	<-pause.reached
	return func() response {
		close(pause.resumed)
		return <-result
	}
}

func (c client) uploadFirstOfTwoBlocks() (video apiclient.Video, uploadID string) {
	c.t.Helper()
	video = apiclient.NewVideo(twoBlockVideoBytes)
	uploadID = c.createUpload(video).ID
	c.putBlock(uploadID, 0, video.Blocks()[0]).requireStatus(200)
	return video, uploadID
}

func TestLosingBlockWriteChangesNothing(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	video := apiclient.NewVideo(smallVideoBytes)
	uploadID := driver.createUpload(video).ID
	finishWrite := server.startPausedWrite(afterWrite, driver, uploadID, 0, make([]byte, smallVideoBytes))

	driver.putBlock(uploadID, 0, video.Content).requireStatus(200)

	assert.Equal(t, 1, decodeOK[api.Upload](finishWrite()).BlocksDone)
	driver.completeUpload(uploadID).requireStatus(200)
	driver.requireStoredVideo(video)
	assert.Len(t, server.listBlobKeys(), 1)
}

func TestRacingBlockWritesNeverCompleteWithOtherBytes(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	const roundCount, videoBytes = 10, 200_000

	for range roundCount {
		video := apiclient.NewVideo(videoBytes)
		uploadID := driver.createUpload(video).ID
		var writes sync.WaitGroup
		for _, content := range [][]byte{video.Content, make([]byte, videoBytes), video.Content, make([]byte, videoBytes)} {
			writes.Go(func() {
				assert.Equal(t, 200, driver.putBlock(uploadID, 0, content).Status)
				assert.Contains(t, []int{200, 409}, driver.completeUpload(uploadID).Status)
			})
		}
		writes.Wait()

		driver.uploadVideo(video)
		driver.requireStoredVideo(video)
	}
	assert.Len(t, server.listBlobKeys(), roundCount)
}

func TestBlockFromBeforeHashMismatchIsNotAppendedToRestartedUpload(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	video := apiclient.NewVideo(twoBlockVideoBytes)
	uploadID := driver.createUpload(video).ID
	driver.putBlock(uploadID, 0, make([]byte, upload.BlockSizeBytes)).requireStatus(200)
	finishWrite := server.startPausedWrite(afterWrite, driver, uploadID, 1, video.Blocks()[1])
	driver.putBlock(uploadID, 1, video.Blocks()[1]).requireStatus(200)
	driver.completeUpload(uploadID).requireProblem(409, "hash_mismatch")
	driver.putBlock(uploadID, 0, video.Blocks()[0]).requireStatus(200)

	assert.Equal(t, 1, decodeOK[api.Upload](finishWrite()).BlocksDone)
	driver.uploadVideo(video)
	driver.requireStoredVideo(video)
}

func TestConnectionCutMidBlockStoresNothing(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	video := apiclient.NewVideo(smallVideoBytes)
	uploadID := driver.createUpload(video).ID
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.api.BaseURL, "http://"))
	require.NoError(t, err)
	defer func() { assert.NoError(t, connection.Close()) }()
	pause := server.blobs.pauseNextPut(beforeWrite)

	_, err = fmt.Fprintf(connection, "%s HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer %s\r\nContent-Length: 100\r\n\r\n%s",
		formatBlockRoute(uploadID, 0), driver.api.Token, video.Content[:50])
	require.NoError(t, err)
	<-pause.reached
	require.NoError(t, connection.(*net.TCPConn).CloseWrite())
	close(pause.resumed)

	reply, err := io.ReadAll(connection)
	require.NoError(t, err)
	assert.Contains(t, string(reply), "expected 100 bytes, received 50")
	assert.Empty(t, server.listBlobKeys())
	driver.uploadVideo(video)
	driver.requireStoredVideo(video)
}

func TestBlockRacingRemovalOfAbandonedUploadLeavesNoBlob(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	video, uploadID := driver.uploadFirstOfTwoBlocks()
	server.executeSQL("UPDATE uploads SET updated_at = now() - interval '31 days'")
	finishWrite := server.startPausedWrite(afterWrite, driver, uploadID, 1, video.Blocks()[1])

	server.cleanUp()

	finishWrite().requireProblem(404, "not_found")
	assert.Empty(t, server.listBlobKeys())
}

func TestSweepKeepsBlockThatIsNotYetRecorded(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	video, uploadID := driver.uploadFirstOfTwoBlocks()
	finishWrite := server.startPausedWrite(afterWrite, driver, uploadID, 1, video.Blocks()[1])

	server.cleanUp()

	finishWrite().requireStatus(200)
	driver.completeUpload(uploadID).requireStatus(200)
	driver.requireStoredVideo(video)
}

func TestUploadAlternatesBetweenTwoInstances(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	instances := []client{driver, server.addInstance().withToken(driver.api.Token)}
	video := apiclient.NewVideo(2*upload.BlockSizeBytes + 1)
	uploadID := instances[1].createUpload(video).ID

	for blockIndex, block := range video.Blocks() {
		instances[blockIndex%2].putBlock(uploadID, blockIndex, block).requireStatus(200)
	}

	instances[1].completeUpload(uploadID).requireStatus(200)
	instances[0].requireStoredVideo(video)
}

func TestUploadResumesAfterFullDisk(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	video, uploadID := driver.uploadFirstOfTwoBlocks()

	server.blobs.isFull.Store(true)
	driver.putBlock(uploadID, 1, video.Blocks()[1]).requireProblem(500, "internal_error")
	server.blobs.isFull.Store(false)

	assert.Equal(t, 1, driver.getUpload(uploadID).BlocksDone)
	driver.uploadVideo(video)
	driver.requireStoredVideo(video)
	assert.Len(t, server.listBlobKeys(), 2)
}

func TestUploadResumesAfterDatabaseIsLostMidBlock(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	video, uploadID := driver.uploadFirstOfTwoBlocks()
	finishWrite := server.startPausedWrite(afterWrite, driver, uploadID, 1, video.Blocks()[1])

	require.NoError(t, server.database.StartOutage(t.Context()))
	assert.Contains(t, []int{500, 503}, finishWrite().Status)
	assert.Contains(t, []int{500, 503}, driver.putBlock(uploadID, 1, video.Blocks()[1]).Status)
	require.NoError(t, server.database.EndOutage(t.Context()))

	assert.Equal(t, 1, driver.getUpload(uploadID).BlocksDone)
	driver.uploadVideo(video)
	driver.requireStoredVideo(video)
}

func TestBlockWriteHoldsNoDatabaseConnection(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	pool, err := server.db.DB()
	require.NoError(t, err)

	video := apiclient.NewVideo(smallVideoBytes)
	finishWrite := server.startPausedWrite(beforeWrite, driver, driver.createUpload(video).ID, 0, video.Content)

	assert.Zero(t, pool.Stats().InUse)
	finishWrite().requireStatus(200)
}

func TestShutdownFinishesOpenBlockWrite(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	video := apiclient.NewVideo(smallVideoBytes)
	finishWrite := server.startPausedWrite(beforeWrite, driver, driver.createUpload(video).ID, 0, video.Content)

	go server.stopInstance()
	require.Eventually(t, func() bool {
		_, err := server.api.Send(t.Context(), http.MethodGet, "/healthz", nil)
		return err != nil
	}, 10*time.Second, 10*time.Millisecond)

	assert.Equal(t, 1, decodeOK[api.Upload](finishWrite()).BlocksDone)
}
