import {hasOuterSign, isStacked} from '../../../syntax/precedence';
import type {Expr} from '../../../syntax/tree';
import {factorsOf, isDigits, termsOf} from '../../../syntax/walk';
import {isNegative} from '../../../value/rational';
import {planTidying} from '../../expressions';
import {isPlainTerm} from '../../expressions/terms/write';
import type {MoveId} from '../../ids';
import type {Move} from '../../types';
import {isInequality} from '../../../syntax/statements';
import {sideAt, type Spot} from '../shape/spot';
import {
  areAlike,
  commonDenominator,
  hasFraction,
  reciprocal,
  type Addend,
  type Side,
} from '../side/addend';
import {writeAddend, writeUnsigned} from '../side/write';

export type Plan = Iterable<Move>;

/** The moves of the first plan that has any. Later plans are never started. */
export function* firstOf(...plans: Plan[]): Plan {
  for (const plan of plans) {
    let isEmpty = true;
    for (const move of plan) {
      isEmpty = false;
      yield move;
    }
    if (!isEmpty) return;
  }
}

export function* without(ids: readonly MoveId[], plan: Plan): Plan {
  for (const move of plan) if (!ids.includes(move.id)) yield move;
}

/** The tidying moves that open a bracket. */
export const OPENING: MoveId[] = [
  'distribute',
  'use-pattern',
  'split-fraction',
  'rewrite-exponent',
];

/** The move that takes a term off its side. */
export function removing({path}: Spot, addend: Addend): Move {
  const id = isNegative(addend.coefficient) ? 'add-both' : 'subtract-both';
  return {id, target: path, operand: writeUnsigned(addend)};
}

export function scaling(
  {path, relation}: Spot,
  id: 'multiply-both' | 'divide-both',
  by: Addend,
): Move {
  const move = {id, target: path, operand: writeAddend(by)};
  if (!isInequality(relation)) return move;
  return {...move, option: isNegative(by.coefficient) ? 'flip' : 'keep'};
}

export const clearing = (spot: Spot, addends: Side = spot.sides.flat()) =>
  scaling(spot, 'multiply-both', commonDenominator(addends));

/** The move that undoes a multiplier, or its denominator to begin with. */
export function undoing(spot: Spot, multiplier: Addend): Move {
  const {factors} = multiplier;
  const hasBottom =
    hasFraction(multiplier) || factors.some(({exponent}) => exponent < 0);
  if (!hasBottom) return scaling(spot, 'divide-both', multiplier);
  return factors.length === 0
    ? scaling(spot, 'multiply-both', reciprocal(multiplier))
    : clearing(spot, [multiplier]);
}

/** `3x²`, `2/3` or `(2/3)x`, with any fraction in lowest terms. */
function isPlainAddend({written, coefficient}: Addend): boolean {
  if (!written || isPlainTerm(written.expr)) return true;
  const [lead, letter, extra] = factorsOf(written.expr);
  if (
    lead?.kind !== 'quotient' ||
    !isStacked(lead) ||
    hasOuterSign(written.expr)
  )
    return false;
  const isLowest =
    coefficient.d > 1n &&
    isDigits(lead.top, String(coefficient.n)) &&
    isDigits(lead.bottom, String(coefficient.d));
  return isLowest && !extra && (!letter || letter.kind === 'letter');
}

/** Most sides are like `3x² - x + 4`, and need no search for something to tidy. */
function isPlainlyTidy(expr: Expr, side: Side): boolean {
  if (expr.kind === 'number' || expr.kind === 'letter') return true;
  if (expr.kind === 'group' || side.length !== termsOf(expr).length)
    return false;
  return side.every(
    addend =>
      isPlainAddend(addend) &&
      side.find(other => areAlike(addend, other)) === addend,
  );
}

export function* planTidySides(spot: Spot): Plan {
  const {line, path, goal, relation} = spot;
  for (const [index, expr] of relation.sides.entries()) {
    if (isPlainlyTidy(expr, sideAt(spot, index))) continue;
    yield* planTidying(line, [...path, index], goal);
  }
}
