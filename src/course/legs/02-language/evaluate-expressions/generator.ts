import Fraction from 'fraction.js';
import {calculation, math, pickTwoLetters, pickUnknown} from '../../../kit';
import type {Amount, Draw, Random, SkillGenerator} from '../../../kit';

interface Given {
  name: string;
  value: number;
}

type Worked = [expression: string, value: Amount];
type OneLetterShape = (random: Random, x: Given) => Worked;
type TwoLetterShape = (
  random: Random,
  x: Given,
  y: Given,
) => Worked | undefined;

/** 3x + 2 */
const timesThenPlus: OneLetterShape = (random, x) => {
  const [a, b] = [random.integer(2, 9), random.signed(1, 9)];
  return [math`${a}${x.name} + ${b}`, a * x.value + b];
};

/** 30 − 4x */
const takenFrom: OneLetterShape = (random, x) => {
  const [a, rest] = [random.integer(2, 5), random.integer(1, 15)];
  return [math`${rest + a * x.value} - ${a}${x.name}`, rest];
};

/** 5(x + 2) */
const timesGroup: OneLetterShape = (random, x) => {
  const [a, b] = [random.integer(2, 6), random.integer(1, 5)];
  return [math`${a}(${x.name} + ${b})`, a * (x.value + b)];
};

/** x² − 5x */
const squareAndTerm: OneLetterShape = (random, {name, value}) => {
  const b = random.signed(2, 7);
  return [math`${name}^2 + ${b}${name}`, value * value + b * value];
};

/** 2x² − 7 */
const timesSquare: OneLetterShape = (random, {name, value}) => {
  const [a, c] = [random.pick([2, 3, -1]), random.signed(1, 12)];
  return [math`${a}${name}^2 + ${c}`, a * value * value + c];
};

/** 8 − 3x */
const minusTerm: OneLetterShape = (random, x) => {
  const [a, b] = [random.integer(2, 7), random.integer(2, 12)];
  return [math`${b} - ${a}${x.name}`, b - a * x.value];
};

/** (2a − b)/(a + b) */
const ratio: TwoLetterShape = (random, x, y) => {
  const a = random.integer(2, 4);
  const bottom = x.value + y.value;
  if (Math.abs(bottom) < 2) return undefined;
  return [
    `(${a}${x.name} - ${y.name})/(${x.name} + ${y.name})`,
    new Fraction(a * x.value - y.value, bottom),
  ];
};

/** a² − 3ab */
const squareAndProduct: TwoLetterShape = (random, x, y) => {
  const b = random.signed(2, 4);
  return [
    math`${x.name}^2 + ${b}${x.name}${y.name}`,
    x.value * x.value + b * x.value * y.value,
  ];
};

/** 4a − b² */
const minusSquare: TwoLetterShape = (random, x, y) => {
  const a = random.signed(2, 6);
  return [math`${a}${x.name} - ${y.name}^2`, a * x.value - y.value * y.value];
};

/** |a − b| − 2a */
const withBars: TwoLetterShape = (random, x, y) => {
  const a = random.signed(2, 5);
  return [
    math`|${x.name} - ${y.name}| + ${a}${x.name}`,
    Math.abs(x.value - y.value) + a * x.value,
  ];
};

const asGiven = ({name, value}: Given) => `${name} = ${value}`;

function inOneLetter(
  least: number,
  most: number,
  shapes: OneLetterShape[],
): Draw {
  return random => {
    const x = {name: pickUnknown(random), value: random.integer(least, most)};
    return calculation(...random.pick(shapes)(random, x), [asGiven(x)]);
  };
}

/** One of the two values is negative. */
function inTwoLetters(shapes: TwoLetterShape[]): Draw {
  return random => {
    const [first, second] = pickTwoLetters(random);
    const x = {name: first, value: random.signed(2, 6)};
    const y = {name: second, value: -Math.sign(x.value) * random.integer(2, 6)};
    const drawn = random.pick(shapes)(random, x, y);
    return drawn && calculation(...drawn, [x, y].map(asGiven));
  };
}

export const evaluateExpressions: SkillGenerator = {
  easy: inOneLetter(2, 9, [
    timesThenPlus,
    timesThenPlus,
    takenFrom,
    timesGroup,
  ]),
  medium: inOneLetter(-6, -2, [squareAndTerm, timesSquare, minusTerm]),
  hard: inTwoLetters([ratio, ratio, squareAndProduct, minusSquare, withBars]),
};
