// Package inbox is an SMTP server on the loopback interface that keeps mail in memory.
package inbox

import (
	"encoding/base64"
	"io"
	"net"
	"net/mail"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/jhillyerd/enmime/v2"
)

const maxMessageCount = 2000

// Message is a received e-mail, decoded.
type Message struct {
	ID       int    `json:"id"`
	To       string `json:"to"`
	FromName string `json:"fromName"`
	ReplyTo  string `json:"replyTo"`
	Subject  string `json:"subject"`
	Text     string `json:"text"`
	// HTML has its inline images as data URLs.
	HTML       string      `json:"-"`
	Header     mail.Header `json:"-"`
	ReceivedAt time.Time   `json:"receivedAt"`
}

// Inbox receives mail. It refuses recipients under the top-level domain .invalid.
type Inbox struct {
	server   *smtp.Server
	listener net.Listener

	mutex           sync.Mutex
	messages        []Message
	receivedCount   int
	recipientFilter func(recipient string) error
}

// Start listens on a free port until Close.
func Start() (*Inbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	inbox := &Inbox{listener: listener, recipientFilter: refuseInvalidDomain}
	inbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{inbox: inbox}, nil }))
	inbox.server.EnableSMTPUTF8 = true
	go func() { _ = inbox.server.Serve(listener) }()
	return inbox, nil
}

// GetPort returns the SMTP port.
func (i *Inbox) GetPort() int { return i.listener.Addr().(*net.TCPAddr).Port }

// Close stops the SMTP server.
func (i *Inbox) Close() error { return i.server.Close() }

// SetRecipientFilter replaces the check of each recipient. A plain error is a temporary refusal.
func (i *Inbox) SetRecipientFilter(filter func(recipient string) error) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.recipientFilter = filter
}

// ListMessages returns the messages to recipient, or all of them for "", newest first.
func (i *Inbox) ListMessages(recipient string) []Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	messages := []Message{}
	for _, message := range slices.Backward(i.messages) {
		if recipient == "" || strings.EqualFold(message.To, strings.TrimSpace(recipient)) {
			messages = append(messages, message)
		}
	}
	return messages
}

func (i *Inbox) addMessage(message Message) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.receivedCount++
	message.ID = i.receivedCount
	i.messages = append(i.messages[max(0, len(i.messages)+1-maxMessageCount):], message)
}

func refuseInvalidDomain(recipient string) error {
	if strings.HasSuffix(recipient, ".invalid") {
		return &smtp.SMTPError{Code: 550, Message: "no such domain"}
	}
	return nil
}

// session implements smtp.Session.
type session struct {
	inbox      *Inbox
	recipients []string
}

func (s *session) Reset()                               { s.recipients = nil }
func (s *session) Logout() error                        { return nil }
func (s *session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.inbox.mutex.Lock()
	filter := s.inbox.recipientFilter
	s.inbox.mutex.Unlock()
	if err := filter(recipient); err != nil {
		return err
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(content io.Reader) error {
	envelope, err := enmime.ReadEnvelope(content)
	if err != nil {
		return err
	}
	message := Message{
		Subject:    envelope.GetHeader("Subject"),
		Text:       strings.ReplaceAll(envelope.Text, "\r\n", "\n"),
		HTML:       envelope.HTML,
		Header:     mail.Header(envelope.Root.Header),
		ReceivedAt: time.Now(),
	}
	if from, err := mail.ParseAddress(message.Header.Get("From")); err == nil {
		message.FromName = from.Name
	}
	if replyTo, err := mail.ParseAddress(message.Header.Get("Reply-To")); err == nil {
		message.ReplyTo = replyTo.Address
	}
	for _, image := range envelope.Inlines {
		dataURL := "data:" + image.ContentType + ";base64," + base64.StdEncoding.EncodeToString(image.Content)
		message.HTML = strings.ReplaceAll(message.HTML, "cid:"+image.ContentID, dataURL)
	}
	for _, message.To = range s.recipients {
		s.inbox.addMessage(message)
	}
	return nil
}
