package assistant

import (
	"encoding/json"
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"

	"chalkline/server/internal/model"
)

// Output is what a Drafter must return. output_schema.json describes the same shape to the model.
type Output struct {
	ScopeParagraphs []string     `json:"scopeParagraphs" validate:"min=1,dive,notblank,nonul"`
	LineItems       []OutputLine `json:"lineItems" validate:"min=1,max=500,dive"`
}

// OutputLine is a line item before its quantity and price are checked.
type OutputLine struct {
	Description string     `json:"description" validate:"notblank,nonul,max=6000"`
	Category    string     `json:"category" validate:"nonul,max=200"`
	Unit        model.Unit `json:"unit" validate:"oneof=ea sqft lf hr sqyd"`
	// Qty excludes waste. It may be 0 when MeasurementIDs give the quantity.
	Qty            float64  `json:"qty" validate:"gte=0"`
	UnitPrice      float64  `json:"unitPrice" validate:"gte=0,lte=99999999.99"`
	PriceItemID    string   `json:"priceItemId"`
	MeasurementIDs []string `json:"measurementIds"`
	WastePct       float64  `json:"wastePct" validate:"gte=0,lte=100"`
	AIUnsure       bool     `json:"aiUnsure"`
	UnsureReason   string   `json:"unsureReason" validate:"nonul,max=300"`
}

var outputValidator = newOutputValidator()

func newOutputValidator() *validator.Validate {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(func(field reflect.StructField) string { return field.Tag.Get("json") })
	// PostgreSQL cannot store NUL in text.
	validate.RegisterAlias("nonul", "excludes=\x00")
	if err := validate.RegisterValidation("notblank", validators.NotBlank); err != nil {
		panic(err)
	}
	return validate
}

// parseOutput decodes and validates the text of a Drafter. Its error is written for the model to
// correct. Text around the JSON object, such as a Markdown fence, is ignored.
func parseOutput(text string) (Output, error) {
	var output Output
	start := strings.Index(text, "{")
	if start < 0 {
		return output, errors.New("the output holds no JSON object")
	}
	if err := json.NewDecoder(strings.NewReader(text[start:])).Decode(&output); err != nil {
		return output, fmt.Errorf("the output is not JSON that matches the schema: %w", err)
	}
	violations, _ := errors.AsType[validator.ValidationErrors](outputValidator.Struct(output))
	var problems []error
	for _, violation := range violations {
		field := strings.TrimPrefix(violation.Namespace(), "Output.")
		problems = append(problems, fmt.Errorf("%s breaks the rule %q", field, strings.TrimSpace(violation.Tag()+" "+violation.Param())))
	}
	return output, errors.Join(problems...)
}
