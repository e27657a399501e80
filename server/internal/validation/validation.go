// Package validation checks and normalizes input values, and reports field errors.
package validation

import (
	"net/mail"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/shopspring/decimal"

	"chalkline/server/internal/apperror"
)

// NormalizeEmail returns the address in lower case without outer spaces.
func NormalizeEmail(field, value string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(value))
	if email == "" {
		return "", apperror.NewFieldError(field, apperror.RuleRequired, "%s is required", field)
	}
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || !strings.Contains(email[strings.LastIndex(email, "@"):], ".") {
		return "", apperror.NewFieldError(field, apperror.RuleInvalid, "%s %q is not an e-mail address", field, value)
	}
	return email, nil
}

// NormalizeRequiredText is NormalizeOptionalText for a value that must not be blank.
func NormalizeRequiredText(field, value string, maxLength int) (string, error) {
	text, err := NormalizeOptionalText(field, value, maxLength)
	if err != nil {
		return "", err
	}
	if text == nil {
		return "", apperror.NewFieldError(field, apperror.RuleRequired, "%s is required", field)
	}
	return *text, nil
}

// NormalizeOptionalText returns value without outer spaces, or nil if it is blank.
// maxLength counts characters.
func NormalizeOptionalText(field, value string, maxLength int) (*string, error) {
	text := strings.TrimSpace(value)
	if text == "" {
		return nil, nil
	}
	if !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
		return nil, apperror.NewFieldError(field, apperror.RuleInvalid, "%s contains NUL or invalid UTF-8", field)
	}
	if length := utf8.RuneCountInString(text); length > maxLength {
		return nil, apperror.NewFieldError(field, apperror.RuleTooLong,
			"%s has %d characters, more than %d", field, length, maxLength)
	}
	return &text, nil
}

// CheckTimeZone accepts an IANA time zone name.
func CheckTimeZone(field, name string) error {
	if _, err := time.LoadLocation(name); err != nil || name == "" || name == "Local" {
		return apperror.NewFieldError(field, apperror.RuleInvalid, "%s %q is not an IANA time zone", field, name)
	}
	return nil
}

// CheckDecimal accepts a value from minimum to maximum with at most decimalPlaces decimals.
func CheckDecimal(field string, value, minimum, maximum decimal.Decimal, decimalPlaces int32) error {
	switch {
	case value.LessThan(minimum):
		return apperror.NewFieldError(field, apperror.RuleTooSmall, "%s %s is less than %s", field, value, minimum)
	case value.GreaterThan(maximum):
		return apperror.NewFieldError(field, apperror.RuleTooLarge, "%s %s is more than %s", field, value, maximum)
	case !value.Equal(value.Truncate(decimalPlaces)):
		return apperror.NewFieldError(field, apperror.RuleTooPrecise,
			"%s %s has more than %d decimal places", field, value, decimalPlaces)
	}
	return nil
}
