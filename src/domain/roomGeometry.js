// Derives a rectangular room from the room scanner's raw walls.
import { toFeet } from './lengths';

const METERS_PER_INCH = 0.0254;
const SQUARE_METERS_PER_SQFT = 0.09290304;
const MIN_WALL_COUNT = 2;
const MIN_SIDE_METERS = 0.3;
// Wall ends closer than this are one corner. A wider gap is an open side of the room.
const MAX_CORNER_GAP_METERS = 0.3;
// Scanner noise alone keeps a rectangular room's outline above this share of its rectangle.
const MIN_RECTANGULAR_AREA_RATIO = 0.97;

function getDistance(from, to) {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function findMinimumBy(items, getValue) {
  return items.reduce((minimum, item) =>
    getValue(item) < getValue(minimum) ? item : minimum,
  );
}

/** Orders and directs `walls` so that each starts at the end nearest to the previous one's. */
function chainWalls([firstWall, ...otherWalls]) {
  const chain = [firstWall];
  let candidates = otherWalls.flatMap((wall, index) => [
    { index, start: wall.start, end: wall.end },
    { index, start: wall.end, end: wall.start },
  ]);
  while (candidates.length > 0) {
    const { end } = chain[chain.length - 1];
    const next = findMinimumBy(candidates, ({ start }) =>
      getDistance(end, start),
    );
    chain.push(next);
    candidates = candidates.filter(({ index }) => index !== next.index);
  }
  return chain;
}

function listCorners(walls) {
  const chain = chainWalls(walls);
  return chain.flatMap(({ end }, index) => {
    const { start } = chain[(index + 1) % chain.length];
    return getDistance(end, start) > MAX_CORNER_GAP_METERS
      ? [end, start]
      : [{ x: (end.x + start.x) / 2, y: (end.y + start.y) / 2 }];
  });
}

/** The shoelace formula. */
function calculatePolygonArea(corners) {
  const doubleArea = corners.reduce((sum, corner, index) => {
    const next = corners[(index + 1) % corners.length];
    return sum + corner.x * next.y - next.x * corner.y;
  }, 0);
  return Math.abs(doubleArea) / 2;
}

function measureExtent(corners, angle) {
  const offsets = corners.map(
    ({ x, y }) => x * Math.cos(angle) + y * Math.sin(angle),
  );
  return Math.max(...offsets) - Math.min(...offsets);
}

/** The smallest rectangle around `corners` that is parallel to one of `walls`. */
function findBoundingRectangle(corners, walls) {
  const rectangles = walls.map(({ start, end }) => {
    const angle = Math.atan2(end.y - start.y, end.x - start.x);
    const sides = [
      measureExtent(corners, angle),
      measureExtent(corners, angle + Math.PI / 2),
    ];
    return { length: Math.max(...sides), width: Math.min(...sides) };
  });
  return findMinimumBy(rectangles, ({ length, width }) => length * width);
}

/** The median ignores half walls and a single misread wall. */
function getMedianHeight(walls) {
  const heights = walls.map(wall => wall.height).sort((a, b) => a - b);
  return heights[Math.floor(heights.length / 2)];
}

function toFeetAtNearestInch(meters) {
  return toFeet(0, Math.round(meters / METERS_PER_INCH));
}

/**
 * @param {import('../device/types').RoomGeometry} geometry
 * @returns {(import('./rooms').RoomDimensions & {outlineAreaSqft: number | null}) | null}
 *   Lengths are rounded to an inch. `outlineAreaSqft` is the area inside the walls if length ×
 *   width overstates it, and otherwise null. The result is null if the walls enclose no room.
 */
export function deriveRoom({ walls, openings }) {
  if (walls.length < MIN_WALL_COUNT) {
    return null;
  }
  const corners = listCorners(walls);
  const { length, width } = findBoundingRectangle(corners, walls);
  const height = getMedianHeight(walls);
  if (Math.min(width, height) < MIN_SIDE_METERS) {
    return null;
  }
  const outlineArea = calculatePolygonArea(corners);
  // Two walls give a triangular outline, which says nothing about the room's shape.
  const isOverstated =
    walls.length > MIN_WALL_COUNT &&
    outlineArea < length * width * MIN_RECTANGULAR_AREA_RATIO;
  return {
    lengthFt: toFeetAtNearestInch(length),
    widthFt: toFeetAtNearestInch(width),
    heightFt: toFeetAtNearestInch(height),
    openings: openings.length,
    outlineAreaSqft: isOverstated
      ? Math.round(outlineArea / SQUARE_METERS_PER_SQFT)
      : null,
  };
}
