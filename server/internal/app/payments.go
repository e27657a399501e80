package app

import "context"

func (a *App) wirePayments(context.Context) error {
	a.Capabilities.PaymentsEnabled = a.options.Processor != nil
	a.Worker.AddHandlers(a.Payments.NewEventHandler())
	a.Worker.AddSweep("reconcile checkouts", a.Payments.SweepCheckouts)
	return nil
}
