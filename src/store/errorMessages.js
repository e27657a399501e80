/** Each completes a sentence that starts with the field's label. */
export const FIELD_RULE_MESSAGES = {
  required: 'is required',
  invalid: 'doesn’t look right',
  too_long: 'is too long',
  too_small: 'is too small',
  too_large: 'is too large',
  too_precise: 'has too many decimal places',
  read_only: 'can’t be changed',
};

/** By the API's `ErrorCode`, followed by the app's own codes. */
export const ERROR_MESSAGES = {
  invalid_request:
    'The server didn’t understand that. Update the app and try again.',
  validation_failed: 'Something doesn’t look right. Check it and try again.',
  body_too_large: 'That’s too much to send at once. Shorten it and try again.',
  route_not_found: 'The server can’t do that. Update the app and try again.',
  not_found: 'That’s no longer there. It may have been deleted.',
  unauthorized:
    'You were signed out. Sign in again; your work is safe on this phone.',
  owner_only: 'Only the owner of the business can do that.',
  membership_revoked:
    'You’re no longer on that team, so its jobs were removed from this phone.',
  business_required: 'Set up or join a business first.',
  internal_error: 'Something went wrong on our side. Try again in a moment.',
  service_unavailable: 'The server isn’t answering. Try again in a moment.',
  invalid_code: 'That code is wrong or has expired.',
  too_many_attempts: 'Too many wrong codes. Wait 10 minutes, then try again.',
  code_limit_exceeded:
    'Too many codes were requested. Wait 15 minutes, then try again.',
  email_limit_exceeded:
    'Your business has sent 200 e-mails in the last hour. Try again later.',
  generation_limit_exceeded:
    'Your business has generated 60 estimates in the last hour. Try again later, or start blank.',
  already_in_business: 'You already belong to a business.',
  already_member: 'That person is already on your team.',
  owner_not_removable: 'The owner can’t be removed from the business.',
  business_name_mismatch: 'That doesn’t match the name of your business.',
  business_mismatch: 'Those changes belong to a business that you’ve left.',
  cursor_ahead: 'This phone needs to download your jobs again.',
  read_only_field: 'That can’t be changed from the phone.',
  record_deleted: 'That was deleted on another phone.',
  parent_not_found: 'The client or estimate that it belongs to is gone.',
  client_has_estimates:
    'This client has estimates that were sent. Delete those first.',
  line_item_limit_exceeded:
    'An estimate can have up to 500 line items. Remove one first.',
  capture_limit_exceeded:
    'An estimate can have up to 200 notes, photos and measurements. Remove one first.',
  photo_limit_exceeded:
    'An estimate can have up to 30 photos. Remove one first.',
  total_limit_exceeded: 'An estimate’s total can’t exceed $99,999,999.99.',
  file_too_large:
    'That file is too large. Pictures can be up to 15 MB; recordings and PDFs, 25 MB.',
  image_too_large: 'That picture is over 50 megapixels. Choose a smaller one.',
  unsupported_file_type:
    'That kind of file can’t be used. Pictures must be JPEG or PNG.',
  voice_note_too_long: 'A voice note can be up to 10 minutes long.',
  estimate_not_draft: 'This estimate has been sent. Revise it to make changes.',
  estimate_changed:
    'This estimate’s status has changed. Check it, then try again.',
  estimate_not_sent: 'This proposal is no longer waiting for an answer.',
  estimate_has_payment:
    'This estimate has a payment, so it has to stay as it is.',
  proposal_outdated:
    'This estimate changed while you were sending it. Check the preview and send again.',
  proposal_expired: 'This proposal has expired. Revise it to send it again.',
  proposal_decided: 'The client has already answered this proposal.',
  no_line_items: 'Add at least one line item before sending.',
  client_contact_missing: 'Add an e-mail or phone number for this client.',
  discount_exceeds_subtotal:
    'The discount is more than the subtotal. Lower it before sending.',
  valid_until_passed: 'The valid-until date has passed. Pick a later one.',
  upload_pending:
    'Photos or recordings are still uploading. Try again when they’re done.',
  assistant_disabled:
    'The assistant isn’t set up on this server. You can start blank.',
  assistant_unavailable:
    'The assistant isn’t answering. Try again, or start blank.',
  assistant_output_invalid:
    'The assistant couldn’t make an estimate from these notes. Try again, or start blank.',
  transcription_disabled: 'Transcription isn’t set up on this server.',
  transcription_failed:
    'A voice note couldn’t be transcribed. Retry it, or type what you said.',
  no_captures: 'Add a note, photo or measurement first.',
  generation_in_progress: 'The assistant is already working on this estimate.',
  generation_canceled: 'Generating was canceled. Nothing was changed.',
  draft_changed:
    'This estimate was edited while the assistant worked, so nothing was replaced. Try again.',
  payments_disabled: 'Payments aren’t turned on for this server.',
  processor_unavailable:
    'The payment service isn’t answering. Try again in a moment.',
  payout_not_ready: 'Finish setting up payouts before requesting a payment.',
  estimate_not_accepted: 'You can request payment once the client accepts.',
  amount_exceeds_remaining: 'That’s more than is left to request.',
  amount_below_minimum: 'A payment request must be at least $1.00.',
  amount_above_maximum: 'One payment request can be up to $950,000.00.',
  preview_changed: 'The amounts changed just now. Check them and send again.',
  fee_not_disclosed:
    'The proposal didn’t mention a card fee, so only the owner can pass it on.',
  payment_in_progress:
    'A payment is still processing. Try again once it has finished.',
  payment_not_cancelable:
    'This request can’t be canceled. The client may have just paid it.',
  invalid_signature: 'The payment service’s message couldn’t be verified.',

  offline: 'Needs a connection.',
  network_error:
    'Couldn’t reach the server. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again.',
  storage_failed:
    'Couldn’t save on this phone. Free up some storage and try again.',
  file_missing: 'The file is no longer on this phone.',
  pdf_too_large:
    'This proposal’s PDF is over 25 MB. Hide some photos from it, then send it again.',
  record_changed:
    'Someone worked on it from another phone, and deleting it would erase that too.',
  changes_not_synced:
    'Some changes to this job haven’t synced. Review them, then try again.',
  unknown: 'Something went wrong. Try again.',
};
