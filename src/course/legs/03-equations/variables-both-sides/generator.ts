import {math, numeral, oneOf, pickUnknown, solveFor} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';

const LARGEST_NUMBER = 30;

const isTidy = (value: number) =>
  value !== 0 && Math.abs(value) <= LARGEST_NUMBER;

/** 7x = 4x + 15 or 2x = 20 − 3x */
const oneNumber: Draw = random => {
  const x = pickUnknown(random);
  const [a, c] = [random.integer(2, 9), random.integer(-3, 6)];
  const solution = random.integer(2, 9);
  const d = (a - c) * solution;
  if (c === 0 || a - c < 2 || !isTidy(d)) return undefined;
  const right = c > 0 ? math`${c}${x} + ${d}` : math`${d} + ${c}${x}`;
  return solveFor(x, math`${a}${x} = ${right}`, numeral(solution));
};

/** 3(x − 4) = 5x + 2, or with the left side multiplied out. */
const twoNumbers: Draw = random => {
  const x = pickUnknown(random);
  const [a, c] = [random.integer(2, 7), random.integer(-4, 9)];
  const hasGroup = random.chance(0.6);
  const b = random.signed(1, hasGroup ? 6 : 15);
  const solution = random.signed(2, 9);
  const d = (a - c) * solution + (hasGroup ? a * b : b);
  if (c === 0 || Math.abs(a - c) < 2 || !isTidy(d)) return undefined;
  const left = hasGroup ? math`${a}(${x} + ${b})` : math`${a}${x} + ${b}`;
  return solveFor(x, math`${left} = ${c}${x} + ${d}`, numeral(solution));
};

/** 2(3x + 1) = 6x − 5. The ones whose letter vanishes look like all the rest. */
function groupAgainstSum(outcome?: 'no solution' | 'all real numbers'): Draw {
  return random => {
    const x = pickUnknown(random);
    const [factor, p, b] = [
      random.signed(2, 4),
      random.integer(2, 4),
      random.signed(1, 6),
    ];
    const gap = outcome ? 0 : random.signed(2, 5);
    const solution = random.signed(2, 8);
    const mismatch = outcome === 'no solution' ? random.signed(2, 9) : 0;
    const c = factor * p - gap;
    const d = factor * b + gap * solution + mismatch;
    if (c === 0 || !isTidy(d)) return undefined;
    const start = math`${factor}(${p}${x} + ${b}) = ${c}${x} + ${d}`;
    return solveFor(x, start, outcome ?? numeral(solution));
  };
}

/** 4(x + 1) = 9 − 2(x − 5) */
const twoGroups: Draw = random => {
  const x = pickUnknown(random);
  const [a, c] = [random.integer(2, 6), random.signed(2, 5)];
  const [b, d] = [random.signed(1, 6), random.signed(1, 6)];
  const solution = random.signed(2, 9);
  const extra = a * (solution + b) - c * (solution + d);
  if (a === c || Math.abs(extra) > 12) return undefined;
  return solveFor(
    x,
    math`${a}(${x} + ${b}) = ${extra} + ${c}(${x} + ${d})`,
    numeral(solution),
  );
};

const oneSolution = oneOf(groupAgainstSum(), groupAgainstSum(), twoGroups);
const letterVanishes = oneOf(
  groupAgainstSum('no solution'),
  groupAgainstSum('all real numbers'),
);

export const variablesBothSides: SkillGenerator = {
  easy: oneNumber,
  medium: twoNumbers,
  hard: oneOf(oneSolution, oneSolution, oneSolution, letterVanishes),
};
