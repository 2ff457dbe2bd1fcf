import {BOUNDS} from '../../../../config/bounds';
import {group, num, oppositeTerm, product, sum} from '../../../syntax/build';
import type {Expr, Term} from '../../../syntax/tree';
import {Unreadable} from '../../../syntax/unreadable';
import {
  hasSeveralTerms,
  isDigits,
  termsOf,
  ungroup,
} from '../../../syntax/walk';
import {indexOf, withSign} from '../sites';
import {multiplyTerms} from '../terms/multiply';
import {partsOfSum} from '../terms/parts';
import {writeSum} from '../terms/write';
import type {Change, Edit, Site} from '../types';

export const innerTerms = (expr: Expr) => termsOf(ungroup(expr));

const isPlainSum = (expr: Expr) =>
  hasSeveralTerms(expr) && innerTerms(expr).every(({sign}) => sign !== '±');

/** Each term of one factor times each term of the other. */
function multiplyOut(
  left: Expr,
  right: Expr,
): Required<Omit<Change, 'takesSign'>> {
  if (
    innerTerms(left).length * innerTerms(right).length >
    BOUNDS.writtenExpansion
  ) {
    throw new Unreadable('tooBig');
  }
  const unworked = innerTerms(left).flatMap(({sign, expr}) =>
    innerTerms(right).map(term => ({
      sign,
      expr: product([expr, group(ungroup(sum([term])))]),
    })),
  );
  const rightTerms = partsOfSum(right);
  const products = partsOfSum(left).flatMap(a =>
    rightTerms.map(b => multiplyTerms(a, b)),
  );
  return {work: sum(unworked), result: writeSum(products)};
}

/** The one sum in a product, and all that multiplies it, sign included. */
export function outsideAndSum(site: Site<'product'>) {
  const {factors, style} = site.node;
  const [inside, another] = factors.filter(hasSeveralTerms);
  if (!inside || another) return undefined;
  const others = factors.filter(factor => factor !== inside);
  return {outside: withSign(site, ungroup(product(others, style))), inside};
}

export function distributeFactor(site: Site<'product'>): Edit | undefined {
  const found = outsideAndSum(site);
  if (!found) return undefined;
  const {outside, inside} = found;
  return {
    id: 'distribute',
    name: 'distribute',
    mentions: () => ({chip: outside, inside}),
    make: () => ({...multiplyOut(outside, inside), takesSign: true}),
  };
}

/** The first two sums of a product, and a way to put something in their place. */
export function twoSums({node}: Site<'product'>) {
  const [left, right] = node.factors.filter(isPlainSum);
  if (!left || !right) return undefined;
  const inPlace = (part: Expr) => {
    if (node.factors.length === 2) return part;
    const factors = [...node.factors];
    factors.splice(factors.indexOf(left), 1, group(part));
    factors.splice(factors.indexOf(right), 1);
    return product(factors, node.style);
  };
  const replacedBy = ({work, result}: Change): Change => ({
    work: work && inPlace(work),
    result: inPlace(result),
  });
  return {left, right, replacedBy};
}

export function multiplySums(site: Site<'product'>): Edit | undefined {
  const found = twoSums(site);
  if (!found) return undefined;
  const {left, right, replacedBy} = found;
  return {
    id: 'distribute',
    name: 'multiplySums',
    mentions: () => ({chip: left, right}),
    make: () => replacedBy(multiplyOut(left, right)),
  };
}

/** Parentheses that are only added come off as they are. */
const opened = (term: Term) =>
  term.sign === '+' && hasSeveralTerms(term.expr)
    ? innerTerms(term.expr)
    : [term];

const isGroupTerm = ({expr}: Term) => hasSeveralTerms(expr);

export function distributeMinus({node}: Site<'sum'>): Edit[] | undefined {
  if (!node.terms.some(isGroupTerm)) return undefined;
  return node.terms.flatMap(({sign, expr}, at): Edit | [] => {
    if (sign !== '-' || !hasSeveralTerms(expr)) return [];
    const inPlace = (terms: Term[]) =>
      sum(node.terms.flatMap((term, i) => (i === at ? terms : opened(term))));
    return {
      id: 'distribute',
      name: 'distributeMinus',
      at,
      mentions: () => ({chip: sum([{sign, expr}]), inside: expr}),
      make: () => ({
        work: inPlace(termsOf(multiplyOut(num(-1), expr).work)),
        result: inPlace(innerTerms(expr).map(oppositeTerm)),
      }),
    };
  });
}

export function openAddedGroups({node}: Site<'sum'>): Edit | undefined {
  const signs = node.terms.filter(isGroupTerm).map(({sign}) => sign);
  if (!signs.includes('+') || signs.includes('-')) return undefined;
  return {
    id: 'distribute',
    name: 'dropParentheses',
    make: () => ({work: node, result: sum(node.terms.flatMap(opened))}),
  };
}

/** Parentheses around a whole line, a whole top, or the like. */
export function dropIdleParentheses(site: Site<'group'>): Edit | undefined {
  const around = site.parent?.node;
  const isWorking =
    around?.kind === 'sum' ||
    around?.kind === 'product' ||
    around?.kind === 'percent' ||
    (around?.kind === 'quotient' && around.style === 'obelus') ||
    (around?.kind === 'power' && indexOf(site) === 0);
  if (isWorking) return undefined;
  return {
    id: 'evaluate',
    name: 'dropParentheses',
    make: () => ({result: ungroup(site.node)}),
  };
}

export const isSquaredSum = ({node}: Site<'power'>) =>
  isDigits(node.exponent, '2') && isPlainSum(node.base);

export function multiplySquare(site: Site<'power'>): Edit | undefined {
  if (!isSquaredSum(site)) return undefined;
  const {base} = site.node;
  return {
    id: 'distribute',
    name: 'multiplySquare',
    mentions: () => ({chip: product([base, base]), base}),
    make: () => multiplyOut(base, base),
  };
}
