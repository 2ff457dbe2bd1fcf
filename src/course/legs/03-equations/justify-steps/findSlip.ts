import type {MistakeId} from '../../../../algebra/mistakes/ids';
import {fill, math, pickUnknown} from '../../../kit';
import type {Draw} from '../../../kit';
import words from './words.json';

type Slip = keyof typeof words.slips & MistakeId;

/** What can go wrong in each of the four lines. */
const SLIPS_BY_LINE: Slip[][] = [
  ['partial-distribute'],
  ['sign-dropped'],
  ['one-side-only', 'wrong-inverse'],
  ['product-sign'],
];

/** a(x + b) + c = total */
interface Equation {
  x: string;
  a: number;
  b: number;
  c: number;
  total: number;
}

function afterMoving(total: number, constant: number, slip?: Slip): number {
  if (slip === 'one-side-only') return total;
  return slip === 'wrong-inverse' ? total + constant : total - constant;
}

/** Every line but the one with the slip follows from the line above it. */
function workOut({x, a, b, c, total}: Equation, slip?: Slip) {
  const product = slip === 'partial-distribute' ? b : a * b;
  const constant =
    slip === 'sign-dropped' ? Math.abs(product) + Math.abs(c) : product + c;
  const rest = afterMoving(total, constant, slip);
  const value = slip === 'product-sign' ? -rest / a : rest / a;
  const lines = [
    math`${a}${x} + ${product} + ${c} = ${total}`,
    math`${a}${x} + ${constant} = ${total}`,
    math`${a}${x} = ${rest}`,
    math`${x} = ${value}`,
  ];
  return {lines, hasEveryStep: constant !== 0};
}

export const findSlip: Draw = random => {
  const x = pickUnknown(random);
  const rightIndex = random.integer(0, SLIPS_BY_LINE.length - 1);
  const slip = random.pick(SLIPS_BY_LINE[rightIndex] ?? []);
  const a =
    slip === 'product-sign' ? -random.integer(2, 4) : random.signed(2, 4);
  // With multiples of a, no slip gives itself away by ending in a fraction.
  const b = a * random.signed(1, 2);
  const c = -Math.sign(b) * a * random.integer(1, 4);
  const solution = random.signed(2, 6);
  const equation = {x, a, b, c, total: a * (solution + b) + c};
  const [shown, mended] = [workOut(equation, slip), workOut(equation)];
  if (!shown.hasEveryStep || !mended.hasEveryStep) return undefined;

  // The lines are the options, so they keep their order.
  const options = shown.lines.map((line, index) => ({
    text: fill(words.numbered, {number: index + 1, line}),
    mistake: index > rightIndex ? slip : undefined,
  }));
  const label = fill(words.slips[slip], {a, b, number: rightIndex + 1});
  return {
    ...fill(words.findSlip, {x, a, solution}),
    math: math`${a}(${x} + ${b}) + ${c} = ${equation.total}`,
    expected: {kind: 'choice', options, rightIndex},
    ending: [{label, line: mended.lines[rightIndex]}],
  };
};
