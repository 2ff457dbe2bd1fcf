import {isInForm} from '../../../check/forms';
import {fractionExpr} from '../../../value';
import {isOne} from '../../../value/rational';
import {isCompleted, missingCorner} from '../shape/quadratic';
import {sidesWithUnknown, type Spot} from '../shape/spot';
import {squareSiteIn} from '../shape/vertex';
import {firstOf, OPENING, planTidySides, without, type Plan} from './basics';
import {planIsolating} from './linear';

function* planFolding(spot: Spot): Plan {
  const site = squareSiteIn(spot);
  if (site?.bracket && site.terms.length === 3 && isCompleted(site.quadratic)) {
    yield {
      id: 'use-pattern',
      option: 'perfect-square',
      target: site.bracket.path,
    };
  }
}

function* planSquare(spot: Spot): Plan {
  const {path} = spot;
  if (sidesWithUnknown(spot)[0] === 1)
    return yield {id: 'swap-sides', target: path};
  const site = squareSiteIn(spot);
  if (!site || site.quadratic.b.n === 0n) return;
  const {quadratic, bracket} = site;

  if (isOne(quadratic.a) && quadratic.c.n === 0n) {
    const operand = fractionExpr(missingCorner(quadratic));
    yield {id: 'complete-square', target: path, operand};
  } else if (!bracket) {
    const operand = fractionExpr(quadratic.a);
    yield {
      id: 'factor-gcf',
      option: 'from-unknowns',
      target: [...path, 1],
      operand,
    };
  }
}

export function planVertexForm(spot: Spot): Plan {
  if (spot.unknowns.length === 0) return [];
  const tidying = without(OPENING, planTidySides(spot));
  if (isInForm(spot.relation, 'vertex')) return tidying;
  return firstOf(
    planFolding(spot),
    tidying,
    planIsolating(spot),
    planSquare(spot),
    planTidySides(spot),
  );
}
