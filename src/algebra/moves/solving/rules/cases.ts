import {joined, relation as relate} from '../../../syntax/build';
import {hasPlusMinus} from '../../../syntax/plusMinus';
import {print} from '../../../syntax/print';
import {linksOf} from '../../../syntax/relations';
import type {Expr, Relation} from '../../../syntax/tree';
import {expandPlusMinus} from '../../../value';
import type {Move, MoveWords, Refusal, Rewrite, Rule} from '../../types';
import {barsIn, joinerFor, splitBars, turnAround} from '../shape/split';
import {isInequality} from '../../../syntax/statements';
import {spotAt, type Spot} from '../shape/spot';
import {verdictOn} from '../shape/verdict';
import {branchAt, offersAtFocus, refuse, rewriteAt, wordsOf} from './shared';

function insideBars({unknowns, unknown}: Spot): Expr[] {
  return unknowns.flatMap(addend => barsIn(addend, unknown) ?? []);
}

const comparisonsOf = (chain: Relation) =>
  linksOf(chain).map(({left, sign, right}) => relate(left, sign, right));

function splitAbsolute(spot: Spot, {option}: Move): Rewrite | Refusal {
  const cases = splitBars(spot);
  if (!cases) return refuse('splitTooSoon');
  if (verdictOn(spot)) return refuse('negativeDistance');
  const joiner = joinerFor(spot);
  if (joiner && option && option !== joiner) {
    return refuse(joiner === 'and' ? 'needsAnd' : 'needsOr');
  }
  return branchAt(spot, cases);
}

function describeAbsolute(spot: Spot, insides: Expr[]): MoveWords {
  const [inside = '', other] = insides.map(print);
  if (spot.sides.length > 2) return wordsOf('splitBand', {inside});
  if (other) return wordsOf('splitDistances', {inside, other});
  if (splitBars(spot)?.kind === 'relation' && !joinerFor(spot)) {
    return wordsOf('dropBars', {inside});
  }
  if (!joinerFor(spot) || verdictOn(spot))
    return wordsOf('splitBars', {inside});

  const words = wordsOf('splitRange', {inside});
  return {
    ...words,
    question: {
      kind: 'option',
      ask: {key: 'solvingMoves.joiner.ask'},
      options: [
        {option: 'and', label: {key: 'solvingMoves.joiner.and'}},
        {option: 'or', label: {key: 'solvingMoves.joiner.or'}},
      ],
    },
  };
}

export const splitCases: Rule = {
  candidates: offersAtFocus(spot => {
    const {relation, path} = spot;
    const hasCases =
      hasPlusMinus(relation) ||
      relation.signs.length > 1 ||
      insideBars(spot).length > 0;
    return hasCases
      ? [{id: 'split-cases', target: path, option: joinerFor(spot)}]
      : [];
  }),
  apply(line, move, goal) {
    const spot = spotAt(line, move.target, goal);
    const {relation} = spot;
    if (hasPlusMinus(relation)) {
      return branchAt(spot, joined('or', expandPlusMinus(relation)));
    }
    return relation.signs.length > 1 && !splitBars(spot)
      ? branchAt(spot, joined('and', comparisonsOf(relation)))
      : splitAbsolute(spot, move);
  },
  describe(line, move, goal) {
    const spot = spotAt(line, move.target, goal);
    if (hasPlusMinus(spot.relation)) return wordsOf('splitSigns');
    return spot.relation.signs.length > 1 && !splitBars(spot)
      ? wordsOf('splitChain', {unknown: spot.unknown})
      : describeAbsolute(spot, insideBars(spot));
  },
};

export const swapSides: Rule = {
  candidates: () => [],
  apply(line, move, goal) {
    const spot = spotAt(line, move.target, goal);
    return rewriteAt(spot, turnAround(spot.relation));
  },
  describe(line, move, goal) {
    const {relation, unknown} = spotAt(line, move.target, goal);
    if (relation.signs.length > 1) return wordsOf('turnChain');
    return wordsOf(isInequality(relation) ? 'turnInequality' : 'turnEquation', {
      unknown,
    });
  },
};
