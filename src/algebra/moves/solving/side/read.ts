import {print} from '../../../syntax/print';
import type {Expr} from '../../../syntax/tree';
import {termsOf, ungroup} from '../../../syntax/walk';
import {
  partsOf,
  partsOfTerm,
  type TermParts,
} from '../../expressions/terms/parts';
import {writeFactor} from '../../expressions/terms/write';
import type {Addend, Factor, Side} from './addend';
import {includeFactor} from './arithmetic';

/** A side is read at every step, and many steps leave one side as it was. */
export const READ_SIDES = new WeakMap<Expr, Side>();

/** Only a counting exponent is taken apart from its base. */
function factorsFrom(written: TermParts['top'], direction: 1 | -1): Factor[] {
  return written.map(factor => {
    const times = factor.exponent.valueOf();
    const isCounting = Number.isSafeInteger(times) && times > 0;
    const base = ungroup(isCounting ? factor.base : writeFactor(factor));
    return {
      base,
      name: print(base),
      exponent: direction * (isCounting ? times : 1),
    };
  });
}

function addendFrom(parts: TermParts, written?: Addend['written']): Addend {
  const factors = [
    ...factorsFrom(parts.top, 1),
    ...factorsFrom(parts.bottom, -1),
  ];
  return {
    coefficient: parts.coefficient,
    factors: factors.reduce(includeFactor, []),
    isEitherSign: parts.isPlusMinus,
    isDecimal: parts.decimals,
    isOverBar: parts.isStacked,
    written,
  };
}

/** A whole expression as one addend. A sum becomes a bracket. */
export const readAddend = (expr: Expr) => addendFrom(partsOf(expr));

export function readSide(expr: Expr): Side {
  const known = READ_SIDES.get(expr);
  if (known) return known;
  const side = termsOf(ungroup(expr))
    .map(term => addendFrom(partsOfTerm(term), term))
    .filter(addend => addend.coefficient.n !== 0n || addend.factors.length > 0);
  READ_SIDES.set(expr, side);
  return side;
}
