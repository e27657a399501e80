import vectors from '../../testdata/measured_quantities.json';
import {
  calculateMeasuredQuantity,
  filterMeasurementsByUnit,
  listMeasurements,
} from './measurements';

const captures = [
  { id: 'note', kind: 'text' },
  { id: 'scan', kind: 'room' },
  { id: 'den', kind: 'measure', label: 'Den', value: 20, unit: 'sqyd' },
];
const roomScans = [
  {
    id: 'kitchen',
    captureId: 'scan',
    name: 'Kitchen',
    lengthFt: 12,
    widthFt: 10,
    floorAreaSqft: 120,
    wallAreaSqft: 312,
  },
];

test.each(vectors)('calculateMeasuredQuantity: $name', vector => {
  expect(calculateMeasuredQuantity(vector)).toEqual(vector.expected);
});

test('listMeasurements gives three measurements for a room and one for a typed value', () => {
  const rows = listMeasurements(captures, roomScans).map(
    ({ id, label, value, unit }) => [id, label, value, unit],
  );

  expect(rows).toEqual([
    ['kitchen:floor', 'Kitchen', 120, 'sqft'],
    ['kitchen:wall', 'Kitchen walls', 312, 'sqft'],
    ['kitchen:perimeter', 'Kitchen perimeter', 44, 'lf'],
    ['den', 'Den', 20, 'sqyd'],
  ]);
});

test.each([
  ['sqyd', ['kitchen:floor', 'kitchen:wall', 'den']],
  ['lf', ['kitchen:perimeter']],
  ['hr', []],
])('filterMeasurementsByUnit keeps what converts to %s', (unit, expected) => {
  const measurements = listMeasurements(captures, roomScans);

  const ids = filterMeasurementsByUnit(measurements, unit).map(({ id }) => id);

  expect(ids).toEqual(expected);
});
