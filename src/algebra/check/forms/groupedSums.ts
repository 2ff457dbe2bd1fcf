import {product} from '../../syntax/build';
import type {Expr} from '../../syntax/tree';
import {hasSeveralTerms, termsOf} from '../../syntax/walk';
import {
  commonFactor,
  degreeOf,
  divideExactly,
  factorize,
  fromDigits,
  isPlain,
  valueOf,
  type Monomial,
} from '../../value';
import {isInteger} from '../../value/rational';
import {baseOf, hasFractionalExponent} from './factors';
import type {Fault} from './fault';
import {writtenTerm, type WrittenTerm} from './term';

/** A sum, or a whole power of one. */
const canExpand = (factor: Expr) =>
  hasSeveralTerms(baseOf(factor)) && !hasFractionalExponent(factor);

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
export function groupedSumFault(
  term: WrittenTerm,
  factors: Expr[],
): Fault | undefined {
  const {top, bottom} = term;
  const sums = factors.filter(canExpand);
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
      each.top.numbers.some(digits => !isInteger(fromDigits(digits))),
    )
  ) {
    return 'decimalInFraction';
  }
  return cancelingFault(term);
}
