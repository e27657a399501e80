/** A failure that `describeError` can explain: an `ErrorCode` of the API, or one of the app's own. */
export class CodedError extends Error {
  /**
   * @param {string} code
   * @param {string} message Technical text; never shown to the user.
   * @param {{statusCode?: number, fields?: Record<string, string>, cause?: unknown}} [details]
   */
  constructor(code, message, { statusCode, fields, cause } = {}) {
    super(message, { cause });
    this.name = 'CodedError';
    this.code = code;
    this.statusCode = statusCode;
    this.fields = fields;
  }
}

const MEMBERSHIP_ERROR_CODES = [
  'membership_revoked',
  'business_required',
  'business_mismatch',
];
const RETRYABLE_STATUS_CODES = [401, 408, 429];

/** Whether the server says that the user is not in the business that the phone holds. */
export function isMembershipError({ code }) {
  return MEMBERSHIP_ERROR_CODES.includes(code);
}

/** Whether the server refused the request's content, so that resending it cannot succeed. */
export function isRejection({ statusCode, code }) {
  return (
    statusCode >= 400 &&
    statusCode < 500 &&
    !RETRYABLE_STATUS_CODES.includes(statusCode) &&
    code !== 'service_unavailable' &&
    !isMembershipError({ code })
  );
}
