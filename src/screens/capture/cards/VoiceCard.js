import { StyleSheet } from 'react-native';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { retryTranscription } from '../../../store/captures';
import { sizes, spacing } from '../../../theme';
import { useDispatchWithToast } from '../useDispatchWithToast';
import {
  getTranscriptState,
  TRANSCRIPT_MESSAGES,
} from '../voice/transcriptStates';
import { VoicePlayer } from '../voice/VoicePlayer';
import { CaptureCard, FailureStrip } from './CaptureCard';
import { UploadBadge, UploadIcon } from './UploadStatus';

/** @param {{capture: object, isReadOnly: boolean, onOpen: () => void}} props */
export function VoiceCard({ capture, isReadOnly, onOpen }) {
  const dispatchWithToast = useDispatchWithToast();
  const transcriptState = getTranscriptState(capture);
  const isUploaded = capture.uploadState === 'done';
  const canRetry = transcriptState === 'failed' && !isReadOnly;
  const message = canRetry
    ? 'Type the transcript yourself'
    : TRANSCRIPT_MESSAGES[transcriptState];

  return (
    <CaptureCard captures={[capture]}>
      <VoicePlayer capture={capture} style={styles.player}>
        {isUploaded && <UploadIcon uploadState="done" />}
      </VoicePlayer>
      <Touchable
        accessibilityHint="Opens the voice note"
        style={styles.transcript}
        onPress={onOpen}
      >
        {transcriptState === 'pending' && (
          <Spinner aria-hidden color="assistant" />
        )}
        {transcriptState === 'ready' ? (
          <Text numberOfLines={2} style={styles.text}>
            “{capture.transcript}”
          </Text>
        ) : (
          <Text
            variant={canRetry ? 'label' : 'caption'}
            color={canRetry ? 'primary' : 'textMuted'}
            style={styles.text}
          >
            {message}
          </Text>
        )}
        {!isUploaded && <UploadBadge uploadState={capture.uploadState} />}
      </Touchable>
      {canRetry && (
        <FailureStrip
          message={TRANSCRIPT_MESSAGES.failed}
          retryLabel="Retry transcription"
          onRetry={() => dispatchWithToast(retryTranscription(capture.id))}
        />
      )}
    </CaptureCard>
  );
}

const styles = StyleSheet.create({
  player: { paddingTop: 10, paddingLeft: 14, paddingRight: spacing.gutter },
  transcript: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gap,
  },
  text: { flexGrow: 1, flexBasis: '55%' },
});
