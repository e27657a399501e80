package datasync

import (
	"encoding/json"
	"maps"
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/shopspring/decimal"

	"chalkline/server/api"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/validation"
)

// Dates outside these years are typing errors, and some cannot be stored or encoded as JSON.
const (
	minYear = 1970
	maxYear = 2999
)

var timeLayoutsByFormat = map[string]string{"date": time.DateOnly, "date-time": time.RFC3339Nano}

// entitySchema is an entity's pair of schemas in openapi.yaml.
type entitySchema struct {
	record   *openapi3.Schema
	writable *openapi3.Schema
}

func getEntitySchema(name string) entitySchema {
	schemas := api.GetSpec().Components.Schemas
	return entitySchema{record: schemas[name].Value, writable: schemas[name+"Fields"].Value}
}

func getFields(optional *map[string]any) map[string]any {
	if optional == nil {
		return nil
	}
	return *optional
}

// normalizeFields returns fields with each text in the form in which it is stored.
func (s entitySchema) normalizeFields(fields map[string]any) map[string]any {
	normalized := make(map[string]any, len(fields))
	for name, value := range fields {
		normalized[name] = s.normalizeValue(name, value)
	}
	return normalized
}

func (s entitySchema) normalizeValue(name string, value any) any {
	text, isText := value.(string)
	property := s.writable.Properties[name]
	if !isText || property == nil {
		return value
	}
	isContact := name == "email" || name == "phone"
	trimmed := strings.TrimSpace(text)
	switch {
	case isContact && trimmed == "":
		return nil
	case name == "email" || property.Value.Format == "uuid":
		return strings.ToLower(trimmed)
	case isContact || property.Value.MinLength > 0:
		return trimmed
	case property.Value.Format == "date-time":
		if instant, err := time.Parse(time.RFC3339Nano, text); err == nil {
			return instant.UTC().Truncate(time.Microsecond).Format(time.RFC3339Nano)
		}
	}
	return text
}

// checkFields validates normalized fields. PostgreSQL can store every value that passes.
func (s entitySchema) checkFields(fields map[string]any) error {
	names := slices.Sorted(maps.Keys(fields))
	for _, name := range names {
		if s.writable.Properties[name] == nil && s.record.Properties[name] != nil {
			return newReadOnlyError(name)
		}
	}
	if err := validation.CheckSchema(s.writable, fields); err != nil {
		return err
	}
	for _, name := range names {
		if err := checkValue(name, fields[name], s.writable.Properties[name].Value); err != nil {
			return err
		}
	}
	return nil
}

// checkValue applies the rules that JSON Schema cannot express.
func checkValue(name string, value any, schema *openapi3.Schema) error {
	switch value := value.(type) {
	case float64:
		if maxPlaces, ok := schema.Extensions["x-decimal-places"].(float64); ok && -decimal.NewFromFloat(value).Exponent() > int32(maxPlaces) {
			return apperror.NewFieldError(name, apperror.RuleTooPrecise, "%s %v has more than %v decimal places", name, value, maxPlaces)
		}
	case string:
		if strings.ContainsRune(value, 0) {
			return apperror.NewFieldError(name, apperror.RuleInvalid, "%s contains a NUL character", name)
		}
		if layout, isTime := timeLayoutsByFormat[schema.Format]; isTime {
			if parsed, err := time.Parse(layout, value); err != nil || parsed.Year() < minYear || parsed.Year() > maxYear {
				return apperror.NewFieldError(name, apperror.RuleInvalid, "%s %q is not a %s from %d to %d", name, value, schema.Format, minYear, maxYear)
			}
		}
	}
	return nil
}

func checkRequiredFields(fields map[string]any, requiredNames []string) error {
	for _, name := range requiredNames {
		if fields[name] == nil {
			return apperror.NewFieldError(name, apperror.RuleRequired, "%s is required", name)
		}
	}
	return nil
}

func checkImmutableFields(fields, storedFields map[string]any, immutableNames []string) error {
	for _, name := range immutableNames {
		if value, isSet := fields[name]; isSet && value != storedFields[name] {
			return newReadOnlyError(name)
		}
	}
	return nil
}

func newReadOnlyError(name string) error {
	return apperror.New(apperror.ReadOnlyField, "%s cannot be changed through sync", name).WithField(name, apperror.RuleReadOnly)
}

// findOverwrittenFields returns the fields whose stored value differs from both the value that the
// phone saw and its new one. A field without a base value is not reported.
func (s entitySchema) findOverwrittenFields(storedFields, baseFields, newFields map[string]any) []api.OverwrittenField {
	var overwritten []api.OverwrittenField
	for _, name := range slices.Sorted(maps.Keys(newFields)) {
		base, hasBase := baseFields[name]
		stored := s.normalizeValue(name, storedFields[name])
		if hasBase && !reflect.DeepEqual(stored, s.normalizeValue(name, base)) && !reflect.DeepEqual(stored, newFields[name]) {
			overwritten = append(overwritten, api.OverwrittenField{Field: name, PreviousValue: stored})
		}
	}
	return overwritten
}

// assignFields sets the fields of record that have the given JSON names.
func assignFields[Record any](record *Record, fields map[string]any) error {
	// record is a shallow copy of a stored record, and json.Unmarshal would write through the
	// pointers and slices that the two share.
	for structField, value := range reflect.ValueOf(record).Elem().Fields() {
		if _, isAssigned := fields[structField.Tag.Get("json")]; isAssigned {
			value.SetZero()
		}
	}
	return convertThroughJSON(fields, record)
}

// encodeFields returns the fields of record as a phone receives them.
func encodeFields(record any) (map[string]any, error) {
	var fields map[string]any
	err := convertThroughJSON(record, &fields)
	return fields, err
}

func convertThroughJSON(source, target any) error {
	encoded, err := json.Marshal(source)
	if err != nil {
		return err
	}
	return json.Unmarshal(encoded, target)
}
