import Fraction from 'fraction.js';
import type {Notation} from '../../../algebra/syntax/tree';
import {exercise} from '../../kit';
import type {Sketch} from '../../kit';
import type {Linear} from './lines';
import words from './words.json';

/** Zero where two lines have the same slope. */
export const determinantOf = (first: Linear, second: Linear) =>
  first.a * second.b - second.a * first.b;

export function solveSystem(equations: Notation[], answer: Notation): Sketch {
  const start = equations.join('; ');
  return {
    ...exercise({task: 'solve', form: 'lowest-terms', start, answer}),
    title: words.solveSystem,
  };
}

export function crossingOf(
  first: Linear,
  second: Linear,
): [Fraction, Fraction] | undefined {
  const determinant = determinantOf(first, second);
  if (determinant === 0) return undefined;
  return [
    new Fraction(first.c * second.b - second.c * first.b, determinant),
    new Fraction(first.a * second.c - second.a * first.c, determinant),
  ];
}
