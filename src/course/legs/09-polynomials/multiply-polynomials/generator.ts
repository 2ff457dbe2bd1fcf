import type {Figure} from '../../../../drawing/figure';
import {drawFactor, oneOf, pickUnknown} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import {
  descending,
  polynomialExercise,
  times,
  written,
  type Terms,
} from '../polynomials';

/** An empty cell for each product of two terms. */
function areaModel(down: Terms, across: Terms, x: string): Figure {
  const headings = (terms: Terms) =>
    terms.map(term => `\`${written([term], x)}\``);
  const rows = headings(down).map(heading => [
    heading,
    ...across.map(() => '`▢`'),
  ]);
  return {
    kind: 'table',
    headings: 'both',
    rows: [['×', ...headings(across)], ...rows],
  };
}

function multiplying(left: Terms, right: Terms, x: string) {
  const [first, second] = [written(left, x), written(right, x)];
  if (first === second) return undefined;
  const sketch = polynomialExercise(
    'expand',
    `(${first})(${second})`,
    times(left, right),
    x,
  );
  return sketch && {...sketch, figure: areaModel(left, right, x)};
}

/** (x + 2)(x + 5) */
const plainBinomials: Draw = random =>
  multiplying(
    descending(1, random.integer(1, 9)),
    descending(1, random.signed(2, 9)),
    pickUnknown(random),
  );

/** (x − 3)(x − 8) */
const twoDifferences: Draw = random =>
  multiplying(
    descending(1, -random.integer(1, 12)),
    descending(1, -random.integer(2, 9)),
    pickUnknown(random),
  );

/** (3x − 4)(2x + 1) */
const withCoefficients: Draw = random => {
  const left = descending(...drawFactor(random, random.integer(2, 5)));
  const right = descending(...drawFactor(random, random.integer(1, 4)));
  return multiplying(left, right, pickUnknown(random));
};

/** (2x − 3)(x² + 4x − 1) */
const timesTrinomial: Draw = random => {
  const left = descending(...drawFactor(random, random.integer(1, 3), 5));
  const right = descending(
    random.integer(1, 3),
    random.signed(1, 6),
    random.signed(1, 7),
  );
  return multiplying(left, right, pickUnknown(random));
};

export const multiplyPolynomials: SkillGenerator = {
  easy: plainBinomials,
  medium: oneOf(
    withCoefficients,
    withCoefficients,
    withCoefficients,
    twoDifferences,
  ),
  hard: timesTrinomial,
};
