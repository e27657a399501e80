import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { AmountRow } from '../../components/AmountRow';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { formatMoney } from '../../domain/format';
import { calculateLineTotal } from '../../domain/totals';
import { selectLineItem } from '../../store/lineItems';
import { selectPriceItem } from '../../store/priceItems';
import { useAsyncAction } from '../../store/useAsyncAction';
import { useFormDraft } from '../../store/useFormDraft';
import { RestoredDraftNotice } from '../forms/RestoredDraftNotice';
import { SaveButton } from '../forms/SaveButton';
import { DraftGate } from './DraftGate';
import { LineItemFields } from './LineItemFields';
import { createFormValues, toLineItemFields } from './lineItemFormValues';
import { useLineItemActions } from './useLineItemActions';
import { useSaveLineItem } from './useSaveLineItem';

/** Edits `route.params.lineItemId`, or adds a line to `estimateId`, prefilled from `priceItemId`. */
export function LineItemFormScreen({ route }) {
  return (
    <DraftGate estimateId={route.params.estimateId} title="Line item">
      <LineItemForm {...route.params} />
    </DraftGate>
  );
}

function LineItemForm({ estimateId, lineItemId, priceItemId }) {
  const navigation = useNavigation();
  const [original] = useState(
    useSelector(state => selectLineItem(state, lineItemId)),
  );
  const priceItem = useSelector(state => selectPriceItem(state, priceItemId));
  const form = useForm({
    defaultValues: createFormValues({ lineItem: original, priceItem }),
  });
  const draft = useFormDraft(
    `lineItem:${estimateId}:${lineItemId ?? priceItemId ?? 'new'}`,
    form,
  );
  const saveLineItem = useSaveLineItem(estimateId, original);
  const { remove } = useLineItemActions(original);
  const returnToEditor = () => navigation.popTo('Editor', { estimateId });

  function startNextItem() {
    showToast({ message: 'Added to the estimate' });
    if (priceItemId) {
      navigation.goBack();
    } else {
      form.setFocus('description');
      form.reset();
    }
  }

  const save = useAsyncAction(async (values, onSaved = returnToEditor) => {
    await saveLineItem(values);
    draft.clearDraft();
    onSaved();
  });

  function deleteLine() {
    draft.clearDraft();
    returnToEditor();
    remove();
  }

  return (
    <Screen
      title={original ? 'Edit item' : 'Add item'}
      action={
        original && {
          icon: 'trash-can-outline',
          label: 'Delete item',
          onPress: deleteLine,
        }
      }
      footer={
        <>
          <LineTotal control={form.control} />
          <SaveButton title="Save item" form={form} action={save} />
        </>
      }
    >
      <RestoredDraftNotice form={form} draft={draft} />
      {original?.aiUnsure && (
        <Notice
          tone="warning"
          title="Check this line."
          message={original.unsureReason}
        />
      )}
      <LineItemFields form={form} estimateId={estimateId} />
      {!original && (
        <Button
          title="Save and add another"
          variant="text"
          icon="plus"
          onPress={form.handleSubmit(values => save.run(values, startNextItem))}
        />
      )}
    </Screen>
  );
}

function LineTotal({ control }) {
  const { qty = 0, unitPrice = 0 } = toLineItemFields(useWatch({ control }));
  return (
    <AmountRow
      label="Line total"
      variant="total"
      amount={formatMoney(calculateLineTotal({ qty, unitPrice }))}
    />
  );
}
