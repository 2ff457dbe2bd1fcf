import {Unreadable} from './unreadable';

export interface Token {
  kind: 'number' | 'letter' | 'symbol';
  /** One spelling for each meaning: `≤` and `=<` are both `<=`. */
  text: string;
}

const SYMBOLS = new Set([
  ...'+-±*×/÷^%=<>≠≈()[]{}|,;▢',
  ...['<=', '>=', 'or', 'and', 'sqrt', 'cbrt', 'abs'],
]);

const SPELLINGS = new Map(
  Object.entries({
    '-': ['−', '–', '—', '‐', '‑'],
    '*': ['·', '⋅', '∙', '•', '∗'],
    '/': ['⁄', '∕'],
    '^': ['**'],
    '±': ['+/-', '+/−'],
    '<=': ['≤', '⩽', '=<'],
    '>=': ['≥', '⩾', '=>'],
    '≠': ['!=', '<>', '=/='],
    sqrt: ['√'],
    cbrt: ['∛'],
  }).flatMap(([symbol, others]) => others.map(other => [other, symbol])),
);

const NUMBER = /[\d.]+/;
const WORD = /sqrt|cbrt|abs(?=\s*\()|or|and/;
const LETTER = /[a-zπ](?:_(?:\d+|[a-z]|\([^()]+\)))?/i;
const LONG_SIGN = /[<>!]\s*=|=\s*[<>]|<>|=\/=|\+\/[-−]|\*\*/;
const ANY_BUT_DOLLARS = /[^\s$]/;
const PIECE = new RegExp(
  [NUMBER, WORD, LETTER, LONG_SIGN, ANY_BUT_DOLLARS]
    .map(pattern => pattern.source)
    .join('|'),
  'gi',
);

function tidyDigits(digits: string): string {
  const point = digits.indexOf('.');
  if (point < 0) return digits;
  if (digits === '.' || point !== digits.lastIndexOf('.')) {
    throw new Unreadable('decimalPoint');
  }
  if (point === 0) return `0${digits}`;
  return point === digits.length - 1 ? digits.slice(0, point) : digits;
}

function letterOrSymbol(piece: string): Token {
  if (SYMBOLS.has(piece)) return {kind: 'symbol', text: piece};
  const text = piece.replace(/\s/g, '');
  const symbol = SPELLINGS.get(text) ?? text.toLowerCase();
  if (SYMBOLS.has(symbol)) return {kind: 'symbol', text: symbol};
  if (LETTER.test(text.charAt(0))) return {kind: 'letter', text};
  throw new Unreadable('unknownSymbol');
}

/** The pieces that most lines are made of, ready made. */
const COMMON_TOKENS = new Map(
  [...SYMBOLS, ...'abcdefghijklmnopqrstuvwxyz'].map(piece => [
    piece,
    letterOrSymbol(piece),
  ]),
);

function toToken(piece: string): Token {
  const first = piece.charAt(0);
  if ((first >= '0' && first <= '9') || first === '.') {
    return {kind: 'number', text: tidyDigits(piece)};
  }
  return COMMON_TOKENS.get(piece) ?? letterOrSymbol(piece);
}

export function tokenize(text: string): Token[] {
  return (text.match(PIECE) ?? []).map(toToken);
}
