// Decimal arithmetic on plain numbers. Every result is rounded half up to cents.
import Big from 'big.js';

/** @param {number | Big} amount @returns {number} */
export function roundMoney(amount) {
  return new Big(amount).round(2, Big.roundHalfUp).toNumber();
}

/** @param {number[]} amounts @returns {number} */
export function sumAmounts(amounts) {
  return roundMoney(
    amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)),
  );
}

/** @param {number} amount @param {number} deduction @returns {number} */
export function subtractAmount(amount, deduction) {
  return roundMoney(new Big(amount).minus(deduction));
}

/** @param {number} amount @param {number} factor @returns {number} */
export function multiplyAmount(amount, factor) {
  return roundMoney(new Big(amount).times(factor));
}

/** @param {number} amount @param {number} percentage From 0 to 100. @returns {number} */
export function calculatePercentage(amount, percentage) {
  return roundMoney(new Big(amount).times(percentage).div(100));
}
