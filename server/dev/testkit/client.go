package testkit

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/api"
	"chalkline/server/dev/sqlcount"
	"chalkline/server/internal/apperror"
)

// JSON is a request body.
type JSON = map[string]any

var (
	httpClient = &http.Client{
		// Without idle connections, a restarted instance gets no request on a closed one.
		// DisableKeepAlives would also send "Connection: close", on which the server resets a
		// connection with an unread body, at times before its 413 has been read.
		Transport:     &http.Transport{MaxIdleConnsPerHost: -1},
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	getSpecRouter = sync.OnceValues(func() (routers.Router, error) { return legacy.NewRouter(api.GetSpec()) })
)

// Client calls an instance over HTTP. It follows no redirect, and fails the test if a JSON
// response of an API operation does not match openapi.yaml.
type Client struct {
	Token string
	kit   *Kit
}

// NewClient returns a Client with the given session token, or without one for "".
func (k *Kit) NewClient(token string) *Client { return &Client{Token: token, kit: k} }

// Get sends a GET request. Here and below, target is a path or a whole URL.
func (c *Client) Get(target string) *Response { return c.SendJSON(http.MethodGet, target, nil) }

// Post sends a POST request with body as JSON, or without a body for nil.
func (c *Client) Post(target string, body any) *Response {
	return c.SendJSON(http.MethodPost, target, body)
}

// Put sends a PUT request with body as JSON.
func (c *Client) Put(target string, body any) *Response {
	return c.SendJSON(http.MethodPut, target, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(target string) *Response { return c.SendJSON(http.MethodDelete, target, nil) }

// PostForm submits fields as a browser does.
func (c *Client) PostForm(target string, fields url.Values) *Response {
	return c.Send(http.MethodPost, target, "application/x-www-form-urlencoded", []byte(fields.Encode()))
}

// SendJSON sends a request with body as JSON, or without a body for nil.
func (c *Client) SendJSON(method, target string, body any) *Response {
	if body == nil {
		return c.Send(method, target, "", nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.kit.t, err)
	return c.Send(method, target, "application/json", encoded)
}

// SendFile sends a multipart form with fields and one file.
func (c *Client) SendFile(method, target, fileField string, content []byte, fields map[string]string) *Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(c.kit.t, form.WriteField(name, value))
	}
	file, err := form.CreateFormFile(fileField, "upload")
	require.NoError(c.kit.t, err)
	_, err = file.Write(content)
	require.NoError(c.kit.t, err)
	require.NoError(c.kit.t, form.Close())
	return c.Send(method, target, form.FormDataContentType(), body.Bytes())
}

// Send sends a request with a raw body.
func (c *Client) Send(method, target, contentType string, body []byte) *Response {
	if strings.HasPrefix(target, "/") {
		target = c.kit.URL + target
	}
	request, err := http.NewRequestWithContext(c.kit.t.Context(), method, target, bytes.NewReader(body))
	require.NoError(c.kit.t, err)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	return c.Do(request)
}

// Do sends request with the client's token.
func (c *Client) Do(request *http.Request) *Response {
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	received, err := httpClient.Do(request)
	require.NoError(c.kit.t, err)
	defer received.Body.Close()
	body, err := io.ReadAll(received.Body)
	require.NoError(c.kit.t, err)

	response := &Response{Status: received.StatusCode, Header: received.Header, Body: body, kit: c.kit}
	response.checkAgainstSpec(request)
	return response
}

// Response is a response that has been read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	kit    *Kit
}

// RequireStatus fails the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) *Response {
	r.kit.t.Helper()
	require.Equal(r.kit.t, expected, r.Status, "body: %s", r.Body)
	return r
}

// RequireError fails the test unless the response is a refusal with the expected code.
func (r *Response) RequireError(expected apperror.Code) apperror.Error {
	r.kit.t.Helper()
	var refusal apperror.Error
	require.NoError(r.kit.t, json.Unmarshal(r.RequireStatus(expected.HTTPStatus()).Body, &refusal))
	require.Equal(r.kit.t, expected, refusal.Code, refusal.Message)
	return refusal
}

// GetStatementCount returns how many SQL statements the request ran.
func (r *Response) GetStatementCount() int {
	count, err := strconv.Atoi(r.Header.Get(sqlcount.Header))
	require.NoError(r.kit.t, err)
	return count
}

// Decode returns the JSON body of a response, and fails the test unless its status is 2xx.
func Decode[Body any](response *Response) Body {
	t := response.kit.t
	t.Helper()
	require.Less(t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

func (r *Response) checkAgainstSpec(request *http.Request) {
	router, err := getSpecRouter()
	require.NoError(r.kit.t, err)
	route, _, err := router.FindRoute(request)
	if err != nil {
		return // The client's pages and the webhook are not in the file.
	}
	assert.NoError(r.kit.t, openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: !strings.Contains(r.Header.Get("Content-Type"), "json")},
	}), "%s %s", request.Method, route.Path)
}
