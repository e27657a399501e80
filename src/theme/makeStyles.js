import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';
import { useColors } from './hooks';

/**
 * As RNEUI's `makeStyles`, but with one style sheet per color scheme instead of one per mounted
 * component.
 *
 * @param {(theme: {colors: ReturnType<typeof useColors>}) => object} createStyles
 * @returns {() => object} A hook that returns the styles.
 */
export function makeStyles(createStyles) {
  const getStyles = weakMapMemoize(colors =>
    StyleSheet.create(createStyles({ colors })),
  );
  return function useStyles() {
    return getStyles(useColors());
  };
}
