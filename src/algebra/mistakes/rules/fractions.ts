import Fraction from 'fraction.js';
import {groupsBy} from '../../../utils/lists';
import {
  afterMinus,
  isNumber,
  numberOf,
} from '../../moves/expressions/terms/numbers';
import {num, plus, product, quotient, signedTerms} from '../../syntax/build';
import {print} from '../../syntax/print';
import type {Expr} from '../../syntax/tree';
import {
  children,
  factorsOf,
  hasKind,
  hasLetters,
  isExpr,
  replaceAt,
  someNode,
  ungroup,
} from '../../syntax/walk';
import {ONE} from '../../value/rational';
import type {FaultyRule} from '../types';
import {atParts} from '../where';
import {scaled, timesOf, totalOf} from './terms';

/** A term's number as it is written, which `3/6` is not once it is a value. */
interface Written {
  top: Fraction;
  bottom: Fraction;
  rest: Expr;
}

function asWritten(term: Expr): Written {
  const size = afterMinus(ungroup(term));
  if (size) {
    const written = asWritten(size);
    return {...written, top: written.top.neg()};
  }
  const [lead = term, ...others] = factorsOf(ungroup(term)).map(ungroup);
  if (!isNumber(lead)) return {top: ONE, bottom: ONE, rest: term};
  const [top = ONE, bottom = ONE] = (
    lead.kind === 'quotient' ? children(lead) : [lead]
  ).map(numberOf);
  return {top, bottom, rest: product(others)};
}

/** What goes under the added tops: the bottoms added, subtracted, multiplied or matched. */
const WRONG_BOTTOMS: ((like: Written[]) => Fraction)[] = [
  like => totalOf(like.map(({bottom}) => bottom)),
  like =>
    totalOf(
      like.map(({top, bottom}, at) => (at > 0 ? bottom.mul(top.s) : bottom)),
    ),
  like => totalOf(like.map(({top, bottom}) => bottom.mul(top.s))).abs(),
  like => like.reduce((all, {bottom}) => all.mul(bottom), new Fraction(1)),
  like => like.reduce((all, {bottom}) => all.lcm(bottom), new Fraction(1)),
];

function addedAcross(node: Expr): Expr[] {
  if (node.kind !== 'sum' || node.terms.length < 2) return [];
  if (!hasKind(node, 'quotient')) return [];
  const groups = groupsBy(signedTerms(node).map(asWritten), ({rest}) =>
    print(rest),
  );
  const addsFractions = (like: Written[]) =>
    like.length > 1 && like.some(({top, bottom}) => !top.divisible(bottom));
  if (!groups.some(addsFractions)) return [];
  return WRONG_BOTTOMS.flatMap(bottomOf => {
    if (groups.some(like => bottomOf(like).n === 0n)) return [];
    const totals = groups.map(like => {
      const tops = totalOf(like.map(({top}) => top));
      return scaled(tops.div(bottomOf(like)), like[0].rest);
    });
    return [plus(...totals)];
  });
}

/** `1/2 + 1/3` as `2/5`. */
export const addAcross = atParts(addedAcross);

/** The same, in the sum that a move on both sides leaves to be worked out. */
export const addAcrossInMove: FaultyRule = ({steps, goal}) =>
  steps.flatMap(({work}) => {
    if (goal.task !== 'solve' || work?.kind !== 'relation') return [];
    return work.sides.flatMap((side, at) =>
      hasLetters(side)
        ? []
        : addedAcross(side).map(wrong => replaceAt(work, [at], wrong)),
    );
  });

const holdsFraction = (expr: Expr) =>
  someNode(
    expr,
    node => isExpr(node) && ['quotient', 'mixed'].includes(node.kind),
  );

/** Dividing with the first fraction flipped, with neither, or with both. */
export const flipWrongFraction = atParts(node => {
  if (node.kind !== 'quotient') return [];
  const isPower = (expr: Expr) => hasKind(expr, 'power');
  if (!children(node).some(part => holdsFraction(part) && !isPower(part)))
    return [];
  const unflipped = timesOf(node.top, node.bottom);
  return [
    quotient(node.bottom, node.top),
    unflipped,
    quotient(num(1), unflipped),
  ];
});
