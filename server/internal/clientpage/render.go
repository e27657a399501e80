package clientpage

import (
	"bytes"
	"embed"
	"html/template"
	"strings"
	"time"

	"github.com/dustin/go-humanize"
	"github.com/labstack/echo/v4"
	"github.com/shopspring/decimal"

	"chalkline/server/internal/estimate"
	"chalkline/server/internal/mail"
	"chalkline/server/internal/model"
	"chalkline/server/internal/money"
)

//go:embed templates
var templateFiles embed.FS

var templates = template.Must(template.New("").Funcs(template.FuncMap{
	"formatMoney": money.Format,
	"getAssetURL": getAssetURL,
	"getInitials": func(name string) string { return mail.Brand{Name: name}.GetInitials() },
	"formatItems": formatItems,
}).ParseFS(templateFiles, "templates/*.gohtml"))

// page is what every page about a proposal shows.
type page struct {
	*estimate.ProposalView
	Content   *model.ProposalContent
	IsPreview bool
}

func newPage(c echo.Context, view *estimate.ProposalView) page {
	return page{ProposalView: view, Content: &view.Proposal.Content, IsPreview: isPreview(c)}
}

// GetURL returns the address of suffix under the proposal's link. It stays inside a preview.
func (p page) GetURL(suffix string) string {
	url := "/p/" + p.Proposal.PublicToken + suffix
	switch {
	case !p.IsPreview:
		return url
	case strings.Contains(suffix, "?"):
		return url + "&" + previewParameter + "=1"
	default:
		return url + "?" + previewParameter + "=1"
	}
}

// GetLocalDate returns the date of instant in the business's time zone.
func (p page) GetLocalDate(instant time.Time) model.Date {
	return p.Business.GetLocalDate(instant)
}

// itemRow is a line item as text.
type itemRow struct {
	Description string
	Factors     string
	LineTotal   string
}

// formatItems keeps function calls, which templates make by reflection, out of the items' loop.
func formatItems(lineItems []model.ProposalLineItem) []itemRow {
	rows := make([]itemRow, len(lineItems))
	for index, item := range lineItems {
		rows[index] = itemRow{
			Description: item.Description,
			Factors:     formatQuantity(item.Qty) + " " + item.Unit.GetLabel() + " × " + money.Format(item.UnitPrice),
			LineTotal:   money.Format(item.LineTotal),
		}
	}
	return rows
}

// formatQuantity formats 1250.500 as "1,250.5".
func formatQuantity(quantity decimal.Decimal) string {
	grouped := humanize.Comma(quantity.IntPart())
	if _, fraction, hasFraction := strings.Cut(quantity.String(), "."); hasFraction {
		return grouped + "." + fraction
	}
	return grouped
}

// renderTemplate buffers the page, so that a failure sends an error page and not half of this one.
func renderTemplate(c echo.Context, statusCode int, name string, data any) error {
	var html bytes.Buffer
	if err := templates.ExecuteTemplate(&html, name, data); err != nil {
		return err
	}
	return c.HTMLBlob(statusCode, html.Bytes())
}
