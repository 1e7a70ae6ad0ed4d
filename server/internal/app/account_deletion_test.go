package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roadseal/server/internal/account"
	"roadseal/server/internal/apiclient"
	"roadseal/server/internal/chain"
)

func TestAccountDeletionRemovesBlobsAndRecords(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	trip := driver.backUpTrip(recordTrip(t, tripStart, 2))
	_, reviewer := driver.shareRange(trip, 0, 1)
	driver.deleteVideo(trip.links[1].ID).requireStatus(204)

	driver.deleteAccount().requireStatus(204)

	assert.Empty(t, server.listBlobKeys())
	for _, table := range []string{"users", "sessions", "links", "uploads", "segment_metadata", "tombstones", "shares"} {
		assert.Zero(t, server.countRows(table), table)
	}
	driver.signIn(driverEmail, apiclient.Password).requireProblem(401, "invalid_credentials")
	reviewer.send("GET /shared/manifest", nil).requireProblem(404, "share_not_found")
}

func TestAccountDeletionKeepsOtherUsersData(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	other := server.signUp(otherEmail)
	trip := other.backUpTrip(recordTrip(t, tripStart, 1))

	driver.deleteAccount().requireStatus(204)

	other.requireStoredVideo(trip.videos[0])
}

func TestAccountDeletionWithWrongPasswordKeepsSession(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)

	driver.send("DELETE /account", object{"password": "wrong password"}).requireProblem(401, "invalid_credentials")

	driver.send("GET /account", nil).requireStatus(200)
}

func TestUploadRacingAccountDeletionLeavesNoBlob(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)

	for _, point := range []pausePoint{beforeWrite, afterWrite} {
		driver := server.signUp(driverEmail)
		video := apiclient.NewVideo(smallVideoBytes)
		finishWrite := server.startPausedWrite(point, driver, driver.createUpload(video).ID, 0, video.Content)

		driver.deleteAccount().requireStatus(204)

		finishWrite().requireProblem(404, "not_found")
		assert.Empty(t, server.listBlobKeys())
	}
}

// The service is called directly, as by a request that was authenticated before the deletion started.
func TestLinksRacingAccountDeletionAreUnauthorized(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	userID := server.signUp(driverEmail).getAccount().ID
	signer, err := chain.LoadKeyFile(server.environment["RECEIPT_KEY_FILE"])
	require.NoError(t, err)
	chains, err := chain.NewService(t.Context(), server.db, signer)
	require.NoError(t, err)
	trip := recordTrip(t, tripStart, 1)
	server.executeSQL("UPDATE users SET deletion_started_at = now()")

	_, err = chains.AppendLinks(t.Context(), userID, trip.ChainID, trip.links)

	require.ErrorIs(t, err, account.ErrUnauthorized)
}

// interruptAccountDeletion returns a driver whose deletion has started and whose blobs remain.
func interruptAccountDeletion(server *deployment) client {
	driver := server.signUp(driverEmail)
	driver.uploadVideo(apiclient.NewVideo(smallVideoBytes))
	server.blobs.isDeletionFailing.Store(true)
	driver.deleteAccount().requireProblem(500, "internal_error")
	server.blobs.isDeletionFailing.Store(false)
	return driver
}

func TestInterruptedAccountDeletionBlocksWritesAndSignIn(t *testing.T) {
	t.Parallel()
	driver := interruptAccountDeletion(newDeployment(t))

	driver.send("POST /uploads", apiclient.NewVideo(smallVideoBytes).UploadRequest()).requireProblem(401, "unauthorized")
	driver.signIn(driverEmail, apiclient.Password).requireProblem(401, "invalid_credentials")
}

func TestInterruptedAccountDeletionCanBeRepeated(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := interruptAccountDeletion(server)

	driver.deleteAccount().requireStatus(204)

	assert.Empty(t, server.listBlobKeys())
}

func TestCleanupFinishesInterruptedAccountDeletion(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	interruptAccountDeletion(server)

	server.cleanUp()

	assert.Empty(t, server.listBlobKeys())
	assert.Zero(t, server.countRows("users"))
}
