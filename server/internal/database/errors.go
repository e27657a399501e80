package database

import (
	"errors"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"

	"chalkline/server/internal/apperror"
)

const (
	dataExceptionClass  = "22"
	uniqueViolationCode = "23505"
)

// TranslateError turns PostgreSQL's refusal of a value, such as a NUL character or a
// numeric overflow, into validation_failed, since a retry cannot succeed. It returns any
// other err unchanged.
func TranslateError(err error) error {
	if cause, ok := errors.AsType[*pgconn.PgError](err); ok && strings.HasPrefix(cause.Code, dataExceptionClass) {
		return apperror.New(apperror.ValidationFailed, "a value cannot be stored: %s", cause.Message)
	}
	return err
}

// IsUniqueViolation reports whether err is the violation of a unique constraint.
func IsUniqueViolation(err error) bool {
	cause, ok := errors.AsType[*pgconn.PgError](err)
	return ok && cause.Code == uniqueViolationCode
}
