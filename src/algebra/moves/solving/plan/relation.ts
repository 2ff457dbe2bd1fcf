import {BOUNDS} from '../../../../config/bounds';
import {soleItem} from '../../../../utils/lists';
import {hasPlusMinus} from '../../../syntax/plusMinus';
import {planTidying} from '../../expressions';
import {
  hasRestrictions,
  hasUnknownBelowBar,
  writtenDegree,
} from '../shape/degree';
import {soleCore} from '../shape/quadratic';
import {isEquation} from '../../../syntax/statements';
import {
  isFormula,
  isIsolated,
  sidesWithUnknown,
  type Spot,
} from '../shape/spot';
import {barsIn, joinerFor, splitBars} from '../shape/split';
import {verdictOn} from '../shape/verdict';
import {
  firstOf,
  OPENING,
  planTidySides,
  removing,
  without,
  type Plan,
} from './basics';
import {planConcluding, planFinishing, planPlusMinus} from './finishing';
import {
  planBelowBar,
  planIsolating,
  planLinear,
  planRemovingTwins,
} from './linear';
import {planQuadratic} from './quadratic';
import {planSignChart} from './signChart';

function* planAbsolute(spot: Spot): Plan {
  if (splitBars(spot)) {
    return yield {
      id: 'split-cases',
      target: spot.path,
      option: joinerFor(spot),
    };
  }
  const barred = spot.unknowns.filter(addend => barsIn(addend, spot.unknown));
  const around = {...spot, unknowns: barred};
  if (soleCore(around)) return yield* planIsolating(around);
  const [, second, third] = spot.sides.flat();
  const areTogether = sidesWithUnknown(spot).length === 1;
  if (second && !third && areTogether) yield removing(spot, second);
}

function* planUnsolved(spot: Spot): Plan {
  const {relation, unknown, path} = spot;
  const isChain = relation.sides.length > 2;
  if (isChain && soleItem(sidesWithUnknown(spot)) !== 1) {
    return yield {id: 'split-cases', target: path};
  }
  const degree = writtenDegree(relation.sides, unknown);
  if (degree === 1) return yield* planLinear(spot);
  if (verdictOn(spot)) return yield {id: 'conclude', target: path};
  if (degree <= BOUNDS.degree) {
    yield* isEquation(relation) ? planQuadratic(spot) : planSignChart(spot);
  } else if (spot.unknowns.some(addend => barsIn(addend, unknown))) {
    yield* firstOf(
      without(OPENING, planTidySides(spot)),
      planRemovingTwins(spot),
      planAbsolute(spot),
      isChain ? [{id: 'split-cases', target: path}] : [],
    );
  }
}

export function* planGivens({line, path, goal, relation}: Spot): Plan {
  if (goal.givens.length === 0) return;
  for (const index of relation.sides.keys()) {
    for (const move of planTidying(line, [...path, index], goal)) {
      if (move.id === 'substitute') yield move;
    }
  }
}

/** Solves one relation for its unknown. */
export function planRelation(spot: Spot): Plan {
  if (hasRestrictions(spot.relation)) {
    if (hasUnknownBelowBar(spot)) return planBelowBar(spot);
    if (!isFormula(spot)) return [];
  }
  if (spot.unknowns.length === 0)
    return firstOf(planTidySides(spot), planConcluding(spot));
  if (hasPlusMinus(spot.relation)) return planPlusMinus(spot);
  return isIsolated(spot) ? planFinishing(spot) : planUnsolved(spot);
}
