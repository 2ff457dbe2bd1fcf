import {
  math,
  oneOf,
  operand,
  pickTwoLetters,
  pickUnknown,
  simplification,
} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';

/** The letter part of a plain number is empty. */
type Term = readonly [coefficient: number, letterPart: string];

function sumOf(terms: Term[]): string {
  const written = terms.map(
    ([coefficient, part]) => operand(coefficient) + part,
  );
  return math`${written.join(' + ')}`;
}

/** `kinds` lists the letter parts in the order of the answer. */
function combining(terms: Term[], kinds: string[]): Sketch | undefined {
  const totals = kinds.map((kind): Term => {
    const alike = terms.filter(([, part]) => part === kind);
    return [
      alike.reduce((total, [coefficient]) => total + coefficient, 0),
      kind,
    ];
  });
  if (totals.some(([total]) => total === 0)) return undefined;
  return simplification(sumOf(terms), sumOf(totals));
}

/** An unwritten 1 comes up often, since it is the easiest to miss. */
function signedTerms(random: Random, parts: string[]): Term[] {
  return parts.map((part, place) => {
    const size = part && random.chance(0.25) ? 1 : random.integer(2, 9);
    return [random.chance(place === 0 ? 0.2 : 0.55) ? -size : size, part];
  });
}

/** 4x + 3x or 9x − x */
const twoTerms: Draw = random => {
  const x = pickUnknown(random);
  const [a, b] = [random.integer(2, 12), random.signed(1, 9)];
  if (a + b < 2) return undefined;
  return combining(
    [
      [a, x],
      [b, x],
    ],
    [x],
  );
};

/** 4x + 5 + 3x */
const aroundNumber: Draw = random => {
  const x = pickUnknown(random);
  const terms = [x, '', x].map((part): Term => [random.integer(1, 9), part]);
  return combining(terms, [x, '']);
};

/** 5x − 7 − x + 2 */
const lettersAndNumbers: Draw = random => {
  const x = pickUnknown(random);
  const parts = random.pick([
    [x, '', x, ''],
    ['', x, '', x],
    ['', x, x, ''],
  ]);
  return combining(signedTerms(random, parts), [x, '']);
};

/** 3a + 2b − 5a + b */
const twoLetters: Draw = random => {
  const [x, y] = pickTwoLetters(random);
  return combining(signedTerms(random, [x, y, x, y]), [x, y]);
};

/** 2x² − 3x + y − 5x² + 4x */
const threeKinds: Draw = random => {
  const [x, y] = pickTwoLetters(random);
  const kinds = random.pick([
    [`${x}^2`, x, y],
    [`${x}^2`, x, ''],
    [x + y, x, y],
  ]);
  const firsts = random.shuffle(kinds);
  return combining(
    signedTerms(random, [...firsts, ...firsts.slice(0, 2)]),
    kinds,
  );
};

export const combineLikeTerms: SkillGenerator = {
  easy: oneOf(twoTerms, twoTerms, aroundNumber),
  medium: oneOf(lettersAndNumbers, lettersAndNumbers, twoLetters),
  hard: threeKinds,
};
