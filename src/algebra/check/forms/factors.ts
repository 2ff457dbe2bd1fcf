import type Fraction from 'fraction.js';
import type {Expr, NodeOf} from '../../syntax/tree';
import {hasKind, hasSeveralTerms, letters, ungroup} from '../../syntax/walk';
import {
  asRational,
  commonFactor,
  fromRational,
  primeFactors,
  raiseToRational,
  rationalOf,
  valueOf,
} from '../../value';
import {isInteger} from '../../value/rational';
import type {Fault} from './fault';
import {isLowestNumber} from './term';

export const baseOf = (factor: Expr) =>
  factor.kind === 'power' ? ungroup(factor.base) : factor;

export const hasFractionalExponent = (factor: Expr) =>
  factor.kind === 'power' && rationalOf(factor.exponent)?.d !== 1n;

/** Whether anything could come out from under a root or a fractional exponent. */
function canExtract(inner: Expr, index: number): boolean {
  const {coefficient, powers} = commonFactor(valueOf(inner)?.top ?? []);
  return (
    powers.some(({whole}) => whole >= index) ||
    primeFactors(coefficient.n).some(([, count]) => count >= index)
  );
}

export function rootFault(root: NodeOf<'root'>): Fault | undefined {
  const isStillRoot = valueOf(root)?.top.every(({powers}) =>
    powers.some(({part}) => part),
  );
  if (!isStillRoot || canExtract(root.inner, root.index)) {
    return root.index === 2 ? 'squareUnderRoot' : 'cubeUnderRoot';
  }
  const hasFraction =
    hasKind(root.inner, 'quotient') ||
    valueOf(root.inner)?.top.some(({coefficient}) => !isInteger(coefficient));
  return hasFraction ? 'fractionUnderRoot' : undefined;
}

/** `8^(t/3)` has a base that can be worked out, and `3^(n - 1)` does not. */
function growthFault(base: Fraction, exponent: Expr): Fault | undefined {
  const [term, ...others] = valueOf(exponent)?.top ?? [];
  if (!term || others.length > 0 || term.coefficient.equals(1))
    return undefined;
  if (term.coefficient.lt(0)) return 'negativeExponent';
  const worked = raiseToRational(fromRational(base), term.coefficient);
  return worked && asRational(worked) ? 'numberPower' : undefined;
}

function exponentFault(exponent: Fraction): Fault | undefined {
  if (exponent.s < 0n) return 'negativeExponent';
  return exponent.n === 0n || exponent.n === exponent.d
    ? 'needlessExponent'
    : undefined;
}

export function powerFault(power: NodeOf<'power'>): Fault | undefined {
  const base = ungroup(power.base);
  const exponent = rationalOf(power.exponent);
  if (
    base.kind === 'letter' ||
    base.kind === 'abs' ||
    base.kind === 'call' ||
    hasSeveralTerms(base)
  ) {
    return exponent && exponentFault(exponent);
  }
  const number = isLowestNumber(base) && rationalOf(base);
  if (!number) return letters(base).length > 0 ? 'raiseGroup' : 'numberPower';
  if (number.equals(1)) return 'numberPower';
  if (!exponent) return growthFault(number, power.exponent);
  const canWorkOut = rationalOf(power) || canExtract(base, Number(exponent.d));
  return canWorkOut ? 'numberPower' : exponentFault(exponent);
}
