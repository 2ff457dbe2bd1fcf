import type {Line} from './tree';
import {letters} from './walk';

/** A rounded result, `x ≈ 2.65`, counts as one. */
export function isEquation(line: Line): boolean {
  return line.kind === 'relation' && ['=', '≈'].includes(line.signs.join());
}

export function isInequality(line: Line): boolean {
  return line.kind === 'relation' && line.signs.some(sign => /[<>]/.test(sign));
}

/** Statements in several letters are a system, even if a comma or "and" joins them. */
export function asSystem(line: Line): Line {
  if (line.kind !== 'joined' || line.by === 'or') return line;
  const areStatements = line.parts.every(part => part.kind === 'relation');
  return areStatements && letters(line).length > 1
    ? {...line, by: 'system'}
    : line;
}
