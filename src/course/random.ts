import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

/** Draws that depend on the seed alone, and so agree on every device. */
export interface Random {
  /** From `min` to `max`, both included. */
  integer(min: number, max: number): number;
  /** An integer whose size is from `min` to `max`, of either sign. */
  signed(min: number, max: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  weighted<Item>(
    items: readonly Item[],
    weightOf: (item: Item) => number,
  ): Item;
  shuffle<Item>(items: readonly Item[]): Item[];
}

function present<Item>(item: Item | undefined): Item {
  if (item === undefined) {
    throw new Error('There is nothing to pick from.');
  }
  return item;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Without a jump, neighboring seeds begin with much the same draws.
  generator.jump();

  const fraction = () => uniformFloat64(generator);
  const integer = (min: number, max: number) => uniformInt(generator, min, max);
  const chance = (probability: number) => fraction() < probability;

  return {
    integer,
    chance,
    signed(min, max) {
      const size = integer(min, max);
      // `-size` would turn zero into negative zero.
      return chance(0.5) ? size : 0 - size;
    },
    pick: items => present(items[integer(0, Math.max(items.length - 1, 0))]),
    weighted(items, weightOf) {
      const total = items.reduce((sum, item) => sum + weightOf(item), 0);
      let remaining = fraction() * total;
      for (const item of items) {
        remaining -= weightOf(item);
        if (remaining < 0) return item;
      }
      return present(items.at(-1));
    },
    shuffle: items =>
      items
        .map(item => ({item, place: fraction()}))
        .sort((a, b) => a.place - b.place)
        .map(({item}) => item),
  };
}

/** A seed from any text (32-bit FNV-1a). */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}
