import {isInForm} from '../../algebra/check/forms';
import {parse, read, type Reading} from '../../algebra/syntax/parse';
import {asSystem} from '../../algebra/syntax/statements';
import type {Line} from '../../algebra/syntax/tree';
import {isExpr, letters} from '../../algebra/syntax/walk';
import type {Problem} from '../../course/problem';

/** Reads a line of work as forgivingly as an answer is read. */
export function readTypedLine(problem: Problem, text: string): Reading {
  const reading = read(text, {letters: problem.letters});
  return reading.ok ? {ok: true, line: asSystem(reading.line)} : reading;
}

/** Whether Check would take the line as a finished answer, right or wrong. */
export function hasAnswerShape({expected}: Problem, line: Line): boolean {
  if (expected.kind !== 'typed') return false;
  const isNumberAsked = letters(parse(expected.answer)).length === 0;
  if (isNumberAsked && isExpr(line) && letters(line).length > 0) return false;
  if (expected.form === 'any') return isExpr(line);
  return isInForm(line, expected.form, expected.unknown);
}
