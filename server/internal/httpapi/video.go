package httpapi

import (
	"context"
	"errors"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/labstack/echo/v5"

	"roadseal/server/internal/problem"
	"roadseal/server/internal/upload"
)

// A download has no overall deadline, but ends when the client accepts nothing for this long.
const videoStallTimeout = time.Minute

// videoResponse serves a stored video, with Range and conditional requests, and closes it.
type videoResponse struct {
	request *http.Request
	content *upload.Content
}

func newVideoResponse(ctx context.Context, content *upload.Content) videoResponse {
	return videoResponse{request: getCaller(ctx).request, content: content}
}

func (r videoResponse) VisitGetSegmentContentResponse(w http.ResponseWriter) error {
	return r.serveVideo(w)
}

func (r videoResponse) VisitGetSharedVideoResponse(w http.ResponseWriter) error {
	return r.serveVideo(w)
}

func (r videoResponse) serveVideo(w http.ResponseWriter) error {
	// ServeContent reads several ranges on a goroutine that can outlive it. HTTP allows ignoring them.
	if strings.Contains(r.request.Header.Get("Range"), ",") {
		r.request.Header.Del("Range")
	}
	w.Header().Set(echo.HeaderContentType, echo.MIMEOctetStream)
	w.Header().Set("ETag", strconv.Quote(r.content.Sha256))
	writer := &videoWriter{ResponseWriter: w, controller: http.NewResponseController(w)}
	http.ServeContent(writer, r.request, "", time.Time{}, r.content)

	err := r.content.Close()
	switch {
	case writer.hasBody:
		return err
	case err != nil:
		w.Header().Del(echo.HeaderContentLength)
		w.Header().Del("Content-Range")
		return err
	case writer.status >= http.StatusBadRequest:
		w.Header().Set(echo.HeaderCacheControl, "no-store")
		return errors.Join(echo.NewHTTPError(writer.status, ""), problem.NewInvalidField("Range", "the video does not satisfy the range or the precondition"))
	default:
		w.WriteHeader(writer.status)
		return nil
	}
}

// videoWriter holds the status back until the first byte of video, so that an invalid range and an
// unreadable first block still get a problem response.
type videoWriter struct {
	http.ResponseWriter
	controller *http.ResponseController
	status     int
	hasBody    bool
}

func (w *videoWriter) WriteHeader(status int) {
	w.status = status
}

func (w *videoWriter) Write(chunk []byte) (int, error) {
	if w.status >= http.StatusBadRequest {
		return len(chunk), nil
	}
	if err := w.controller.SetWriteDeadline(time.Now().Add(videoStallTimeout)); err != nil {
		return 0, err
	}
	if !w.hasBody {
		w.hasBody = true
		w.ResponseWriter.WriteHeader(w.status)
	}
	return w.ResponseWriter.Write(chunk)
}
