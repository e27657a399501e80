package validation

import (
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"chalkline/server/internal/apperror"
)

const maxReportedViolations = 20

var rulesByKeyword = map[string]apperror.Rule{
	"required":  apperror.RuleRequired,
	"nullable":  apperror.RuleRequired,
	"minLength": apperror.RuleRequired,
	"minItems":  apperror.RuleRequired,
	"maxLength": apperror.RuleTooLong,
	"maxItems":  apperror.RuleTooLong,
	"minimum":   apperror.RuleTooSmall,
	"maximum":   apperror.RuleTooLarge,
}

// CheckSchema validates a decoded JSON value against a schema of openapi.yaml. Its
// validation_failed error names each field that breaks a rule.
func CheckSchema(schema *openapi3.Schema, value any) error {
	err := schema.VisitJSON(value, openapi3.MultiErrors())
	if err == nil {
		return nil
	}
	refusal := &apperror.Error{Code: apperror.ValidationFailed}
	var messages []string
	violations := flattenErrors(err)
	for _, violation := range violations[:min(len(violations), maxReportedViolations)] {
		schemaError, ok := errors.AsType[*openapi3.SchemaError](violation)
		if !ok {
			messages = append(messages, violation.Error())
			continue
		}
		field := strings.Join(schemaError.JSONPointer(), ".")
		if field == "" {
			messages = append(messages, schemaError.Reason)
			continue
		}
		rule, ok := rulesByKeyword[schemaError.SchemaField]
		if !ok {
			rule = apperror.RuleInvalid
		}
		refusal = refusal.WithField(field, rule)
		messages = append(messages, fmt.Sprintf("%s: %s", field, schemaError.Reason))
	}
	refusal.Message = strings.Join(messages, "; ")
	return refusal
}

func flattenErrors(err error) []error {
	group, ok := err.(openapi3.MultiError) //nolint:errorlint // A SchemaError wraps groups too, and must stay whole.
	if !ok {
		return []error{err}
	}
	var flattened []error
	for _, member := range group {
		flattened = append(flattened, flattenErrors(member)...)
	}
	return flattened
}
