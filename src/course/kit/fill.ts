import {numeral, type Amount} from './notation';

export type Values = Readonly<Record<string, Amount | string>>;

/** In a words file, these keys hold notation. All others hold sentences. */
const NOTATION_KEYS = ['line', 'note', 'outline'];

/** With a true minus and thousands separators: −2,800. */
function inProse(amount: Amount): string {
  const [whole = '', ...decimals] = numeral(amount).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return [grouped.replace('-', '−'), ...decimals].join('.');
}

function fillPiece(piece: string, values: Values, isMath: boolean): string {
  return piece.replace(/\{\{(\w+)\}\}/g, (_, name: string) => {
    const value = values[name];
    if (value === undefined) {
      throw new Error(`No value for "${name}" in "${piece}"`);
    }
    if (typeof value === 'string') return value;
    return isMath ? numeral(value) : inProse(value);
  });
}

function fillSentence(sentence: string, values: Values): string {
  return sentence
    .split('`')
    .map((piece, index) => fillPiece(piece, values, index % 2 === 1))
    .join('`');
}

function fillAny(words: unknown, values: Values, key = ''): unknown {
  if (typeof words === 'string') {
    return NOTATION_KEYS.includes(key)
      ? fillPiece(words, values, true)
      : fillSentence(words, values);
  }
  if (Array.isArray(words)) return words.map(item => fillAny(item, values));
  if (typeof words !== 'object' || words === null) return words;
  return Object.fromEntries(
    Object.entries(words).map(([name, part]) => [
      name,
      fillAny(part, values, name),
    ]),
  );
}

/** Fills each `{{name}}` in a sentence, or in a whole part of a words file. */
export function fill<Words>(words: Words, values: Values): Words {
  return fillAny(words, values) as Words;
}
