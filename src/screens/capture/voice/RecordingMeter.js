import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatTimer } from '../../../domain/durations';
import { spacing } from '../../../theme';
import { MAX_DURATION_SEC } from './useRecording';
import { Waveform } from './Waveform';

const WARNING_REMAINING_SEC = 60;
const METER_HEIGHT = 64;

/** @param {{isRecording: boolean, durationSec: number, recentLevels: number[]}} props */
export function RecordingMeter({ isRecording, durationSec, recentLevels }) {
  const remainingSec = Math.ceil(MAX_DURATION_SEC - durationSec);
  const isNearLimit = remainingSec <= WARNING_REMAINING_SEC;
  return (
    <Card style={styles.card}>
      <Column gap={spacing.xs} style={styles.summary}>
        {isRecording ? (
          <Badge label="Recording" tone="danger" icon="record" />
        ) : (
          <Badge label="Ready" icon="microphone-outline" />
        )}
        <Text role="timer" variant="amount" isTabular style={styles.timer}>
          {formatTimer(durationSec)}
        </Text>
        <Text
          variant="caption"
          color={isNearLimit ? 'warning' : 'textMuted'}
          isTabular
        >
          {isNearLimit
            ? `Stops and saves in ${formatTimer(remainingSec)}`
            : `Up to ${MAX_DURATION_SEC / 60} minutes`}
        </Text>
      </Column>
      {isRecording ? (
        <Waveform
          levels={recentLevels}
          height={METER_HEIGHT}
          progress={1}
          color="danger"
        />
      ) : (
        <Text color="textMuted" align="center" style={styles.prompt}>
          Walk the job and say what you see: what comes out, what goes in, and
          anything that needs repair.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  timer: { fontSize: 52, lineHeight: 58 },
  prompt: { minHeight: METER_HEIGHT },
  summary: { alignItems: 'center' },
});
