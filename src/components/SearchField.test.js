import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, TextInput } from 'react-native';
import { AppThemeProvider } from '../theme';
import { SearchField } from './SearchField';

test('the field loses focus when Android’s Back button hides the keyboard', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<SearchField placeholder="Search prices" value="tile" />, {
    wrapper: AppThemeProvider,
  });
  const { blur } = screen.UNSAFE_getByType(TextInput).instance;

  act(() => DeviceEventEmitter.emit('keyboardDidHide'));

  expect(blur).toHaveBeenCalled();
});
