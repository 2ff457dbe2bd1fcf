import {signedTerms} from '../../syntax/build';
import type {Expr, Line} from '../../syntax/tree';
import {
  hasKind,
  hasLetters,
  hasSeveralTerms,
  letters,
  someNode,
  termsOf,
  ungroup,
} from '../../syntax/walk';
import {
  asPolynomial,
  compareTerms,
  fromPolynomial,
  isZero,
  rationalOf,
  sameValue,
  valueOf,
  type Value,
} from '../../value';
import {baseOf, hasFractionalExponent, powerFault, rootFault} from './factors';
import {firstFault, type Fault} from './fault';
import {groupedSumFault} from './groupedSums';
import {
  coefficientFault,
  isNumberOnly,
  writtenTerm,
  type WrittenTerm,
} from './term';

function somePair<Item>(
  items: readonly Item[],
  test: (a: Item, b: Item) => boolean,
): boolean {
  return (
    items.length > 1 &&
    items.some((a, index) =>
      items.some((b, other) => other > index && test(a, b)),
    )
  );
}

/** Books leave `|2x|` and `|3 - x|` as they are, but not `|-2x|`. */
function barsFault(inner: Expr): Fault | undefined {
  const hasMinus = writtenTerm(inner).minuses > 0;
  return simplifiedFault(inner) ?? (hasMinus ? 'minusInBars' : undefined);
}

function factorFault(factor: Expr): Fault | undefined {
  switch (factor.kind) {
    case 'sum':
      return simplifiedFault(factor);
    case 'root':
      return simplifiedFault(factor.inner) ?? rootFault(factor);
    case 'power':
      if (simplifiedFault(factor.exponent)) return 'exponentWork';
      return powerFault(factor) ?? simplifiedFault(factor.base);
    case 'abs':
      return hasLetters(factor) ? barsFault(factor.inner) : 'workOut';
    case 'call':
      return hasLetters(factor) ? simplifiedFault(factor.inner) : 'workOut';
    case 'letter':
      return undefined;
    default:
      return 'workOut';
  }
}

function haveOneBase(a: Expr, b: Expr): boolean {
  const [mine, theirs] = [baseOf(a), baseOf(b)];
  if (mine.kind === 'letter' && theirs.kind === 'letter')
    return mine.name === theirs.name;
  if (a.kind === 'root' || b.kind === 'root') {
    const shareLetter = letters(a).some(name => letters(b).includes(name));
    return shareLetter && [a, b].some(hasFractionalExponent);
  }
  const [first, second] = [valueOf(mine), valueOf(theirs)];
  return (
    first !== undefined && second !== undefined && sameValue(first, second)
  );
}

function hasNeedlessOne({top, bottom}: WrittenTerm): boolean {
  return (
    Number(top.numbers[0]) === 1 &&
    top.others.length > 0 &&
    bottom.numbers.length === 0
  );
}

/** The `(8)` of `-(8)`. */
const isEnclosedNumber = (node: Line) =>
  node.kind === 'group' && node.inner.kind === 'number';

export function termFault(expr: Expr): Fault | undefined {
  if (expr.kind === 'number' || expr.kind === 'letter') return undefined;
  const term = writtenTerm(expr);
  if (isNumberOnly(term)) {
    return (
      coefficientFault(term) ??
      (term.minuses > 0 && someNode(expr, isEnclosedNumber)
        ? 'parentheses'
        : undefined)
    );
  }
  if (term.top.numbers.some(digits => Number(digits) === 0)) return 'zeroTerm';
  const factors = [...term.top.others, ...term.bottom.others];
  const fault =
    firstFault(factors, factorFault) ??
    groupedSumFault(term, factors) ??
    coefficientFault(term);
  if (fault) return fault;

  if (term.bottom.others.some(factor => hasKind(factor, 'root'))) {
    return 'rootInBottom';
  }
  if (
    somePair(
      factors,
      (a, b) => a.kind === 'root' && b.kind === 'root' && a.index === b.index,
    )
  ) {
    return 'severalRoots';
  }
  if (somePair(factors, haveOneBase)) return 'repeatedBase';
  if (factors.length > 1 && !hasLetters(expr) && rationalOf(expr))
    return 'workOut';
  return hasNeedlessOne(term) ? 'timesOne' : undefined;
}

function canCombine(a: Value, b: Value): boolean {
  const [mine, theirs] = [asPolynomial(a), asPolynomial(b)];
  if (!mine || !theirs)
    return sameValue(fromPolynomial(a.bottom), fromPolynomial(b.bottom));
  return mine.some(term =>
    theirs.some(other => compareTerms(term, other) === 0),
  );
}

/** The value of each term, without the sign before it. */
export function termSizes(expr: Expr): Value[] {
  return termsOf(ungroup(expr))
    .map(term => valueOf(term.expr))
    .filter(size => size !== undefined);
}

/** What is left to add up, among terms that are each simplified. */
export function combiningFault(expr: Expr, sizes: Value[]): Fault | undefined {
  if (!hasSeveralTerms(expr)) return undefined;
  if (sizes.some(isZero)) return 'zeroTerm';
  if (!somePair(sizes, canCombine)) return undefined;
  return !hasLetters(expr) && rationalOf(expr) ? 'workOut' : 'likeTerms';
}

export function simplifiedFault(expr: Expr): Fault | undefined {
  if (!hasSeveralTerms(expr)) return termFault(ungroup(expr));
  return (
    firstFault(signedTerms(expr), termFault) ??
    combiningFault(expr, termSizes(expr))
  );
}
