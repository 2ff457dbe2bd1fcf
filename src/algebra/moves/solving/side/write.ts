import Fraction from 'fraction.js';
import {sum} from '../../../syntax/build';
import type {Expr, Term} from '../../../syntax/tree';
import {ungroup} from '../../../syntax/walk';
import {isInteger, ONE} from '../../../value/rational';
import {UNIT_TERM} from '../../expressions/terms/parts';
import {toTerm} from '../../expressions/terms/write';
import {isMonomial, type Addend, type Factor, type Side} from './addend';
import {READ_SIDES} from './read';

/** The factors on one side of the bar, with letters before brackets: `h(a + b)`. */
function factorsToward(factors: readonly Factor[], direction: 1 | -1) {
  const chosen = factors.filter(({exponent}) => exponent * direction > 0);
  return [
    ...chosen.filter(({base}) => base.kind === 'letter'),
    ...chosen.filter(({base}) => base.kind !== 'letter'),
  ].map(({base, name, exponent}) => ({
    base,
    key: name,
    exponent: exponent === direction ? ONE : new Fraction(exponent * direction),
  }));
}

function writeAfresh(addend: Addend): Term {
  const {
    coefficient,
    factors,
    isDecimal = false,
    isEitherSign = false,
  } = addend;
  return toTerm({
    ...UNIT_TERM,
    coefficient,
    top: factorsToward(factors, 1),
    bottom: factorsToward(factors, -1),
    decimals: isDecimal,
    isStacked:
      addend.isOverBar || factors.some(({base}) => base.kind === 'root'),
    isPlusMinus: isEitherSign,
  });
}

export function writeSide(side: Side): Expr {
  const addends = side.map(addend => ({
    ...addend,
    isDecimal: addend.isDecimal && !isInteger(addend.coefficient),
    written: addend.written ?? writeAfresh(addend),
  }));
  const expr = ungroup(sum(addends.map(({written}) => written)));
  // The next step need not work out again the numbers that this one just wrote.
  if (side.every(isMonomial)) READ_SIDES.set(expr, addends);
  return expr;
}

export const writeAddend = (addend: Addend) =>
  ungroup(sum([writeAfresh(addend)]));

export const writeUnsigned = (addend: Addend) =>
  ungroup(writeAfresh(addend).expr);
