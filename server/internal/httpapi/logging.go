package httpapi

import (
	"log/slog"
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
)

// assignRequestID replaces any id that the client sent, which Echo would copy into the log.
func assignRequestID(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		c.Request().Header.Del(echo.HeaderXRequestID)
		c.Response().Header().Set(echo.HeaderXRequestID, uuid.NewString())
		return next(c)
	}
}

// The log has the route's pattern, never a URL, a header or a body, which can hold secrets.
func newRequestLogger(logger *slog.Logger) echo.MiddlewareFunc {
	return middleware.RequestLoggerWithConfig(middleware.RequestLoggerConfig{
		HandleError:  true,
		LogRequestID: true,
		LogMethod:    true,
		LogRoutePath: true,
		LogStatus:    true,
		LogLatency:   true,
		LogValuesFunc: func(c *echo.Context, values middleware.RequestLoggerValues) error {
			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("request_id", values.RequestID),
				slog.String("method", values.Method),
				slog.String("route", values.RoutePath),
				slog.Int("status", values.Status),
				slog.Int64("duration_ms", values.Latency.Milliseconds()),
			}
			if values.Error != nil {
				status, refusal := classifyError(values.Error)
				attributes = append(attributes, slog.String("code", string(refusal.Code)))
				// The detail of a 4xx can quote the request.
				if status >= http.StatusInternalServerError {
					level = slog.LevelError
					attributes = append(attributes, slog.String("error", values.Error.Error()))
				}
			}
			logger.LogAttrs(c.Request().Context(), level, "request", attributes...)
			return nil
		},
	})
}
