import Fraction from 'fraction.js';
import {isInteger} from '../../../../algebra/value/rational';
import {calculation, fill, numeral, oneOf} from '../../../kit';
import type {Draw, Random, SkillGenerator} from '../../../kit';
import {properFraction} from '../properFraction';
import words from './words.json';

/** For each exponent, the bases whose power can be done in the head. */
const POWERS = [
  {exponent: 2, bases: [3, 4, 5, 6, 7, 8, 9, 11, 12]},
  {exponent: 3, bases: [2, 3, 4, 5, 6, 10]},
  {exponent: 4, bases: [2, 3, 5, 10]},
  {exponent: 5, bases: [2, 3]},
  {exponent: 6, bases: [2]},
];

function smallPower(random: Random): {base: number; exponent: number} {
  const {exponent, bases} = random.weighted(POWERS, row => row.bases.length);
  return {base: random.pick(bases), exponent};
}

/** 2⁵ */
const power: Draw = random => {
  const {base, exponent} = smallPower(random);
  return calculation(`${base}^${exponent}`, new Fraction(base).pow(exponent));
};

/** √49 */
const squareRoot: Draw = random => {
  const root = random.integer(3, 12);
  const square = root * root;
  return {
    ...calculation(`sqrt(${square})`, root),
    hasNothingToChoose: true,
    hints: fill(words.squareRoot, {square}),
  };
};

/** (−2)⁴ or −2⁴ */
const signedPower: Draw = random => {
  const {base, exponent} = smallPower(random);
  if (exponent > 4) return undefined;
  return random.chance(0.6)
    ? calculation(`(-${base})^${exponent}`, new Fraction(-base).pow(exponent))
    : calculation(
        `-${base}^${exponent}`,
        new Fraction(base).pow(exponent).neg(),
      );
};

/** √81 + (−3)² */
const rootAndSquare: Draw = random => {
  const root = random.integer(3, 12);
  const base = random.integer(2, 8);
  const sign = random.signed(1, 1);
  const start = `sqrt(${root * root}) ${sign > 0 ? '+' : '-'} (-${base})^2`;
  return calculation(start, root + sign * base * base);
};

/** (−2)³ + √49 */
const cubeAndRoot: Draw = random => {
  const base = -random.integer(2, 4);
  const root = random.integer(3, 12);
  return calculation(
    `(${base})^3 + sqrt(${root * root})`,
    base * base * base + root,
  );
};

const cubeRootOf = (root: number) => `cbrt(${root * root * root})`;

/** −4² + √(9/4) + ∛8 */
const threeKinds: Draw = random => {
  const base = random.integer(2, 4);
  const root = properFraction(random, [3, 4, 5]).inverse();
  const edge = random.integer(2, 4);
  if (isInteger(root)) return undefined;
  const start = `-${base}^2 + sqrt(${numeral(root.mul(root))}) + ${cubeRootOf(edge)}`;
  return calculation(start, root.add(edge - base * base));
};

/** ∛(−27) − (−5)² + √121 */
const negativeCubeRoot: Draw = random => {
  const edge = -random.integer(2, 5);
  const base = random.integer(2, 6);
  const root = random.integer(6, 15);
  const start = `${cubeRootOf(edge)} - (-${base})^2 + sqrt(${root * root})`;
  return calculation(start, edge - base * base + root);
};

/** (−2/3)² + √(25/9) */
const fractionPower: Draw = random => {
  const base = properFraction(random, [2, 3, 4, 5]).neg();
  const root = new Fraction(random.integer(1, 7), Number(base.d));
  if (root.d !== base.d || root.n === base.n) return undefined;
  const start = `(${numeral(base)})^2 + sqrt(${numeral(root.mul(root))})`;
  return calculation(start, base.mul(base).add(root));
};

export const powersAndRoots: SkillGenerator = {
  easy: oneOf(power, power, squareRoot),
  medium: oneOf(rootAndSquare, rootAndSquare, cubeAndRoot, signedPower),
  hard: oneOf(threeKinds, threeKinds, negativeCubeRoot, fractionPower),
};
