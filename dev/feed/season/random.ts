import { createHash } from 'node:crypto';

const SEED = 'laneside';

/** Returns a number in [0, 1) that depends only on `key`, so no result depends on the order of calls. */
export function getSeededFraction(key: string): number {
  return createHash('sha256').update(`${SEED}:${key}`).digest().readUInt32BE() / 2 ** 32;
}

/** Returns the element at `index`, wrapping around the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length}`);
  return item;
}

export function pickItem<Item>(items: readonly Item[], key: string): Item {
  return getCyclicItem(items, Math.floor(getSeededFraction(key) * items.length));
}

export function sortByScore<Item>(items: readonly Item[], getScore: (item: Item) => number): Item[] {
  return items.toSorted((first, second) => getScore(second) - getScore(first));
}

/** Returns an integer from `minimum` to `maximum`, both included. */
export function pickInteger(minimum: number, maximum: number, key: string): number {
  return minimum + Math.floor(getSeededFraction(key) * (maximum - minimum + 1));
}
