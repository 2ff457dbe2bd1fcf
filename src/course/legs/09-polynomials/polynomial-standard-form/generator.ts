import type {Notation} from '../../../../algebra/syntax/tree';
import {
  expectNumber,
  fill,
  integersFrom,
  math,
  numeral,
  oneOf,
  pickUnknown,
} from '../../../kit';
import type {Draw, Random, SkillGenerator} from '../../../kit';
import {
  descending,
  drawTerms,
  inStandardForm,
  monomial,
  polynomialExercise,
  times,
  written,
  type Terms,
} from '../polynomials';
import words from './words.json';

/** A polynomial whose leading term is not the one written first. */
function drawJumble(random: Random) {
  const x = pickUnknown(random);
  const degree = random.integer(2, 7);
  const leading = random.signed(2, 9);
  const firstDegree = random.integer(1, degree - 1);
  const firstCoefficient = random.integer(2, 12);
  const first = monomial(firstCoefficient, firstDegree);
  const lower = integersFrom(0, degree - 1);
  const others = random
    .shuffle(lower.filter(other => other !== firstDegree))
    .slice(0, random.integer(1, 2));
  const top = monomial(leading, degree);
  const terms = [
    ...first,
    ...random.shuffle([...top, ...drawTerms(random, others)]),
  ];
  return {
    x,
    degree,
    leading,
    firstDegree,
    firstCoefficient,
    first: written(first, x),
    top: written(top, x),
    shown: written(terms, x),
    ordered: inStandardForm(terms, x),
  };
}

/** The degree of 4x − 7x³ + 2 */
const findDegree: Draw = random => {
  const jumble = drawJumble(random);
  return {
    ...fill(words.degree, jumble),
    math: jumble.shown,
    expected: expectNumber(jumble.degree),
    mistakes: [{id: 'degree-misread', answer: numeral(jumble.firstDegree)}],
  };
};

const findLeadingCoefficient: Draw = random => {
  const jumble = drawJumble(random);
  return {
    ...fill(words.leading, jumble),
    math: jumble.shown,
    expected: expectNumber(jumble.leading),
    mistakes: [
      {id: 'degree-misread', answer: numeral(jumble.firstCoefficient)},
      {id: 'sign-dropped', answer: numeral(-jumble.leading)},
    ],
  };
};

function rewriting(start: Notation, terms: Terms, x: string) {
  const sketch = polynomialExercise('simplify', start, terms, x);
  return sketch && {...sketch, title: words.title};
}

/** 5 − x² + 3x⁴ − 2x */
const reorder: Draw = random => {
  const x = pickUnknown(random);
  const degrees = random.shuffle([0, 1, 2, 3, random.integer(4, 6)]);
  const terms = drawTerms(random, degrees.slice(0, random.integer(3, 4)));
  return rewriting(written(terms, x), terms, x);
};

/** 4x − x³ + 2 − 7x */
const combineAndReorder: Draw = random => {
  const x = pickUnknown(random);
  const repeated = random.integer(1, 2);
  const terms = drawTerms(
    random,
    random.shuffle([0, repeated, repeated, random.integer(3, 4)]),
  );
  return rewriting(written(terms, x), terms, x);
};

/** 2x − 3(x² − 1) + x³ + 4x² */
const distributeFirst: Draw = random => {
  const x = pickUnknown(random);
  const factor = random.pick([-5, -4, -3, -2, 2, 3, 4]);
  const inside = drawTerms(
    random,
    random.pick([
      [2, 0],
      [2, 1],
      [1, 0],
      [3, 1],
    ]),
    4,
  );
  const loose = drawTerms(random, random.shuffle([1, 2, 3]), 7);
  const before = written(loose.slice(0, 1), x);
  const after = written(loose.slice(1), x);
  const joiner = after.startsWith('-') ? '' : '+';
  const start = math`${before} + ${factor}(${written(inside, x)}) ${joiner} ${after}`;
  return rewriting(start, [...loose, ...times(descending(factor), inside)], x);
};

export const polynomialStandardForm: SkillGenerator = {
  easy: oneOf(findDegree, findDegree, findLeadingCoefficient),
  medium: oneOf(reorder, reorder, combineAndReorder),
  hard: distributeFirst,
};
