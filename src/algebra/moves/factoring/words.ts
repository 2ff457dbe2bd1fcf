import type {Message} from '../../../i18n';
import words from '../../../i18n/locales/en/factoringMoves.json';
import {printMentions} from '../mentions';
import type {MoveWords, Refusal} from '../types';
import type {Mentions, Method} from './types';

const asks = (name: string): name is keyof typeof words.questions =>
  name in words.questions;

export function refuse(
  reason: keyof typeof words.refusals,
  mentions: Mentions = {},
): Refusal {
  const key = `factoringMoves.refusals.${reason}` as const;
  return {kind: 'refusal', reason: {key, values: printMentions(mentions)}};
}

type SlipName = keyof typeof words.slips;

const isSlip = (name: string): name is SlipName => name in words.slips;

export function refuseSlip(name: SlipName): Refusal {
  return {
    kind: 'refusal',
    reason: {key: `factoringMoves.slips.${name}.reason`},
  };
}

/** Radio never advises a slip, so its only explanation is why it fails. */
function slipWords(name: SlipName): MoveWords {
  const {reason} = refuseSlip(name);
  return {
    label: {key: `factoringMoves.slips.${name}.label`},
    verb: {key: `factoringMoves.slips.${name}.verb`},
    aim: reason,
    advice: reason,
    why: reason,
  };
}

export function wordsFor({name, chip}: Method, mentions: Mentions): MoveWords {
  if (isSlip(name)) return slipWords(name);
  const values = printMentions(mentions);
  const about = (part: 'label' | 'aim' | 'advice' | 'why'): Message => ({
    key: `factoringMoves.methods.${name}.${part}`,
    values,
  });
  const said = {
    verb: {key: `factoringMoves.methods.${name}.verb` as const},
    aim: about('aim'),
    advice: about('advice'),
    why: about('why'),
  };
  if (!asks(name))
    return {
      ...said,
      label: about('label'),
      operation: chip ? {math: chip} : undefined,
    };

  const openLabel: Message = {
    key: `factoringMoves.questions.${name}.label`,
    values,
  };
  const ask: Message = {key: `factoringMoves.questions.${name}.ask`, values};
  const label = mentions.operand ? about('label') : openLabel;
  return {...said, label, openLabel, question: {kind: 'operand', ask}};
}
