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
    '≈': ['~'],
    and: ['&'],
    sqrt: ['√'],
    cbrt: ['∛'],
  }).flatMap(([symbol, others]) => others.map(other => [other, symbol])),
);

const WORD = /sqrt|cbrt|abs(?=\s*\()|or|and/;
const LETTER = /[a-zπ](?:_(?:\d+|[a-z]|\([^()]+\)))?/i;
const LONG_SIGN = /[<>!]\s*=|=\s*[<>]|<>|=\/=|\+\/[-−]|\*\*/;
const LONG_PIECE = new RegExp(
  [WORD, LETTER, LONG_SIGN].map(pattern => pattern.source).join('|'),
  'iy',
);
const SPACE_OR_DOLLARS = /^[\s$]/;

const ZERO = '0'.charCodeAt(0);
const NINE = '9'.charCodeAt(0);
const POINT = '.'.charCodeAt(0);

const isInNumber = (code: number) =>
  (code >= ZERO && code <= NINE) || code === POINT;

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

function endOfNumber(text: string, start: number): number {
  let end = start;
  while (end < text.length && isInNumber(text.charCodeAt(end))) end++;
  return end;
}

/** The word, letter or sign that starts here. */
function pieceAt(text: string, start: number): string {
  LONG_PIECE.lastIndex = start;
  return LONG_PIECE.test(text)
    ? text.slice(start, LONG_PIECE.lastIndex)
    : text.charAt(start);
}

export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  for (let at = 0; at < text.length;) {
    const end = endOfNumber(text, at);
    if (end > at) {
      tokens.push({kind: 'number', text: tidyDigits(text.slice(at, end))});
      at = end;
    } else if (text.charAt(at) === ' ') {
      at++;
    } else {
      const piece = pieceAt(text, at);
      const common = COMMON_TOKENS.get(piece);
      if (common) tokens.push(common);
      else if (!SPACE_OR_DOLLARS.test(piece))
        tokens.push(letterOrSymbol(piece));
      at += piece.length;
    }
  }
  return tokens;
}
