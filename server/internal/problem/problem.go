// Package problem defines the errors that services report to clients. Any other error is internal,
// and its text is only logged.
package problem

import (
	"errors"
	"fmt"
	"os"
	"time"

	"roadseal/server/api"
)

// Error is a refusal with a stable code.
type Error struct {
	Code       api.ProblemCode
	Detail     string
	Field      string
	Head       *api.ChainHead
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

// New returns an error with the code and a formatted detail.
func New(code api.ProblemCode, format string, args ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, args...)}
}

// NewForField returns an error that names the input that caused it.
func NewForField(code api.ProblemCode, field, format string, args ...any) *Error {
	return &Error{Code: code, Field: field, Detail: field + ": " + fmt.Sprintf(format, args...)}
}

// NewInvalidField returns an invalid_request error for the field.
func NewInvalidField(field, format string, args ...any) *Error {
	return NewForField(api.ProblemCodeInvalidRequest, field, format, args...)
}

// NewBodyReadError returns the error for a request body that stopped arriving.
func NewBodyReadError(cause error) *Error {
	if errors.Is(cause, os.ErrDeadlineExceeded) {
		return NewForField(api.ProblemCodeRequestTimeout, "body", "not received before the deadline")
	}
	return NewInvalidField("body", "read failed: %v", cause)
}
