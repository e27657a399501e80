// Parses numbers as people type them. An `error` is worded for the user.
import Big from 'big.js';

/** @typedef {{value: number, error?: undefined} | {value?: undefined, error: string}} ParseResult */

const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const FRACTION_PATTERN = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/;
const VULGAR_FRACTION_PATTERN = /[¼-¾⅐-⅞]/g;
const FULL_WIDTH_PATTERN = /[！-～]/g;
const MAX_DIGIT_COUNT = 15;
const FRACTION_DECIMAL_PLACES = 3;

/** Rewrites `1½` as `1 1/2`, and full-width digits and spaces as ASCII. */
function normalizeText(text) {
  return text
    .replace(
      VULGAR_FRACTION_PATTERN,
      fraction => ` ${fraction.normalize('NFKC')}`,
    )
    .replace(FULL_WIDTH_PATTERN, character => character.normalize('NFKC'))
    .replace(/⁄/g, '/')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseDecimal(text, example) {
  if (text === '') {
    return { error: `Enter a number, like ${example}.` };
  }
  if (/^[-−–]/.test(text)) {
    return { error: 'This can’t be negative.' };
  }
  const digits = GROUPED_PATTERN.test(text) ? text.replace(/,/g, '') : text;
  if (/^[\d.]*,[\d.,]*$/.test(digits)) {
    return {
      error: 'That comma is unclear. Use a period for decimals, like 1.25.',
    };
  }
  if (/\..*\./.test(digits)) {
    return { error: 'Use only one decimal point.' };
  }
  if (!DECIMAL_PATTERN.test(digits)) {
    return { error: `Use numbers only, like ${example}.` };
  }
  const value = new Big(digits);
  if (value.c.length > MAX_DIGIT_COUNT || value.e >= MAX_DIGIT_COUNT) {
    return { error: 'That number has too many digits.' };
  }
  return { value: value.toNumber() };
}

function parseDecimalOrFraction(text, example) {
  const match = text.match(FRACTION_PATTERN);
  if (!match) {
    return parseDecimal(text, example);
  }
  const [, integerPart = '0', numerator, denominator] = match;
  if (Number(denominator) === 0) {
    return { error: 'A fraction can’t have 0 on the bottom.' };
  }
  // `11/2` is usually `1 1/2` without its space.
  if (Number(numerator) > Number(denominator)) {
    return {
      error: 'That fraction is unclear. Put a space before it, like 1 1/2.',
    };
  }
  const value = new Big(numerator).div(denominator).plus(integerPart);
  return parseDecimal(value.toFixed(FRACTION_DECIMAL_PLACES), example);
}

/** Accepts `$1,250.5` and ` 12 `. @param {string} text @returns {ParseResult} */
export function parseAmount(text) {
  const digits = normalizeText(text).replace(/^\$ ?| ?\$$/g, '');
  return parseDecimal(digits, '1,250.50');
}

/** Accepts `8.25%` and `8 1/4`. @param {string} text @returns {ParseResult} */
export function parsePercentage(text) {
  const digits = normalizeText(text).replace(/ ?%$/, '');
  return parseDecimalOrFraction(digits, '8.25');
}

/**
 * Accepts `1,200.5`, `1 1/2` and `1½`. A fraction is rounded to three decimals.
 *
 * @param {string} text
 * @returns {ParseResult}
 */
export function parseQuantity(text) {
  return parseDecimalOrFraction(normalizeText(text), '12.5');
}

/** A value copied from a phone's contacts is wrapped in invisible direction marks. */
function removeFormatCharacters(text) {
  return text.replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '');
}

/** @param {string} text @returns {string} The address, trimmed and in lower case. */
export function normalizeEmail(text) {
  return removeFormatCharacters(text).trim().toLowerCase();
}

/** @param {string} text @returns {string} The number, trimmed, with ASCII spaces and hyphens. */
export function normalizePhone(text) {
  return removeFormatCharacters(text)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** @param {string | null | undefined} text @returns {string | null} The trimmed text, or null if blank. */
export function normalizeOptionalText(text) {
  return text?.trim() || null;
}
