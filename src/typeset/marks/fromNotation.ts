import {read} from '../../algebra/syntax/parse';
import {isSystem} from '../../algebra/syntax/statements';
import type {Notation} from '../../algebra/syntax/tree';
import {TYPESET} from '../../config/typeset';
import {rememberRecent} from '../../utils/rememberRecent';
import {entryMarks} from './fromEntry';
import {lineMarks} from './fromLine';
import type {Mark} from './types';

const SYMBOL = /<=|>=|\bor\b|\band\b|\S/g;

/** A fragment that is no line, such as `<=` or `÷ 2`, is set symbol by symbol. */
function fragmentMarks(fragment: Notation): Mark[] {
  return entryMarks(fragment.match(SYMBOL) ?? []);
}

function readRows(math: Notation): Mark[][] {
  const reading = read(math);
  if (!reading.ok) {
    return [fragmentMarks(math)];
  }
  const {line} = reading;
  if (isSystem(line)) {
    return line.parts.map(lineMarks);
  }
  // The tree drops a leading plus, but "the `+3`" in a sentence means it.
  const lead =
    math.startsWith('+') && !math.startsWith('+/') ? fragmentMarks('+') : [];
  return [[...lead, ...lineMarks(line)]];
}

/** One row of marks for each equation of a system, and one for anything else. */
export const notationRows = rememberRecent(TYPESET.mostKeptLines, readRows);

/** All on one row, with "and" between the equations of a system. */
export function notationMarks(math: Notation): Mark[] {
  const and: Mark = {kind: 'word', word: 'and'};
  return notationRows(math)
    .flatMap(row => [and, ...row])
    .slice(1);
}
