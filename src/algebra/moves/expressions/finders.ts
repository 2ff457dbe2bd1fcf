import type {Expr} from '../../syntax/tree';
import * as bars from './edits/bars';
import * as point from './edits/decimalPoint';
import * as dividing from './edits/dividing';
import * as expanding from './edits/expanding';
import * as exponents from './edits/exponents';
import * as fractions from './edits/fractions';
import {shareExponent, splitHigherRoot} from './edits/higherRoots';
import {combineLetterExponents} from './edits/letterExponents';
import {joinFractions} from './edits/letterFractions';
import * as like from './edits/likeTerms';
import * as negative from './edits/negativeExponents';
import * as patterns from './edits/patterns';
import * as powers from './edits/powers';
import * as products from './edits/products';
import * as radicals from './edits/radicalArithmetic';
import * as rational from './edits/rationalExpressions';
import {multiplyByConjugate, rationalize} from './edits/rationalizing';
import * as roots from './edits/roots';
import * as sums from './edits/sums';
import type {Edit, Finder, Site} from './types';

export type FinderTable<Found = Edit> = {
  [Kind in Expr['kind']]?: Finder<Kind, Found>[];
};

export function findAt<Kind extends Expr['kind'], Found>(
  table: FinderTable<Found>,
  site: Site<Kind>,
): Found[] {
  const finders: Finder<Kind, Found>[] | undefined =
    table[site.node.kind as Kind];
  let found: Found[] = [];
  for (const finder of finders ?? []) {
    const more = finder(site);
    if (more) found = found.concat(more);
  }
  return found;
}

// These four tables are the order of work. In each list the usual way comes first.

/** Shortcuts that work on the inside would spoil: `3/12 - 10/12` is not reduced. */
export const BEFORE_THE_INSIDE: FinderTable = {
  number: [point.toScientific],
  sum: [fractions.addNumerators],
  product: [
    point.toScientific,
    powers.combineNumberPowers,
    point.fromScientific,
    negative.liftNumberPower,
    radicals.multiplyRoots,
    shareExponent,
    combineLetterExponents,
    rational.reduceByFactoring,
  ],
  quotient: [
    point.toScientific,
    powers.combineNumberPowers,
    negative.liftNumberPower,
    radicals.divideRoots,
    shareExponent,
    combineLetterExponents,
    rational.reduceByFactoring,
  ],
  power: [point.toScientific, radicals.undoRoot],
};

/** What also helps while the inside still needs work. */
export const BESIDE_THE_INSIDE: FinderTable = {
  sum: [like.combinePlainTerms],
};

export const AFTER_THE_INSIDE: FinderTable = {
  mixed: [fractions.unmixNumber],
  percent: [point.percentAsDecimal],
  group: [expanding.dropIdleParentheses],
  abs: [bars.absoluteValue, bars.dropMinusInBars],
  root: [
    roots.takeRoot,
    roots.extractPerfectPower,
    roots.splitRoot,
    roots.factorUnderRoot,
  ],
  power: [
    exponents.writeOutPower,
    exponents.raiseNumber,
    exponents.zeroOrFirstPower,
    negative.flipBase,
    exponents.fractionalExponent,
    splitHigherRoot,
    exponents.powerOfOne,
    patterns.expandSquare,
    expanding.multiplySquare,
    exponents.peelFactor,
    powers.raiseEachFactor,
    powers.raiseLetterExponent,
    powers.splitExponent,
    radicals.raiseUnderRoot,
  ],
  product: [
    products.multiplyNumbers,
    patterns.expandConjugates,
    expanding.multiplySums,
    expanding.distributeFactor,

    powers.combinePowers,
  ],
  quotient: [
    fractions.multiplyByReciprocal,
    rational.clearSmallFractions,
    products.divideNumbers,
    dividing.splitFraction,

    powers.combinePowers,
    dividing.reduceFraction,
    rationalize,
    multiplyByConjugate,
  ],
  sum: [
    expanding.distributeMinus,
    expanding.openAddedGroups,
    sums.addOpposite,
    sums.addNumbers,
    fractions.commonDenominator,
    like.combineLike,
  ],
};

/** Touches that are due only when nothing else is. */
export const LAST_OF_ALL: FinderTable = {
  power: [negative.crossTheBar],
  product: [radicals.rootsAsExponents, negative.crossTheBar, products.tidyTerm],
  quotient: [
    radicals.rootsAsExponents,
    negative.crossTheBar,
    products.tidyTerm,
  ],
  sum: [sums.tidySigns, joinFractions, rational.joinOverSums],
};
