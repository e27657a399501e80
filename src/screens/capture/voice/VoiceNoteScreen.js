import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormField } from '../../../components/FormField';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { createTextRules, LIMITS } from '../../../domain/validation';
import { retryTranscription, updateCapture } from '../../../store/captures';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { useFormDraft } from '../../../store/useFormDraft';
import { RestoredDraftNotice } from '../../forms/RestoredDraftNotice';
import { SaveButton } from '../../forms/SaveButton';
import { CaptureDetailScreen } from '../CaptureDetailScreen';
import { useCaptureRoute } from '../useCaptureRoute';
import { useDispatchWithToast } from '../useDispatchWithToast';
import { getTranscriptState, TRANSCRIPT_MESSAGES } from './transcriptStates';
import { VoicePlayer } from './VoicePlayer';

const TRANSCRIPT_RULES = createTextRules(LIMITS.capture.transcript, {
  required: 'Type what you said, or remove the voice note.',
});

function TranscriptNotice({ capture }) {
  const dispatchWithToast = useDispatchWithToast();
  const transcriptState = getTranscriptState(capture);
  if (transcriptState === 'ready') {
    return null;
  }
  const isFailed = transcriptState === 'failed';
  return (
    <Notice
      tone={isFailed ? 'danger' : 'assistant'}
      message={TRANSCRIPT_MESSAGES[transcriptState]}
      action={
        isFailed && {
          label: 'Retry',
          onPress: () => dispatchWithToast(retryTranscription(capture.id)),
        }
      }
    />
  );
}

/** Route params: `{estimateId, captureId}`. */
export function VoiceNoteScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const { capture, isReadOnly } = useCaptureRoute(route);
  // A transcript that arrives fills the field, unless the user has typed in it.
  const values = { transcript: capture.transcript ?? '' };
  const form = useForm({
    defaultValues: values,
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty } = form.formState;
  const draft = useFormDraft(`transcript:${capture.id}`, form);
  const save = useAsyncAction(async ({ transcript }) => {
    await dispatch(
      updateCapture({
        id: capture.id,
        fields: { transcript: transcript.trim() },
      }),
    );
    draft.clearDraft();
    navigation.goBack();
  });

  const footer = isDirty ? (
    <SaveButton title="Save transcript" form={form} action={save} />
  ) : (
    <Button title="Done" onPress={() => navigation.goBack()} />
  );

  return (
    <CaptureDetailScreen
      title="Voice note"
      capture={capture}
      isReadOnly={isReadOnly}

      footer={!isReadOnly && footer}
    >
      <Card>
        <VoicePlayer capture={capture} />
        {isReadOnly && (
          <Text selectable>{capture.transcript || 'No transcript.'}</Text>
        )}
      </Card>
      {!isReadOnly && (
        <>
          <TranscriptNotice capture={capture} />
          <RestoredDraftNotice form={form} draft={draft} />
          <FormField
            control={form.control}
            name="transcript"
            rules={TRANSCRIPT_RULES}
            label="Transcript"
            hint="The assistant reads this text, so fix any name or number that it misheard."
            multiline
            inputStyle={styles.input}
          />
        </>
      )}
    </CaptureDetailScreen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 220 } });
