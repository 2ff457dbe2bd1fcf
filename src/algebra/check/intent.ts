import {equation} from '../syntax/build';
import {hasPlusMinus} from '../syntax/plusMinus';
import type {ReadOptions} from '../syntax/spelling';
import type {Expr, Line} from '../syntax/tree';
import {letters} from '../syntax/walk';

const FUNCTION_NAMES = ['f', 'g', 'h'];

function valuesIn(answer: Line): ReadOptions['values'] {
  if (answer.kind === 'pair') return undefined;
  return answer.kind === 'joined' || hasPlusMinus(answer) ? 'several' : 'one';
}

/** How to read what is typed for an answer of this shape. */
export function readOptionsFor(answer: Line, unknown?: string): ReadOptions {
  const known = letters(answer);
  if (unknown) known.push(unknown);
  return {
    letters: known,
    functions: FUNCTION_NAMES.filter(
      name => !known.some(other => other.toLowerCase() === name),
    ),
    values: valuesIn(answer),
  };
}

/** What stands alone on the left of an equation: the `y` of `y = 2x`. */
export function subjectOf(line: Line): Expr | undefined {
  if (line.kind !== 'relation' || line.signs.join() !== '=') return undefined;
  const [left] = line.sides;
  return left?.kind === 'letter' || left?.kind === 'call' ? left : undefined;
}

/** `f(x) = 2x` names its value as `y = 2x` does, or needs no name at all. */
export function withAnswersSubject(typed: Line, answer: Line): Line {
  const value =
    typed.kind === 'relation' &&
    subjectOf(typed)?.kind === 'call' &&
    typed.sides[1];
  if (!value) return typed;
  const subject = subjectOf(answer);
  return subject ? equation(subject, value) : value;
}
