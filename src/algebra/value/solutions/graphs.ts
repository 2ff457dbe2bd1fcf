import {sameSet} from '../../../utils/lists';
import {mirror, type Link} from '../../syntax/relations';
import {steadySign} from '../absolute';
import {fromPolynomial, isZero, multiply} from '../arithmetic';
import {isNumericBase, isPlain, lettersBelow, lettersIn} from '../coefficients';
import {normOf, splitAtRoot} from '../conjugate';
import {factorize} from '../factors/factorize';
import {compareTerms} from '../monomial';
import {signOf} from '../order';
import {multiplyPolynomials, samePolynomial, UNIT} from '../polynomial';
import type {Monomial, Polynomial, Value} from '../types';
import {differenceOf, isEquality, truthOf, type Cases} from './cases';
import {zerosOf} from './zeros';

// Statements whose solutions cannot be listed are compared by what defines them.

function keepPowers(term: Monomial, areNumeric: boolean): Monomial {
  const powers = term.powers.filter(
    ({base}) => isNumericBase(base) === areNumeric,
  );
  return {coefficient: term.coefficient, powers};
}

/** The sign of the number that turns one into the other, or 0 if no number does. */
function signOfRatio(a: Polynomial, b: Polynomial): number {
  if (!a[0]) return 0;
  const lead = keepPowers(a[0], false);
  const numberOnLead = (terms: Polynomial) =>
    terms
      .filter(term => compareTerms(keepPowers(term, false), lead) === 0)
      .map(term => keepPowers(term, true));
  const [mine, theirs] = [numberOnLead(a), numberOnLead(b)];
  if (
    !samePolynomial(
      multiplyPolynomials(a, theirs),
      multiplyPolynomials(b, mine),
    )
  )
    return 0;
  return signOf(fromPolynomial(multiplyPolynomials(mine, theirs))) ?? 0;
}

function isNeverZero(factor: Polynomial): boolean {
  const hasConstant = factor.some(({powers}) => powers.length === 0);
  if (hasConstant && steadySign(factor)) return true;
  return zerosOf(factor, lettersIn(factor)[0] ?? '')?.length === 0;
}

const clearedTop = ({top}: Value) =>
  multiplyPolynomials(lettersBelow(top), top);

/** The prime factors that can make a value zero. */
function vanishingFactors(value: Value): Polynomial[] {
  const top = clearedTop(value);
  const split = splitAtRoot(top, base => base.kind === 'abs');
  // Squaring both sides adds no solution where neither can be negative.
  if (
    split &&
    (steadySign(split.plain) ?? 0) * (steadySign(split.rooted) ?? 0) < 0
  ) {
    return vanishingFactors(fromPolynomial(normOf(split)));
  }
  if (!isPlain(top) || !isPlain(value.bottom)) return [top];
  const below = factorize(value.bottom).factors;
  const isCanceled = (factor: Polynomial, count: number) =>
    below.some(
      other => other.count >= count && samePolynomial(other.factor, factor),
    );
  return factorize(top)
    .factors.filter(
      ({factor, count}) => !isCanceled(factor, count) && !isNeverZero(factor),
    )
    .map(({factor}) => factor);
}

/** What is zero wherever any of the equations holds. */
function productOfDifferences(equations: Link[]): Value {
  return equations
    .flatMap(link => differenceOf(link) ?? [])
    .reduce(multiply, fromPolynomial(UNIT));
}

/** A formula may divide by a letter, as school allows: `d = rt` is `t = d/r`. */
function sameCurve(a: Link[], b: Link[]): boolean {
  const [mine, theirs] = [productOfDifferences(a), productOfDifferences(b)];
  if (isZero(mine) || isZero(theirs)) return isZero(mine) && isZero(theirs);
  const isMultiple = (p: Polynomial, q: Polynomial) => signOfRatio(p, q) !== 0;
  return (
    isMultiple(clearedTop(mine), clearedTop(theirs)) ||
    sameSet(vanishingFactors(mine), vanishingFactors(theirs), isMultiple)
  );
}

function sameLink(a: Link, b: Link): boolean {
  if ((isEquality(a) && isEquality(b)) || (a.sign === '≠' && b.sign === '≠'))
    return sameCurve([a], [b]);
  const [mine, theirs] = [differenceOf(a), differenceOf(b)];
  if (!mine || !theirs) return false;
  const ratio = signOfRatio(
    multiplyPolynomials(mine.top, theirs.bottom),
    multiplyPolynomials(theirs.top, mine.bottom),
  );
  return ratio !== 0 && a.sign === (ratio > 0 ? b.sign : mirror(b.sign));
}

/** Leaves out the links that are always true, and the cases that never are. */
function withoutSettledLinks(cases: Cases): Cases {
  const open = cases
    .filter(links => links.every(link => truthOf(link) !== false))
    .map(links => links.filter(link => !truthOf(link)));
  return open.some(links => links.length === 0) ? [[]] : open;
}

export function sameGraph(a: Cases, b: Cases): boolean {
  const isCurve = (cases: Cases) =>
    cases.every(links => links.length === 1 && links.every(isEquality));
  if (isCurve(a) && isCurve(b)) return sameCurve(a.flat(), b.flat());
  return sameSet(
    withoutSettledLinks(a),
    withoutSettledLinks(b),
    (mine, theirs) => sameSet(mine, theirs, sameLink),
  );
}
