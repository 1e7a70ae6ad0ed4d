package app_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roadseal/server/internal/apiclient"
)

var publicOperations = []string{"signUp", "signIn", "signInWithGoogle", "requestPasswordReset", "confirmPasswordReset", "listReceiptKeys", "checkHealth"}

func TestEveryOtherRouteOfContractRefusesMissingToken(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	contract, err := loadContract()
	require.NoError(t, err)
	fillParameters := strings.NewReplacer("{id}", uuid.NewString(), "{chainId}", uuid.NewString(), "{n}", "0", "{index}", "0")

	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			if !slices.Contains(publicOperations, operation.OperationID) {
				t.Run(operation.OperationID, func(t *testing.T) {
					server.withT(t).send(method+" "+fillParameters.Replace(path), nil).requireProblem(401, "unauthorized")
				})
			}
		}
	}
}

func TestOtherUsersResourcesAreNotFound(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	trip := driver.backUpTrip(recordTrip(t, tripStart, 1))
	created, reviewer := driver.shareRange(trip, 0, 0)
	video := trip.videos[0]
	uploadID := driver.createUpload(video).ID
	other := server.signUp(otherEmail)

	other.send("GET /uploads/"+uploadID, nil).requireProblem(404, "not_found")
	other.putBlock(uploadID, 0, video.Content).requireProblem(404, "not_found")
	other.completeUpload(uploadID).requireProblem(404, "not_found")
	other.appendLinks(trip, trip.links...).requireProblem(404, "not_found")
	other.putMetadata(trip, 0).requireProblem(404, "not_found")
	other.downloadVideo(video.SegmentID).requireProblem(404, "not_found")
	other.deleteVideo(video.SegmentID).requireProblem(404, "not_found")
	other.send("DELETE /shares/"+created.ID, nil).requireProblem(404, "not_found")
	other.requestShare(trip, 0, 0).requireProblem(409, "share_links_missing")

	reviewer.send("GET /shared/videos/0", nil).requireStatus(200)
}

func TestCollectionsOmitOtherUsersData(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	driver.shareRange(driver.backUpTrip(recordTrip(t, tripStart, 2)), 0, 0)
	other := server.signUp(otherEmail)

	assert.Empty(t, other.listSegments())
	assert.Empty(t, other.listShares())
	assert.Empty(t, other.deleteUnprotected(0).SegmentIds)
	assert.Zero(t, other.getAccount().StorageUsedBytes)
}

func TestSameSegmentIDOfTwoUsersIsTwoSegments(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)
	driver := server.signUp(driverEmail)
	video := apiclient.NewVideo(smallVideoBytes)
	driver.uploadVideo(video)
	other := server.signUp(otherEmail)

	assert.Zero(t, other.createUpload(video).BlocksDone)
	other.deleteVideo(video.SegmentID).requireStatus(204)

	driver.requireStoredVideo(video)
}

func TestLogHasRequestIDAndNoSecret(t *testing.T) {
	t.Parallel()
	inbox := newMailbox(t)
	server := newDeployment(t, inbox.environment)
	driver := server.signUp(driverEmail)
	trip := driver.backUpTrip(recordTrip(t, tripStart, 1))
	_, reviewer := driver.shareRange(trip, 0, 0)
	requestID := reviewer.send("GET /shared/manifest", nil).Header.Get("X-Request-Id")
	(*trip.metadata[0].GpsSamples)[0].Lon = 200.12345
	driver.putMetadata(trip, 0).requireStatus(400)
	code := inbox.requestResetCode(driver)
	driver.confirmReset(code).requireStatus(200)

	log := server.stopAndReadLog()

	assert.Contains(t, log, `"request_id":"`+requestID+`","method":"GET","route":"/shared/manifest","status":200`)
	for _, secret := range []string{driver.api.Token, reviewer.api.Token, apiclient.Password, newPassword, driverEmail, code, "37.56652", "200.12345"} {
		assert.NotContains(t, log, secret)
	}
}

func TestLogOmitsRequestIDOfClient(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)

	server.withHeader("X-Request-Id", "client-supplied").send("GET /healthz", nil).requireStatus(200)

	assert.NotContains(t, server.stopAndReadLog(), "client-supplied")
}

func TestCORSAllowsOnlyConfiguredOrigins(t *testing.T) {
	t.Parallel()
	server := newDeployment(t, environment{"CORS_ORIGINS": "https://preview.example"})

	for origin, expected := range map[string]string{"https://preview.example": "https://preview.example", "https://other.example": ""} {
		preflight := server.withHeader("Origin", origin).withHeader("Access-Control-Request-Method", "PATCH").send("OPTIONS /account", nil)
		assert.Equal(t, expected, preflight.Header.Get("Access-Control-Allow-Origin"))
	}
}
