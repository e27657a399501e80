// Converts between decimal feet and the feet and inches that people type and read.
import Big from 'big.js';
import { formatNumber } from './format';
import { parseQuantity } from './parse';

const INCHES_PER_FOOT = 12;
const FEET_DECIMAL_PLACES = 4;
const EIGHTHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];
const EIGHTHS_PER_FOOT = INCHES_PER_FOOT * EIGHTHS.length;

const INCH_MARK_PATTERN = /["″“”]|['′‘’`]{2}|inch(?:es)?|in\.?/gi;
const FOOT_MARK_PATTERN = /[′‘’`]|f(?:ee|oo)t|ft\.?/gi;
const METRIC_PATTERN = /\d\s*(?:[cm]?m|met(?:er|re)s?)\b/i;
// `12' 6"`, `12'-6`, `12'` or `150"`
const MARKED_PATTERN = /^(?:([^'"]+)'[\s,-]*)?(?:([^'"]+)"?)?$/;
// `12 6`, `12-6` or `12 6 1/2`, but not `12 1/2`
const UNMARKED_PATTERN =
  /^(\d+)[\s-]+(\d+(?![\d\s]*[/⁄])[^'"]*|\d+[\s-]+\d+\/\d+)"?$/;
const FORMAT_ERROR = 'Use feet and inches, like 12′ 6″.';

/** Returns the texts of the feet and the inches, either of which may be missing, or null. */
function splitLength(text) {
  const match = text.match(UNMARKED_PATTERN);
  if (match) {
    return match.slice(1);
  }
  return /['"]/.test(text) ? text.match(MARKED_PATTERN)?.slice(1) : [text];
}

/**
 * Accepts `12'6"`, `12′ 6½″`, `12 ft 6 in`, `12 6`, `150"` and `12.5`.
 *
 * @param {string} text
 * @returns {import('./parse').ParseResult} `value` is in feet, rounded to four decimals.
 */
export function parseLength(text) {
  if (METRIC_PATTERN.test(text)) {
    return { error: 'Use feet and inches, not metric.' };
  }
  const normalizedText = text
    .replace(INCH_MARK_PATTERN, '"')
    .replace(FOOT_MARK_PATTERN, "'")
    .trim();
  const parts = splitLength(normalizedText);
  if (!parts || !/^[\p{N}\p{Pd}−\s.,/⁄'"]+$/u.test(normalizedText)) {
    return { error: FORMAT_ERROR };
  }

  const [feetText, inchesText] = parts;
  const feet = parseQuantity(feetText ?? '0');
  const inches = parseQuantity(inchesText ?? '0');
  if (feet.error || inches.error) {
    return { error: feet.error ?? inches.error };
  }
  if (feet.value > 0 && inches.value >= INCHES_PER_FOOT) {
    return { error: 'After feet, the inches must be under 12.' };
  }
  return { value: toFeet(feet.value, inches.value) };
}

/** @param {number} feet @param {number} inches @returns {number} Feet, rounded to four decimals. */
export function toFeet(feet, inches) {
  return new Big(inches)
    .div(INCHES_PER_FOOT)
    .plus(feet)
    .round(FEET_DECIMAL_PLACES, Big.roundHalfUp)
    .toNumber();
}

/** Rounds to an eighth of an inch: `12.5417` gives `12′ 6½″`, and `8` gives `8′`. */
export function formatLength(lengthFt) {
  const eighthCount = Math.round(lengthFt * EIGHTHS_PER_FOOT);
  const feet = Math.floor(eighthCount / EIGHTHS_PER_FOOT);
  const inches = Math.floor((eighthCount % EIGHTHS_PER_FOOT) / EIGHTHS.length);
  const inchesText = `${inches || ''}${EIGHTHS[eighthCount % EIGHTHS.length]}`;
  const parts = [
    feet > 0 && `${formatNumber(feet)}′`,
    inchesText && `${inchesText}″`,
  ];
  return parts.filter(Boolean).join(' ') || '0′';
}

/** The text of a length field, which `parseLength` reads back as exactly `lengthFt`. */
export function formatLengthInput(lengthFt) {
  const text = formatLength(lengthFt);
  return parseLength(text).value === lengthFt ? text : formatNumber(lengthFt);
}
