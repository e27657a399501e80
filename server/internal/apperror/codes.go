package apperror

import "net/http"

// Code is a value of ErrorCode in openapi.yaml.
type Code string

var statusByCode = map[Code]int{}

func defineCode(name string, status int) Code {
	statusByCode[Code(name)] = status
	return Code(name)
}

// HTTPStatus returns the status of the code, or 500 for an undefined code.
func (c Code) HTTPStatus() int {
	if status, ok := statusByCode[c]; ok {
		return status
	}
	return http.StatusInternalServerError
}

// The error codes, grouped by HTTP status.
var (
	InvalidRequest   = defineCode("invalid_request", http.StatusBadRequest)
	InvalidSignature = defineCode("invalid_signature", http.StatusBadRequest)

	Unauthorized = defineCode("unauthorized", http.StatusUnauthorized)

	OwnerOnly         = defineCode("owner_only", http.StatusForbidden)
	MembershipRevoked = defineCode("membership_revoked", http.StatusForbidden)
	BusinessRequired  = defineCode("business_required", http.StatusForbidden)

	RouteNotFound  = defineCode("route_not_found", http.StatusNotFound)
	NotFound       = defineCode("not_found", http.StatusNotFound)
	ParentNotFound = defineCode("parent_not_found", http.StatusNotFound)

	AlreadyInBusiness      = defineCode("already_in_business", http.StatusConflict)
	AlreadyMember          = defineCode("already_member", http.StatusConflict)
	OwnerNotRemovable      = defineCode("owner_not_removable", http.StatusConflict)
	BusinessMismatch       = defineCode("business_mismatch", http.StatusConflict)
	CursorAhead            = defineCode("cursor_ahead", http.StatusConflict)
	RecordDeleted          = defineCode("record_deleted", http.StatusConflict)
	RecordChanged          = defineCode("record_changed", http.StatusConflict)
	ClientHasEstimates     = defineCode("client_has_estimates", http.StatusConflict)
	EstimateNotDraft       = defineCode("estimate_not_draft", http.StatusConflict)
	EstimateChanged        = defineCode("estimate_changed", http.StatusConflict)
	EstimateNotSent        = defineCode("estimate_not_sent", http.StatusConflict)
	EstimateHasPayment     = defineCode("estimate_has_payment", http.StatusConflict)
	ProposalOutdated       = defineCode("proposal_outdated", http.StatusConflict)
	ProposalExpired        = defineCode("proposal_expired", http.StatusConflict)
	ProposalDecided        = defineCode("proposal_decided", http.StatusConflict)
	UploadPending          = defineCode("upload_pending", http.StatusConflict)
	AssistantDisabled      = defineCode("assistant_disabled", http.StatusConflict)
	TranscriptionDisabled  = defineCode("transcription_disabled", http.StatusConflict)
	GenerationInProgress   = defineCode("generation_in_progress", http.StatusConflict)
	GenerationCanceled     = defineCode("generation_canceled", http.StatusConflict)
	DraftChanged           = defineCode("draft_changed", http.StatusConflict)
	PaymentsDisabled       = defineCode("payments_disabled", http.StatusConflict)
	PayoutNotReady         = defineCode("payout_not_ready", http.StatusConflict)
	EstimateNotAccepted    = defineCode("estimate_not_accepted", http.StatusConflict)
	AmountExceedsRemaining = defineCode("amount_exceeds_remaining", http.StatusConflict)
	PreviewChanged         = defineCode("preview_changed", http.StatusConflict)
	FeeNotDisclosed        = defineCode("fee_not_disclosed", http.StatusConflict)
	PaymentInProgress      = defineCode("payment_in_progress", http.StatusConflict)
	PaymentNotCancelable   = defineCode("payment_not_cancelable", http.StatusConflict)

	BodyTooLarge  = defineCode("body_too_large", http.StatusRequestEntityTooLarge)
	FileTooLarge  = defineCode("file_too_large", http.StatusRequestEntityTooLarge)
	ImageTooLarge = defineCode("image_too_large", http.StatusRequestEntityTooLarge)

	ValidationFailed        = defineCode("validation_failed", http.StatusUnprocessableEntity)
	InvalidCode             = defineCode("invalid_code", http.StatusUnprocessableEntity)
	BusinessNameMismatch    = defineCode("business_name_mismatch", http.StatusUnprocessableEntity)
	ReadOnlyField           = defineCode("read_only_field", http.StatusUnprocessableEntity)
	LineItemLimitExceeded   = defineCode("line_item_limit_exceeded", http.StatusUnprocessableEntity)
	CaptureLimitExceeded    = defineCode("capture_limit_exceeded", http.StatusUnprocessableEntity)
	PhotoLimitExceeded      = defineCode("photo_limit_exceeded", http.StatusUnprocessableEntity)
	TotalLimitExceeded      = defineCode("total_limit_exceeded", http.StatusUnprocessableEntity)
	UnsupportedFileType     = defineCode("unsupported_file_type", http.StatusUnprocessableEntity)
	VoiceNoteTooLong        = defineCode("voice_note_too_long", http.StatusUnprocessableEntity)
	NoLineItems             = defineCode("no_line_items", http.StatusUnprocessableEntity)
	ClientContactMissing    = defineCode("client_contact_missing", http.StatusUnprocessableEntity)
	DiscountExceedsSubtotal = defineCode("discount_exceeds_subtotal", http.StatusUnprocessableEntity)
	ValidUntilPassed        = defineCode("valid_until_passed", http.StatusUnprocessableEntity)
	AssistantOutputInvalid  = defineCode("assistant_output_invalid", http.StatusUnprocessableEntity)
	TranscriptionFailed     = defineCode("transcription_failed", http.StatusUnprocessableEntity)
	NoCaptures              = defineCode("no_captures", http.StatusUnprocessableEntity)
	AmountBelowMinimum      = defineCode("amount_below_minimum", http.StatusUnprocessableEntity)
	AmountAboveMaximum      = defineCode("amount_above_maximum", http.StatusUnprocessableEntity)

	TooManyAttempts         = defineCode("too_many_attempts", http.StatusTooManyRequests)
	CodeLimitExceeded       = defineCode("code_limit_exceeded", http.StatusTooManyRequests)
	EmailLimitExceeded      = defineCode("email_limit_exceeded", http.StatusTooManyRequests)
	GenerationLimitExceeded = defineCode("generation_limit_exceeded", http.StatusTooManyRequests)

	InternalError = defineCode("internal_error", http.StatusInternalServerError)

	ServiceUnavailable   = defineCode("service_unavailable", http.StatusServiceUnavailable)
	AssistantUnavailable = defineCode("assistant_unavailable", http.StatusServiceUnavailable)
	ProcessorUnavailable = defineCode("processor_unavailable", http.StatusServiceUnavailable)
)
