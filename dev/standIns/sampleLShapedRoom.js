const METERS_PER_FOOT = 0.3048;
const CORNERS = [
  [0, 0],
  [16, 0],
  [16, 6],
  [10, 6],
  [10, 12],
  [0, 12],
].map(([x, y]) => ({ x: x * METERS_PER_FOOT, y: y * METERS_PER_FOOT }));

/** A floor of 156 sq ft inside a rectangle of 16 × 12 ft. */
export const SAMPLE_L_SHAPED_ROOM = {
  walls: CORNERS.map((start, index) => ({
    start,
    end: CORNERS[(index + 1) % CORNERS.length],
    height: 8 * METERS_PER_FOOT,
  })),
  openings: [],
};
