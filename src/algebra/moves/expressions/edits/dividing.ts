import {num, quotient, sum} from '../../../syntax/build';
import type {Expr} from '../../../syntax/tree';
import {hasSeveralTerms, termsOf, ungroup} from '../../../syntax/walk';
import {isInteger, isNegative, ZERO} from '../../../value/rational';
import {isRounding} from '../rounding';
import {allows, isAbout} from '../sites';
import {
  allFactors,
  besides,
  isLetter,
  oppositeOf,
  partsOf,
  partsOfSum,
  reciprocalOf,
  type TermParts,
} from '../terms/parts';
import {over, toTerm, writeSum} from '../terms/write';
import type {Edit, Site} from '../types';
import {refuseReply} from '../words';
import {countingNumberOf} from './fractions';
import {divideNumbers} from './products';

/** `(-4 ± 2)/2` is better split into its two cases than simplified. */
const awaitsCases = (top: TermParts[]) =>
  top.length > 1 &&
  top.some(term => term.isPlusMinus && allFactors(term).length === 0);

/** A fraction with its sign out in front, wherever one sign will do. */
function signedFraction(top: TermParts[], bottom: TermParts[]): Expr {
  if (bottom.every(({coefficient}) => isNegative(coefficient))) {
    return signedFraction(top.map(oppositeOf), bottom.map(oppositeOf));
  }
  const [only] = top;
  if (!only || top.length > 1) return over(writeSum(top), writeSum(bottom));
  const {sign, expr} = toTerm(only);
  return sum([{sign, expr: over(expr, writeSum(bottom))}]);
}

export function reduceFraction(site: Site<'quotient'>): Edit | undefined {
  const {node} = site;
  const top = partsOfSum(node.top);
  const bottom = partsOfSum(node.bottom);
  const numbers = [...top, ...bottom].map(({coefficient}) => coefficient);
  if (node.style !== 'bar' || awaitsCases(top)) return undefined;
  if (numbers.some(({n, d}) => d !== 1n || n === 0n)) return undefined;
  const greatest = numbers.reduce((gcd, number) => gcd.gcd(number), ZERO);
  if (greatest.n === 1n) return undefined;
  if (allows(site, 'evaluate') && divideNumbers(site)) return undefined;
  return {
    id: 'reduce',
    name: 'reduce',
    operand: num(greatest.n),
    mentions: () => ({chip: node, top: node.top, bottom: node.bottom}),
    make(reply) {
      const by = countingNumberOf(reply);
      if (!by || by === 1n) return refuseReply('notAboveOne', {});
      const misfit = numbers.find(({n}) => n % by !== 0n);
      if (misfit) {
        return refuseReply('notFactor', {reply: num(by), whole: num(misfit.n)});
      }
      const dividing = (part: Expr) => quotient(part, num(by), 'obelus');
      const divided = (terms: TermParts[]) =>
        terms.map(term => ({...term, coefficient: term.coefficient.div(by)}));
      const clearsBar = countingNumberOf(node.bottom) === by;
      return {
        work: clearsBar
          ? dividing(node.top)
          : quotient(dividing(node.top), dividing(node.bottom)),
        result: signedFraction(divided(top), divided(bottom)),
      };
    },
  };
}

function piecesOf({node}: Site<'quotient'>): Expr {
  const pieces = termsOf(ungroup(node.top)).map(({sign, expr}) => ({
    sign,
    expr: quotient(ungroup(expr), ungroup(node.bottom)),
  }));
  return sum(pieces);
}

export function splitAnyFraction(site: Site<'quotient'>): Edit | undefined {
  const {top, bottom} = site.node;
  if (!hasSeveralTerms(top) || hasSeveralTerms(bottom)) return undefined;
  const divisor = ungroup(bottom);
  return {
    id: 'split-fraction',
    name: 'splitFraction',
    mentions: () => ({divisor}),
    make: () => ({result: piecesOf(site)}),
  };
}

/** A term among others, unless a factor outside is about to clear its bar. */
function standsAmongTerms({parent}: Site): boolean {
  if (!parent || parent.node.kind !== 'sum') return false;
  const isScaled = parent.parent?.parent?.node.kind === 'product';
  return hasSeveralTerms(parent.node) && !isScaled;
}

/** `(x + 1)/2` is fine as it is: it is split only to some purpose. */
export function splitFraction(site: Site<'quotient'>): Edit | undefined {
  const split = splitAnyFraction(site);
  if (!split || isRounding(site.goal)) return undefined;
  const top = partsOfSum(site.node.top);
  const divisor = partsOf(site.node.bottom);
  const factors = allFactors(divisor);
  if (!factors.every(isLetter) || awaitsCases(top)) return undefined;
  if (factors.length === 0 && divisor.coefficient.abs().equals(1)) {
    return undefined;
  }
  const sharesLetter = top
    .flatMap(allFactors)
    .some(({key}) => factors.some(factor => factor.key === key));
  const dividesEvenly =
    factors.length === 0 &&
    top.every(({coefficient}) => coefficient.divisible(divisor.coefficient));
  if (dividesEvenly && !isAbout(site, 'split-fraction')) {
    const shares = top.map(term => besides(term, reciprocalOf(divisor)));
    return {
      ...split,
      make: () => ({work: piecesOf(site), result: writeSum(shares)}),
    };
  }
  const holdsFraction = top.some(
    term => !isInteger(term.coefficient) || term.bottom.length > 0,
  );
  const needsTerms =
    holdsFraction ||
    ['standard', 'slope-intercept'].includes(site.goal.form) ||
    standsAmongTerms(site);
  return sharesLetter || dividesEvenly || needsTerms ? split : undefined;
}
