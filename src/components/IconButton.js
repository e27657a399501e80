import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../theme';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

/**
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.label accessible name
 * @param {string} [props.color] color token of a plain icon
 * @param {import('../theme/colors').Tone} [props.tone] draws the icon on a tinted disc
 */
export const IconButton = memo(function IconButtonView({
  icon,
  label,
  color = 'primary',
  tone,
  size = 24,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        touchableProps.isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {tone ? (
        <IconCircle icon={icon} tone={tone} />
      ) : (
        <Icon name={icon} size={size} color={color} />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
