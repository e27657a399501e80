import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { MemoryApi } from '../../../dev/memoryApi/MemoryApi';
import { renderApp } from '../../../dev/testKit/renderApp';
import { pressButton, typeInto } from '../../../dev/testKit/userActions';

const PRICE_ITEMS = [
  { name: 'Vinyl plank', unit: 'sqft', unitPrice: 4.29, category: 'Materials' },
  { name: 'Install plank', unit: 'sqft', unitPrice: 3.25, category: 'Labor' },
];

async function renderPriceList(priceItems = PRICE_ITEMS) {
  const server = new MemoryApi();
  priceItems.forEach(fields => server.records.create('priceItem', fields));
  await renderApp({ server, route: 'PriceList' });
  return () => server.records.list('priceItem');
}

test('an empty list saves only the common items that were priced', async () => {
  const listServerItems = await renderPriceList([]);

  await pressButton('Start with common items');
  await typeInto('Carpet and pad price', '$27');
  await pressButton('Add 1 price');

  await waitFor(() =>
    expect(listServerItems()).toMatchObject([
      { name: 'Carpet and pad', unit: 'sqyd', unitPrice: 27 },
    ]),
  );
});

test('search narrows the list', async () => {
  await renderPriceList();

  await typeInto('Search prices', 'vinyl');

  await waitFor(() => expect(screen.queryByText('Install plank')).toBeNull());
  expect(screen.getByText('Vinyl plank')).toBeOnTheScreen();
});

test('a category narrows the list', async () => {
  await renderPriceList();

  await userEvent.press(await screen.findByRole('radio', { name: 'Labor' }));

  await waitFor(() => expect(screen.queryByText('Vinyl plank')).toBeNull());
  expect(screen.getByText('Install plank')).toBeOnTheScreen();
});

test('an edited price shows in the list', async () => {
  await renderPriceList();

  await pressButton(/^Vinyl plank/);
  await typeInto('Unit price', '4.5');
  await pressButton('Save price');

  expect(await screen.findByText('$4.50')).toBeOnTheScreen();
});

test('a name that differs only in case and spacing is refused', async () => {
  await renderPriceList();

  await pressButton('New price');
  await typeInto('Name', 'vinyl  PLANK');
  await pressButton('Save price');

  expect(await screen.findByText(/already has an item/)).toBeOnTheScreen();
});

test('a price is deleted after a confirmation', async () => {
  const listServerItems = await renderPriceList();

  await pressButton(/^Vinyl plank/);
  await pressButton('Delete price');
  await pressButton('Delete');

  await waitFor(() =>
    expect(listServerItems()).toMatchObject([{ name: 'Install plank' }]),
  );
});
