package httpapi

import (
	"context"
	"net/http"
	"net/netip"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/labstack/echo/v5"

	"roadseal/server/internal/account"
	"roadseal/server/internal/ratelimit"
	"roadseal/server/internal/share"
)

// One IPv6 subscriber holds at least a /64.
const ipv6SubscriberBits = 64

// Generous, because many drivers share one carrier address.
var addressRule = ratelimit.Rule{Name: "credential requests per address", Limit: 300, Window: time.Minute}

type callerKey struct{}

// caller is what the generated handler signatures leave out: who asks, and the raw request.
type caller struct {
	request  *http.Request
	clientIP string
	token    string
	user     account.User
	share    share.Share
}

func getCaller(ctx context.Context) *caller {
	return ctx.Value(callerKey{}).(*caller)
}

func getUserID(ctx context.Context) string {
	return getCaller(ctx).user.ID
}

// newAuthenticator enforces the operation's security scheme. An operation that names none needs a session.
func (h handler) newAuthenticator(operation *openapi3.Operation) echo.MiddlewareFunc {
	isPublic := operation.Security != nil && len(*operation.Security) == 0
	usesShareToken := false
	if operation.Security != nil && !isPublic {
		_, usesShareToken = (*operation.Security)[0]["shareToken"]
	}
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			ctx := c.Request().Context()
			current := &caller{request: c.Request(), token: getBearerToken(c.Request())}
			var err error
			switch {
			case isPublic:
				current.clientIP = c.RealIP()
			case current.token == "":
				err = account.ErrUnauthorized
			case usesShareToken:
				current.share, err = h.Shares.Authenticate(ctx, current.token)
			default:
				current.user, err = h.Accounts.Authenticate(ctx, current.token)
			}
			if err != nil {
				return err
			}
			// An account whose deletion was interrupted can only repeat the deletion.
			if current.user.DeletionStartedAt != nil && operation.OperationID != "deleteAccount" {
				return account.ErrUnauthorized
			}
			c.SetRequest(c.Request().WithContext(context.WithValue(ctx, callerKey{}, current)))
			return next(c)
		}
	}
}

func getBearerToken(request *http.Request) string {
	scheme, token, _ := strings.Cut(request.Header.Get(echo.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}

func (h handler) countAddressAttempt(ctx context.Context) error {
	subject := getCaller(ctx).clientIP
	if address, err := netip.ParseAddr(subject); err == nil && address.Unmap().Is6() {
		subject = netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return h.Limiter.CountAttempt(ctx, addressRule, subject)
}
