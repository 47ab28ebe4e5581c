import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface SeededRandom {
  /** Returns a number in [`min`, `max`). */
  getNumber: (min: number, max: number) => number;
  /** Returns an integer in [`min`, `max`]. */
  getInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
  /** Returns at most `count` distinct items in random order. */
  pickItems: <Item>(items: readonly Item[], count: number) => Item[];
}

export function createSeededRandom(seed: number): SeededRandom {
  const generator = mersenne(seed);

  return {
    getNumber: (min, max) => min + uniformFloat64(generator) * (max - min),
    getInteger: (min, max) => uniformInt(generator, min, max),
    pickItem: items => {
      const item = items[Math.floor(uniformFloat64(generator) * items.length)];
      if (item === undefined) {
        throw new Error('items must not be empty');
      }
      return item;
    },
    pickItems: (items, count) =>
      items
        .map(item => ({ item, sortKey: uniformFloat64(generator) }))
        .sort((first, second) => first.sortKey - second.sortKey)
        .slice(0, count)
        .map(({ item }) => item),
  };
}
