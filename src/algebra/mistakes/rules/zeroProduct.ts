import {sidesWithUnknown} from '../../moves/solving/shape/spot';
import {isMonomial} from '../../moves/solving/side/addend';
import {equation, joined, letter, negative, num} from '../../syntax/build';
import {isEquation} from '../../syntax/statements';
import type {Expr} from '../../syntax/tree';
import {letters} from '../../syntax/walk';
import {
  factorize,
  polynomialExpr,
  polynomialOf,
  toExpr,
  asRational,
} from '../../value';
import {valuesOf} from '../outcome';
import type {FaultyRule, Replay} from '../types';
import {atRelations, replaced} from '../where';

/** `x(x + 3) = 40` as `x = 40 or x + 3 = 40`, or as if the 40 were 0. */
export const splitAnyProduct = atRelations(spot => {
  const [home = 0, another] = sidesWithUnknown(spot);
  const [side, other] = [
    spot.relation.sides[home],
    spot.relation.sides[1 - home],
  ];
  if (!isEquation(spot.relation) || another || !side || !other) return [];
  const facesZero = spot.sides.some(each => each.length === 0);
  if (facesZero) return [];
  const polynomial = spot.names.length === 1 && polynomialOf(side);
  const factors =
    polynomial && polynomial.length > 1 ? factorize(polynomial).factors : [];
  if (factors.length < 2) return [];
  const eachEqualTo = (value: Expr) =>
    factors.map(({factor}) => equation(polynomialExpr(factor), value));
  return [
    joined('or', eachEqualTo(other)),
    joined('or', eachEqualTo(num(0))),
    ...eachEqualTo(other),
  ];
});

function readsZeroOffFactor({steps, spots: [first]}: Replay): boolean {
  if (steps.some(({move}) => move.id === 'zero-product')) return true;
  if (!first || !isEquation(first.relation)) return false;
  return (
    first.sides.some(side => side.length === 0) &&
    first.unknowns.length === 1 &&
    (first.sides.flat().length === 1 || first.unknowns.every(isMonomial))
  );
}

/** `x + 5 = 0` as `x = 5`. */
export const copyFactorSign: FaultyRule = replay => {
  if (!readsZeroOffFactor(replay)) return [];
  const values = valuesOf(replay.answer);
  if (values.length === 0 || !values.every(asRational)) return [];
  const [name = 'x'] = letters(replay.start);
  const zeros = values.map(value => toExpr(value));
  const singly = zeros.map((zero, at) => replaced(zeros, at, negative(zero)));
  return [zeros.map(negative), ...singly].map(list =>
    joined(
      'or',
      list.map(zero => equation(letter(name), zero)),
    ),
  );
};
