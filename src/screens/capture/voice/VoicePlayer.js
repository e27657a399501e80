import { StyleSheet } from 'react-native';
import { Circle } from '../../../components/Circle';
import { IconButton } from '../../../components/IconButton';
import { Spinner } from '../../../components/Spinner';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatDuration, formatTimer } from '../../../domain/durations';
import { sizes, spacing } from '../../../theme';
import { usePlayback } from './usePlayback';
import { Waveform } from './Waveform';
import { resampleLevels } from './waveformLevels';

const BAR_COUNT = 36;

/** @param {{capture: object, children?: import('react').ReactNode}} props `children` end the row. */
export function VoicePlayer({ capture, children, style }) {
  const { status, positionSec, togglePlayback } = usePlayback(capture.id);
  const durationSec = capture.durationSec ?? 0;
  const isStarted = status === 'playing' || status === 'paused';
  return (
    <Row gap={spacing.sm} style={style}>
      {status === 'loading' ? (
        <Circle size={sizes.touchTarget}>
          <Spinner label="Loading voice note" />
        </Circle>
      ) : (
        <IconButton
          tone="primary"
          icon={status === 'playing' ? 'pause' : 'play'}
          label={`${status === 'playing' ? 'Pause' : 'Play'} voice note, ${formatDuration(durationSec)}`}
          onPress={togglePlayback}
        />
      )}
      <Waveform
        levels={resampleLevels(capture.waveform ?? [], BAR_COUNT)}
        height={28}
        progress={isStarted ? positionSec / durationSec : 1}
        style={styles.waveform}
      />
      <Text variant="caption" isTabular>
        {formatTimer(isStarted ? positionSec : durationSec)}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ waveform: { flex: 1 } });
