import {splitAnyFraction} from '../edits/dividing';
import {distributeMinus} from '../edits/expanding';
import {writeOutAnyPower} from '../edits/exponents';
import {orderTerms} from '../edits/likeTerms';
import {addAnyOpposite} from '../edits/sums';
import type {FinderTable} from '../finders';
import type {Edit, Slip} from '../types';
import * as algebra from './algebra';
import * as arithmetic from './arithmetic';

/** Tempting slips, and legal moves that the usual way does without. */
export const WRONG_TURNS: FinderTable<Edit | Slip> = {
  number: [arithmetic.pointWrongWay],
  percent: [arithmetic.percentWrongWay],
  abs: [arithmetic.dropBars],
  root: [algebra.rootOfEachTerm, arithmetic.halveForRoot, algebra.splitIntoSum],
  power: [
    algebra.squareEachTerm,
    algebra.misraise,
    arithmetic.misreadExponent,
    writeOutAnyPower,
  ],
  product: [
    algebra.distributeToFirst,
    algebra.multiplyEnds,
    algebra.swapExponentRule,
    algebra.moveUnderRoot,
    arithmetic.pointWrongWay,
    arithmetic.multiplyOutOfTurn,
    arithmetic.crossMultiply,
  ],
  quotient: [
    algebra.divideOneTerm,
    algebra.swapExponentRule,
    algebra.squareTheBottom,
    arithmetic.flipTheFirst,
    arithmetic.subtractToReduce,
    splitAnyFraction,
  ],
  sum: [
    arithmetic.addAcross,
    arithmetic.addOutOfTurn,
    arithmetic.dropSign,
    algebra.joinUnlike,
    algebra.raiseWhileCombining,
    distributeMinus,
    addAnyOpposite,
  ],
};

/** Made only where a planner asks for it. */
export const ON_REQUEST: FinderTable = {sum: [orderTerms]};
