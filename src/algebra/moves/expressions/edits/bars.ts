import {abs} from '../../../syntax/build';
import {hasLetters, hasSeveralTerms, ungroup} from '../../../syntax/walk';
import {toExpr, valueOf} from '../../../value';
import {isNegative, negated, ONE} from '../../../value/rational';
import {hasDecimals} from '../terms/numbers';
import {factorOf, partsOf} from '../terms/parts';
import {writeTerm} from '../terms/write';
import type {Edit, Site} from '../types';

export function absoluteValue({node}: Site<'abs'>): Edit | undefined {
  const {inner} = node;
  const value = !hasLetters(inner) && valueOf(node);
  if (!value) return undefined;
  return {
    id: 'evaluate',
    name: 'absoluteValue',
    mentions: () => ({chip: node}),
    make: () => ({
      work: node,
      result: toExpr(value, {decimals: hasDecimals(inner)}),
    }),
  };
}

/** `|-2x|` is `2|x|`. */
export function dropMinusInBars({node}: Site<'abs'>): Edit | undefined {
  if (!hasLetters(node) || hasSeveralTerms(node.inner)) return undefined;
  const term = partsOf(node.inner);
  if (!isNegative(term.coefficient)) return undefined;
  return {
    id: 'evaluate',
    name: 'minusInBars',
    mentions: () => ({chip: node}),
    make() {
      const bars = abs(ungroup(writeTerm({...term, coefficient: ONE})));
      const coefficient = negated(term.coefficient);
      const top = [factorOf(bars)];
      return {result: writeTerm({...term, coefficient, top, bottom: []})};
    },
  };
}
