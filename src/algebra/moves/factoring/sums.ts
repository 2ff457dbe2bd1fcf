import {product, signedTerms} from '../../syntax/build';
import type {Expr, Line, Path} from '../../syntax/tree';
import {children, isExpr} from '../../syntax/walk';
import {
  compareTerms,
  polynomialExpr,
  polynomialOf,
  termsExpr,
  type Monomial,
  type Polynomial,
} from '../../value';
import {addPolynomials} from '../../value/polynomial';
import {timesAsFactor} from './product';
import type {Factored, Sum} from './types';

export function readSum(node: Line, path: Path): Sum | undefined {
  if (node.kind === 'group') return readSum(node.inner, [...path, 0]);
  if (node.kind !== 'sum' || node.terms.length < 2) return undefined;
  const parts = signedTerms(node).flatMap(expr => {
    const value = polynomialOf(expr);
    return value ? [{expr, value}] : [];
  });
  if (parts.length < node.terms.length) return undefined;
  const areSingle = parts.every(({value}) => value.length === 1);
  return {
    path,
    expr: node,
    parts,
    terms: areSingle ? parts.flatMap(({value}) => value) : [],
  };
}

/** The sums that are factors of a node, or of the sides of its equations. */
export function sumsIn(node: Line, path: Path): Sum[] {
  if (isExpr(node) && timesAsFactor(node, 0) === 0) {
    const sum = readSum(node, path);
    return sum ? [sum] : [];
  }
  return children(node).flatMap((child, index) =>
    !isExpr(node) || timesAsFactor(node, index) > 0
      ? sumsIn(child, [...path, index])
      : [],
  );
}

export const totalOf = (terms: readonly Monomial[]): Polynomial =>
  terms.reduce<Polynomial>((total, term) => addPolynomials(total, [term]), []);

export const hasLikeTerms = (terms: readonly Monomial[]) =>
  terms.some((term, index) =>
    terms.slice(0, index).some(other => compareTerms(term, other) === 0),
  );

/** Terms in the order given, unless some of them combine. */
function writeTerms(terms: readonly Monomial[]): Expr {
  return hasLikeTerms(terms)
    ? polynomialExpr(totalOf(terms))
    : termsExpr(terms);
}

export function productOfSums(...factors: (readonly Monomial[])[]): Factored {
  return {kind: 'factored', result: product(factors.map(writeTerms))};
}
