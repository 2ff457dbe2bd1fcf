import type Fraction from 'fraction.js';
import {joined, num, power, product} from '../../../syntax/build';
import {hasSeveralTerms, ungroup} from '../../../syntax/walk';
import {fractionExpr} from '../../../value';
import {boundedExponent} from '../../../value/monomial';
import {
  isInteger,
  isNegative,
  isOne,
  ONE,
  wholePower,
} from '../../../value/rational';
import {allows, withSign} from '../sites';
import {mergeBases, repeatedBases} from '../terms/multiply';
import {isNumber, numberOf, rationalRoot} from '../terms/numbers';
import {
  allFactors,
  type Factor,
  factorOf,
  hasNumberPower,
  hasOnlyNumbers,
  isLetter,
  isPositive,
  isRoot,
  partsOf,
  type TermParts,
} from '../terms/parts';
import {unworkedRaising, unworkedTerm} from '../terms/unworked';
import {writeTerm} from '../terms/write';
import type {Edit, Site} from '../types';

export function combinePowers(
  site: Site<'product' | 'quotient'>,
): Edit | undefined {
  if (hasOnlyNumbers(site.node)) return undefined;
  const repeated = repeatedBases(partsOf(site.node));
  if (repeated.every(isRoot)) return undefined;
  // Equal sums side by side are multiplied out instead.
  const hasSums = repeated.some(({base}) => hasSeveralTerms(base));
  if (hasSums && partsOf(site.node).bottom.length === 0) return undefined;
  return {
    id: 'combine-powers',
    name: site.node.kind === 'product' ? 'multiplyPowers' : 'dividePowers',
    mentions: () => ({
      bases: joined(
        'list',
        repeated.map(({base}) => base),
      ),
    }),
    make() {
      const written = partsOf(withSign(site));
      const isScientific = repeated.some(({key}) => key === '10');
      const term = {...written, decimals: written.decimals || isScientific};
      return {
        work: unworkedTerm(term),
        result: ungroup(writeTerm(mergeBases(term))),
        takesSign: true,
      };
    },
  };
}

/** Powers of one number are combined before they are worked out: `10⁵ × 10⁻²`. */
export function combineNumberPowers(
  site: Site<'product' | 'quotient'>,
): Edit | undefined {
  if (!hasNumberPower(site.node)) return undefined;
  const term = partsOf(site.node);
  const factors = allFactors(term);
  const isOfNumber = ({base}: Factor) => isPositive(numberOf(base));
  const isDue =
    factors.length > 1 &&
    factors.every(factor => isLetter(factor) || isOfNumber(factor)) &&
    repeatedBases(term).some(isOfNumber) &&
    (allows(site, 'combine-powers') ||
      factors.some(f => !isInteger(f.exponent)));
  return isDue ? combinePowers(site) : undefined;
}

/** A number's power is worked out only where that is plain multiplication. */
function raiseCoefficient(term: TermParts, exponent: Fraction) {
  const {coefficient} = term;
  const isUnit = coefficient.n === coefficient.d;
  if (isInteger(exponent) && (isUnit || !isNegative(exponent))) {
    const count = boundedExponent(exponent.valueOf());
    return {coefficient: wholePower(coefficient, count), top: [], bottom: []};
  }
  const raised = (whole: bigint) =>
    whole === 1n ? [] : [factorOf(num(whole), exponent)];
  const top = raised(coefficient.s * coefficient.n);
  return {coefficient: ONE, top, bottom: raised(coefficient.d)};
}

function raiseTerm(term: TermParts, by: Fraction): TermParts {
  const number = raiseCoefficient(term, by);
  const raised = (factors: Factor[]) =>
    factors.map(factor => ({...factor, exponent: factor.exponent.mul(by)}));
  return {
    ...term,
    coefficient: number.coefficient,
    top: [...number.top, ...raised(term.top)],
    bottom: [...number.bottom, ...raised(term.bottom)],
  };
}

export function raiseEachFactor({node, goal}: Site<'power'>): Edit | undefined {
  const by = numberOf(node.exponent);
  if (!by?.n || isOne(by) || node.base.kind !== 'group') return undefined;
  const term = partsOf(node.base);
  const [first, ...others] = allFactors(term);
  if (!first) return undefined;
  const isOneFactor =
    others.length === 0 && term.bottom.length === 0 && isOne(term.coefficient);
  if (isOneFactor && isOne(first.exponent)) return undefined;
  // An even root needs what is under it to be positive, and an unknown may not be.
  const mayBeNegative = isNegative(term.coefficient) || goal.task === 'solve';
  if (by.d % 2n === 0n && mayBeNegative) return undefined;
  return {
    id: 'power-rule',
    name: isOneFactor ? 'raisePower' : 'raiseEachFactor',
    mentions: () => ({chip: node, exponent: node.exponent}),
    make: () => ({
      work: unworkedRaising(term, node.exponent),
      result: writeTerm(raiseTerm(term, by)),
    }),
  };
}

/** `(2ˣ)³` as `2^(x·3)`. */
export function raiseLetterExponent({node}: Site<'power'>): Edit | undefined {
  const inner = ungroup(node.base);
  if (inner.kind !== 'power') return undefined;
  if (numberOf(inner.exponent) && numberOf(node.exponent)) return undefined;
  const exponent = product([inner.exponent, node.exponent], 'dot');
  return {
    id: 'power-rule',
    name: 'raisePower',
    mentions: () => ({chip: node, exponent: node.exponent}),
    make: () => ({result: power(inner.base, exponent)}),
  };
}

/** `8^(t/3)` as `(8^(1/3))ᵗ`, which shows the growth factor for one step of `t`. */
export function splitExponent(site: Site<'power'>): Edit | undefined {
  const {node} = site;
  const base = !isNumber(node.exponent) && numberOf(node.base);
  if (!base || !isPositive(base) || !allows(site, 'power-rule'))
    return undefined;
  const exponent = partsOf(node.exponent);
  const {coefficient} = exponent;
  const factors = allFactors(exponent);
  if (factors.length === 0 || !factors.every(isLetter)) return undefined;
  if (isOne(coefficient) || !rationalRoot(base, Number(coefficient.d))) {
    return undefined;
  }
  const rest = writeTerm({...exponent, coefficient: ONE});
  return {
    id: 'power-rule',
    name: 'splitExponent',
    mentions: () => ({chip: node, exponent: node.exponent, rest}),
    make: () => ({
      result: power(power(node.base, fractionExpr(coefficient)), rest),
    }),
  };
}
