import memoizeOne from 'memoize-one';
import {say, t, type Message, type Sentence} from '../../../../i18n';
import {soleItem} from '../../../../utils/lists';
import {BLANK, group} from '../../../syntax/build';
import {print} from '../../../syntax/print';
import type {Notation} from '../../../syntax/tree';
import {isNegative, ONE} from '../../../value/rational';
import type {Move, MoveWords, Question} from '../../types';
import {writtenDegree} from '../shape/degree';
import {methodFor, soleCore, type Method} from '../shape/quadratic';
import {isInequality} from '../../../syntax/statements';
import {hasSeveralTerms} from '../../../syntax/walk';
import type {Spot} from '../shape/spot';
import {asPlanned, isSystemToSolve, usesElimination} from '../shape/system';
import {
  areAlike,
  commonDenominator,
  hasFraction,
  holds,
  isUnit,
  multiplierOf,
  opposite,
  reciprocal,
  type Addend,
} from '../side/addend';
import {multiplyAddends} from '../side/arithmetic';
import {readAddend} from '../side/read';
import {writeAddend} from '../side/write';
import {nameOf, operandOf, tagOf, type Words} from './shared';

const SIGNS = {
  'add-both': '+',
  'subtract-both': '-',
  'multiply-both': '×',
  'divide-both': '÷',
} as const;

export type BalanceId = keyof typeof SIGNS;

type Purpose = keyof Words['purposes'];

function quadraticMethod(spot: Spot): Method | undefined {
  const degree = writtenDegree(spot.relation.sides, spot.unknown);
  return degree > 1 && degree < Infinity ? methodFor(spot) : undefined;
}

function isLiningUp(spot: Spot): boolean {
  const {line, goal} = spot;
  if (goal.form === 'standard') return !quadraticMethod(spot);
  return isSystemToSolve(line, goal) && usesElimination(line, goal);
}

function purposeOfShift(spot: Spot, isAdding: boolean, by: Addend): Purpose {
  const cancelled = isAdding ? by.coefficient.neg() : by.coefficient;
  const cancels = spot.sides
    .flat()
    .some(
      addend => areAlike(addend, by) && addend.coefficient.equals(cancelled),
    );
  if (!cancels) return 'keepBalance';
  if (isLiningUp(spot)) return 'lineUp';
  const method = quadraticMethod(spot);
  if (method === 'factoring') return 'zeroForFactoring';
  if (method === 'formula') return 'zeroForFormula';
  if (holds(by, spot.unknown)) return 'gather';
  if (method === 'completing') return 'makeRoom';
  return isAdding ? 'undoSubtraction' : 'undoAddition';
}

function purposeOfScale(spot: Spot, isDividing: boolean, by: Addend): Purpose {
  const factor = isDividing ? reciprocal(by) : by;
  const addend = soleItem(spot.unknowns);
  if (
    addend &&
    isUnit(multiplyAddends(multiplierOf(addend, spot.unknown), factor))
  ) {
    if (isUnit(opposite(by))) return 'undoMinus';
    if (isDividing) return 'undoProduct';
    return hasFraction(by) ? 'undoFraction' : 'undoQuotient';
  }
  const method = quadraticMethod(spot);
  if (method === 'completing') return 'leadWithOne';
  const addends = spot.sides.flat();
  const scaled = addends.map(each => multiplyAddends(each, factor));
  if (!isUnit(commonDenominator(scaled))) return 'keepBalance';
  return isUnit(commonDenominator(addends)) ? 'shrink' : 'clearFractions';
}

/** What is being got alone: the unknown, or the bars or the square around it. */
function coreOf(spot: Spot): Notation {
  const core = soleCore(spot);
  return core && (core.exponent === 2 || core.base.kind === 'abs')
    ? print(writeAddend({coefficient: ONE, factors: [core]}))
    : spot.unknown;
}

const sidesOf = memoizeOne((spot: Spot): Sentence => {
  const sides = t(
    `solvingMoves.sides.${spot.sides.length > 2 ? 'all' : 'both'}`,
  );
  if (spot.path.length === 0) return sides;
  return t('solvingMoves.sides.ofPart', {sides, part: nameOf(spot)});
});

function askAboutSign(step: Sentence): Question {
  return {
    kind: 'option',
    ask: {key: 'solvingMoves.order.ask', values: {step}},
    options: [
      {option: 'keep', label: {key: 'solvingMoves.order.keep.option'}},
      {option: 'flip', label: {key: 'solvingMoves.order.flip.option'}},
    ],
  };
}

export function describeBalance(
  focus: Spot,
  id: BalanceId,
  move: Move,
): MoveWords {
  const spot = asPlanned(focus);
  const expr = operandOf(move) ?? BLANK;
  const by = readAddend(expr);
  const operand = print(expr);
  const isShift = id === 'add-both' || id === 'subtract-both';
  let purpose: Purpose = 'keepBalance';
  if (isShift) purpose = purposeOfShift(spot, id === 'add-both', by);
  else if (by.coefficient.n !== 0n)
    purpose = purposeOfScale(spot, id === 'divide-both', by);

  const label: Message = {
    key: `solvingMoves.balance.${id}.label`,
    values: {operand, sides: sidesOf(focus)},
  };
  const step = say(label);
  const values = {operand, step, unknown: spot.unknown, core: coreOf(spot)};
  const words: MoveWords = {
    label,
    verb: {key: `solvingMoves.balance.${id}.verb`},
    part: tagOf(spot),
    operation: {
      sign: SIGNS[id],
      math: hasSeveralTerms(expr) ? print(group(expr)) : operand,
    },
    aim: {key: `solvingMoves.purposes.${purpose}.aim`, values},
    advice: {key: `solvingMoves.purposes.${purpose}.advice`, values},
    why: {key: `solvingMoves.purposes.${purpose}.why`, values},
  };
  if (isShift || !isInequality(spot.relation)) return words;

  const order = isNegative(by.coefficient) ? 'flip' : 'keep';
  return {
    ...words,
    label: {key: `solvingMoves.order.${order}.label`, values},
    openLabel: label,
    question: askAboutSign(step),
    why: {key: `solvingMoves.order.${order}.why`, values},
  };
}
