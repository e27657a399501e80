import { exceedsTotalLimit } from '../../domain/estimateLimits';
import {
  formatAmountInput,
  formatMoney,
  formatNumber,
} from '../../domain/format';
import { parseAmount, parsePercentage } from '../../domain/parse';
import { applyDiscountAndTax } from '../../domain/totals';
import {
  createAmountRules,
  createPercentageRules,
  LIMITS,
} from '../../domain/validation';
import { describeError } from '../../store/errors';
import { useNumberField } from './useNumberField';

/**
 * @param {object} estimate
 * @returns {{discountField: object, taxRateField: object, totals: object, blockingReason?: string}}
 *   The TextField props of both fields, the totals as typed, and why the estimate cannot be previewed.
 */
export function useAdjustments(estimate) {
  const { subtotal } = estimate;

  function getTotalLimitError(fields) {
    return exceedsTotalLimit(subtotal, { ...estimate, ...fields })
      ? describeError({ code: 'total_limit_exceeded' })
      : undefined;
  }

  const discount = useNumberField(estimate, 'discountAmt', {
    rules: createAmountRules(LIMITS.estimate.discountAmt, {
      validate: discountAmt =>
        discountAmt > subtotal
          ? `Can’t be more than the ${formatMoney(subtotal)} subtotal.`
          : getTotalLimitError({ discountAmt }),
    }),
    parseText: parseAmount,
    formatValue: formatAmountInput,
  });
  const taxRate = useNumberField(estimate, 'taxRatePct', {
    rules: createPercentageRules(LIMITS.estimate.taxRatePct, {
      validate: taxRatePct => getTotalLimitError({ taxRatePct }),
    }),
    parseText: parsePercentage,
    formatValue: formatNumber,
  });

  return {
    discountField: discount.inputProps,
    taxRateField: taxRate.inputProps,
    totals: applyDiscountAndTax(subtotal, {
      discountAmt: discount.value,
      taxRatePct: taxRate.value,
    }),
    blockingReason:
      (discount.inputProps.error && 'Fix the discount first') ??
      (taxRate.inputProps.error && 'Fix the tax rate first'),
  };
}
