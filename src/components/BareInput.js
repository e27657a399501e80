import { TextInput } from 'react-native';
import { fonts, makeStyles, typography, useColors } from '../theme';
import { MAX_FONT_SCALE } from './FontScaleLimit';

/** A themed TextInput that fills a row whose container draws the border and the focus state. */
export function BareInput({ style, ...inputProps }) {
  const styles = useStyles();
  const { textMuted } = useColors();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={textMuted}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // No lineHeight: iOS misplaces the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: typography.input.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
