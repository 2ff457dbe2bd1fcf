import {BOUNDS} from '../../config/bounds';
import type {Message} from '../../i18n';
import {Cursor} from './cursor';
import {readLine} from './readLine';
import {readPhrase, respell, type ReadOptions} from './spelling';
import {tokenize} from './tokens';
import type {Expr, Line, Notation} from './tree';
import {unlessUnreadable, Unreadable} from './unreadable';
import {isExpr} from './walk';

export type Reading = {ok: true; line: Line} | {ok: false; fix: Message};

/** Printing adds spaces and parentheses, so our own notation may pass what can be typed. */
const UNBOUNDED = {length: Infinity, nesting: Infinity};

function readOrThrow(
  text: string,
  options: ReadOptions,
  bounds: typeof UNBOUNDED,
): Line {
  if (text.length > bounds.length) {
    throw new Unreadable('tooLong', {most: bounds.length});
  }
  const phrase = readPhrase(text);
  if (phrase) return phrase;
  const tokens = tokenize(respell(text, options));
  if (tokens.length === 0) throw new Unreadable('empty');
  return readLine(new Cursor(tokens, options, bounds.nesting));
}

/** Reads what a person typed, or says what to fix. */
export function read(text: string, options: ReadOptions = {}): Reading {
  return unlessUnreadable<Reading>(
    () => ({ok: true, line: readOrThrow(text, options, BOUNDS)}),
    fix => ({ok: false, fix}),
  );
}

/** Reads our own notation, where a fault is a bug. */
export function parse(text: Notation): Line {
  return unlessUnreadable(
    () => readOrThrow(text, {}, UNBOUNDED),
    fix => {
      throw new Error(`Cannot parse "${text}": ${fix.key}`);
    },
  );
}

export function parseExpr(text: Notation): Expr {
  const line = parse(text);
  if (isExpr(line)) return line;
  throw new Error(`"${text}" is not an expression`);
}
