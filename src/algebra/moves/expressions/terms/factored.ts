import Fraction from 'fraction.js';
import {num, power} from '../../../syntax/build';
import {hasSeveralTerms, termsOf, ungroup} from '../../../syntax/walk';
import {factorize, polynomialExpr, polynomialOf} from '../../../value';
import {ONE, wholePower} from '../../../value/rational';
import {mergeBases} from './multiply';
import {
  besides,
  partsOf,
  UNIT_TERM,
  type Factor,
  type TermParts,
} from './parts';
import {isPlainTerm} from './write';

/** A multiplied-out sum comes apart into its primes. Any other factor stays. */
function primesOf(whole: Factor): TermParts {
  const {base, exponent} = whole;
  const times = exponent.valueOf();
  const isReady =
    hasSeveralTerms(base) &&
    termsOf(ungroup(base)).every(({expr}) => isPlainTerm(expr));
  const terms = isReady && polynomialOf(base);
  if (
    !terms ||
    terms.length < termsOf(ungroup(base)).length ||
    !Number.isInteger(times) ||
    times < 1
  ) {
    return {...UNIT_TERM, top: [whole]};
  }
  const {coefficient, factors} = factorize(terms);
  return factors
    .map(({factor, count}) =>
      partsOf(power(polynomialExpr(factor), num(count * times))),
    )
    .reduce(besides, {
      ...UNIT_TERM,
      coefficient: wholePower(coefficient, times),
    });
}

/** A term's top and its bottom, each as a product of primes. */
export function factoredLevels({
  coefficient,
  top,
  bottom,
}: TermParts): [TermParts, TermParts] {
  const level = (number: bigint, factors: Factor[]) =>
    mergeBases(
      factors
        .map(primesOf)
        .reduce(besides, {...UNIT_TERM, coefficient: new Fraction(number)}),
    );
  return [
    level(coefficient.s * coefficient.n, top),
    level(coefficient.d, bottom),
  ];
}

/** The least term that the bottom of each of these goes into, as they are written. */
export function commonBottom(terms: TermParts[]): TermParts {
  const highest = new Map<string, Factor>();
  for (const factor of terms.flatMap(({bottom}) => bottom)) {
    if (!highest.get(factor.key)?.exponent.gt(factor.exponent))
      highest.set(factor.key, factor);
  }
  const coefficient = terms.reduce(
    (lcm, term) => lcm.lcm(term.coefficient.d),
    ONE,
  );
  return mergeBases({...UNIT_TERM, coefficient, top: [...highest.values()]});
}
