import {groupsBy, without} from '../../../utils/lists';
import {
  allFactors,
  hasOnlyNumbers,
  isLetter,
  isRoot,
  partsOfSum,
  type TermParts,
} from '../../moves/expressions/terms/parts';
import {writeSum} from '../../moves/expressions/terms/write';
import type {Expr} from '../../syntax/tree';
import {hasSeveralTerms, termsOf} from '../../syntax/walk';
import type {FaultyRule} from '../types';
import {atParts} from '../where';
import {pairsAmong, perPart, totalOf} from './terms';

const kindOf = (term: TermParts) =>
  allFactors(term)
    .map(({key, exponent}) => `${key}^${exponent.valueOf()}`)
    .sort()
    .join();

const isSimple = (term: TermParts) =>
  !term.isPlusMinus &&
  term.bottom.length === 0 &&
  term.top.every(factor => isLetter(factor) || isRoot(factor));

/** Some terms as one, with their coefficients added and these factors. */
export const joinedAs = (
  terms: [TermParts, ...TermParts[]],
  top: TermParts['top'],
): TermParts => ({
  ...terms[0],
  coefficient: totalOf(terms.map(term => term.coefficient)),
  top,
});

/** The terms of a sum with letters or roots: those without brackets, and the rest. */
const recallTerms = perPart(node => {
  if (termsOf(node).every(({expr}) => hasOnlyNumbers(expr))) return undefined;
  // Copies, so that two terms which are written alike can be told apart.
  const terms = partsOfSum(node).map(term => ({...term}));
  return {
    simple: terms.filter(isSimple),
    rest: terms.filter(term => !isSimple(term)),
  };
});

/** The slip gives what a sum's terms without brackets become. */
export function atSums(
  slip: (terms: TermParts[]) => TermParts[][],
): FaultyRule {
  return atParts((node): Expr[] => {
    const terms =
      node.kind === 'sum' && hasSeveralTerms(node) && recallTerms(node);
    if (!terms || terms.simple.length < 2) return [];
    return slip(terms.simple).map(changed =>
      writeSum([...changed, ...terms.rest]),
    );
  });
}

function waysToJoin(terms: [TermParts, ...TermParts[]]): TermParts[] {
  const tops = terms.map(term => term.top).filter(top => top.length > 0);
  const endings = tops.length > 1 ? [tops.flat(), ...tops] : tops;
  return endings.map(top => joinedAs(terms, top));
}

/** `2x + 3` as `5x`. */
export const joinUnlike = atSums(terms => {
  const inPairs = pairsAmong(terms)
    .filter(([a, b]) => kindOf(a) !== kindOf(b))
    .flatMap(pair =>
      waysToJoin(pair).map(one => [one, ...without(terms, ...pair)]),
    );
  const [first, ...others] = terms;
  const areAllUnlike = groupsBy(terms, kindOf).length === terms.length;
  const allAtOnce =
    first && others.length > 1 && areAllUnlike
      ? waysToJoin([first, ...others])
      : [];
  return [...allAtOnce.map(one => [one]), ...inPairs];
});

const likeGroups = (terms: TermParts[]) =>
  groupsBy(terms, kindOf).filter(
    like => like.length > 1 && like[0].top.length > 0,
  );

/** `x² + 2x²` as `3x⁴`. */
export const addExponentsToo = atSums(terms => {
  const groups = likeGroups(terms).filter(([{top}]) => top.every(isLetter));
  const choices =
    groups.length > 1
      ? [groups, ...groups.map(like => [like])]
      : groups.map(like => [like]);
  return choices.map(chosen => [
    ...chosen.map(like =>
      joinedAs(
        like,
        like.flatMap(term => term.top),
      ),
    ),
    ...without(terms, ...chosen.flat()),
  ]);
});

/** `5x - x` as `5x`, or as `5`. */
export const bareLetterAsNothing = atSums(terms =>
  likeGroups(terms).flatMap(like => {
    const bare = like.find(term => term.coefficient.abs().equals(1));
    const [first, ...others] = bare ? without(like, bare) : [];
    if (!bare || !first) return [];
    const letterTaken = [
      joinedAs([first, ...others], []),
      ...without(terms, ...like),
    ];
    return bare.coefficient.equals(-1)
      ? [without(terms, bare), letterTaken]
      : [without(terms, bare)];
  }),
);
