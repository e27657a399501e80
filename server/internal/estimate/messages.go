package estimate

import (
	"fmt"

	"chalkline/server/internal/mail"
	"chalkline/server/internal/model"
	"chalkline/server/internal/money"
)

func newProposalMessage(business *model.Business, estimate *model.Estimate, client *model.Client) mail.Message {
	subjectPrefix, adjective := "Proposal", ""
	if estimate.Version > 1 {
		subjectPrefix, adjective = "Updated proposal", "updated "
	}
	footnote := fmt.Sprintf("Nothing is charged when you accept. Questions? Reply to this e-mail or call %s.", business.Phone)
	if estimate.FeeDisclosed {
		footnote = "A fee applies if you pay by credit card. " + footnote
	}
	return mail.Message{
		To:      *client.Email,
		Subject: fmt.Sprintf("%s from %s: %s", subjectPrefix, business.Name, estimate.Title),
		Brand:   mail.NewBrand(business),
		Heading: estimate.Title,
		Paragraphs: []string{
			"Hi " + client.Name + ",",
			fmt.Sprintf("Your %sproposal is ready. See the scope of work and prices, and accept or decline online.", adjective),
		},
		Rows: []mail.Row{
			{Label: "Proposal", Value: formatReference(estimate)},
			{Label: "Valid until", Value: estimate.ValidUntil.FormatLong()},
			{Label: "Total", Value: money.Format(estimate.Total), IsTotal: true},
		},
		Button:   &mail.Button{Label: "View proposal", URL: *estimate.ProposalURL},
		Footnote: footnote,
		Timeline: &mail.TimelineTarget{BusinessID: business.ID, EstimateID: estimate.ID, EstimateVersion: estimate.Version},
	}
}

// newDecisionMessage returns the notice of a decision, without a recipient.
func newDecisionMessage(estimate *model.Estimate, clientName string) mail.Message {
	message := mail.Message{
		Subject: fmt.Sprintf("%s %s proposal #%d: %s", clientName, estimate.Status, estimate.Number, estimate.Title),
		Brand:   mail.AppBrand,
		Heading: fmt.Sprintf("%s %s your proposal", clientName, estimate.Status),
		Rows:    []mail.Row{{Label: "Job", Value: estimate.Title}, {Label: "Proposal", Value: formatReference(estimate)}},
	}
	if estimate.Status == model.EstimateAccepted {
		message.Paragraphs = []string{"Open the estimate in Chalkline to request a deposit or the full amount."}
		message.Rows = append(message.Rows, mail.Row{Label: "Accepted by", Value: *estimate.AcceptedByName})
	} else {
		if estimate.DeclineReason != nil {
			message.Paragraphs = []string{"They wrote: “" + *estimate.DeclineReason + "”"}
		}
		message.Paragraphs = append(message.Paragraphs, "You can revise the estimate in Chalkline and send a new version.")
	}
	message.Rows = append(message.Rows, mail.Row{Label: "Total", Value: money.Format(estimate.Total), IsTotal: true})
	return message
}

func formatReference(estimate *model.Estimate) string {
	if estimate.Version == 1 {
		return fmt.Sprintf("#%d", estimate.Number)
	}
	return fmt.Sprintf("#%d, version %d", estimate.Number, estimate.Version)
}
