import {equation, joined, pair} from './build';
import type {Cursor} from './cursor';
import {CLOSERS, isCloser, missingCloser} from './faults';
import {readSum} from './readExpr';
import type {Joined, Line, Pair, RelationSign} from './tree';
import {Unreadable} from './unreadable';

const RELATION_SIGNS = new Set(['=', '<', '<=', '>', '>=', '≠', '≈']);

const isRelationSign = (kind: string): kind is RelationSign =>
  RELATION_SIGNS.has(kind);

const isComma = (kind: string) => kind === ',';

/** Whether this bracket comes next, with a certain mark directly inside it. */
function isAtBracket(
  cursor: Cursor,
  opener: string,
  isMark: (kind: string) => boolean,
): boolean {
  if (cursor.ahead.kind !== opener) return false;
  for (let offset = 1, depth = 1; depth > 0; offset++) {
    const {kind} = cursor.peek(offset);
    if (!kind) return false;
    if (depth === 1 && isMark(kind)) return true;
    if (CLOSERS.has(kind)) depth++;
    if (isCloser(kind)) depth--;
  }
  return false;
}

/** pair := "(" sum "," sum ")" */
function readPair(cursor: Cursor): Pair {
  if (!cursor.take('(')) throw new Unreadable('misplacedComma');
  const x = readSum(cursor);
  if (!cursor.take(',')) throw new Unreadable('misplacedComma');
  const y = readSum(cursor);
  if (cursor.ahead.kind === ']') throw new Unreadable('misplacedComma');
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
  for (let {kind} = cursor.ahead; isRelationSign(kind); {kind} = cursor.ahead) {
    cursor.next();
    signs.push(kind);
    sides.push(readSum(cursor));
  }
  return signs.length > 0 ? {kind: 'relation', sides, signs} : first;
}

/** Takes `or` or `and`, with the comma that a sentence would put before it. */
function takeWord(cursor: Cursor, word: string): boolean {
  if (cursor.peek(1).kind === word) cursor.take(',');
  return cursor.take(word);
}

function takeJoiner(cursor: Cursor, by: Joined['by']): boolean {
  if (by === 'and' || by === 'or') return takeWord(cursor, by);
  return cursor.take(by === 'list' ? ',' : ';');
}

function readJoined(
  cursor: Cursor,
  by: Joined['by'],
  readPart: (cursor: Cursor) => Line,
): Line {
  const first = readPart(cursor);
  if (cursor.isAtEnd()) return first;
  const parts = [first];
  while (takeJoiner(cursor, by)) parts.push(readPart(cursor));
  return joined(by, parts);
}

const readAnd = (cursor: Cursor) => readJoined(cursor, 'and', readStatement);

const readOr = (cursor: Cursor) => readJoined(cursor, 'or', readAnd);

/** list := or ("," or)*, with or without the braces of a set */
function readList(cursor: Cursor): Line {
  const isSet = isAtBracket(cursor, '{', isComma) && cursor.take('{');
  const list = readJoined(cursor, 'list', readOr);
  if (isSet && !cursor.take('}')) throw missingCloser(cursor);
  return list;
}

/** line := list (";" list)*, and then nothing more */
export function readLine(cursor: Cursor): Line {
  // People often carry on from the question: "= 12".
  if (!cursor.take('=')) cursor.take('≈');
  const line = readJoined(cursor, 'system', readList);
  const {kind} = cursor.ahead;
  if (kind) throw new Unreadable(isCloser(kind) ? 'unopened' : 'misplaced');
  return line;
}
