import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { radii, useColors } from '../../theme';

const NO_BREAK_SPACE = '\u00a0';

/** A bar in place of one line of `variant` text. It has that line's height at any text size. */
export function TextPlaceholder({ variant, width, style }) {
  const backgroundColor = useColors().neutralTint;
  return (
    <View aria-hidden style={[{ width }, style]}>
      <Text variant={variant}>{NO_BREAK_SPACE}</Text>
      <View style={[styles.bar, { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: '20%',
    bottom: '20%',
    width: '100%',
    borderRadius: radii.pill,
  },
});
