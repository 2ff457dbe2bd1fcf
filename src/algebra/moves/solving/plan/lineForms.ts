import {isInteger, isOne} from '../../../value/rational';
import {planOrdering} from '../../expressions';
import {writtenDegree} from '../shape/degree';
import {sideAt, type Spot} from '../shape/spot';
import {isNumber, numberAddend} from '../side/addend';
import {clearing, firstOf, planTidySides, scaling, type Plan} from './basics';
import {planRemoving} from './linear';
import {planGathering} from './quadratic';

/** Letters to the left and the number to the right, as in `Ax + By = C`. */
export function* planLiningUp(spot: Spot): Plan {
  const [left, right] = [sideAt(spot, 0), sideAt(spot, 1)];
  const strays = right.filter(addend => !isNumber(addend));
  if (strays.length > 0 && left.every(isNumber)) {
    return yield {id: 'swap-sides', target: spot.path};
  }
  yield* planRemoving(spot, [...strays, ...left.filter(isNumber)]);
}

function* planClearing(spot: Spot): Plan {
  const addends = spot.sides.flat();
  if (addends.some(({coefficient}) => !isInteger(coefficient)))
    yield clearing(spot);
}

function* planLowestTerms(spot: Spot): Plan {
  const coefficients = spot.sides.flat().map(({coefficient}) => coefficient);
  const [lead] = coefficients;
  if (!lead) return;
  const shared = coefficients
    .reduce((a, b) => a.gcd(b), lead.abs())
    .mul(lead.s);
  if (!isOne(shared)) yield scaling(spot, 'divide-both', numberAddend(shared));
}

export function planStandardForm(spot: Spot): Plan {
  const degree = writtenDegree(spot.relation.sides, spot.unknown);
  if (spot.names.length === 1 && degree === 2) return planGathering(spot);
  return firstOf(
    planClearing(spot),
    planTidySides(spot),
    planLiningUp(spot),
    planOrdering(spot.line, [...spot.path, 0]),
    planLowestTerms(spot),
  );
}
