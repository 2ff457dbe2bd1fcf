import Fraction from 'fraction.js';
import {math, oneOf, simplification} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import {RADICANDS, simplestRoot} from '../radicals';

const SMALL_PRIMES = [2, 3, 5, 7];

/** √18 + 4√2 */
const addToLikeRoot: Draw = random => {
  const inside = random.pick([2, 2, 3, 3, 5, 6, 7]);
  const [hidden, other] = [
    random.integer(2, inside > 3 ? 3 : 5),
    random.signed(1, 7),
  ];
  if (hidden + other === 0) return undefined;
  const start = math`sqrt(${hidden * hidden * inside}) + ${other}sqrt(${inside})`;
  return simplification(start, simplestRoot(inside, hidden + other));
};

/** √75 − √12 */
const addTwoRoots: Draw = random => {
  const inside = random.pick([2, 3, 5]);
  const [a = 2, b = 3] = random.shuffle([2, 3, 4, 5]);
  const sign = random.signed(1, 1);
  const start = math`sqrt(${a * a * inside}) + ${sign}sqrt(${b * b * inside})`;
  return simplification(start, simplestRoot(inside, a + sign * b));
};

/** 2√6 · 3√10 */
const multiplyRoots: Draw = random => {
  const [shared = 2, p = 3, q = 5] = random.shuffle(SMALL_PRIMES);
  const [left, right] = [shared * p, shared * random.pick([1, q])];
  if (left * right > 200) return undefined;
  const [a, b] = [random.integer(1, 5), random.integer(2, 4)];
  return simplification(
    `${simplestRoot(left, a)} * ${simplestRoot(right, b)}`,
    simplestRoot(left * right, a * b),
  );
};

/** √6(2√3 − √6) */
const distributeRoot: Draw = random => {
  const [p = 2, q = 3] = random.shuffle([2, 3, 5]);
  const [outer, other] = random.pick([
    [p * q, p],
    [p, p * q],
  ] as const);
  const [a, b] = [random.integer(1, 5), random.signed(1, 3)];
  const start = math`sqrt(${outer})(${a}sqrt(${other}) + ${b}sqrt(${outer}))`;
  return simplification(start, math`${a * p}sqrt(${q}) + ${b * outer}`);
};

/** 10/√5 + √45 */
const rationalizeAndAdd: Draw = random => {
  const inside = random.pick([2, 3, 5, 6, 7]);
  const [share, hidden, sign] = [
    random.integer(1, 6),
    random.integer(2, 4),
    random.signed(1, 1),
  ];
  const total = share + sign * hidden;
  if (total === 0) return undefined;
  const start = math`${share * inside}/sqrt(${inside}) + ${sign}sqrt(${hidden * hidden * inside})`;
  return simplification(start, simplestRoot(inside, total));
};

/** 4/√6 */
const rationalizeAndReduce: Draw = random => {
  const [shared = 2, other = 3] = random.shuffle(SMALL_PRIMES);
  const [top, inside] = [shared * random.integer(1, 5), shared * other];
  const {n, d} = new Fraction(top, inside);
  if (d === 1n) return undefined;
  return simplification(
    `${top}/sqrt(${inside})`,
    math`(${Number(n)}sqrt(${inside}))/${Number(d)}`,
  );
};

/** (2 + √3)(4 − √3) */
const multiplyBinomials: Draw = random => {
  const inside = random.pick(RADICANDS);
  const [a, b, c] = [
    random.integer(1, 6),
    random.integer(2, 6),
    random.signed(1, 2),
  ];
  const start = math`(${a} + sqrt(${inside}))(${b} + ${c}sqrt(${inside}))`;
  return simplification(
    start,
    math`${a * b + c * inside} + ${a * c + b}sqrt(${inside})`,
  );
};

export const radicalArithmetic: SkillGenerator = {
  easy: oneOf(addToLikeRoot, addToLikeRoot, addTwoRoots),
  medium: oneOf(distributeRoot, multiplyRoots),
  hard: oneOf(
    rationalizeAndAdd,
    rationalizeAndAdd,
    rationalizeAndReduce,
    multiplyBinomials,
  ),
};
