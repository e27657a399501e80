import Big from 'big.js';
import { calculatePercentage, roundMoney, subtractAmount } from './money';

/**
 * A Business, an Account and a PaymentRequest each have these fields.
 *
 * @typedef {{cardFeePct: number, cardFeeFixed: number, bankFeePct: number, bankFeeCap: number}} FeeRates
 * @typedef {'contractor' | 'client'} FeePayer
 * @typedef {{feePayer: FeePayer, feeAmount: number, clientCharge: number, netPayout: number}} Fee
 */

/** The largest surcharge that Visa allows, as a percentage of the base amount. */
export const SURCHARGE_LIMIT_PCT = 3;

/** What the client is told in writing before a fee is passed on. */
export const FEE_DISCLOSURE = 'A fee applies if you pay by credit card.';

function createFee(feePayer, clientCharge, feeAmount) {
  const netPayout = subtractAmount(clientCharge, feeAmount);
  return { feePayer, feeAmount, clientCharge, netPayout };
}

/**
 * The rate applies to the whole charge, so a fee that the client covers is grossed up.
 *
 * @param {number} baseAmount
 * @param {FeePayer} feePayer
 * @param {FeeRates} rates
 * @returns {Fee}
 */
export function calculateCardFee(baseAmount, feePayer, rates) {
  const base = new Big(baseAmount);
  const rate = new Big(rates.cardFeePct).div(100);
  if (feePayer === 'contractor') {
    const feeAmount = roundMoney(base.times(rate).plus(rates.cardFeeFixed));
    return createFee(feePayer, baseAmount, feeAmount);
  }
  const clientCharge = roundMoney(
    base.plus(rates.cardFeeFixed).div(new Big(1).minus(rate)),
  );
  const feeAmount = subtractAmount(clientCharge, baseAmount);
  return createFee(feePayer, clientCharge, feeAmount);
}

/** @param {number} baseAmount @param {FeeRates} rates @returns {Fee} */
export function calculateBankFee(baseAmount, { bankFeePct, bankFeeCap }) {
  const uncappedFee = calculatePercentage(baseAmount, bankFeePct);
  return createFee('contractor', baseAmount, Math.min(uncappedFee, bankFeeCap));
}

/**
 * One breakdown per funding method that `methods` allows. The first is the one that a
 * request reports until it is paid. Only a credit card can carry the fee to the client.
 *
 * @param {{baseAmount: number, feePayer: FeePayer, methods: ('card' | 'bank_debit')[]}} request
 * @param {FeeRates} rates
 * @returns {(Fee & {method: 'credit_card' | 'debit_card' | 'bank_debit'})[]}
 */
export function calculateFeeBreakdowns(
  { baseAmount, feePayer, methods },
  rates,
) {
  const breakdowns = [];
  if (methods.includes('card')) {
    breakdowns.push(
      {
        method: 'credit_card',
        ...calculateCardFee(baseAmount, feePayer, rates),
      },
      {
        method: 'debit_card',
        ...calculateCardFee(baseAmount, 'contractor', rates),
      },
    );
  }
  if (methods.includes('bank_debit')) {
    breakdowns.push({
      method: 'bank_debit',
      ...calculateBankFee(baseAmount, rates),
    });
  }
  return breakdowns;
}

/** @param {number} feeAmount @param {number} baseAmount @returns {boolean} */
export function exceedsSurchargeLimit(feeAmount, baseAmount) {
  return new Big(feeAmount)
    .times(100)
    .gt(new Big(baseAmount).times(SURCHARGE_LIMIT_PCT));
}

/** Whether any of `feeBreakdowns` charges the client a fee. */
export function isFeePassedOn(feeBreakdowns) {
  return feeBreakdowns.some(
    ({ feePayer, feeAmount }) => feePayer === 'client' && feeAmount > 0,
  );
}

/** The breakdown of the funding `method`, if `feeBreakdowns` has one. */
export function findFeeBreakdown(feeBreakdowns, method) {
  return feeBreakdowns.find(breakdown => breakdown.method === method);
}

/** Whether two lists of breakdowns have the same methods, charges and net payouts. */
export function areFeeBreakdownsEqual(firstBreakdowns, secondBreakdowns) {
  return (
    firstBreakdowns.length === secondBreakdowns.length &&
    firstBreakdowns.every(({ method, clientCharge, netPayout }) => {
      const other = findFeeBreakdown(secondBreakdowns, method);
      return (
        other?.clientCharge === clientCharge && other.netPayout === netPayout
      );
    })
  );
}
