import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plusFromState } from 'pure-rand/generator/xoroshiro128plus';
import { parse, v5 } from 'uuid';

const UUID_NAMESPACE = '6f1d2c54-8a3e-4b7f-9c10-52e7a4d9b386';

type KeyParts = readonly (string | number)[];

/** Equal `keyParts` give the same UUID, so a later run can identify the sample's records. */
export function createStableId(...keyParts: KeyParts): string {
  return v5(keyParts.join('/'), UUID_NAMESPACE);
}

/** Returns the item at `index` modulo the length of `items`. */
export function getCyclicItem<T>(items: readonly T[], index: number): T {
  const item = items.at(index % items.length);
  if (item === undefined) throw new RangeError(`items is empty, so index ${index} has no item`);
  return item;
}

/** A generator seeded only by `keyParts`, so each day can be generated independently. */
export class RandomGenerator {
  private readonly generator;

  constructor(...keyParts: KeyParts) {
    const state = new Int32Array(parse(createStableId(...keyParts)).buffer);
    this.generator = xoroshiro128plusFromState([...state]);
  }

  nextFloat(min: number, max: number): number {
    return min + uniformFloat64(this.generator) * (max - min);
  }

  /** Both `min` and `max` are inclusive. */
  nextInteger(min: number, max: number): number {
    return Math.floor(this.nextFloat(min, max + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFloat(0, 1) < probability;
  }

  pickItem<T>(items: readonly T[]): T {
    return getCyclicItem(items, this.nextInteger(0, items.length - 1));
  }

  /** Samples up to `count` items without replacement. */
  sampleItems<T>(items: readonly T[], count: number): T[] {
    const indexes = new Set<number>();
    while (indexes.size < Math.min(count, items.length))
      indexes.add(this.nextInteger(0, items.length - 1));
    return [...indexes].map((index) => getCyclicItem(items, index));
  }
}
