import {math, numeral, pickUnknown, solveFor} from '../../../kit';
import type {Draw, Random, SkillGenerator} from '../../../kit';

const LARGEST_TOTAL = 60;

/** A side as it is shown, and the ax + b that it simplifies to. */
interface Side {
  shown: string;
  a: number;
  b: number;
}

type DrawSide = (random: Random, x: string) => Side;

/** 3x + 2x − 4 */
const termsTogether: DrawSide = (random, x) => {
  const [p, q, b] = [
    random.integer(2, 7),
    random.integer(1, 5),
    random.signed(1, 12),
  ];
  return {shown: math`${p}${x} + ${q}${x} + ${b}`, a: p + q, b};
};

/** 8x + 5 − 3x */
const termsApart: DrawSide = (random, x) => {
  const [a, q, b] = [
    random.integer(2, 6),
    random.integer(1, 5),
    random.signed(1, 12),
  ];
  return {shown: math`${a + q}${x} + ${b} - ${q}${x}`, a, b};
};

/** 4(x − 2) + 3 */
const groupAndNumber: DrawSide = (random, x) => {
  const [a, inside, outside] = [
    random.integer(2, 7),
    random.signed(1, 7),
    random.signed(1, 9),
  ];
  return {
    shown: math`${a}(${x} + ${inside}) + ${outside}`,
    a,
    b: a * inside + outside,
  };
};

/** 3(2x + 1) − 4x */
const groupAndTerm: DrawSide = (random, x) => {
  const [factor, p] = [random.integer(2, 4), random.integer(1, 3)];
  const [inside, q] = [random.signed(1, 6), random.signed(1, 5)];
  return {
    shown: math`${factor}(${p}${x} + ${inside}) + ${q}${x}`,
    a: factor * p + q,
    b: factor * inside,
  };
};

/** Something, less a group: 5x − 2(4x − 3). */
function lessGroup(drawFirst: DrawSide): DrawSide {
  return (random, x) => {
    const {shown, a, b} = drawFirst(random, x);
    const [factor, p, inside] = [
      random.integer(1, 4),
      random.integer(1, 4),
      random.signed(1, 7),
    ];
    return {
      shown: math`${shown} - ${factor}(${p}${x} + ${inside})`,
      a: a - factor * p,
      b: b - factor * inside,
    };
  };
}

const termLessGroup = lessGroup((random, x) => {
  const a = random.integer(2, 9);
  return {shown: math`${a}${x}`, a, b: 0};
});

const numberLessGroup = lessGroup(random => {
  const b = random.integer(5, 15);
  return {shown: numeral(b), a: 0, b};
});

const groupLessGroup = lessGroup((random, x) => {
  const [a, inside] = [random.integer(2, 6), random.signed(1, 5)];
  return {shown: math`${a}(${x} + ${inside})`, a, b: a * inside};
});

function equationOf(sides: DrawSide[], leastSolution: number): Draw {
  return random => {
    const x = pickUnknown(random);
    const {shown, a, b} = random.pick(sides)(random, x);
    const solution = random.integer(leastSolution, 9);
    const total = a * solution + b;
    const needsEveryStep = Math.abs(a) > 1 && b !== 0 && solution !== 0;
    if (!needsEveryStep || Math.abs(total) > LARGEST_TOTAL) return undefined;
    return solveFor(x, `${shown} = ${total}`, numeral(solution));
  };
}

export const multiStepEquations: SkillGenerator = {
  easy: equationOf([termsTogether, termsApart], 2),
  medium: equationOf([groupAndNumber, groupAndTerm], -4),
  hard: equationOf([termLessGroup, numberLessGroup, groupLessGroup], -9),
};
