import {group, negative, num, product, quotient} from '../../../syntax/build';
import {isStacked} from '../../../syntax/precedence';
import type {Expr} from '../../../syntax/tree';
import {letters, ungroup} from '../../../syntax/walk';
import {decimalDigits, fractionExpr} from '../../../value';
import {isInteger, isNegative} from '../../../value/rational';
import {isRounding} from '../rounding';
import {allows, indexOf, withSign} from '../sites';
import {mergeBases} from '../terms/multiply';
import {hasDecimals, isNumber, numberLike, numberOf} from '../terms/numbers';
import {allFactors, partsOf} from '../terms/parts';
import {unworkedTerm} from '../terms/unworked';
import {isWrittenTidily, writeTerm} from '../terms/write';
import type {Change, Edit, Site} from '../types';
import {
  fractionResult,
  multiplyByReciprocal,
  signedTop,
  type WrittenFraction,
  writtenFractions,
} from './fractions';
import {withOneSign} from './sums';

const sizeOf = (expr: Expr) => withOneSign({sign: '+', expr}).expr;

function negativeIf(isBelowZero: boolean, size: Expr): Expr {
  if (!isBelowZero) return size;
  return negative(isStacked(size) ? size : group(size));
}

/** A minus that opens a sum belongs to the first number: `-4 × 6`. Later ones subtract. */
function leadingNumber(site: Site, written: Expr) {
  const takesSign = indexOf(site) === 0;
  return {takesSign, first: takesSign ? withSign(site, written) : written};
}

function multiplyAcross(site: Site, a: WrittenFraction, b: WrittenFraction) {
  const across = (left: bigint, right: bigint) =>
    product([num(left), num(right)], 'cross');
  const size = quotient(across(a.top, b.top), across(a.bottom, b.bottom));
  return {
    work: negativeIf(a.sign !== b.sign, size),
    result: fractionResult(
      site,
      signedTop(a) * signedTop(b),
      a.bottom * b.bottom,
    ),
  };
}

/** `2 × 2 × 2 × 2` is one piece of work, not three. */
function multiplyRepeated({node}: Site<'product'>): Edit | undefined {
  const {coefficient, multipliers} = partsOf(node);
  const isRepeated = multipliers.every(value => multipliers[0]?.equals(value));
  if (!isRepeated) return undefined;
  return {
    id: 'evaluate',
    name: 'multiplyRepeated',
    mentions: () => ({chip: node}),
    make: () => ({work: node, result: numberLike(node, coefficient)}),
  };
}

export function multiplyNumbers(site: Site<'product'>): Edit | undefined {
  const {factors, style} = site.node;
  const [written, second, ...rest] = factors;
  if (!written || !second || !factors.every(isNumber)) return undefined;
  const repeated = rest.length > 0 && multiplyRepeated(site);
  if (repeated) return repeated;

  const {first, takesSign} = leadingNumber(site, written);
  const [a, b] = [first, second].map(numberOf);
  if (!a || !b) return undefined;
  const pair = product([first, second], style);
  const [left, right] =
    writtenFractions([first, second].map(expr => ({sign: '+', expr}))) ?? [];
  const bySizes = () => ({
    work: negativeIf(
      a.s !== b.s,
      product([first, second].map(sizeOf), 'cross'),
    ),
    result: numberLike(pair, a.mul(b)),
  });
  const wholeName = [a, b].some(isNegative) ? 'multiplySigned' : 'multiply';
  return {
    id: 'evaluate',
    name: left ? 'multiplyFractions' : wholeName,
    mentions: () => ({chip: pair}),
    make(): Change {
      const {work, result} =
        left && right ? multiplyAcross(site, left, right) : bySizes();
      return {
        work: product([work, ...rest], style),
        result: product([result, ...rest], style),
        takesSign,
      };
    },
  };
}

export function divideNumbers(site: Site<'quotient'>): Edit | undefined {
  const {top, bottom, style} = site.node;
  const b = numberOf(bottom);
  if (!b?.n || !numberOf(top)) return undefined;
  const {first, takesSign} = leadingNumber(site, top);
  const a = numberOf(first);
  if (!a) return undefined;
  const hasFraction = multiplyByReciprocal(site) !== undefined;
  if (hasFraction && allows(site, 'multiply-reciprocal')) return undefined;

  const value = a.div(b);
  const decimals =
    hasDecimals(site.node) || (style === 'obelus' && !hasFraction);
  if (!isInteger(value) && !hasFraction) {
    // A fraction of whole numbers is reduced, and an endless decimal is rounded.
    if (!decimals) return undefined;
    if (isRounding(site.goal) && !decimalDigits(value)) return undefined;
  }
  return {
    id: 'evaluate',
    name: [a, b].some(isNegative) ? 'divideSigned' : 'divide',
    mentions: () => ({
      chip: leadingNumber(site, quotient(top, bottom, 'obelus')).first,
    }),
    make: () => ({
      work: negativeIf(
        a.s !== b.s,
        quotient(sizeOf(top), sizeOf(bottom), 'obelus'),
      ),
      result: fractionExpr(value, {decimals}),
      takesSign,
    }),
  };
}

/** Gathers a term's numbers and signs at its front: `2(-3x)`, `11/(-2)`. */
export function tidyTerm(site: Site<'product' | 'quotient'>): Edit | undefined {
  const {node, goal} = site;
  if (isNumber(node) || isWrittenTidily(node)) return undefined;
  const term = partsOf(node);
  const factors = allFactors(term);
  if (isRounding(goal) && letters(node).length === 0) return undefined;
  const hasNumbersToJoin =
    term.multipliers.length > 1 ||
    term.divisors.length > 1 ||
    (term.divisors.length > 0 && (term.decimals || node.kind === 'product'));
  const isGrowth = factors.some(({base}) => base.kind === 'power');
  if (isGrowth && !hasNumbersToJoin) return undefined;
  const tidying = node.kind === 'product' ? 'tidyProduct' : 'tidyFraction';
  return {
    id: 'evaluate',
    name: hasNumbersToJoin ? 'multiplyFactors' : tidying,
    mentions: () => ({chip: withSign(site)}),
    make: () => ({
      work: hasNumbersToJoin
        ? unworkedTerm(partsOf(withSign(site)))
        : withSign(site),
      result: ungroup(writeTerm(mergeBases(partsOf(withSign(site))))),
      takesSign: true,
    }),
  };
}
