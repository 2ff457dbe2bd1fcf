import {
  group,
  num,
  oppositeTerm,
  plus,
  power,
  product,
  sum,
} from '../../../syntax/build';
import type {Term} from '../../../syntax/tree';
import {multiplyTerms} from '../terms/multiply';
import {oppositeOf, partsOf, partsOfTerm} from '../terms/parts';
import {writeSum} from '../terms/write';
import type {Change, Edit, Site} from '../types';
import {kindOf} from './likeTerms';
import {innerTerms, isSquaredSum, twoSums} from './expanding';

const squared = ({expr}: Term) => power(expr, num(2));

const squareOf = ({expr}: Term) => multiplyTerms(partsOf(expr), partsOf(expr));

export function expandSquare(site: Site<'power'>): Edit | undefined {
  if (!isSquaredSum(site)) return undefined;
  const [a, b, third] = innerTerms(site.node.base);
  if (!a || !b || third) return undefined;
  return {
    id: 'use-pattern',
    name: b.sign === '-' ? 'expandSquaredDifference' : 'expandSquaredSum',
    mentions: () => ({a: sum([a]), b: b.expr}),
    make() {
      const twice = product([num(2), group(sum([a])), group(b.expr)]);
      const middle = [a, b]
        .map(partsOfTerm)
        .reduce(multiplyTerms, partsOf(num(2)));
      return {
        work: plus(
          power(sum([a]), num(2)),
          sum([{...b, expr: twice}]),
          squared(b),
        ),
        result: writeSum([squareOf(a), middle, squareOf(b)]),
      };
    },
  };
}

const isSameTerm = (a: Term, b: Term) =>
  a.sign === b.sign &&
  kindOf(a) === kindOf(b) &&
  partsOf(a.expr).coefficient.equals(partsOf(b.expr).coefficient);

export function differenceOfSquares(a: Term, b: Term): Change {
  return {
    work: plus(squared(a), sum([{sign: '-', expr: squared(b)}])),
    result: writeSum([squareOf(a), oppositeOf(squareOf(b))]),
  };
}

export function expandConjugates(site: Site<'product'>): Edit | undefined {
  const found = twoSums(site);
  if (!found) return undefined;
  const left = innerTerms(found.left);
  const right = innerTerms(found.right);
  if (left.length !== 2 || right.length !== 2) return undefined;
  const isOnRight = (term: Term) =>
    right.some(other => isSameTerm(term, other));
  const a = left.find(isOnRight);
  const b = left.find(term => term !== a && isOnRight(oppositeTerm(term)));
  if (!a || !b || kindOf(a) === kindOf(b)) return undefined;
  return {
    id: 'use-pattern',
    name: 'expandConjugates',
    mentions: () => ({a: sum([a]), b: b.expr}),
    make: () => found.replacedBy(differenceOfSquares(a, b)),
  };
}
