import { createSearch, createSearchText, getClientSearchText } from './search';

const names = ['Vinyl plank, 20 mil', 'Install plank', 'José’s grout'];
const search = createSearch(names, createSearchText);

test('matches every word in any order and case', () => {
  expect(search(' PLANK  vinyl')).toEqual(['Vinyl plank, 20 mil']);
});

test('ignores accents', () => {
  expect(search('jose')).toEqual(['José’s grout']);
});

test('returns every record for a blank query', () => {
  expect(search('  ')).toBe(names);
});

test('returns the same array for a longer query with the same matches', () => {
  expect(search('pla')).toBe(search('plank'));
});

test.each(['(555) 010-0142', '555.010.0142', '5550100142', "o'brien"])(
  'a client is found by %s',
  query => {
    const client = { name: 'Pat O’Brien', phone: '555-010-0142', email: null };
    const searchClients = createSearch(
      [client, { name: 'Dana' }],
      getClientSearchText,
    );

    expect(searchClients(query)).toEqual([client]);
  },
);
