import {soleItem} from '../../../../utils/lists';
import {group, product, quotient, sum} from '../../../syntax/build';
import {print} from '../../../syntax/print';
import {mirror} from '../../../syntax/relations';
import type {Expr} from '../../../syntax/tree';
import {letters, nodeAt, termsOf, ungroup} from '../../../syntax/walk';
import {areEquivalent, rationalOf} from '../../../value';
import {isNegative, isOne} from '../../../value/rational';
import type {Move, Refusal, Rewrite, Rule} from '../../types';
import {hasRestrictions, hasUnknownBelowBar} from '../shape/degree';
import {isInequality} from '../../../syntax/statements';
import {isFormula, spotAt, type Spot} from '../shape/spot';
import {
  hasFraction,
  holds,
  opposite,
  reciprocal,
  type Addend,
  type Side,
} from '../side/addend';
import {addToSide, multiplyAddends} from '../side/arithmetic';
import {readAddend, readSide} from '../side/read';
import {writeSide} from '../side/write';
import {scalingOffers, shiftingOffers} from './balanceOffers';
import {describeBalance, type BalanceId} from './balanceWords';
import {offersAtFocus, operandOf, refuse, rewriteAt} from './shared';

function shift(spot: Spot, {id}: Move, operand: Expr): Rewrite {
  const {relation} = spot;
  const sign = id === 'add-both' ? '+' : '-';
  // A sum that the line has in a bracket moves whole; any other, term by term.
  const name = print(operand);
  const isBracket = spot.sides
    .flat()
    .some(({factors}) => factors[0]?.name === name);
  const terms = isBracket ? [readAddend(operand)] : readSide(operand);
  const added = sign === '+' ? terms : terms.map(opposite);

  const sides = spot.sides.map(side =>
    writeSide(added.reduce(addToSide, side)),
  );
  const unworked = relation.sides.map(side =>
    sum([...termsOf(side), {sign, expr: operand}]),
  );
  return rewriteAt(spot, {...relation, sides}, {...relation, sides: unworked});
}

const hasBar = (addend: Addend) =>
  hasFraction(addend) || addend.factors.some(({exponent}) => exponent < 0);

/** Once nothing multiplies a bracket, the bracket goes. */
function unbracket(addend: Addend): Side {
  const factor = soleItem(addend.factors);
  const isBare = isOne(addend.coefficient) && !addend.isEitherSign;
  return isBare && factor?.exponent === 1 && factor.base.kind === 'sum'
    ? readSide(factor.base)
    : [addend];
}

/** `(P - 2a)/2` and `(1 ± √7)/2` read better than a fraction for each term. */
function staysInOnePiece(spot: Spot, side: Side): boolean {
  if (side.length < 2) return false;
  if (side.some(addend => hasBar(addend) || spot.unknowns.includes(addend))) {
    return false;
  }
  return isFormula(spot) || side.some(addend => addend.isEitherSign);
}

function scaleSides(spot: Spot, by: Addend): Expr[] {
  return spot.sides.map(side => {
    const scaled = side.map(addend => multiplyAddends(addend, by));
    if (!scaled.some(hasBar) || !staysInOnePiece(spot, side)) {
      return writeSide(scaled.flatMap(unbracket));
    }
    const whole = multiplyAddends(readAddend(writeSide(side)), by);
    return writeSide([{...whole, isOverBar: by.coefficient.n === 1n}]);
  });
}

function objectionTo(
  spot: Spot,
  move: Move,
  operand: Expr,
  by: Addend,
): Refusal | undefined {
  const isDividing = move.id === 'divide-both';
  const amount = by.factors.length === 0 ? by.coefficient : rationalOf(operand);
  if (amount?.n === 0n)
    return refuse(isDividing ? 'divideByZero' : 'multiplyByZero');

  if (by.factors.length > 0) {
    if (isInequality(spot.relation))
      return refuse('signUnknown', {operand: print(operand)});
    const varies = isFormula(spot)
      ? holds(by, spot.unknown)
      : letters(operand).length > 0;
    if (!varies || (!isDividing && hasUnknownBelowBar(spot))) return undefined;
    return refuse(isDividing ? 'divideByUnknown' : 'multiplyByUnknown', {
      operand: print(operand),
    });
  }
  const wrongOption = isNegative(by.coefficient) ? 'keep' : 'flip';
  return move.option === wrongOption
    ? refuse(wrongOption, {operand: print(operand)})
    : undefined;
}

function scale(spot: Spot, move: Move, operand: Expr): Rewrite | Refusal {
  const {relation} = spot;
  const by = readAddend(operand);
  const objection = objectionTo(spot, move, operand, by);
  if (objection) return objection;

  const isDividing = move.id === 'divide-both';
  const signs = isNegative(by.coefficient)
    ? relation.signs.map(mirror)
    : relation.signs;
  const sides = scaleSides(spot, isDividing ? reciprocal(by) : by);
  const result = {...relation, sides, signs};
  const unworked = isDividing
    ? relation.sides.map(side => quotient(ungroup(side), operand))
    : relation.sides.map(side => product([operand, group(ungroup(side))]));
  return rewriteAt(spot, result, {...result, sides: unworked});
}

/** `x/(x - 2) = 2/(x - 2)` has no solution, though `x = 2` has. */
function gainsSolutions(spot: Spot, {result}: Rewrite): boolean {
  if (!hasRestrictions(spot.relation) || isFormula(spot)) return false;
  return !areEquivalent(spot.relation, nodeAt(result, spot.path));
}

export function balanceRule(id: BalanceId): Rule {
  const isShift = id === 'add-both' || id === 'subtract-both';
  return {
    candidates: offersAtFocus(spot =>
      isShift ? shiftingOffers(spot, id) : scalingOffers(spot, id),
    ),
    apply(line, move, goal) {
      const operand = operandOf(move);
      if (!operand) return refuse('needsNumber');
      const spot = spotAt(line, move.target, goal);
      const outcome = (isShift ? shift : scale)(spot, move, ungroup(operand));
      return outcome.kind === 'rewrite' && gainsSolutions(spot, outcome)
        ? refuse('falseSolution')
        : outcome;
    },
    describe: (line, move, goal) =>
      describeBalance(spotAt(line, move.target, goal), id, move),
  };
}
