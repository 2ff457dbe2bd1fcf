import {t} from '../../i18n';
import type speech from '../../i18n/locales/en/speech.json';
import type {Mark, Word} from './types';

/** What a mark does in its row, which decides the space around it. */
export type Role =
  'operand' | 'prefix' | 'operator' | 'relation' | 'separator' | 'conjunction';

interface SignFacts {
  role: Role;
  name: keyof typeof speech.signs;
  tex?: string;
}

export const SIGNS: Record<string, SignFacts> = {
  '+': {role: 'operator', name: 'plus'},
  '−': {role: 'operator', name: 'minus', tex: '-'},
  '±': {role: 'operator', name: 'plusOrMinus', tex: '\\pm '},
  '×': {role: 'operator', name: 'times', tex: '\\times '},
  '⋅': {role: 'operator', name: 'times', tex: '\\cdot '},
  '÷': {role: 'operator', name: 'dividedBy', tex: '\\div '},
  '/': {role: 'prefix', name: 'dividedBy'},
  '=': {role: 'relation', name: 'equals'},
  '<': {role: 'relation', name: 'less'},
  '≤': {role: 'relation', name: 'atMost', tex: '\\le '},
  '>': {role: 'relation', name: 'greater'},
  '≥': {role: 'relation', name: 'atLeast', tex: '\\ge '},
  '≠': {role: 'relation', name: 'unequal', tex: '\\ne '},
  '≈': {role: 'relation', name: 'about', tex: '\\approx '},
  '%': {role: 'operand', name: 'percent', tex: '\\%'},
  ',': {role: 'separator', name: 'comma', tex: ',\\,'},
  ';': {role: 'separator', name: 'semicolon'},
  '(': {role: 'prefix', name: 'open'},
  ')': {role: 'operand', name: 'close'},
  '|': {role: 'operand', name: 'bar'},
};

const PRINTED_AS: Record<string, string> = {
  '-': '−',
  '*': '⋅',
  '·': '⋅',
  '<=': '≤',
  '>=': '≥',
};

export function signMark(notation: string): Mark {
  return {kind: 'sign', text: PRINTED_AS[notation] ?? notation};
}

export function wordText(word: Word): string {
  return t(`speech.words.${word}`);
}

function usualRole(mark: Mark): Role {
  if (mark.kind === 'word' && (mark.word === 'or' || mark.word === 'and')) {
    return 'conjunction';
  }
  return (mark.kind === 'sign' && SIGNS[mark.text]?.role) || 'operand';
}

export interface CastMark {
  mark: Mark;
  role: Role;
  /** The role of the mark before, the caret aside. */
  follows?: Role;
}

/** As in TeX, an operator with no operand on its left is a prefix: `−3`. */
export function castRoles(marks: readonly Mark[]): CastMark[] {
  let follows: Role | undefined;
  return marks.map(mark => {
    const usual = usualRole(mark);
    const isPrefix = usual === 'operator' && follows !== 'operand';
    const cast: CastMark = {mark, role: isPrefix ? 'prefix' : usual, follows};
    if (mark.kind !== 'caret') {
      follows = cast.role;
    }
    return cast;
  });
}

const SPACE_BEFORE: Record<Role, number> = {
  operand: 0,
  prefix: 0,
  separator: 0,
  operator: 222,
  relation: 278,
  conjunction: 500,
};
const SPACE_AFTER = {...SPACE_BEFORE, separator: 333};

/** TeX's space to the left of a mark, in thousandths of an em. */
export function spaceBefore({role, follows}: CastMark): number {
  return follows ? Math.max(SPACE_AFTER[follows], SPACE_BEFORE[role]) : 0;
}
