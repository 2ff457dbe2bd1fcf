import {letters} from '../../../syntax/walk';
import {times} from '../../../value/rational';
import {areAlike, type Addend, type Factor, type Side} from './addend';

export function includeFactor(
  factors: readonly Factor[],
  next: Factor,
): Factor[] {
  const like = factors.find(({name}) => name === next.name);
  if (!like) return [...factors, next];
  const merged = {...like, exponent: like.exponent + next.exponent};
  return factors
    .map(factor => (factor === like ? merged : factor))
    .filter(({exponent}) => exponent !== 0);
}

export function multiplyAddends(a: Addend, b: Addend): Addend {
  return {
    coefficient: times(a.coefficient, b.coefficient),
    factors: b.factors.reduce(includeFactor, a.factors),
    isEitherSign: a.isEitherSign || b.isEitherSign,
    isDecimal: a.isDecimal || b.isDecimal,
    isOverBar: a.isOverBar,
  };
}

/** Where a term belongs in a sum: high powers, then numbers, then roots and `±`. */
function rankOf({factors, isEitherSign}: Addend): number {
  if (isEitherSign) return -1;
  if (factors.length === 0) return 0;
  const lettered = factors.filter(({base}) => letters(base).length > 0);
  if (lettered.length === 0) return -1;
  return Math.max(1, ...lettered.map(({exponent}) => exponent));
}

function goesBefore(a: Addend, b: Addend): boolean {
  const lead = rankOf(a) - rankOf(b);
  if (lead !== 0) return lead > 0;
  return a.factors[0]?.name === 'x' && b.factors[0]?.name === 'y';
}

const cancels = (a: Addend, b: Addend) =>
  a.coefficient.equals(b.coefficient.neg());

/** A side with one more term, which joins a like term if there is one. */
export function addToSide(side: Side, added: Addend): Side {
  const alike = side.filter(addend => areAlike(addend, added));
  const partner = alike.find(addend => cancels(addend, added)) ?? alike[0];
  if (!partner) {
    const place = side.findIndex(addend => goesBefore(added, addend));
    if (place < 0) return [...side, added];
    return [...side.slice(0, place), added, ...side.slice(place)];
  }
  const total: Addend = {
    ...partner,
    coefficient: partner.coefficient.add(added.coefficient),
    isDecimal: partner.isDecimal || added.isDecimal,
    written: undefined,
  };
  return total.coefficient.n === 0n
    ? side.filter(addend => addend !== partner)
    : side.map(addend => (addend === partner ? total : addend));
}
