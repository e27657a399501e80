const METRES_PER_FOOT = 0.3048;
const LENGTH = 12 * METRES_PER_FOOT;
const WIDTH = 10 * METRES_PER_FOOT;
const HEIGHT = 8 * METRES_PER_FOOT;
const ROTATION_RADIANS = 0.4;

// A scan's axes follow the way the phone pointed at the start, not the walls.
const CORNERS = [
  [0, 0],
  [LENGTH, 0],
  [LENGTH, WIDTH],
  [0, WIDTH],
].map(([x, y]) => ({
  x: x * Math.cos(ROTATION_RADIANS) - y * Math.sin(ROTATION_RADIANS),
  y: x * Math.sin(ROTATION_RADIANS) + y * Math.cos(ROTATION_RADIANS),
}));

/** A room of 12 × 10 × 8 ft with a door and a window. */
export const SAMPLE_ROOM = {
  walls: CORNERS.map((start, index) => ({
    start,
    end: CORNERS[(index + 1) % CORNERS.length],
    height: HEIGHT,
  })),
  openings: [
    { kind: 'door', width: 0.81, height: 2.03 },
    { kind: 'window', width: 1.2, height: 1.1 },
  ],
};
