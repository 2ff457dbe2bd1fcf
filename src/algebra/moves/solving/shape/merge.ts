import {joined, letter, phrase, relation} from '../../../syntax/build';
import {print} from '../../../syntax/print';
import type {Expr, Line} from '../../../syntax/tree';
import {
  sameValue,
  solutionsOf,
  toExpr,
  type Interval,
  type Style,
} from '../../../value';
import {isEquation} from '../../../syntax/statements';
import {type Spot} from './spot';

function writeInterval(
  {from, to}: Interval,
  unknown: Expr,
  style: Style,
): Line {
  const upward = to?.isIncluded ? '<=' : '<';
  if (!from) {
    return to
      ? relation(unknown, upward, toExpr(to.value, style))
      : phrase('all-real-numbers');
  }
  const least = toExpr(from.value, style);
  if (!to) return relation(unknown, from.isIncluded ? '>=' : '>', least);
  if (sameValue(from.value, to.value)) return relation(unknown, '=', least);
  return {
    kind: 'relation',
    sides: [least, unknown, toExpr(to.value, style)],
    signs: [from.isIncluded ? '<=' : '<', upward],
  };
}

export function writeIntervals(
  intervals: Interval[],
  unknown: string,
  style: Style = {},
): Line {
  if (intervals.length === 0) return phrase('no-solution');
  return joined(
    'or',
    intervals.map(each => writeInterval(each, letter(unknown), style)),
  );
}

/** The shorter line that some solved cases come to, if there is one. */
export function mergeCases(line: Line, spots: Spot[]): Line | undefined {
  const [first] = spots;
  if (line.kind !== 'joined' || line.by === 'system' || !first)
    return undefined;
  const isPlainChoice = line.by !== 'and' && spots.length === line.parts.length;
  if (isPlainChoice && spots.every(spot => isEquation(spot.relation))) {
    const distinct = new Map(line.parts.map(part => [print(part), part]));
    return distinct.size < spots.length
      ? joined(line.by, [...distinct.values()])
      : undefined;
  }

  const intervals = solutionsOf(line);
  if (!intervals || (isPlainChoice && intervals.length === spots.length))
    return undefined;

  const decimals = spots.some(({sides}) =>
    sides.flat().some(addend => addend.isDecimal),
  );
  return writeIntervals(intervals, first.unknown, {decimals});
}
