import type {Link} from '../../syntax/relations';
import type {Expr, Line} from '../../syntax/tree';
import {children, letters} from '../../syntax/walk';
import {
  add,
  fromPolynomial,
  fromRational,
  multiply,
  negate,
  subtract,
} from '../arithmetic';
import {valueOf, type Assignment} from '../evaluate';
import {compareValues, sameValue} from '../order';
import {variable} from '../polynomial';
import {HALF, ONE, ZERO} from '../rational';
import type {Value} from '../types';
import {casesOf, differenceOf, holdsFor, type Cases} from './cases';
import {allFound, possibleZeros} from './zeros';

interface End {
  value: Value;
  isIncluded: boolean;
}

/** A ray lacks an end, and a single solution has the same value at both. */
export interface Interval {
  from?: End;
  to?: End;
}

function guardedPart(expr: Expr): Expr | undefined {
  if (expr.kind === 'quotient') return expr.bottom;
  if (expr.kind === 'root' || expr.kind === 'abs') return expr.inner;
  if (expr.kind !== 'power') return undefined;
  const {exponent} = expr;
  const isCounting =
    exponent.kind === 'number' && /^[1-9]\d*$/.test(exponent.digits);
  return isCounting ? undefined : expr.base;
}

/** The parts whose sign decides whether an expression has a value, or which. */
export function guardedParts(expr: Expr, found: Expr[] = []): Expr[] {
  if (expr.kind === 'number' || expr.kind === 'letter') return found;
  const part = guardedPart(expr);
  if (part && part.kind !== 'number') found.push(part);
  for (const child of children(expr)) guardedParts(child, found);
  return found;
}

/** Every number at which a link could turn from true to false. */
function turningPoints(link: Link, name: string): Value[] | undefined {
  const guarded = [...guardedParts(link.left), ...guardedParts(link.right)];
  const zerosWith = (given?: Assignment) => {
    const values = [
      differenceOf(link, given),
      ...guarded.map(part => valueOf(part, given)),
    ];
    return allFound(
      values.map(value => (value ? possibleZeros(value.top, name) : [])),
    );
  };
  if (guarded.length === 0) return zerosWith();
  // Values take a letter under a root as positive, so look at the other side too.
  const mirrored = zerosWith({[name]: negate(fromPolynomial(variable(name)))});
  return allFound([zerosWith(), mirrored?.map(negate)]);
}

function between(low: Value | undefined, high: Value | undefined): Value {
  if (low && high) return multiply(add(low, high), fromRational(HALF));
  if (low) return add(low, fromRational(ONE));
  return high ? subtract(high, fromRational(ONE)) : fromRational(ZERO);
}

/** A sign chart: truth is constant between turning points, so one exact test settles each stretch. */
export function intervalsOf(
  cases: Cases,
  name: string,
): Interval[] | undefined {
  const found = allFound(cases.flat().map(link => turningPoints(link, name)));
  if (!found) return undefined;
  const points = found
    .filter(
      (point, index) =>
        found.findIndex(other => sameValue(other, point)) === index,
    )
    .sort((a, b) => compareValues(a, b) ?? 0);
  const holdsAt = (value: Value) => holdsFor(cases, {[name]: value});

  let open: Interval | undefined = holdsAt(between(undefined, points[0]))
    ? {}
    : undefined;
  const intervals: Interval[] = [];
  for (const [index, value] of points.entries()) {
    const end = {value, isIncluded: holdsAt(value)};
    const holdsAfter = holdsAt(between(value, points[index + 1]));
    if (!open && end.isIncluded) open = {from: end};
    if (end.isIncluded && holdsAfter) continue;
    if (open) intervals.push({...open, to: end});
    open = holdsAfter ? {from: end} : undefined;
  }
  return open ? [...intervals, open] : intervals;
}

/** The solutions of a statement in one letter, from left to right. */
export function solutionsOf(line: Line): Interval[] | undefined {
  const names = letters(line);
  const cases = names.length < 2 ? casesOf(line, names) : undefined;
  return cases && intervalsOf(cases, names[0] ?? 'x');
}

function sameEnd(a: End | undefined, b: End | undefined): boolean {
  if (!a || !b) return a === b;
  return a.isIncluded === b.isIncluded && sameValue(a.value, b.value);
}

export function sameIntervals(a: Interval[], b: Interval[]): boolean {
  return (
    a.length === b.length &&
    a.every(
      ({from, to}, i) => sameEnd(from, b[i]?.from) && sameEnd(to, b[i]?.to),
    )
  );
}
