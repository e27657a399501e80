import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { formatAmountInput } from '../../domain/format';
import { parseAmount } from '../../domain/parse';
import { createTextRules, LIMITS } from '../../domain/validation';
import { describeError } from '../../store/errors';
import {
  createPriceItems,
  deletePriceItem,
  selectPriceItem,
  updatePriceItem,
} from '../../store/priceItems';
import { useAsyncAction } from '../../store/useAsyncAction';
import { useFormDraft } from '../../store/useFormDraft';
import { RestoredDraftNotice } from '../forms/RestoredDraftNotice';
import { SaveButton } from '../forms/SaveButton';
import { CategoryField } from './CategoryField';
import { selectPriceLookup } from './selectPriceLookup';
import { UnitField } from './UnitField';
import { UnitPriceField } from './UnitPriceField';

function createFormValues(priceItem) {
  return {
    name: priceItem?.name ?? '',
    unit: priceItem?.unit ?? 'sqft',
    unitPrice: priceItem ? formatAmountInput(priceItem.unitPrice) : '',
    category: priceItem?.category ?? '',
  };
}

/** Edits `route.params.priceItemId`, or adds a price item without it. */
export function PriceItemFormScreen({ navigation, route }) {
  const id = route.params?.priceItemId;
  const dispatch = useDispatch();
  const storedItem = useSelector(state => selectPriceItem(state, id));
  const [original] = useState(storedItem);
  const findPriceItem = useSelector(selectPriceLookup);
  const form = useForm({ defaultValues: createFormValues(original) });
  const draft = useFormDraft(`priceItem:${id ?? 'new'}`, form);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function closeForm() {
    draft.clearDraft();
    navigation.goBack();
  }

  const save = useAsyncAction(async values => {
    const fields = {
      name: values.name.trim(),
      unit: values.unit,
      unitPrice: parseAmount(values.unitPrice).value,
      category: values.category.trim(),
    };
    await dispatch(
      storedItem
        ? updatePriceItem({ id, fields, original })
        : createPriceItems([fields]),
    );
    closeForm();
  });

  const deletion = useAsyncAction(async () => {
    await dispatch(deletePriceItem(id));
    setIsConfirmingDeletion(false);
    closeForm();
  });

  const nameRules = createTextRules(LIMITS.priceItem.name, {
    required: 'Enter a name.',
    validate: name => {
      const namesake = findPriceItem({ description: name });
      return namesake && namesake.id !== id
        ? 'Your price list already has an item with this name.'
        : undefined;
    },
  });

  return (
    <Screen
      title={original ? 'Edit price' : 'New price'}
      action={
        storedItem && {
          icon: 'trash-can-outline',
          label: 'Delete price',
          onPress: () => setIsConfirmingDeletion(true),
        }
      }
      footer={<SaveButton title="Save price" form={form} action={save} />}
    >
      <RestoredDraftNotice form={form} draft={draft} />
      <Card>
        <FormField
          control={form.control}
          name="name"
          rules={nameRules}
          label="Name"
          placeholder="Install floor tile"
          autoFocus={!original}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('unitPrice')}
        />
        <UnitField control={form.control} />
        <UnitPriceField control={form.control} />
        <CategoryField form={form} />
      </Card>
      <ConfirmSheet
        isVisible={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
        title="Delete this price?"
        message={`“${original?.name}” leaves the price list for your whole team. Estimates that use it don’t change.`}
        confirmLabel="Delete"
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error && describeError(deletion.error)}
        onConfirm={deletion.run}
      />
    </Screen>
  );
}
