import {soleItem} from '../../../../utils/lists';
import {
  eitherSign,
  equation,
  joined,
  letter,
  num,
  root,
} from '../../../syntax/build';
import {parseExpr} from '../../../syntax/parse';
import {print} from '../../../syntax/print';
import {substitute} from '../../../syntax/walk';
import {fractionExpr, rationalOf} from '../../../value';
import type {MoveId} from '../../ids';
import type {Rule} from '../../types';
import {writtenDegree} from '../shape/degree';
import {
  factorsOn,
  quadraticOn,
  sideFacingZero,
  soleCore,
} from '../shape/quadratic';
import {isEquation} from '../../../syntax/statements';
import {sideAt, sidesWithUnknown, spotAt, type Spot} from '../shape/spot';
import {verdictOn} from '../shape/verdict';
import {isMonomial, isUnit, multiplierOf} from '../side/addend';
import {branchAt, offersAtFocus, refuse, rewriteAt, wordsOf} from './shared';

const QUADRATIC_FORMULA = '(-b ± sqrt(b^2 - 4ac))/(2a)';

function offeredWhen(id: MoveId, isTempting: (spot: Spot) => boolean) {
  return offersAtFocus(spot =>
    isEquation(spot.relation) && isTempting(spot)
      ? [{id, target: spot.path}]
      : [],
  );
}

export const zeroProduct: Rule = {
  candidates: offeredWhen('zero-product', ({sides, unknown}) =>
    sides.some(side => factorsOn(side, unknown) && !side.every(isMonomial)),
  ),
  apply(line, {target}, goal) {
    const spot = spotAt(line, target, goal);
    const home = sideFacingZero(spot);
    if (home === undefined) return refuse('productNotZero');
    const factors = factorsOn(sideAt(spot, home), spot.unknown);
    if (!factors) return refuse('notAProduct');
    const cases = factors.map(factor => equation(factor, num(0)));
    return branchAt(spot, joined('or', cases));
  },
  describe(line, {target}, goal) {
    const isRepeated = soleCore(spotAt(line, target, goal));
    return wordsOf(isRepeated ? 'zeroPower' : 'zeroProduct');
  },
};

export const rootBoth: Rule = {
  candidates: offeredWhen('root-both', spot => soleCore(spot)?.exponent === 2),
  apply(line, {target}, goal) {
    const spot = spotAt(line, target, goal);
    const core = soleCore(spot);
    const home = soleItem(sidesWithUnknown(spot)) ?? -1;
    const square = soleItem(sideAt(spot, home));
    const across = spot.relation.sides[1 - home];
    const isAlone = square && isUnit(multiplierOf(square, spot.unknown));
    if (core?.exponent !== 2 || !isAlone || !across)
      return refuse('rootTooSoon');
    if (verdictOn(spot)) return refuse('negativeSquare');

    const work = equation(core.base, eitherSign(root(across)));
    const exact = rationalOf(root(across));
    if (!exact) return rewriteAt(spot, work);
    const decimals = sideAt(spot, 1 - home).some(addend => addend.isDecimal);
    const size = fractionExpr(exact, {decimals});
    const value = exact.n === 0n ? size : eitherSign(size);
    return rewriteAt(spot, equation(core.base, value), work);
  },
  describe(line, {target}, goal) {
    const spot = spotAt(line, target, goal);
    const base = soleCore(spot)?.base;
    return wordsOf('rootBoth', {base: base ? print(base) : spot.unknown});
  },
};

/** Nobody reaches for the formula on `x² = 45`, or once the factors equal zero. */
function invitesFormula(spot: Spot): boolean {
  const {relation, unknown} = spot;
  const side = sideAt(spot, sideFacingZero(spot) ?? -1);
  return (
    writtenDegree(relation.sides, unknown) === 2 &&
    !soleCore(spot) &&
    !factorsOn(side, unknown)
  );
}

export const quadraticFormula: Rule = {
  candidates: offeredWhen('use-formula', invitesFormula),
  apply(line, {target}, goal) {
    const spot = spotAt(line, target, goal);
    const side = sideAt(spot, sideFacingZero(spot) ?? -1);
    const quadratic = quadraticOn(side, spot.unknown);
    if (!quadratic) return refuse('notStandard', {unknown: spot.unknown});

    const style = {decimals: side.some(addend => addend.isDecimal)};
    const values = {
      a: fractionExpr(quadratic.a, style),
      b: fractionExpr(quadratic.b, style),
      c: fractionExpr(quadratic.c, style),
    };
    const filledIn = substitute(parseExpr(QUADRATIC_FORMULA), values);
    const named = Object.entries(values).map(([name, value]) =>
      equation(letter(name), value),
    );
    return {
      ...rewriteAt(spot, equation(letter(spot.unknown), filledIn)),
      note: joined('list', named),
    };
  },
  describe(line, {target}, goal) {
    const {unknown} = spotAt(line, target, goal);
    return wordsOf('useFormula', {unknown, formula: QUADRATIC_FORMULA});
  },
};
