import type {Notation} from '../../algebra/syntax/tree';
import {JOINING_WORDS, PHRASE_SYMBOLS, RELATION_SYMBOLS} from './keys';
import {isShape, isWholeNumber} from './rows';
import type {Atom, Entry, Row, Shape} from './types';

const WORDS = new Set([...JOINING_WORDS, ...PHRASE_SYMBOLS]);
const STATEMENT_MARKS = new Set<Atom>([...RELATION_SYMBOLS, ...PHRASE_SYMBOLS]);
const ENDS_IN_WHOLE_NUMBER = /(^|[^\d./])\d+$/;

function writeShape({kind, slots}: Shape, written: Notation): Notation {
  const [first, second] = slots.map(writeRow);
  switch (kind) {
    case 'exponent':
      return `^(${first})`;
    case 'root':
      // The space keeps a letter before it from joining the word.
      return `${/[a-z]$/i.test(written) ? ' ' : ''}sqrt(${first})`;
    case 'fraction': {
      const isMixed =
        ENDS_IN_WHOLE_NUMBER.test(written) && slots.every(isWholeNumber);
      return isMixed ? ` ${first}/${second}` : `((${first})/(${second}))`;
    }
  }
}

function writeRow(row: Row): Notation {
  let written = '';
  for (const [index, atom] of row.entries()) {
    if (isShape(atom)) {
      written += writeShape(atom, written);
    } else if (WORDS.has(atom)) {
      written += ` ${atom} `;
    } else {
      // A digit typed after a mixed number is no part of its denominator.
      const followsMixed = isShape(row[index - 1]) && !written.endsWith(')');
      written += followsMixed ? ` ${atom}` : atom;
    }
  }
  return written.trim();
}

export function entryToNotation(entry: Entry): Notation {
  return writeRow(entry.row);
}

/** A relation or a phrase stands by itself, with no "x =" before it. */
export function isStatement(entry: Entry): boolean {
  return entry.row.some(atom => STATEMENT_MARKS.has(atom));
}
