import {asSystem, isEquation} from '../../algebra/syntax/statements';
import type {Line, Relation} from '../../algebra/syntax/tree';
import {isExpr, letters, mapChildren, ungroup} from '../../algebra/syntax/walk';

export interface Question {
  line: Line;
  givens: Relation[];
}

/** `x = 4` */
function isGivenValue(line: Line): line is Relation {
  if (line.kind !== 'relation' || !isEquation(line)) return false;
  const [name, ...value] = line.sides;
  return name?.kind === 'letter' && letters(...value).length === 0;
}

/** On a keyboard people write `a/(2b)`, though the stacked bar groups by itself. */
function withoutSpareGroups(line: Line): Line {
  const isStacked = line.kind === 'quotient' && line.style === 'bar';
  const bare: Line = isStacked ? mapChildren(line, ungroup) : line;
  return mapChildren(bare, withoutSpareGroups);
}

/** Reads parts as a worksheet means them: `3x + 2, x = 4` gives a value. */
export function interpret(typed: Line): Question {
  const line = withoutSpareGroups(typed);
  const [first, ...rest] = line.kind === 'joined' ? line.parts : [];
  if (first && isExpr(first) && rest.every(isGivenValue)) {
    return {line: first, givens: rest};
  }
  return {line: asSystem(line), givens: []};
}
