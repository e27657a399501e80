// Package fakeprocessor is a payment.Processor for development and tests. It hosts its own
// onboarding and checkout pages, moves no money, and reports changes by signed webhook.
package fakeprocessor

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"time"

	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
)

// PathPrefix is where the Processor's pages must be mounted.
const PathPrefix = "/dev/processor"

const (
	onboardingLinkLifetime = 15 * time.Minute
	checkoutLifetime       = 24 * time.Hour
)

// Options configures a Processor.
type Options struct {
	// PublicURL is the origin that serves PathPrefix.
	PublicURL  string
	WebhookURL string
	// StatePath is the JSON file that keeps the state across restarts. Empty keeps it in memory.
	StatePath string
	Rates     model.FeeRates
	Now       func() time.Time
}

// Processor implements payment.Processor, and http.Handler for its pages.
type Processor struct {
	http.Handler
	options       Options
	webhookSecret []byte
	// eventSignal wakes Run after a change.
	eventSignal chan struct{}
	// deliveryMutex serializes DeliverWebhooks.
	deliveryMutex sync.Mutex

	stateMutex sync.Mutex
	state      state
}

// New creates a Processor and loads options.StatePath if that file exists.
func New(options Options) (*Processor, error) {
	p := &Processor{options: options, webhookSecret: []byte(rand.Text()), eventSignal: make(chan struct{}, 1)}
	p.Handler = p.createRouter()
	if err := p.loadState(); err != nil {
		return nil, err
	}
	return p, nil
}

// CreateOnboardingLink implements payment.Processor.
func (p *Processor) CreateOnboardingLink(_ context.Context, params payment.OnboardingParams) (payment.OnboardingLink, error) {
	accountRef := "acct_" + params.BusinessID.String()
	token := createRef("link")
	err := p.updateState(func(s *state) error {
		if s.Accounts[accountRef] == nil {
			s.Accounts[accountRef] = &account{Ref: accountRef, BusinessName: params.BusinessName}
		}
		s.OnboardingLinks[token] = onboardingLink{
			AccountRef: accountRef,
			ReturnURL:  params.ReturnURL,
			ExpiresAt:  p.options.Now().Add(onboardingLinkLifetime),
		}
		return nil
	})
	return payment.OnboardingLink{AccountRef: accountRef, URL: p.options.PublicURL + PathPrefix + "/onboarding/" + token}, err
}

// IsPayoutReady implements payment.Processor.
func (p *Processor) IsPayoutReady(_ context.Context, accountRef string) (bool, error) {
	found, err := p.getAccount(accountRef)
	return found.IsPayoutReady, err
}

// CreateCheckout implements payment.Processor.
func (p *Processor) CreateCheckout(_ context.Context, params payment.CheckoutParams) (payment.HostedCheckout, error) {
	ref := createRef("chk")
	err := p.updateState(func(s *state) error {
		payee := s.Accounts[params.AccountRef]
		if payee == nil || !payee.IsPayoutReady {
			return fmt.Errorf("account %q cannot take payments: %w", params.AccountRef, ErrInvalidState)
		}
		s.Checkouts[ref] = &checkout{
			Ref:          ref,
			BusinessName: payee.BusinessName,
			Params:       params,
			Payment:      payment.Payment{State: model.CheckoutOpen},
			CreatedAt:    p.options.Now(),
		}
		return nil
	})
	return payment.HostedCheckout{Ref: ref, URL: p.options.PublicURL + PathPrefix + "/checkouts/" + ref}, err
}

// ExpireCheckout implements payment.Processor.
func (p *Processor) ExpireCheckout(ctx context.Context, checkoutRef string) (payment.Payment, error) {
	err := p.updateCheckout(checkoutRef, func(c *checkout) error {
		if c.Payment.State == model.CheckoutOpen {
			c.Payment.State = model.CheckoutExpired
		}
		return nil
	})
	if err != nil {
		return payment.Payment{}, err
	}
	return p.GetPayment(ctx, checkoutRef)
}

// GetPayment implements payment.Processor.
func (p *Processor) GetPayment(_ context.Context, checkoutRef string) (payment.Payment, error) {
	found, err := p.getCheckout(checkoutRef)
	return found.Payment, err
}

// CheckoutOrigin implements payment.Processor.
func (p *Processor) CheckoutOrigin() string {
	return p.options.PublicURL
}

func createRef(prefix string) string {
	return prefix + "_" + strings.ToLower(rand.Text())
}
