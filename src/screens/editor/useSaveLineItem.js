import { useStore } from 'react-redux';
import { findExceededLimit } from '../../domain/estimateLimits';
import { canSaveAsPriceItem, toPriceItemFields } from '../../domain/prices';
import { selectEstimate } from '../../store/estimates';
import {
  addLineItems,
  selectLineItem,
  selectLineItems,
  updateLineItem,
} from '../../store/lineItems';
import { createPriceItems, updatePriceItem } from '../../store/priceItems';
import { toLineItemFields } from './lineItemFormValues';
import { selectPriceLookup } from '../priceList/selectPriceLookup';

/**
 * @param {string} estimateId
 * @param {object} [original] The line item as it was when the form opened.
 * @returns {(values: object) => Promise<void>} Saves the form's values, and the price list if they ask for it.
 */
export function useSaveLineItem(estimateId, original) {
  const { dispatch, getState } = useStore();

  function assertWithinLimits(fields) {
    const otherLines = selectLineItems(getState(), estimateId).filter(
      ({ id }) => id !== original?.id,
    );
    const code = findExceededLimit(
      [...otherLines, fields],
      selectEstimate(getState(), estimateId),
    );
    if (code) {
      throw Object.assign(new Error(`estimate ${estimateId}: ${code}`), {
        code,
      });
    }
  }

  async function savePrice(fields) {
    const priceItem = selectPriceLookup(getState())(fields);
    if (priceItem) {
      const { unit, unitPrice } = fields;
      await dispatch(
        updatePriceItem({ id: priceItem.id, fields: { unit, unitPrice } }),
      );
    } else if (canSaveAsPriceItem(fields)) {
      await dispatch(createPriceItems([toPriceItemFields(fields)]));
    }
  }

  return async values => {
    const fields = toLineItemFields(values);
    assertWithinLimits(fields);
    if (values.updatesPriceList) {
      await savePrice(fields);
    }
    // A line that a teammate deleted while the form was open is added again.
    const isStored = original && selectLineItem(getState(), original.id);
    await dispatch(
      isStored
        ? updateLineItem({ id: original.id, fields, original })
        : addLineItems({ estimateId, items: [fields] }),
    );
  };
}
