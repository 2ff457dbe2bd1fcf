import Fraction from 'fraction.js';
import {BLANK, num, power, product, quotient} from '../../../syntax/build';
import type {Expr} from '../../../syntax/tree';
import {isDigits} from '../../../syntax/walk';
import {decimalDigits, fractionExpr} from '../../../value';
import {wholePower} from '../../../value/rational';
import {allows} from '../sites';
import {afterMinus, numberOf} from '../terms/numbers';
import type {Edit, Site} from '../types';
import {refuseReply} from '../words';
import {countingNumberOf} from './fractions';

const TEN = new Fraction(10);

const decimal = (value: Fraction) => fractionExpr(value, {decimals: true});

const shifted = (value: Fraction, places: number) =>
  decimal(value.mul(wholePower(TEN, places)));

const timesTenTo = (number: Expr, exponent: Expr) =>
  product([number, power(num(10), exponent)], 'cross');

export function percentAsDecimal({node}: Site<'percent'>): Edit {
  const work = quotient(node.inner, num(100));
  const value = numberOf(node.inner);
  return {
    id: 'shift-point',
    name: 'percentAsDecimal',
    mentions: () => ({percent: node}),
    make: () => ({work, result: value ? shifted(value, -2) : work}),
  };
}

function exponentOfTen(expr: Expr | undefined): number | undefined {
  if (expr?.kind !== 'power' || !isDigits(expr.base, '10')) return undefined;
  const exponent = numberOf(expr.exponent);
  return exponent?.d === 1n ? exponent.valueOf() : undefined;
}

/** Reads `a × 10ⁿ`, where either part may be left out. */
function readScaled(node: Expr) {
  const [first, second, third] =
    node.kind === 'product' ? node.factors : [node];
  if (!first || third) return undefined;
  const alone = second ? undefined : exponentOfTen(first);
  const written = alone === undefined ? first : num(1);
  const exponent = second ? exponentOfTen(second) : (alone ?? 0);
  const value = numberOf(written);
  if (!value || exponent === undefined || !decimalDigits(value))
    return undefined;
  return {written, value, exponent};
}

/** The number that is to end in scientific notation, once it is all that is left. */
function scientificAnswerAt({node, parent, goal}: Site) {
  if (goal.form !== 'scientific') return undefined;
  const isAll = !parent || (afterMinus(parent.node) && !parent.parent);
  return isAll ? readScaled(node) : undefined;
}

/** How far left the point goes to stand after the first digit. Right is negative. */
function placesToFirstDigit(value: Fraction): number {
  const [whole = '', part = ''] = (decimalDigits(value.abs()) ?? '').split('.');
  return whole === '0' ? -(part.search(/[1-9]/) + 1) : whole.length - 1;
}

export function isScientificAnswer(site: Site): boolean {
  const scaled = site.node.kind === 'product' && scientificAnswerAt(site);
  return !!scaled && placesToFirstDigit(scaled.value) === 0;
}

export function toScientific(site: Site): Edit | undefined {
  const scaled = scientificAnswerAt(site);
  if (!scaled || isScientificAnswer(site)) return undefined;
  const {written, value, exponent} = scaled;
  const needed = placesToFirstDigit(value);
  const moved = (places: number) => ({
    work: timesTenTo(shifted(value, -places), BLANK),
    result: timesTenTo(shifted(value, -places), num(exponent + places)),
  });
  if (needed === 0) {
    return {
      id: 'shift-point',
      name: 'completeScientific',
      make: () => moved(0),
    };
  }
  return {
    id: 'shift-point',
    name: needed > 0 ? 'pointLeft' : 'pointRight',
    operand: num(Math.abs(needed)),
    mentions: () => ({number: written}),
    make(reply) {
      const places = countingNumberOf(reply);
      if (!places) return refuseReply('notCounting', {});
      return moved(Math.sign(needed) * Number(places));
    },
  };
}

export function fromScientific(site: Site<'product'>): Edit | undefined {
  const {node} = site;
  if (exponentOfTen(node.factors[1]) === undefined) return undefined;
  if (!allows(site, 'shift-point') || scientificAnswerAt(site))
    return undefined;
  const scaled = readScaled(node);
  if (!scaled) return undefined;
  const {written, value, exponent} = scaled;
  return {
    id: 'shift-point',
    name: 'fromScientific',
    mentions: () => ({chip: node}),
    make: () => ({
      work: product([written, decimal(wholePower(TEN, exponent))], 'cross'),
      result: shifted(value, exponent),
    }),
  };
}
