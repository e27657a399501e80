package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"mime"
	"mime/multipart"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/labstack/echo/v4"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/media"
	"chalkline/server/internal/validation"
)

const (
	maxJSONBytes = 2 << 20
	// maxMultipartBytes leaves room for the part headers, so that the file's own limit applies first.
	maxMultipartBytes = max(media.MaxImageBytes, media.MaxAudioBytes, media.MaxPDFBytes) + 1<<20
)

// newRequestCheck returns the middleware that checks the query and the body against the
// operation. A multipart body is only limited in size, so that handlers can stream it.
func newRequestCheck(operation *openapi3.Operation) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			if err := checkQuery(c.Request(), operation.Parameters); err != nil {
				return err
			}
			if operation.RequestBody != nil {
				if err := checkBody(c, operation.RequestBody.Value.Content); err != nil {
					return err
				}
			}
			return next(c)
		}
	}
}

func checkQuery(request *http.Request, parameters openapi3.Parameters) error {
	for _, reference := range parameters {
		parameter, input := reference.Value, &openapi3filter.RequestValidationInput{Request: request}
		if parameter.In == openapi3.ParameterInQuery && openapi3filter.ValidateParameter(request.Context(), input, parameter) != nil {
			return apperror.NewFieldError(parameter.Name, apperror.RuleInvalid,
				"query parameter %s is %q, which its schema does not allow", parameter.Name, request.URL.Query().Get(parameter.Name))
		}
	}
	return nil
}

func checkBody(c echo.Context, content openapi3.Content) error {
	request := c.Request()
	mediaType, limit := echo.MIMEApplicationJSON, int64(maxJSONBytes)
	if content[mediaType] == nil {
		mediaType, limit = echo.MIMEMultipartForm, maxMultipartBytes
	}
	contentType := request.Header.Get(echo.HeaderContentType)
	receivedType, parameters, err := mime.ParseMediaType(contentType)
	if err != nil || receivedType != mediaType {
		return apperror.New(apperror.InvalidRequest, "Content-Type is %q, expected %s", contentType, mediaType)
	}
	if request.ContentLength > limit {
		return &http.MaxBytesError{Limit: limit}
	}
	request.Body = http.MaxBytesReader(c.Response().Writer, request.Body, limit)

	if mediaType == echo.MIMEMultipartForm {
		if parameters["boundary"] == "" {
			return apperror.New(apperror.InvalidRequest, "Content-Type %q has no boundary", contentType)
		}
		return nil
	}
	body, err := io.ReadAll(request.Body)
	if err != nil {
		return wrapBodyError(err)
	}
	var decoded any
	if err := json.Unmarshal(body, &decoded); err != nil {
		return apperror.New(apperror.InvalidRequest, "the body is not valid JSON: %v", err)
	}
	request.Body = io.NopCloser(bytes.NewReader(body))
	return validation.CheckSchema(content[mediaType].Schema.Value, decoded)
}

// readFilePart returns the content of the part named "file", as a stream.
func readFilePart(form *multipart.Reader) (io.Reader, error) {
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, apperror.NewFieldError("file", apperror.RuleRequired, "the form has no part named file")
		}
		if err != nil {
			return nil, wrapBodyError(err)
		}
		if part.FormName() == "file" {
			return part, nil
		}
	}
}

// wrapBodyError reports err as the caller's fault. An exceeded size limit keeps its own code.
func wrapBodyError(err error) error {
	return fmt.Errorf("%w: %w", apperror.New(apperror.InvalidRequest, "the body cannot be read: %v", err), err)
}

// getValueOrZero returns the value of an optional field, or the zero value without one.
func getValueOrZero[Value any](optional *Value) (value Value) {
	if optional != nil {
		value = *optional
	}
	return value
}
