import type {Notation} from '../algebra/syntax/tree';
import {notationMarks} from './marks/fromNotation';
import {castRoles, SIGNS, wordText, type CastMark} from './marks/signs';
import type {Mark} from './marks/types';
import {breakRows} from './outline';

/** A row of TeX, cut at its relation sign so that rows can align there. */
export interface TexRow {
  left: string;
  /** The sign and all after it. */
  right: string;
}

function isTall(mark: Mark): boolean {
  const isBracketed = mark.kind === 'fence' || mark.kind === 'root';
  return mark.kind === 'fraction' || (isBracketed && mark.inner.some(isTall));
}

function texFence(inner: readonly Mark[], open: string, close: string): string {
  return inner.some(isTall)
    ? `{\\left${open}${texRow(inner)}\\right${close}}`
    : `\\mathopen${open}${texRow(inner)}\\mathclose${close}`;
}

function texMark({mark, role}: CastMark): string {
  switch (mark.kind) {
    case 'number':
      return mark.text.replaceAll(',', '{,}');
    case 'letter':
      return mark.text === 'π' ? '\\pi ' : mark.text;
    case 'sign':
      return SIGNS[mark.text]?.tex ?? mark.text;
    case 'word': {
      const text = `\\text{${wordText(mark.word)}}`;
      return role === 'conjunction'
        ? `\\enspace\\allowbreak${text}\\enspace\\mathopen{}`
        : text;
    }
    case 'blank':
      return '{\\raisebox{0.3em}{\\fbox{}}}';
    case 'fraction':
      return `\\${mark.isMixedPart ? 'tfrac' : 'frac'}{${texRow(mark.top)}}{${texRow(mark.bottom)}}`;
    case 'exponent':
      return `^{${texRow(mark.inner)}}`;
    case 'subscript':
      return `_{${texRow(mark.inner)}}`;
    case 'root':
      return `\\sqrt${mark.index === 2 ? '' : '[3]'}{${texRow(mark.inner)}}`;
    case 'fence':
      return mark.fence === 'abs'
        ? texFence(mark.inner, '|', '|')
        : texFence(mark.inner, '(', ')');
    case 'caret':
      return '';
    case 'active':
      return texRow(mark.inner);
  }
}

function texRow(marks: readonly Mark[]): string {
  return castRoles(marks).map(texMark).join('');
}

export function texOf(math: Notation): string {
  return texRow(notationMarks(math));
}

function cutAtRelation(row: readonly CastMark[], isContinued: boolean): TexRow {
  const parts = row.map(texMark);
  const signAt = row.findIndex(({role}) => role === 'relation');
  const cut = signAt < 0 ? parts.length : signAt;
  // An empty group keeps the space around a sign that has nothing on its left.
  return {
    left: (isContinued ? '{}' : '') + parts.slice(0, cut).join(''),
    right: `{}${parts.slice(cut).join('')}`,
  };
}

/** Breaks where our own layout does, which is at better places than TeX picks. */
export function texRows(math: Notation, room: number): TexRow[] {
  return breakRows(math, room).flatMap(parts =>
    parts.map((part, index) => cutAtRelation(part, index > 0)),
  );
}
