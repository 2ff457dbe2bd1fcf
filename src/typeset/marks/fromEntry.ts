import type {Caret, Row, Shape} from '../entry/types';
import {signMark} from './signs';
import type {Mark, Word} from './types';

const WORDS = new Map<string, Word>([
  ['or', 'or'],
  ['and', 'and'],
  ['no solution', 'no-solution'],
  ['all real numbers', 'all-real-numbers'],
  ['infinitely many', 'infinitely-many'],
  ['infinitely many solutions', 'infinitely-many'],
  ['undefined', 'undefined'],
]);

export function letterMarks(name: string): Mark[] {
  const [text = name, subscript] = name.split('_');
  if (!subscript) {
    return [{kind: 'letter', text}];
  }
  const inner = entryMarks([...subscript.replace(/[()]/g, '')]);
  return [
    {kind: 'letter', text},
    {kind: 'subscript', inner},
  ];
}

function symbolMarks(symbol: string): Mark[] {
  const word = WORDS.get(symbol);
  if (word) {
    return [{kind: 'word', word}];
  }
  if (/^[\d.]+$/.test(symbol)) {
    return [{kind: 'number', text: symbol}];
  }
  return /^[a-zπ]/i.test(symbol) ? letterMarks(symbol) : [signMark(symbol)];
}

function isSign(mark: Mark, text: string): boolean {
  return mark.kind === 'sign' && mark.text === text;
}

function isWholeNumber(mark: Mark): boolean {
  return mark.kind === 'number' && !mark.text.includes('.');
}

/** Joins digits into numbers, and pairs parentheses so that they can grow. */
function append(marks: Mark[], mark: Mark): void {
  const last = marks.at(-1);
  const openAt = isSign(mark, ')')
    ? marks.map(other => isSign(other, '(')).lastIndexOf(true)
    : -1;
  if (openAt >= 0) {
    const inner = marks.splice(openAt).slice(1);
    marks.push({kind: 'fence', fence: 'group', inner});
  } else if (mark.kind === 'number' && last?.kind === 'number') {
    last.text += mark.text;
  } else if (
    mark.kind === 'fraction' &&
    last &&
    [last, ...mark.top, ...mark.bottom].every(isWholeNumber)
  ) {
    marks.push({...mark, isMixedPart: true});
  } else {
    marks.push(mark);
  }
}

function slotMarks(row: Row, caret?: Caret): Mark[] {
  if (caret?.within.length === 0) {
    return [{kind: 'active', inner: entryMarks(row, caret)}];
  }
  return row.length > 0 ? entryMarks(row, caret) : [{kind: 'blank'}];
}

/** `caret` is given only when it is somewhere inside the shape. */
function shapeMark({kind, slots}: Shape, caret?: Caret): Mark {
  const [first = [], second = []] = slots.map((row, slot) =>
    caret?.within[0]?.slot === slot
      ? slotMarks(row, {...caret, within: caret.within.slice(1)})
      : slotMarks(row),
  );
  switch (kind) {
    case 'fraction':
      return {kind, top: first, bottom: second};
    case 'exponent':
      return {kind, inner: first};
    case 'root':
      return {kind, index: 2, inner: first};
  }
}

/** What has been typed so far, with a blank in each empty slot. */
export function entryMarks(row: Row, caret?: Caret): Mark[] {
  const typed = row.map((atom, index) => {
    const holdsCaret = caret?.within[0]?.atom === index;
    return typeof atom === 'string'
      ? symbolMarks(atom)
      : [shapeMark(atom, holdsCaret ? caret : undefined)];
  });
  if (caret?.within.length === 0) {
    typed.splice(caret.offset, 0, [{kind: 'caret'}]);
  }
  const marks: Mark[] = [];
  typed.flat().forEach(mark => append(marks, mark));
  return marks;
}
