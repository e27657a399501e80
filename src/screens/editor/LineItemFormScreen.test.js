import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { findLine, renderEditor } from '../../../dev/testKit/renderEditor';
import { pressButton, typeInto } from '../../../dev/testKit/userActions';
import * as prices from '../../domain/prices';

const LABOR = { description: 'Labor', qty: 3, unit: 'hr', unitPrice: 85 };
const LISTED_LABOR = { name: 'Labor', unit: 'hr', unitPrice: 90 };

async function openLaborForm({ lineItem, priceItems } = {}) {
  const phone = await renderEditor({
    lineItems: [{ ...LABOR, ...lineItem }],
    priceItems,
  });
  await userEvent.press(await findLine('Labor'));
  return phone;
}

function expectServerRecords({ server }, entity, expected) {
  return waitFor(() =>
    expect(server.records.list(entity)).toMatchObject(expected),
  );
}

test('half an hour at 85.00 is 42.50', async () => {
  await openLaborForm();

  await typeInto('Quantity', '0.5');

  expect(await screen.findByLabelText('Line total $42.50')).toBeOnTheScreen();
});

test('a keystroke in the unit price does not render the category field', async () => {
  await openLaborForm();
  const priceField = await screen.findByLabelText('Unit price');
  const listSuggestions = jest.spyOn(prices, 'listCategorySuggestions');

  fireEvent.changeText(priceField, '90');

  expect(await screen.findByLabelText('Line total $270.00')).toBeOnTheScreen();
  expect(listSuggestions).not.toHaveBeenCalled();
});

test.each([
  { qty: '0', expected: 'Enter more than 0.' },
  { qty: '1,25', expected: /That comma is unclear/ },
])('a quantity of $qty gets a field error', async ({ qty, expected }) => {
  await openLaborForm();

  await typeInto('Quantity', qty);
  await pressButton('Save item');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a line that takes the total past its limit is refused', async () => {
  await openLaborForm();

  await typeInto('Unit price', '50,000,000');
  await pressButton('Save item');

  expect(await screen.findByText(/\$99,999,999.99/)).toBeOnTheScreen();
});

test('editing a flagged line clears its flag', async () => {
  const phone = await openLaborForm({
    lineItem: { aiUnsure: true, unsureReason: 'Not in your price list' },
  });

  await typeInto('Unit price', '95');
  await pressButton('Save item');

  await expectServerRecords(phone, 'lineItem', [
    { unitPrice: 95, aiUnsure: false, unsureReason: null },
  ]);
});

test('typing a quantity removes its measured source', async () => {
  const phone = await openLaborForm({ lineItem: { quantitySource: 'Prep 3' } });

  await typeInto('Quantity', '4');
  await pressButton('Save item');

  await expectServerRecords(phone, 'lineItem', [
    { qty: 4, quantitySource: null },
  ]);
});

test('"Use list price" takes the price from the list', async () => {
  await openLaborForm({ priceItems: [LISTED_LABOR] });

  await pressButton('Use list price');

  expect(await screen.findByLabelText('Line total $270.00')).toBeOnTheScreen();
});

test('"Update my price list" saves the line’s price to the list', async () => {
  const phone = await openLaborForm({ priceItems: [LISTED_LABOR] });

  await userEvent.press(
    await screen.findByRole('checkbox', { name: /Update my price list/ }),
  );
  await pressButton('Save item');

  await expectServerRecords(phone, 'priceItem', [{ unitPrice: 85 }]);
});

test('a listed line rewritten as other work is saved as a new price', async () => {
  const phone = await renderEditor({ priceItems: [LISTED_LABOR] });
  await pressButton('Add from price list');
  await pressButton(/^Labor/);

  await typeInto('Description', 'Cleanup');
  await typeInto('Quantity', '2');
  await typeInto('Unit price', '40');
  await userEvent.press(
    await screen.findByRole('checkbox', { name: /my price list/ }),
  );
  await pressButton('Save item');

  await expectServerRecords(phone, 'priceItem', [
    LISTED_LABOR,
    { name: 'Cleanup', unitPrice: 40 },
  ]);
});

test('a line added from the price list takes its unit and price', async () => {
  const phone = await renderEditor({ priceItems: [LISTED_LABOR] });

  await pressButton('Add from price list');
  await pressButton(/^Labor/);
  await typeInto('Quantity', '2');
  await pressButton('Save item');

  await expectServerRecords(phone, 'lineItem', [
    { description: 'Labor', qty: 2, unit: 'hr', unitPrice: 90 },
  ]);
});

test('"Save and add another" leaves a blank form', async () => {
  const phone = await renderEditor();
  await pressButton('Add item');
  await typeInto('Description', 'Grout');
  await typeInto('Quantity', '2');
  await typeInto('Unit price', '30');

  await pressButton('Save and add another');

  await expectServerRecords(phone, 'lineItem', [{ description: 'Grout' }]);
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
});
