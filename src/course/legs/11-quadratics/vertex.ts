import type {Notation} from '../../../algebra/syntax/tree';
import type {Parabola} from '../../../drawing/figure';
import {fill, math, numeral, operand, pickOpening} from '../../kit';
import type {Quadratic} from '../../kit';
import type {Stage} from '../../problem';
import words from './words.json';

export function parabolaAt(h: number, k: number, leading: number): Parabola {
  return {kind: 'parabola', vertex: [h, k], leading};
}

export function writeVertexForm({vertex: [h, k], leading}: Parabola): Notation {
  return math`y = ${leading}(x - ${h})^2 + ${k}`;
}

export function multipliedOut({
  vertex: [h, k],
  leading: a,
}: Parabola): Quadratic {
  return {a, b: -2 * a * h, c: a * h * h + k};
}

/** The climber picks the equation to write, and then solves it. */
export function findingStage(
  unknown: string,
  openingWords: Parameters<typeof pickOpening>[0],
  start: Notation,
): Stage {
  const opening = pickOpening(openingWords);
  return {opening, start, task: 'solve', form: 'lowest-terms', unknown};
}

/** x = −b/(2a), with the numbers put in. */
export function axisStage({a, b}: Quadratic): Stage {
  return findingStage(
    'x',
    fill(words.axis, {a, b}),
    `x = -${operand(b)}/(2(${a}))`,
  );
}

/** The vertex's y, from the parabola's equation and its axis. */
export function heightStage(equation: Notation, axis: number): Stage {
  const stage = findingStage('y', words.height, equation);
  return {...stage, givens: [`x = ${numeral(axis)}`]};
}
