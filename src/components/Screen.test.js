import { render, screen } from '@testing-library/react-native';
import { AppThemeProvider } from '../theme';
import { Screen } from './Screen';
import { Text } from './Text';

test('large text grows less in the pinned footer than in the scrolling body', () => {
  render(
    <Screen header={null} footer={<Text>Footer</Text>}>
      <Text>Body</Text>
    </Screen>,
    { wrapper: AppThemeProvider },
  );

  expect(screen.getByText('Body')).toHaveProp('maxFontSizeMultiplier', 2);
  expect(screen.getByText('Footer')).toHaveProp('maxFontSizeMultiplier', 1.4);
});
