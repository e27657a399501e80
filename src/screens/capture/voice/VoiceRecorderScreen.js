import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { formatDuration } from '../../../domain/durations';
import { addCapture } from '../../../store/captures';
import { describeError } from '../../../store/errors';
import { RecordButton, StopButton } from './RecordButton';
import { RecordingMeter } from './RecordingMeter';
import { useRecording } from './useRecording';

const EARLY_END_MESSAGES = {
  interruption: duration =>
    `The recording was interrupted. The first ${duration} is saved.`,
  timeLimit: () =>
    'That’s the 10-minute limit. It’s saved, and you can record another.',
};

/** Route params: `{estimateId}`. Leaving while recording saves the note. */
export function VoiceRecorderScreen({ navigation, route }) {
  const { estimateId } = route.params;
  const dispatch = useDispatch();
  const [isLocked, setIsLocked] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState(null);
  const { startRecording, stopRecording, cancelRecording, ...meter } =
    useRecording({
      onFinish: saveRecording,
      onError: () =>
        showFailure({
          message:
            'The microphone isn’t available. End any call and try again.',
        }),
    });

  function showFailure(newFailure) {
    setIsLocked(false);
    setIsSaving(false);
    if (navigation.isFocused()) {
      setFailure(newFailure);
    } else {
      showToast({ tone: 'danger', ...newFailure });
    }
  }

  async function saveRecording(recording, reason) {
    setIsConfirmingDiscard(false);
    if (!recording) {
      showFailure({ message: 'Nothing was recorded. Try again.' });
      return;
    }
    const { uri, durationSec, waveform } = recording;
    setFailure(null);
    setIsSaving(true);
    try {
      await dispatch(
        addCapture({
          estimateId,
          fields: { kind: 'voice', durationSec, waveform },
          fileUri: uri,
        }),
      );
    } catch (error) {
      showFailure({
        message: `This note isn’t saved yet. ${describeError(error)}`,
        action: {
          label: 'Retry',
          onPress: () => saveRecording(recording, reason),
        },
      });
      return;
    }
    if (reason !== 'stop') {
      showToast({
        tone: 'warning',
        message: EARLY_END_MESSAGES[reason](formatDuration(durationSec)),
      });
    }
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function beginRecording({ isHandsFree }) {
    setFailure(null);
    setIsLocked(isHandsFree);
    startRecording();
  }

  function discardRecording() {
    setIsConfirmingDiscard(false);
    setIsLocked(false);
    cancelRecording();
  }

  const handsFreeControls = (
    <>
      <StopButton isSaving={isSaving} onPress={stopRecording} />
      <Text variant="caption" align="center">
        {isSaving ? 'Saving…' : 'Hands-free. Tap to stop and save.'}
      </Text>
      <Button
        title="Discard"
        variant="dangerText"
        isDisabled={isSaving}
        onPress={() => setIsConfirmingDiscard(true)}
      />
    </>
  );
  const holdControls = (
    <>
      <RecordButton
        isHeld={meter.isRecording}
        onHold={() => beginRecording({ isHandsFree: false })}
        onLock={() => beginRecording({ isHandsFree: true })}
        onRelease={stopRecording}
      />
      <Text variant="caption" align="center">
        {meter.isRecording
          ? 'Release to save. Slide up to lock.'
          : 'Hold to record. Slide up to lock.'}
      </Text>
      <Button
        title="Record hands-free"
        variant="text"
        onPress={() => beginRecording({ isHandsFree: true })}
      />
    </>
  );

  return (
    <Screen
      title="Voice note"
      footer={isLocked || isSaving ? handsFreeControls : holdControls}
    >
      {failure && <Notice tone="danger" {...failure} />}
      <RecordingMeter {...meter} />
      <ConfirmSheet
        isVisible={isConfirmingDiscard}
        title="Discard this recording?"
        message="What you’ve said so far won’t be saved."
        confirmLabel="Discard recording"
        cancelLabel="Keep recording"
        isDestructive
        onConfirm={discardRecording}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}
