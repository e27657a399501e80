package business

import (
	"context"
	"errors"
	"io"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/media"
	"chalkline/server/internal/model"
)

// OpenLogo opens the business's logo, which the caller must close.
func (s *Service) OpenLogo(ctx context.Context, actor model.Actor) (*media.Object, error) {
	var business model.Business
	if err := s.DB.Query(ctx).Select("logo_path").Where("id = ?", actor.BusinessID).Find(&business).Error; err != nil {
		return nil, err
	}
	if business.LogoPath == nil {
		return nil, apperror.New(apperror.NotFound, "business %s has no logo", actor.BusinessID)
	}
	return s.Store.Open(ctx, *business.LogoPath)
}

// ReplaceLogo stores the image in content as the logo. Sent proposals keep the previous one.
func (s *Service) ReplaceLogo(ctx context.Context, actor model.Actor, content io.Reader) (*model.Business, error) {
	logoPath, err := media.SaveImage(ctx, s.Cleaner, actor.BusinessID, content)
	if err != nil {
		return nil, err
	}
	business, err := s.setLogoPath(ctx, actor, &logoPath)
	if apperror.HasCode(err, apperror.NotFound) {
		return nil, errors.Join(err, s.Store.Delete(ctx, logoPath))
	}
	return business, err
}

// DeleteLogo removes the logo. Sent proposals keep it.
func (s *Service) DeleteLogo(ctx context.Context, actor model.Actor) (*model.Business, error) {
	return s.setLogoPath(ctx, actor, nil)
}

func (s *Service) setLogoPath(ctx context.Context, actor model.Actor, logoPath *string) (*model.Business, error) {
	var business *model.Business
	err := s.DB.WriteBusiness(ctx, actor.BusinessID, func(tx *database.Tx) error {
		if logoPath != nil {
			if err := s.Cleaner.KeepFile(tx, *logoPath); err != nil {
				return err
			}
		}
		business = tx.Business
		previousPath := business.LogoPath
		business.LogoPath = logoPath
		if err := tx.UpdateRecord(business, "logo_path"); err != nil || previousPath == nil {
			return err
		}
		return s.Cleaner.DeleteUnusedLogos(tx, *previousPath)
	})
	return business, err
}
