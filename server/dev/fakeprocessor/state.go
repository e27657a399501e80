package fakeprocessor

import (
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
)

var (
	// ErrNotFound is wrapped by errors about an unknown account, link or checkout.
	ErrNotFound = errors.New("not found")
	// ErrInvalidState is wrapped by errors about an action that the object's state does not allow.
	ErrInvalidState = errors.New("invalid state")
)

type state struct {
	Accounts        map[string]*account
	OnboardingLinks map[string]onboardingLink
	Checkouts       map[string]*checkout
	// PendingEvents have not been acknowledged by the webhook endpoint. Oldest first.
	PendingEvents []payment.Event
}

type account struct {
	Ref           string
	BusinessName  string
	IsPayoutReady bool
}

type onboardingLink struct {
	AccountRef string
	ReturnURL  string
	ExpiresAt  time.Time
}

type checkout struct {
	Ref          string
	BusinessName string
	Params       payment.CheckoutParams
	Payment      payment.Payment
	DeclineCount int
	CreatedAt    time.Time
}

func (p *Processor) loadState() error {
	p.state = state{
		Accounts:        map[string]*account{},
		OnboardingLinks: map[string]onboardingLink{},
		Checkouts:       map[string]*checkout{},
	}
	if p.options.StatePath == "" {
		return nil
	}
	content, err := os.ReadFile(p.options.StatePath)
	if errors.Is(err, fs.ErrNotExist) {
		return os.MkdirAll(filepath.Dir(p.options.StatePath), 0o750)
	}
	if err != nil {
		return err
	}
	if err := json.Unmarshal(content, &p.state); err != nil {
		return fmt.Errorf("parse StatePath %q: %w", p.options.StatePath, err)
	}
	return nil
}

// updateState runs update under the lock, then saves the state and wakes Run.
func (p *Processor) updateState(update func(*state) error) error {
	p.stateMutex.Lock()
	defer p.stateMutex.Unlock()
	if err := update(&p.state); err != nil {
		return err
	}
	select {
	case p.eventSignal <- struct{}{}:
	default:
	}
	return p.saveState()
}

func (p *Processor) saveState() error {
	if p.options.StatePath == "" {
		return nil
	}
	content, err := json.Marshal(p.state)
	if err != nil {
		return err
	}
	temporaryPath := p.options.StatePath + ".tmp"
	if err := os.WriteFile(temporaryPath, content, 0o600); err != nil {
		return err
	}
	return os.Rename(temporaryPath, p.options.StatePath)
}

func (p *Processor) getAccount(ref string) (account, error) {
	p.stateMutex.Lock()
	defer p.stateMutex.Unlock()
	found := p.state.Accounts[ref]
	if found == nil {
		return account{}, fmt.Errorf("account %q: %w", ref, ErrNotFound)
	}
	return *found, nil
}

func (p *Processor) getCheckout(ref string) (checkout, error) {
	p.stateMutex.Lock()
	defer p.stateMutex.Unlock()
	found, err := p.state.findCheckout(ref, p.options.Now())
	if err != nil {
		return checkout{}, err
	}
	return *found, nil
}

// updateCheckout applies update to the checkout and queues an event about it.
func (p *Processor) updateCheckout(ref string, update func(*checkout) error) error {
	return p.updateState(func(s *state) error {
		found, err := s.findCheckout(ref, p.options.Now())
		if err != nil {
			return err
		}
		if err := update(found); err != nil {
			return err
		}
		s.PendingEvents = append(s.PendingEvents, payment.Event{Subject: payment.SubjectCheckout, Ref: ref})
		return nil
	})
}

// findCheckout returns the checkout, after expiring it if it has outlived checkoutLifetime.
func (s *state) findCheckout(ref string, now time.Time) (*checkout, error) {
	found := s.Checkouts[ref]
	if found == nil {
		return nil, fmt.Errorf("checkout %q: %w", ref, ErrNotFound)
	}
	if found.Payment.State == model.CheckoutOpen && now.Sub(found.CreatedAt) > checkoutLifetime {
		found.Payment.State = model.CheckoutExpired
	}
	return found, nil
}

func (s *state) findOnboardingLink(token string, now time.Time) (onboardingLink, error) {
	link, exists := s.OnboardingLinks[token]
	if !exists || now.After(link.ExpiresAt) {
		return onboardingLink{}, fmt.Errorf("onboarding link is used, expired or unknown: %w", ErrNotFound)
	}
	return link, nil
}
