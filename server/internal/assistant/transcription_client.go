package assistant

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"mime/multipart"

	"github.com/google/uuid"
)

// Transcriber turns a voice note into text.
type Transcriber interface {
	Transcribe(ctx context.Context, recording Recording) (string, error)
}

// Recording is the audio of a voice note.
type Recording struct {
	BusinessID uuid.UUID
	// FileName has the extension from which a transcriber takes the format.
	FileName string
	Content  io.Reader
}

// TranscriptionClient is a Transcriber that speaks the audio-transcriptions protocol.
type TranscriptionClient struct {
	endpoint Endpoint
}

// NewTranscriptionClient returns a client for endpoint, whose URL is the full URL of the route.
func NewTranscriptionClient(endpoint Endpoint) *TranscriptionClient {
	return &TranscriptionClient{endpoint: endpoint}
}

// Transcribe implements Transcriber.
func (c *TranscriptionClient) Transcribe(ctx context.Context, recording Recording) (string, error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	if err := c.writeForm(form, recording); err != nil {
		return "", fmt.Errorf("encode recording %q: %w", recording.FileName, err)
	}
	responseBody, err := c.endpoint.post(ctx, c.endpoint.URL, form.FormDataContentType(), body.Bytes())
	if err != nil {
		return "", fmt.Errorf("transcription: %w", err)
	}
	var response struct {
		Text *string `json:"text"`
	}
	if err := json.Unmarshal(responseBody, &response); err != nil {
		return "", fmt.Errorf("decode transcription: %w", err)
	}
	// whisper.cpp reports a failure as status 200 with {"error": …}.
	if response.Text == nil {
		return "", fmt.Errorf("transcription has no text field: %.*s", maxErrorBodyRunes, responseBody)
	}
	return *response.Text, nil
}

func (c *TranscriptionClient) writeForm(form *multipart.Writer, recording Recording) error {
	file, err := form.CreateFormFile("file", recording.FileName)
	if err != nil {
		return err
	}
	if _, err := io.Copy(file, recording.Content); err != nil {
		return err
	}
	return errors.Join(form.WriteField("model", c.endpoint.Model), form.WriteField("response_format", "json"), form.Close())
}
