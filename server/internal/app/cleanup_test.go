package app_test

import (
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roadseal/server/internal/apiclient"
	"roadseal/server/internal/blob"
	"roadseal/server/internal/upload"
)

func TestCleanupRemovesUploadAbandonedFor30Days(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	video := apiclient.NewVideo(smallVideoBytes)
	driver.putBlock(driver.createUpload(video).ID, 0, video.Content).requireStatus(200)

	server.executeSQL("UPDATE uploads SET updated_at = now() - interval '29 days'")
	server.cleanUp()
	assert.Len(t, server.listBlobKeys(), 1)

	server.executeSQL("UPDATE uploads SET updated_at = now() - interval '31 days'")
	server.cleanUp()
	assert.Empty(t, server.listBlobKeys())
	assert.Zero(t, driver.getAccount().StorageUsedBytes)
	assert.Zero(t, driver.createUpload(video).BlocksDone)
}

func TestStoredBlockPostponesAbandonment(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	video := apiclient.NewVideo(smallVideoBytes)
	uploadID := driver.createUpload(video).ID
	server.executeSQL("UPDATE uploads SET updated_at = now() - interval '31 days'")

	driver.putBlock(uploadID, 0, video.Content).requireStatus(200)
	server.cleanUp()

	assert.Equal(t, 1, driver.getUpload(uploadID).BlocksDone)
}

func TestCleanupKeepsCompletedUploadOfAnyAge(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	video := apiclient.NewVideo(smallVideoBytes)
	driver.uploadVideo(video)
	server.executeSQL("UPDATE uploads SET updated_at = now() - interval '10 years'")

	server.cleanUp()

	driver.requireStoredVideo(video)
	assert.Zero(t, server.countRows("unreferenced_blocks"))
}

func TestCleanupRemovesBlockOnly30DaysAfterFindingItUnreferenced(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	server.signUp(driverEmail).uploadVideo(apiclient.NewVideo(smallVideoBytes))
	lastYear := time.Now().AddDate(-1, 0, 0)
	require.NoError(t, os.Chtimes(server.getBlobPath(server.listBlobKeys()[0]), lastYear, lastYear))
	server.executeSQL("DELETE FROM uploads")
	server.cleanUp()

	server.executeSQL("UPDATE unreferenced_blocks SET first_seen_at = now() - interval '29 days'")
	server.cleanUp()
	assert.Len(t, server.listBlobKeys(), 1)

	server.executeSQL("UPDATE unreferenced_blocks SET first_seen_at = now() - interval '31 days'")
	server.cleanUp()
	assert.Empty(t, server.listBlobKeys())
}

func TestCleanupKeepsBlockThatIsReferencedAgain(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	video := apiclient.NewVideo(smallVideoBytes)
	driver.uploadVideo(video)
	server.executeSQL("INSERT INTO unreferenced_blocks VALUES (?, '2020-01-01', '2020-01-01')", server.listBlobKeys()[0])

	server.cleanUp()

	driver.requireStoredVideo(video)
	assert.Zero(t, server.countRows("unreferenced_blocks"))
}

func TestCleanupIgnoresObjectsThatAreNotBlocks(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	require.NoError(t, server.blobs.Put(t.Context(), "backups/database.dump", strings.NewReader("x"), 1))

	server.cleanUp()

	assert.Zero(t, server.countRows("unreferenced_blocks"))
}

func TestCleanupFinishesInterruptedSegmentDeletion(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	trip := driver.backUpTrip(recordTrip(t, tripStart, 2))
	server.blobs.isDeletionFailing.Store(true)
	driver.deleteVideo(trip.links[0].ID).requireStatus(500)
	server.blobs.isDeletionFailing.Store(false)

	server.cleanUp()

	assert.Len(t, server.listBlobKeys(), 1)
	driver.requireStoredVideo(trip.videos[1])
}

func TestCleanupRemovesOnlyExpiredSessions(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	server.signUp(otherEmail)
	server.executeSQL("UPDATE sessions SET last_used_at = now() - interval '181 days'")
	driver := server.signUp(driverEmail)

	server.cleanUp()

	assert.Equal(t, 1, server.countRows("sessions"))
	driver.send("GET /account", nil).requireStatus(200)
}

func TestCheckBlobsReportsChangedAndLostVideos(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	trip := driver.backUpTrip(recordTrip(t, tripStart, 3))
	getPath := func(video apiclient.Video) string {
		uploadID, keys := driver.createUpload(video).ID, server.listBlobKeys()
		return server.getBlobPath(keys[slices.IndexFunc(keys, func(key string) bool { return strings.Contains(key, uploadID) })])
	}
	require.NoError(t, os.WriteFile(getPath(trip.videos[0]), make([]byte, smallVideoBytes), 0o600))
	require.NoError(t, os.Remove(getPath(trip.videos[1])))

	causes := map[string]error{}
	checkedCount, err := upload.CheckBlobs(t.Context(), server.db, server.blobs, func(damage upload.Damage) {
		causes[damage.Upload.SegmentID] = damage.Cause
	})

	require.NoError(t, err)
	assert.Equal(t, 3, checkedCount)
	assert.Len(t, causes, 2)
	require.ErrorContains(t, causes[trip.links[0].ID], "expected sha256")
	require.ErrorIs(t, causes[trip.links[1].ID], blob.ErrNotFound)
}
