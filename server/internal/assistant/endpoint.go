package assistant

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"time"
)

const (
	maxRequestAttempts = 3
	maxResponseBytes   = 4 << 20
	maxRetryDelay      = 20 * time.Second
	// maxErrorBodyRunes is how much of an error response goes into the error's text.
	maxErrorBodyRunes = 300
)

// Endpoint is a model served over HTTP.
type Endpoint struct {
	URL   string
	Model string
	// APIKey is sent as a bearer token unless it is empty.
	APIKey string
	// Timeout bounds one call, its retries included.
	Timeout time.Duration
	// RetryDelay is the wait before the first retry, unless the response has Retry-After. It doubles for each further one.
	RetryDelay time.Duration
}

// statusError is a response whose status is not 200.
type statusError struct {
	statusCode int
	retryAfter string
	body       []byte
}

func (e *statusError) Error() string {
	return fmt.Sprintf("status %d: %.*s", e.statusCode, maxErrorBodyRunes, e.body)
}

// post sends body to url and returns the response body. It retries 429, 5xx and network errors.
func (e Endpoint) post(ctx context.Context, url, contentType string, body []byte) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, e.Timeout)
	defer cancel()
	for attempt := 1; ; attempt++ {
		response, err := e.postOnce(ctx, url, contentType, body)
		if err == nil {
			return response, nil
		}
		delay, isRetryable := getRetryDelay(err, e.RetryDelay<<(attempt-1))
		if !isRetryable || attempt == maxRequestAttempts {
			return nil, err
		}
		select {
		case <-time.After(delay):
		case <-ctx.Done():
			return nil, fmt.Errorf("%w, after: %w", ctx.Err(), err)
		}
	}
}

func (e Endpoint) postOnce(ctx context.Context, url, contentType string, body []byte) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, url, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", contentType)
	if e.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+e.APIKey)
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer func() { _ = response.Body.Close() }()
	responseBody, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return nil, fmt.Errorf("read response: %w", err)
	}
	if response.StatusCode != http.StatusOK {
		return nil, &statusError{response.StatusCode, response.Header.Get("Retry-After"), responseBody}
	}
	return responseBody, nil
}

func getRetryDelay(err error, backoff time.Duration) (delay time.Duration, isRetryable bool) {
	failure, hasStatus := errors.AsType[*statusError](err)
	if !hasStatus {
		return backoff, true
	}
	if failure.statusCode != http.StatusTooManyRequests && failure.statusCode < http.StatusInternalServerError {
		return 0, false
	}
	if seconds, err := strconv.Atoi(failure.retryAfter); err == nil {
		return min(time.Duration(seconds)*time.Second, maxRetryDelay), true
	}
	return backoff, true
}
