package httpapi

import (
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/labstack/echo/v5"

	"roadseal/server/api"
	"roadseal/server/internal/database"
	"roadseal/server/internal/problem"
)

var statusByCode = map[api.ProblemCode]int{
	api.ProblemCodeInvalidRequest:          http.StatusBadRequest,
	api.ProblemCodeInvalidResetCode:        http.StatusBadRequest,
	api.ProblemCodeUnauthorized:            http.StatusUnauthorized,
	api.ProblemCodeInvalidCredentials:      http.StatusUnauthorized,
	api.ProblemCodeNotFound:                http.StatusNotFound,
	api.ProblemCodeShareNotFound:           http.StatusNotFound,
	api.ProblemCodeMethodNotAllowed:        http.StatusMethodNotAllowed,
	api.ProblemCodeRequestTimeout:          http.StatusRequestTimeout,
	api.ProblemCodeEmailAlreadyRegistered:  http.StatusConflict,
	api.ProblemCodeUploadConflict:          http.StatusConflict,
	api.ProblemCodeUploadIncomplete:        http.StatusConflict,
	api.ProblemCodeBlockOutOfOrder:         http.StatusConflict,
	api.ProblemCodeHashMismatch:            http.StatusConflict,
	api.ProblemCodeChainGap:                http.StatusConflict,
	api.ProblemCodeChainFork:               http.StatusConflict,
	api.ProblemCodeShareLinksMissing:       http.StatusConflict,
	api.ProblemCodeShareMetadataMissing:    http.StatusConflict,
	api.ProblemCodeShareUploadsPending:     http.StatusConflict,
	api.ProblemCodeShareHasNoVideo:         http.StatusConflict,
	api.ProblemCodeSegmentDeleted:          http.StatusGone,
	api.ProblemCodeShareRevoked:            http.StatusGone,
	api.ProblemCodeShareExpired:            http.StatusGone,
	api.ProblemCodeRequestTooLarge:         http.StatusRequestEntityTooLarge,
	api.ProblemCodeUnsupportedMediaType:    http.StatusUnsupportedMediaType,
	api.ProblemCodeLinkHashMismatch:        http.StatusUnprocessableEntity,
	api.ProblemCodeGpsDigestMismatch:       http.StatusUnprocessableEntity,
	api.ProblemCodeRateLimited:             http.StatusTooManyRequests,
	api.ProblemCodeInternalError:           http.StatusInternalServerError,
	api.ProblemCodeServiceUnavailable:      http.StatusServiceUnavailable,
	api.ProblemCodeGoogleSignInUnavailable: http.StatusServiceUnavailable,
	api.ProblemCodeQuotaExceeded:           http.StatusInsufficientStorage,
}

var errDatabaseUnavailable = problem.New(api.ProblemCodeServiceUnavailable, "the database does not answer")

// classifyError returns the status and the problem that the client is told about.
func classifyError(err error) (int, *problem.Error) {
	status := echo.StatusCode(err)
	refusal, isRefusal := errors.AsType[*problem.Error](err)
	if !isRefusal {
		refusal = toProblem(status, err)
	}
	if status == 0 {
		status = statusByCode[refusal.Code]
	}
	return status, refusal
}

// toProblem converts an error of Echo, which has a status, or an internal one, which has none.
func toProblem(status int, err error) *problem.Error {
	typeError, isTypeError := errors.AsType[*json.UnmarshalTypeError](err)
	switch {
	case status == http.StatusNotFound:
		return problem.New(api.ProblemCodeNotFound, "no route matches the path")
	case status == http.StatusMethodNotAllowed:
		return problem.New(api.ProblemCodeMethodNotAllowed, "the path does not accept the method")
	// JSON Schema counts 1.0 and 1e3 as integers, and encoding/json does not.
	case status == http.StatusBadRequest && isTypeError:
		return problem.NewInvalidField(typeError.Field, "expected %s, received %s", typeError.Type, typeError.Value)
	case status >= http.StatusBadRequest && status < http.StatusInternalServerError:
		return problem.New(api.ProblemCodeInvalidRequest, "%v", err)
	case database.IsUnreachable(err):
		return errDatabaseUnavailable
	default:
		return problem.New(api.ProblemCodeInternalError, "the server log has the cause, under the X-Request-Id of this response")
	}
}

func writeProblem(c *echo.Context, err error) {
	if response, unwrapErr := echo.UnwrapResponse(c.Response()); unwrapErr == nil && response.Committed {
		return
	}
	status, refusal := classifyError(err)
	body := api.Problem{Status: status, Title: http.StatusText(status), Code: refusal.Code, Detail: refusal.Detail, Head: refusal.Head}
	if refusal.Field != "" {
		body.Field = &refusal.Field
	}
	header := c.Response().Header()
	header.Set(echo.HeaderContentType, "application/problem+json")
	if status == http.StatusUnauthorized {
		header.Set(echo.HeaderWWWAuthenticate, "Bearer")
	}
	if refusal.RetryAfter > 0 {
		header.Set(echo.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(refusal.RetryAfter.Seconds()))))
	}
	if err := c.JSON(status, body); err != nil {
		c.Logger().Warn("problem response failed", "error", err)
	}
}
