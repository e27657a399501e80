import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {
  findLine,
  renderEditor,
  runScreenReaderAction,
} from '../../../dev/testKit/renderEditor';
import { pressButton } from '../../../dev/testKit/userActions';
import * as format from '../../domain/format';
import { updateLineItem } from '../../store/lineItems';
import { Replica } from '../../sync/Replica';

const TILE = { description: 'Tile', qty: 10, unit: 'sqft', unitPrice: 10 };
const GROUT = { description: 'Grout', qty: 1, unit: 'ea', unitPrice: 30 };
const UNSURE_GROUT = {
  ...GROUT,
  aiUnsure: true,
  unsureReason: 'Not in your price list',
};

test('a swiped line slides back when its deletion fails', async () => {
  await renderEditor({ lineItems: [TILE] });
  const line = await findLine('Tile');
  jest
    .spyOn(Replica.prototype, 'edit')
    .mockRejectedValueOnce(new Error('database or disk is full'));

  fireEvent(line, 'swipeableOpenStartDrag');
  fireEvent(line, 'swipeableOpen');

  // A row that is still open ignores presses.
  await waitFor(() => {
    fireEvent.press(line);
    expect(screen.getByText('Edit item')).toBeOnTheScreen();
  });
});

test('a screen reader moves a line', async () => {
  const { server } = await renderEditor({ lineItems: [TILE, GROUT] });

  await runScreenReaderAction('Grout', 'moveUp');

  await waitFor(() => {
    const [tile, grout] = server.records.list('lineItem');
    expect(grout.position).toBeLessThan(tile.position);
  });
});

test('a flag shows its reason until the line is confirmed', async () => {
  await renderEditor({ lineItems: [UNSURE_GROUT] });
  expect(await screen.findByText('Not in your price list')).toBeOnTheScreen();

  await pressButton('Confirm Grout');

  await waitFor(() => expect(screen.queryByText('1 to check')).toBeNull());
  expect(screen.queryByText('Not in your price list')).toBeNull();
});

test('a confirmed line can be saved to the price list', async () => {
  const { server } = await renderEditor({ lineItems: [UNSURE_GROUT] });

  await pressButton('Confirm Grout');
  await pressButton('Save to price list');

  await waitFor(() =>
    expect(server.records.list('priceItem')).toMatchObject([
      { name: 'Grout', unit: 'ea', unitPrice: 30 },
    ]),
  );
});

test('a line whose price differs from the list shows the list price', async () => {
  await renderEditor({
    lineItems: [TILE],
    priceItems: [{ name: 'tile', unit: 'sqft', unitPrice: 12.5 }],
  });

  expect(await findLine('Tile')).toHaveTextContent(
    /List price \$12.50 \/ sq ft/,
  );
});

test('the scope keeps its paragraphs', async () => {
  const { server, estimate } = await renderEditor({ scopeText: '' });

  await pressButton(/Scope of work/);
  await userEvent.paste(
    await screen.findByLabelText('What the job covers'),
    'Remove the tile.\n\nInstall plank.\n',
  );
  await pressButton('Save scope');

  await waitFor(() =>
    expect(server.records.get('estimate', estimate.id).scopeText).toBe(
      'Remove the tile.\n\nInstall plank.',
    ),
  );
});

test('a valid-until date in the past shows an error', async () => {
  await renderEditor({ validUntil: '2020-01-31' });

  expect(await screen.findByText(/This date has passed/)).toBeOnTheScreen();
});

test('a sent estimate cannot be edited', async () => {
  await renderEditor({ lineItems: [TILE], status: 'sent' });

  expect(await screen.findByText('This estimate was sent')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Discount')).toBeNull();
});

test('changing one line renders no other line', async () => {
  const phone = await renderEditor({ lineItems: [TILE, GROUT] });
  await findLine('Grout');
  const formatLineFactors = jest.spyOn(format, 'formatLineFactors');
  const [{ id }] = phone.server.records.list('lineItem');

  await phone.dispatch(updateLineItem({ id, fields: { qty: 20 } }));
  await screen.findByLabelText('Total $230.00');

  const renderedIds = formatLineFactors.mock.calls.map(([line]) => line.id);
  expect(new Set(renderedIds)).toEqual(new Set([id]));
});
