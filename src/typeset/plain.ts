import type {Notation} from '../algebra/syntax/tree';
import {notationMarks} from './marks/fromNotation';
import {castRoles, spaceBefore, wordText} from './marks/signs';
import type {Mark, MarkOf} from './marks/types';

function pairUp(from: string, to: string): Map<string, string> {
  return new Map(
    [...from].map((character, index) => [character, to.charAt(index)]),
  );
}

const RAISED = pairUp(
  '0123456789+−()/.⋅abcdefghijklmnoprstuvwxyz',
  '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽⁾ᐟ·˙ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻ',
);
const LOWERED = pairUp('0123456789+−kmnt', '₀₁₂₃₄₅₆₇₈₉₊₋ₖₘₙₜ');

/** Unicode lacks a few small characters. A script with one of those is spelled out. */
function plainScript(
  marks: readonly Mark[],
  small: Map<string, string>,
  sign: string,
): string {
  const text = plainRow(marks);
  const characters = [...text.replaceAll(' ', '')].map(character =>
    small.get(character),
  );
  return characters.every(Boolean) ? characters.join('') : `${sign}(${text})`;
}

/** In parentheses unless it is one thing, with or without a script. */
function plainOperand(marks: readonly Mark[]): string {
  const things = marks.filter(
    ({kind}) => kind !== 'exponent' && kind !== 'subscript',
  );
  const isOneThing = things.length === 1 && things[0]?.kind !== 'fraction';
  return isOneThing ? plainRow(marks) : `(${plainRow(marks)})`;
}

function plainFraction(
  {top, bottom, isMixedPart}: MarkOf<'fraction'>,
  isFactor: boolean,
): string {
  const text = `${plainOperand(top)}/${plainOperand(bottom)}`;
  if (isMixedPart) {
    return ` ${text}`;
  }
  return isFactor ? `(${text})` : text;
}

/** `isFactor` says that a neighbor could be taken for part of the mark. */
function plainMark(mark: Mark, isFactor: boolean): string {
  switch (mark.kind) {
    case 'number':
    case 'letter':
    case 'sign':
      return mark.text;
    case 'word':
      return wordText(mark.word);
    case 'blank':
      return '▢';
    case 'fraction':
      return plainFraction(mark, isFactor);
    case 'exponent':
      return plainScript(mark.inner, RAISED, '^');
    case 'subscript':
      return plainScript(mark.inner, LOWERED, '_');
    case 'root': {
      const inner = isFactor
        ? `(${plainRow(mark.inner)})`
        : plainOperand(mark.inner);
      return `${mark.index === 2 ? '√' : '∛'}${inner}`;
    }
    case 'fence':
      return mark.fence === 'abs'
        ? `|${plainRow(mark.inner)}|`
        : `(${plainRow(mark.inner)})`;
    case 'caret':
      return '';
    case 'active':
      return plainRow(mark.inner);
  }
}

function isObelus(mark: Mark | undefined): boolean {
  return mark?.kind === 'sign' && mark.text === '÷';
}

function plainRow(marks: readonly Mark[]): string {
  const parts = castRoles(marks).map((cast, index, row) => {
    const isFactor =
      row[index + 1]?.role === 'operand' || isObelus(marks[index - 1]);
    return (spaceBefore(cast) > 0 ? ' ' : '') + plainMark(cast.mark, isFactor);
  });
  return parts.join('');
}

/** Math as one line of Unicode: `x² − 3/4`. */
export function plainMath(math: Notation): string {
  return plainRow(notationMarks(math));
}
