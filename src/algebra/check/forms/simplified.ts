import {product, sum} from '../../syntax/build';
import type {Expr, Line} from '../../syntax/tree';
import {letters, someNode, termsOf, ungroup} from '../../syntax/walk';
import {
  asPolynomial,
  commonFactor,
  compareTerms,
  degreeOf,
  divideExactly,
  factorize,
  fromDigits,
  fromPolynomial,
  isPlain,
  rationalOf,
  sameValue,
  valueOf,
  type Monomial,
  type Value,
} from '../../value';
import {isLongSum, powerFault, rootFault} from './factors';
import {firstFault, type Fault} from './fault';
import {
  coefficientFault,
  isNumberOnly,
  writtenTerm,
  type WrittenTerm,
} from './term';

const baseOf = (factor: Expr) =>
  factor.kind === 'power' ? ungroup(factor.base) : factor;

const hasFractionalExponent = (factor: Expr) =>
  factor.kind === 'power' && rationalOf(factor.exponent)?.d !== 1n;

/** A sum, or a whole power of one. */
const canExpand = (factor: Expr) =>
  isLongSum(baseOf(factor)) && !hasFractionalExponent(factor);

function somePair<Item>(
  items: readonly Item[],
  test: (a: Item, b: Item) => boolean,
): boolean {
  return items.some((a, index) =>
    items.some((b, other) => other > index && test(a, b)),
  );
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
    case 'call':
      return letters(factor).length > 0
        ? simplifiedFault(factor.inner)
        : 'workOut';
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

/** What is left to divide in a fraction with a sum above or below the bar. */
function cancelingFault(term: WrittenTerm): Fault | undefined {
  const [top = [], bottom = []] = [term.top, term.bottom].map(
    ({numbers, others}) => {
      const factors = numbers.map((digits): Expr => ({kind: 'number', digits}));
      return valueOf(product([...factors, ...others]))?.top;
    },
  );
  const shared = commonFactor([...top, ...bottom]);
  if (shared.powers.length > 0 || shared.coefficient.n !== 1n) return 'reduce';
  if (!isPlain(top) || !isPlain(bottom) || degreeOf(bottom) === 0)
    return undefined;
  if (bottom.length === 1) {
    const outgrows = (above: Monomial) =>
      degreeOf([above]) > degreeOf(bottom) && divideExactly([above], bottom);
    return top.some(outgrows) ? 'divideEachTerm' : undefined;
  }
  const {factors} = factorize(bottom);
  return factors.some(({factor}) => divideExactly(top, factor))
    ? 'reduce'
    : undefined;
}

/** A sum may be a whole top, or any factor of a fraction whose bottom has one. */
function groupedSumFault(term: WrittenTerm): Fault | undefined {
  const {top, bottom} = term;
  const sums = [...top.others, ...bottom.others].filter(canExpand);
  if (sums.length === 0) return undefined;
  const isFraction = bottom.numbers.length + bottom.others.length > 0;
  const isWholeTop =
    top.numbers.length + top.others.length === 1 &&
    top.others[0]?.kind === 'sum';
  if (!bottom.others.some(canExpand) && !(isFraction && isWholeTop))
    return 'expand';

  const inner = sums
    .flatMap(each => termsOf(baseOf(each)))
    .map(({expr}) => writtenTerm(expr));
  if (
    inner.some(
      each => each.bottom.numbers.length + each.bottom.others.length > 0,
    )
  ) {
    return 'fractionInFraction';
  }
  if (
    inner.some(each =>
      each.top.numbers.some(digits => fromDigits(digits).d !== 1n),
    )
  ) {
    return 'decimalInFraction';
  }
  return cancelingFault(term);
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

function termFault(expr: Expr): Fault | undefined {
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
    groupedSumFault(term) ??
    coefficientFault(term);
  if (fault) return fault;

  if (
    term.bottom.others.some(factor =>
      someNode(factor, node => node.kind === 'root'),
    )
  ) {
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

/** Each term of a sum, with its own sign. */
export const signedTerms = (expr: Expr) =>
  termsOf(ungroup(expr)).map(term => sum([term]));

export function simplifiedFault(expr: Expr): Fault | undefined {
  if (expr.kind === 'number' || expr.kind === 'letter') return undefined;
  const terms = signedTerms(expr);
  const fault = firstFault(terms, termFault);
  if (fault || terms.length === 1) return fault;
  const values = termsOf(ungroup(expr)).flatMap(
    term => valueOf(term.expr) ?? [],
  );
  if (values.some(({top}) => top.length === 0)) return 'zeroTerm';
  if (!somePair(values, canCombine)) return undefined;
  return letters(expr).length === 0 && rationalOf(expr)
    ? 'workOut'
    : 'likeTerms';
}
