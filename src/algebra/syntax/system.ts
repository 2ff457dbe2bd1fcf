import type {Line} from './tree';
import {letters} from './walk';

/** Statements in several letters are a system, even if a comma or "and" joins them. */
export function asSystem(line: Line): Line {
  if (line.kind !== 'joined' || line.by === 'or') return line;
  const areStatements = line.parts.every(part => part.kind === 'relation');
  return areStatements && letters(line).length > 1
    ? {...line, by: 'system'}
    : line;
}
