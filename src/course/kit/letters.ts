import type {Random} from '../random';

/** Mostly x, as in class, and never a letter that looks like a digit. */
const UNKNOWNS = ['x', 'x', 'x', 'x', 'y', 'n', 'a', 'm', 't', 'k'];

export function pickUnknown(random: Random): string {
  return random.pick(UNKNOWNS);
}

const PAIRS = [
  ['x', 'y'],
  ['x', 'y'],
  ['a', 'b'],
  ['m', 'n'],
] as const;

export const pickTwoLetters = (random: Random) => random.pick(PAIRS);
