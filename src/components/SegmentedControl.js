import { View } from 'react-native';
import { makeStyles, radii, sizes, spacing } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * @param {object} props
 * @param {string} props.label accessible name of the group
 * @param {Array<{value: *, label: string}>} props.options
 * @param {*} props.value
 * @param {(value: *) => void} props.onChange
 */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={0}
      align="stretch"
      stacksOnLargeText
      style={styles.track}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'onPrimary' : 'textMuted'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { borderRadius: radii.button, backgroundColor: colors.neutralTint },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 9,
  },
  selected: { backgroundColor: colors.primary },
}));
