import Fraction from 'fraction.js';
import {
  negative,
  num,
  plus,
  product,
  quotient,
  sum,
} from '../../../syntax/build';
import type {Expr, Line, Sign, Term} from '../../../syntax/tree';
import {isExpr, ungroup} from '../../../syntax/walk';
import {fractionExpr, rationalOf} from '../../../value';
import {isInteger, isNegative, ONE} from '../../../value/rational';
import {allows} from '../sites';
import {
  afterMinus,
  hasDecimals,
  numberOf,
  numberOfTerm,
} from '../terms/numbers';
import {partsOf, reciprocalOf} from '../terms/parts';
import {isPlainTerm, writeTerm} from '../terms/write';
import type {Edit, Site} from '../types';
import {refuseReply} from '../words';

/** A number as it stands, not reduced. A whole number is over 1. */
export interface WrittenFraction {
  sign: Sign;
  top: bigint;
  bottom: bigint;
}

function bottomOf(written: Expr): bigint {
  const expr = ungroup(written);
  const size = afterMinus(expr);
  if (size) return bottomOf(size);
  return (expr.kind === 'quotient' && numberOf(expr.bottom)?.n) || 1n;
}

/** The terms as fractions, if all are numbers, some is a fraction and none a decimal. */
export function writtenFractions(terms: Term[]): WrittenFraction[] | undefined {
  if (terms.every(({expr}) => bottomOf(expr) === 1n)) return undefined;
  const fractions: WrittenFraction[] = [];
  for (const term of terms) {
    const value = numberOfTerm(term);
    if (!value || hasDecimals(term.expr)) return undefined;
    const bottom = bottomOf(term.expr);
    const top = (value.n * bottom) / value.d;
    fractions.push({sign: isNegative(value) ? '-' : '+', top, bottom});
  }
  return fractions.length > 1 ? fractions : undefined;
}

export const signedTop = ({sign, top}: WrittenFraction) =>
  sign === '-' ? -top : top;

const shareBottom = (fractions: WrittenFraction[]) =>
  fractions.every(({bottom}) => bottom === fractions[0]?.bottom);

/** Left unreduced where reducing is one of the climber's own moves. */
export function fractionResult(site: Site, top: bigint, bottom: bigint): Expr {
  if (top % bottom === 0n || !allows(site, 'reduce')) {
    return fractionExpr(new Fraction(top, bottom));
  }
  if (top < 0n) return negative(fractionResult(site, -top, bottom));
  return quotient(num(top), num(bottom));
}

/** What the climber typed, if it is a whole number above zero. */
export function countingNumberOf(reply: Line | undefined): bigint | undefined {
  const value = reply && isExpr(reply) ? rationalOf(reply) : undefined;
  return value?.d === 1n && value.gt(0) ? value.n : undefined;
}

export function addNumerators(site: Site<'sum'>): Edit | undefined {
  const fractions = writtenFractions(site.node.terms);
  if (!fractions?.[0] || !shareBottom(fractions)) return undefined;
  const {bottom} = fractions[0];
  return {
    id: 'evaluate',
    name: 'addNumerators',
    mentions: () => ({chip: site.node}),
    make() {
      const tops = fractions.map(({sign, top}) => ({sign, expr: num(top)}));
      const total = fractions.map(signedTop).reduce((a, b) => a + b);
      return {
        work: quotient(sum(tops), num(bottom)),
        result: fractionResult(site, total, bottom),
      };
    },
  };
}

function scaledTo(common: bigint, {sign, top, bottom}: WrittenFraction) {
  const by = common / bottom;
  const scaled = (part: bigint) =>
    by === 1n ? num(part) : product([num(part), num(by)], 'cross');
  return {
    work: {sign, expr: quotient(scaled(top), scaled(bottom))},
    result: {sign, expr: quotient(num(top * by), num(common))},
  };
}

export function commonDenominator({node}: Site<'sum'>): Edit | undefined {
  const fractions = writtenFractions(node.terms);
  if (!fractions || shareBottom(fractions)) return undefined;
  const least = fractions.reduce((lcm, {bottom}) => lcm.lcm(bottom), ONE);
  return {
    id: 'common-denominator',
    name: 'commonDenominator',
    operand: num(least.n),
    make(reply) {
      const common = countingNumberOf(reply);
      if (!common) return refuseReply('notCounting', {});
      const misfit = fractions.find(({bottom}) => common % bottom !== 0n);
      if (misfit) {
        const bottom = num(misfit.bottom);
        return refuseReply('notMultiple', {reply: num(common), bottom});
      }
      const terms = fractions.map(fraction => scaledTo(common, fraction));
      return {
        work: sum(terms.map(({work}) => work)),
        result: sum(terms.map(({result}) => result)),
      };
    },
  };
}

function isFractional(expr: Expr): boolean {
  if (isPlainTerm(expr)) return false;
  const {coefficient, bottom, decimals} = partsOf(expr);
  return bottom.length > 0 || (!isInteger(coefficient) && !decimals);
}

export function multiplyByReciprocal({
  node,
}: Site<'quotient'>): Edit | undefined {
  const {top, bottom} = node;
  if (!isFractional(top) && !isFractional(bottom)) return undefined;
  const divisor = partsOf(bottom);
  if (divisor.coefficient.n === 0n) return undefined;
  return {
    id: 'multiply-reciprocal',
    name: 'multiplyByReciprocal',
    mentions: () => ({divisor: ungroup(bottom)}),
    make() {
      const style = numberOf(top) && numberOf(bottom) ? 'cross' : 'dot';
      return {result: product([top, writeTerm(reciprocalOf(divisor))], style)};
    },
  };
}

export function unmixNumber({node}: Site<'mixed'>): Edit {
  const {whole, top, bottom} = node;
  return {
    id: 'evaluate',
    name: 'unmixNumber',
    mentions: () => ({chip: node}),
    make() {
      const wholePieces = product([num(whole), num(bottom)], 'cross');
      const pieces = BigInt(whole) * BigInt(bottom) + BigInt(top);
      return {
        work: quotient(plus(wholePieces, num(top)), num(bottom)),
        result: quotient(num(pieces), num(bottom)),
      };
    },
  };
}
