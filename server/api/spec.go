// Package api holds the OpenAPI contract and the server interface generated from it.
package api

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var specYAML []byte

// GetSpec returns the parsed openapi.yaml. Callers share the value and must not modify it.
var GetSpec = sync.OnceValue(func() *openapi3.T {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewRegexpFormatValidator(uuidPattern))
	spec, err := openapi3.NewLoader().LoadFromData(specYAML)
	if err != nil {
		panic("load the embedded openapi.yaml: " + err.Error())
	}
	return spec
})

const uuidPattern = `^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$`
