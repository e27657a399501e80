package httpapi

import (
	"context"

	"chalkline/server/api"
	"chalkline/server/internal/business"
)

// CreateBusiness implements createBusiness.
func (s *Server) CreateBusiness(ctx context.Context, request api.CreateBusinessRequestObject) (api.CreateBusinessResponseObject, error) {
	created, err := s.Businesses.Create(ctx, getActor(ctx), business.Profile{
		Name:       request.Body.Name,
		Phone:      request.Body.Phone,
		LicenseNo:  getValueOrZero(request.Body.LicenseNo),
		TaxRatePct: getValueOrZero(request.Body.TaxRatePct),
		FeePayer:   getValueOrZero(request.Body.FeePayer),
		TermsText:  getValueOrZero(request.Body.TermsText),
		TimeZone:   request.Body.TimeZone,
	})
	if err != nil {
		return nil, err
	}
	return api.CreateBusiness201JSONResponse{BusinessResultJSONResponse: api.BusinessResultJSONResponse(*created)}, nil
}

// UpdateFeePolicy implements updateFeePolicy.
func (s *Server) UpdateFeePolicy(ctx context.Context, request api.UpdateFeePolicyRequestObject) (api.UpdateFeePolicyResponseObject, error) {
	updated, err := s.Businesses.UpdateFeePolicy(ctx, getActor(ctx), request.Body.FeePayer)
	if err != nil {
		return nil, err
	}
	return api.UpdateFeePolicy200JSONResponse{BusinessResultJSONResponse: api.BusinessResultJSONResponse(*updated)}, nil
}

// GetLogo implements getLogo.
func (s *Server) GetLogo(ctx context.Context, _ api.GetLogoRequestObject) (api.GetLogoResponseObject, error) {
	logo, err := s.Businesses.OpenLogo(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	// The generated response closes Body.
	return api.GetLogo200AsteriskResponse{FileResultAsteriskResponse: api.FileResultAsteriskResponse{
		Body: logo, ContentType: logo.ContentType, ContentLength: logo.Size,
	}}, nil
}

// UploadLogo implements uploadLogo.
func (s *Server) UploadLogo(ctx context.Context, request api.UploadLogoRequestObject) (api.UploadLogoResponseObject, error) {
	file, err := readFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	updated, err := s.Businesses.ReplaceLogo(ctx, getActor(ctx), file)
	if err != nil {
		return nil, err
	}
	return api.UploadLogo200JSONResponse{BusinessResultJSONResponse: api.BusinessResultJSONResponse(*updated)}, nil
}

// DeleteLogo implements deleteLogo.
func (s *Server) DeleteLogo(ctx context.Context, _ api.DeleteLogoRequestObject) (api.DeleteLogoResponseObject, error) {
	updated, err := s.Businesses.DeleteLogo(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return api.DeleteLogo200JSONResponse{BusinessResultJSONResponse: api.BusinessResultJSONResponse(*updated)}, nil
}
