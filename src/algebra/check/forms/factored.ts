import type {Expr} from '../../syntax/tree';
import {hasSeveralTerms} from '../../syntax/walk';
import {
  canSplit,
  commonFactor,
  polynomialOf,
  splitCommonFactor,
  valueOf,
  type Monomial,
  type Polynomial,
} from '../../value';
import {isInteger} from '../../value/rational';
import {firstFault, type Fault} from './fault';
import {simplifiedFault} from './simplified';
import {writtenTerm} from './term';

const isFractional = ({coefficient, powers}: Monomial) =>
  !isInteger(coefficient) ||
  powers.some(
    ({base, whole, part}) => base.kind !== 'prime' && (whole < 0 || part),
  );

const hasFraction = (terms: Polynomial | undefined) =>
  terms?.some(isFractional) ?? true;

function sumFault(sum: Expr, whole: Expr): Fault | undefined {
  const terms = polynomialOf(sum);
  // Otherwise `6(x + 2.5)` would pass without the common factor being found.
  if (
    hasFraction(terms ?? valueOf(sum)?.top) &&
    !hasFraction(polynomialOf(whole))
  )
    return 'wholeFactors';
  if (simplifiedFault(sum)) return 'tidyFactor';
  if (!terms) return undefined;
  const {coefficient, powers} = commonFactor(terms);
  const sharesNumber = isInteger(coefficient) && coefficient.n !== 1n;
  if (sharesNumber || powers.length > 0) return 'commonFactor';
  return canSplit(
    isInteger(coefficient) ? terms : splitCommonFactor(terms).rest,
  )
    ? 'factorFurther'
    : undefined;
}

function productFault(expr: Expr, whole: Expr): Fault | undefined {
  const {top, bottom} = writtenTerm(expr);
  if (bottom.others.length > 0 && polynomialOf(whole)) return 'wholeFactors';
  return firstFault([...top.others, ...bottom.others], factor => {
    if (factor.kind === 'letter') return undefined;
    if (factor.kind === 'sum') return sumFault(factor, whole);
    const isWholePower =
      factor.kind === 'power' &&
      factor.exponent.kind === 'number' &&
      Number.isInteger(Number(factor.exponent.digits));
    if (isWholePower) return productFault(factor.base, whole);
    return polynomialOf(whole) ? 'wholeFactors' : undefined;
  });
}

export function factoredFault(expr: Expr): Fault | undefined {
  const fault = productFault(expr, expr);
  if (!fault || !hasSeveralTerms(expr)) return fault;
  // A prime polynomial stays a sum, so all that it can need is tidying.
  const terms = fault === 'tidyFactor' && polynomialOf(expr);
  const {common, rest} = splitCommonFactor(terms || []);
  const isPrime =
    terms &&
    common.coefficient.n === 1n &&
    common.powers.length === 0 &&
    !canSplit(rest);
  return isPrime ? simplifiedFault(expr) : 'notFactored';
}
