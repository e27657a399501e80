import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { Text } from '../../components/Text';
import { createTextRules, LIMITS } from '../../domain/validation';
import { addCapture, updateCapture } from '../../store/captures';
import { useAsyncAction } from '../../store/useAsyncAction';
import { useFormDraft } from '../../store/useFormDraft';
import { RestoredDraftNotice } from '../forms/RestoredDraftNotice';
import { SaveButton } from '../forms/SaveButton';
import { CaptureDetailScreen } from './CaptureDetailScreen';
import { useCaptureRoute } from './useCaptureRoute';

const TEXT_RULES = createTextRules(LIMITS.capture.text, {
  required: 'Type your note first.',
});

/** Route params: `{estimateId, captureId?}`. */
export function TextNoteScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const { estimateId, capture, isReadOnly } = useCaptureRoute(route);
  const form = useForm({ defaultValues: { text: capture?.text ?? '' } });
  const draft = useFormDraft(`textNote:${capture?.id ?? estimateId}`, form);
  const save = useAsyncAction(async values => {
    const text = values.text.trim();
    await dispatch(
      capture
        ? updateCapture({ id: capture.id, fields: { text } })
        : addCapture({ estimateId, fields: { kind: 'text', text } }),
    );
    draft.clearDraft();
    navigation.goBack();
  });

  return (
    <CaptureDetailScreen
      title={capture ? 'Note' : 'New note'}
      capture={capture}
      isReadOnly={isReadOnly}
      footer={
        !isReadOnly && (
          <SaveButton title="Save note" form={form} action={save} />
        )
      }
    >
      {isReadOnly && capture ? (
        <Card>
          <Text selectable>{capture.text}</Text>
        </Card>
      ) : (
        <>
          <RestoredDraftNotice form={form} draft={draft} />
          <FormField
            control={form.control}
            name="text"
            rules={TEXT_RULES}
            label="Note"
            placeholder="What comes out, what goes in, anything that needs repair"
            hint="Your client never sees this note."
            multiline
            autoFocus={!capture}
            inputStyle={styles.input}
          />
        </>
      )}
    </CaptureDetailScreen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 220 } });
