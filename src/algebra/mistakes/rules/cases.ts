import {without} from '../../../utils/lists';
import {soleCore} from '../../moves/solving/shape/quadratic';
import {sidesWithUnknown, type Spot} from '../../moves/solving/shape/spot';
import {turnAround} from '../../moves/solving/shape/split';
import {numberOn} from '../../moves/solving/side/addend';
import {
  abs,
  eitherSign,
  equation,
  joined,
  letter,
  negative,
  num,
  pair,
  phrase,
  quotient,
  relation,
  root,
} from '../../syntax/build';
import {linksOf} from '../../syntax/relations';
import {isEquation, isInequality} from '../../syntax/statements';
import type {Expr, Line} from '../../syntax/tree';
import {hasLetters, isExpr, mapChildren, someNode} from '../../syntax/walk';
import {expandPlusMinus} from '../../value';
import {isNegative} from '../../value/rational';
import type {FaultyRule} from '../types';
import {atRelations} from '../where';
import {timesOf} from './terms';

const isWrapper = (node: Line) =>
  (node.kind === 'abs' || node.kind === 'power') && hasLetters(node);

/** A side without the bars or the square around its unknown. */
function unwrapped(expr: Expr): Expr {
  if (expr.kind === 'abs' && isWrapper(expr)) return expr.inner;
  return expr.kind === 'power' && isWrapper(expr)
    ? expr.base
    : mapChildren(expr, unwrapped);
}

/** A relation whose unknown shows once, in bars or squared, read with that side first. */
function wrappedIn(spot: Spot, wrapper: 'bars' | 'square') {
  const core =
    spot.unknowns.length === 1 && spot.names.length === 1 && soleCore(spot);
  if (!core || spot.sides.length !== 2) return undefined;
  if (wrapper === 'bars' ? core.base.kind !== 'abs' : core.exponent !== 2)
    return undefined;
  const [link] = linksOf(
    sidesWithUnknown(spot)[0] === 0 ? spot.relation : turnAround(spot.relation),
  );
  return (
    link && {...link, bare: unwrapped(link.left), isAlone: isWrapper(link.left)}
  );
}

/** `|x| + 2 = 5` as `x + 2 = ±5`, and `2x² = 50` as `2x = ±√50`. */
export const splitEarly = atRelations(spot => {
  const bars = wrappedIn(spot, 'bars');
  if (bars && !bars.isAlone)
    return [relation(abs(bars.bare), bars.sign, abs(bars.right))];
  const square = wrappedIn(spot, 'square');
  const isEarly =
    square && !square.isAlone && spot.sides.every(side => side.length > 0);
  return isEarly ? [equation(square.bare, eitherSign(root(square.right)))] : [];
});

/** `|x| = -3` as `x = ±3`, or as one of them. */
export const allowNegativeDistance = atRelations(spot => {
  const bars = wrappedIn(spot, 'bars');
  const distance = spot.sides.map(numberOn).find(Boolean);
  if (!bars?.isAlone || !distance || !isNegative(distance)) return [];
  const {left, bare, sign, right} = bars;
  const size = negative(right);
  return [
    relation(left, sign, size),
    relation(size, sign, left),
    relation(bare, sign, right),
    relation(bare, sign, size),
  ];
});

/** `|x| > 4` as `x > 4 or x > -4`. */
export const splitWithSameSign = atRelations(spot => {
  const bars = wrappedIn(spot, 'bars');
  if (!bars?.isAlone || !isInequality(spot.relation)) return [];
  return [relation(bars.bare, bars.sign, negative(bars.right))];
});

/** `|x| < 4` as `x < 4`. */
export const dropBars = atRelations(spot => {
  const bars = wrappedIn(spot, 'bars');
  return bars?.isAlone ? [relation(bars.bare, bars.sign, bars.right)] : [];
});

function undoSquareBy(undo: (square: Expr) => Expr): FaultyRule {
  return atRelations(spot => {
    const square = isEquation(spot.relation) && wrappedIn(spot, 'square');
    if (!square || !square.isAlone) return [];
    const size = undo(square.right);
    return [
      equation(square.bare, eitherSign(size)),
      equation(square.bare, size),
    ];
  });
}

/** `x² = 64` as `x = ±32`. */
export const halveSquare = undoSquareBy(square => quotient(square, num(2)));

/** `x² = 9` as `x = ±9`. */
export const rootOneSide = undoSquareBy(square => square);

/** `x² = 9` as `x = 81`. */
export const squareAgain = undoSquareBy(square => timesOf(square, square));

/** `x² = -9` as `x = ±3`. */
export const rootNegative = undoSquareBy(square => root(negative(square)));

function solutionsListed(answer: Line): Line[] {
  const isList =
    answer.kind === 'joined' && (answer.by === 'or' || answer.by === 'list');
  return isList
    ? answer.parts.flatMap(solutionsListed)
    : expandPlusMinus(answer);
}

/** `x² = 9` as only `x = 3`. */
export const loseSolution: FaultyRule = ({answer}) => {
  const all = solutionsListed(answer);
  if (all.length < 2) return [];
  return [...all, ...all.map(lost => joined('or', without(all, lost)))];
};

/** `x² = 7x` as `x = 7`. */
export const divideByUnknown = atRelations(
  ({sides, unknown, relation: whole, line}, {start}) => {
    const terms = sides.flat();
    const isInEvery = terms.every(({factors}) =>
      factors.some(({name}) => name === unknown),
    );
    if (line !== start || terms.length < 2 || !isInEvery) return [];
    return [
      {
        ...whole,
        sides: whole.sides.map(side => quotient(side, letter(unknown))),
      },
    ];
  },
);

/** `2 = -5` as `x = 0`, as `x = -5`, or as true of every number. */
export const misreadVanished: FaultyRule = ({start, answer, spots}) => {
  if (answer.kind !== 'phrase' || someNode(start, isWrapper)) return [];
  const leftOver = spots
    .filter(({names}) => names.length === 0)
    .flatMap(spot => linksOf(spot.relation));
  if (leftOver.length === 0 && start.kind === 'joined' && start.by !== 'system')
    return [];
  const numbers = leftOver
    .flatMap(({left, right}) => [left, right])
    .filter(isExpr);
  const bounds = leftOver.flatMap(({sign, right}) =>
    [right, num(0)].map(end =>
      relation(letter(spots[0]?.unknown ?? 'x'), sign, end),
    ),
  );
  const points = [num(0), ...numbers].map(y => pair(num(0), y));
  return [
    phrase('no-solution'),
    phrase('all-real-numbers'),
    phrase('infinitely-many'),
    ...(start.kind === 'joined' ? points : [num(0), ...numbers, ...bounds]),
  ];
};
