import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  formatAmountInput,
  formatMoney,
  formatNumber,
} from '../../domain/format';
import { parseAmount, parsePercentage } from '../../domain/parse';
import {
  createAmountRules,
  createPercentageRules,
  LIMITS,
} from '../../domain/validation';
import { updateEstimate } from '../../store/estimates';
import { showErrorToast } from '../forms/showErrorToast';

const TAX_RATE_RULES = createPercentageRules(LIMITS.estimate.taxRatePct);

function createDiscountRules(subtotal) {
  return createAmountRules(LIMITS.estimate.discountAmt, {
    validate: discountAmt =>
      discountAmt > subtotal
        ? `Can’t be more than the ${formatMoney(subtotal)} subtotal.`
        : undefined,
  });
}

/** TextField props that save `estimate[field]` on each keystroke. Blank text saves 0. */
function useNumberField(estimate, field, { rules, parseText, formatValue }) {
  const dispatch = useDispatch();
  const [typedText, setTypedText] = useState(null);
  const valueAtFocus = useRef(estimate[field]);
  const value =
    typedText ?? (estimate[field] ? formatValue(estimate[field]) : '');
  const validation = rules.validate(value);
  const error = validation === true ? undefined : validation;

  function onChangeText(text) {
    setTypedText(text);
    // Refused text such as "200" must not leave its valid prefix "20" saved.
    const savedValue =
      rules.validate(text) === true
        ? (parseText(text).value ?? 0)
        : valueAtFocus.current;
    dispatch(
      updateEstimate({ id: estimate.id, fields: { [field]: savedValue } }),
    ).catch(showErrorToast);
  }

  function onFocus() {
    valueAtFocus.current = estimate[field];
  }

  function onBlur() {
    if (!error) {
      setTypedText(null);
    }
  }

  return { value, error, onChangeText, onFocus, onBlur };
}

/**
 * @param {object} estimate
 * @param {number} subtotal
 * @returns {{discountField: object, taxRateField: object, blockingReason: string | undefined}}
 *   The TextField props of both fields, and why the estimate cannot be previewed.
 */
export function useAdjustments(estimate, subtotal) {
  const discountField = useNumberField(estimate, 'discountAmt', {
    rules: createDiscountRules(subtotal),
    parseText: parseAmount,
    formatValue: formatAmountInput,
  });
  const taxRateField = useNumberField(estimate, 'taxRatePct', {
    rules: TAX_RATE_RULES,
    parseText: parsePercentage,
    formatValue: formatNumber,
  });
  const blockingReason =
    (discountField.error && 'Fix the discount first') ??
    (taxRateField.error && 'Fix the tax rate first');
  return { discountField, taxRateField, blockingReason };
}
