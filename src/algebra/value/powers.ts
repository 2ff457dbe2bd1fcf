import Fraction from 'fraction.js';
import {soleItem} from '../../utils/lists';
import {Unreadable} from '../syntax/unreadable';
import {bars} from './absolute';
import {
  asPolynomial,
  divide,
  fromPolynomial,
  isZero,
  multiply,
  negate,
  onBoth,
} from './arithmetic';
import {splitCommonFactor} from './coefficients';
import {factorize, isQuickToFactor} from './factors/factorize';
import {primeFactors} from './integers';
import {boundedExponent, exponentOf, powerOf} from './monomial';
import {sharedSign, signOf} from './order';
import {
  constant,
  idOf,
  multiplyPolynomials,
  negatePolynomial,
  raisePolynomial,
  settle,
  UNIT,
} from './polynomial';
import {isNegative, MINUS_ONE, ONE, wholePower} from './rational';
import type {Base, Monomial, Polynomial, Value} from './types';

const UNIT_VALUE = fromPolynomial(UNIT);

const productOf = (values: (Value | undefined)[]) =>
  values.reduce((a, b) => a && b && multiply(a, b), UNIT_VALUE);

export function raiseToWhole(base: Value, exponent: number): Value | undefined {
  boundedExponent(exponent);
  if (exponent === 0) return isZero(base) ? undefined : UNIT_VALUE;
  const term = base.bottom === UNIT && soleItem(base.top);
  if (
    term &&
    term.powers.every(power => power.base.kind === 'letter' && !power.part)
  ) {
    const powers = term.powers.map(({base: letter, whole}) => ({
      base: letter,
      whole: boundedExponent(whole * exponent),
      part: undefined,
    }));
    return fromPolynomial([
      {coefficient: wholePower(term.coefficient, exponent), powers},
    ]);
  }
  const raised = onBoth(base, part =>
    fromPolynomial(raisePolynomial(part, Math.abs(exponent))),
  );
  return raised && exponent < 0 ? divide(UNIT_VALUE, raised) : raised;
}

/** A term without its sign, as bases and their exponents: `12x` is 2², 3 and x. */
export function basesOf({coefficient, powers}: Monomial): [Base, Fraction][] {
  const primesIn = (whole: bigint, direction: number) =>
    primeFactors(whole).map(([prime, count]): [Base, Fraction] => [
      {kind: 'prime', id: `~${prime}`, prime: new Fraction(prime)},
      new Fraction(direction * count),
    ]);
  return [
    ...primesIn(coefficient.n, 1),
    ...primesIn(coefficient.d, -1),
    ...powers.map((power): [Base, Fraction] => [power.base, exponentOf(power)]),
  ];
}

const raiseBase = (base: Base, exponent: Fraction) =>
  fromPolynomial(settle(ONE, [powerOf(base, exponent)]));

const radicand = (inner: Polynomial): Base => ({
  kind: 'radicand',
  id: `~root${idOf(inner)}`,
  inner,
});

/** A sum whose terms have nothing in common, taken apart as far as signs allow. */
function rootOfSum(sum: Polynomial, exponent: Fraction): Value | undefined {
  if (!isQuickToFactor(sum)) return raiseBase(radicand(sum), exponent);
  const {coefficient, factors} = factorize(sum);
  const isOddRoot = exponent.d % 2n === 1n;
  const roots: (Value | undefined)[] = [];
  const signed: typeof factors = [];
  for (const {factor, count} of factors) {
    const times = exponent.mul(count);
    if (isOddRoot || sharedSign(factor))
      roots.push(raiseBase(radicand(factor), times));
    else if (count % 2 === 0) roots.push(raiseBase(bars(factor), times));
    else signed.push({factor, count});
  }
  // Two factors may both be negative, so those that change sign stay together.
  const repeats = signed.length === 1 ? (signed[0]?.count ?? 1) : 1;
  const together = signed
    .map(({factor, count}) => raisePolynomial(factor, count / repeats))
    .reduce(multiplyPolynomials, constant(coefficient));
  if (signed.length === 0)
    return productOf([...roots, rootOf(together, exponent)]);
  return productOf([
    ...roots,
    raiseBase(radicand(together), exponent.mul(repeats)),
  ]);
}

/** A positive exponent that is no whole number. Letters count as positive. */
function rootOf(polynomial: Polynomial, exponent: Fraction): Value | undefined {
  const sign = signOf(fromPolynomial(polynomial));
  const isEvenRoot = exponent.d % 2n === 0n;
  if (sign === 0) return fromPolynomial([]);
  if (sign === -1 && isEvenRoot) return undefined;

  const {common, rest} = splitCommonFactor(polynomial);
  const leadsWithMinus = isNegative(common.coefficient);
  if (!isEvenRoot && (sign === undefined ? leadsWithMinus : sign < 0)) {
    const size = rootOf(negatePolynomial(polynomial), exponent);
    return size && exponent.n % 2n === 1n ? negate(size) : size;
  }
  // In `√(-x)` the letter cannot be positive, so it stays with its minus.
  if (sharedSign(polynomial) === -1)
    return raiseBase(radicand(polynomial), exponent);

  const term = soleItem(polynomial);
  const inside = leadsWithMinus ? negatePolynomial(rest) : rest;
  return productOf([
    ...basesOf(term ?? common).map(([base, own]) =>
      raiseBase(base, own.mul(exponent)),
    ),
    term ? UNIT_VALUE : rootOfSum(inside, exponent),
  ]);
}

export function raiseToRational(
  base: Value,
  exponent: Fraction,
): Value | undefined {
  if (exponent.d === 1n) return raiseToWhole(base, exponent.valueOf());
  boundedExponent(Number(exponent.n));
  const hasMinusOnTop = base.bottom !== UNIT && sharedSign(base.top) === -1;
  const turned = hasMinusOnTop
    ? {top: negatePolynomial(base.top), bottom: negatePolynomial(base.bottom)}
    : base;
  const raised = onBoth(turned, part => rootOf(part, exponent.abs()));
  return raised && isNegative(exponent) ? divide(UNIT_VALUE, raised) : raised;
}

/** `12^(2n)` is `(2^n)^4 (3^n)^2`, so that every spelling of it agrees. */
function raiseToTerm(
  polynomial: Polynomial,
  {coefficient, powers}: Monomial,
): Value | undefined {
  if (polynomial.length === 0) return fromPolynomial([]);
  const exponent = [{coefficient: ONE, powers}];
  const exponential = (inner: Polynomial, times: Fraction) =>
    raiseBase(
      {
        kind: 'exponential',
        id: `~${idOf(inner)}^${idOf(exponent)}`,
        inner,
        exponent,
      },
      times,
    );
  const grow = ([base, own]: [Base, Fraction]) => {
    const times = own.mul(coefficient);
    if (base.kind !== 'exponential')
      return exponential(raiseBase(base, ONE).top, times);
    const combined = multiplyPolynomials(base.exponent, [
      {coefficient: times, powers},
    ]);
    return raise(fromPolynomial(base.inner), fromPolynomial(combined));
  };

  const {common, rest} = splitCommonFactor(polynomial);
  const term = soleItem(polynomial) ?? common;
  return productOf([
    ...basesOf(term).map(grow),
    isNegative(term.coefficient)
      ? exponential(constant(MINUS_ONE), coefficient)
      : UNIT_VALUE,
    rest.length > 1 ? exponential(rest, coefficient) : UNIT_VALUE,
  ]);
}

/** Nothing, where the power is no real number: `0^0`, `(-4)^(1/2)`. */
export function raise(base: Value, exponent: Value): Value | undefined {
  const terms = asPolynomial(exponent);
  if (!terms) throw new Unreadable('unsupported');
  if (terms.length === 0) return raiseToWhole(base, 0);
  return productOf(
    terms.map(term =>
      term.powers.length === 0
        ? raiseToRational(base, term.coefficient)
        : onBoth(base, part => raiseToTerm(part, term)),
    ),
  );
}
