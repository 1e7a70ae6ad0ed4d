// Package apiclient is the HTTP client that tests and benchmarks use to act as a phone.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"roadseal/server/api"
	"roadseal/server/internal/upload"
)

// Password is the password of every account that SignUp creates.
const Password = "correct horse battery"

// Client sends requests to one server.
type Client struct {
	HTTP    *http.Client
	BaseURL string
	Token   string
	// Header is added to every request, and replaces any default.
	Header http.Header
}

// Response is a response whose body has been read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// Send sends a []byte or an io.Reader as binary data, and any other non-nil body as JSON.
func (c Client) Send(ctx context.Context, method, path string, body any) (Response, error) {
	content, contentType, err := encodeBody(body)
	if err != nil {
		return Response{}, err
	}
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, content)
	if err != nil {
		return Response{}, err
	}
	if content != nil {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, c.Header)
	response, err := c.HTTP.Do(request)
	if err != nil {
		return Response{}, err
	}
	responseBody, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody}, errors.Join(err, response.Body.Close())
}

func encodeBody(body any) (content io.Reader, contentType string, err error) {
	switch body := body.(type) {
	case nil:
		return nil, "", nil
	case []byte:
		return bytes.NewReader(body), "application/octet-stream", nil
	case io.Reader:
		return body, "application/octet-stream", nil
	default:
		encoded, err := json.Marshal(body)
		return bytes.NewReader(encoded), "application/json", err
	}
}

// Call sends a request and decodes its JSON response. Any status but 2xx is an error.
func Call[Result any](ctx context.Context, client Client, method, path string, body any) (Result, error) {
	var result Result
	response, err := client.Send(ctx, method, path, body)
	if err != nil {
		return result, err
	}
	if response.Status >= http.StatusMultipleChoices {
		return result, fmt.Errorf("%s %s: status %d: %s", method, path, response.Status, response.Body)
	}
	if len(response.Body) > 0 {
		err = json.Unmarshal(response.Body, &result)
	}
	return result, err
}

// SignUp creates an account and returns a client that has its session.
func (c Client) SignUp(ctx context.Context, email string) (Client, error) {
	session, err := Call[api.Session](ctx, c, http.MethodPost, "/auth/signup", api.SignUpRequest{Email: email, Password: Password, Locale: api.LocaleEn})
	c.Token = session.Token
	return c, err
}

// Video is the file of a segment.
type Video struct {
	SegmentID string
	Content   []byte
	Sha256    string
}

// WithNewSegmentID returns the same file as the video of another segment.
func (v Video) WithNewSegmentID() Video {
	v.SegmentID = uuid.NewString()
	return v
}

// UploadRequest returns the body that starts the video's upload.
func (v Video) UploadRequest() api.UploadRequest {
	return api.UploadRequest{SegmentID: v.SegmentID, SizeBytes: int64(len(v.Content)), Sha256: v.Sha256}
}

// Blocks returns the content split into blocks.
func (v Video) Blocks() [][]byte {
	return slices.Collect(slices.Chunk(v.Content, upload.BlockSizeBytes))
}

// FormatBlockPath returns the path of an upload's block.
func FormatBlockPath(uploadID string, blockIndex int) string {
	return fmt.Sprintf("/uploads/%s/blocks/%d", uploadID, blockIndex)
}
