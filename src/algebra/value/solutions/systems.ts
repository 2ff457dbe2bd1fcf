import type {Link} from '../../syntax/relations';
import {letters} from '../../syntax/walk';
import {divide, fromPolynomial, isZero, negate} from '../arithmetic';
import {collect, isNumeric, lettersIn} from '../coefficients';
import {valueOf, type Assignment} from '../evaluate';
import {toExpr} from '../toExpr';
import type {Polynomial, Value} from '../types';
import {differenceOf, holdsFor, type Cases} from './cases';
import {allFound, zerosOf} from './zeros';

interface Isolated {
  name: string;
  values: Value[];
}

/** A letter that stands to the first power with a plain number in front. */
function isolateLinear(polynomial: Polynomial): Isolated | undefined {
  for (const name of lettersIn(polynomial)) {
    const [rest = [], slope = []] = collect(polynomial, name);
    if (rest.length + slope.length < polynomial.length || !isNumeric(slope))
      continue;
    const value = divide(negate(fromPolynomial(rest)), fromPolynomial(slope));
    if (value && !letters(toExpr(value)).includes(name))
      return {name, values: [value]};
  }
  return undefined;
}

function isolateOnlyLetter(polynomial: Polynomial): Isolated | undefined {
  const [name] = lettersIn(polynomial);
  const values = name ? zerosOf(polynomial, name) : undefined;
  return name && values ? {name, values} : undefined;
}

function extend(given: Assignment, name: string, value: Value): Assignment {
  const latest = {[name]: value};
  const earlier = Object.entries(given).map(([other, old]) => [
    other,
    valueOf(toExpr(old), latest) ?? old,
  ]);
  return {...Object.fromEntries(earlier), ...latest};
}

function bySubstitution(
  equations: Link[],
  given: Assignment,
): Assignment[] | undefined {
  const open: Polynomial[] = [];
  for (const equation of equations) {
    const difference = differenceOf(equation, given);
    if (difference && isZero(difference)) continue;
    if (!difference || isNumeric(difference.top)) return [];
    open.push(difference.top);
  }
  if (open.length === 0) return [given];
  const next =
    open.map(isolateLinear).find(Boolean) ??
    open.map(isolateOnlyLetter).find(Boolean);
  if (!next) return undefined;
  return allFound(
    next.values.map(value =>
      bySubstitution(equations, extend(given, next.name, value)),
    ),
  );
}

/** Each solution of some equations. A letter that is left out may be anything. */
export function solveSystem(cases: Cases): Assignment[] | undefined {
  return allFound(cases.map(equations => bySubstitution(equations, {})));
}

/** Nothing, where substitution cannot solve both. */
export function sameSystem(a: Cases, b: Cases): boolean | undefined {
  const mine = solveSystem(a);
  const theirs = solveSystem(b);
  if (!mine || !theirs) return undefined;
  const solves = (cases: Cases) => (solution: Assignment) =>
    holdsFor(cases, solution);
  return mine.every(solves(b)) && theirs.every(solves(a));
}
