// Compares line items with the price list.
import Big from 'big.js';
import { UNIT_LABELS } from './format';
import { canConvertUnit, getUnitFactor } from './measurements';
import { LIMITS } from './validation';

const DEFAULT_CATEGORIES = ['Materials', 'Labor', 'Removal', 'Prep', 'Trim'];

/** Price item names are equal when they differ only in letter case and spacing. */
function normalizePriceName(name) {
  return name.toLowerCase().replace(/\s+/g, '');
}

/**
 * @param {object[]} priceItems
 * @returns {(lineItem: {priceItemId?: string | null, description: string}) => object | undefined}
 *   Finds the price item of a line by id, then by name.
 */
export function createPriceLookup(priceItems) {
  const itemsById = new Map(priceItems.map(item => [item.id, item]));
  const itemsByName = new Map(
    priceItems.map(item => [normalizePriceName(item.name), item]),
  );
  return ({ priceItemId, description }) =>
    itemsById.get(priceItemId) ??
    itemsByName.get(normalizePriceName(description));
}

/** `27.00` per sq yd equals `3.00` per sq ft; prices in units that do not convert never match. */
export function matchesListPrice(lineItem, priceItem) {
  return (
    canConvertUnit(lineItem.unit, priceItem.unit) &&
    new Big(lineItem.unitPrice)
      .times(getUnitFactor(priceItem.unit))
      .eq(new Big(priceItem.unitPrice).times(getUnitFactor(lineItem.unit)))
  );
}

/** A description may be longer than a price item's name. */
export function canSaveAsPriceItem({ description }) {
  return [...description].length <= LIMITS.priceItem.name.maxLength;
}

/** `sqft` gives `per sq ft`, and `ea` gives `each`. */
export function formatPerUnit(unit) {
  return unit === 'ea' ? UNIT_LABELS.ea : `per ${UNIT_LABELS[unit]}`;
}

/** @returns {{name: string, unit: string, unitPrice: number, category: string}} */
export function toPriceItemFields({ description, unit, unitPrice, category }) {
  return { name: description, unit, unitPrice, category };
}

/** @returns {string[]} The distinct categories of `priceItems`, sorted. */
export function listCategories(priceItems) {
  const categories = new Set(priceItems.map(item => item.category));
  return [...categories].filter(Boolean).sort();
}

/** @returns {string[]} The business's own categories, then the common ones that it lacks. */
export function listCategorySuggestions(priceItems) {
  return [...new Set([...listCategories(priceItems), ...DEFAULT_CATEGORIES])];
}
