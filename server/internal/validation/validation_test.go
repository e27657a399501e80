package validation_test

import (
	"errors"
	"strings"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/api"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/validation"
)

func TestNormalizeEmailIgnoresLetterCaseAndOuterSpaces(t *testing.T) {
	email, err := validation.NormalizeEmail("email", " Sam.O'Neil+Jobs@Alder.example\n")

	require.NoError(t, err)
	assert.Equal(t, "sam.o'neil+jobs@alder.example", email)
}

func TestNormalizeEmailRefusesAnythingButOneBareAddress(t *testing.T) {
	for _, value := range []string{"", "sam", "sam@alder", "sam @alder.example", "Sam <sam@alder.example>", "a@b.example, c@d.example", "a@b.example\nBcc: c@d.example"} {
		_, err := validation.NormalizeEmail("email", value)
		assert.True(t, apperror.HasCode(err, apperror.ValidationFailed), value)
	}
}

func TestCheckDecimalDoesNotCountTrailingZeros(t *testing.T) {
	assert.NoError(t, validation.CheckDecimal("qty", decimal.RequireFromString("0.50000"), decimal.Zero, decimal.NewFromInt(1), 2))
}

func TestCheckSchemaNamesEveryInvalidField(t *testing.T) {
	schema := api.GetSpec().Components.Schemas["BusinessInput"].Value

	err := validation.CheckSchema(schema, map[string]any{"name": strings.Repeat("a", 201), "phone": true})

	refusal, ok := errors.AsType[*apperror.Error](err)
	require.True(t, ok)
	assert.Equal(t, map[string]apperror.Rule{
		"name": apperror.RuleTooLong, "phone": apperror.RuleInvalid, "timeZone": apperror.RuleRequired,
	}, refusal.Fields)
}
