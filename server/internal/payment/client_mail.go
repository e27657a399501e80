package payment

import (
	"fmt"
	"strings"

	"github.com/shopspring/decimal"

	"chalkline/server/internal/mail"
	"chalkline/server/internal/model"
	"chalkline/server/internal/money"
)

func composeRequestMessage(business *model.Business, estimate *billableEstimate, request *model.PaymentRequest, senderEmail string) mail.Message {
	label, amount := request.GetLabel(), money.Format(request.BaseAmount)
	message := mail.Message{
		To:      *estimate.ClientEmail,
		ReplyTo: senderEmail,
		Subject: fmt.Sprintf("%s of %s for %s", label, amount, estimate.Title),
		Brand:   mail.NewBrand(business),
		Heading: label + " for " + estimate.Title,
		Paragraphs: []string{
			"Hi " + estimate.ClientName + ",",
			fmt.Sprintf("%s has requested this %s for proposal #%d.",
				business.Name, strings.ToLower(label), estimate.Number),
		},
		Amount: amount,
		Button: &mail.Button{Label: "View and pay", URL: request.LinkURL},
		Timeline: &mail.TimelineTarget{
			BusinessID: business.ID, EstimateID: estimate.ID, EstimateVersion: estimate.Version, PaymentRequestID: &request.ID,
		},
	}
	if fee := request.GetClientFee(); fee.IsPositive() {
		message.Footnote = fmt.Sprintf("Paying by credit card adds a %s fee, for a total of %s. There is no fee with a debit card",
			money.Format(fee), money.Format(request.ClientCharge))
		if request.AllowsMethod(model.MethodBankDebit) {
			message.Footnote += " or a bank account"
		}
		message.Footnote += "."
	}
	return message
}

func composeReceiptMessage(business *model.Business, checkout *model.Checkout, request *model.PaymentRequest) mail.Message {
	rows := []mail.Row{{Label: request.GetLabel(), Value: money.Format(request.BaseAmount)}}
	if fee := request.GetClientFee(); fee.IsPositive() {
		rows = append(rows, mail.Row{Label: "Credit card fee", Value: money.Format(fee)})
	}
	rows = append(rows, mail.Row{Label: "Total paid", Value: money.Format(request.ClientCharge), IsTotal: true})

	return mail.Message{
		Subject: fmt.Sprintf("Receipt for your %s payment to %s", money.Format(request.ClientCharge), business.Name),
		Heading: "Thank you for your payment",
		Paragraphs: []string{
			checkout.Description + ".",
			fmt.Sprintf("Paid by %s on %s.", request.PaidMethod.GetLabel(), business.GetLocalDate(*request.PaidAt).FormatLong()),
		},
		Rows:   rows,
		Button: &mail.Button{Label: "View receipt", URL: request.LinkURL},
	}
}

func composeClientFailureMessage(business *model.Business, checkout *model.Checkout, request *model.PaymentRequest) mail.Message {
	return mail.Message{
		Subject: fmt.Sprintf("Your %s payment to %s didn’t go through", money.Format(request.BaseAmount), business.Name),
		Heading: "Your payment didn’t go through",
		Paragraphs: []string{
			checkout.Description + ".",
			fmt.Sprintf("%s has been told and can send you a new payment link.", business.Name),
		},
		Rows: listFailureRows(request),
	}
}

func composeClientRefundMessage(
	business *model.Business, checkout *model.Checkout, request *model.PaymentRequest, refund decimal.Decimal,
) mail.Message {
	return mail.Message{
		Subject: fmt.Sprintf("%s refunded you %s", business.Name, money.Format(refund)),
		Heading: "Your refund is on its way",
		Paragraphs: []string{
			checkout.Description + ".",
			"The money goes back to the card or account you paid with, usually within 10 business days.",
		},
		Amount: money.Format(refund),
		Button: &mail.Button{Label: "View receipt", URL: request.LinkURL},
	}
}

func listFailureRows(request *model.PaymentRequest) []mail.Row {
	return []mail.Row{
		{Label: request.GetLabel(), Value: money.Format(request.BaseAmount)},
		{Label: "Reason", Value: *request.FailureReason},
	}
}
