// Converts between a line item and the text of its form.
import { formatAmountInput, formatNumber } from '../../domain/format';
import { parseAmount, parseQuantity } from '../../domain/parse';

const BLANK_VALUES = {
  description: '',
  qty: '',
  unit: 'sqft',
  unitPrice: '',
  category: '',
  quantitySource: null,
  priceItemId: null,
  updatesPriceList: false,
};

/** The form's first values: those of `lineItem`, else of `priceItem`, else blank. */
export function createFormValues({ lineItem, priceItem }) {
  if (lineItem) {
    return {
      ...BLANK_VALUES,
      description: lineItem.description,
      qty: formatNumber(lineItem.qty),
      unit: lineItem.unit,
      unitPrice: formatAmountInput(lineItem.unitPrice),
      category: lineItem.category,
      quantitySource: lineItem.quantitySource,
      priceItemId: lineItem.priceItemId,
    };
  }
  if (priceItem) {
    return {
      ...BLANK_VALUES,
      description: priceItem.name,
      unit: priceItem.unit,
      unitPrice: formatAmountInput(priceItem.unitPrice),
      category: priceItem.category,
      priceItemId: priceItem.id,
    };
  }
  return BLANK_VALUES;
}

/** Saving a line clears its flag. `qty` and `unitPrice` are undefined while their text is invalid. */
export function toLineItemFields(values) {
  return {
    description: values.description.trim(),
    qty: parseQuantity(values.qty).value,
    unit: values.unit,
    unitPrice: parseAmount(values.unitPrice).value,
    category: values.category.trim(),
    quantitySource: values.quantitySource,
    priceItemId: values.priceItemId,
    aiUnsure: false,
    unsureReason: null,
  };
}
