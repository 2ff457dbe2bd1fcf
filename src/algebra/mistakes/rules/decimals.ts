import {num, power, quotient} from '../../syntax/build';
import type {Line} from '../../syntax/tree';
import {isDigits, isExpr, someNode} from '../../syntax/walk';
import {rationalOf} from '../../value';
import type {FaultyRule} from '../types';
import {atParts} from '../where';
import {timesOf} from './terms';

/** `5%` as `0.5`, `5` or `0.005`. */
export const misplacePercentPoint = atParts(node =>
  node.kind === 'percent'
    ? [10, 1, 1000].map(whole => quotient(node.inner, num(whole)))
    : [],
);

const isTimesPowerOfTen = (node: Line) =>
  node.kind === 'product' &&
  node.factors.some(
    factor => factor.kind === 'power' && isDigits(factor.base, '10'),
  ) &&
  node.factors.some(({kind}) => kind === 'number');

/** `0.00052` as `5.2 × 10⁴`. */
export const movePointBackward: FaultyRule = ({start, goal, answer, typed}) => {
  const isScientific = [start, typed].some(line =>
    someNode(line, isTimesPowerOfTen),
  );
  if (goal.form !== 'scientific' && !isScientific) return [];
  if (!isExpr(answer)) return [];
  const exponent = Number(
    rationalOf(answer)?.valueOf().toExponential().split('e')[1],
  );
  return exponent ? [timesOf(answer, power(num(10), num(-2 * exponent)))] : [];
};
