import {group, negative, oppositeTerm, sum} from '../../../syntax/build';
import type {Expr, Term} from '../../../syntax/tree';
import {hasSeveralTerms, termsOf, ungroup} from '../../../syntax/walk';
import {rationalOf} from '../../../value';
import {isNegative} from '../../../value/rational';
import {allows, isAbout} from '../sites';
import {
  afterMinus,
  isZeroNumber,
  numberLike,
  numberOf,
  numberOfTerm,
} from '../terms/numbers';
import type {Edit, Site} from '../types';
import {commonDenominator} from './fractions';

/** A term with one sign and no parentheses: `- (-3)` gives `+ 3`. */
export function withOneSign({sign, expr}: Term): Term {
  if (hasSeveralTerms(expr)) return {sign, expr};
  const inner = ungroup(expr);
  const size = afterMinus(inner);
  if (size) return withOneSign(oppositeTerm({sign, expr: size}));
  return (inner.kind === 'sum' && inner.terms[0]) || {sign, expr: inner};
}

/** A signed sum as arithmetic on sizes: `-3 + 8` is `8 - 3`, `-4 - 9` is `-(4 + 9)`. */
function bySizes(larger: Term, smaller: Term): Expr {
  const terms = [larger, smaller].map(withOneSign);
  const isBelowZero = terms[0]?.sign === '-';
  return isBelowZero
    ? negative(sum(terms.map(oppositeTerm)))
    : group(sum(terms));
}

/** A plain total, such as `4 + 7 + 5 + 8`, is one piece of work. */
function addAll({node}: Site<'sum'>): Edit | undefined {
  const isPlain = ({sign, expr}: Term) =>
    sign === '+' && expr.kind === 'number';
  const total = node.terms.every(isPlain) && rationalOf(node);
  if (!total) return undefined;
  return {
    id: 'evaluate',
    name: 'add',
    mentions: () => ({chip: node}),
    make: () => ({work: node, result: numberLike(node, total)}),
  };
}

export function addNumbers(site: Site<'sum'>): Edit | undefined {
  const [first, second, ...rest] = site.node.terms;
  if (!first || !second) return undefined;
  const atOnce = rest.length > 0 && addAll(site);
  if (atOnce) return atOnce;
  const a = numberOfTerm(first);
  const b = a && numberOfTerm(second);
  if (!a || !b) return undefined;
  const needsSameBottom = commonDenominator(site) !== undefined;
  if (needsSameBottom && allows(site, 'common-denominator')) return undefined;
  const pair = sum([first, second]);
  const inPlace = (part: Expr) => sum([...termsOf(part), ...rest]);
  const sameSigns = isNegative(a) ? 'addNegatives' : 'add';
  const unlikeSigns =
    isNegative(a) || isNegative(a.add(b)) ? 'addUnlikeSigns' : 'add';
  const bySigns = a.s === b.s ? sameSigns : unlikeSigns;
  return {
    id: 'evaluate',
    name: needsSameBottom && a.d !== b.d ? 'addUnlikeFractions' : bySigns,
    mentions: () => ({chip: pair}),
    make: () => ({
      work: inPlace(
        a.abs().gte(b.abs()) || a.s === b.s
          ? bySizes(first, second)
          : bySizes(second, first),
      ),
      result: inPlace(numberLike(pair, a.add(b))),
    }),
  };
}

function addOppositeAt({node}: Site<'sum'>, term: Term, at: number): Edit {
  const subtracted = ungroup(term.expr);
  const opposite = afterMinus(subtracted) ?? negative(subtracted);
  const terms = [...node.terms];
  terms[at] = {sign: '+', expr: opposite};
  return {
    id: 'add-opposite',
    name: 'addOpposite',
    at,
    mentions: () => ({subtracted}),
    make: () => ({result: sum(terms)}),
  };
}

/** Any subtraction may be turned into an addition. */
export function addAnyOpposite(site: Site<'sum'>): Edit[] {
  return site.node.terms.flatMap((term, at) => {
    const isSubtracted = at > 0 && term.sign === '-';
    if (!isSubtracted || hasSeveralTerms(term.expr)) return [];
    return addOppositeAt(site, term, at);
  });
}

/** It helps where a negative is subtracted, or where the sum drops below zero. */
export function addOpposite(site: Site<'sum'>): Edit | undefined {
  if (!allows(site, 'add-opposite')) return undefined;
  const {terms} = site.node;
  const dropsBelowZero = (term: Term) => {
    const start = terms[0] && numberOfTerm(terms[0]);
    return start && numberOf(term.expr)?.gt(start);
  };
  const at = terms.findIndex((term, index) => {
    if (index === 0 || term.sign !== '-') return false;
    if (afterMinus(ungroup(term.expr))) return true;
    return index === 1 && isAbout(site, 'add-opposite') && dropsBelowZero(term);
  });
  const term = terms[at];
  return term && addOppositeAt(site, term, at);
}

const isZeroTerm = ({expr}: Term) => isZeroNumber(expr);

/** Clears away doubled signs and added zeros. */
export function tidySigns({node}: Site<'sum'>): Edit | undefined {
  const doubled = node.terms.find(
    ({expr}) => expr.kind === 'group' && !hasSeveralTerms(expr),
  );
  if (!doubled && !node.terms.some(isZeroTerm)) return undefined;
  const terms = node.terms.map(withOneSign).filter(term => !isZeroTerm(term));
  return {
    id: 'evaluate',
    name: doubled ? 'tidySigns' : 'dropZero',
    make: () => ({work: node, result: sum(terms)}),
  };
}
