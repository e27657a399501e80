import { createTheme, ThemeProvider } from '@rneui/themed';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';

const lightTheme = createTheme({ lightColors, darkColors, mode: 'light' });
const darkTheme = createTheme({ lightColors, darkColors, mode: 'dark' });

/** Provides the theme that matches the system color scheme. */
export function AppThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
