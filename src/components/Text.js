import { memo, useContext } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { makeStyles, typography } from '../theme';
import { FontScaleLimit } from './FontScaleLimit';

const LARGE_VARIANT_MAX_SCALE = { amount: 1.3, metric: 1.5 };

/**
 * Accepts every prop of React Native's Text.
 * @param {object} props
 * @param {keyof typeof typography} [props.variant]
 * @param {string} [props.color] color token; captions default to `textMuted`
 * @param {'left'|'center'|'right'} [props.align]
 * @param {boolean} [props.isTabular] equal-width digits, for amounts in columns
 */
export const Text = memo(function TextView({
  variant = 'body',
  color = variant === 'caption' ? 'textMuted' : 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}) {
  const colorStyles = useColorStyles();
  const maxScale = Math.min(
    useContext(FontScaleLimit),
    LARGE_VARIANT_MAX_SCALE[variant] ?? Infinity,
  );
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        styles[variant],
        isTabular && styles.tabular,
        colorStyles[color],
        styles[align],
        style,
      ]}
      {...textProps}
    />
  );
});

const styles = StyleSheet.create({
  ...typography,
  tabular: { fontVariant: ['tabular-nums'] },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useColorStyles = makeStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(colors).map(([token, color]) => [token, { color }]),
  ),
);
