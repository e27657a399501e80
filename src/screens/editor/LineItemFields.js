import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { formatNumber, UNIT_LABELS } from '../../domain/format';
import {
  createQuantityRules,
  createTextRules,
  LIMITS,
} from '../../domain/validation';
import { CategoryField } from '../priceList/CategoryField';
import { UnitField } from '../priceList/UnitField';
import { UnitPriceField } from '../priceList/UnitPriceField';
import { MeasurementSheet } from './MeasurementSheet';
import { PriceListOptions } from './PriceListOptions';

const DESCRIPTION_RULES = createTextRules(LIMITS.lineItem.description, {
  required: 'Describe the material or work.',
});
const QUANTITY_RULES = createQuantityRules(LIMITS.lineItem.qty, {
  required: 'Enter a quantity.',
});
const AS_USER_EDIT = { shouldDirty: true, shouldValidate: true };

/** @param {{form: import('react-hook-form').UseFormReturn, estimateId: string}} props */
export function LineItemFields({ form, estimateId }) {
  const { control, setValue, setFocus, formState } = form;
  const [unit, quantitySource] = useWatch({
    control,
    name: ['unit', 'quantitySource'],
    // Otherwise `unit` also matches `unitPrice`.
    exact: true,
  });
  const [isMeasuring, setIsMeasuring] = useState(false);
  const clearQuantitySource = () =>
    setValue('quantitySource', null, AS_USER_EDIT);
  // A rewritten line may be other work, so only its new description can match a price item.
  const unlinkPriceItem = () => setValue('priceItemId', null, AS_USER_EDIT);

  function applyMeasuredQuantity(measured) {
    setValue('qty', formatNumber(measured.qty), AS_USER_EDIT);
    setValue('quantitySource', measured.quantitySource, AS_USER_EDIT);
    setIsMeasuring(false);
  }

  return (
    <>
      <Card>
        <FormField
          control={control}
          name="description"
          rules={DESCRIPTION_RULES}
          label="Description"
          placeholder="Porcelain tile, 12 × 24"
          multiline
          autoFocus={formState.defaultValues.description === ''}
          inputStyle={styles.description}
          onChangeText={unlinkPriceItem}
        />
        <UnitField control={control} onChange={clearQuantitySource} />
        <FormField
          control={control}
          name="qty"
          rules={QUANTITY_RULES}
          label="Quantity"
          suffix={UNIT_LABELS[unit]}
          inputMode="decimal"
          enterKeyHint="next"
          onChangeText={clearQuantitySource}
          onSubmitEditing={() => setFocus('unitPrice')}
        />
        {quantitySource ? (
          <Notice
            tone="assistant"
            icon="tape-measure"
            message={quantitySource}
          />
        ) : null}
        <Button
          title="Use measurements"
          icon="tape-measure"
          variant="tinted"
          isCompact
          onPress={() => setIsMeasuring(true)}
        />
        <UnitPriceField control={control} />
      </Card>
      <PriceListOptions form={form} />
      <Card>
        <CategoryField form={form} />
      </Card>
      <MeasurementSheet
        estimateId={estimateId}
        unit={unit}
        isVisible={isMeasuring}
        onApply={applyMeasuredQuantity}
        onClose={() => setIsMeasuring(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ description: { minHeight: 72 } });
