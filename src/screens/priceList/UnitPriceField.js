import { useWatch } from 'react-hook-form';
import { FormField } from '../../components/FormField';
import { formatPerUnit } from '../../domain/prices';
import { createAmountRules, LIMITS } from '../../domain/validation';

const PRICE_RULES = createAmountRules(LIMITS.priceItem.unitPrice, {
  required: 'Enter a price, or 0.',
});

/** The form's `unitPrice`, labeled with its `unit`. @param {{control: import('react-hook-form').Control}} props */
export function UnitPriceField({ control }) {
  const unit = useWatch({ control, name: 'unit', exact: true });
  return (
    <FormField
      control={control}
      name="unitPrice"
      rules={PRICE_RULES}
      label="Unit price"
      prefix="$"
      suffix={formatPerUnit(unit)}
      inputMode="decimal"
      enterKeyHint="done"
    />
  );
}
