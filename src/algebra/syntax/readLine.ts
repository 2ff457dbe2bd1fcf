import {equation, joined, pair} from './build';
import type {Cursor} from './cursor';
import {CLOSERS, isCloser, missingCloser} from './faults';
import {readSum} from './readExpr';
import type {Line, Pair, RelationSign} from './tree';
import {Unreadable} from './unreadable';

const RELATION_SIGNS = new Set(['=', '<', '<=', '>', '>=', '≠', '≈']);

const isRelationSign = (text: string): text is RelationSign =>
  RELATION_SIGNS.has(text);

const isComma = (text: string) => text === ',';

/** Whether this bracket comes next, with a certain mark directly inside it. */
function isAtBracket(
  cursor: Cursor,
  opener: string,
  isMark: (text: string) => boolean,
): boolean {
  if (cursor.peek().text !== opener) return false;
  for (let offset = 1, depth = 1; depth > 0; offset++) {
    const {text} = cursor.peek(offset);
    if (!text) return false;
    if (depth === 1 && isMark(text)) return true;
    if (CLOSERS.has(text)) depth++;
    if (isCloser(text)) depth--;
  }
  return false;
}

/** pair := "(" sum "," sum ")" */
function readPair(cursor: Cursor): Pair {
  if (!cursor.take('(')) throw new Unreadable('misplacedComma');
  const x = readSum(cursor);
  if (!cursor.take(',')) throw new Unreadable('misplacedComma');
  const y = readSum(cursor);
  if (cursor.peek().text === ']') throw new Unreadable('misplacedComma');
  if (!cursor.take(')')) throw missingCloser(cursor);
  return pair(x, y);
}

/** point := pair ("=" pair)? */
function readPoint(cursor: Cursor): Line {
  const left = readPair(cursor);
  if (!cursor.take('=')) return left;
  const right = readPair(cursor);
  return joined('and', [equation(left.x, right.x), equation(left.y, right.y)]);
}

/** enclosed := "(" and ("," and)* ")" */
function readEnclosed(cursor: Cursor): Line {
  cursor.next();
  const parts = [cursor.nested(readAnd)];
  while (cursor.take(',')) parts.push(cursor.nested(readAnd));
  if (!cursor.take(')')) throw new Unreadable('misplaced');
  return joined('list', parts);
}

/** statement := enclosed | point | sum (relationSign sum)* */
function readStatement(cursor: Cursor): Line {
  if (isAtBracket(cursor, '(', isRelationSign)) return readEnclosed(cursor);
  if (isAtBracket(cursor, '(', isComma)) return readPoint(cursor);
  const first = readSum(cursor);
  if (cursor.isAtEnd()) return first;
  const sides = [first];
  const signs: RelationSign[] = [];
  for (
    let {text} = cursor.peek();
    isRelationSign(text);
    {text} = cursor.peek()
  ) {
    cursor.next();
    signs.push(text);
    sides.push(readSum(cursor));
  }
  return signs.length > 0 ? {kind: 'relation', sides, signs} : first;
}

/** Takes `or` or `and`, with the comma that a sentence would put before it. */
function takeWord(cursor: Cursor, word: string): boolean {
  if (cursor.isAtEnd()) return false;
  if (cursor.peek(1).text === word) cursor.take(',');
  return cursor.take(word);
}

function readAnd(cursor: Cursor): Line {
  const parts = [readStatement(cursor)];
  while (takeWord(cursor, 'and')) parts.push(readStatement(cursor));
  return joined('and', parts);
}

function readOr(cursor: Cursor): Line {
  const parts = [readAnd(cursor)];
  while (takeWord(cursor, 'or')) parts.push(readAnd(cursor));
  return joined('or', parts);
}

/** list := or ("," or)*, with or without the braces of a set */
function readList(cursor: Cursor): Line {
  const isSet = isAtBracket(cursor, '{', isComma) && cursor.take('{');
  const parts = [readOr(cursor)];
  while (cursor.take(',')) parts.push(readOr(cursor));
  if (isSet && !cursor.take('}')) throw missingCloser(cursor);
  return joined('list', parts);
}

/** line := list (";" list)*, and then nothing more */
export function readLine(cursor: Cursor): Line {
  // People often carry on from the question: "= 12".
  cursor.take('=');
  const parts = [readList(cursor)];
  while (cursor.take(';')) parts.push(readList(cursor));
  const {text} = cursor.peek();
  if (text) throw new Unreadable(isCloser(text) ? 'unopened' : 'misplaced');
  return joined('system', parts);
}
