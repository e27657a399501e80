// Package auth signs users in with e-mailed codes and identifies them by session token.
package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/mail"
	"chalkline/server/internal/model"
)

const sessionLifetime = 180 * 24 * time.Hour

// Service issues and checks codes and tokens.
type Service struct {
	DB     *database.DB
	Outbox *mail.Outbox
	// Secret signs tokens and keys the hashes of codes.
	Secret            []byte
	CodesPerIPPerHour int
}

// IssueToken returns a session token. It names only the user, so it survives a change of membership.
func (s *Service) IssueToken(userID uuid.UUID) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Subject:   userID.String(),
		ExpiresAt: jwt.NewNumericDate(s.DB.Now().Add(sessionLifetime)),
	}).SignedString(s.Secret)
}

// ParseToken returns the user id of a valid session token.
func (s *Service) ParseToken(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.DB.Now))
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.Subject)
}

const findActorSQL = `
SELECT users.id AS user_id, users.email, users.membership_revoked,
    members.business_id, members.role, businesses.sync_counter
FROM users
LEFT JOIN members ON members.auth_user_id = users.id
LEFT JOIN businesses ON businesses.id = members.business_id
WHERE users.id = ?`

// FindActor returns the user with their current membership, in one statement.
func (s *Service) FindActor(ctx context.Context, userID uuid.UUID) (model.Actor, error) {
	var actor model.Actor
	result := s.DB.Query(ctx).Raw(findActorSQL, userID).Scan(&actor)
	if result.Error != nil {
		return model.Actor{}, fmt.Errorf("find user %s: %w", userID, result.Error)
	}
	if result.RowsAffected == 0 {
		return model.Actor{}, apperror.New(apperror.Unauthorized, "user %s does not exist", userID)
	}
	return actor, nil
}
