import {soleItem} from '../../../../utils/lists';
import {print} from '../../../syntax/print';
import type {Expr, Line, Path} from '../../../syntax/tree';
import {replaceAt} from '../../../syntax/walk';
import {fractionExpr, rationalOf} from '../../../value';
import {isOne, ONE} from '../../../value/rational';
import type {Goal, Refusal, Rewrite, Rule} from '../../types';
import {missingCorner, quadraticOn} from '../shape/quadratic';
import {
  isIsolated,
  sideAt,
  sidesWithUnknown,
  spotAt,
  type Spot,
} from '../shape/spot';
import {squareSiteIn, type SquareSite} from '../shape/vertex';
import {numberAddend, reciprocal, type Addend} from '../side/addend';
import {addToSide, multiplyAddends} from '../side/arithmetic';
import {readAddend} from '../side/read';
import {writeSide} from '../side/write';
import {offersAtFocus, operandOf, refuse, rewriteAt, wordsOf} from './shared';

const isForVertex = ({goal}: Spot) => goal.form === 'vertex';

function siteIn(spot: Spot): SquareSite | undefined {
  if (isForVertex(spot))
    return isIsolated(spot) ? squareSiteIn(spot) : undefined;
  const terms = sideAt(spot, soleItem(sidesWithUnknown(spot)) ?? -1);
  const quadratic = quadraticOn(terms, spot.unknown);
  return quadratic && {spot, terms, quadratic};
}

function addToBothSides(spot: Spot, corner: Addend): Rewrite {
  const {relation, sides} = spot;
  return rewriteAt(
    spot,
    {...relation, sides: sides.map(side => writeSide(addToSide(side, corner)))},
    {...relation, sides: sides.map(side => writeSide([...side, corner]))},
  );
}

/** With y alone, what goes into the square comes off again on the same side. */
function addAndTakeBack(
  {spot, terms, bracket}: SquareSite,
  corner: Addend,
): Rewrite {
  const [home = 1] = sidesWithUnknown(spot);
  const lead = bracket?.addend.coefficient ?? ONE;
  const inside = writeSide([...terms, corner]);
  const square = {
    ...bracket?.addend,
    ...readAddend(inside),
    coefficient: lead,
    written: undefined,
  };
  const rest = sideAt(spot, home).filter(
    addend => !spot.unknowns.includes(addend),
  );
  const takenBack = multiplyAddends(corner, numberAddend(lead.neg()));
  const side = writeSide([square, ...rest, takenBack]);
  return rewriteAt(spot, replaceAt(spot.relation, [home], side));
}

function complete(site: SquareSite, operand: Expr): Rewrite | Refusal {
  const {spot, quadratic} = site;
  const values = {
    unknown: spot.unknown,
    middle: print(fractionExpr(quadratic.b)),
  };
  if (!isOne(quadratic.a)) return refuse('leadNotOne', values);
  if (quadratic.c.n !== 0n) return refuse('constantInTheWay', values);
  const amount = missingCorner(quadratic);
  if (!rationalOf(operand)?.equals(amount))
    return refuse('wrongCorner', values);

  const corner = numberAddend(amount);
  return isForVertex(spot)
    ? addAndTakeBack(site, corner)
    : addToBothSides(spot, corner);
}

export const completeSquare: Rule = {
  candidates: offersAtFocus(spot => {
    const quadratic = siteIn(spot)?.quadratic;
    if (!quadratic?.b.n || quadratic.c.equals(missingCorner(quadratic)))
      return [];
    const operand = fractionExpr(missingCorner(quadratic));
    return [{id: 'complete-square', target: spot.path, operand}];
  }),
  apply(line, move, goal) {
    const spot = spotAt(line, move.target, goal);
    const site = siteIn(spot);
    const operand = operandOf(move);
    if (!site) return refuse('constantInTheWay', {unknown: spot.unknown});
    return operand ? complete(site, operand) : refuse('needsNumber');
  },
  describe(line, move, goal) {
    const spot = spotAt(line, move.target, goal);
    const site = siteIn(spot);
    const values = {
      operand: move.operand ? print(move.operand) : '',
      unknown: (site?.spot ?? spot).unknown,
      terms: print(
        writeSide(site?.terms.filter(({factors}) => factors.length > 0) ?? []),
      ),
    };
    return {
      ...wordsOf(
        isForVertex(spot) ? 'completeInPlace' : 'completeSquare',
        values,
      ),
      openLabel: {key: 'solvingMoves.corner.open'},
      question: {
        kind: 'operand',
        ask: {key: 'solvingMoves.corner.ask', values},
      },
    };
  },
};

/** The relation that a side belongs to, read for the letter whose terms are grouped. */
function groupedSpot(line: Line, sidePath: Path, goal: Goal): Spot {
  const spot = spotAt(line, sidePath.slice(0, -1), goal);
  return (isForVertex(spot) && squareSiteIn(spot)?.spot) || spot;
}

/** Takes a factor out of only the terms with one letter: `P(1 + rt)`, `-3(x² - 4x) - 5`. */
export const factorFromUnknowns: Rule = {
  owns: move => move.option === 'from-unknowns',
  candidates: () => [],
  apply(line, move, goal) {
    const operand = operandOf(move);
    if (!operand) return refuse('needsNumber');
    const spot = groupedSpot(line, move.target, goal);
    const side = sideAt(spot, move.target.at(-1) ?? 0);
    const common = readAddend(operand);
    const inside = side
      .filter(addend => spot.unknowns.includes(addend))
      .map(addend => multiplyAddends(addend, reciprocal(common)));
    const rest = side.filter(addend => !spot.unknowns.includes(addend));
    const factored = multiplyAddends(common, readAddend(writeSide(inside)));
    return {
      kind: 'rewrite',
      result: replaceAt(line, move.target, writeSide([factored, ...rest])),
    };
  },
  describe(line, move, goal) {
    const spot = groupedSpot(line, move.target, goal);
    const math = move.operand ? print(move.operand) : '';
    const values = {operand: math, unknown: spot.unknown};
    return {
      ...wordsOf(isForVertex(spot) ? 'factorLead' : 'factorUnknown', values),
      operation: {math},
    };
  },
};
