import { ERROR_MESSAGES, FIELD_RULE_MESSAGES } from './errorMessages';
import { getFieldLabel } from './fieldLabels';

export { CodedError } from '../api/CodedError';

const describeRule = rule =>
  FIELD_RULE_MESSAGES[rule] ?? FIELD_RULE_MESSAGES.invalid;

/** @param {{fields?: Record<string, string>} | null} error @returns {Record<string, string>} */
function describeFieldErrors(error) {
  return Object.fromEntries(
    Object.entries(error?.fields ?? {}).map(([field, rule]) => [
      field,
      `${getFieldLabel(field)} ${describeRule(rule)}.`,
    ]),
  );
}

/**
 * What went wrong and what to do about it, in the contractor's words.
 *
 * @param {{code?: string, fields?: Record<string, string>} | null} error
 * @returns {string}
 */
export function describeError(error) {
  const fieldMessages = Object.values(describeFieldErrors(error));
  if (error?.code === 'validation_failed' && fieldMessages.length > 0) {
    return fieldMessages.join(' ');
  }
  return ERROR_MESSAGES[error?.code] ?? ERROR_MESSAGES.unknown;
}
