import {
  createSearchTextGetter,
  getClientSearchText,
  searchRecords,
} from './search';

const jose = { name: 'José O’Brien', phone: '(555) 010-0142', email: null };
const dana = {
  name: 'Dana Whitfield',
  email: 'dana@example.com',
  jobAddress: '18 Juniper Lane',
};
const clients = [jose, dana];

test.each([
  ['letter case', 'DANA', dana],
  ['accents', 'jose', jose],
  ['apostrophes', "o'brien", jose],
  ['word order', 'juniper  dana ', dana],
  ['phone punctuation', '555.010.0142', jose],
  ['missing phone punctuation', '5550100142', jose],
])('search ignores %s', (_, query, expected) => {
  expect(searchRecords(clients, query, getClientSearchText)).toEqual([
    expected,
  ]);
});

test('search requires every word', () => {
  expect(searchRecords(clients, 'dana brien', getClientSearchText)).toEqual([]);
});

test('a blank query returns the same array', () => {
  expect(searchRecords(clients, '  ', getClientSearchText)).toBe(clients);
});

test('a missing field does not match "null"', () => {
  expect(searchRecords(clients, 'null', getClientSearchText)).toEqual([]);
});

test('the values of an unchanged record are read once', () => {
  const getValues = jest.fn(({ name }) => [name]);
  const getSearchText = createSearchTextGetter(getValues);

  searchRecords([dana], 'd', getSearchText);
  searchRecords([dana], 'da', getSearchText);

  expect(getValues).toHaveBeenCalledTimes(1);
});
