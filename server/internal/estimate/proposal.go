package estimate

import (
	"time"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
)

// proposalSource holds the records that a proposal is copied from.
type proposalSource struct {
	business  *model.Business
	estimate  *model.Estimate
	client    *model.Client
	lineItems []model.LineItem
	photos    []model.Capture
}

func loadProposalSource(tx *database.Tx, estimate *model.Estimate) (*proposalSource, error) {
	client, err := database.FindRecord[model.Client](tx.DB, estimate.BusinessID, estimate.ClientID)
	if err != nil {
		return nil, err
	}
	source := &proposalSource{business: tx.Business, estimate: estimate, client: client}
	if err := tx.Where("estimate_id = ?", estimate.ID).Order("position, id").Find(&source.lineItems).Error; err != nil {
		return nil, err
	}
	err = tx.Where("estimate_id = ? AND kind = ? AND show_on_proposal", estimate.ID, model.CapturePhoto).
		Order("created_at, id").Find(&source.photos).Error
	return source, err
}

func (p *proposalSource) checkSendable(input SendInput, today model.Date) error {
	estimate := p.estimate
	if err := CheckEditable(estimate); err != nil {
		return err
	}
	lastChange := max(estimate.SyncSequence, p.client.SyncSequence, p.business.SyncSequence)
	switch {
	case len(p.lineItems) == 0:
		return apperror.New(apperror.NoLineItems, "estimate %s has no line items", estimate.ID)
	case estimate.DiscountAmt.GreaterThan(estimate.Subtotal):
		return apperror.New(apperror.DiscountExceedsSubtotal, "discountAmt %s is more than subtotal %s",
			estimate.DiscountAmt, estimate.Subtotal)
	case estimate.ValidUntil < today:
		return apperror.New(apperror.ValidUntilPassed, "validUntil %s is before %s", estimate.ValidUntil, today)
	case lastChange > input.Cursor:
		return apperror.New(apperror.ProposalOutdated, "the estimate, its client or the business changed at %d, after cursor %d",
			lastChange, input.Cursor)
	}
	for _, photo := range p.photos {
		if photo.MediaPath == nil {
			return apperror.New(apperror.UploadPending, "the file of photo capture %s has not been uploaded", photo.ID)
		}
	}
	return checkReachable(p.client, input.DeliveryChannel)
}

func (p *proposalSource) newProposal(pdfPath, senderEmail string, sentAt time.Time) *model.Proposal {
	estimate := p.estimate
	content := model.ProposalContent{
		BusinessName:  p.business.Name,
		BusinessPhone: p.business.Phone,
		LicenseNo:     p.business.LicenseNo,
		TermsText:     p.business.TermsText,
		ClientName:    p.client.Name,
		JobAddress:    p.client.JobAddress,
		Number:        estimate.Number,
		Title:         estimate.Title,
		ScopeText:     estimate.ScopeText,
		Subtotal:      estimate.Subtotal,
		DiscountAmt:   estimate.DiscountAmt,
		TaxRatePct:    estimate.TaxRatePct,
		TaxAmt:        estimate.TaxAmt,
		Total:         estimate.Total,
		ValidUntil:    estimate.ValidUntil,
		FeeDisclosed:  p.business.FeePayer == model.FeePayerClient,
	}
	for _, item := range p.lineItems {
		content.LineItems = append(content.LineItems, model.ProposalLineItem{
			Description: item.Description, Qty: item.Qty, Unit: item.Unit,
			UnitPrice: item.UnitPrice, Category: item.Category, LineTotal: item.LineTotal,
		})
	}
	for _, photo := range p.photos {
		content.Photos = append(content.Photos, model.ProposalPhoto{CaptureID: photo.ID, MediaPath: *photo.MediaPath, Label: photo.Label})
	}
	return &model.Proposal{
		PublicToken: estimate.PublicToken,
		BusinessID:  estimate.BusinessID,
		EstimateID:  estimate.ID,
		Version:     estimate.Version,
		Content:     content,
		LogoPath:    p.business.LogoPath,
		PDFPath:     pdfPath,
		SenderEmail: senderEmail,
		SentAt:      sentAt,
	}
}
