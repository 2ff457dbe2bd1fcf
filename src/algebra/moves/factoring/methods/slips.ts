import {asTrinomial, pairProduct} from '../trinomial';
import type {Method} from '../types';
import {refuseSlip} from '../words';
import {COMMON_FACTOR} from './commonFactor';
import {TWO_NUMBERS} from './pairs';

/** `6x + 15` is not `2x + 5`. */
const DROP_FACTOR: Method = {
  id: 'factor-gcf',
  name: 'drop-factor',
  isTempting: sum => COMMON_FACTOR.operandFor?.(sum) !== undefined,
  make: () => refuseSlip('drop-factor'),
};

/** `x² + 5x + 6` is not `(x + 5)(x + 1)`. */
const SWAP_TARGETS: Method = {
  id: 'factor-trinomial',
  name: 'swap-targets',
  isTempting(sum) {
    const trinomial =
      sum.terms.length === 3 &&
      TWO_NUMBERS.operandFor?.(sum) &&
      asTrinomial(sum.terms);
    return (
      !!trinomial &&
      !pairProduct(trinomial).equals(trinomial.middle.coefficient)
    );
  },
  make: () => refuseSlip('swap-targets'),
};

/** Wrong turns that are never valid on an expression. */
export const SLIPS = [DROP_FACTOR, SWAP_TARGETS];
