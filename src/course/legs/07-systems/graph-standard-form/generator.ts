import Fraction from 'fraction.js';
import type {Notation} from '../../../../algebra/syntax/tree';
import type {Target} from '../../../../drawing/types';
import {fill, math, oneOf, pickOpening} from '../../../kit';
import type {Draw, Sketch, SkillGenerator} from '../../../kit';
import type {Stage} from '../../../problem';
import {onGrid, plotOf} from '../graphing';
import {inStandardForm, slopedThrough, withValue, type Linear} from '../lines';
import words from './words.json';

const solving = (unknown: string, start: Notation): Stage => ({
  start,
  task: 'solve',
  form: 'lowest-terms',
  unknown,
});

function interceptStage(line: Linear, letter: 'x' | 'y'): Stage {
  const other = letter === 'x' ? 'y' : 'x';
  const coefficient = letter === 'x' ? line.a : line.b;
  const note = withValue(inStandardForm(line), other, 0);
  return {
    opening: pickOpening({...fill(words.intercept, {letter, other}), note}),
    ...solving(letter, math`${coefficient}${letter} = ${line.c}`),
  };
}

function joining(across: number, up: number): Target[] {
  return [
    {
      kind: 'line',
      through: [
        [across, 0],
        [0, up],
      ],
    },
  ];
}

/** `multiple` scales the whole equation, which leaves its line where it is. */
function byIntercepts(across: number, up: number, multiple = 1): Sketch {
  const {a, b, c} = slopedThrough([0, up], new Fraction(-up, across));
  const line = {
    a: a * multiple,
    b: b * multiple,
    c: c * multiple,
  };
  return {
    title: words.title,
    math: inStandardForm(line),
    expected: onGrid(joining(across, up)),
    stages: [interceptStage(line, 'x'), interceptStage(line, 'y')],
    ...fill(words.slanted, {across, up}),
    mistakes: [
      ...(across === up
        ? []
        : [{id: 'intercept-swap' as const, targets: joining(up, across)}]),
      {id: 'sign-dropped', targets: joining(across, -up)},
      {id: 'sign-dropped', targets: joining(-across, up)},
      {id: 'sign-dropped', targets: joining(-across, -up)},
    ],
  };
}

/** x + y = 5, or x + 2y = 6 */
const positiveIntercepts: Draw = random =>
  byIntercepts(random.integer(1, 6), random.integer(1, 6));

/** 3x − 4y = 12 */
const negativeIntercept: Draw = random => {
  const across = random.signed(2, 6);
  const up = random.signed(2, 6);
  if (across > 0 && up > 0) return undefined;
  const hasLoneLetter = across % up === 0 || up % across === 0;
  return byIntercepts(across, up, hasLoneLetter ? random.integer(1, 3) : 1);
};

/** −6x + 4y = 12 */
const negativeLead: Draw = random =>
  byIntercepts(random.signed(2, 5), random.signed(2, 5), -random.integer(1, 3));

/** −2x = 6, or 3y + 12 = 0 */
const oneLetter: Draw = random => {
  const isVertical = random.chance(0.5);
  const [letter, other] = isVertical ? ['x', 'y'] : ['y', 'x'];
  const [a, b] = isVertical ? [1, 0] : [0, 1];
  const at = random.signed(1, 5);
  const factor = random.signed(2, 6);
  const equation =
    factor > 0 && random.chance(0.5)
      ? math`${factor}${letter} + ${-factor * at} = 0`
      : math`${factor}${letter} = ${factor * at}`;
  const values = {letter, other, at};
  return {
    title: words.title,
    math: equation,
    expected: onGrid([plotOf({a, b, c: at})]),
    stages: [solving(letter, equation)],
    hints: fill(words.oneLetter, values),
    ending: [fill(isVertical ? words.vertical : words.horizontal, values)],
    mistakes: [
      {id: 'zero-undefined', targets: [plotOf({a: b, b: a, c: at})]},
      {id: 'sign-dropped', targets: [plotOf({a, b, c: -at})]},
    ],
  };
};

export const graphStandardForm: SkillGenerator = {
  easy: positiveIntercepts,
  medium: negativeIntercept,
  hard: oneOf(oneLetter, oneLetter, negativeLead),
};
