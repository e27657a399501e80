import {
  createPriceLookup,
  listCategories,
  listCategorySuggestions,
  matchesListPrice,
} from './prices';

const carpet = {
  id: 'carpet',
  name: 'Carpet and pad',
  unit: 'sqyd',
  unitPrice: 27,
  category: 'Carpet',
};
const labor = {
  id: 'labor',
  name: 'General labor',
  unit: 'hr',
  unitPrice: 85,
  category: 'Labor',
};

describe('createPriceLookup', () => {
  const findPriceItem = createPriceLookup([carpet, labor]);

  test('prefers the linked price item to a matching name', () => {
    const lineItem = { priceItemId: 'labor', description: 'Carpet and pad' };
    expect(findPriceItem(lineItem)).toBe(labor);
  });

  test('matches a name ignoring case and spacing', () => {
    expect(findPriceItem({ description: ' carpet  AND pad' })).toBe(carpet);
  });

  test('finds nothing for a deleted price item with an unknown name', () => {
    const lineItem = { priceItemId: 'deleted', description: 'Grout' };
    expect(findPriceItem(lineItem)).toBeUndefined();
  });
});

test.each([
  { unit: 'sqyd', unitPrice: 27, expected: true },
  { unit: 'sqft', unitPrice: 3, expected: true },
  { unit: 'sqft', unitPrice: 27, expected: false },
  { unit: 'ea', unitPrice: 27, expected: false },
])(
  '$unitPrice per $unit matches 27 per sqyd: $expected',
  ({ expected, ...lineItem }) => {
    expect(matchesListPrice(lineItem, carpet)).toBe(expected);
  },
);

test('listCategories omits blank and repeated categories', () => {
  const priceItems = [labor, carpet, labor, { category: '' }];
  expect(listCategories(priceItems)).toEqual(['Carpet', 'Labor']);
});

test("listCategorySuggestions lists the business's categories first", () => {
  expect(listCategorySuggestions([carpet, labor])).toEqual([
    'Carpet',
    'Labor',
    'Materials',
    'Removal',
    'Prep',
    'Trim',
  ]);
});
