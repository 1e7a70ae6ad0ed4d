// Package httpapi serves the OpenAPI contract with Echo. It holds routes, middleware and the
// mapping of errors to responses, and no SQL.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"roadseal/server/api"
	"roadseal/server/api/apiserver"
	"roadseal/server/internal/account"
	"roadseal/server/internal/announcement"
	"roadseal/server/internal/chain"
	"roadseal/server/internal/config"
	"roadseal/server/internal/ratelimit"
	"roadseal/server/internal/segment"
	"roadseal/server/internal/share"
	"roadseal/server/internal/upload"
)

const corsMaxAgeSeconds = 3600

// Services are what the routes call.
type Services struct {
	Accounts      *account.Service
	Uploads       *upload.Service
	Chains        *chain.Service
	Segments      *segment.Service
	Shares        *share.Service
	Announcements *announcement.Service
	Limiter       *ratelimit.Limiter
	PingDatabase  func(context.Context) error
}

// handler implements apiserver.StrictServerInterface.
type handler struct {
	Services
}

// NewRouter returns the handler of every route.
func NewRouter(services Services, settings config.Server, logger *slog.Logger) (http.Handler, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	router := echo.New()
	router.Logger = logger
	router.HTTPErrorHandler = writeProblem
	router.IPExtractor = newIPExtractor(settings.TrustedProxies)
	router.Use(assignRequestID, newRequestLogger(logger), middleware.Recover(), setSecurityHeaders)
	if len(settings.CORSOrigins) > 0 {
		cors, err := newCORSMiddleware(settings.CORSOrigins)
		if err != nil {
			return nil, fmt.Errorf("CORS_ORIGINS: %w", err)
		}
		router.Use(cors)
	}

	routes := handler{Services: services}
	operationMiddlewares := map[string][]echo.MiddlewareFunc{}
	for _, path := range document.Paths.Map() {
		for _, operation := range path.Operations() {
			operationMiddlewares[operation.OperationID] = []echo.MiddlewareFunc{
				drainBody, routes.newAuthenticator(operation), newValidator(path, operation),
			}
		}
	}
	apiserver.RegisterHandlersWithOptions(router, apiserver.NewStrictHandler(routes, nil),
		apiserver.RegisterHandlersOptions{OperationMiddlewares: operationMiddlewares})
	if settings.VerifierDirectory != "" {
		if err := registerVerifier(router, settings.VerifierDirectory); err != nil {
			return nil, fmt.Errorf("VERIFIER_DIRECTORY: %w", err)
		}
	}
	return router, nil
}

// Echo trusts private and loopback addresses unless told otherwise.
func newIPExtractor(trustedProxies config.Networks) echo.IPExtractor {
	if len(trustedProxies) == 0 {
		return echo.ExtractIPDirect()
	}
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, network := range trustedProxies {
		ipRange := net.IPNet{IP: network.Addr().AsSlice(), Mask: net.CIDRMask(network.Bits(), network.Addr().BitLen())}
		options = append(options, echo.TrustIPRange(&ipRange))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

func newCORSMiddleware(origins []string) (echo.MiddlewareFunc, error) {
	return middleware.CORSConfig{
		AllowOrigins:  origins,
		AllowHeaders:  []string{"Authorization", "Content-Type", "Accept-Language", "Range"},
		ExposeHeaders: []string{"Retry-After", "Content-Range", "ETag", echo.HeaderXRequestID},
		MaxAge:        corsMaxAgeSeconds,
	}.ToMiddleware()
}
