import type Fraction from 'fraction.js';
import {quadraticOn, type Quadratic} from '../../moves/solving/shape/quadratic';
import {equation, letter, num, plus, power} from '../../syntax/build';
import type {Line} from '../../syntax/tree';
import {fractionExpr} from '../../value';
import type {FaultyRule} from '../types';
import {scaled} from './terms';

/** The slip gives the `h` and `k` of `y = a(x - h)² + k`. */
function inVertexForm(
  slip: (quadratic: Quadratic, h: Fraction) => [h: Fraction, k: Fraction][],
): FaultyRule {
  return ({goal, spots: [first]}): Line[] => {
    const [subject] = first?.relation.sides ?? [];
    const quadratic =
      goal.form === 'vertex' && first && quadraticOn(first.sides[1] ?? [], 'x');
    if (!quadratic || !subject) return [];
    const {a, b} = quadratic;
    return slip(quadratic, b.div(a.mul(-2))).map(([h, k]) => {
      const square = power(plus(letter('x'), fractionExpr(h.neg())), num(2));
      return equation(subject, plus(scaled(a, square), fractionExpr(k)));
    });
  };
}

const heightAt = ({a, c}: Quadratic, h: Fraction) => c.sub(a.mul(h).mul(h));

export const shiftVertexBackward = inVertexForm((quadratic, h) => [
  [h.neg(), heightAt(quadratic, h)],
]);

/** The square of all of `b`, or a corner that is added and never taken back. */
export const completeVertexWrongly = inVertexForm((quadratic, h) => [
  [h.mul(2), heightAt(quadratic, h.mul(2))],
  [h, heightAt(quadratic, h.mul(2))],
  [h, quadratic.c],
  [h, heightAt({...quadratic, a: quadratic.a.neg()}, h)],
]);

/** The corner taken back without the `a` in front of it. */
export const takeBackWithoutLead = inVertexForm(({c}, h) => [
  [h, c.sub(h.mul(h))],
]);
