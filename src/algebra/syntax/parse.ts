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

function readOrThrow(text: string, options: ReadOptions): Line {
  if (text.length > BOUNDS.length) {
    throw new Unreadable('tooLong', {most: BOUNDS.length});
  }
  const phrase = readPhrase(text);
  if (phrase) return phrase;
  const tokens = tokenize(respell(text, options));
  if (tokens.length === 0) throw new Unreadable('empty');
  return readLine(new Cursor(tokens, options));
}

/** Reads what a person typed, or says what to fix. */
export function read(text: string, options: ReadOptions = {}): Reading {
  return unlessUnreadable<Reading>(
    () => ({ok: true, line: readOrThrow(text, options)}),
    fix => ({ok: false, fix}),
  );
}

/** Reads our own notation, where a fault is a bug. */
export function parse(text: Notation): Line {
  const reading = read(text);
  if (reading.ok) return reading.line;
  throw new Error(`Cannot parse "${text}": ${reading.fix.key}`);
}

export function parseExpr(text: Notation): Expr {
  const line = parse(text);
  if (isExpr(line)) return line;
  throw new Error(`"${text}" is not an expression`);
}
