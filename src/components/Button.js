import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useColors } from '../theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_TOKENS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  outline: { fill: 'card', border: 'primary', content: 'primary' },
  tinted: { fill: 'primaryTint', content: 'primary' },
  text: { content: 'primary' },
  danger: { fill: 'danger', content: 'onPrimary' },
  dangerText: { content: 'danger' },
  onHeader: { fill: 'onHeader', content: 'brand' },
};

function getTokens(variant, isDisabled) {
  const tokens = VARIANT_TOKENS[variant];
  return isDisabled
    ? { fill: tokens.fill && 'neutralTint', content: 'textMuted' }
    : tokens;
}

/**
 * @param {object} props
 * @param {string} props.title
 * @param {() => void} props.onPress
 * @param {keyof typeof VARIANT_TOKENS} [props.variant]
 * @param {string} [props.icon]
 * @param {boolean} [props.isCompact] 44 points high instead of 52
 * @param {boolean} [props.isLoading] shows a spinner and ignores presses
 * @param {boolean} [props.isDisabled]
 * @param {string|null|false} [props.disabledReason] disables the button and is shown under it
 */
export const Button = memo(function ButtonView({
  title,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  disabledReason,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const isUnavailable = isDisabled || Boolean(disabledReason);
  const { fill, border, content } = getTokens(variant, isUnavailable);
  const isSmall = isCompact || !fill;
  return (
    <View style={style}>
      <Touchable
        aria-label={title}
        aria-busy={isLoading}
        isDisabled={isUnavailable || isLoading}
        style={[
          styles.button,
          isSmall && styles.small,
          !fill && styles.unfilled,
          border && styles.outlined,
          { backgroundColor: colors[fill], borderColor: colors[border] },
        ]}
        {...touchableProps}
      >
        {isLoading && <Spinner aria-hidden color={content} />}
        {icon && !isLoading && (
          <Icon name={icon} size={isSmall ? 18 : 22} color={content} />
        )}
        <Text
          variant={isSmall ? 'bodyStrong' : 'button'}
          color={content}
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
      </Touchable>
      {disabledReason ? (
        <Text variant="caption" align="center" style={styles.reason}>
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  small: { minHeight: sizes.touchTarget, gap: 6 },
  unfilled: { paddingHorizontal: spacing.sm },
  outlined: { borderWidth: 1.5 },
  title: { flexShrink: 1 },
  reason: { marginTop: 6 },
});
