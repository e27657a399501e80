package assistant

import (
	"cmp"
	"context"
	_ "embed"
	"encoding/base64"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
)

var (
	//go:embed prompt.md
	prompt string
	//go:embed output_schema.json
	outputSchema string
)

// ChatClient is a Drafter that speaks the chat-completions protocol.
type ChatClient struct {
	endpoint Endpoint
}

// NewChatClient returns a client for endpoint, whose URL is a base URL such as "http://localhost:11434/v1".
func NewChatClient(endpoint Endpoint) *ChatClient {
	return &ChatClient{endpoint: endpoint}
}

type chatMessage struct {
	Role string `json:"role"`
	// Content is a string or a []contentPart.
	Content any `json:"content"`
}

type contentPart struct {
	Type     string   `json:"type"`
	Text     string   `json:"text,omitempty"`
	ImageURL imageURL `json:"image_url,omitzero"`
}

type imageURL struct {
	URL string `json:"url"`
}

type chatResponse struct {
	Choices []struct {
		FinishReason string `json:"finish_reason"`
		Message      struct {
			Content string `json:"content"`
			Refusal string `json:"refusal"`
		} `json:"message"`
	} `json:"choices"`
}

// DraftEstimate implements Drafter.
func (c *ChatClient) DraftEstimate(ctx context.Context, request DraftRequest) (string, error) {
	messages, err := buildMessages(request)
	if err != nil {
		return "", err
	}
	body, err := json.Marshal(map[string]any{
		"model":    c.endpoint.Model,
		"messages": messages,
		"response_format": map[string]any{
			"type":        "json_schema",
			"json_schema": map[string]any{"name": "estimate", "strict": true, "schema": json.RawMessage(outputSchema)},
		},
	})
	if err != nil {
		return "", err
	}
	url := strings.TrimSuffix(c.endpoint.URL, "/") + "/chat/completions"
	response, err := c.endpoint.post(ctx, url, "application/json", body)
	if err != nil {
		return "", fmt.Errorf("chat completion: %w", err)
	}
	return readCompletion(response)
}

// buildMessages keeps captured text inside JSON strings of the user message, apart from the instructions.
func buildMessages(request DraftRequest) ([]chatMessage, error) {
	job, err := json.Marshal(request.Job)
	if err != nil {
		return nil, err
	}
	parts := []contentPart{{Type: "text", Text: string(job)}}
	for _, image := range request.Images {
		dataURI := "data:image/jpeg;base64," + base64.StdEncoding.EncodeToString(image.JPEG)
		parts = append(parts,
			contentPart{Type: "text", Text: image.Caption},
			contentPart{Type: "image_url", ImageURL: imageURL{URL: dataURI}})
	}
	messages := []chatMessage{{"system", prompt + "\n" + outputSchema}, {"user", parts}}
	if rejection := request.Rejection; rejection != nil {
		messages = append(messages,
			chatMessage{"assistant", cmp.Or(rejection.Output, "{}")},
			chatMessage{"user", "That output was rejected:\n" + rejection.Reason + "\nAnswer again with the whole corrected JSON object."})
	}
	return messages, nil
}

func readCompletion(body []byte) (string, error) {
	var response chatResponse
	if err := json.Unmarshal(body, &response); err != nil {
		return "", fmt.Errorf("decode chat completion: %w", err)
	}
	if len(response.Choices) == 0 {
		return "", errors.New("chat completion has no choices")
	}
	choice := response.Choices[0]
	switch {
	case choice.FinishReason == "length":
		return "", fmt.Errorf("%w: the answer reached the length limit, so write a shorter one", ErrIncompleteOutput)
	case choice.Message.Refusal != "":
		return "", fmt.Errorf("%w: the answer was a refusal", ErrIncompleteOutput)
	case strings.TrimSpace(choice.Message.Content) == "":
		return "", fmt.Errorf("%w: the answer was empty", ErrIncompleteOutput)
	}
	return choice.Message.Content, nil
}
