import { createHash } from 'node:crypto';

/** Repeatable random choices. */
export class Random {
  drawCount = 0;

  constructor(seed) {
    this.seed = seed;
  }

  /** @returns {number} From 0 up to, but not including, 1. */
  drawFraction() {
    const digest = createHash('sha256')
      .update(`${this.seed}:${this.drawCount++}`)
      .digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  drawIndex(length) {
    return Math.floor(this.drawFraction() * length);
  }

  /** @returns An item, or undefined if there is none. */
  pickItem(items) {
    return items[this.drawIndex(items.length)];
  }

  /** @param {Record<string, number>} weights @returns {string} One of the keys. */
  pickWeightedKey(weights) {
    return this.pickItem(
      Object.entries(weights).flatMap(([key, weight]) =>
        Array(weight).fill(key),
      ),
    );
  }
}
