import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {mersenne} from 'pure-rand/generator/mersenne';
import {v4 as createUuid} from 'uuid';

export class Random {
  private generator;

  constructor(seed) {
    this.generator = mersenne(seed);
  }

  /** Both bounds are inclusive. */
  getInteger(min, max) {
    return uniformInt(this.generator, min, max);
  }

  getBoolean(probability = 0.5) {
    return this.getInteger(0, 9999) < probability * 10_000;
  }

  /** Returns a positive decimal string of at most maxValue. */
  getDecimal(maxValue, decimalPlaces) {
    const scale = 10 ** decimalPlaces;
    return (this.getInteger(1, maxValue * scale) / scale).toFixed(
      decimalPlaces,
    );
  }

  pickValue(values) {
    return values[this.getInteger(0, Math.max(values.length - 1, 0))];
  }

  pickKeyByWeight(weightsByKey) {
    return this.pickValue(
      Object.entries(weightsByKey).flatMap(([key, weight]) =>
        Array(weight).fill(key),
      ),
    );
  }

  createId = () =>
    createUuid({
      random: Uint8Array.from({length: 16}, () => this.getInteger(0, 255)),
    });

  /** Returns an independent sequence, so that the timing of one consumer does not shift another's values. */
  createChild() {
    return new Random(this.getInteger(0, 2 ** 31 - 1));
  }
}
