import { StyleSheet, View } from 'react-native';
import { radii, useColors } from '../../../theme';

const MIN_BAR_HEIGHT = 3;

/**
 * @param {object} props
 * @param {number[]} props.levels One bar each, from 0 to 100.
 * @param {number} props.height
 * @param {number} props.progress The share of the bars drawn in `color`, from 0 to 1.
 * @param {string} [props.color] A color token.
 */
export function Waveform({
  levels,
  height,
  progress,
  color = 'primary',
  style,
}) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.waveform, { height }, style]}>
      {levels.map((level, index) => {
        const isColored = index < progress * levels.length;
        const barStyle = {
          height: Math.max(MIN_BAR_HEIGHT, (height * level) / 100),
          backgroundColor: isColored ? colors[color] : colors.fieldBorder,
        };
        return (
          <View
            key={index}
            style={[styles.bar, !isColored && styles.faded, barStyle]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 1,
  },
  bar: { flex: 1, maxWidth: 3, borderRadius: radii.pill },
  faded: { opacity: 0.5 },
});
