import {planFactoring} from '../../factoring';
import {factorsOn, sideFacingZero} from '../shape/quadratic';
import {sideAt, type Spot} from '../shape/spot';
import {firstOf, planTidySides, type Plan} from './basics';
import {planRemovingTwins} from './linear';
import {planByFactoring, planGathering, planGrouping} from './quadratic';

const TESTING: Plan = [{id: 'conclude', option: 'sign-chart', target: []}];

function* planGathered(spot: Spot): Plan {
  const home = sideFacingZero(spot);
  if (home !== undefined) yield* firstOf(planByFactoring(spot, home), TESTING);
}

/** An inequality of degree two or more is factored against zero, then tested. */
export function planSignChart(spot: Spot): Plan {
  const tidying = firstOf(planTidySides(spot), planRemovingTwins(spot));
  const isAlone = spot.path.length === 0 && spot.sides.length === 2;
  if (!isAlone || spot.names.length > 1) return tidying;
  const home = sideFacingZero(spot);
  if (home !== undefined && factorsOn(sideAt(spot, home), spot.unknown)) {
    return firstOf(planFactoring(spot.line, [home]), TESTING);
  }
  return firstOf(
    planGrouping(spot),
    tidying,
    planGathering(spot),
    planGathered(spot),
  );
}
