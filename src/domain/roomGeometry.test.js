import fc from 'fast-check';
import {
  createWalls,
  L_SHAPE,
  RECTANGLE,
} from '../../dev/standIns/sampleRooms';
import { deriveRoom } from './roomGeometry';

function deriveFromWalls(walls) {
  return deriveRoom({ walls, openings: [] });
}

test('derives the dimensions of a rectangular room and counts its openings', () => {
  const openings = [
    { kind: 'door', width: 0.9, height: 2 },
    { kind: 'window', width: 1.2, height: 1 },
  ];

  expect(deriveRoom({ walls: createWalls(RECTANGLE), openings })).toEqual({
    lengthFt: 12,
    widthFt: 10,
    heightFt: 8,
    openings: 2,
    outlineAreaSqft: null,
  });
});

test('reports the true floor area of an L-shaped room at any rotation and wall order', () => {
  const scans = fc
    .double({ min: 0, max: 2 * Math.PI, noNaN: true })
    .chain(angle =>
      fc.shuffledSubarray(createWalls(L_SHAPE, angle), {
        minLength: L_SHAPE.length,
      }),
    );

  fc.assert(
    fc.property(scans, walls => {
      expect(deriveFromWalls(walls)).toMatchObject({
        lengthFt: 16,
        widthFt: 12,
        outlineAreaSqft: 156,
      });
    }),
    { seed: 1 },
  );
});

test('follows walls that point in opposite directions', () => {
  const walls = createWalls(L_SHAPE).map((wall, index) =>
    index % 2 ? { ...wall, start: wall.end, end: wall.start } : wall,
  );

  expect(deriveFromWalls(walls).outlineAreaSqft).toBe(156);
});

test('stays within two inches and rectangular when wall ends are off by up to 2 cm', () => {
  const offset = fc.double({ min: -0.02, max: 0.02, noNaN: true });
  const addNoise = ({ x, y }) =>
    fc.record({ x: offset.map(dx => x + dx), y: offset.map(dy => y + dy) });
  const noisyWalls = createWalls(RECTANGLE, 0.6).map(wall =>
    fc.record({
      start: addNoise(wall.start),
      end: addNoise(wall.end),
      height: fc.constant(wall.height),
    }),
  );

  fc.assert(
    fc.property(fc.tuple(...noisyWalls), walls => {
      const room = deriveFromWalls(walls);
      expect(Math.abs(room.lengthFt - 12)).toBeLessThan(0.17);
      expect(Math.abs(room.widthFt - 10)).toBeLessThan(0.17);
      expect(room.outlineAreaSqft).toBeNull();
    }),
    { seed: 1 },
  );
});

test('aligns the rectangle with the main walls of a room with a cut corner', () => {
  const walls = createWalls([
    [12, 6],
    [8, 10],
    [0, 10],
    [0, 0],
    [12, 0],
  ]);

  expect(deriveFromWalls(walls)).toMatchObject({
    lengthFt: 12,
    widthFt: 10,
    outlineAreaSqft: 112,
  });
});

test.each([2, 3])('completes a rectangle from %d of its walls', wallCount => {
  const walls = createWalls(RECTANGLE).slice(0, wallCount);

  expect(deriveFromWalls(walls)).toMatchObject({
    lengthFt: 12,
    widthFt: 10,
    outlineAreaSqft: null,
  });
});

test('ignores a half wall when it derives the height', () => {
  const [firstWall, ...otherWalls] = createWalls(RECTANGLE);

  const room = deriveFromWalls([{ ...firstWall, height: 1 }, ...otherWalls]);

  expect(room.heightFt).toBe(8);
});

test.each([
  ['no walls', []],
  ['one wall', createWalls(RECTANGLE).slice(0, 1)],
  [
    'collinear walls',
    createWalls([
      [0, 0],
      [6, 0],
      [12, 0],
    ]),
  ],
])('returns null for %s', (_, walls) => {
  expect(deriveFromWalls(walls)).toBeNull();
});
