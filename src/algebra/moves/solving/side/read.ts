import {print} from '../../../syntax/print';
import type {Expr, NodeOf, Term} from '../../../syntax/tree';
import {termsOf, ungroup} from '../../../syntax/walk';
import {fromDigits, rationalOf} from '../../../value';
import {ONE} from '../../../value/rational';
import {
  numberAddend,
  opposite,
  reciprocal,
  soleItem,
  type Addend,
  type Side,
} from './addend';
import {multiplyAddends} from './arithmetic';

/** A side is read at every step, and most steps leave one side as it was. */
const READ_SIDES = new WeakMap<Expr, Side>();

function asFactor(base: Expr, exponent = 1): Addend {
  return {coefficient: ONE, factors: [{base, name: print(base), exponent}]};
}

function readQuotient(quotient: NodeOf<'quotient'>): Addend {
  const top = readAddend(quotient.top);
  const bottom = readAddend(quotient.bottom);
  if (bottom.coefficient.n === 0n) return asFactor(quotient);
  const isOverBar = top.factors.length > 0;
  return {...multiplyAddends(top, reciprocal(bottom)), isOverBar};
}

function readPower(power: NodeOf<'power'>): Addend {
  const {base, exponent} = power;
  const times = exponent.kind === 'number' ? Number(exponent.digits) : 0;
  const isRepeated = Number.isSafeInteger(times) && times > 1;
  return isRepeated ? asFactor(ungroup(base), times) : asFactor(power);
}

function readTerm({sign, expr}: Term): Addend {
  const addend = readAddend(expr);
  if (sign === '±') return {...addend, isEitherSign: true};
  return sign === '-' ? opposite(addend) : addend;
}

/** A whole expression as one addend. A sum becomes a bracket. */
export function readAddend(expr: Expr): Addend {
  switch (expr.kind) {
    case 'number': {
      const isDecimal = expr.digits.includes('.');
      return {coefficient: fromDigits(expr.digits), factors: [], isDecimal};
    }
    case 'mixed': {
      const value = rationalOf(expr);
      return value ? numberAddend(value) : asFactor(expr);
    }
    case 'group':
      return readAddend(expr.inner);
    case 'product':
      return expr.factors.map(readAddend).reduce(multiplyAddends);
    case 'quotient':
      return readQuotient(expr);
    case 'power':
      return readPower(expr);
    case 'sum': {
      const term = soleItem(expr.terms);
      return term ? readTerm(term) : asFactor(expr);
    }
    default:
      return asFactor(expr);
  }
}

export function readSide(expr: Expr): Side {
  const known = READ_SIDES.get(expr);
  if (known) return known;
  const side = termsOf(ungroup(expr))
    .map(written => ({...readTerm(written), written}))
    .filter(addend => addend.coefficient.n !== 0n || addend.factors.length > 0);
  READ_SIDES.set(expr, side);
  return side;
}
