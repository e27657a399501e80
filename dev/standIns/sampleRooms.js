const METERS_PER_FOOT = 0.3048;
const HEIGHT_FEET = 8;
// A scan's origin is where the phone started, not a corner.
const OFFSET_METERS = { x: 3, y: -7 };

export const RECTANGLE = [
  [0, 0],
  [12, 0],
  [12, 10],
  [0, 10],
];
export const L_SHAPE = [
  [0, 0],
  [16, 0],
  [16, 6],
  [10, 6],
  [10, 12],
  [0, 12],
];

/** Returns the walls through `corners`, which are `[x, y]` in feet, rotated by `angleRadians`. */
export function createWalls(corners, angleRadians = 0) {
  const [cos, sin] = [Math.cos(angleRadians), Math.sin(angleRadians)];
  const points = corners.map(([x, y]) => ({
    x: (x * cos - y * sin) * METERS_PER_FOOT + OFFSET_METERS.x,
    y: (x * sin + y * cos) * METERS_PER_FOOT + OFFSET_METERS.y,
  }));
  return points.map((start, index) => ({
    start,
    end: points[(index + 1) % points.length],
    height: HEIGHT_FEET * METERS_PER_FOOT,
  }));
}

// A scan's axes follow the way the phone pointed at the start, not the walls.
const SCAN_ANGLE_RADIANS = 0.4;

/** A room of 12 × 10 × 8 ft with a door and a window. */
export const SAMPLE_ROOM = {
  walls: createWalls(RECTANGLE, SCAN_ANGLE_RADIANS),
  openings: [
    { kind: 'door', width: 0.81, height: 2.03 },
    { kind: 'window', width: 1.2, height: 1.1 },
  ],
};

/** A floor of 156 sq ft inside a rectangle of 16 × 12 ft. */
export const SAMPLE_L_SHAPED_ROOM = {
  walls: createWalls(L_SHAPE),
  openings: [],
};
