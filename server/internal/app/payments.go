package app

import (
	"context"

	"github.com/labstack/echo/v4/middleware"

	"chalkline/server/internal/clientpage"
	"chalkline/server/internal/payment"
)

const webhookBodyLimit = "2MiB"

func (a *App) wirePayments(context.Context) error {
	a.Capabilities.PaymentsEnabled = a.options.Processor != nil
	a.Worker.AddHandlers(a.Payments.NewEventHandler())
	a.Worker.AddSweep("reconcile checkouts", a.Payments.SweepCheckouts)
	a.Router.POST(payment.WebhookPath, a.ReceivePaymentWebhook, middleware.BodyLimit(webhookBodyLimit))
	clientpage.NewHandler(a.Estimates, a.Payments, a.Store).RegisterRoutes(a.Router)
	return nil
}
