import Big from 'big.js';

const MINUS_SIGN = '−';

/** The label of each unit, in the order that pickers list them. */
export const UNIT_LABELS = {
  sqft: 'sq ft',
  lf: 'lin ft',
  sqyd: 'sq yd',
  ea: 'each',
  hr: 'hr',
};

export const UNITS = Object.keys(UNIT_LABELS);

function groupThousands(digits) {
  return digits.replace(/^\d+/, integerPart =>
    integerPart.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

function formatDollars(amount, decimalPlaces) {
  const digits = new Big(amount).abs().toFixed(decimalPlaces);
  return `${amount < 0 ? MINUS_SIGN : ''}$${groupThousands(digits)}`;
}

/** `1234.5` gives `$1,234.50`, and `-5` gives `−$5.00`. */
export function formatMoney(amount) {
  return formatDollars(amount, 2);
}

/** `9140.25` gives `$9,140`. */
export function formatWholeDollars(amount) {
  return formatDollars(amount, 0);
}

/** `1250.5` gives `1,250.5`. */
export function formatNumber(value) {
  return groupThousands(new Big(value).toFixed());
}

/** The text of an amount field: `1250.5` gives `1,250.50`. */
export function formatAmountInput(amount) {
  return groupThousands(new Big(amount).toFixed(2));
}

/** `8.25` gives `8.25%`. */
export function formatPercentage(percentage) {
  return `${formatNumber(percentage)}%`;
}

/** `184.8, 'sqft'` gives `184.8 sq ft`. */
export function formatQuantity(qty, unit) {
  return `${formatNumber(qty)} ${UNIT_LABELS[unit]}`;
}

/** `4.29, 'sqft'` gives `$4.29 / sq ft`, and `85, 'ea'` gives `$85.00 each`. */
export function formatUnitPrice(unitPrice, unit) {
  const separator = unit === 'ea' ? ' ' : ' / ';
  return `${formatMoney(unitPrice)}${separator}${UNIT_LABELS[unit]}`;
}

/** A line item's factors, such as `168 sq ft × $2.75`. */
export function formatLineFactors({ qty, unit, unitPrice }) {
  return `${formatQuantity(qty, unit)} × ${formatMoney(unitPrice)}`;
}

/** A card rate, such as `2.9% + 30¢`. */
export function formatCardRate({ cardFeePct, cardFeeFixed }) {
  const fixedFee =
    cardFeeFixed < 1
      ? `${new Big(cardFeeFixed).times(100)}¢`
      : formatMoney(cardFeeFixed);
  return `${formatPercentage(cardFeePct)} + ${fixedFee}`;
}

/** `1, 'item'` gives `1 item`, and `2, 'item'` gives `2 items`. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `Estimate #1042`, or `New estimate` until the server assigns `number`. */
export function formatEstimateName({ number }) {
  return number ? `Estimate #${number}` : 'New estimate';
}

/** `Alder Floor & Tile` gives `AF`. Words without a letter or digit are skipped. */
export function getInitials(name) {
  return name
    .split(/\s+/)
    .map(word => word.match(/[\p{L}\p{N}]/u)?.[0] ?? '')
    .filter(Boolean)
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

/** `Dana Whitfield` gives `Dana`. */
export function getFirstName(name) {
  return name.trim().split(/\s+/)[0];
}
