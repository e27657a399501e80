import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { RowsCard } from '../../components/Card';
import { CheckboxRow } from '../../components/CheckboxRow';
import { Notice } from '../../components/Notice';
import { formatAmountInput, formatUnitPrice } from '../../domain/format';
import { canSaveAsPriceItem, matchesListPrice } from '../../domain/prices';
import { toLineItemFields } from './lineItemFormValues';
import { selectPriceLookup } from '../priceList/selectPriceLookup';

/**
 * Shows a differing list price, and offers to save the line's price to the list.
 *
 * @param {{form: import('react-hook-form').UseFormReturn}} props
 */
export function PriceListOptions({ form }) {
  const values = useWatch({ control: form.control });
  const fields = toLineItemFields(values);
  const priceItem = useSelector(state => selectPriceLookup(state)(fields));
  const isListPrice =
    priceItem &&
    fields.unitPrice !== undefined &&
    matchesListPrice(fields, priceItem);
  if (isListPrice || (!priceItem && !canSaveAsPriceItem(fields))) {
    return null;
  }

  function applyListPrice() {
    form.setValue('unitPrice', formatAmountInput(priceItem.unitPrice), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      {priceItem && (
        <Notice
          icon="tag-outline"
          message={`Your list price for ${priceItem.name} is ${formatUnitPrice(priceItem.unitPrice, priceItem.unit)}.`}
          action={
            priceItem.unit === fields.unit && {
              label: 'Use list price',
              onPress: applyListPrice,
            }
          }
        />
      )}
      <RowsCard>
        <CheckboxRow
          title={priceItem ? 'Update my price list' : 'Save to my price list'}
          subtitle="Use this price on future estimates."
          isChecked={values.updatesPriceList}
          onChange={isChecked =>
            form.setValue('updatesPriceList', isChecked, { shouldDirty: true })
          }
        />
      </RowsCard>
    </>
  );
}
