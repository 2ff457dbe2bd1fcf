import type {Notation} from '../../../algebra/syntax/tree';
import {discriminantOf, exercise} from '../../kit';
import type {Quadratic, Sketch} from '../../kit';
import words from './words.json';

/** The smaller root and the larger, where they are real and need rounding. */
export function irrationalRoots(
  quadratic: Quadratic,
): [number, number] | undefined {
  const {a, b} = quadratic;
  const root = Math.sqrt(discriminantOf(quadratic));
  if (Number.isNaN(root) || Number.isInteger(root)) return undefined;
  const axis = -b / (2 * a);
  const reach = root / Math.abs(2 * a);
  return [axis - reach, axis + reach];
}

export function solveToHundredths(
  start: Notation,
  answer: Notation,
  exact?: Notation,
): Sketch {
  return {
    ...exercise({
      task: 'solve',
      form: 'rounded-2',
      unknown: 'x',
      start,
      answer,
      exact,
    }),
    text: words.roundToHundredths,
  };
}

/** An equation that amounts to `quadratic` = 0. Rational roots are drawn again. */
export function estimateRoots(
  start: Notation,
  quadratic: Quadratic,
): Sketch | undefined {
  const roots = irrationalRoots(quadratic);
  if (!roots) return undefined;
  const {a, b} = quadratic;
  const exact = `(${-b} ± sqrt(${discriminantOf(quadratic)}))/(${2 * a})`;
  return solveToHundredths(
    start,
    roots.map(root => root.toFixed(2)).join(', '),
    exact,
  );
}
