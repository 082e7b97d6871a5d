import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export type SeededRandom = ReturnType<typeof createSeededRandom>;

/** Reproducible randomness for the demo, benchmarks and tests. */
export function createSeededRandom(seed: number) {
  const generator = mersenne(seed);
  /** Both bounds are inclusive. */
  const nextInteger = (min: number, max: number) => uniformInt(generator, min, max);
  return {
    nextInteger,
    nextBoolean: (probability = 0.5) => nextInteger(0, 9999) < probability * 10_000,
    pickItem: <Item>(items: readonly Item[]) =>
      items[nextInteger(0, Math.max(0, items.length - 1))] as Item,
    nextUuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => nextInteger(0, 15).toString(16)),
  };
}
