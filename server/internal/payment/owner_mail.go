package payment

import (
	"fmt"

	"github.com/shopspring/decimal"

	"chalkline/server/internal/mail"
	"chalkline/server/internal/model"
	"chalkline/server/internal/money"
)

func composePayoutMessage(clientName string, checkout *model.Checkout, request *model.PaymentRequest) mail.Message {
	message := mail.Message{
		Subject:    fmt.Sprintf("%s paid %s", clientName, money.Format(request.BaseAmount)),
		Heading:    clientName + " paid you",
		Paragraphs: []string{fmt.Sprintf("%s, paid by %s.", checkout.Description, request.PaidMethod.GetLabel())},
		Rows: []mail.Row{
			{Label: "Client was charged", Value: money.Format(request.ClientCharge)},
			{Label: "Processing fee", Value: money.Format(request.FeeAmount.Neg())},
			{Label: "You get", Value: money.Format(request.NetPayout), IsTotal: true},
		},
	}
	for _, preview := range request.FeeBreakdowns {
		if preview.Method == *request.PaidMethod && !preview.FeeAmount.Equal(request.FeeAmount) {
			message.Footnote = fmt.Sprintf("The preview showed a fee of %s. The processor charged %s.",
				money.Format(preview.FeeAmount), money.Format(request.FeeAmount))
		}
	}
	if checkout.IsLate {
		message.Subject = fmt.Sprintf("Check this payment: %s paid %s on a closed request", clientName, money.Format(request.BaseAmount))
		message.Paragraphs = append(message.Paragraphs,
			"This money arrived after the request was closed. If you aren’t owed it, refund it from your payout account.")
	}
	return message
}

func composeOwnerFailureMessage(clientName string, checkout *model.Checkout, request *model.PaymentRequest) mail.Message {
	return mail.Message{
		Subject: fmt.Sprintf("%s’s payment of %s failed", clientName, money.Format(request.BaseAmount)),
		Heading: "A payment didn’t go through",
		Paragraphs: []string{
			checkout.Description + ".",
			"This amount is unpaid. Open the estimate in the app to send the request again.",
		},
		Rows: listFailureRows(request),
	}
}

func composeOwnerRefundMessage(clientName string, checkout *model.Checkout, refund decimal.Decimal) mail.Message {
	return mail.Message{
		Subject:    fmt.Sprintf("%s was refunded %s", clientName, money.Format(refund)),
		Heading:    "A payment was refunded",
		Paragraphs: []string{checkout.Description + "."},
		Amount:     money.Format(refund),
	}
}
