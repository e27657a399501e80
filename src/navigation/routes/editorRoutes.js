import { EditorScreen } from '../../screens/editor/EditorScreen';
import { LineItemFormScreen } from '../../screens/editor/LineItemFormScreen';
import { PricePickerScreen } from '../../screens/editor/PricePickerScreen';
import { ScopeFormScreen } from '../../screens/editor/ScopeFormScreen';
import { PriceItemFormScreen } from '../../screens/priceList/PriceItemFormScreen';
import { PriceListScreen } from '../../screens/priceList/PriceListScreen';
import { StarterPricesScreen } from '../../screens/priceList/StarterPricesScreen';

/** Screens by route name: the estimate editor and the price list. */
export const editorRoutes = {
  Editor: EditorScreen,
  ScopeForm: ScopeFormScreen,
  LineItemForm: LineItemFormScreen,
  PricePicker: PricePickerScreen,
  PriceList: PriceListScreen,
  PriceItemForm: PriceItemFormScreen,
  StarterPrices: StarterPricesScreen,
};
