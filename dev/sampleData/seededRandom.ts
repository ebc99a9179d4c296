// The Park-Miller generator. Its products stay below 2^53, so plain arithmetic is exact.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Pseudorandom values that are the same for the same seed on every engine. */
export class SeededRandom {
  /** `state` is the seed, an integer from 1 to 2^31 - 2. */
  constructor(private state: number) {}

  /** Returns a number greater than 0 and less than 1. */
  drawFraction(): number {
    return this.advanceState() / MODULUS;
  }

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  /** A `skew` above 1 favours the first items. */
  drawItem<Item>(items: readonly Item[], skew = 1): Item {
    return getCyclicItem(items, Math.floor(this.drawFraction() ** skew * items.length));
  }

  drawDigits(digitCount: number): string {
    return String(this.drawInteger(0, 10 ** digitCount - 1)).padStart(digitCount, '0');
  }

  /** Returns a UUID. No state repeats within the generator's period, so neither does an id. */
  drawId(): string {
    return `${this.advanceState().toString(16).padStart(8, '0')}-0000-4000-8000-000000000000`;
  }

  private advanceState(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state;
  }
}

/** Returns the item at `index` modulo the length of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`items has no element for index ${index}`);
  return item;
}
