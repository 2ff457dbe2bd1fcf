// Plain floating point, sharing no arithmetic with the engine.
import type {Expr} from '../../src/algebra/syntax/tree';

/** A value, and how far rounding may have moved it. NaN is no real number. */
export interface Estimate {
  value: number;
  error: number;
}

export type Values = Record<string, number>;

const ROUNDING = 1e-14;
const NO_NUMBER = {value: NaN, error: 0};
const ANY_NUMBER = {value: 0, error: Infinity};

/** Below this error, what cannot be told from zero is zero. */
export const SHARP = 1e-9;

function near(value: number, error = 0): Estimate {
  const isInRange = Math.abs(value) < 1e100 && error < Infinity;
  const total = error + Math.abs(value) * ROUNDING + 1e-100;
  return isInRange ? {value, error: total} : ANY_NUMBER;
}

/** -1, 0 or 1. Nothing, where rounding hides it. */
export function signOf({value, error}: Estimate): number | undefined {
  if (Math.abs(value) > 100 * error) return Math.sign(value);
  return Math.abs(value) <= error && error < SHARP ? 0 : undefined;
}

export function plus(a: Estimate, b: Estimate, direction = 1): Estimate {
  if (Number.isNaN(a.value + b.value)) return NO_NUMBER;
  return near(a.value + direction * b.value, a.error + b.error);
}

function times(a: Estimate, b: Estimate): Estimate {
  if (Number.isNaN(a.value + b.value)) return NO_NUMBER;
  const error =
    a.error * Math.abs(b.value) + b.error * (Math.abs(a.value) + a.error);
  return near(a.value * b.value, error);
}

/** A negative number has odd roots only. */
function signOfPower(exponent: number): number {
  for (let index = 1; index < 100; index += 2) {
    const count = exponent * index;
    if (Math.abs(count - Math.round(count)) < SHARP)
      return (-1) ** Math.round(count);
  }
  return NaN;
}

function raised(base: Estimate, exponent: Estimate): Estimate {
  if (Number.isNaN(base.value + exponent.value)) return NO_NUMBER;
  const sign = signOf(base);
  if (sign === undefined || exponent.error > SHARP) return ANY_NUMBER;
  if (sign === 0) {
    return signOf(exponent) === 1
      ? near(0, (2 * base.error) ** exponent.value)
      : NO_NUMBER;
  }
  const direction = sign > 0 ? 1 : signOfPower(exponent.value);
  if (Number.isNaN(direction)) return NO_NUMBER;
  const size = Math.abs(base.value);
  const value = size ** exponent.value;
  const drift =
    (Math.abs(exponent.value) * base.error) / size +
    Math.abs(Math.log(size)) * exponent.error;
  return value < 1e-80
    ? ANY_NUMBER
    : near(direction * value, 2 * value * drift);
}

/** `eitherSign` is what every `±` stands for: 1 or -1. */
export function estimate(expr: Expr, values: Values, eitherSign = 1): Estimate {
  const of = (part: Expr) => estimate(part, values, eitherSign);
  switch (expr.kind) {
    case 'number':
      return near(Number(expr.digits));
    case 'mixed':
      return plus(
        near(Number(expr.whole)),
        times(
          near(Number(expr.top)),
          raised(near(Number(expr.bottom)), near(-1)),
        ),
      );
    case 'letter':
      return near(values[expr.name]);
    case 'sum': {
      const directions = {'+': 1, '-': -1, '±': eitherSign};
      return expr.terms.reduce(
        (total, term) => plus(total, of(term.expr), directions[term.sign]),
        near(0),
      );
    }
    case 'product':
      return expr.factors.map(of).reduce(times);
    case 'quotient':
      return times(of(expr.top), raised(of(expr.bottom), near(-1)));
    case 'power':
      return raised(of(expr.base), of(expr.exponent));
    case 'root':
      return raised(of(expr.inner), near(1 / expr.index));
    case 'abs': {
      const {value, error} = of(expr.inner);
      return {value: Math.abs(value), error};
    }
    case 'percent':
      return times(of(expr.inner), near(0.01));
    case 'group':
      return of(expr.inner);
    default:
      return ANY_NUMBER;
  }
}
