package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/mail"
	"chalkline/server/internal/model"
	"chalkline/server/internal/validation"
)

const (
	codeLifetime    = 10 * time.Minute
	maxFailureCount = 5
	lockDuration    = 10 * time.Minute
)

var emailCodeLimit = database.RateLimit{
	Name: "codes per e-mail address", MaxCount: 5, Window: 15 * time.Minute, Code: apperror.CodeLimitExceeded,
}

// signInCode is the sign-in state of an e-mail address, whether or not it has an account.
type signInCode struct {
	Email    string `gorm:"primaryKey"`
	CodeHash []byte
	// FailureCount carries over to a new code, so that new codes buy no more guesses.
	FailureCount int
	ExpiresAt    time.Time
	LockedUntil  *time.Time
}

// Session is the result of a sign-in.
type Session struct {
	Token string
	// FirstSignIn is true while the user belongs to no business.
	FirstSignIn bool
}

// RequestCode e-mails a new code, which replaces the previous one.
func (s *Service) RequestCode(ctx context.Context, typedEmail, ipAddress string) error {
	email, err := validation.NormalizeEmail("email", typedEmail)
	if err != nil {
		return err
	}
	randomNumber, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate a code: %w", err)
	}
	code := fmt.Sprintf("%06d", randomNumber)
	ipCodeLimit := database.RateLimit{
		Name: "codes per IP address", MaxCount: s.CodesPerIPPerHour, Window: time.Hour, Code: apperror.CodeLimitExceeded,
	}

	return s.DB.Write(ctx, func(tx *database.Tx) error {
		state, err := acquireSignInCode(tx, email)
		if err != nil {
			return err
		}
		if err := tx.ConsumeRateLimit(emailCodeLimit, email); err != nil {
			return err
		}
		if err := tx.ConsumeRateLimit(ipCodeLimit, ipAddress); err != nil {
			return err
		}
		state.CodeHash, state.ExpiresAt = s.hashCode(email, code), tx.Now.Add(codeLifetime)
		if err := tx.Select("*").Updates(state).Error; err != nil {
			return err
		}
		return s.Outbox.Enqueue(tx, newCodeMessage(email, code))
	})
}

// VerifyCode exchanges a code for a session, and creates the user at the first sign-in.
func (s *Service) VerifyCode(ctx context.Context, typedEmail, typedCode string) (Session, error) {
	email, err := validation.NormalizeEmail("email", typedEmail)
	if err != nil {
		return Session{}, err
	}
	code := strings.Join(strings.FieldsFunc(typedCode, func(character rune) bool {
		return unicode.IsSpace(character) || character == '-'
	}), "")

	var user model.User
	isCodeValid := false
	err = s.DB.Write(ctx, func(tx *database.Tx) error {
		state, err := acquireSignInCode(tx, email)
		if err != nil {
			return err
		}
		isCodeValid = tx.Now.Before(state.ExpiresAt) && hmac.Equal(state.CodeHash, s.hashCode(email, code))
		if !isCodeValid {
			// The refusal is returned after the commit, which stores the failure.
			return recordFailure(tx, state)
		}
		if err := tx.Delete(state).Error; err != nil {
			return err
		}
		return tx.Where("email = ?", email).Attrs(model.User{ID: uuid.New(), Email: email}).FirstOrCreate(&user).Error
	})
	if err != nil {
		return Session{}, err
	}
	if !isCodeValid {
		return Session{}, apperror.New(apperror.InvalidCode, "code is wrong or has expired").
			WithField("code", apperror.RuleInvalid)
	}

	actor, err := s.FindActor(ctx, user.ID)
	if err != nil {
		return Session{}, err
	}
	token, err := s.IssueToken(user.ID)
	return Session{Token: token, FirstSignIn: !actor.HasBusiness()}, err
}

// DeleteExpiredCodes forgets the addresses whose code and lock have both expired.
func (s *Service) DeleteExpiredCodes(ctx context.Context) error {
	now := s.DB.Now()
	return s.DB.Query(ctx).Where("expires_at <= ? AND (locked_until IS NULL OR locked_until <= ?)", now, now).
		Delete(&signInCode{}).Error
}

// acquireSignInCode returns the state of email under a row lock, so that parallel guesses
// are counted one by one. It returns too_many_attempts while the address is locked out.
func acquireSignInCode(tx *database.Tx, email string) (*signInCode, error) {
	state := &signInCode{Email: email, ExpiresAt: tx.Now.Add(codeLifetime)}
	keepExisting := clause.OnConflict{
		Columns: []clause.Column{{Name: "email"}}, DoUpdates: clause.AssignmentColumns([]string{"email"}),
	}
	if err := tx.Clauses(keepExisting, clause.Returning{}).Create(state).Error; err != nil {
		return nil, err
	}
	if state.LockedUntil != nil && tx.Now.Before(*state.LockedUntil) {
		refusal := apperror.New(apperror.TooManyAttempts, "email is locked for %.0f minutes after %d wrong codes",
			lockDuration.Minutes(), maxFailureCount)
		refusal.RetryAfter = state.LockedUntil.Sub(tx.Now)
		return nil, refusal
	}
	return state, nil
}

func recordFailure(tx *database.Tx, state *signInCode) error {
	state.FailureCount++
	if state.FailureCount >= maxFailureCount {
		state.CodeHash, state.FailureCount, state.LockedUntil = nil, 0, new(tx.Now.Add(lockDuration))
	}
	return tx.Select("*").Updates(state).Error
}

func (s *Service) hashCode(email, code string) []byte {
	hash := hmac.New(sha256.New, s.Secret)
	hash.Write([]byte("sign-in code\n" + email + "\n" + code))
	return hash.Sum(nil)
}

func newCodeMessage(email, code string) mail.Message {
	return mail.Message{
		To:         email,
		Subject:    code + " is your Chalkline sign-in code",
		Brand:      mail.AppBrand,
		Heading:    "Your sign-in code",
		Paragraphs: []string{fmt.Sprintf("Type this code in the app. It works once, for %.0f minutes.", codeLifetime.Minutes())},
		Code:       code,
		Footnote:   "Didn’t ask for a code? Ignore this e-mail. Nobody can sign in without it.",
	}
}
