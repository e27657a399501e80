import { View } from 'react-native';
import { makeStyles, radii, useColors } from '../theme';

/** @param {{label: string, progress: number, color?: string}} props `progress` is from 0 to 1; `color` is a token */
export function ProgressBar({ label, progress, color = 'primary', style }) {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.neutralTint,
    overflow: 'hidden',
  },
  fill: { height: '100%' },
}));
