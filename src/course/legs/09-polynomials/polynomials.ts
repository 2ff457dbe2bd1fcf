import type {Task} from '../../../algebra/moves/types';
import type {Notation} from '../../../algebra/syntax/tree';
import {exercise, math, operand} from '../../kit';
import type {Random, Sketch} from '../../kit';

type Term = readonly [coefficient: number, degree: number];

/** Terms in the order that they are written. Like terms may still be apart. */
export type Terms = Term[];

export const monomial = (coefficient: number, degree: number): Terms => [
  [coefficient, degree],
];

/** `descending(3, 0, -1)` is 3x² − 1. */
export function descending(...coefficients: number[]): Terms {
  return coefficients.map((coefficient, index) => [
    coefficient,
    coefficients.length - 1 - index,
  ]);
}

/** One term of each degree. The first is positive, as in most exercises. */
export function drawTerms(
  random: Random,
  degrees: number[],
  largest = 9,
): Terms {
  return degrees.map((degree, index) => [
    index === 0 ? random.integer(1, largest) : random.signed(1, largest),
    degree,
  ]);
}

export function times(left: Terms, right: Terms): Terms {
  return left.flatMap(([a, m]) => right.map(([b, n]): Term => [a * b, m + n]));
}

export function minus(left: Terms, right: Terms): Terms {
  return [...left, ...times(descending(-1), right)];
}

export function written(terms: Terms, x: string): Notation {
  const pieces = terms.map(([coefficient, degree]) =>
    degree === 0
      ? operand(coefficient)
      : `${operand(coefficient)}${x}^${degree}`,
  );
  return math`${pieces.join(' + ')}`;
}

export function inStandardForm(terms: Terms, x: string): Notation {
  const totals = new Map<number, number>();
  for (const [coefficient, degree] of terms) {
    totals.set(degree, (totals.get(degree) ?? 0) + coefficient);
  }
  const combined = [...totals].map(([degree, total]): Term => [total, degree]);
  return written(
    combined.sort(([, m], [, n]) => n - m),
    x,
  );
}

/** A line to rewrite in standard form. It gives nothing if every letter cancels. */
export function polynomialExercise(
  task: Task,
  start: Notation,
  result: Terms,
  x: string,
): Sketch | undefined {
  const answer = inStandardForm(result, x);
  if (!answer.includes(x) || answer === start) return undefined;
  return exercise({task, form: 'standard', start, answer});
}
