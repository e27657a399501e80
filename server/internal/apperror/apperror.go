// Package apperror defines the coded errors that the API returns.
package apperror

import (
	"errors"
	"fmt"
	"time"
)

// Rule names the constraint that a field broke.
type Rule string

// Values of Rule.
const (
	RuleRequired   Rule = "required"
	RuleInvalid    Rule = "invalid"
	RuleTooLong    Rule = "too_long"
	RuleTooSmall   Rule = "too_small"
	RuleTooLarge   Rule = "too_large"
	RuleTooPrecise Rule = "too_precise"
	RuleReadOnly   Rule = "read_only"
)

// Error is a refusal whose message may be shown to the caller. Its JSON form is the Error
// schema of openapi.yaml.
type Error struct {
	Code    Code            `json:"code"`
	Message string          `json:"message"`
	Fields  map[string]Rule `json:"fields,omitempty"`
	// RetryAfter becomes the Retry-After header when it is positive.
	RetryAfter time.Duration `json:"-"`
}

func (e *Error) Error() string { return string(e.Code) + ": " + e.Message }

// New returns an Error with a formatted message.
func New(code Code, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewFieldError returns a validation_failed Error for one field.
func NewFieldError(field string, rule Rule, format string, args ...any) *Error {
	return New(ValidationFailed, format, args...).WithField(field, rule)
}

// WithField records that field broke rule, and returns e.
func (e *Error) WithField(field string, rule Rule) *Error {
	if e.Fields == nil {
		e.Fields = map[string]Rule{}
	}
	e.Fields[field] = rule
	return e
}

// HasCode reports whether err wraps an Error with the given code.
func HasCode(err error, code Code) bool {
	coded, ok := errors.AsType[*Error](err)
	return ok && coded.Code == code
}
