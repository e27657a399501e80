package estimate

import (
	"context"

	"github.com/google/uuid"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
)

// Delete removes the estimate with its captures, proposals and files. It returns
// estimate_changed unless the status and version are the ones that the user saw.
// checkDeletable, which may be nil, runs under the business's lock and can refuse the deletion.
func (s *Service) Delete(
	ctx context.Context, businessID, id uuid.UUID, expectedStatus model.EstimateStatus, expectedVersion int,
	checkDeletable func(tx *database.Tx) error,
) error {
	_, err := s.closeVersion(ctx, businessID, id, expectedStatus, expectedVersion, func(tx *database.Tx, estimate *model.Estimate) error {
		if checkDeletable != nil {
			if err := checkDeletable(tx); err != nil {
				return err
			}
		}
		return s.deleteEstimate(tx, estimate)
	})
	return err
}

// DeleteDrafts removes a client's drafts. It returns client_has_estimates if the client has
// an estimate in any other status.
func (s *Service) DeleteDrafts(tx *database.Tx, clientID uuid.UUID) error {
	var estimates []*model.Estimate
	if err := tx.Where("business_id = ? AND client_id = ?", tx.Business.ID, clientID).Find(&estimates).Error; err != nil {
		return err
	}
	for _, estimate := range estimates {
		if estimate.Status != model.EstimateDraft {
			return apperror.New(apperror.ClientHasEstimates, "client %s has estimate %d, which is %s",
				clientID, estimate.Number, estimate.Status)
		}
	}
	for _, draft := range estimates {
		if err := s.deleteEstimate(tx, draft); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) deleteEstimate(tx *database.Tx, estimate *model.Estimate) error {
	if err := payment.CloseRequestsForDeletion(tx, estimate); err != nil {
		return err
	}

	var filePaths, logoPaths []string
	err := tx.Model(&model.Capture{}).Where("estimate_id = ? AND media_path IS NOT NULL", estimate.ID).
		Pluck("media_path", &filePaths).Error
	if err != nil {
		return err
	}
	var proposals []model.Proposal
	if err := tx.Select("pdf_path", "logo_path").Where("estimate_id = ?", estimate.ID).Find(&proposals).Error; err != nil {
		return err
	}
	for _, proposal := range proposals {
		filePaths = append(filePaths, proposal.PDFPath)
		if proposal.LogoPath != nil {
			logoPaths = append(logoPaths, *proposal.LogoPath)
		}
	}

	// Foreign keys cascade to the estimate's other records, and phones follow its one tombstone.
	if err := tx.Delete(estimate).Error; err != nil {
		return err
	}
	if err := tx.AddTombstones(model.EntityEstimate, estimate.ID); err != nil {
		return err
	}
	if err := s.Cleaner.DeleteFiles(tx, filePaths...); err != nil {
		return err
	}
	return s.Cleaner.DeleteUnusedLogos(tx, logoPaths...)
}
