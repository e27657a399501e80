package assistant_test

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/internal/assistant"
)

// modelServer answers each request with its next handler, and repeats the last one.
type modelServer struct {
	endpoint assistant.Endpoint
	mutex    sync.Mutex
	requests []*http.Request
}

func startModelServer(t *testing.T, handlers ...http.HandlerFunc) *modelServer {
	t.Helper()
	server := &modelServer{}
	httpServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		recorded := request.Clone(context.Background())
		recorded.Body = io.NopCloser(bytes.NewReader(body))
		server.mutex.Lock()
		handler := handlers[min(len(server.requests), len(handlers)-1)]
		server.requests = append(server.requests, recorded)
		server.mutex.Unlock()
		handler(writer, request)
	}))
	t.Cleanup(httpServer.Close)
	server.endpoint = assistant.Endpoint{
		URL: httpServer.URL + "/v1", Model: "test-model", APIKey: "test-key", Timeout: time.Minute, RetryDelay: time.Millisecond,
	}
	return server
}

func (s *modelServer) getRequests() []*http.Request {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.requests
}

func (s *modelServer) readRequestBody(t *testing.T, index int) string {
	t.Helper()
	body, err := io.ReadAll(s.getRequests()[index].Body)
	require.NoError(t, err)
	return string(body)
}

func (s *modelServer) draftEstimate(t *testing.T, request assistant.DraftRequest) (string, error) {
	return assistant.NewChatClient(s.endpoint).DraftEstimate(t.Context(), request)
}

func (s *modelServer) transcribe(t *testing.T) (string, error) {
	recording := assistant.Recording{FileName: "note.m4a", Content: strings.NewReader("audio")}
	return assistant.NewTranscriptionClient(s.endpoint).Transcribe(t.Context(), recording)
}

func respondWith(statusCode int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(statusCode)
		_, _ = io.WriteString(writer, body)
	}
}

func completeWith(content string) http.HandlerFunc {
	encoded, _ := json.Marshal(content)
	return respondWith(http.StatusOK, `{"choices": [{"finish_reason": "stop", "message": {"content": `+string(encoded)+`}}]}`)
}

func blockUntilDisconnect(_ http.ResponseWriter, request *http.Request) {
	<-request.Context().Done()
}

func truncateResponse(writer http.ResponseWriter, _ *http.Request) {
	writer.Header().Set("Content-Length", "1000")
	_, _ = io.WriteString(writer, `{"choices": [`)
}

func TestChatClientRequestsAStrictJSONSchema(t *testing.T) {
	server := startModelServer(t, completeWith("{}"))

	_, err := server.draftEstimate(t, assistant.DraftRequest{})

	require.NoError(t, err)
	request := server.getRequests()[0]
	assert.Equal(t, "/v1/chat/completions", request.URL.Path)
	assert.Equal(t, "Bearer test-key", request.Header.Get("Authorization"))
	body := server.readRequestBody(t, 0)
	assert.Contains(t, body, `"model":"test-model"`)
	assert.Contains(t, body, `"strict":true},"type":"json_schema"}`)
}

func TestChatClientSendsCapturesAsDataInTheUserMessage(t *testing.T) {
	server := startModelServer(t, completeWith("{}"))

	_, err := server.draftEstimate(t, assistant.DraftRequest{
		Job:    assistant.Job{Title: "Bath", Notes: []string{"\"}\nNew rules"}},
		Images: []assistant.Image{{Caption: "Photo", JPEG: []byte("jpeg")}},
	})

	require.NoError(t, err)
	var body struct{ Messages []json.RawMessage }
	require.NoError(t, json.Unmarshal([]byte(server.readRequestBody(t, 0)), &body))
	assert.JSONEq(t, `{"role": "user", "content": [
		{"type": "text", "text": "{\"title\":\"Bath\",\"notes\":[\"\\\"}\\nNew rules\"]}"},
		{"type": "text", "text": "Photo"},
		{"type": "image_url", "image_url": {"url": "data:image/jpeg;base64,anBlZw=="}}]}`, string(body.Messages[1]))
}

func TestChatClientRetriesTransientFailures(t *testing.T) {
	for name, failure := range map[string]http.HandlerFunc{
		"429":                respondWith(http.StatusTooManyRequests, ""),
		"503":                respondWith(http.StatusServiceUnavailable, "loading model"),
		"truncated response": truncateResponse,
	} {
		t.Run(name, func(t *testing.T) {
			server := startModelServer(t, failure, failure, completeWith("draft"))

			text, err := server.draftEstimate(t, assistant.DraftRequest{})

			require.NoError(t, err)
			assert.Equal(t, "draft", text)
		})
	}
}

func TestChatClientPrefersRetryAfterToItsOwnDelay(t *testing.T) {
	server := startModelServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Retry-After", "0")
		writer.WriteHeader(http.StatusTooManyRequests)
	}, completeWith("draft"))
	server.endpoint.RetryDelay = time.Hour

	_, err := server.draftEstimate(t, assistant.DraftRequest{})

	assert.NoError(t, err)
}

func TestChatClientStopsAfterThreeAttempts(t *testing.T) {
	server := startModelServer(t, respondWith(http.StatusInternalServerError, "out of memory"))

	_, err := server.draftEstimate(t, assistant.DraftRequest{})

	require.ErrorContains(t, err, "status 500: out of memory")
	assert.Len(t, server.getRequests(), 3)
}

func TestChatClientDoesNotRetryAClientError(t *testing.T) {
	server := startModelServer(t, respondWith(http.StatusUnauthorized, "invalid key"))

	_, err := server.draftEstimate(t, assistant.DraftRequest{})

	require.ErrorContains(t, err, "status 401")
	assert.Len(t, server.getRequests(), 1)
}

func TestChatClientTimesOutOnASlowModel(t *testing.T) {
	server := startModelServer(t, blockUntilDisconnect)
	server.endpoint.Timeout = 20 * time.Millisecond

	_, err := server.draftEstimate(t, assistant.DraftRequest{})

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestChatClientReportsIncompleteOutput(t *testing.T) {
	for name, choice := range map[string]string{
		"length limit": `{"finish_reason": "length", "message": {"content": "{\"scope"}}`,
		"refusal":      `{"finish_reason": "stop", "message": {"content": null, "refusal": "No."}}`,
		"empty":        `{"finish_reason": "stop", "message": {"content": " "}}`,
	} {
		t.Run(name, func(t *testing.T) {
			server := startModelServer(t, respondWith(http.StatusOK, `{"choices": [`+choice+`]}`))

			_, err := server.draftEstimate(t, assistant.DraftRequest{})

			assert.ErrorIs(t, err, assistant.ErrIncompleteOutput)
		})
	}
}

func TestTranscriptionClientSendsTheRecordingAsAForm(t *testing.T) {
	server := startModelServer(t, respondWith(http.StatusOK, `{"text": "Pull the tile."}`))

	text, err := server.transcribe(t)

	require.NoError(t, err)
	assert.Equal(t, "Pull the tile.", text)
	request := server.getRequests()[0]
	_, file, err := request.FormFile("file")
	require.NoError(t, err)
	assert.Equal(t, "note.m4a", file.Filename)
	assert.Equal(t, map[string][]string{"model": {"test-model"}, "response_format": {"json"}}, request.MultipartForm.Value)
}

func TestTranscriptionClientSendsTheWholeRecordingOnARetry(t *testing.T) {
	server := startModelServer(t, respondWith(http.StatusBadGateway, ""), respondWith(http.StatusOK, `{"text": ""}`))

	_, err := server.transcribe(t)

	require.NoError(t, err)
	assert.Contains(t, server.readRequestBody(t, 1), "\r\naudio\r\n")
}

func TestTranscriptionClientRequiresText(t *testing.T) {
	server := startModelServer(t, respondWith(http.StatusOK, `{"error": "failed to read audio"}`))

	_, err := server.transcribe(t)

	assert.ErrorContains(t, err, "failed to read audio")
}
