package httpapi

import (
	"io"

	"github.com/labstack/echo/v5"

	"roadseal/server/internal/upload"
)

// drainBody reads the rest of a body that was refused or not needed, before the response is sent.
// A client that is still sending would otherwise see a reset connection instead of the response.
func drainBody(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		request := c.Request()
		if request.ContentLength == 0 || request.ContentLength > upload.BlockSizeBytes || request.Header.Get("Expect") != "" {
			return next(c)
		}
		response, err := echo.UnwrapResponse(c.Response())
		if err != nil {
			return err
		}
		body := request.Body
		response.Before(func() {
			// The response is the same whether or not the rest arrives.
			_, _ = io.CopyN(io.Discard, body, upload.BlockSizeBytes)
		})
		return next(c)
	}
}
