export { AppThemeProvider } from './AppThemeProvider';
export { getTintToken } from './colors';
export { useColors, useIsLargeText } from './hooks';
export { makeStyles } from './makeStyles';
export { radii, sizes, spacing } from './metrics';
export { fonts, typography } from './typography';
