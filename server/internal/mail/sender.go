package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"unicode"

	gomail "github.com/wneessen/go-mail"

	"chalkline/server/internal/config"
	"chalkline/server/internal/media"
	"chalkline/server/internal/queue"
)

// Sender delivers messages over SMTP.
type Sender struct {
	client      *gomail.Client
	fromAddress string
	store       media.Store
}

// NewSender returns a Sender that reads logos from store.
func NewSender(settings config.SMTP, store media.Store) (*Sender, error) {
	from, err := netmail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM %q: %w", settings.From, err)
	}

	options := []gomail.Option{gomail.WithPort(settings.Port)}
	switch settings.Security {
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure the SMTP client: %w", err)
	}
	return &Sender{client: client, fromAddress: from.Address, store: store}, nil
}

// Send delivers message. A 5xx reply to the message yields a permanent error.
func (s *Sender) Send(ctx context.Context, message Message) error {
	logo, err := loadLogo(ctx, s.store, message.Brand)
	if err != nil {
		return err
	}
	composed, err := s.composeMessage(message, logo)
	if err != nil {
		return queue.Permanent(err)
	}

	err = s.client.DialAndSendWithContext(ctx, composed)
	if err == nil || composed.IsDelivered() {
		return nil
	}
	if refusal, ok := errors.AsType[*gomail.SendError](err); ok && refusal.ErrorCode() >= 500 {
		return queue.Permanent(err)
	}
	return err
}

func (s *Sender) composeMessage(message Message, logo *inlineLogo) (*gomail.Msg, error) {
	composed := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	composed.FromMailAddress(&netmail.Address{Name: flattenToOneLine(message.Brand.Name), Address: s.fromAddress})
	composed.Subject(flattenToOneLine(message.Subject))
	if err := composed.To(message.To); err != nil {
		return nil, err
	}
	if message.ReplyTo != "" {
		if err := composed.ReplyTo(message.ReplyTo); err != nil {
			return nil, err
		}
	}
	return composed, renderBody(composed, message, logo)
}

// flattenToOneLine replaces each run of spaces and control characters with one space.
func flattenToOneLine(text string) string {
	return strings.Join(strings.FieldsFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	}), " ")
}
