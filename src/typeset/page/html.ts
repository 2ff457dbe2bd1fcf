import {renderToString} from 'katex';
import type {Notation} from '../../algebra/syntax/tree';
import {TYPESET} from '../../config/typeset';
import type {Sentence} from '../../i18n';
import {rememberRecent} from '../../utils/rememberRecent';
import {fitMath, type Room} from '../fit';
import {UNITS_PER_EM} from '../outline';
import {runsOf} from '../sentence';
import {texOf, texRows} from '../tex';

/** From the start of a relation's space to the middle of its sign, in ems. */
const HALF_RELATION = 0.667;
/** Math no longer than this stays on one line with the punctuation around it. */
const LONGEST_UNBROKEN = 24;
const WORD_WITH_MATH = /([^\s`]*(?:`[^`]*`[^\s`]*)+)/;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** Each step of a lesson asks again for all the math above it. */
const katexHtml = rememberRecent(TYPESET.mostKeptFormulas, tex =>
  renderToString(tex, {output: 'html', strict: false}),
);

function runsHtml(sentence: Sentence): string {
  return runsOf(sentence)
    .map(run =>
      run.kind === 'text' ? escapeHtml(run.text) : katexHtml(texOf(run.math)),
    )
    .join('');
}

export function sentenceHtml(sentence: Sentence): string {
  const parts = sentence.split(WORD_WITH_MATH).map((part, index) => {
    const staysWhole = index % 2 === 1 && part.length <= LONGEST_UNBROKEN;
    return staysWhole
      ? `<span class="whole">${runsHtml(part)}</span>`
      : runsHtml(part);
  });
  return parts.join('');
}

function displayHtml(tex: string): string {
  return katexHtml(`\\displaystyle ${tex}`);
}

/** Math on its own line, sized and aligned just as it would be in Practice. */
export function lineHtml(
  math: Notation,
  wantedSize: number,
  room: Room,
): string {
  const {outline, size, shift, wrapsAt} = fitMath(math, wantedSize, room);
  const {relationX, width} = outline;
  const rows = texRows(math, wrapsAt).map(({left, right}) => {
    if (relationX === undefined) {
      return `<div>${displayHtml(left + right)}</div>`;
    }
    const split =
      shift + ((relationX - width / 2) / UNITS_PER_EM - HALF_RELATION) * size;
    const leftSide = `<span style="flex-basis:calc(50% + ${split.toFixed(1)}px)">${displayHtml(left)}</span>`;
    return `<div class="sides">${leftSide}${displayHtml(right)}</div>`;
  });
  return `<div style="font-size:${size.toFixed(1)}px"><div class="line">${rows.join('')}</div></div>`;
}
