import {
  negative,
  num,
  plus,
  power,
  product,
  quotient,
  sum,
} from '../../../syntax/build';
import {print} from '../../../syntax/print';
import type {Expr, Term} from '../../../syntax/tree';
import {
  children,
  hasSeveralTerms,
  letters,
  termsOf,
  ungroup,
} from '../../../syntax/walk';
import {isNegative} from '../../../value/rational';
import {toScientific} from '../edits/decimalPoint';
import {reduceFraction} from '../edits/dividing';
import {multiplyByReciprocal, writtenFractions} from '../edits/fractions';
import {allows} from '../sites';
import {dueEdits} from '../survey';
import {afterMinus, numberOf} from '../terms/numbers';
import type {Site, Slip} from '../types';

/** The number at one end of an operation, which a neighbor might be tempted to take. */
function numberAtEnd(expr: Expr, end: 'first' | 'last'): Expr | undefined {
  if (numberOf(expr)) return expr;
  if (letters(expr).length > 0) return undefined;
  const isInline =
    expr.kind === 'product' ||
    (expr.kind === 'quotient' && expr.style === 'obelus') ||
    (expr.kind === 'power' && end === 'first');
  const parts = isInline ? children(expr) : [];
  const part = parts[end === 'first' ? 0 : parts.length - 1];
  return part && numberAtEnd(part, end);
}

const workingOut = (name: Slip['name'], chip: Expr, claim = chip): Slip => ({
  id: 'evaluate',
  name,
  mentions: () => ({chip, claim}),
});

/** `3 + 4` in `3 + 4 × 5`, and `3 + 2` in `10 - 3 + 2`. */
export function addOutOfTurn({node}: Site<'sum'>): Slip | undefined {
  for (const [at, left] of node.terms.entries()) {
    const right = node.terms[at + 1];
    const a = numberAtEnd(left.expr, 'last');
    const b = right && numberAtEnd(right.expr, 'first');
    if (!a || !b || right.sign === '±') continue;
    const sign = at === 0 && a === left.expr ? left.sign : '+';
    const start = sign === '+' ? ungroup(a) : sum([{sign, expr: a}]);
    const pair = plus(start, sum([{...right, expr: b}]));
    if (b !== right.expr) return workingOut('addTooSoon', pair, right.expr);
    if (a !== left.expr) return workingOut('addTooSoon', pair, left.expr);
    if (sign !== left.sign) return workingOut('leaveMinus', pair, a);
  }
  return undefined;
}

/** `3 + 8` in `-3 + 8`, and `6 - 7` in `6 - (-7)`. */
export function dropSign({node}: Site<'sum'>): Slip | undefined {
  const [first, second] = node.terms;
  if (!first || !second || second.sign === '±') return undefined;
  if (!numberOf(first.expr) || !numberOf(second.expr)) return undefined;
  const size = afterMinus(ungroup(second.expr));
  if (size)
    return workingOut(
      'leaveMinus',
      sum([first, {...second, expr: size}]),
      size,
    );
  if (first.sign !== '-') return undefined;
  return workingOut(
    'leaveMinus',
    sum([{...first, sign: '+'}, second]),
    first.expr,
  );
}

/** `4 × 2` in `24 ÷ 4 × 2`, and `2 × 3` in `2(3)²`. */
export function multiplyOutOfTurn({node}: Site<'product'>): Slip | undefined {
  const [left, right] = node.factors;
  const a = left && numberAtEnd(left, 'last');
  const b = right && numberAtEnd(right, 'first');
  if (!a || !b) return undefined;
  const pair = product([a, b].map(ungroup), 'cross');
  // In `3 · 3²`, “work out 3 × 3” could just as well mean the square.
  if (print(right) === print(power(a, num(2)))) return undefined;
  if (right.kind === 'power') return workingOut('multiplyTooSoon', pair, right);
  const followsDivision = left.kind === 'quotient' && a !== left;
  return followsDivision ? workingOut('skipDivision', pair, left) : undefined;
}

export function misreadExponent(site: Site<'power'>): Slip | undefined {
  const {node} = site;
  const exponent = numberOf(node.exponent);
  if (!exponent) return undefined;
  const id = allows(site, 'rewrite-exponent') ? 'rewrite-exponent' : 'evaluate';
  if (exponent.n === 0n)
    return {id, name: 'zeroGivesZero', mentions: () => ({part: node})};
  const size = afterMinus(node.exponent);
  if (size) {
    const misread = negative(power(node.base, size));
    return {
      id,
      name: 'negativeGivesNegative',
      mentions: () => ({part: node, misread}),
    };
  }
  const base = numberOf(node.base);
  if (!base?.n || exponent.equals(1)) return undefined;
  // `2 × 2` happens to be right for `2²`.
  if (base.equals(2) && exponent.equals(2)) return undefined;
  const misread = product([ungroup(node.base), node.exponent], 'cross');
  return workingOut('powerAsProduct', misread, node);
}

export function halveForRoot(site: Site<'root'>): Slip | undefined {
  const {node} = site;
  // A root that is to stay as it is tempts nobody.
  if (dueEdits(site).length === 0) return undefined;
  const value = numberOf(node.inner);
  // Half of 4 happens to be its root.
  if (!value?.gt(4) || !value.divisible(node.index)) return undefined;
  return workingOut(
    'rootAsDivision',
    quotient(node.inner, num(node.index), 'obelus'),
  );
}

export function dropBars({node}: Site<'abs'>): Slip | undefined {
  if (letters(node).length > 0) return undefined;
  const value = numberOf(node.inner);
  if (hasSeveralTerms(node.inner)) return {id: 'evaluate', name: 'barsTooSoon'};
  if (!value?.n) return undefined;
  return {
    id: 'evaluate',
    name: isNegative(value) ? 'dropBars' : 'barsAsOpposite',
  };
}

const areAllFractions = (terms: Term[]) =>
  writtenFractions(terms)?.every(({bottom}) => bottom !== 1n);

export function addAcross({node}: Site<'sum'>): Slip | undefined {
  if (!areAllFractions(node.terms)) return undefined;
  return {id: 'evaluate', name: 'addAcross'};
}

export function crossMultiply({node}: Site<'product'>): Slip | undefined {
  if (!areAllFractions(node.factors.flatMap(termsOf))) return undefined;
  return {id: 'evaluate', name: 'crossMultiply'};
}

export function flipTheFirst(site: Site<'quotient'>): Slip | undefined {
  if (!multiplyByReciprocal(site)) return undefined;
  return {
    id: 'multiply-reciprocal',
    name: 'flipTheFirst',
    mentions: () => ({first: ungroup(site.node.top)}),
  };
}

export function subtractToReduce(site: Site<'quotient'>): Slip | undefined {
  if (!reduceFraction(site)) return undefined;
  return {id: 'reduce', name: 'subtractToReduce'};
}

export function percentWrongWay({node}: Site<'percent'>): Slip {
  return {
    id: 'shift-point',
    name: 'percentOnePlace',
    mentions: () => ({percent: node}),
  };
}

export function pointWrongWay(site: Site): Slip | undefined {
  const usual = toScientific(site);
  if (!usual?.operand) return undefined;
  const name =
    usual.name === 'pointLeft' ? 'pointFartherRight' : 'pointFartherLeft';
  return {id: 'shift-point', name, mentions: usual.mentions};
}
