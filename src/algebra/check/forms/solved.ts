import {expandPlusMinus} from '../../syntax/plusMinus';
import {linksOf} from '../../syntax/relations';
import {soleSign, statementsIn} from '../../syntax/statements';
import type {Expr, Line, Relation} from '../../syntax/tree';
import {isExpr, letters, ungroup} from '../../syntax/walk';
import {solutionsOf} from '../../value';
import {firstFault, type Fault} from './fault';

/** What a letter standing alone is compared with: the 1 and 4 of `1 < x < 4`. */
export function solvedSides(
  {sides}: Relation,
  unknown?: string,
): Expr[] | undefined {
  if (sides.length > 3) return undefined;
  for (const side of sides.length === 3 ? sides.slice(1, 2) : sides) {
    const subject = ungroup(side);
    if (subject.kind !== 'letter' || (unknown && subject.name !== unknown))
      continue;
    const others = sides.filter(other => other !== side);
    if (!letters(...others).includes(subject.name)) return others;
  }
  return undefined;
}

/** Holds each value that a line gives to a form. Its statements have to be solved. */
export function valuesFault(
  line: Line,
  unknown: string | undefined,
  faultOf: (value: Expr) => Fault | undefined,
): Fault | undefined {
  if (isExpr(line)) return firstFault(expandPlusMinus(line), faultOf);
  const inAny = (parts: readonly Line[], name?: string) =>
    firstFault(parts, part => valuesFault(part, name, faultOf));
  switch (line.kind) {
    case 'phrase':
      return undefined;
    case 'pair':
      return inAny([line.x, line.y]);
    case 'joined': {
      if (line.by === 'or' || letters(line).length < 2)
        return inAny(line.parts, unknown);
      // A system is solved once each of its equations is down to one letter.
      const isOpen = (part: Line) =>
        part.kind === 'relation' && letters(part).length > 1;
      return line.parts.some(isOpen) ? 'systemOpen' : inAny(line.parts);
    }
    case 'relation': {
      const values = solvedSides(line, unknown);
      if (values) return inAny(values);
      return unknown ? 'notSolvedFor' : 'notSolved';
    }
  }
}

export function solvedForFault(
  line: Line,
  unknown?: string,
): Fault | undefined {
  return firstFault(statementsIn(line), statement =>
    valuesFault(statement, unknown, () => undefined),
  );
}

function hasBound(line: Line): boolean {
  if (line.kind === 'joined') return line.parts.some(hasBound);
  return (
    line.kind === 'relation' &&
    line.signs.some(sign => sign !== '=' && sign !== '≈')
  );
}

/** `x < 3 or x < 5` names a number at which its solutions do not end. */
export function overlapFault(line: Line): Fault | undefined {
  if (soleSign(line) || !hasBound(line)) return undefined;
  const links = statementsIn(line).flatMap(linksOf);
  if (links.length < 2) return undefined;
  const ends = solutionsOf(line)?.flatMap(({from, to}) =>
    [from, to].filter(Boolean),
  );
  return ends && ends.length < links.length ? 'overlap' : undefined;
}
