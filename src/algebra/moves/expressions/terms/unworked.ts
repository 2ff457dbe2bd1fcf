import type Fraction from 'fraction.js';
import {num, power, product, sum} from '../../../syntax/build';
import type {Expr, Sign, Term} from '../../../syntax/tree';
import {termsOf} from '../../../syntax/walk';
import {fractionExpr} from '../../../value';
import {isOne} from '../../../value/rational';
import {groupByBase, type SameBase} from './multiply';
import type {Factor, TermParts} from './parts';
import {over, writeFactor, writeRun} from './write';

function unworkedPower({base, added, subtracted}: SameBase): Expr {
  const [only] = added;
  if (only && added.length + subtracted.length === 1) return writeFactor(only);
  const terms = (factors: Factor[], sign: Sign): Term[] =>
    factors.map(({exponent}) => ({sign, expr: fractionExpr(exponent)}));
  const [first, ...rest] = [...terms(added, '+'), ...terms(subtracted, '-')];
  return power(base, sum([...(first ? termsOf(first.expr) : []), ...rest]));
}

/** `12x⁸/(4x²)` as `(12/4)x^(8 - 2)`. */
export function unworkedTerm(term: TermParts): Expr {
  const numbers = (values: Fraction[]) =>
    product(
      values.map(value => fractionExpr(value, term)),
      'dot',
    );
  const bases = groupByBase(term);
  const top = bases.filter(({side}) => side === 'top').map(unworkedPower);
  const bottom = bases.filter(({side}) => side === 'bottom').map(unworkedPower);
  const [above, below] = [numbers(term.multipliers), numbers(term.divisors)];
  if (bottom.length === 0) return writeRun(over(above, below), top);
  return over(writeRun(above, top), writeRun(below, bottom));
}

/** `(-2x⁴)³` as `(-2)³x^(4·3)`. */
export function unworkedRaising(
  {coefficient, top, bottom}: TermParts,
  by: Expr,
): Expr {
  const raised = ({base, exponent}: Factor) =>
    power(
      base,
      isOne(exponent) ? by : product([fractionExpr(exponent), by], 'dot'),
    );
  const run = (whole: bigint, factors: Factor[]) =>
    writeRun(
      whole === 1n ? num(1) : power(num(whole), by),
      factors.map(raised),
    );
  return over(
    run(coefficient.s * coefficient.n, top),
    run(coefficient.d, bottom),
  );
}
