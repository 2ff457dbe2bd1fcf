import {hasLetters} from '../syntax/walk';
import type {MistakeId} from './ids';
import * as balance from './rules/balance';
import * as brackets from './rules/brackets';
import * as cases from './rules/cases';
import * as decimals from './rules/decimals';
import * as exponents from './rules/exponents';
import * as factoring from './rules/factoring';
import * as fractions from './rules/fractions';
import * as inequalities from './rules/inequalities';
import * as likeTerms from './rules/likeTerms';
import * as order from './rules/order';
import * as powers from './rules/powers';
import * as quadratics from './rules/quadratics';
import * as radicals from './rules/radicals';
import * as signs from './rules/signs';
import * as systems from './rules/systems';
import * as vertexForm from './rules/vertexForm';
import * as zeroProduct from './rules/zeroProduct';
import type {FaultyRule} from './types';
import {onlyIf} from './where';

type Suspect = readonly [MistakeId, FaultyRule];

/**
 * The most specific first. One slip can go by two names: the later one is
 * given only on a skill that lists it.
 */
export const SUSPECTS: Suspect[] = [
  ['power-over-sum', factoring.rootEachSquare],
  ['factor-lost', factoring.loseFactor],
  ['factor-signs', factoring.misplaceSigns],
  ['sum-product-swap', factoring.swapSumAndProduct],
  ['lead-ignored', factoring.ignoreLead],
  ['lead-ignored', factoring.dropLeads],
  ['root-as-half', factoring.halveSquares],
  ['hidden-one', factoring.leaveNoOne],
  ['sign-dropped', factoring.loseSignInBracket],
  ['partial-distribute', factoring.takeFromSomeTerms],

  ['vanished-variable', cases.misreadVanished],
  ['negative-distance', cases.allowNegativeDistance],
  ['divided-by-variable', cases.divideByUnknown],
  ['lost-solution', cases.loseSolution],
  ['lost-solution', cases.dropBars],
  ['and-or-swap', inequalities.swapNearAndFar],
  ['no-flip', inequalities.keepSign],
  ['no-flip', cases.splitWithSameSign],
  ['and-or-swap', inequalities.swapJoiner],
  ['needless-flip', inequalities.flipSign],
  ['endpoint-type', inequalities.changeEndpoint],
  ['split-too-soon', cases.splitEarly],

  ['product-not-zero', zeroProduct.splitAnyProduct],
  ['root-sign', zeroProduct.copyFactorSign],
  ['discriminant-meaning', quadratics.rootNegativeDiscriminant],
  ['discriminant-meaning', cases.rootNegative],
  ['not-standard', quadratics.readAcrossEquals],
  ['formula-sign', quadratics.misSignFormula],
  ['short-fraction-bar', quadratics.shortenBar],
  ['one-side-only', quadratics.completeOneSide],
  ['square-term', quadratics.completeWrongly],
  ['lead-ignored', quadratics.solveWithoutLead],
  ['root-as-half', cases.halveSquare],
  ['shift-direction', vertexForm.shiftVertexBackward],
  ['lead-ignored', vertexForm.takeBackWithoutLead],
  ['square-term', vertexForm.completeVertexWrongly],

  ['xy-swap', systems.swapCoordinates],
  ['not-opposites', systems.cancelEqualTerms],
  ['partial-scale', systems.scalePartOfEquation],
  ['minus-group', brackets.minusMissesTerms],
  ['missing-group', onlyIf(systems.solvesSystem, brackets.factorMissesTerms)],
  ['one-equation-only', systems.fitOneEquation],

  ['partial-distribute', brackets.factorMissesTerms],
  ['power-over-sum', brackets.raiseEachTerm],
  ['missing-middle', brackets.cellsMissed],
  ['additive-ratio', balance.matchDifferences],
  ['wrong-inverse', balance.moveWithSameSign],
  ['one-side-only', balance.takeFromOneSide],
  ['partial-scale', balance.scaleSomeTerms],
  ['wrong-inverse', balance.undoProductWrongly],
  ['wrong-inverse', cases.squareAgain],
  ['one-side-only', balance.scaleOneSide],
  ['one-side-only', cases.rootOneSide],

  ['notation-as-product', order.callAsProduct],
  ['percent-point', decimals.misplacePercentPoint],
  ['point-direction', decimals.movePointBackward],
  ['abs-as-opposite', signs.barsMisread],
  ['hidden-one', exponents.cancelToNothing],
  ['zero-exponent', powers.misreadZeroExponent],
  ['negative-base', signs.minusIntoBase],
  ['negative-base', signs.minusOutOfBase],
  ['product-sign', signs.productSign],
  ['product-sign', brackets.cellSign],
  ['product-sign', brackets.distributedSign],
  ['negative-exponent', powers.misreadNegativeExponent],
  ['negative-exponent', powers.sinkCoefficient],
  ['negative-exponent', exponents.keepAboveBar],
  ['subtract-negative', signs.subtractNegative],
  ['cancel-term', brackets.divideSomeTerms],
  ['hidden-one', exponents.bareExponentAsZero],
  ['hidden-one', likeTerms.bareLetterAsNothing],
  ['exponent-rule-swap', exponents.swapMergeRule],
  ['exponent-rule-swap', powers.swapPowerRule],
  ['coefficient-as-exponent', exponents.mergeCoefficients],
  ['factor-not-raised', powers.raiseSomeFactors],
  ['power-as-product', powers.multiplyByExponent],
  ['root-index-swap', powers.swapRootIndex],
  ['root-as-half', radicals.halveForRoot],
  ['square-not-rooted', radicals.pullSquareWhole],
  ['root-over-sum', radicals.rootEachTerm],
  ['root-over-sum', radicals.addUnderRoots],
  ['inside-outside', radicals.mixInProduct],
  ['inside-outside', radicals.mixInQuotient],
  ['add-across', fractions.addAcross],
  ['add-across', fractions.addAcrossInMove],
  ['wrong-reciprocal', fractions.flipWrongFraction],
  ['exponents-added', likeTerms.addExponentsToo],
  ['unlike-terms', likeTerms.joinUnlike],
  ['inside-outside', radicals.mixInSum],
  ['operation-order', order.addBeforeMultiplying],
  ['operation-order', order.workFromTheRight],
  ['operation-order', order.ignoreParentheses],
  [
    'operation-order',
    onlyIf(({answer}) => !hasLetters(answer), order.multiplyBeforeRaising),
  ],
  ['base-merged', order.multiplyBeforeRaising],
  ['base-merged', exponents.multiplyBases],
  ['digits-joined', order.joinDigits],
];

/** Many slips come down to a changed sign, so these wait until nothing else fits. */
export const CATCH_ALLS: Suspect[] = [
  ['sign-dropped', signs.minusDropped],
  ['sign-dropped', signs.minusSpread],
  ['sign-dropped', signs.resultNegated],
];
