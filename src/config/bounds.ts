/** The most that the engine takes on. Anything past these is refused at once. */
export const BOUNDS = {
  /** Characters in one line. */
  length: 1000,
  /** Brackets, roots, exponents and signs inside one another. */
  nesting: 40,
  /** Digits in any number, typed or worked out. */
  digits: 400,
  /** The size of an exponent. */
  exponent: 1000,
  /** Pairs of terms multiplied in one expansion. */
  expansion: 2500,
  /** The same, in a step that is written out. */
  writtenExpansion: 64,
  /** The degree of a polynomial that is solved or factored. */
  degree: 40,
  /** The largest divisor tried when a number is split into primes. */
  divisor: 100_000,
  /** Steps of long division in one search for a factor. */
  factorSteps: 40_000,
  /** The degree of a sum that is taken apart under a root or between bars. */
  degreeUnderRoot: 4,
  /** The cases that `or` and `±` split one line into. */
  cases: 64,
  /** The factors in a table of signs. */
  signs: 6,
} as const;
