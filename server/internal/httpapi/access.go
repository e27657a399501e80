package httpapi

import (
	"context"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	echojwt "github.com/labstack/echo-jwt/v4"
	"github.com/labstack/echo/v4"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

// Keys of the Echo context.
const (
	userIDKey = "userID"
	actorKey  = "actor"
)

// getActor returns the signed-in user, who has the access that the operation's x-access names.
func getActor(ctx context.Context) model.Actor {
	return getEchoContext(ctx).Get(actorKey).(model.Actor)
}

// newAccessChecks returns the middleware that enforces the operation's security and x-access.
func (s *Server) newAccessChecks(operation *openapi3.Operation) []echo.MiddlewareFunc {
	if operation.Security != nil && len(*operation.Security) == 0 {
		return nil
	}
	checkToken := echojwt.WithConfig(echojwt.Config{
		ContextKey:     userIDKey,
		ParseTokenFunc: func(_ echo.Context, token string) (any, error) { return s.Auth.ParseToken(token) },
		ErrorHandler: func(echo.Context, error) error {
			return apperror.New(apperror.Unauthorized, "the Authorization header holds no valid bearer token")
		},
	})
	access, _ := operation.Extensions["x-access"].(string)
	checkActor := func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			actor, err := s.Auth.FindActor(c.Request().Context(), c.Get(userIDKey).(uuid.UUID))
			if err != nil {
				return err
			}
			if err := checkAccess(actor, access); err != nil {
				return err
			}
			c.Set(actorKey, actor)
			return next(c)
		}
	}
	return []echo.MiddlewareFunc{checkToken, checkActor}
}

func checkAccess(actor model.Actor, access string) error {
	switch {
	case access == "user":
		return nil
	case !actor.HasBusiness() && actor.MembershipRevoked:
		return apperror.New(apperror.MembershipRevoked, "user %s was removed from the business", actor.UserID)
	case !actor.HasBusiness():
		return apperror.New(apperror.BusinessRequired, "user %s belongs to no business", actor.UserID)
	case access == "owner" && !actor.IsOwner():
		return apperror.New(apperror.OwnerOnly, "role is %s, expected owner", actor.Role)
	}
	return nil
}
