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
          <Badge label="Microphone off" icon="microphone-off" />
        )}
        <Text role="timer" variant="amount" isTabular>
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
      <Waveform
        levels={recentLevels}
        height={64}
        progress={isRecording ? 1 : 0}
        color="danger"
      />
      <Text color="textMuted" align="center">
        Walk the job and say what you see: what comes out, what goes in, and
        anything that needs repair.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  summary: { alignItems: 'center' },
});
