// Builds the `rules` of react-hook-form fields, whose values are the typed text.
// `limits` is a field's entry in LIMITS, such as `LIMITS.client.name`.
import Big from 'big.js';
import {
  formatCount,
  formatMoney,
  formatNumber,
  formatPercentage,
} from './format';
import LIMITS from './limits.gen.json';
import {
  normalizeEmail,
  normalizePhone,
  parseAmount,
  parsePercentage,
  parseQuantity,
} from './parse';

export { LIMITS };

/**
 * @typedef {{minLength?: number, maxLength?: number, minimum?: number, maximum?: number, decimalPlaces?: number}} Limits
 * @typedef {object} RuleOptions
 * @property {string} [required] The message for blank text. Without it, blank text is valid.
 * @property {(value: any, formValues: object) => string | undefined} [validate] A further
 *   check of the trimmed text or parsed number, which returns its message.
 * @typedef {{validate: (text: string, formValues?: object) => true | string}} Rules
 */

// A dot stands only between two atoms, as the server requires.
const EMAIL_ATOM = /[^\s@,;:<>()[\]\\".]/.source;
const EMAIL_PATTERN = new RegExp(
  `^${EMAIL_ATOM}+(\\.${EMAIL_ATOM}+)*@(${EMAIL_ATOM}+\\.)+${EMAIL_ATOM}{2,}$`,
);
const PHONE_PATTERN = /^\+?([\d\s().\-/]+)(?:(?:x|ext\.?)\s*\d+)?$/i;
const MIN_PHONE_DIGIT_COUNT = 7;
const MAX_PHONE_DIGIT_COUNT = 15;

/** @param {(text: string) => {value?: any, error?: string}} checkText */
function createRules(checkText, { required, validate } = {}) {
  return {
    validate: (text, formValues) => {
      const trimmedText = (text ?? '').trim();
      if (trimmedText === '') {
        return required ?? true;
      }
      const { value, error } = checkText(trimmedText);
      return error ?? validate?.(value, formValues) ?? true;
    },
  };
}

function getLengthError(text, { maxLength }) {
  // The server counts code points, not UTF-16 units.
  const excessCount = [...text].length - maxLength;
  return excessCount > 0
    ? `Too long by ${formatCount(excessCount, 'character')}. The limit is ${formatNumber(maxLength)}.`
    : undefined;
}

function getEmailError(text) {
  return EMAIL_PATTERN.test(normalizeEmail(text))
    ? undefined
    : 'Enter an e-mail address like name@example.com.';
}

function getPhoneError(text) {
  const match = normalizePhone(text).match(PHONE_PATTERN);
  if (!match) {
    return 'Use digits only, like (555) 010-0142.';
  }
  const digitCount = match[1].replace(/\D/g, '').length;
  if (digitCount < MIN_PHONE_DIGIT_COUNT) {
    return 'That phone number is missing some digits.';
  }
  return digitCount > MAX_PHONE_DIGIT_COUNT
    ? 'That phone number has too many digits.'
    : undefined;
}

/**
 * @param {number} value
 * @param {Limits} limits
 * @param {(limit: number) => string} [formatLimit]
 * @returns {string | undefined} The message for a `value` outside `limits`.
 */
export function getRangeError(value, limits, formatLimit = formatNumber) {
  const { minimum, maximum, decimalPlaces = 0 } = limits;
  if (!new Big(value).round(decimalPlaces).eq(value)) {
    return decimalPlaces === 0
      ? 'Use a whole number.'
      : `Use at most ${formatCount(decimalPlaces, 'decimal place')}.`;
  }
  if (value < minimum) {
    return minimum < 1
      ? 'Enter more than 0.'
      : `Enter at least ${formatLimit(minimum)}.`;
  }
  return value > maximum ? `Enter ${formatLimit(maximum)} or less.` : undefined;
}

function createStringRules(limits, options, getFormatError) {
  return createRules(
    text => ({
      value: text,
      error: getLengthError(text, limits) ?? getFormatError?.(text),
    }),
    options,
  );
}

function createNumberRules(limits, options, parseText, formatLimit) {
  return createRules(text => {
    const { value, error } = parseText(text);
    return { value, error: error ?? getRangeError(value, limits, formatLimit) };
  }, options);
}

/** @param {Limits} limits @param {RuleOptions} [options] @returns {Rules} */
export function createTextRules(limits, options) {
  return createStringRules(limits, options);
}

/** @param {RuleOptions} [options] @returns {Rules} */
export function createEmailRules(options) {
  return createStringRules(LIMITS.client.email, options, getEmailError);
}

/** @param {RuleOptions} [options] @returns {Rules} */
export function createPhoneRules(options) {
  return createStringRules(LIMITS.client.phone, options, getPhoneError);
}

/** @param {Limits} limits @param {RuleOptions} [options] @returns {Rules} */
export function createAmountRules(limits, options) {
  return createNumberRules(limits, options, parseAmount, formatMoney);
}

/** @param {Limits} limits @param {RuleOptions} [options] @returns {Rules} */
export function createPercentageRules(limits, options) {
  return createNumberRules(limits, options, parsePercentage, formatPercentage);
}

/** For quantities and counts. @param {Limits} limits @param {RuleOptions} [options] @returns {Rules} */
export function createQuantityRules(limits, options) {
  return createNumberRules(limits, options, parseQuantity, formatNumber);
}
