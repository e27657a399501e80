import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { exceedsTotalLimit } from '../../domain/estimateLimits';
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
import { describeError } from '../../store/errors';
import { updateEstimate } from '../../store/estimates';
import { showErrorToast } from '../forms/showErrorToast';

/** TextField props that save `estimate[field]` whenever the typed text is valid. Blank text saves 0. */
function useNumberField(estimate, field, { rules, parseText, formatValue }) {
  const dispatch = useDispatch();
  const [typedText, setTypedText] = useState(null);
  const [isFocused, setIsFocused] = useState(false);
  const valueAtFocus = useRef(estimate[field]);
  const saveValue = useCallback(
    number =>
      dispatch(
        updateEstimate({ id: estimate.id, fields: { [field]: number } }),
      ).catch(showErrorToast),
    [dispatch, estimate.id, field],
  );

  function getError(text) {
    const validation = rules.validate(text.trim() || '0');
    return validation === true ? undefined : validation;
  }

  const value =
    typedText ?? (estimate[field] ? formatValue(estimate[field]) : '');
  const error = getError(value);
  const typedValue =
    typedText === null || error ? null : (parseText(typedText).value ?? 0);

  // Refused text also becomes valid without a keystroke, when the line items change.
  useEffect(() => {
    if (typedValue !== null) {
      saveValue(typedValue);
    }
  }, [typedValue, saveValue]);

  if (!isFocused && typedValue === estimate[field]) {
    setTypedText(null);
  }

  function onChangeText(text) {
    setTypedText(text);
    // Refused text such as "200" must not leave its valid prefix "20" saved.
    if (getError(text)) {
      saveValue(valueAtFocus.current);
    }
  }

  function onFocus() {
    valueAtFocus.current = estimate[field];
    setIsFocused(true);
  }

  const onBlur = () => setIsFocused(false);

  return { value, error, onChangeText, onFocus, onBlur };
}

/**
 * @param {object} estimate
 * @param {number} subtotal
 * @returns {{discountField: object, taxRateField: object, blockingReason: string | undefined}}
 *   The TextField props of both fields, and why the estimate cannot be previewed.
 */
export function useAdjustments(estimate, subtotal) {
  function getTotalLimitError(fields) {
    return exceedsTotalLimit(subtotal, { ...estimate, ...fields })
      ? describeError({ code: 'total_limit_exceeded' })
      : undefined;
  }

  const discountField = useNumberField(estimate, 'discountAmt', {
    rules: createAmountRules(LIMITS.estimate.discountAmt, {
      validate: discountAmt =>
        discountAmt > subtotal
          ? `Can’t be more than the ${formatMoney(subtotal)} subtotal.`
          : getTotalLimitError({ discountAmt }),
    }),
    parseText: parseAmount,
    formatValue: formatAmountInput,
  });
  const taxRateField = useNumberField(estimate, 'taxRatePct', {
    rules: createPercentageRules(LIMITS.estimate.taxRatePct, {
      validate: taxRatePct => getTotalLimitError({ taxRatePct }),
    }),
    parseText: parsePercentage,
    formatValue: formatNumber,
  });
  const blockingReason =
    (discountField.error && 'Fix the discount first') ??
    (taxRateField.error && 'Fix the tax rate first');
  return { discountField, taxRateField, blockingReason };
}
