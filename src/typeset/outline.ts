import type {Operation} from '../algebra/moves/types';
import {parse} from '../algebra/syntax/parse';
import type {Notation} from '../algebra/syntax/tree';
import type {Entry} from './entry/types';
import {
  enclose,
  sideBySide,
  space,
  UNITS_PER_EM,
  type Box,
  type Placed,
} from './layout/box';
import {textBox} from './layout/glyphs';
import {joinPieces, measure, relationX, rowBox, type Piece} from './layout/row';
import type {Style} from './layout/shapes';
import {trace, type Outline} from './layout/trace';
import {BREAKS_AT_SPACES, wrap} from './layout/wrap';
import {entryMarks} from './marks/fromEntry';
import {lineMarks} from './marks/fromLine';
import {notationMarks, notationRows} from './marks/fromNotation';
import {signMark} from './marks/signs';

export {UNITS_PER_EM};
export type {Outline};

const ROOMY: Style = {scale: 1, isCompact: false};
const COMPACT: Style = {scale: 1, isCompact: true};
/** Every row is at least as tall as a parenthesis, so that baselines keep a rhythm. */
const STRUT: Box = {width: 0, ascent: 750, descent: 250};
const ROW_GAP = 300;
const WRAP_INDENT = 1000;
const OPERATION_GAP = 170;

function withStrut(box: Box): Box {
  return sideBySide([STRUT, box]);
}

/** The stack's baseline is that of its first row. */
function stack(
  rows: readonly Piece[][],
  indentOf: (index: number) => number,
): Box {
  const parts: Placed[] = [];
  rows.forEach((row, index) => {
    const box = withStrut(joinPieces(row));
    const above = parts.at(-1);
    const y = above ? above.y + above.box.descent + ROW_GAP + box.ascent : 0;
    parts.push({box, x: indentOf(index), y});
  });
  return enclose(parts);
}

function alignedOutline(rows: readonly Piece[][]): Outline {
  const signs = rows.flatMap(row => relationX(row) ?? []);
  if (signs.length < rows.length) {
    return trace(stack(rows, () => 0));
  }
  const shared = Math.max(...signs);
  const box = stack(rows, index => shared - (signs[index] ?? 0));
  return {...trace(box), relationX: shared};
}

/** Each row of a line, in the parts that it has to break into to fit `room`. */
export function breakRows(math: Notation, room: number): Piece[][][] {
  return notationRows(math).map(marks => {
    const row = measure(marks, ROOMY);
    return joinPieces(row).width <= room
      ? [row]
      : wrap(row, room - WRAP_INDENT);
  });
}

/** Math on its own line. It wraps where it is wider than `room`. */
export function outlineMath(math: Notation, room = Infinity): Outline {
  const wrapped = breakRows(math, room);
  if (wrapped.every(parts => parts.length === 1)) {
    return alignedOutline(wrapped.flat());
  }
  const indents = wrapped.flatMap(parts =>
    parts.map((_, index) => (index > 0 ? WRAP_INDENT : 0)),
  );
  return trace(stack(wrapped.flat(), index => indents[index] ?? 0));
}

/** Math in a sentence, in parts no wider than `room`, between which text may wrap. */
export function outlineInline(math: Notation, room: number): Outline[] {
  const row = measure(notationMarks(math), COMPACT);
  return wrap(row, room, BREAKS_AT_SPACES).map(part => trace(joinPieces(part)));
}

/** What a move does to both sides: `− 3`, `÷ (−3)`. */
export function outlineOperation({sign, math}: Operation): Outline {
  if (!sign) {
    return trace(withStrut(rowBox(notationMarks(math), COMPACT)));
  }
  const line = parse(math);
  const operand = lineMarks(
    line.kind === 'sum' ? {kind: 'group', inner: line} : line,
  );
  const parts = [
    rowBox([signMark(sign)], COMPACT),
    space(OPERATION_GAP),
    rowBox(operand, COMPACT),
  ];
  return trace(withStrut(sideBySide(parts)));
}

/** The numbers along an axis, each with the middle of its baseline at so many ems. */
export function outlineAxisNumbers(
  numbers: {text: string; x: number; y: number}[],
): Outline {
  const parts = numbers.map(({text, x, y}) => {
    const box = textBox(text, 'axis', 1);
    return {box, x: x * UNITS_PER_EM - box.width / 2, y: y * UNITS_PER_EM};
  });
  return trace(enclose(parts));
}

interface EntryOptions {
  /** Stands first, with an equals sign. */
  lead?: Notation;
  hasCaret?: boolean;
}

export function outlineEntry(
  {row, caret}: Entry,
  {lead, hasCaret}: EntryOptions,
): Outline {
  const before = lead ? [...notationMarks(lead), signMark('=')] : [];
  const typed = entryMarks(row, hasCaret ? caret : undefined);
  return trace(withStrut(rowBox([...before, ...typed], ROOMY)));
}
