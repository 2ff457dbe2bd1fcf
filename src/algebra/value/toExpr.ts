import type Fraction from 'fraction.js';
import {
  abs,
  letter,
  negative,
  num,
  power,
  product,
  quotient,
  root,
  sum,
} from '../syntax/build';
import type {Expr, Term} from '../syntax/tree';
import {degreeOfTerm, exponentOf} from './monomial';
import {asConstant, idOf, scalePolynomial, UNIT} from './polynomial';
import {
  decimalDigits,
  HALF,
  isNegative,
  isOne,
  ONE,
  wholePower,
} from './rational';
import type {Base, Monomial, Polynomial, Power, Value} from './types';

export interface Style {
  /** `0.75x` for `(3/4)x`, wherever the decimal ends. */
  decimals?: boolean;
  /** `x^(3/2)` for `x sqrt(x)`. Higher roots of letters are always powers. */
  exponents?: boolean;
}

export function fractionExpr(rational: Fraction, {decimals}: Style = {}): Expr {
  if (rational.d === 1n) return num(rational.s * rational.n);
  const digits = decimals && decimalDigits(rational);
  if (digits) return num(digits);
  const size = quotient(num(rational.n), num(rational.d));
  return isNegative(rational) ? negative(size) : size;
}

function baseExpr(base: Base, style: Style): Expr {
  switch (base.kind) {
    case 'letter':
      return letter(base.id);
    case 'prime':
      return num(base.prime.n);
    case 'abs':
      return abs(polynomialExpr(base.inner, style));
    case 'call':
      return {kind: 'call', name: base.name, inner: toExpr(base.inner, style)};
    default:
      return polynomialExpr(base.inner, style);
  }
}

/** A power with its exponent made positive. */
function powerExpr(each: Power, style: Style): Expr {
  const {base, whole, part} = each;
  const written = baseExpr(base, style);
  if (base.kind === 'exponential') {
    return power(
      written,
      polynomialExpr(scalePolynomial(base.exponent, exponentOf(each).abs())),
    );
  }
  if (part) return power(written, fractionExpr(exponentOf(each).abs()));
  return Math.abs(whole) === 1 ? written : power(written, num(Math.abs(whole)));
}

/** Powers under one root sign: 2, 3 and x make `sqrt(6x)`. */
function rootExpr(powers: Power[], index: 2 | 3, style: Style): Expr[] {
  if (powers.length === 0) return [];
  let number = 1n;
  const others: Expr[] = [];
  for (const {base, part} of powers) {
    if (base.kind === 'prime') number *= base.prime.n ** (part?.n ?? 1n);
    else others.push(baseExpr(base, style));
  }
  return [
    root(product(number === 1n ? others : [num(number), ...others]), index),
  ];
}

interface Layout {
  above: Expr[];
  below: Expr[];
}

function layOut(powers: readonly Power[], style: Style): Layout {
  const layout: Layout = {above: [], below: []};
  const place = (each: Power) =>
    layout[each.whole < 0 ? 'below' : 'above'].push(powerExpr(each, style));
  const usesExponents =
    style.exponents ||
    powers.some(
      ({base, part}) => base.kind === 'letter' && part && part.d > 2n,
    );
  const squareRoots: Power[] = [];
  const cubeRoots: Power[] = [];
  const ratios = new Map<string, {ratio: Fraction; exponent: Polynomial}>();

  for (const each of powers) {
    const {base, whole, part} = each;
    const number =
      base.kind === 'exponential' && !part && asConstant(base.inner);
    if (number) {
      const id = idOf(base.exponent);
      const ratio = wholePower(number, whole).mul(ratios.get(id)?.ratio ?? ONE);
      ratios.set(id, {ratio, exponent: base.exponent});
    } else if (base.kind === 'prime' && part?.d === 3n) {
      cubeRoots.push(each);
    } else if (
      part?.equals(HALF) &&
      base.kind !== 'exponential' &&
      (base.kind === 'prime' || !usesExponents)
    ) {
      squareRoots.push(each);
      if (whole !== 0) place({base, whole, part: undefined});
    } else {
      place(each);
    }
  }
  layout.above.push(
    ...rootExpr(squareRoots, 2, style),
    ...rootExpr(cubeRoots, 3, style),
  );
  for (const {ratio, exponent} of ratios.values()) {
    layout.above.push(
      power(fractionExpr(ratio, style), polynomialExpr(exponent)),
    );
  }
  return layout;
}

function sizeExpr({coefficient, powers}: Monomial, style: Style): Expr {
  const size = isNegative(coefficient) ? coefficient.abs() : coefficient;
  const number = fractionExpr(size, style);
  if (powers.length === 0) return number;
  const {above, below} = layOut(powers, style);
  const isStacked =
    below.length > 0 || above.some(factor => factor.kind === 'root');
  if (number.kind === 'quotient' && isStacked) {
    if (size.n !== 1n) above.unshift(number.top);
    below.unshift(number.bottom);
  } else if (!isOne(size)) {
    above.unshift(number);
  }
  return below.length > 0
    ? quotient(product(above), product(below))
    : product(above);
}

/** Terms as a tidy sum, in the order given. */
export function termsExpr(terms: readonly Monomial[], style: Style = {}): Expr {
  const signed = (term: Monomial): Term => ({
    sign: isNegative(term.coefficient) ? '-' : '+',
    expr: sizeExpr(term, style),
  });
  return sum(terms.map(signed));
}

/** Descending powers, and a plain number before a root: `x^2 - x + 3 + sqrt(2)`. */
export function polynomialExpr(
  polynomial: Polynomial,
  style: Style = {},
): Expr {
  const rootCount = ({powers}: Monomial) =>
    powers.filter(({part}) => part).length;
  const ordered = [...polynomial].sort(
    (a, b) => degreeOfTerm(b) - degreeOfTerm(a) || rootCount(a) - rootCount(b),
  );
  return termsExpr(ordered, style);
}

/** A value written the way a textbook would give it. */
export function toExpr({top, bottom}: Value, style: Style = {}): Expr {
  const written = polynomialExpr(top, style);
  return bottom === UNIT
    ? written
    : quotient(written, polynomialExpr(bottom, style));
}
