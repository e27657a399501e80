package fakeprocessor

import (
	"bytes"
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"time"

	"chalkline/server/internal/payment"
)

const (
	signatureHeader    = "Processor-Signature"
	deliveryTimeout    = 10 * time.Second
	redeliveryInterval = 2 * time.Second
)

type webhookBody struct {
	Events []payment.Event `json:"events"`
}

// ParseWebhook implements payment.Processor.
func (p *Processor) ParseWebhook(header http.Header, body []byte) ([]payment.Event, error) {
	if !hmac.Equal([]byte(header.Get(signatureHeader)), []byte(p.signBody(body))) {
		return nil, payment.ErrInvalidSignature
	}
	var parsed webhookBody
	if err := json.Unmarshal(body, &parsed); err != nil {
		return nil, fmt.Errorf("parse webhook body: %w", err)
	}
	return parsed.Events, nil
}

// Run delivers events as they occur, and redelivers refused ones, until ctx is done.
func (p *Processor) Run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-p.eventSignal:
		case <-time.After(redeliveryInterval):
		}
		if err := p.DeliverWebhooks(ctx); err != nil && ctx.Err() == nil {
			slog.WarnContext(ctx, "webhook delivery failed and will be retried", "error", err)
		}
	}
}

// DeliverWebhooks sends the pending events as one batch. They stay pending unless the endpoint
// answers 2xx. Like a real processor's, the batch is unordered and holds a duplicate.
func (p *Processor) DeliverWebhooks(ctx context.Context) error {
	p.deliveryMutex.Lock()
	defer p.deliveryMutex.Unlock()

	p.stateMutex.Lock()
	events := slices.Clone(p.state.PendingEvents)
	p.stateMutex.Unlock()
	if len(events) == 0 {
		return nil
	}

	slices.Reverse(events)
	if err := p.SendWebhook(ctx, append(events, events[0])...); err != nil {
		return err
	}
	return p.updateState(func(s *state) error {
		s.PendingEvents = s.PendingEvents[len(events):]
		return nil
	})
}

// SendWebhook signs events and posts them to Options.WebhookURL.
func (p *Processor) SendWebhook(ctx context.Context, events ...payment.Event) error {
	body, err := json.Marshal(webhookBody{Events: events})
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, deliveryTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, p.options.WebhookURL, bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set(signatureHeader, p.signBody(body))

	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("POST %s answered %d", p.options.WebhookURL, response.StatusCode)
	}
	return nil
}

func (p *Processor) signBody(body []byte) string {
	mac := hmac.New(sha256.New, p.webhookSecret)
	mac.Write(body)
	return hex.EncodeToString(mac.Sum(nil))
}
