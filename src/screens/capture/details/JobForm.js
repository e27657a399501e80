import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { ChipGroup } from '../../../components/Chip';
import { FormField } from '../../../components/FormField';
import { Screen } from '../../../components/Screen';
import { createTextRules, LIMITS } from '../../../domain/validation';
import { createClient } from '../../../store/clients';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { useFormDraft } from '../../../store/useFormDraft';
import { spacing } from '../../../theme';
import {
  getClientFormValues,
  parseClientFormValues,
} from '../../clients/ClientFields';
import { RestoredDraftNotice } from '../../forms/RestoredDraftNotice';
import { SaveButton } from '../../forms/SaveButton';
import { ClientSection } from './ClientSection';

const TITLE_RULES = createTextRules(LIMITS.estimate.title, {
  required: 'Give the job a title.',
});

const TITLE_OPTIONS = [
  'New flooring',
  'Bathroom tile',
  'Backsplash',
  'Kitchen remodel',
  'Floor repair',
].map(title => ({ value: title, label: title }));

/**
 * A screen that asks for an estimate's client and title.
 *
 * @param {object} props
 * @param {string} props.screenTitle
 * @param {string} props.submitLabel
 * @param {string} props.draftKey
 * @param {{clientId?: string, title?: string}} props.initialFields
 * @param {(fields: {clientId: string, title: string}) => Promise<void>} props.onSubmit
 */
export function JobForm({
  screenTitle,
  submitLabel,
  draftKey,
  initialFields,
  onSubmit,
}) {
  const dispatch = useDispatch();
  const form = useForm({
    defaultValues: {
      ...getClientFormValues(),
      isNewClient: false,
      clientId: initialFields.clientId ?? '',
      title: initialFields.title ?? '',
    },
  });
  const isTitleEmpty = useWatch({
    control: form.control,
    name: 'title',
    compute: title => title === '',
  });
  const draft = useFormDraft(draftKey, form);

  async function saveNewClient(values) {
    const clientId = await dispatch(
      createClient(parseClientFormValues(values)),
    );
    // If the estimate then fails to save, the next attempt does not create the client again.
    form.setValue('clientId', clientId);
    return clientId;
  }

  const save = useAsyncAction(async values => {
    const clientId = values.clientId || (await saveNewClient(values));
    await onSubmit({ clientId, title: values.title.trim() });
    draft.clearDraft();
  });

  return (
    <Screen
      title={screenTitle}
      footer={<SaveButton title={submitLabel} form={form} action={save} />}
    >
      <RestoredDraftNotice form={form} draft={draft} />
      <ClientSection form={form} />
      <FormField
        control={form.control}
        name="title"
        rules={TITLE_RULES}
        label="Job title"
        placeholder="Like Kitchen and hall floor"
        hint="Your client sees this on the proposal."
        autoFocus={Boolean(initialFields.clientId) && !initialFields.title}
        enterKeyHint="done"
        style={styles.title}
        onSubmitEditing={() => form.handleSubmit(values => save.run(values))()}
      />
      {isTitleEmpty && (
        <ChipGroup
          label="Common jobs"
          options={TITLE_OPTIONS}
          onChange={title =>
            form.setValue('title', title, { shouldValidate: true })
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { marginTop: spacing.xs } });
