import {
  abs,
  BLANK,
  group,
  letter,
  power,
  product,
  quotient,
  root,
  sum,
} from './build';
import type {Cursor} from './cursor';
import {CLOSERS, isCloser, missingCloser, missingOperand} from './faults';
import {isStacked} from './precedence';
import {matchCase} from './spelling';
import type {Token} from './tokens';
import type {Expr, Sign, Term} from './tree';
import {Unreadable} from './unreadable';
import {groupChildren} from './walk';

/** Between absolute value bars, the next bar closes them and opens no factor. */
type Reader = (cursor: Cursor, isInBars: boolean) => Expr;

const OPENS_FACTOR = new Set(['(', '[', '{', 'sqrt', 'cbrt', 'abs', '▢']);

/** Drops the parentheses that only mark where a top, bottom or exponent ends. */
const undelimited = (expr: Expr) => (expr.kind === 'group' ? expr.inner : expr);

const isWhole = ({kind, text}: Token) =>
  kind === 'number' && !text.includes('.');

function takeSign(cursor: Cursor): Sign | undefined {
  const {kind} = cursor.ahead;
  if (kind !== '+' && kind !== '-' && kind !== '±') return undefined;
  cursor.next();
  return kind;
}

/** signed := sign signed | operand */
function readSigned(
  cursor: Cursor,
  readOperand: Reader,
  isInBars: boolean,
): Expr {
  const sign = takeSign(cursor);
  if (!sign) return readOperand(cursor, isInBars);
  const expr = cursor.nested(() => readSigned(cursor, readOperand, isInBars));
  return sum([{sign, expr}]);
}

function readBracketed(cursor: Cursor): Expr {
  const closer = CLOSERS.get(cursor.ahead.kind);
  if (!closer) throw missingOperand(cursor);
  cursor.next();
  const inner = cursor.nested(readSum);
  if (!cursor.take(closer)) throw missingCloser(cursor);
  return inner;
}

function readLetterOrCall(cursor: Cursor): Expr {
  const {letters, functions} = cursor.options;
  const typed = cursor.next().text;
  const opener = cursor.ahead.kind;
  if (opener === '{' || opener === '(') {
    const name = matchCase(typed, functions);
    if (opener === '{' || functions?.includes(name))
      return {kind: 'call', name, inner: readBracketed(cursor)};
  }
  return letter(matchCase(typed, letters));
}

/** atom := number | letter | call | ▢ | root atom | "|" sum "|" | "(" sum ")" */
function readAtom(cursor: Cursor): Expr {
  const {kind} = cursor.ahead;
  if (kind === 'number') return {kind, digits: cursor.next().text};
  if (kind === 'letter') return readLetterOrCall(cursor);
  if (CLOSERS.has(kind)) {
    // A fraction gets its parentheses back wherever they have to show.
    const inner = readBracketed(cursor);
    return isStacked(inner) ? inner : group(inner);
  }
  if (cursor.take('▢')) return BLANK;
  if (cursor.take('sqrt')) return root(undelimited(cursor.nested(readAtom)));
  if (cursor.take('cbrt')) return root(undelimited(cursor.nested(readAtom)), 3);
  if (cursor.take('abs')) return abs(readBracketed(cursor));
  if (!cursor.take('|')) throw missingOperand(cursor);
  const between = cursor.nested(() => readSum(cursor, true));
  if (!cursor.take('|')) throw new Unreadable('unclosedBar');
  return abs(between);
}

function withSuffixes(cursor: Cursor, atom: Expr): Expr {
  const base = cursor.take('%')
    ? groupChildren({kind: 'percent', inner: atom})
    : atom;
  if (!cursor.take('^')) return base;
  return power(base, cursor.nested(readSlot));
}

/** power := atom "%"? ("^" signed power)? */
function readPower(cursor: Cursor): Expr {
  return withSuffixes(cursor, readAtom(cursor));
}

/** An exponent, or the bottom of a fraction. */
function readSlot(cursor: Cursor): Expr {
  return undelimited(readSigned(cursor, readPower, false));
}

/** mixed := whole whole "/" whole */
function takeMixed(cursor: Cursor): Expr | undefined {
  const isMixed =
    isWhole(cursor.peek(1)) &&
    isWhole(cursor.ahead) &&
    cursor.peek(2).kind === '/' &&
    isWhole(cursor.peek(3));
  if (!isMixed) return undefined;
  const whole = cursor.next().text;
  const top = cursor.next().text;
  cursor.next();
  return {kind: 'mixed', whole, top, bottom: cursor.next().text};
}

function isAtFactor(cursor: Cursor, isInBars: boolean): boolean {
  const {kind} = cursor.ahead;
  if (kind === 'letter') return true;
  if (kind !== 'number')
    return kind === '|' ? !isInBars : OPENS_FACTOR.has(kind);
  const before = cursor.peek(-1);
  if (isCloser(before.kind) || before.kind === '|') return true;
  throw new Unreadable(
    before.kind === 'letter' ? 'numberAfterLetter' : 'adjacentNumbers',
  );
}

/** run := (mixed | power) ("/" signed power | power)* */
function readRun(cursor: Cursor, isInBars: boolean): Expr {
  const first = withSuffixes(cursor, takeMixed(cursor) ?? readAtom(cursor));
  let factors = [first];
  while (!cursor.isAtEnd()) {
    if (cursor.take('/')) {
      factors = [quotient(undelimited(product(factors)), readSlot(cursor))];
    } else if (isAtFactor(cursor, isInBars)) {
      factors.push(readPower(cursor));
    } else {
      break;
    }
  }
  return product(factors);
}

/** term := run (("*" | "×" | "÷") signed run)* */
function readTerm(cursor: Cursor, isInBars: boolean): Expr {
  let term = readRun(cursor, isInBars);
  for (;;) {
    const {kind} = cursor.ahead;
    if (kind !== '*' && kind !== '×' && kind !== '÷') return term;
    cursor.next();
    const operand = readSigned(cursor, readRun, isInBars);
    const style = kind === '*' ? 'dot' : 'cross';
    term =
      kind === '÷'
        ? quotient(term, operand, 'obelus')
        : product([term, operand], style);
  }
}

function readTermAfter(sign: Sign, cursor: Cursor, isInBars: boolean): Term {
  return {sign, expr: readSigned(cursor, readTerm, isInBars)};
}

/** sum := sign? signed term (sign signed term)* */
export function readSum(cursor: Cursor, isInBars = false): Expr {
  const terms = [readTermAfter(takeSign(cursor) ?? '+', cursor, isInBars)];
  for (let sign = takeSign(cursor); sign; sign = takeSign(cursor)) {
    terms.push(readTermAfter(sign, cursor, isInBars));
  }
  return sum(terms);
}
