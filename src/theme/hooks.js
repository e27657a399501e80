import { useTheme } from '@rneui/themed';
import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.35;

/** @returns {typeof import('./colors').lightColors} the current color tokens */
export function useColors() {
  return useTheme().theme.colors;
}

/** True when the system font scale needs side-by-side content to be stacked. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
