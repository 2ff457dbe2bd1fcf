import {without} from '../../../utils/lists';
import {
  factorOf,
  isRoot,
  partsOf,
  type TermParts,
} from '../../moves/expressions/terms/parts';
import {writeTerm} from '../../moves/expressions/terms/write';
import {num, plus, quotient, root, sum} from '../../syntax/build';
import type {Expr} from '../../syntax/tree';
import {hasSeveralTerms, termsOf, ungroup} from '../../syntax/walk';
import {fractionExpr, toExpr, valueOf} from '../../value';
import {isOne, ONE} from '../../value/rational';
import {atParts} from '../where';
import {atSums, joinedAs} from './likeTerms';
import {pairsAmong, perPart, scaled, timesOf} from './terms';

interface Radical {
  outside: TermParts;
  inside: Expr;
}

/** A term with just one square root in it. */
function radicalIn(term: TermParts): Radical | undefined {
  const [factor, another] = term.top.filter(isRoot);
  if (factor?.base.kind !== 'root' || another || !isOne(factor.exponent))
    return undefined;
  return {
    outside: {...term, top: without(term.top, factor)},
    inside: factor.base.inner,
  };
}

/** `√12` as the `2` and `3` of `2√3`. */
const simplified = perPart((node): Radical | undefined => {
  const value = node.kind === 'root' && node.index === 2 && valueOf(node);
  if (!value) return undefined;
  const term = partsOf(toExpr(value));
  return radicalIn(term) ?? {outside: term, inside: num(1)};
});

/** `√36` as `18`, and `√72` as `18√2`. */
export const halveForRoot = atParts(node => {
  if (node.kind !== 'root') return [];
  const term = partsOf(node.inner);
  const lettersRooted = root(
    writeTerm({...term, coefficient: ONE}),
    node.index,
  );
  const ways = [
    quotient(node.inner, num(node.index)),
    scaled(term.coefficient.div(2), lettersRooted),
  ];
  const taken = simplified(node)?.outside.coefficient;
  return taken && !isOne(taken) ? [...ways, scaled(taken.div(2), node)] : ways;
});

/** `√12` as `4√3`. */
export const pullSquareWhole = atParts(node => {
  const outside = simplified(node)?.outside;
  if (!outside) return [];
  const byNumber = isOne(outside.coefficient)
    ? []
    : [scaled(outside.coefficient, node)];
  if (outside.top.length === 0) return byNumber;
  return [
    ...byNumber,
    timesOf(writeTerm(outside), node),
    timesOf(writeTerm({...outside, coefficient: ONE}), node),
  ];
});

/** `√(9 + 16)` as `3 + 4`. */
export const rootEachTerm = atParts(node => {
  if (node.kind !== 'root' || !hasSeveralTerms(node.inner)) return [];
  const terms = termsOf(ungroup(node.inner));
  return [
    sum(terms.map(({sign, expr}) => ({sign, expr: root(expr, node.index)}))),
  ];
});

/** `√2 + √3` as `√5`, and `3√2 + 4√2` as `7√4`. */
export const addUnderRoots = atSums(terms =>
  pairsAmong(terms).flatMap(pair => {
    const [first, second] = pair.map(radicalIn);
    if (!first || !second) return [];
    const sign = ONE.mul(pair[0].coefficient.s * pair[1].coefficient.s);
    const under = (by = sign) => [
      factorOf(root(plus(first.inside, scaled(by, second.inside)))),
    ];
    const written = pair.filter(term => !term.coefficient.abs().equals(1));
    const front = written[0]?.coefficient.abs() ?? ONE;
    const ways = [joinedAs(pair, under()), joinedAs(pair, under(ONE))];
    if (written.length < 2)
      ways.push({...pair[0], coefficient: front, top: under()});
    return ways.map(one => [one, ...without(terms, ...pair)]);
  }),
);

/** `2√3` as `√6` or `3√2`, and `3√72` as `(3 + 6)√2`. */
export const mixInProduct = atParts(node => {
  const radical = node.kind === 'product' && radicalIn(partsOf(node));
  if (!radical) return [];
  const {inside} = radical;
  const outside = writeTerm(radical.outside);
  const ways = [root(timesOf(outside, inside)), timesOf(inside, root(outside))];
  const reduced = simplified(root(inside));
  if (!reduced || isOne(reduced.outside.coefficient)) return ways;
  const coefficient = radical.outside.coefficient.add(
    reduced.outside.coefficient,
  );
  return [
    ...ways,
    timesOf(writeTerm({...reduced.outside, coefficient}), root(reduced.inside)),
  ];
});

/** `√6/2` as `√3`, and `10/√5` as `√2` or `2`. */
export const mixInQuotient = atParts(node => {
  if (node.kind !== 'quotient') return [];
  const [top, bottom] = [ungroup(node.top), ungroup(node.bottom)];
  if ((top.kind === 'root') === (bottom.kind === 'root')) return [];
  const bare = (expr: Expr) => (expr.kind === 'root' ? expr.inner : expr);
  const mixed = quotient(bare(top), bare(bottom));
  return [root(mixed), mixed];
});

/** `2 + 3√5` as `5√5`, and `2 + √5` as `√7`. */
export const mixInSum = atSums(terms => {
  const number = terms.find(term => term.top.length === 0);
  return terms.flatMap(term => {
    const radical = radicalIn(term);
    if (!number || !radical) return [];
    const under = factorOf(
      root(plus(radical.inside, fractionExpr(number.coefficient))),
    );
    const ways = [joinedAs([term, number], term.top), {...term, top: [under]}];
    return ways.map(one => [one, ...without(terms, term, number)]);
  });
});
