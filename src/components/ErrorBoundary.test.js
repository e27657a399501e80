import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppThemeProvider } from '../theme';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

test('Retry mounts the children again after a rendering error', () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
    { wrapper: AppThemeProvider },
  );
  consoleError.mockRestore();

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
