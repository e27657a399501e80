// Turns the Request Payment form into an API input and the figures to show until the server confirms them.
import { calculateFeeBreakdowns } from './fees';
import { formatAmountInput, formatMoney, formatNumber } from './format';
import { parseAmount, parsePercentage } from './parse';
import { PAYMENT_LIMITS, calculateBaseAmount } from './payments';
import { createAmountRules, createPercentageRules } from './validation';

export const DEPOSIT_PRESETS = [10, 25, 30, 50];

/**
 * @typedef {object} PaymentForm
 * @property {'full' | 'deposit' | 'fixed'} amountKind
 * @property {number | 'other'} depositPreset
 * @property {string} depositPct Typed text, used when `depositPreset` is `other`.
 * @property {string} fixedAmount Typed text.
 * @property {boolean} isCardAllowed
 * @property {boolean} isBankDebitAllowed
 * @property {import('./fees').FeePayer | 'policy'} feePayer
 */

/** @type {PaymentForm} */
export const DEFAULT_PAYMENT_FORM = {
  amountKind: 'full',
  depositPreset: 50,
  depositPct: '',
  fixedAmount: '',
  isCardAllowed: true,
  isBankDebitAllowed: true,
  feePayer: 'policy',
};

const DEPOSIT_RULES = createPercentageRules(PAYMENT_LIMITS.depositPct, {
  required: 'Enter a percentage.',
});
const FIXED_AMOUNT_RULES = createAmountRules(
  { decimalPlaces: PAYMENT_LIMITS.baseAmount.decimalPlaces },
  { required: 'Enter an amount.' },
);

/** @returns {PaymentForm} The form that asks for the same payment as `request`. */
export function createResendForm(request, remainingAmount) {
  const isCardAllowed = request.methods.includes('card');
  const form = {
    ...DEFAULT_PAYMENT_FORM,
    isCardAllowed,
    isBankDebitAllowed: request.methods.includes('bank_debit'),
    // Without a card, `feePayer` is always `contractor` and records no choice.
    feePayer: isCardAllowed ? request.feePayer : 'policy',
  };
  if (request.amountKind === 'deposit') {
    const { depositPct } = request;
    return DEPOSIT_PRESETS.includes(depositPct)
      ? { ...form, amountKind: 'deposit', depositPreset: depositPct }
      : {
          ...form,
          amountKind: 'deposit',
          depositPreset: 'other',
          depositPct: formatNumber(depositPct),
        };
  }
  if (request.amountKind === 'full' && request.baseAmount === remainingAmount) {
    return form;
  }
  return {
    ...form,
    amountKind: 'fixed',
    fixedAmount: formatAmountInput(request.baseAmount),
  };
}

function parseAmountInput({
  amountKind,
  depositPreset,
  depositPct,
  fixedAmount,
}) {
  if (amountKind === 'full') {
    return { amountInput: { amountKind } };
  }
  if (amountKind === 'fixed') {
    const result = FIXED_AMOUNT_RULES.validate(fixedAmount);
    return result === true
      ? {
          amountInput: {
            amountKind,
            fixedAmount: parseAmount(fixedAmount).value,
          },
        }
      : { error: result };
  }
  const text = depositPreset === 'other' ? depositPct : String(depositPreset);
  const result = DEPOSIT_RULES.validate(text);
  return result === true
    ? { amountInput: { amountKind, depositPct: parsePercentage(text).value } }
    : { error: result };
}

function getBaseAmountError(baseAmount, remainingAmount) {
  const { minimum, maximum } = PAYMENT_LIMITS.baseAmount;
  if (baseAmount > remainingAmount) {
    return `Only ${formatMoney(remainingAmount)} is left to request.`;
  }
  if (baseAmount < minimum) {
    return `A request must be at least ${formatMoney(minimum)}.`;
  }
  return baseAmount > maximum
    ? `One request can be ${formatMoney(maximum)} at most.`
    : undefined;
}

/**
 * @typedef {object} PaymentQuote
 * @property {object | null} input A PaymentPreviewInput, or null while the form is invalid.
 * @property {string} [amountError]
 * @property {number} [depositPct]
 * @property {number | null} baseAmount Null if the form gives no amount.
 * @property {string[]} methods
 * @property {import('./fees').FeePayer} feePayer
 * @property {object[]} feeBreakdowns Empty while `amountError` is set.
 */

/**
 * @param {PaymentForm} form
 * @param {{estimate: object, business: object, remainingAmount: number, isOwner: boolean}} context
 * @returns {PaymentQuote}
 */
export function createPaymentQuote(
  form,
  { estimate, business, remainingAmount, isOwner },
) {
  const methods = [
    form.isCardAllowed && 'card',
    form.isBankDebitAllowed && 'bank_debit',
  ].filter(Boolean);
  const chosenPayer =
    isOwner && form.feePayer !== 'policy' ? form.feePayer : undefined;
  const feePayer = chosenPayer ?? business.feePayer;

  const { amountInput, error } = parseAmountInput(form);
  const baseAmount = amountInput
    ? calculateBaseAmount(amountInput, {
        total: estimate.total,
        remainingAmount,
      })
    : null;
  const amountError = error ?? getBaseAmountError(baseAmount, remainingAmount);
  const isValid = !amountError && methods.length > 0;
  return {
    input: isValid
      ? {
          estimateId: estimate.id,
          ...amountInput,
          methods,
          feePayer: chosenPayer,
        }
      : null,
    amountError,
    depositPct: amountInput?.depositPct,
    baseAmount,
    methods,
    feePayer,
    feeBreakdowns: isValid
      ? calculateFeeBreakdowns({ baseAmount, feePayer, methods }, business)
      : [],
  };
}
