import {PARTS_REMEMBERED} from '../../../../config/solver';
import type {Expr} from '../../../syntax/tree';

/**
 * Lines share their unchanged parts, so a part that was just read is likely to
 * be asked about again. A short list is several times faster than a WeakMap.
 */
export function remembering<Reading>(read: (expr: Expr) => Reading) {
  const exprs: Expr[] = [];
  const readings: Reading[] = [];
  let oldest = 0;
  return (expr: Expr): Reading => {
    const at = exprs.indexOf(expr);
    if (at >= 0) return readings[at] as Reading;
    const reading = read(expr);
    exprs[oldest] = expr;
    readings[oldest] = reading;
    oldest = (oldest + 1) % PARTS_REMEMBERED;
    return reading;
  };
}
