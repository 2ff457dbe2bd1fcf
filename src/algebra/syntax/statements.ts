import {soleItem} from '../../utils/lists';
import type {Expr, Joined, Line} from './tree';
import {letters} from './walk';

/** The sign of a comparison that is no chain. */
export const soleSign = (line: Line) =>
  line.kind === 'relation' ? soleItem(line.signs) : undefined;

/** A rounded result, `x ≈ 2.65`, counts as one. */
export function isEquation(line: Line): boolean {
  const sign = soleSign(line);
  return sign === '=' || sign === '≈';
}

/** The two sides of an exact equation, as written. */
export function equalSides(line: Line): [Expr, Expr] | undefined {
  if (line.kind !== 'relation' || soleSign(line) !== '=') return undefined;
  const [left, right] = line.sides;
  return left && right && [left, right];
}

export function isInequality(line: Line): boolean {
  return line.kind === 'relation' && line.signs.some(sign => /[<>]/.test(sign));
}

/** The parts of a line, however they are joined. */
export const statementsIn = (line: Line): Line[] =>
  line.kind === 'joined' ? line.parts.flatMap(statementsIn) : [line];

export function isSystem(line: Line): line is Joined & {by: 'system'} {
  return line.kind === 'joined' && line.by === 'system';
}

/** Statements in several letters are a system, even if a comma or "and" joins them. */
export function asSystem(line: Line): Line {
  if (line.kind !== 'joined' || line.by === 'or') return line;
  const areStatements = line.parts.every(part => part.kind === 'relation');
  return areStatements && letters(line).length > 1
    ? {...line, by: 'system'}
    : line;
}
