import vectors from '../../testdata/room_areas.json';
import { calculatePerimeter, calculateRoomAreas, sumFloorAreas } from './rooms';

test.each(vectors)('calculateRoomAreas: $name', vector => {
  expect(calculateRoomAreas(vector)).toEqual(vector.expected);
});

test('calculatePerimeter rounds to two decimals', () => {
  expect(calculatePerimeter({ lengthFt: 12.3333, widthFt: 10 })).toBe(44.67);
});

test('sumFloorAreas adds without floating-point error', () => {
  const rooms = [{ floorAreaSqft: 120.1 }, { floorAreaSqft: 48.2 }];

  expect(sumFloorAreas(rooms)).toBe(168.3);
});
