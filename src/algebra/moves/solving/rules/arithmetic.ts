import {plus, quotient, sum} from '../../../syntax/build';
import {print} from '../../../syntax/print';
import type {Expr, Term} from '../../../syntax/tree';
import {isExpr, nodeAt, replaceAt, termsOf} from '../../../syntax/walk';
import {fractionExpr, rationalOf} from '../../../value';
import {hasDecimals} from '../../expressions/terms/numbers';
import type {Rule} from '../../types';
import {filledInFormula} from '../shape/formula';
import {refuse, wordsOf} from './shared';

function workedOut(expr: Expr): Expr {
  const value = rationalOf(expr);
  return value ? fractionExpr(value, {decimals: hasDecimals(expr)}) : expr;
}

const workedOutTerm = (term: Term) => workedOut(sum([term]));

function simplified(expr: Expr): Expr {
  const formula = filledInFormula(expr);
  if (!formula) return workedOut(expr);
  const {center, radical, bottom} = formula;
  const inner = plus(...termsOf(radical.inner).map(workedOutTerm));
  const spread: Term = {sign: '±', expr: {...radical, inner}};
  return quotient(
    sum([...termsOf(workedOutTerm(center)), spread]),
    workedOut(bottom),
  );
}

/** Arithmetic that is beside the point of a problem is done in one line. */
export const workOutSide: Rule = {
  owns: move => move.option === 'whole-side',
  candidates: () => [],
  apply(line, {target}) {
    const side = nodeAt(line, target);
    if (!isExpr(side)) return refuse('needsNumber');
    return {kind: 'rewrite', result: replaceAt(line, target, simplified(side))};
  },
  describe(line, {target}) {
    const side = nodeAt(line, target);
    return isExpr(side) && filledInFormula(side)
      ? wordsOf('workOutFormula')
      : wordsOf('workOutSide', {side: print(side)});
  },
};
