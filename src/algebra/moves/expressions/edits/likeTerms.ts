import {group, plus, product, sum} from '../../../syntax/build';
import type {Expr, Term} from '../../../syntax/tree';
import {hasSeveralTerms} from '../../../syntax/walk';
import {fractionExpr} from '../../../value';
import {ONE} from '../../../value/rational';
import {allows} from '../sites';
import {isNumber} from '../terms/numbers';
import {
  allFactors,
  type Factor,
  isLetter,
  isRoot,
  partsOf,
  partsOfTerm,
  type TermParts,
} from '../terms/parts';
import {isPlainTerm, toTerm, writeTerm} from '../terms/write';
import type {Edit, Site} from '../types';

/** The terms of one kind, in the order in which they were written. */
type LikeTerms = [Term, ...Term[]];

function keyOfFactors(factors: Factor[]): string {
  if (factors.length === 0) return '';
  const keys = factors.map(({key, exponent}) =>
    exponent === ONE ? key : `${key}^${exponent.valueOf()}`,
  );
  return keys.sort().join();
}

/** Like terms have the same kind. */
export function kindOf({expr}: Term): string {
  const {top, bottom} = partsOf(expr);
  return `${keyOfFactors(top)}/${keyOfFactors(bottom)}`;
}

function sortIntoKinds(terms: Term[], canJoin: (expr: Expr) => boolean) {
  const kinds = new Map<string | number, LikeTerms>();
  terms.forEach((term, index) => {
    const kind = term.sign !== '±' && canJoin(term.expr) ? kindOf(term) : index;
    const others = kinds.get(kind);
    if (others) others.push(term);
    else kinds.set(kind, [term]);
  });
  return [...kinds.values()];
}

function degreeOf({expr}: Term): number {
  const {top, bottom} = partsOf(expr);
  const totalIn = (factors: Factor[]) =>
    factors
      .filter(isLetter)
      .reduce((total, {exponent}) => total + exponent.valueOf(), 0);
  return totalIn(top) - totalIn(bottom);
}

function descending(terms: Term[]): Term[] {
  return terms
    .map((term, index) => ({term, index, degree: degreeOf(term)}))
    .sort((a, b) => b.degree - a.degree || a.index - b.index)
    .map(({term}) => term);
}

/** `4x + 3x` as `(4 + 3)x`. */
function gathered(like: LikeTerms): Term {
  if (like.length === 1) return like[0];
  const numbers = like
    .map(partsOfTerm)
    .map(term => fractionExpr(term.coefficient, term));
  const count = group(plus(...numbers));
  const unit = {...partsOf(like[0].expr), coefficient: ONE};
  const isNumber = allFactors(unit).length === 0;
  const letters = writeTerm(unit);
  const factors = letters.kind === 'product' ? letters.factors : [letters];
  return {sign: '+', expr: isNumber ? count : product([count, ...factors])};
}

function addLike(a: TermParts, b: TermParts): TermParts {
  const coefficient = a.coefficient.add(b.coefficient);
  return {...a, coefficient, decimals: a.decimals || b.decimals};
}

function combined(like: LikeTerms): Term[] {
  if (like.length === 1) return like;
  const total = like.map(partsOfTerm).reduce(addLike);
  return total.coefficient.n === 0n ? [] : [toTerm(total)];
}

function combineAmong(
  site: Site<'sum'>,
  canJoin: (expr: Expr) => boolean,
): Edit | undefined {
  const {terms} = site.node;
  if (terms.length < 2) return undefined;
  const isArithmetic = terms.every(({expr}) => isNumber(expr));
  const hasOneSign = terms.every(({sign}) => sign !== '±');
  if (isArithmetic && hasOneSign && allows(site, 'evaluate')) return undefined;
  const kinds = sortIntoKinds(terms, canJoin);
  const example = kinds.find(like => like.length > 1);
  if (!example) return undefined;
  const isRadical = partsOf(example[0].expr).top.some(isRoot);
  return {
    id: 'combine-like',
    name: isRadical ? 'combineRadicals' : 'combineLike',
    mentions: () => ({
      first: sum(example.slice(0, 1)),
      second: sum(example.slice(1, 2)),
    }),
    make() {
      const totals = kinds.flatMap(combined);
      const isPolynomial = terms.every(
        ({expr}) => canJoin(expr) && partsOf(expr).top.every(isLetter),
      );
      const reorders = isPolynomial && site.goal.task !== 'solve';
      return {
        work: sum(kinds.map(gathered)),
        result: sum(reorders ? descending(totals) : totals),
      };
    },
  };
}

export const combineLike = (site: Site<'sum'>) =>
  combineAmong(site, expr => !hasSeveralTerms(expr));

/** Finished terms may join while others still need work: `2x + 3x + 4(x - 1)`. */
export function combinePlainTerms(site: Site<'sum'>): Edit | undefined {
  const hasLetterTerm = site.node.terms.some(
    ({expr}) => expr.kind !== 'number' && isPlainTerm(expr),
  );
  if (!hasLetterTerm && site.goal.task === 'evaluate') return undefined;
  const edit = combineAmong(site, expr => isPlainTerm(expr) || isNumber(expr));
  return edit && {...edit, at: 0};
}

export function orderTerms({node}: Site<'sum'>): Edit | undefined {
  const terms = descending(node.terms);
  if (terms.every((term, at) => term === node.terms[at])) return undefined;
  return {
    id: 'combine-like',
    name: 'orderTerms',
    make: () => ({result: sum(terms)}),
  };
}
