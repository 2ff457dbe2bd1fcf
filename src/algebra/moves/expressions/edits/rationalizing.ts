import {
  oppositeTerm,
  product,
  quotient,
  root,
  sum,
} from '../../../syntax/build';
import type {Expr} from '../../../syntax/tree';
import {hasSeveralTerms, termsOf, ungroup} from '../../../syntax/walk';
import {isRounding} from '../rounding';
import {multiplyTerms} from '../terms/multiply';
import {hasRoot, isRoot, partsOf} from '../terms/parts';
import {over, writeTerm} from '../terms/write';
import type {Edit, Site} from '../types';
import {differenceOfSquares} from './patterns';
import {replacing} from './radicalArithmetic';

function clearingEdit(
  {node}: Site<'quotient'>,
  name: Edit['name'],
  by: Expr,
  cleared: Expr,
): Edit {
  const {top, bottom} = node;
  return {
    id: 'rationalize',
    name,
    mentions: () => ({by, bottom}),
    make: () => ({
      work: product([node, quotient(by, by)], 'dot'),
      result: over(
        writeTerm(multiplyTerms(partsOf(top), partsOf(by))),
        cleared,
      ),
    }),
  };
}

export function rationalize(site: Site<'quotient'>): Edit | undefined {
  if (!hasRoot(site.node.bottom)) return undefined;
  const bottom = partsOf(site.node.bottom);
  const factor = bottom.top.find(isRoot);
  if (factor?.base.kind !== 'root' || isRounding(site.goal)) return undefined;
  if (!factor.exponent.equals(1)) return undefined;
  const {inner, index} = factor.base;
  const squared = () =>
    writeTerm(multiplyTerms(partsOf(inner), partsOf(inner)));
  const by = index === 2 ? factor.base : root(squared(), index);
  return clearingEdit(
    site,
    'rationalize',
    by,
    replacing(bottom, [factor], inner),
  );
}

export function multiplyByConjugate(site: Site<'quotient'>): Edit | undefined {
  const {bottom} = site.node;
  if (!hasSeveralTerms(bottom) || isRounding(site.goal)) return undefined;
  const [a, b, third] = termsOf(ungroup(bottom));
  if (!a || !b || third || a.sign === '±' || b.sign === '±') return undefined;
  const indexes = [a, b]
    .flatMap(({expr}) => partsOf(expr).top)
    .flatMap(({base}) => (base.kind === 'root' ? [base.index] : []));
  if (!indexes.includes(2) || indexes.includes(3)) return undefined;
  const conjugate = sum([a, oppositeTerm(b)]);
  return clearingEdit(
    site,
    'conjugate',
    conjugate,
    differenceOfSquares(a, b).result,
  );
}
