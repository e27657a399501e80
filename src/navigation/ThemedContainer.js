import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColors } from '../theme';

const DOCUMENT_TITLE = { enabled: false };

/** A NavigationContainer in the app's colors. */
export function ThemedContainer(containerProps) {
  const { primary, background, card, text, border } = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {
        ...DefaultTheme.colors,
        primary,
        background,
        card,
        text,
        border,
      },
    }),
    [primary, background, card, text, border],
  );
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      {...containerProps}
    />
  );
}
