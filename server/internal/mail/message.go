// Package mail queues, renders and delivers e-mail.
package mail

import (
	"strings"
	"unicode"

	"github.com/google/uuid"

	"chalkline/server/internal/model"
)

// Message is an e-mail as plain-text parts, which the layout shows in the order of the
// fields. It is stored as a job payload.
type Message struct {
	To      string `json:"to"`
	ReplyTo string `json:"replyTo,omitempty"`
	Subject string `json:"subject"`
	// Brand gives the sender's name and the letterhead.
	Brand Brand `json:"brand"`

	Heading    string   `json:"heading"`
	Paragraphs []string `json:"paragraphs,omitempty"`
	// Amount is a formatted amount, shown large.
	Amount string `json:"amount,omitempty"`
	// Code is a sign-in code, shown large.
	Code     string  `json:"code,omitempty"`
	Rows     []Row   `json:"rows,omitempty"`
	Button   *Button `json:"button,omitempty"`
	Footnote string  `json:"footnote,omitempty"`

	// Timeline, if set, receives a delivery_failed event when delivery is given up.
	Timeline *TimelineTarget `json:"timeline,omitempty"`
}

// Row is one line of a message's summary table.
type Row struct {
	Label   string `json:"label"`
	Value   string `json:"value"`
	IsTotal bool   `json:"isTotal,omitempty"`
}

// Button is a message's link.
type Button struct {
	Label string `json:"label"`
	URL   string `json:"url"`
}

// TimelineTarget identifies what a message was about.
type TimelineTarget struct {
	BusinessID       uuid.UUID  `json:"businessId"`
	EstimateID       uuid.UUID  `json:"estimateId"`
	EstimateVersion  int        `json:"estimateVersion"`
	PaymentRequestID *uuid.UUID `json:"paymentRequestId,omitempty"`
}

// Brand is the identity in which a message is sent.
type Brand struct {
	Name string `json:"name"`
	// Details is the line under the name.
	Details  string  `json:"details,omitempty"`
	LogoPath *string `json:"logoPath,omitempty"`
}

// AppBrand is for messages from the app to a contractor.
var AppBrand = Brand{Name: "Chalkline"}

// NewBrand returns the brand of a business, for messages to its clients.
func NewBrand(business *model.Business) Brand {
	details := business.Phone
	if business.LicenseNo != nil {
		details = "License " + *business.LicenseNo + " · " + details
	}
	return Brand{Name: business.Name, Details: details, LogoPath: business.LogoPath}
}

// GetInitials returns the first letters of the name's first two words, shown without a logo.
func (b Brand) GetInitials() string {
	var initials []rune
	for word := range strings.FieldsSeq(b.Name) {
		if first := []rune(word)[0]; len(initials) < 2 && (unicode.IsLetter(first) || unicode.IsDigit(first)) {
			initials = append(initials, unicode.ToUpper(first))
		}
	}
	return string(initials)
}
