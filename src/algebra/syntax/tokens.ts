import {Unreadable} from './unreadable';

export interface Token {
  /** `number`, `letter`, or a symbol in its one spelling: `≤` and `=<` are both `<=`. */
  kind: string;
  /** A number's digits, or a letter's name. */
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
for (const symbol of SYMBOLS) SPELLINGS.set(symbol, symbol);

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
const SPACE = ' '.charCodeAt(0);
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
  const text = piece.replace(/\s/g, '');
  const symbol = SPELLINGS.get(text.toLowerCase());
  if (symbol) return {kind: symbol, text};
  if (LETTER.test(text.charAt(0))) return {kind: 'letter', text};
  throw new Unreadable('unknownSymbol');
}

/** The characters that most lines are made of, ready made and listed by their codes. */
const COMMON_TOKENS = Array.from({length: 128}, (_, code) => {
  const character = String.fromCharCode(code);
  const isToken = SYMBOLS.has(character) || LETTER.test(character);
  return isToken ? letterOrSymbol(character) : undefined;
});

function endOfNumber(text: string, start: number): number {
  let end = start;
  while (end < text.length && isInNumber(text.charCodeAt(end))) end++;
  return end;
}

/** The end of the word, letter or sign that starts here. */
function endOfPiece(text: string, start: number): number {
  const isLast = start + 1 === text.length;
  if (isLast || isInNumber(text.charCodeAt(start + 1))) return start + 1;
  LONG_PIECE.lastIndex = start;
  return LONG_PIECE.test(text) ? LONG_PIECE.lastIndex : start + 1;
}

/** Nothing, for a space or a dollar sign. */
function tokenBetween(text: string, start: number, end: number) {
  const code = text.charCodeAt(start);
  const isCommon = end === start + 1 && code < COMMON_TOKENS.length;
  const common = isCommon && COMMON_TOKENS[code];
  if (common) return common;
  const piece = text.slice(start, end);
  return SPACE_OR_DOLLARS.test(piece) ? undefined : letterOrSymbol(piece);
}

export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    const code = text.charCodeAt(start);
    if (code === SPACE) {
      end = start + 1;
    } else if (isInNumber(code)) {
      end = endOfNumber(text, start);
      tokens.push({kind: 'number', text: tidyDigits(text.slice(start, end))});
    } else {
      end = endOfPiece(text, start);
      const token = tokenBetween(text, start, end);
      if (token) tokens.push(token);
    }
  }
  return tokens;
}
