import {asSystem} from '../../algebra/syntax/system';
import type {Line, Relation} from '../../algebra/syntax/tree';
import {isExpr, letters} from '../../algebra/syntax/walk';

export interface Question {
  line: Line;
  givens: Relation[];
}

function isEquation(line: Line): line is Relation {
  return line.kind === 'relation' && line.signs.join() === '=';
}

/** `x = 4` */
function isGivenValue(line: Line): line is Relation {
  if (!isEquation(line)) return false;
  const [name, ...value] = line.sides;
  return name?.kind === 'letter' && letters(...value).length === 0;
}

/**
 * Reads parts the way that a worksheet means them, whatever joins them:
 * `3x + 2, x = 4` gives a value, and `x + y = 3, x - y = 1` is a system.
 */
export function interpret(line: Line): Question {
  if (line.kind !== 'joined' || line.by === 'or') return {line, givens: []};
  const [first, ...rest] = line.parts;
  if (first && isExpr(first) && rest.every(isGivenValue)) {
    return {line: first, givens: rest};
  }
  return {line: asSystem(line), givens: []};
}
