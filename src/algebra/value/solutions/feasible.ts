import {BOUNDS} from '../../../config/bounds';
import {compareTerms} from '../monomial';
import {addPolynomials, negatePolynomial, scalePolynomial} from '../polynomial';
import {isNegative} from '../rational';
import type {Monomial, Polynomial} from '../types';

/** A sum that has to be above zero, or at least zero. */
interface Demand {
  terms: Polynomial;
  isStrict: boolean;
}

/** What the demands imply about their other terms, once one kind is canceled. */
function eliminate(demands: Demand[], kind: Monomial): Demand[] {
  const others: Demand[] = [];
  const adding: Demand[] = [];
  const subtracting: Demand[] = [];
  for (const {terms, isStrict} of demands) {
    const own = terms.find(term => compareTerms(term, kind) === 0)?.coefficient;
    if (!own) {
      others.push({terms, isStrict});
      continue;
    }
    const scaled = scalePolynomial(terms, own.abs().inverse());
    (isNegative(own) ? subtracting : adding).push({terms: scaled, isStrict});
  }
  const totals = adding.flatMap(a =>
    subtracting.map(b => ({
      terms: addPolynomials(a.terms, b.terms),
      isStrict: a.isStrict || b.isStrict,
    })),
  );
  return [...others, ...totals];
}

/** Fourier–Motzkin elimination, with each kind of term as an unknown of its own. */
function canMeet(demands: Demand[]): boolean {
  if (demands.length > BOUNDS.cases) return true;
  const kind = demands
    .flatMap(({terms}) => terms)
    .find(({powers}) => powers.length > 0);
  if (kind) return canMeet(eliminate(demands, kind));
  return demands.every(({terms: [number], isStrict}) =>
    number ? !isNegative(number.coefficient) : !isStrict,
  );
}

/** False only where the signs contradict each other, as `x - 2 > 0` and `x < 0` do. */
export function canHaveSigns(sums: Polynomial[], signs: number[]): boolean {
  const demands = sums.flatMap((sum, index): Demand[] => {
    const sign = signs[index] ?? 0;
    const opposite = negatePolynomial(sum);
    if (sign === 0)
      return [sum, opposite].map(terms => ({terms, isStrict: false}));
    return [{terms: sign > 0 ? sum : opposite, isStrict: true}];
  });
  return canMeet(demands);
}
