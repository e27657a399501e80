import { useStore } from 'react-redux';
import { showToast } from '../../components/Toast';
import { canSaveAsPriceItem, toPriceItemFields } from '../../domain/prices';
import {
  deleteLineItem,
  moveLineItem,
  restoreLineItem,
  selectLineItemIds,
  updateLineItem,
} from '../../store/lineItems';
import { createPriceItems } from '../../store/priceItems';
import { showErrorToast } from '../forms/showErrorToast';
import { selectPriceLookup } from '../priceList/selectPriceLookup';

const reportFailure = action => async () => {
  try {
    await action();
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
};

/**
 * The one-tap actions on `lineItem`. Each resolves whether it succeeded, and reports a failure in a toast.
 *
 * @param {object} lineItem
 * @returns {Record<'confirm' | 'remove' | 'moveUp' | 'moveDown', () => Promise<boolean>>}
 */
export function useLineItemActions(lineItem) {
  const { dispatch, getState } = useStore();

  async function saveToPriceList() {
    await dispatch(createPriceItems([toPriceItemFields(lineItem)]));
    showToast({ message: 'Saved to your price list' });
  }

  async function confirm() {
    const fields = { aiUnsure: false, unsureReason: null };
    await dispatch(updateLineItem({ id: lineItem.id, fields }));
    const isListed = Boolean(selectPriceLookup(getState())(lineItem));
    showToast({
      message: 'Confirmed',
      action: !isListed &&
        canSaveAsPriceItem(lineItem) && {
          label: 'Save to price list',
          onPress: reportFailure(saveToPriceList),
        },
    });
  }

  async function remove() {
    await dispatch(deleteLineItem(lineItem.id));
    showToast({
      message: 'Line deleted',
      tone: 'neutral',
      action: {
        label: 'Undo',
        onPress: reportFailure(() => dispatch(restoreLineItem(lineItem))),
      },
    });
  }

  async function moveBy(offset) {
    const lineItemIds = selectLineItemIds(getState(), lineItem.estimateId);
    const toIndex = lineItemIds.indexOf(lineItem.id) + offset;
    if (toIndex >= 0 && toIndex < lineItemIds.length) {
      await dispatch(moveLineItem({ id: lineItem.id, toIndex }));
    }
  }

  return {
    confirm: reportFailure(confirm),
    remove: reportFailure(remove),
    moveUp: reportFailure(() => moveBy(-1)),
    moveDown: reportFailure(() => moveBy(1)),
  };
}
