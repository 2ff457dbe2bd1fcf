import {
  MOST_PLACES_SHOWN,
  MOST_REPEATED_FACTORS,
} from '../../../../config/solver';
import {
  BLANK,
  num,
  power,
  product,
  quotient,
  root,
} from '../../../syntax/build';
import type {Expr} from '../../../syntax/tree';
import {
  hasLetters,
  hasSeveralTerms,
  isDigits,
  ungroup,
} from '../../../syntax/walk';
import {rationalOf} from '../../../value';
import {isInteger, isNegative, tenTo} from '../../../value/rational';
import {isRounding} from '../rounding';
import {allows, isAbout} from '../sites';
import {
  isWholeNumber,
  numberLike,
  numberOf,
  rationalRoot,
} from '../terms/numbers';
import type {Edit, Site} from '../types';

/** A power as its factors, if they are few enough to write out. */
function repeatedFactors({node}: Site<'power'>): Expr | undefined {
  const {base, exponent} = node;
  const count = isWholeNumber(exponent) ? Number(numberOf(exponent)) : 0;
  if (count < 2 || count > MOST_REPEATED_FACTORS) return undefined;
  const factors = Array.from({length: count}, () => base);
  if (base.kind === 'group') return product(factors);
  return product(factors, base.kind === 'number' ? 'cross' : 'dot');
}

export function raiseNumber(site: Site<'power'>): Edit | undefined {
  const {node} = site;
  const exponent = numberOf(node.exponent);
  if (!exponent || !numberOf(node.base)) return undefined;
  const isCount = isWholeNumber(node.exponent) && exponent.n > 0n;
  if (!isCount && allows(site, 'rewrite-exponent')) return undefined;
  const value = rationalOf(node);
  if (!value) return undefined;
  // A very long decimal is left for rounding, as it would be left in a calculator.
  if (isRounding(site.goal) && tenTo(MOST_PLACES_SHOWN) % value.d !== 0n)
    return undefined;
  return {
    id: 'evaluate',
    name: isCount ? 'raiseNumber' : 'raiseToAny',
    mentions: () => ({chip: node, base: ungroup(node.base)}),
    make: () => ({
      work: repeatedFactors(site) ?? node,
      result: numberLike(node.base, value),
    }),
  };
}

export function writeOutAnyPower(site: Site<'power'>): Edit | undefined {
  const result = repeatedFactors(site);
  if (!result) return undefined;
  return {
    id: 'rewrite-exponent',
    name: 'writeOutPower',
    mentions: () => ({chip: site.node, base: ungroup(site.node.base)}),
    make: () => ({result}),
  };
}

/** Worth a step while the meaning of an exponent is the whole problem. */
export function writeOutPower(site: Site<'power'>): Edit | undefined {
  const isFirstMeeting =
    isAbout(site, 'rewrite-exponent') && !allows(site, 'power-rule');
  const isLesson = isFirstMeeting && !site.parent && numberOf(site.node.base);
  return isLesson ? writeOutAnyPower(site) : undefined;
}

/** `(x + 1)³` as `(x + 1)(x + 1)²`, which is within reach of distributing. */
export function peelFactor({node}: Site<'power'>): Edit | undefined {
  const {base, exponent} = node;
  const count = isWholeNumber(exponent) && numberOf(exponent)?.n;
  if (!count || count < 3n || !hasSeveralTerms(base)) return undefined;
  return {
    id: 'rewrite-exponent',
    name: 'peelFactor',
    mentions: () => ({base}),
    make: () => ({result: product([base, power(base, num(count - 1n))])}),
  };
}

export function zeroOrFirstPower({node}: Site<'power'>): Edit | undefined {
  const isZero = numberOf(node.exponent)?.n === 0n;
  const isFirst = isDigits(node.exponent, '1') && !numberOf(node.base);
  if (!isZero && !isFirst) return undefined;
  const base = ungroup(node.base);
  return {
    id: 'rewrite-exponent',
    name: isZero ? 'zeroExponent' : 'firstPower',
    mentions: () => ({chip: node}),
    make: () =>
      isZero
        ? {work: quotient(base, base), result: num(1)}
        : {work: node, result: base},
  };
}

export function powerOfOne({node}: Site<'power'>): Edit | undefined {
  if (!isDigits(ungroup(node.base), '1') || !hasLetters(node.exponent))
    return undefined;
  return {
    id: 'evaluate',
    name: 'powerOfOne',
    mentions: () => ({chip: node}),
    make: () => ({work: node, result: num(1)}),
  };
}

/** A number to a fractional power, as a root where there is a sign for one. */
export function fractionalExponent({node}: Site<'power'>): Edit | undefined {
  const exponent = numberOf(node.exponent);
  const value = numberOf(node.base);
  if (!value || !exponent || isInteger(exponent) || isNegative(exponent)) {
    return undefined;
  }
  const index = Number(exponent.d);
  const raised = (base: Expr) =>
    exponent.n === 1n ? base : power(base, num(exponent.n));
  const mentions = () => ({chip: node, base: ungroup(node.base)});
  if (index === 2 || index === 3) {
    const result = raised(root(ungroup(node.base), index));
    return {
      id: 'rewrite-exponent',
      name: 'exponentAsRoot',
      mentions,
      make: () => ({result}),
    };
  }
  const exact = rationalRoot(value, index);
  if (!exact) return undefined;
  const side = numberLike(node.base, exact);
  return {
    id: 'rewrite-exponent',
    name: 'higherRoot',
    mentions,
    make: () => ({
      work: power(
        power(exponent.n === 1n ? BLANK : side, num(index)),
        node.exponent,
      ),
      result: raised(side),
    }),
  };
}
