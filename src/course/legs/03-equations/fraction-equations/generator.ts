import Fraction from 'fraction.js';
import {
  leastCommonMultiple,
  math,
  numeral,
  oneOf,
  pickUnknown,
  solveFor,
} from '../../../kit';
import type {Draw, Random, SkillGenerator} from '../../../kit';

const BOTTOM_PAIRS = [
  [2, 3],
  [2, 4],
  [2, 5],
  [3, 4],
  [3, 5],
  [3, 6],
  [4, 5],
  [4, 6],
] as const;

const RATIOS = [
  [2, 3],
  [3, 2],
  [3, 4],
  [4, 3],
  [2, 5],
  [5, 2],
  [3, 5],
  [5, 3],
  [4, 5],
  [7, 2],
] as const;

/** Two denominators with a small common multiple. */
function drawBottoms(random: Random): [number, number] {
  const [smaller, larger] = random.pick(BOTTOM_PAIRS);
  return random.chance(0.5) ? [smaller, larger] : [larger, smaller];
}

/** x/6 = 10/4: one ratio, scaled in two ways. */
const proportion: Draw = random => {
  const x = pickUnknown(random);
  const [top, bottom] = random.pick(RATIOS);
  const [scale, knownScale] = [random.integer(2, 6), random.integer(1, 4)];
  if (scale === knownScale) return undefined;
  const sides = [
    `${x}/${bottom * scale}`,
    `${top * knownScale}/${bottom * knownScale}`,
  ];
  if (random.chance(0.3)) sides.reverse();
  const withSameGap = bottom * scale + (top - bottom) * knownScale;
  return {
    ...solveFor(x, sides.join(' = '), numeral(top * scale)),
    mistakes: [{id: 'additive-ratio', answer: numeral(withSameGap)}],
  };
};

/** (x + 1)/3 = (x − 2)/2 */
const sumsOnTop: Draw = random => {
  const x = pickUnknown(random);
  const [p, q] = drawBottoms(random);
  const share = random.signed(1, 4);
  const b = random.signed(1, 7);
  const solution = p * share - b;
  const d = q * share - solution;
  if (solution === 0 || Math.abs(d) > 9) return undefined;
  return solveFor(
    x,
    math`(${x} + ${b})/${p} = (${x} + ${d})/${q}`,
    numeral(solution),
  );
};

/** x/2 + x/3 = 10 */
const twoShares: Draw = random => {
  const x = pickUnknown(random);
  const [p, q] = drawBottoms(random);
  const solution = leastCommonMultiple(p, q) * random.integer(1, 4);
  const sign = random.signed(1, 1);
  const total = solution / p + (sign * solution) / q;
  return solveFor(
    x,
    `${x}/${p} ${sign > 0 ? '+' : '-'} ${x}/${q} = ${total}`,
    numeral(solution),
  );
};

/** x/2 − (x − 1)/3 = 0.75 */
const takenAway: Draw = random => {
  const x = pickUnknown(random);
  const [p, q] = drawBottoms(random);
  const b = random.chance(0.5) ? 0 : random.signed(1, 5);
  const d = random.signed(1, 5);
  if (b === d) return undefined;
  const total = random.pick([
    '0.25',
    '0.5',
    '0.75',
    '1.5',
    '1/2',
    '2/3',
    '3/4',
    '1',
    '2',
  ]);
  const common = new Fraction(p).lcm(q).lcm(new Fraction(total).d);
  const solution = new Fraction(total)
    .mul(p * q)
    .add(p * d - q * b)
    .div(q - p);
  if (common.gt(20) || solution.n === 0n || solution.n > 25) return undefined;
  return solveFor(
    x,
    math`(${x} + ${b})/${p} - (${x} + ${d})/${q} = ${total}`,
    numeral(solution),
  );
};

export const fractionEquations: SkillGenerator = {
  easy: proportion,
  medium: oneOf(sumsOnTop, sumsOnTop, twoShares),
  hard: takenAway,
};
