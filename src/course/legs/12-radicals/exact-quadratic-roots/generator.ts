import type {Notation} from '../../../../algebra/syntax/tree';
import {
  discriminantOf,
  exercise,
  greatestCommonFactor,
  math,
  oneOf,
  withTermsMoved,
} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import {simplestRoot, splitRoot} from '../radicals';
import words from './words.json';

function solvingExactly(start: Notation, answer: Notation): Sketch {
  const sketch = exercise({
    task: 'solve',
    form: 'simplified',
    unknown: 'x',
    start,
    answer,
  });
  return {...sketch, text: words.form};
}

/** A number whose root simplifies, but not to a whole number. */
function drawSquare(random: Random): number {
  const inside = random.pick([2, 3, 5, 6, 7]);
  return inside * random.integer(2, inside > 3 ? 3 : 5) ** 2;
}

/** x² = 20, x² − 3 = 17 or 2x² = 40 */
const loneSquare: Draw = random => {
  const square = drawSquare(random);
  const [a, c] = random.pick([
    [1, 0],
    [1, random.signed(1, 7)],
    [random.integer(2, 3), 0],
  ] as const);
  return solvingExactly(
    math`${a}x^2 + ${c} = ${a * square + c}`,
    `±${simplestRoot(square)}`,
  );
};

/** (x − 2)² = 12 */
const squaredGroup: Draw = random => {
  const [center, square] = [random.signed(1, 8), drawSquare(random)];
  return solvingExactly(
    math`(x - ${center})^2 = ${square}`,
    `${center} ± ${simplestRoot(square)}`,
  );
};

/** x² − 6x + 1 = 0 */
const evenMiddle: Draw = random => {
  const center = random.signed(1, 6);
  const square = random.pick([2, 3, 5, 7, 8, 8, 12, 12, 18, 20, 24, 27, 28]);
  const quadratic = {a: 1, b: -2 * center, c: center * center - square};
  const start = withTermsMoved(quadratic, random.chance(0.25) ? ['c'] : []);
  return solvingExactly(start, `${center} ± ${simplestRoot(square)}`);
};

/** 2x² + 2x − 3 = 0. An even middle number gives a fraction to reduce. */
const byFormula: Draw = random => {
  const a = random.integer(2, 5);
  const b = random.chance(0.75) ? 2 * random.signed(1, 4) : random.signed(1, 7);
  const c = random.pick([-5, -4, -3, -2, -1, -1, 1, 2]);
  const discriminant = discriminantOf({a, b, c});
  if (discriminant <= 0 || greatestCommonFactor(a, b, c) > 1) return undefined;
  const {outside, inside} = splitRoot(discriminant);
  if (inside === 1) return undefined;
  const shared = greatestCommonFactor(b, outside, 2 * a);
  const top = `${-b / shared} ± ${simplestRoot(inside, outside / shared)}`;
  const moved = random.pick([[], [], ['c'], ['b', 'c']] as const);
  return solvingExactly(
    withTermsMoved({a, b, c}, moved),
    `(${top})/${(2 * a) / shared}`,
  );
};

export const exactQuadraticRoots: SkillGenerator = {
  easy: loneSquare,
  medium: oneOf(evenMiddle, evenMiddle, squaredGroup),
  hard: byFormula,
};
