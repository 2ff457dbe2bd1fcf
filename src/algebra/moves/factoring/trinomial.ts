import type Fraction from 'fraction.js';
import {
  compareTerms,
  degreeOfTerm,
  rootOfTerm,
  type Monomial,
} from '../../value';
import {mergePowers} from '../../value/monomial';
import {ONE, ZERO} from '../../value/rational';

/** Terms that step down evenly, as in `x² + 5x + 6`, `x⁴ - x² - 20` or `x² + 3xy + 2y²`. */
export interface Trinomial {
  first: Monomial;
  /** Its coefficient is zero where it is missing, as in `x² - 9`. */
  middle: Monomial;
  last: Monomial;
}

/** The letters whose square is a term's letters. */
export const rootOfLetters = ({powers}: Pick<Monomial, 'powers'>) =>
  rootOfTerm({coefficient: ONE, powers}, 2);

function around([a, b]: Monomial[], written?: Monomial): Trinomial | undefined {
  if (!a || !b || compareTerms(a, b) === 0) return undefined;
  const halfway = rootOfLetters({powers: mergePowers(a.powers, b.powers)});
  if (!halfway || (written && compareTerms(written, halfway) !== 0))
    return undefined;
  const [first, last] = degreeOfTerm(b) > degreeOfTerm(a) ? [b, a] : [a, b];
  return {first, middle: written ?? {...halfway, coefficient: ZERO}, last};
}

export function asTrinomial(terms: Monomial[]): Trinomial | undefined {
  if (terms.length === 2) return around(terms);
  if (terms.length !== 3) return undefined;
  for (const middle of terms) {
    const found = around(
      terms.filter(term => term !== middle),
      middle,
    );
    if (found) return found;
  }
  return undefined;
}

export const pairProduct = ({first, last}: Trinomial) =>
  first.coefficient.mul(last.coefficient);

/** The two numbers that multiply to `ac` and add to `b`, the smaller in size first. */
export function findPair(trinomial: Trinomial): Fraction[] | undefined {
  const total = trinomial.middle.coefficient;
  const square = total.mul(total).sub(pairProduct(trinomial).mul(4));
  const gap =
    square.n === 0n
      ? ZERO
      : rootOfTerm({coefficient: square, powers: []}, 2)?.coefficient;
  if (!gap) return undefined;
  return [total.sub(gap).div(2), total.add(gap).div(2)].sort((a, b) =>
    a.abs().compare(b.abs()),
  );
}
