import { useCallback } from 'react';
import { PriceBrowser } from './PriceBrowser';

/** The business's saved prices. */
export function PriceListScreen({ navigation }) {
  const openForm = useCallback(
    priceItemId => navigation.navigate('PriceItemForm', { priceItemId }),
    [navigation],
  );
  return (
    <PriceBrowser
      title="Price list"
      action={{
        icon: 'playlist-plus',
        label: 'Add common items',
        onPress: () => navigation.navigate('StarterPrices'),
      }}
      onSelect={openForm}
    />
  );
}
