import {LONGEST_CHIP_MATH} from '../../../config/solver';
import type {Message} from '../../../i18n';
import words from '../../../i18n/locales/en/expressionMoves.json';
import {print} from '../../syntax/print';
import {printMentions} from '../mentions';
import type {MoveWords, Operation, Refusal} from '../types';
import type {Edit, Mentions, Slip} from './types';

type Asking = keyof typeof words.questions;

const asks = (name: string): name is Asking => name in words.questions;

export const hasWords = (name: string) =>
  name in words.edits || name in words.slips;

function operationOf({chip}: Mentions): Operation | undefined {
  const math = chip && print(chip);
  return math && math.length <= LONGEST_CHIP_MATH ? {math} : undefined;
}

export function refuseReply(
  name: keyof typeof words.replies,
  mentions: Mentions,
): Refusal {
  const key = `expressionMoves.replies.${name}` as const;
  return {kind: 'refusal', reason: {key, values: printMentions(mentions)}};
}

export function editWords(
  name: Edit['name'],
  mentions: Mentions = {},
): MoveWords {
  const values = printMentions(mentions);
  const key = `expressionMoves.edits.${name}` as const;
  const said: MoveWords = {
    label: {key: `${key}.label`, values},
    verb: {key: `${key}.verb`},
    operation: operationOf(mentions),
    aim: {key: `${key}.aim`, values},
    advice: {key: `${key}.advice`, values},
    why: {key: `${key}.why`, values},
  };
  if (!asks(name)) return said;
  const question = `expressionMoves.questions.${name}` as const;
  return {
    ...said,
    openLabel: {key: `${question}.label`, values},
    question: {kind: 'operand', ask: {key: `${question}.ask`, values}},
  };
}

/** A slip is never advised, so all there is to say about it is why not. */
export function slipWords(
  name: Slip['name'],
  mentions: Mentions = {},
): MoveWords {
  const values = printMentions(mentions);
  const key = `expressionMoves.slips.${name}` as const;
  const why: Message = {key: `${key}.reason`, values};
  return {
    label: {key: `${key}.label`, values},
    verb: {key: `${key}.verb`},
    operation: operationOf(mentions),
    aim: why,
    advice: why,
    why,
  };
}
