import type {Random} from '../../kit';

const PAIRS = [
  ['x', 'y'],
  ['x', 'y'],
  ['a', 'b'],
  ['m', 'n'],
] as const;

export const pickTwoLetters = (random: Random) => random.pick(PAIRS);
