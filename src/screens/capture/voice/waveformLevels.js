const MAX_LEVEL = 100;

/**
 * Stretches or shrinks `levels` to `count` values, keeping the peak of each interval.
 *
 * @param {number[]} levels
 * @param {number} count
 * @returns {number[]} Zeros if `levels` is empty.
 */
export function resampleLevels(levels, count) {
  return Array.from({ length: count }, (_, index) => {
    const start = Math.floor((index * levels.length) / count);
    const end = Math.floor(((index + 1) * levels.length) / count);
    return Math.max(0, ...levels.slice(start, Math.max(end, start + 1)));
  });
}

/** Converts the recorder's level, from 0 to 1, to a capture's waveform value, from 0 to 100. */
export function toWaveformLevel(recorderLevel) {
  return Math.round(recorderLevel * MAX_LEVEL);
}
