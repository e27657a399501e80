import { memo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const REVEALED_CHIP_OFFSET = 120;

/**
 * A radio button when `isSelected` is a boolean, otherwise a small button.
 * @param {{label: string, icon?: string, isSelected?: boolean, onPress: () => void}} props
 */
export function Chip({
  label,
  icon,
  isSelected,
  isStretched = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      style={[styles.target, isStretched && styles.stretched, style]}
      {...touchableProps}
    >
      <View
        style={[
          styles.chip,
          isStretched && styles.narrow,
          isSelected && styles.selected,
        ]}
      >
        {icon ? <Icon name={icon} size={16} color={color} /> : null}
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/**
 * A single choice among chips.
 * @param {object} props
 * @param {string} props.label accessible name of the group
 * @param {Array<{value: *, label: string}>} props.options
 * @param {*} props.value
 * @param {(value: *) => void} props.onChange
 * @param {'wrap'|'fill'|'scroll'} [props.layout] `scroll` extends over the screen's gutters
 */
export const ChipGroup = memo(function ChipGroupView({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
}) {
  const styles = useStyles();
  const scrollRef = useRef(null);

  // The initial choice may lie beyond the screen's edge.
  function revealChip({
    nativeEvent: {
      layout: { x },
    },
  }) {
    scrollRef.current?.scrollTo({
      x: Math.max(x - REVEALED_CHIP_OFFSET, 0),
      animated: false,
    });
  }

  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, layout !== 'scroll' && styles.wrapping]}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          isStretched={layout === 'fill'}
          onLayout={option.value === value ? revealChip : undefined}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (layout !== 'scroll') {
    return group;
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {group}
    </ScrollView>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  stretched: { flexGrow: 1 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  narrow: { paddingHorizontal: 6 },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  group: { flexDirection: 'row', columnGap: 6 },
  wrapping: { flexWrap: 'wrap' },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { paddingHorizontal: spacing.gutter },
}));
