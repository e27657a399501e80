import { useMemo, useState } from 'react';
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
import { createValueStore } from '../../store/valueStore';

/**
 * @typedef {object} Adjustment
 * @property {'discountAmt' | 'taxRatePct'} field
 * @property {number} storedValue
 * @property {import('./numberEntry').NumberFormat} format
 * @property {import('../../store/valueStore').ValueStore<import('./numberEntry').NumberEntry | null>} entryStore
 */

function getTotalLimitError(estimate) {
  return exceedsTotalLimit(estimate.subtotal, estimate)
    ? describeError({ code: 'total_limit_exceeded' })
    : undefined;
}

function createDiscountFormat(estimate) {
  const { subtotal } = estimate;
  return {
    rules: createAmountRules(LIMITS.estimate.discountAmt, {
      validate: discountAmt =>
        discountAmt > subtotal
          ? `Can’t be more than the ${formatMoney(subtotal)} subtotal.`
          : getTotalLimitError({ ...estimate, discountAmt }),
    }),
    parseText: parseAmount,
    formatValue: formatAmountInput,
  };
}

function createTaxRateFormat(estimate) {
  return {
    rules: createPercentageRules(LIMITS.estimate.taxRatePct, {
      validate: taxRatePct => getTotalLimitError({ ...estimate, taxRatePct }),
    }),
    parseText: parsePercentage,
    formatValue: formatNumber,
  };
}

function useAdjustment(estimate, field, createFormat) {
  const [entryStore] = useState(() => createValueStore(null));
  const format = useMemo(
    () => createFormat(estimate),
    [createFormat, estimate],
  );
  return { field, storedValue: estimate[field], format, entryStore };
}

/**
 * The discount and the tax rate, for their fields and the totals. Typing does not render the caller.
 *
 * @returns {{discount: Adjustment, taxRate: Adjustment}}
 */
export function useAdjustments(estimate) {
  return {
    discount: useAdjustment(estimate, 'discountAmt', createDiscountFormat),
    taxRate: useAdjustment(estimate, 'taxRatePct', createTaxRateFormat),
  };
}
