// Package model defines the stored records. Their JSON form is the one in openapi.yaml.
package model

import "github.com/shopspring/decimal"

func init() {
	// The API carries amounts as JSON numbers.
	decimal.MarshalJSONWithoutQuotes = true
}
