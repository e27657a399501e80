package httpapi

import (
	"context"

	"chalkline/server/api"
)

// RequestSignInCode implements requestSignInCode.
func (s *Server) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	return api.RequestSignInCode204Response{}, s.Auth.RequestCode(ctx, request.Body.Email, getEchoContext(ctx).RealIP())
}

// VerifySignInCode implements verifySignInCode.
func (s *Server) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	session, err := s.Auth.VerifyCode(ctx, request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.VerifySignInCode200JSONResponse{Token: session.Token, FirstSignIn: session.FirstSignIn}, nil
}

// GetAccount implements getAccount.
func (s *Server) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	actor, rates := getActor(ctx), s.Businesses.FeeRates
	account := api.GetAccount200JSONResponse{
		UserID:               actor.UserID,
		Email:                actor.Email,
		PaymentsEnabled:      s.Capabilities.PaymentsEnabled,
		AssistantEnabled:     s.Capabilities.AssistantEnabled,
		TranscriptionEnabled: s.Capabilities.TranscriptionEnabled,
		CardFeePct:           rates.CardFeePct,
		CardFeeFixed:         rates.CardFeeFixed,
		BankFeePct:           rates.BankFeePct,
		BankFeeCap:           rates.BankFeeCap,
	}
	if actor.HasBusiness() {
		account.BusinessID, account.Role = &actor.BusinessID, &actor.Role
	}
	return account, nil
}

// DeleteAccount implements deleteAccount.
func (s *Server) DeleteAccount(ctx context.Context, request api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, s.Accounts.Delete(ctx, getActor(ctx), getValueOrZero(request.Body.BusinessName))
}
