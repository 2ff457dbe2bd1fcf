import {LONGEST_CHECK} from '../../config/diagnosis';
import type {Message} from '../../i18n';
import {holdsFor, pointsOf} from '../mistakes/outcome';
import {hasDecimals} from '../moves/expressions/terms/numbers';
import {print} from '../syntax/print';
import {isEquation} from '../syntax/statements';
import type {Line} from '../syntax/tree';
import {letters, substitute} from '../syntax/walk';
import {toExpr, type Assignment} from '../value';

/** A right answer written into its equation, where that is short and exactly true. */
export function checksOut(start: Line, typed: Line): Message | undefined {
  const equations = start.kind === 'joined' ? start.parts : [start];
  if (!equations.every(isEquation)) return undefined;
  const points = pointsOf(typed, letters(start));
  const solvesAll = (point: Assignment) =>
    equations.every(each => holdsFor(each, point));
  if (!points.every(solvesAll)) return undefined;
  const style = {decimals: hasDecimals(typed)};
  const written = (point: Assignment) =>
    Object.fromEntries(
      Object.entries(point).map(([name, value]) => [
        name,
        toExpr(value, style),
      ]),
    );
  const checks = points.flatMap(point =>
    equations.map(each => print(substitute(each, written(point)))),
  );
  const [first, second, third] = checks;
  if (!first || third || checks.some(({length}) => length > LONGEST_CHECK))
    return undefined;
  return second
    ? {key: 'tutor.bothCheckOut', values: {first, second}}
    : {key: 'tutor.checksOut', values: {first}};
}
