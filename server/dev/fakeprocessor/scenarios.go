package fakeprocessor

import (
	"fmt"

	"github.com/shopspring/decimal"

	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
)

// Scenario is something that the client or a bank does to a checkout.
type Scenario string

// The values of Scenario, which are also the checkout page's `scenario` form values.
const (
	ScenarioCreditCard Scenario = "credit_card"
	ScenarioDebitCard  Scenario = "debit_card"
	ScenarioDeclined   Scenario = "declined"
	ScenarioBankDebit  Scenario = "bank_debit"
	// ScenarioSettle clears a processing bank debit.
	ScenarioSettle Scenario = "settle"
	// ScenarioFail returns a bank debit, before or after it cleared.
	ScenarioFail Scenario = "fail"
	// ScenarioRefund refunds all that has not been refunded.
	ScenarioRefund Scenario = "refund"
	// ScenarioLateCapture confirms a credit card payment on a checkout that was reported expired.
	ScenarioLateCapture Scenario = "late_capture"
)

// GetMethod returns the method of the checkout that a client opens to pay by this scenario.
func (s Scenario) GetMethod() model.PaymentMethod {
	if s == ScenarioBankDebit {
		return model.MethodBankDebit
	}
	return model.MethodCard
}

// SetPayoutReady enables or restricts the account, as onboarding and risk reviews do.
func (p *Processor) SetPayoutReady(accountRef string, isReady bool) error {
	return p.updateState(func(s *state) error {
		return s.setPayoutReady(accountRef, isReady)
	})
}

func (s *state) setPayoutReady(accountRef string, isReady bool) error {
	found := s.Accounts[accountRef]
	if found == nil {
		return fmt.Errorf("account %q: %w", accountRef, ErrNotFound)
	}
	found.IsPayoutReady = isReady
	s.PendingEvents = append(s.PendingEvents, payment.Event{Subject: payment.SubjectAccount, Ref: accountRef})
	return nil
}

// RunScenario applies scenario to the checkout, or returns ErrInvalidState.
func (p *Processor) RunScenario(checkoutRef string, scenario Scenario) error {
	return p.updateCheckout(checkoutRef, func(c *checkout) error {
		if !c.CanRun(scenario) {
			return fmt.Errorf("scenario %q on a %s checkout that is %s: %w",
				scenario, c.Params.Method, c.Payment.State, ErrInvalidState)
		}
		switch scenario {
		case ScenarioCreditCard, ScenarioLateCapture:
			c.Payment = p.capturePayment(model.FundingCreditCard, c.Params.CreditCardAmount)
		case ScenarioDebitCard:
			c.Payment = p.capturePayment(model.FundingDebitCard, c.Params.BaseAmount)
		case ScenarioDeclined:
			c.DeclineCount++
		case ScenarioBankDebit:
			c.Payment = payment.Payment{State: model.CheckoutProcessing}
		case ScenarioSettle:
			c.Payment = p.capturePayment(model.FundingBankDebit, c.Params.BaseAmount)
		case ScenarioFail:
			c.Payment = payment.Payment{State: model.CheckoutFailed, FailureReason: "Insufficient funds"}
		case ScenarioRefund:
			c.Payment.RefundedAmount = c.Payment.ChargedAmount
		}
		return nil
	})
}

// RefundAmount refunds part or all of a paid checkout.
func (p *Processor) RefundAmount(checkoutRef string, amount decimal.Decimal) error {
	return p.updateCheckout(checkoutRef, func(c *checkout) error {
		if !amount.IsPositive() || !amount.Equal(amount.Round(2)) || amount.GreaterThan(c.RefundableAmount()) {
			return fmt.Errorf("amount %s must be whole cents from 0.01 to %s: %w", amount, c.RefundableAmount(), ErrInvalidState)
		}
		c.Payment.RefundedAmount = c.Payment.RefundedAmount.Add(amount)
		return nil
	})
}

func (p *Processor) capturePayment(method model.FundingMethod, amount decimal.Decimal) payment.Payment {
	return payment.Payment{
		State:         model.CheckoutPaid,
		Method:        method,
		ChargedAmount: amount,
		// A processor takes its fee out of whatever was charged.
		FeeAmount: payment.CalculateFee(amount, method, model.FeePayerContractor, p.options.Rates).FeeAmount,
		PaidAt:    p.options.Now(),
	}
}

// RefundableAmount is what has been charged and not refunded.
func (c checkout) RefundableAmount() decimal.Decimal {
	return c.Payment.ChargedAmount.Sub(c.Payment.RefundedAmount)
}

// CanRun reports whether the checkout's method and state allow scenario.
func (c checkout) CanRun(scenario Scenario) bool {
	state, isCard := c.Payment.State, c.Params.Method == model.MethodCard
	switch scenario {
	case ScenarioCreditCard, ScenarioDebitCard, ScenarioDeclined:
		return isCard && state == model.CheckoutOpen
	case ScenarioBankDebit:
		return !isCard && state == model.CheckoutOpen
	case ScenarioSettle:
		return state == model.CheckoutProcessing
	case ScenarioFail:
		return !isCard && (state == model.CheckoutProcessing || state == model.CheckoutPaid)
	case ScenarioRefund:
		return c.RefundableAmount().IsPositive()
	case ScenarioLateCapture:
		return isCard && state == model.CheckoutExpired
	default:
		return false
	}
}
