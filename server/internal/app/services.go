package app

import (
	"context"

	"chalkline/server/internal/account"
	"chalkline/server/internal/auth"
	"chalkline/server/internal/business"
	"chalkline/server/internal/cleanup"
	"chalkline/server/internal/estimate"
	"chalkline/server/internal/mail"
	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
	"chalkline/server/internal/queue"
	"chalkline/server/internal/worker"
)

func (a *App) wireJobs(context.Context) error {
	settings := a.options.Config
	sender, err := mail.NewSender(settings.SMTP, a.Store)
	if err != nil {
		return err
	}
	a.Queue = queue.New(a.redis, settings.RedisNamespace, a.Logger)
	a.Outbox = mail.NewOutbox(a.DB, a.Queue)
	a.Cleaner = cleanup.NewCleaner(a.DB, a.Queue, a.Store)
	a.Worker = worker.New(worker.Options{
		DB: a.DB, Queue: a.Queue, Redis: a.redis, Logger: a.Logger,
		SweepInterval: settings.SweepInterval, ShutdownTimeout: settings.ShutdownTimeout,
	})
	a.Worker.AddHandlers(a.Outbox.NewDeliveryHandler(sender))
	a.Worker.AddHandlers(a.Cleaner.ListHandlers()...)
	a.Worker.AddSweep("delete expired rate limits", a.DB.DeleteExpiredRateLimits)
	return nil
}

func (a *App) wireServices(ctx context.Context) error {
	settings := a.options.Config
	a.Auth = &auth.Service{
		DB: a.DB, Outbox: a.Outbox, Secret: []byte(settings.JWTSecret), CodesPerIPPerHour: settings.CodesPerIPPerHour,
	}
	a.Businesses = &business.Service{
		DB: a.DB, Outbox: a.Outbox, Hub: a.Hub, Store: a.Store, Cleaner: a.Cleaner, FeeRates: model.FeeRates(settings.FeeRates),
	}
	a.Payments = payment.NewService(a.DB, a.Queue, a.Outbox, a.options.Processor, settings.PublicURL)
	a.Estimates = &estimate.Service{
		DB: a.DB, Outbox: a.Outbox, Store: a.Store, Cleaner: a.Cleaner, Payments: a.Payments, PublicURL: settings.PublicURL,
	}
	a.Accounts = &account.Service{DB: a.DB, Businesses: a.Businesses, Payments: a.Payments, Cleaner: a.Cleaner}

	a.Worker.AddSweep("delete expired codes", a.Auth.DeleteExpiredCodes)
	a.Worker.AddSweep("expire estimates", a.Estimates.ExpireOverdue)
	return a.Businesses.ApplyFeeRates(ctx)
}
