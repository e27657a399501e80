import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { createTextRules, LIMITS } from '../../domain/validation';
import { selectEstimate, updateEstimate } from '../../store/estimates';
import { useAsyncAction } from '../../store/useAsyncAction';
import { useFormDraft } from '../../store/useFormDraft';
import { RestoredDraftNotice } from '../forms/RestoredDraftNotice';
import { SaveButton } from '../forms/SaveButton';
import { DraftGate } from './DraftGate';

const TITLE = 'Scope of work';
const SCOPE_RULES = createTextRules(LIMITS.estimate.scopeText);

/** Edits the scope of the draft `route.params.estimateId`. */
export function ScopeFormScreen({ route }) {
  const { estimateId } = route.params;
  return (
    <DraftGate estimateId={estimateId} title={TITLE}>
      <ScopeForm estimateId={estimateId} />
    </DraftGate>
  );
}

function ScopeForm({ estimateId }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [original] = useState(
    useSelector(state => selectEstimate(state, estimateId)),
  );
  const form = useForm({ defaultValues: { scopeText: original.scopeText } });
  const draft = useFormDraft(`scope:${estimateId}`, form);
  const save = useAsyncAction(async ({ scopeText }) => {
    const fields = { scopeText: scopeText.trim() };
    await dispatch(updateEstimate({ id: estimateId, fields, original }));
    draft.clearDraft();
    navigation.goBack();
  });

  return (
    <Screen
      title={TITLE}
      footer={<SaveButton title="Save scope" form={form} action={save} />}
    >
      <RestoredDraftNotice form={form} draft={draft} />
      <FormField
        control={form.control}
        name="scopeText"
        rules={SCOPE_RULES}
        label="What the job covers"
        hint="Your client reads this first. Leave a blank line between paragraphs."
        placeholder="Remove the tile in the kitchen, level the subfloor and install vinyl plank."
        multiline
        autoFocus
        inputStyle={styles.input}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 280 } });
