import type {Notation} from '../algebra/syntax/tree';
import {t} from '../i18n';
import type {Entry} from './entry/types';
import {entryMarks} from './marks/fromEntry';
import {notationMarks} from './marks/fromNotation';
import {castRoles, SIGNS, wordText, type CastMark} from './marks/signs';
import type {Mark, MarkOf} from './marks/types';

/** One number, letter or blank: the listener needs no word to hear where it ends. */
function isShort(marks: readonly Mark[]): boolean {
  const kind = marks.length === 1 ? marks[0]?.kind : undefined;
  return kind === 'number' || kind === 'letter' || kind === 'blank';
}

/** Unquoted, a voice takes these for an article or a unit: "5 m" is "5 meters". */
const WORDLIKE_LETTER = /^[aghlms]$/;

function speakLetter(letter: string): string {
  if (/^[A-Z]$/.test(letter)) {
    return t('speech.capital', {letter});
  }
  return WORDLIKE_LETTER.test(letter) ? t('speech.quoted', {letter}) : letter;
}

function speakSign(text: string, isPrefix: boolean): string {
  const name = SIGNS[text]?.name;
  if (name === 'minus' && isPrefix) {
    return t('speech.signs.negative');
  }
  return name ? t(`speech.signs.${name}`) : text;
}

function speakFraction({top, bottom, isMixedPart}: MarkOf<'fraction'>): string {
  const values = {top: speakRow(top), bottom: speakRow(bottom)};
  if (isMixedPart) {
    return t('speech.mixedPart', values);
  }
  const isPlain = isShort(top) && isShort(bottom);
  return t(isPlain ? 'speech.shortFraction' : 'speech.fraction', values);
}

function speakExponent(marks: readonly Mark[]): string {
  const inner = speakRow(marks);
  if (inner === '2' || inner === '3') {
    return t(inner === '2' ? 'speech.squared' : 'speech.cubed');
  }
  return t(isShort(marks) ? 'speech.shortExponent' : 'speech.exponent', {
    inner,
  });
}

function speakMark({mark, role}: CastMark): string {
  const innerValues = (marks: readonly Mark[]) => ({inner: speakRow(marks)});
  switch (mark.kind) {
    case 'number':
      return mark.text;
    case 'letter':
      return speakLetter(mark.text);
    case 'sign':
      return speakSign(mark.text, role === 'prefix');
    case 'word':
      return wordText(mark.word);
    case 'blank':
      return t('speech.blank');
    case 'fraction':
      return speakFraction(mark);
    case 'exponent':
      return speakExponent(mark.inner);
    case 'subscript':
      return t(
        isShort(mark.inner) ? 'speech.shortSubscript' : 'speech.subscript',
        innerValues(mark.inner),
      );
    case 'root':
      return t(
        mark.index === 2 ? 'speech.squareRoot' : 'speech.cubeRoot',
        innerValues(mark.inner),
      );
    case 'fence':
      return t(
        mark.fence === 'argument' && isShort(mark.inner)
          ? 'speech.shortArgument'
          : `speech.fences.${mark.fence}`,
        innerValues(mark.inner),
      );
    case 'caret':
      return t('speech.caret');
    case 'active':
      return speakRow(mark.inner);
  }
}

/** "2 x" is clear without "times". "3 over 4 x" and "2 open parenthesis" are not. */
function needsTimes(
  {mark, role, follows}: CastMark,
  previous: Mark | undefined,
): boolean {
  if (
    role !== 'operand' ||
    follows !== 'operand' ||
    previous?.kind === 'sign'
  ) {
    return false;
  }
  switch (mark.kind) {
    case 'letter':
      return previous?.kind !== 'number' && previous?.kind !== 'letter';
    case 'fraction':
      return !mark.isMixedPart;
    case 'fence':
      return mark.fence !== 'argument';
    default:
      return (
        mark.kind === 'number' || mark.kind === 'root' || mark.kind === 'blank'
      );
  }
}

function speakRow(marks: readonly Mark[]): string {
  const phrases = castRoles(marks).flatMap((cast, index) =>
    needsTimes(cast, marks[index - 1])
      ? [t('speech.signs.times'), speakMark(cast)]
      : [speakMark(cast)],
  );
  return phrases.join(' ').replace(/,$/, '');
}

/** Words from which a listener could write the same math down. */
export function speakMath(math: Notation): string {
  return speakRow(notationMarks(math));
}

export function speakEntry({row}: Entry): string {
  return speakRow(entryMarks(row)) || t('speech.empty');
}

/** An entry with its caret, unless that stands at the very end. */
export function speakTyping(entry: Entry): string {
  const {row, caret} = entry;
  const isAtEnd = caret.within.length === 0 && caret.offset === row.length;
  return isAtEnd ? speakEntry(entry) : speakRow(entryMarks(row, caret));
}
