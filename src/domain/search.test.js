import { createSearch } from './search';

const names = ['Vinyl plank, 20 mil', 'Install plank', 'José’s grout'];
const search = createSearch(names, name => name);

test('matches every word in any order and case', () => {
  expect(search(' PLANK  vinyl')).toEqual(['Vinyl plank, 20 mil']);
});

test('ignores accents', () => {
  expect(search('jose')).toEqual(['José’s grout']);
});

test('returns every record for a blank query', () => {
  expect(search('  ')).toBe(names);
});
