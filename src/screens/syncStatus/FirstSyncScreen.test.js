import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testKit/renderApp';
import { findButton, pressButton } from '../../../dev/testKit/userActions';

const renderWithoutDatabase = () =>
  renderApp({
    waitsForSync: false,
    prepare: ({ device }) =>
      jest
        .spyOn(device.sqlite, 'openDatabase')
        .mockRejectedValueOnce(new Error('disk is full')),
  });

test('Retry opens a database that failed to open', async () => {
  await renderWithoutDatabase();

  await pressButton('Retry');

  expect(await findButton('New estimate')).toBeOnTheScreen();
});

test('signing out is not offered while unsent changes cannot be counted', async () => {
  await renderWithoutDatabase();

  await findButton('Retry');

  expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
});
