package app_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roadseal/server/api"
	"roadseal/server/internal/apiclient"
)

type object = map[string]any

var loadContract = sync.OnceValues(func() (*openapi3.T, error) { return openapi3.NewLoader().LoadFromData(api.Document) })

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// client fails its test on a transport error, and on a response that the OpenAPI file does not allow.
type client struct {
	t   testing.TB
	api apiclient.Client
}

func (c client) withT(t testing.TB) client {
	c.t = t
	return c
}

func (c client) withToken(token string) client {
	c.api.Token = token
	return c
}

func (c client) withHeader(name, value string) client {
	header := http.Header{}
	maps.Copy(header, c.api.Header)
	header.Set(name, value)
	c.api.Header = header
	return c
}

// send takes a route such as "GET /account". It is safe to call from any goroutine.
func (c client) send(route string, body any) response {
	c.t.Helper()
	method, path, _ := strings.Cut(route, " ")
	received, err := c.api.Send(c.t.Context(), method, path, body)
	if assert.NoError(c.t, err, route) {
		assert.NoError(c.t, c.checkContract(method, path, received), route)
	}
	return response{t: c.t, Response: received}
}

func (c client) sendInBackground(route string, body any) <-chan response {
	result := make(chan response, 1)
	go func() { result <- c.send(route, body) }()
	return result
}

func (c client) checkContract(method, path string, received apiclient.Response) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	request := httptest.NewRequestWithContext(c.t.Context(), method, path, nil)
	route, _, routeErr := router.FindRoute(request)
	if isInContract := routeErr == nil; !isInContract {
		return nil
	}
	return openapi3filter.ValidateResponse(c.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 received.Status,
		Header:                 received.Header,
		Body:                   io.NopCloser(bytes.NewReader(received.Body)),
	})
}

type response struct {
	t testing.TB
	apiclient.Response
}

func (r response) requireStatus(expected int) response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "%.300s", r.Body)
	return r
}

func (r response) requireProblem(expectedStatus int, expectedCode api.ProblemCode) api.Problem {
	r.t.Helper()
	actual := decode[api.Problem](r.requireStatus(expectedStatus))
	require.Equal(r.t, "application/problem+json", r.Header.Get("Content-Type"))
	require.Equal(r.t, expectedCode, actual.Code)
	return actual
}

func (r response) requireInvalidField(expectedField string) api.Problem {
	r.t.Helper()
	actual := r.requireProblem(400, "invalid_request")
	require.Equal(r.t, &expectedField, actual.Field, actual.Detail)
	return actual
}

func decode[Body any](r response) Body {
	r.t.Helper()
	var body Body
	require.NoError(r.t, json.Unmarshal(r.Body, &body), "%.300s", r.Body)
	return body
}

func decodeOK[Body any](r response) Body {
	r.t.Helper()
	return decode[Body](r.requireStatus(200))
}

func (c client) signUp(email string) client {
	c.t.Helper()
	signedUp, err := c.api.SignUp(c.t.Context(), email)
	require.NoError(c.t, err)
	return c.withToken(signedUp.Token)
}

func (c client) signIn(email, password string) response {
	c.t.Helper()
	return c.send("POST /auth/login", object{"email": email, "password": password})
}

func (c client) getAccount() api.Account {
	c.t.Helper()
	return decodeOK[api.Account](c.send("GET /account", nil))
}

func (c client) deleteAccount() response {
	c.t.Helper()
	return c.send("DELETE /account", object{"password": apiclient.Password})
}

func (c client) createUpload(video apiclient.Video) api.Upload {
	c.t.Helper()
	return decodeOK[api.Upload](c.send("POST /uploads", video.UploadRequest()))
}

func (c client) getUpload(uploadID string) api.Upload {
	c.t.Helper()
	return decodeOK[api.Upload](c.send("GET /uploads/"+uploadID, nil))
}

func formatBlockRoute(uploadID string, blockIndex int) string {
	return "PUT " + apiclient.FormatBlockPath(uploadID, blockIndex)
}

func (c client) putBlock(uploadID string, blockIndex int, content any) response {
	c.t.Helper()
	return c.send(formatBlockRoute(uploadID, blockIndex), content)
}

func (c client) completeUpload(uploadID string) response {
	c.t.Helper()
	return c.send("POST /uploads/"+uploadID+"/complete", nil)
}

// uploadVideo starts or resumes the video's upload, and completes it.
func (c client) uploadVideo(video apiclient.Video) api.Upload {
	c.t.Helper()
	started := c.createUpload(video)
	for blockIndex := started.BlocksDone; blockIndex < started.TotalBlocks; blockIndex++ {
		c.putBlock(started.ID, blockIndex, video.Blocks()[blockIndex]).requireStatus(200)
	}
	return decodeOK[api.Upload](c.completeUpload(started.ID))
}

func (c client) downloadVideo(segmentID string) response {
	c.t.Helper()
	return c.send(fmt.Sprintf("GET /segments/%s/content", segmentID), nil)
}

func (c client) deleteVideo(segmentID string) response {
	c.t.Helper()
	return c.send(fmt.Sprintf("DELETE /segments/%s/content", segmentID), nil)
}

func (c client) requireStoredVideo(expected apiclient.Video) {
	c.t.Helper()
	actual := c.downloadVideo(expected.SegmentID).requireStatus(200).Body
	require.True(c.t, bytes.Equal(expected.Content, actual), "the downloaded bytes differ from the uploaded ones")
}
