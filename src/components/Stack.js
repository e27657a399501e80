import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText } from '../theme';

/** Lays out its children vertically, `gap` points apart. */
export function Column({
  gap = spacing.gap,
  isFlexible = false,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[{ gap }, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

/**
 * Lays out its children horizontally, `gap` points apart.
 * @param {object} props
 * @param {'center'|'flex-start'|'flex-end'|'stretch'|'baseline'} [props.align]
 * @param {'flex-start'|'center'|'space-between'|'flex-end'} [props.justify]
 * @param {boolean} [props.isWrapping]
 * @param {boolean} [props.stacksOnLargeText] becomes a column at large font scales
 */
export function Row({
  gap = spacing.gap,
  align = 'center',
  justify,
  isWrapping = false,
  stacksOnLargeText = false,
  style,
  ...viewProps
}) {
  const isStacked = useIsLargeText() && stacksOnLargeText;
  const layout = !isStacked && [
    styles.row,
    isWrapping && styles.wrapping,
    { alignItems: align, justifyContent: justify },
  ];
  return <View style={[layout, { gap }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
});
