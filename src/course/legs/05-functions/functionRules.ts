import type {Notation} from '../../../algebra/syntax/tree';
import {math} from '../../kit';
import type {Random} from '../../kit';

/** The right side of a function of x, as it is written and as it computes. */
export interface FunctionRule {
  written: Notation;
  at: (x: number) => number;
}

/** 3x − 1, or 7 − 2x where the rate is negative. */
export function linearRule(rate: number, start: number): FunctionRule {
  const leadsWithStart = rate < 0 && start > 0;
  return {
    written: leadsWithStart
      ? math`${start} + ${rate}x`
      : math`${rate}x + ${start}`,
    at: x => rate * x + start,
  };
}

/** x² − 2x or 2x² + 5: two terms, so that it fits a phone with numbers put in. */
export function drawQuadraticRule(random: Random): FunctionRule {
  const a = random.pick([1, 1, 1, 2, 3, -1]);
  const b = random.chance(0.5) ? random.signed(1, 5) : 0;
  const c = b === 0 ? random.signed(1, 9) : 0;
  return {
    written: math`${a}x^2 + ${b}x + ${c}`,
    at: x => a * x * x + b * x + c,
  };
}
