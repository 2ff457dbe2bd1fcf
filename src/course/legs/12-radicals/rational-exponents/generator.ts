import Fraction from 'fraction.js';
import {math, numeral, oneOf, pickUnknown, simplification} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import {simplificationIn} from '../radicals';
import words from './words.json';

/** For each index, the largest root whose power is familiar. */
const LARGEST_ROOT = {2: 12, 3: 5, 4: 3, 5: 2};

const FRACTIONS = [
  [3, 2],
  [3, 2],
  [2, 3],
  [2, 3],
  [4, 3],
  [3, 4],
  [2, 5],
  [3, 5],
] as const;

/** A base whose power top/index is a small whole number. */
function drawPower(random: Random) {
  const [top, index] = random.pick(FRACTIONS);
  const root = random.integer(
    2,
    Math.min(LARGEST_ROOT[index], LARGEST_ROOT[top]),
  );
  return {top, index, base: root ** index, value: root ** top};
}

/** 49^(1/2) */
const unitFraction: Draw = random => {
  const index = random.pick([2, 2, 2, 3, 3, 4, 5] as const);
  const root = random.integer(index === 2 ? 3 : 2, LARGEST_ROOT[index]);
  return simplification(`${root ** index}^(1/${index})`, numeral(root));
};

/** (4/9)^(1/2) */
const rootOfFraction: Draw = random => {
  const index = random.pick([2, 2, 3] as const);
  const bottom = random.integer(3, Math.min(9, LARGEST_ROOT[index]));
  const root = new Fraction(random.integer(1, bottom - 1), bottom);
  return simplification(
    `(${numeral(root.pow(index))})^(1/${index})`,
    numeral(root),
  );
};

/** 16^(3/4) or 8^(−2/3) */
const rootThenPower: Draw = random => {
  const {base, top, index, value} = drawPower(random);
  const sign = random.signed(1, 1);
  return simplification(
    `${base}^(${sign * top}/${index})`,
    numeral(new Fraction(value).pow(sign)),
  );
};

/** (27x⁶)^(2/3) */
const powerOfTerm: Draw = random => {
  const x = pickUnknown(random);
  const {base, top, index, value} = drawPower(random);
  const share = random.integer(1, 4);
  return simplificationIn(
    x,
    `(${base}${x}^${share * index})^(${top}/${index})`,
    math`${value}${x}^${share * top}`,
  );
};

function withExponentT(random: Random, power: string, factor: number): Sketch {
  const scale = random.pick([
    15, 20, 30, 35, 40, 50, 60, 70, 120, 150, 200, 300,
  ]);
  const question = `${scale} * ${power}`;
  const answer = `${scale} * ${factor}^t`;
  return {
    ...simplification(question, answer),
    ...words.exponentT,
    expected: {
      kind: 'typed',
      answer,
      question,
      form: 'simplified',
      isRule: true,
    },
  };
}

/** 50 · 8^(t/3) */
const slowerClock: Draw = random => {
  const index = random.pick([2, 2, 3, 3, 4] as const);
  const root = random.integer(index === 2 ? 3 : 2, LARGEST_ROOT[index]);
  return withExponentT(random, `${root ** index}^(t/${index})`, root);
};

/** 20 · 27^(2t/3) */
const fractionOfT: Draw = random => {
  const {base, top, index, value} = drawPower(random);
  return withExponentT(random, `${base}^(${top}t/${index})`, value);
};

export const rationalExponents: SkillGenerator = {
  easy: oneOf(unitFraction, unitFraction, unitFraction, rootOfFraction),
  medium: oneOf(powerOfTerm, rootThenPower),
  hard: oneOf(slowerClock, fractionOfT),
};
