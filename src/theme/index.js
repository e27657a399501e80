export { makeStyles } from '@rneui/themed';
export { AppThemeProvider } from './AppThemeProvider';
export { getTintToken } from './colors';
export { useColors, useIsLargeText } from './hooks';
export { radii, sizes, spacing } from './metrics';
export { fonts, typography } from './typography';
