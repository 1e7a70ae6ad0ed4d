package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"mime"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/labstack/echo/v5"

	"roadseal/server/api"
	"roadseal/server/internal/problem"
	"roadseal/server/internal/timestamp"
)

const maxJSONBytes = 1 << 20

var errJSONTooLarge = problem.NewForField(api.ProblemCodeRequestTooLarge, "body", "expected at most %d bytes", maxJSONBytes)

var validationOptions = &openapi3filter.Options{
	SkipSettingDefaults: true,
	// Handlers bind the value that was validated. Decoding again would match names without regard to
	// case, and let an unchecked "SIZEBYTES" replace the checked "sizeBytes".
	KeepValidatedValue: true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidator("timestamp", openapi3.NewCallbackValidator(func(text string) error {
			_, err := timestamp.Parse(text)
			return err
		})),
	},
}

// newValidator checks the operation's parameters and JSON body against the OpenAPI file. It does
// not use openapi3filter.ValidateRequest, which would buffer a block's body in memory.
func newValidator(path *openapi3.PathItem, operation *openapi3.Operation) echo.MiddlewareFunc {
	parameters := slices.Concat(path.Parameters, operation.Parameters)
	hasJSONBody := operation.RequestBody != nil && operation.RequestBody.Value.Content[echo.MIMEApplicationJSON] != nil
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			input := &openapi3filter.RequestValidationInput{Request: c.Request(), PathParams: map[string]string{}, Options: validationOptions}
			for _, pathValue := range c.PathValues() {
				input.PathParams[pathValue.Name] = pathValue.Value
			}
			for _, parameter := range parameters {
				if parameter.Value.In == openapi3.ParameterInQuery && len(c.QueryParams()[parameter.Value.Name]) > 1 {
					return problem.NewInvalidField(parameter.Value.Name, "expected at most one value")
				}
				if err := openapi3filter.ValidateParameter(c.Request().Context(), input, parameter.Value); err != nil {
					return toFieldError(parameter.Value.Name, err)
				}
			}
			if hasJSONBody {
				if err := validateJSONBody(c, input, operation.RequestBody.Value); err != nil {
					return err
				}
			}
			return next(c)
		}
	}
}

func validateJSONBody(c *echo.Context, input *openapi3filter.RequestValidationInput, body *openapi3.RequestBody) error {
	request := c.Request()
	if request.ContentLength > maxJSONBytes {
		return errJSONTooLarge
	}
	if request.ContentLength != 0 {
		mediaType, _, err := mime.ParseMediaType(request.Header.Get(echo.HeaderContentType))
		if err != nil || mediaType != echo.MIMEApplicationJSON {
			return problem.NewForField(api.ProblemCodeUnsupportedMediaType, echo.HeaderContentType, "expected %s", echo.MIMEApplicationJSON)
		}
		request.Header.Set(echo.HeaderContentType, mediaType)
	}
	content, err := io.ReadAll(http.MaxBytesReader(c.Response(), request.Body, maxJSONBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return errJSONTooLarge
	}
	if err != nil {
		return problem.NewBodyReadError(err)
	}
	// The validator's decoder stops after the first value and ignores what follows.
	if !json.Valid(content) {
		return problem.NewInvalidField("body", "expected exactly one JSON value")
	}
	request.Body = io.NopCloser(bytes.NewReader(content))
	if err := openapi3filter.ValidateRequestBody(request.Context(), input, body); err != nil {
		return toFieldError("body", err)
	}
	return nil
}

func toFieldError(field string, err error) error {
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if !isSchemaError {
		return problem.NewInvalidField(field, "%v", err)
	}
	if pointer := schemaError.JSONPointer(); len(pointer) > 0 {
		field = strings.Join(pointer, ".")
	}
	return problem.NewInvalidField(field, "%s", schemaError.Reason)
}
