import type {Line} from '../../syntax/tree';
import {mapChildren, nodeAt, replaceAt, someNode} from '../../syntax/walk';
import {degreeOf, fractionExpr, rationalOf} from '../../value';
import type {MoveId} from '../ids';
import type {
  Goal,
  Move,
  MoveWords,
  Refusal,
  Rewrite,
  Rule,
  Rules,
} from '../types';
import {COMMON_FACTOR, COMMON_GROUP} from './methods/commonFactor';
import {GROUP_PAIRS} from './methods/grouping';
import {GROUP_TERMS} from './methods/groups';
import {SPLIT_MIDDLE, TWO_NUMBERS} from './methods/pairs';
import {
  DIFFERENCE_OF_SQUARES,
  HIDDEN_SQUARE,
  PERFECT_SQUARE,
  TWO_CUBES,
} from './methods/patterns';
import {SLIPS} from './methods/slips';
import {putFactors} from './product';
import {readSum, sumsIn} from './sums';
import type {Method, Sum} from './types';
import {wordsFor} from './words';

/** In the order that a teacher tries them. */
export const METHODS = [
  COMMON_FACTOR,
  COMMON_GROUP,
  DIFFERENCE_OF_SQUARES,
  TWO_CUBES,
  PERFECT_SQUARE,
  TWO_NUMBERS,
  SPLIT_MIDDLE,
  GROUP_PAIRS,
  HIDDEN_SQUARE,
  GROUP_TERMS,
];

const moveOf = ({id, name}: Method, {path}: Sum): Move => ({
  id,
  target: path,
  option: name,
});

export function helpfulMove(method: Method, sum: Sum): Move | undefined {
  if (!method.operandFor)
    return method.make(sum).kind === 'factored'
      ? moveOf(method, sum)
      : undefined;
  const operand = method.operandFor(sum);
  return operand && {...moveOf(method, sum), operand};
}

const methodOf = (move: Move) =>
  [...METHODS, ...SLIPS].find(
    ({id, name}) => id === move.id && name === move.option,
  );

function locate(line: Line, move: Move): {method: Method; sum: Sum} {
  const method = methodOf(move);
  const sum = readSum(nodeAt(line, move.target), move.target);
  if (!method || !sum)
    throw new Error(`There is no sum for ${move.id} to factor`);
  return {method, sum};
}

const isDecimal = (node: Line) =>
  node.kind === 'number' && node.digits.includes('.');

function withDecimals(line: Line): Line {
  const number = line.kind === 'quotient' && rationalOf(line);
  return number
    ? fractionExpr(number, {decimals: true})
    : mapChildren(line, withDecimals);
}

function apply(line: Line, move: Move): Rewrite | Refusal {
  const {method, sum} = locate(line, move);
  const made = method.make(sum, move.operand);
  if (made.kind === 'refusal') return made;
  const styled = someNode(sum.expr, isDecimal)
    ? withDecimals
    : (same: Line) => same;
  const result = styled(putFactors(line, sum.path, made.result));
  if (!made.work) return {kind: 'rewrite', result};
  return {
    kind: 'rewrite',
    result,
    work: styled(replaceAt(line, sum.path, made.work)),
  };
}

function describe(line: Line, move: Move): MoveWords {
  const {method, sum} = locate(line, move);
  const {operand} = move;
  return wordsFor(method, {
    sum: sum.expr,
    ...method.mentions?.(sum),
    ...(operand && {operand}),
  });
}

/** Solving factors only to bring a degree down. */
function sumsToOffer(line: Line, {task}: Goal): Sum[] {
  const isCurved = ({parts}: Sum) =>
    parts.some(({value}) => degreeOf(value) > 1);
  if (task === 'factor') return sumsIn(line, []);
  return task === 'solve' ? sumsIn(line, []).filter(isCurved) : [];
}

function offerOf(method: Method, sum: Sum): Move[] {
  const helpful = helpfulMove(method, sum);
  if (helpful) return [helpful];
  return method.isTempting(sum) ? [moveOf(method, sum)] : [];
}

function ruleWithId(id: MoveId): Rule {
  return {
    owns: move => methodOf(move) !== undefined,
    candidates(line, goal) {
      const known = goal.task === 'factor' ? [...METHODS, ...SLIPS] : METHODS;
      const methods = known.filter(method => method.id === id);
      return sumsToOffer(line, goal).flatMap(sum =>
        methods.flatMap(method => offerOf(method, sum)),
      );
    },
    apply,
    describe,
  };
}

export const FACTORING_RULES: Rules = Object.fromEntries(
  METHODS.map(({id}) => [id, ruleWithId(id)]),
);
