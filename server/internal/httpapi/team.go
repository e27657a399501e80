package httpapi

import (
	"context"

	"chalkline/server/api"
)

// ListInvitations implements listInvitations.
func (s *Server) ListInvitations(ctx context.Context, _ api.ListInvitationsRequestObject) (api.ListInvitationsResponseObject, error) {
	invitations, err := s.Businesses.ListReceivedInvitations(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	response := make(api.ListInvitations200JSONResponse, len(invitations))
	for index, invitation := range invitations {
		response[index] = api.ReceivedInvitation{ID: invitation.ID, BusinessName: invitation.BusinessName}
	}
	return response, nil
}

// CreateInvitation implements createInvitation.
func (s *Server) CreateInvitation(ctx context.Context, request api.CreateInvitationRequestObject) (api.CreateInvitationResponseObject, error) {
	invitation, err := s.Businesses.CreateInvitation(ctx, getActor(ctx), request.Body.Email)
	if err != nil {
		return nil, err
	}
	return api.CreateInvitation201JSONResponse(*invitation), nil
}

// DeleteInvitation implements deleteInvitation.
func (s *Server) DeleteInvitation(ctx context.Context, request api.DeleteInvitationRequestObject) (api.DeleteInvitationResponseObject, error) {
	return api.DeleteInvitation204Response{}, s.Businesses.DeleteInvitation(ctx, getActor(ctx), request.ID)
}

// AcceptInvitation implements acceptInvitation.
func (s *Server) AcceptInvitation(ctx context.Context, request api.AcceptInvitationRequestObject) (api.AcceptInvitationResponseObject, error) {
	joined, err := s.Businesses.AcceptInvitation(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.AcceptInvitation200JSONResponse{BusinessResultJSONResponse: api.BusinessResultJSONResponse(*joined)}, nil
}

// RemoveMember implements removeMember.
func (s *Server) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	return api.RemoveMember204Response{}, s.Businesses.RemoveMember(ctx, getActor(ctx), request.ID)
}
