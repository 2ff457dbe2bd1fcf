import {negative, plus} from '../syntax/build';
import {linksOf} from '../syntax/relations';
import {isEquation} from '../syntax/statements';
import type {Expr, Line} from '../syntax/tree';
import {isExpr, letters} from '../syntax/walk';
import {
  polynomialOf,
  solutionsOf,
  valueOf,
  type Assignment,
  type Value,
} from '../value';
import {casesOf, truthOf} from '../value/solutions/cases';
import {solveSystem} from '../value/solutions/systems';
import {zerosOf} from '../value/solutions/zeros';
import {sizeOf} from './estimate';

/** The `3` of `3`, `m = 3` or `f(2) = 3`. */
export function statedExpr(line: Line): Expr | undefined {
  if (isExpr(line)) return line;
  const [link] = isEquation(line) ? linksOf(line) : [];
  const isNamed = link?.left.kind === 'letter' || link?.left.kind === 'call';
  return isNamed ? link.right : undefined;
}

/** A polynomial equation needs no sign chart, which is slow on surds. */
function zerosOfPolynomial(line: Line): Value[] | undefined {
  const [link] = linksOf(line);
  const [name, other] = letters(line);
  if (!link || !name || other || !isEquation(line)) return undefined;
  const difference = polynomialOf(plus(link.left, negative(link.right)));
  const zeros = difference && zerosOf(difference, name);
  return zeros?.sort((a, b) => sizeOf(a) - sizeOf(b));
}

/** A line's value, or its solutions and boundaries from left to right. */
export function valuesOf(line: Line): Value[] {
  const value = isExpr(line) && valueOf(line);
  if (value) return [value];
  const zeros = zerosOfPolynomial(line);
  if (zeros) return zeros;
  const ends = (solutionsOf(line) ?? []).flatMap(({from, to}) =>
    from === to ? [from] : [from, to],
  );
  return ends.flatMap(end => end?.value ?? []);
}

/** The points that a line allows, where it fixes every one of these letters. */
export function pointsOf(line: Line, names: string[]): Assignment[] {
  const cases = casesOf(line, names);
  const isEqualities = cases
    ?.flat()
    .every(({sign}) => sign === '=' || sign === '≈');
  const points = (cases && isEqualities && solveSystem(cases)) || [];
  return points.every(point => names.every(name => point[name])) ? points : [];
}

export function holdsFor(line: Line, given: Assignment): boolean {
  const cases = casesOf(line, Object.keys(given).sort()) ?? [];
  return cases.some(links => links.every(link => truthOf(link, given)));
}
