import { memo } from 'react';
import { View } from 'react-native';
import { makeStyles, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  regular: { label: 'body', amount: 'body', color: 'text' },
  strong: { label: 'bodyStrong', amount: 'bodyStrong', color: 'text' },
  total: { label: 'heading', amount: 'heading', color: 'text' },
  payout: { label: 'bodyStrong', amount: 'metric', color: 'success' },
};
const INFO_HIT_SLOP = { top: 10, bottom: 10 };

/**
 * A label and its amount, read as one element named "<label> <note> <amount>".
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.amount already formatted
 * @param {string} [props.note] muted text after the label
 * @param {keyof typeof VARIANTS} [props.variant] `payout` is the green band
 * @param {() => void} [props.onPress] adds an information icon
 */
export const AmountRow = memo(function AmountRowView({
  label,
  amount,
  note,
  variant = 'regular',
  onPress,
  style,
}) {
  const styles = useStyles();
  const text = VARIANTS[variant];
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={[label, note, amount].filter(Boolean).join(' ')}
      onPress={onPress}
      hitSlop={INFO_HIT_SLOP}
      style={[styles.row, variant === 'payout' && styles.payout, style]}
    >
      <View style={styles.label}>
        <Text variant={text.label} color={text.color}>
          {label}
        </Text>
        {note ? <Text variant="caption">{note}</Text> : null}
        {onPress ? (
          <Icon name="information-outline" size={16} color="primary" />
        ) : null}
      </View>
      <Text
        variant={text.amount}
        color={text.color}
        isTabular
        style={styles.amount}
      >
        {amount}
      </Text>
    </Container>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  payout: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.successTint,
  },
  label: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  amount: { marginLeft: 'auto' },
}));
