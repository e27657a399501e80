// Converts between a manual measurement and the text of its form.
import Big from 'big.js';
import { formatNumber } from '../../../domain/format';
import { parseLength } from '../../../domain/lengths';
import { parseQuantity } from '../../../domain/parse';
import {
  createTextRules,
  getRangeError,
  LIMITS,
} from '../../../domain/validation';

const VALUE_LIMITS = LIMITS.capture.value;

/** Linear feet may be typed in feet and inches. */
function parseMeasuredValue(text, unit) {
  if (unit !== 'lf') {
    return parseQuantity(text);
  }
  const { value, error } = parseLength(text);
  return error
    ? { error }
    : { value: new Big(value).round(VALUE_LIMITS.decimalPlaces).toNumber() };
}

export const MEASUREMENT_RULES = {
  label: createTextRules(LIMITS.capture.label, {
    required: 'Say what you measured.',
  }),
  value: createTextRules(LIMITS.capture.label, {
    required: 'Enter the measurement.',
    validate: (text, { unit }) => {
      const { value, error } = parseMeasuredValue(text, unit);
      return error ?? getRangeError(value, VALUE_LIMITS);
    },
  }),
};

export function toMeasurementValues(capture) {
  return capture
    ? {
        label: capture.label,
        value: formatNumber(capture.value),
        unit: capture.unit,
      }
    : { label: '', value: '', unit: 'sqft' };
}

export function toMeasurementFields({ label, value, unit }) {
  return {
    label: label.trim(),
    value: parseMeasuredValue(value, unit).value,
    unit,
  };
}
