package app_test

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roadseal/server/api"
)

func withField(body object, name string, value any) object {
	changed := maps.Clone(body)
	changed[name] = value
	return changed
}

func toObject(t *testing.T, value any) object {
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	var decoded object
	require.NoError(t, json.Unmarshal(encoded, &decoded))
	return decoded
}

func (c client) sendRawJSON(route, body string) response {
	c.t.Helper()
	return c.withHeader("Content-Type", "application/json; charset=utf-8").send(route, []byte(body))
}

func TestInvalidRequestNamesField(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)
	trip := recordTrip(t, tripStart, 1)
	signUp := object{"email": otherEmail, "password": "12345678", "locale": "en"}
	uploadRequest := toObject(t, trip.videos[0].UploadRequest())
	metadata, metadataRoute := toObject(t, trip.metadata[0]), "PUT /segments/"+trip.links[0].ID
	share := object{"tripId": trip.ID, "firstIndex": 1, "lastIndex": 1, "expiresInDays": 7}
	linksRoute := "POST " + trip.LinksPath()
	batchWith := func(name string, value any) object {
		return object{"links": []object{withField(toObject(t, trip.links[0]), name, value)}}
	}

	for name, request := range map[string]struct {
		route         string
		body          any
		expectedField string
	}{
		"no body":                {"POST /auth/signup", nil, "body"},
		"array body":             {"POST /auth/signup", []int{}, "body"},
		"missing field":          {"POST /auth/login", object{"email": driverEmail}, "password"},
		"email without domain":   {"POST /auth/signup", withField(signUp, "email", "driver@example"), "email"},
		"email with header":      {"POST /auth/signup", withField(signUp, "email", "a@example.com\r\nBcc: b@example.com"), "email"},
		"email with NUL":         {"POST /auth/signup", withField(signUp, "email", "a\x00@example.com"), "email"},
		"short password":         {"POST /auth/signup", withField(signUp, "password", "1234567"), "password"},
		"long password":          {"POST /auth/signup", withField(signUp, "password", strings.Repeat("x", 257)), "password"},
		"unknown locale":         {"PATCH /account", object{"locale": "fr"}, "locale"},
		"no credentials":         {"DELETE /account", object{}, "password"},
		"empty segment":          {"POST /uploads", withField(uploadRequest, "sizeBytes", 0), "sizeBytes"},
		"oversized segment":      {"POST /uploads", withField(uploadRequest, "sizeBytes", 268435457), "sizeBytes"},
		"size as text":           {"POST /uploads", withField(uploadRequest, "sizeBytes", "100"), "sizeBytes"},
		"uppercase hash":         {"POST /uploads", withField(uploadRequest, "sha256", strings.Repeat("A", 64)), "sha256"},
		"null id":                {"POST /uploads", withField(uploadRequest, "segmentId", nil), "segmentId"},
		"malformed path id":      {"GET /uploads/1", nil, "id"},
		"negative block":         {formatBlockRoute(trip.ID, -1), []byte("x"), "n"},
		"non-numeric block":      {"PUT /uploads/" + trip.ID + "/blocks/first", []byte("x"), "n"},
		"empty batch":            {linksRoute, object{"links": []int{}}, "links"},
		"oversized batch":        {linksRoute, api.LinkBatch{Links: slices.Repeat(trip.links, 501)}, "links"},
		"leap second":            {linksRoute, batchWith("startedAt", "2025-01-09T08:40:60.000Z"), "links.0.startedAt"},
		"no fraction digits":     {linksRoute, batchWith("startedAt", "2025-01-09T08:41:00Z"), "links.0.startedAt"},
		"sequence past int32":    {linksRoute, batchWith("sequence", 1<<31), "links.0.sequence"},
		"fractional index":       {linksRoute, batchWith("index", 0.5), "links.0.index"},
		"offset out of range":    {metadataRoute, withField(metadata, "utcOffsetMinutes", 841), "utcOffsetMinutes"},
		"unknown protect reason": {metadataRoute, withField(metadata, "protectReason", "other"), "protectReason"},
		"latitude out of range":  {metadataRoute, withField(metadata, "gpsSamples", []api.GpsSample{{T: trip.links[0].StartedAt, Lat: 91}}), "gpsSamples.0.lat"},
		"malformed cursor":       {"GET /segments?cursor=%00", nil, "cursor"},
		"repeated parameter":     {"GET /segments?limit=1&limit=2", nil, "limit"},
		"oversized page":         {"GET /segments?limit=201", nil, "limit"},
		"negative age":           {"POST /segments/delete-unprotected", object{"olderThanDays": -1}, "olderThanDays"},
		"unlisted expiry":        {"POST /shares", withField(share, "expiresInDays", 8), "expiresInDays"},
		"reversed range":         {"POST /shares", withField(share, "lastIndex", 0), "lastIndex"},
		"oversized range":        {"POST /shares", withField(share, "lastIndex", 5001), "lastIndex"},
	} {
		t.Run(name, func(t *testing.T) {
			driver.withT(t).send(request.route, request.body).requireInvalidField(request.expectedField)
		})
	}
}

func TestMalformedJSONIsRefused(t *testing.T) {
	t.Parallel()
	newDeployment(t).sendRawJSON("POST /auth/login", `{"email":`).requireInvalidField("body")
}

func TestTextAfterJSONValueIsRefused(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)

	driver.sendRawJSON("POST /segments/delete-unprotected", `{"olderThanDays":3}0}`).requireInvalidField("body")
}

func TestFieldInAnotherCaseCannotReplaceValidatedOne(t *testing.T) {
	t.Parallel()
	driver := newDeployment(t).signUp(driverEmail)

	updated := decodeOK[api.Account](driver.sendRawJSON("PATCH /account", `{"locale":"ko","LOCALE":"unchecked"}`))

	assert.Equal(t, api.LocaleKo, updated.Locale)
}

func TestJSONPastOneMebibyteIsRefused(t *testing.T) {
	t.Parallel()
	server := newDeployment(t).withHeader("Content-Type", "application/json")
	withLength := bytes.Repeat([]byte(" "), 1<<20+1)
	chunked := io.MultiReader(bytes.NewReader(withLength))

	for _, body := range []any{withLength, chunked} {
		assert.Equal(t, new("body"), server.send("POST /auth/login", body).requireProblem(413, "request_too_large").Field)
	}
}

func TestOtherMediaTypeIsRefused(t *testing.T) {
	t.Parallel()
	newDeployment(t).send("POST /auth/login", []byte("{}")).requireProblem(415, "unsupported_media_type")
}

func TestUnknownRouteAndMethodAreProblems(t *testing.T) {
	t.Parallel()
	server := newDeployment(t)

	server.send("GET /unknown", nil).requireProblem(404, "not_found")
	server.send("PUT /account", nil).requireProblem(405, "method_not_allowed")
}
