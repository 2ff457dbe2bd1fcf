import {compareTerms} from './monomial';
import {
  multiplyPolynomials,
  raisePolynomial,
  subtractPolynomials,
} from './polynomial';
import {HALF} from './rational';
import type {Base, Monomial, Polynomial} from './types';

/** A sum seen as `plain + rooted`, where `rooted` is `factor` times one square root. */
export interface RootSplit {
  plain: Polynomial;
  rooted: Polynomial;
  factor: Polynomial;
}

/**
 * Splits a sum around its outermost root, if that is a square root. An absolute
 * value counts as one, being the root of a square.
 */
export function splitAtRoot(
  polynomial: Polynomial,
  isWanted: (base: Base) => boolean = () => true,
): RootSplit | undefined {
  const roots = polynomial
    .flatMap(term => term.powers)
    .filter(({base, part}) => (part || base.kind === 'abs') && isWanted(base));
  // A root that holds another has the longer id.
  const id = roots.sort((a, b) => b.base.id.length - a.base.id.length)[0]?.base
    .id;
  const chosen = roots.filter(({base}) => base.id === id);
  if (!id || chosen.some(({part}) => part && !part.equals(HALF)))
    return undefined;

  const hasRoot = (term: Monomial) =>
    term.powers.some(power => chosen.includes(power));
  const withoutRoot = ({coefficient, powers}: Monomial) => ({
    coefficient,
    powers: powers.flatMap(power => {
      if (power.base.id !== id) return [power];
      return power.part && power.whole !== 0
        ? [{...power, part: undefined}]
        : [];
    }),
  });
  const rooted = polynomial.filter(hasRoot);
  return {
    plain: polynomial.filter(term => !hasRoot(term)),
    rooted,
    factor: rooted.map(withoutRoot).sort(compareTerms),
  };
}

/** The sum times its conjugate, which is free of that root. */
export function normOf({plain, rooted}: RootSplit): Polynomial {
  return subtractPolynomials(
    raisePolynomial(plain, 2),
    raisePolynomial(rooted, 2),
  );
}

export function timesConjugate(
  polynomial: Polynomial,
  {plain, rooted}: RootSplit,
): Polynomial {
  return multiplyPolynomials(polynomial, subtractPolynomials(plain, rooted));
}
