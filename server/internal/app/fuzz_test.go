package app_test

import (
	"bytes"
	"encoding/json"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"roadseal/server/api"
	"roadseal/server/internal/apiclient"
)

func requireAcceptedOrRefused(r response) {
	r.t.Helper()
	require.Less(r.t, r.Status, 500, "%s", r.Body)
	if r.Status == 400 {
		require.NotNil(r.t, decode[api.Problem](r).Field, "%s", r.Body)
	}
}

func encodeJSON(f *testing.F, value any) string {
	encoded, err := json.Marshal(value)
	require.NoError(f, err)
	return string(encoded)
}

func FuzzLinkBatchJSON(f *testing.F) {
	driver := newDeployment(f).signUp(driverEmail)
	trip := recordTrip(f, tripStart, 2)
	f.Add(encodeJSON(f, api.LinkBatch{Links: trip.links}))
	f.Add(strings.Replace(encodeJSON(f, api.LinkBatch{Links: trip.links}), `"index":0`, `"index":0.0`, 1))

	f.Fuzz(func(t *testing.T, body string) {
		requireAcceptedOrRefused(driver.withT(t).sendRawJSON("POST "+trip.LinksPath(), body))
	})
}

// The hash is recomputed, so that mutated fields reach the database.
func FuzzLinkFields(f *testing.F) {
	driver := newDeployment(f).signUp(driverEmail)
	f.Add("2025-01-09T08:41:00.000Z", 0, 0, 30000)
	f.Add("0000-01-01T00:00:00.000Z", 2147483647, 0, 2147483647)

	f.Fuzz(func(t *testing.T, startedAt string, index, sequence, durationMs int) {
		trip := recordTrip(t, tripStart, 1)
		link := trip.links[0]
		link.StartedAt, link.Index, link.Sequence, link.DurationMs = startedAt, index, sequence, durationMs

		requireAcceptedOrRefused(driver.withT(t).appendLinks(trip, rehashLink(t, link)))
	})
}

func FuzzUploadRequestJSON(f *testing.F) {
	driver := newDeployment(f, environment{"USER_QUOTA_BYTES": "1000000000000000000"}).signUp(driverEmail)
	f.Add(encodeJSON(f, apiclient.NewVideo(smallVideoBytes).UploadRequest()))

	f.Fuzz(func(t *testing.T, body string) {
		requireAcceptedOrRefused(driver.withT(t).sendRawJSON("POST /uploads", body))
	})
}

func FuzzBlockWrite(f *testing.F) {
	owner := newDeployment(f).signUp(driverEmail)
	video := apiclient.Video{Content: []byte("abc"), Sha256: "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad"}
	f.Add(0, []byte("abc"), false)
	f.Add(0, []byte("abd"), true)

	f.Fuzz(func(t *testing.T, blockIndex int, content []byte, isChunked bool) {
		driver := owner.withT(t)
		uploadID := driver.createUpload(video.WithNewSegmentID()).ID
		var body any = content
		if isChunked {
			body = io.MultiReader(bytes.NewReader(content))
		}

		requireAcceptedOrRefused(driver.putBlock(uploadID, blockIndex, body))

		isCorrectBlock := blockIndex == 0 && bytes.Equal(content, video.Content)
		require.Equal(t, isCorrectBlock, driver.completeUpload(uploadID).Status == 200)
	})
}
