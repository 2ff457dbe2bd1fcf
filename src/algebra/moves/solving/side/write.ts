import {num, power, product, quotient, sum} from '../../../syntax/build';
import type {Expr, Term} from '../../../syntax/tree';
import {ungroup} from '../../../syntax/walk';
import {fractionExpr} from '../../../value';
import {isNegative} from '../../../value/rational';
import {sizeOf, type Addend, type Factor, type Side} from './addend';

/** Letters go before brackets and roots: `2h(a + b)`. */
function writeFactors(lead: Expr, factors: readonly Factor[]): Expr {
  const ordered = [
    ...factors.filter(({base}) => base.kind === 'letter'),
    ...factors.filter(({base}) => base.kind !== 'letter'),
  ];
  const written = ordered.map(({base, exponent}) => {
    const times = Math.abs(exponent);
    return times === 1 ? base : power(base, num(times));
  });
  const isLeadUnwritten = lead.kind === 'number' && lead.digits === '1';
  return product(isLeadUnwritten ? written : [lead, ...written]);
}

function writeSize(addend: Addend): Expr {
  const {coefficient, factors, isDecimal, isOverBar} = sizeOf(addend);
  const amount = fractionExpr(coefficient, {decimals: isDecimal});
  if (factors.length === 0) return amount;

  const above = factors.filter(({exponent}) => exponent > 0);
  const below = factors.filter(({exponent}) => exponent < 0);
  const isFraction = amount.kind === 'quotient';
  const sharesBar = isOverBar || above.some(({base}) => base.kind === 'root');
  if (below.length === 0 && !(isFraction && sharesBar)) {
    return writeFactors(amount, above);
  }
  return quotient(
    writeFactors(isFraction ? amount.top : amount, above),
    writeFactors(isFraction ? amount.bottom : num(1), below),
  );
}

function writeTerm(addend: Addend): Term {
  if (addend.written) return addend.written;
  const expr = writeSize(addend);
  if (addend.isEitherSign) return {sign: '±', expr};
  return {sign: isNegative(addend.coefficient) ? '-' : '+', expr};
}

export const writeSide = (side: Side) => ungroup(sum(side.map(writeTerm)));

export const writeAddend = (addend: Addend) => writeSide([addend]);

/** A term without its sign, the way that the line shows it. */
export function writeUnsigned(addend: Addend): Expr {
  const {written, coefficient} = addend;
  const showsItsSign = (written?.sign === '-') === isNegative(coefficient);
  return written && showsItsSign ? ungroup(written.expr) : writeSize(addend);
}
