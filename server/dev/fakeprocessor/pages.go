package fakeprocessor

import (
	"cmp"
	"embed"
	"errors"
	"fmt"
	"html/template"
	"log/slog"
	"net/http"
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"chalkline/server/internal/money"
)

//go:embed templates
var templateFiles embed.FS

var templates = template.Must(template.New("").
	Funcs(template.FuncMap{"formatMoney": money.Format}).
	ParseFS(templateFiles, "templates/*"))

func (p *Processor) createRouter() http.Handler {
	router := http.NewServeMux()
	handle := func(method, path string, handler func(http.ResponseWriter, *http.Request) error) {
		router.HandleFunc(method+" "+PathPrefix+path, func(w http.ResponseWriter, r *http.Request) {
			if err := handler(w, r); err != nil {
				renderError(w, err)
			}
		})
	}
	handle(http.MethodGet, "/{$}", p.showDashboard)
	handle(http.MethodPost, "/accounts/{ref}", p.submitAccountStatus)
	handle(http.MethodGet, "/onboarding/{token}", p.showOnboarding)
	handle(http.MethodPost, "/onboarding/{token}", p.submitOnboarding)
	handle(http.MethodGet, "/checkouts/{ref}", p.showCheckout)
	handle(http.MethodPost, "/checkouts/{ref}", p.submitScenario)
	return router
}

func (p *Processor) showDashboard(w http.ResponseWriter, _ *http.Request) error {
	var page struct {
		Accounts  []account
		Checkouts []checkout
	}
	p.stateMutex.Lock()
	for _, stored := range p.state.Accounts {
		page.Accounts = append(page.Accounts, *stored)
	}
	for _, stored := range p.state.Checkouts {
		page.Checkouts = append(page.Checkouts, *stored)
	}
	p.stateMutex.Unlock()

	slices.SortFunc(page.Accounts, func(a, b account) int {
		return cmp.Or(cmp.Compare(a.BusinessName, b.BusinessName), cmp.Compare(a.Ref, b.Ref))
	})
	slices.SortFunc(page.Checkouts, func(a, b checkout) int { return b.CreatedAt.Compare(a.CreatedAt) })
	renderPage(w, http.StatusOK, "dashboard.gohtml", page)
	return nil
}

func (p *Processor) submitAccountStatus(w http.ResponseWriter, r *http.Request) error {
	if err := p.SetPayoutReady(r.PathValue("ref"), r.FormValue("payoutReady") == "true"); err != nil {
		return err
	}
	http.Redirect(w, r, PathPrefix+"/", http.StatusSeeOther)
	return nil
}

func (p *Processor) showOnboarding(w http.ResponseWriter, r *http.Request) error {
	p.stateMutex.Lock()
	link, err := p.state.findOnboardingLink(r.PathValue("token"), p.options.Now())
	p.stateMutex.Unlock()
	if err != nil {
		return err
	}
	payee, err := p.getAccount(link.AccountRef)
	if err != nil {
		return err
	}
	renderPage(w, http.StatusOK, "onboarding.gohtml", map[string]any{
		"BusinessName": payee.BusinessName, "ReturnURL": link.ReturnURL, "Rates": p.options.Rates,
	})
	return nil
}

func (p *Processor) submitOnboarding(w http.ResponseWriter, r *http.Request) error {
	token := r.PathValue("token")
	var link onboardingLink
	err := p.updateState(func(s *state) (err error) {
		if link, err = s.findOnboardingLink(token, p.options.Now()); err != nil {
			return err
		}
		delete(s.OnboardingLinks, token)
		return s.setPayoutReady(link.AccountRef, true)
	})
	if err != nil {
		return err
	}
	http.Redirect(w, r, link.ReturnURL, http.StatusSeeOther)
	return nil
}

func (p *Processor) showCheckout(w http.ResponseWriter, r *http.Request) error {
	found, err := p.getCheckout(r.PathValue("ref"))
	if err != nil {
		return err
	}
	renderPage(w, http.StatusOK, "checkout.gohtml", found)
	return nil
}

func (p *Processor) submitScenario(w http.ResponseWriter, r *http.Request) error {
	ref, scenario := r.PathValue("ref"), Scenario(r.FormValue("scenario"))
	scenarioErr := p.runFormScenario(ref, scenario, strings.TrimSpace(r.FormValue("amount")))
	found, err := p.getCheckout(ref)
	if err != nil {
		return err
	}

	switch {
	case errors.Is(scenarioErr, ErrInvalidState):
		renderPage(w, http.StatusConflict, "checkout.gohtml", found)
	case scenarioErr != nil:
		return scenarioErr
	case scenario == ScenarioCreditCard || scenario == ScenarioDebitCard || scenario == ScenarioBankDebit:
		http.Redirect(w, r, found.Params.SuccessURL, http.StatusSeeOther)
	default:
		http.Redirect(w, r, PathPrefix+"/checkouts/"+found.Ref, http.StatusSeeOther)
	}
	return nil
}

// runFormScenario runs scenario. A refund with an amountText refunds only that amount.
func (p *Processor) runFormScenario(ref string, scenario Scenario, amountText string) error {
	if scenario != ScenarioRefund || amountText == "" {
		return p.RunScenario(ref, scenario)
	}
	amount, err := decimal.NewFromString(amountText)
	if err != nil {
		return fmt.Errorf("amount %q is not a number: %w", amountText, ErrInvalidState)
	}
	return p.RefundAmount(ref, amount)
}

func renderError(w http.ResponseWriter, err error) {
	if errors.Is(err, ErrNotFound) {
		renderPage(w, http.StatusNotFound, "expired.gohtml", nil)
		return
	}
	http.Error(w, err.Error(), http.StatusInternalServerError)
}

func renderPage(w http.ResponseWriter, statusCode int, name string, data any) {
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Cache-Control", "no-store")
	w.WriteHeader(statusCode)
	if err := templates.ExecuteTemplate(w, name, data); err != nil {
		slog.Error("render processor page", "template", name, "error", err)
	}
}
