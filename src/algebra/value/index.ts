export {absolute} from './absolute';
export {
  asPolynomial,
  asRational,
  fromPolynomial,
  fromRational,
  isZero,
  negate,
  subtract,
} from './arithmetic';
export {rootOfTerm} from './factors/binomial';
export {
  commonFactor,
  degreeOf,
  divideExactly,
  divideTerm,
  isPlain,
  lettersIn,
  splitCommonFactor,
} from './coefficients';
export {polynomialOf, rationalOf, valueOf, type Assignment} from './evaluate';
export {canSplit, factorize} from './factors/factorize';
export {exactRoot, primeFactors} from './integers';
export {compareTerms, degreeOfTerm} from './monomial';
export {compareValues, roundedDigits, sameValue, signOf} from './order';
export {raiseToRational} from './powers';
export {decimalDigits, fromDigits} from './rational';
export {
  fractionExpr,
  polynomialExpr,
  termsExpr,
  toExpr,
  type Style,
} from './toExpr';
export type * from './types';
export {expandPlusMinus} from '../syntax/plusMinus';
export {areEquivalent, compareLines} from './solutions/equivalence';
export {solutionsOf, type Interval} from './solutions/intervals';
