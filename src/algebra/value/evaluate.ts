import Fraction from 'fraction.js';
import type {Expr, NodeOf} from '../syntax/tree';
import {absolute} from './absolute';
import {
  add,
  asPolynomial,
  asRational,
  divide,
  fromPolynomial,
  fromRational,
  multiply,
  negate,
} from './arithmetic';
import {isPlain} from './coefficients';
import {revealZero} from './order';
import {fromBase, idOf, variable} from './polynomial';
import {raise, raiseToRational, raiseToWhole} from './powers';
import {fromDigits, HALF} from './rational';
import type {Polynomial, Value} from './types';

/** Values that stand in for letters. */
export type Assignment = Readonly<Record<string, Value>>;

const THIRD = new Fraction(1, 3);
const HUNDREDTH = fromRational(new Fraction(1, 100));

const readyMade = (keys: string[], make: (key: string) => Value) => {
  const common = new Map(keys.map(key => [key, make(key)]));
  return (key: string) => common.get(key) ?? make(key);
};

// Every line is built from these few, and a value is never changed.
const numberValue = readyMade(
  Array.from({length: 101}, (_, whole) => String(whole)),
  digits => fromRational(fromDigits(digits)),
);
const letterValue = readyMade([...'abcdefghijklmnopqrstuvwxyz'], name =>
  fromPolynomial(variable(name)),
);

function sumValue(
  {terms}: NodeOf<'sum'>,
  given?: Assignment,
): Value | undefined {
  let total: Value | undefined;
  for (const {sign, expr} of terms) {
    const size = valueOf(expr, given);
    if (!size || sign === '±') return undefined;
    const term = sign === '-' ? negate(size) : size;
    total = total ? add(total, term) : term;
  }
  return total;
}

function productValue(
  {factors}: NodeOf<'product'>,
  given?: Assignment,
): Value | undefined {
  let total: Value | undefined;
  for (const expr of factors) {
    const factor = valueOf(expr, given);
    if (!factor) return undefined;
    total = total ? multiply(total, factor) : factor;
  }
  return total;
}

function powerValue(
  power: NodeOf<'power'>,
  given?: Assignment,
): Value | undefined {
  const written = valueOf(power.base, given);
  if (!written) return undefined;
  const base = revealZero(written);
  if (
    power.exponent.kind === 'number' &&
    !power.exponent.digits.includes('.')
  ) {
    return raiseToWhole(base, Number(power.exponent.digits));
  }
  const exponent = valueOf(power.exponent, given);
  return exponent && raise(base, exponent);
}

function wrapperValue(
  expr: Extract<Expr, {inner: Expr}>,
  inner: Value,
): Value | undefined {
  switch (expr.kind) {
    case 'group':
      return inner;
    case 'root':
      return raiseToRational(inner, expr.index === 2 ? HALF : THIRD);
    case 'abs':
      return absolute(inner);
    case 'percent':
      return multiply(inner, HUNDREDTH);
    case 'call': {
      const id = `~${expr.name}{${idOf(inner.top)}/${idOf(inner.bottom)}}`;
      return fromPolynomial(
        fromBase({kind: 'call', id, name: expr.name, inner}),
      );
    }
  }
}

/**
 * The exact value, with letters under a root taken as positive. Nothing, where
 * there is no one real value: `1/0`, `√-4`, `±2`, a blank. Throws `Unreadable`
 * past a bound.
 */
export function valueOf(expr: Expr, given?: Assignment): Value | undefined {
  switch (expr.kind) {
    case 'number':
      return numberValue(expr.digits);
    case 'letter':
      return given?.[expr.name] ?? letterValue(expr.name);
    case 'sum':
      return sumValue(expr, given);
    case 'product':
      return productValue(expr, given);
    case 'power':
      return powerValue(expr, given);
    case 'quotient': {
      const top = valueOf(expr.top, given);
      const bottom = valueOf(expr.bottom, given);
      return top && bottom && divide(top, revealZero(bottom));
    }
    case 'mixed': {
      const part = divide(numberValue(expr.top), numberValue(expr.bottom));
      return part && add(numberValue(expr.whole), part);
    }
    case 'blank':
      return undefined;
    default: {
      const inner = valueOf(expr.inner, given);
      return inner && wrapperValue(expr, inner);
    }
  }
}

export function rationalOf(expr: Expr): Fraction | undefined {
  const value = valueOf(expr);
  return value && asRational(value);
}

/** The multiplied-out terms, where they are rational numbers times whole powers of letters. */
export function polynomialOf(expr: Expr): Polynomial | undefined {
  const value = valueOf(expr);
  const terms = value && asPolynomial(value);
  return terms && isPlain(terms) ? terms : undefined;
}
