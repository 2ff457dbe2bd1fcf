import {signedTerms} from '../../syntax/build';
import {equalSides} from '../../syntax/statements';
import type {Expr, Line} from '../../syntax/tree';
import {isExpr, letters, termsOf, ungroup} from '../../syntax/walk';
import {
  commonFactor,
  degreeOf,
  lettersIn,
  polynomialOf,
  rationalOf,
  type Value,
} from '../../value';
import {isInteger} from '../../value/rational';
import {firstFault, type Fault} from './fault';
import {
  combiningFault,
  simplifiedFault,
  termFault,
  termSizes,
} from './simplified';
import {solvedSides} from './solved';
import {
  coefficientFault,
  isLowestNumber,
  isNumberOnly,
  writtenTerm,
  type WrittenTerm,
} from './term';

function sidesOf(line: Line): [Expr, Expr] | undefined {
  const [left, right] = equalSides(line) ?? [];
  return left && right && [ungroup(left), ungroup(right)];
}

const isLetter = (expr: Expr) => expr.kind === 'letter';

/** `x`, `x - 2` or `x - (-2)`. */
function isShiftedLetter(expr: Expr): boolean {
  const terms = termsOf(ungroup(expr));
  const shifts = terms.filter(
    term => term.sign !== '+' || !isLetter(ungroup(term.expr)),
  );
  return (
    shifts.length === terms.length - 1 &&
    shifts.length < 2 &&
    shifts.every(shift => isLowestNumber(shift.expr))
  );
}

function isShiftedSquare(expr: Expr): boolean {
  if (expr.kind !== 'power' || expr.exponent.kind !== 'number') return false;
  return expr.exponent.digits === '2' && isShiftedLetter(expr.base);
}

/** A number times one thing of a given shape. */
function isMultiple(
  {top, bottom}: WrittenTerm,
  isShape: (expr: Expr) => boolean,
): boolean {
  return (
    top.others.length === 1 &&
    top.others.every(isShape) &&
    bottom.others.length === 0
  );
}

/** The letter on the vertical axis, where the line says which that is. */
const outputOf = (line: Line) =>
  letters(line).includes('y') ? 'y' : undefined;

/** `y =` a multiple of a shape, plus a number. Either of the two may be missing. */
function functionFault(
  line: Line,
  isShape: (expr: Expr) => boolean,
  misfit: Fault,
): Fault | undefined {
  const [rule] =
    (line.kind === 'relation' && solvedSides(line, outputOf(line))) || [];
  if (!rule) return misfit;
  const terms = signedTerms(rule).map(writtenTerm);
  const numbers = terms.filter(isNumberOnly).length;
  const multiples = terms.filter(term => isMultiple(term, isShape)).length;
  if (numbers > 1 || multiples > 1 || numbers + multiples < terms.length)
    return misfit;
  return firstFault(terms, coefficientFault);
}

export const slopeInterceptFault = (line: Line) =>
  functionFault(line, isLetter, 'slopeIntercept');

export const vertexFault = (line: Line) =>
  functionFault(line, isShiftedSquare, 'vertex');

export function pointSlopeFault(line: Line): Fault | undefined {
  const sides = sidesOf(line);
  if (!sides) return 'pointSlope';
  const [rise, run] = outputOf(sides[1]) ? [sides[1], sides[0]] : sides;
  const term = writtenTerm(run);
  const isLevel = run.kind === 'number' && Number(run.digits) === 0;
  const fits =
    isShiftedLetter(rise) && (isLevel || isMultiple(term, isShiftedLetter));
  return fits ? coefficientFault(term) : 'pointSlope';
}

function orderFault(expr: Expr, sizes: Value[]): Fault | undefined {
  const terms = sizes.map(size => size.top);
  if (terms.some(term => term.length > 1)) return 'divideEachTerm';
  const descendsIn = (name?: string) =>
    terms
      .map(term => degreeOf(term, name))
      .every((degree, at, degrees) => degree >= (degrees[at + 1] ?? 0));
  // With several letters, books order by total degree or by the first letter.
  return descendsIn() || descendsIn(letters(expr)[0])
    ? undefined
    : 'descending';
}

function descendingFault(expr: Expr): Fault | undefined {
  const fault = firstFault(signedTerms(expr), termFault);
  if (fault) return fault;
  const sizes = termSizes(expr);
  return combiningFault(expr, sizes) ?? orderFault(expr, sizes);
}

function standardLineFault(left: Expr, right: Expr): Fault | undefined {
  const terms = signedTerms(left).flatMap(term => polynomialOf(term) ?? []);
  const total = isNumberOnly(writtenTerm(right)) && rationalOf(right);
  const written = terms.map(term => lettersIn([term]).join());
  if (!total || written.join(' ') !== letters(left).join(' '))
    return 'standardLine';
  const {coefficient} = commonFactor([
    ...terms,
    {coefficient: total, powers: []},
  ]);
  if (!isInteger(coefficient)) return 'standardIntegers';
  if (coefficient.n !== 1n) return 'standardCoprime';
  if (terms[0]?.coefficient.lt(0)) return 'standardSign';
  return firstFault([left, right], simplifiedFault);
}

export function standardFault(line: Line): Fault | undefined {
  if (isExpr(line)) return descendingFault(line);
  const sides = sidesOf(line);
  if (!sides) return 'standardLine';
  const isLinear = sides.every(side => degreeOf(polynomialOf(side) ?? []) < 2);
  if (isLinear) return standardLineFault(...sides);
  const isBare = (side: Expr) => isLetter(side) || rationalOf(side)?.equals(0);
  return sides.some(isBare) ? firstFault(sides, descendingFault) : 'oneSide';
}
