import {fill, oneOf, pickOpening, pickUnknown} from '../../../kit';
import type {Draw, Random, SkillGenerator} from '../../../kit';
import {
  drawTerms,
  inStandardForm,
  minus,
  polynomialExercise,
  written,
} from '../polynomials';
import words from './words.json';

const TRINOMIAL = [2, 1, 0];
const BINOMIALS = [
  [2, 1],
  [2, 0],
  [1, 0],
];
const CUBICS = [
  [3, 1, 0],
  [3, 2, 0],
  [3, 2, 1],
];

function drawPair(
  random: Random,
  leftDegrees: number[],
  rightDegrees: number[],
) {
  const x = pickUnknown(random);
  const left = drawTerms(random, leftDegrees);
  const right = drawTerms(random, rightDegrees);
  return {x, left, right, first: written(left, x), second: written(right, x)};
}

/** (x² + 3x) + (2x² − x) */
const add: Draw = random => {
  const degrees = random.pick([[2, 1], [2, 0], [3, 1], TRINOMIAL]);
  const others =
    degrees === TRINOMIAL ? random.pick([TRINOMIAL, ...BINOMIALS]) : degrees;
  const {x, left, right, first, second} = drawPair(random, degrees, others);
  return polynomialExercise(
    'simplify',
    `(${first}) + (${second})`,
    [...left, ...right],
    x,
  );
};

/** (5x² − x + 4) − (2x² + 3x − 6) */
const subtract: Draw = random => {
  const others = random.pick([TRINOMIAL, TRINOMIAL, [2, 1], [2, 0]]);
  const {x, left, right, first, second} = drawPair(random, TRINOMIAL, others);
  return polynomialExercise(
    'simplify',
    `(${first}) - (${second})`,
    minus(left, right),
    x,
  );
};

/** Subtract x³ − 4x + 1 from 2x² − 4x. */
const subtractFrom: Draw = random => {
  const {x, left, right, first, second} = drawPair(
    random,
    random.pick(BINOMIALS),
    random.pick(CUBICS),
  );
  const {opening, ...shown} = fill(words.subtractFrom, {first, second});
  const start = `(${first}) - (${second})`;
  const firstTermOnly = [...minus(left, right.slice(0, 1)), ...right.slice(1)];
  return {
    ...shown,
    stages: [
      {
        task: 'simplify',
        form: 'standard',
        opening: pickOpening(opening),
        start,
      },
    ],
    expected: {
      kind: 'typed',
      form: 'standard',
      answer: inStandardForm(minus(left, right), x),
    },
    mistakes: [
      {id: 'order-reversed', answer: inStandardForm(minus(right, left), x)},
      {id: 'minus-group', answer: inStandardForm(firstTermOnly, x)},
    ],
  };
};

/** (3x² + x) − (x² − 5) + (2x − 1) */
const threeGroups: Draw = random => {
  const x = pickUnknown(random);
  const [a = [], b = [], c = []] = random
    .shuffle(BINOMIALS)
    .map(degrees => drawTerms(random, degrees));
  const start = `(${written(a, x)}) - (${written(b, x)}) + (${written(c, x)})`;
  return polynomialExercise('simplify', start, [...minus(a, b), ...c], x);
};

export const addSubtractPolynomials: SkillGenerator = {
  easy: add,
  medium: subtract,
  hard: oneOf(subtractFrom, subtractFrom, threeGroups),
};
