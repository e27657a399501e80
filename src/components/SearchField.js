import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { makeStyles, radii, sizes, spacing, useIsLargeText } from '../theme';
import { BareInput } from './BareInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** Android's Back button hides the keyboard but leaves the input focused, as if typing went on. */
function useBlurOnKeyboardHide(inputRef) {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      inputRef.current?.blur(),
    );
    return () => subscription.remove();
  }, [inputRef]);
}

/** @param {{placeholder: string, value: string, onChangeText: (text: string) => void}} props `placeholder` is also the accessible name */
export function SearchField({
  placeholder,
  value,
  onChangeText,
  ...inputProps
}) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const clearText = useCallback(() => onChangeText(''), [onChangeText]);
  const inputRef = useRef(null);
  useBlurOnKeyboardHide(inputRef);

  return (
    <View style={styles.pill}>
      <Icon name="magnify" color="textMuted" />
      <BareInput
        ref={inputRef}
        role="searchbox"
        aria-label={placeholder}
        placeholder={isLargeText ? 'Search' : placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={20}
          color="textMuted"
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  input: { minHeight: sizes.touchTarget },
}));
