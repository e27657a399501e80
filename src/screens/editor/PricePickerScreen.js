import { useCallback } from 'react';
import { PriceBrowser } from '../priceList/PriceBrowser';

/** Picks the price item that starts a new line of `route.params.estimateId`. */
export function PricePickerScreen({ navigation, route }) {
  const { estimateId } = route.params;
  const openLineItemForm = useCallback(
    priceItemId =>
      navigation.navigate('LineItemForm', { estimateId, priceItemId }),
    [navigation, estimateId],
  );
  return (
    <PriceBrowser
      title="Add from price list"
      leading="back"
      onSelect={openLineItemForm}
    />
  );
}
