import type Fraction from 'fraction.js';
import type {Relation} from '../../../syntax/tree';
import {isInteger, isOne, ONE, ZERO} from '../../../value/rational';
import {numberAddend} from '../side/addend';
import {multiplyAddends} from '../side/arithmetic';
import {writeSide} from '../side/write';
import type {Spot} from './spot';

/** The whole number that an equation is a multiple of, with its first term's sign. */
function scaleOf({sides}: Spot): Fraction {
  const coefficients = sides.flat().map(({coefficient}) => coefficient);
  const shared = coefficients.reduce((a, b) => a.gcd(b), ZERO);
  return isInteger(shared) && shared.n > 1n
    ? shared.mul(coefficients[0]?.s ?? 1n)
    : ONE;
}

/** How awkward an equation is to substitute into. A minus adds to that, most of all in front. */
function bulkOf(spot: Spot): number {
  const scale = scaleOf(spot);
  return spot.sides
    .flat()
    .filter(({factors}) => factors.length > 0)
    .map(({coefficient}) => coefficient.div(scale).valueOf())
    .map((amount, index) => Math.max(amount, (index === 0 ? -3 : -2) * amount))
    .reduce((total, weight) => total + weight, 0);
}

/** Of two equations that are added, the one to substitute into later, then the other. */
export function simplerFirst(a: Spot, b: Spot): [Spot, Spot] {
  return bulkOf(a) > bulkOf(b) ? [b, a] : [a, b];
}

/** An equation as it was before it was multiplied through, if it was. */
export function scaledBack(spot: Spot): Relation | undefined {
  const scale = scaleOf(spot);
  if (isOne(scale)) return undefined;
  const by = numberAddend(scale.inverse());
  const sides = spot.sides.map(side =>
    writeSide(side.map(addend => multiplyAddends(addend, by))),
  );
  return {...spot.relation, sides};
}
