import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Keyboard, RefreshControl } from 'react-native';
import { MemoryApi } from '../../../dev/memoryApi/MemoryApi';
import { renderApp } from '../../../dev/testKit/renderApp';
import {
  findButton,
  pressButton,
  typeInto,
} from '../../../dev/testKit/userActions';
import { getEstimateRouteName } from './estimateRoute';

const SEARCH_LABEL = 'Search client, job or number';

function createServer() {
  const server = new MemoryApi();
  server.addEstimate({
    number: 1041,
    title: 'Backsplash',
    client: { name: 'Linh Nguyễn' },
    lineItems: [{}],
  });
  server.addEstimate({
    number: 1042,
    title: 'Oak refinish',
    status: 'viewed',
    client: { name: 'Marcus Oyelaran' },
    lineItems: [{}],
  });
  return server;
}

function expectListedJobs(expected) {
  return waitFor(() =>
    expect(
      screen.queryAllByText(/^#\d+ · /).map(text => text.props.children),
    ).toEqual(expected),
  );
}

test.each(['nguyen', 'BACKSPLASH', '#1041', 'linh back'])(
  'searching for "%s" finds the one estimate',
  async query => {
    await renderApp({ server: createServer(), route: 'Estimates' });

    await typeInto(SEARCH_LABEL, query);

    await expectListedJobs(['#1041 · Backsplash']);
  },
);

test('a count on Home opens the list with its filter', async () => {
  await renderApp({ server: createServer() });

  await pressButton('Sent: 1, $100');

  await expectListedJobs(['#1042 · Oak refinish']);
  expect(screen.getByRole('radio', { name: 'Sent' })).toBeChecked();
});

test('"Show all" clears both the search and the filter', async () => {
  await renderApp({ server: createServer(), route: 'Estimates' });
  await userEvent.press(await screen.findByRole('radio', { name: 'Drafts' }));
  await typeInto(SEARCH_LABEL, 'marcus');

  await pressButton('Show all');

  await expectListedJobs(['#1042 · Oak refinish', '#1041 · Backsplash']);
});

test.each([
  [{ status: 'draft', total: 0, scopeText: '' }, 'Capture'],
  [{ status: 'draft', total: 0, scopeText: 'Tile the hall.' }, 'Editor'],
  [{ status: 'draft', total: 100, scopeText: '' }, 'Editor'],
  [{ status: 'sent', total: 100, scopeText: '' }, 'EstimateDetail'],
])('%j opens in %s', (estimate, expected) => {
  expect(getEstimateRouteName(estimate)).toBe(expected);
});

test('a row opens its own estimate after a live update moves it', async () => {
  const server = new MemoryApi();
  server.addEstimate({ number: 1, title: 'Backsplash', lineItems: [{}] });
  await renderApp({ server, route: 'Estimates' });
  const row = await findButton(/Backsplash/);
  server.addEstimate({ number: 2, title: 'Stairs', lineItems: [{}] });
  server.announceCursor();
  await expectListedJobs(['#2 · Stairs', '#1 · Backsplash']);

  await userEvent.press(row);

  expect(await screen.findByText('Estimate #1')).toBeOnTheScreen();
});

test('a refresh that fails says so', async () => {
  const { server } = await renderApp({
    server: createServer(),
    route: 'Estimates',
  });
  server.refuseNext('pullChanges', 503, 'service_unavailable');

  await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

  expect(await screen.findByText(/server isn’t answering/)).toBeOnTheScreen();
});

describe('a search with more matches than fit above the keyboard', () => {
  async function typeQuery() {
    const server = new MemoryApi();
    [1, 2, 3, 4, 5, 6].forEach(number =>
      server.addEstimate({ number, title: 'Tile', lineItems: [{}] }),
    );
    await renderApp({ server, route: 'Estimates' });
    const field = await screen.findByLabelText(SEARCH_LABEL);
    await userEvent.type(field, 'tile', { skipBlur: true });
    return field;
  }
  const listJobs = numbers => numbers.map(number => `#${number} · Tile`);

  test('lists the newest four while the field is focused', async () => {
    await typeQuery();

    await expectListedJobs(listJobs([6, 5, 4, 3]));
  });

  test('"Show all 6" closes the keyboard', async () => {
    await typeQuery();
    const dismiss = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('Show all 6');

    expect(dismiss).toHaveBeenCalled();
  });

  test('lists every match once the field is left', async () => {
    const field = await typeQuery();

    fireEvent(field, 'blur');

    await expectListedJobs(listJobs([6, 5, 4, 3, 2, 1]));
  });
});
