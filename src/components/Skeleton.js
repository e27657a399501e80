import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii, spacing, useColors } from '../theme';
import { RowsCard } from './Card';
import { Column, Row } from './Stack';

const PULSE_DURATION_MS = 900;
const TITLE_WIDTHS = ['80%', '58%', '70%'];

/** A placeholder bar. */
function Skeleton({ width = '100%', height = 12, style }) {
  const backgroundColor = useColors().neutralTint;
  return (
    <View style={[styles.bar, { width, height, backgroundColor }, style]} />
  );
}

/** A pulsing card of placeholder rows. Reanimated skips the pulse under reduced motion. */
export function SkeletonRows({ rowCount = 3, label = 'Loading' }) {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.value }));
  useEffect(() => {
    opacity.value = withRepeat(
      withTiming(0.6, { duration: PULSE_DURATION_MS }),
      -1,
      true,
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={pulse}
    >
      <RowsCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={styles.row}>
            <Column gap={spacing.sm} isFlexible>
              <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
              <Skeleton width="40%" height={8} />
            </Column>
            <Skeleton width={56} />
          </Row>
        ))}
      </RowsCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.pill },
  row: { padding: spacing.gutter },
});
