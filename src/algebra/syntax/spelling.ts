import type {Phrase} from './tree';

/** What the problem expects, which settles spellings that could mean two things. */
export interface ReadOptions {
  /** The problem's letters, so that `X` can stand for `x`. */
  letters?: readonly string[];
  /** Letters that name functions, so that `f(4)` is no product. */
  functions?: readonly string[];
  /** With one value `1,200` is a number; with several `+-` is `±`. */
  values?: 'one' | 'several';
}

const PHRASES: [RegExp, Phrase['phrase']][] = [
  [
    /^(no(real)?(solution|root|answer)s?|none|emptyset|[∅ø]|\{\})$/,
    'no-solution',
  ],
  [/^((all|any|every)(reals?|(real)?numbers?)|ℝ)$/, 'all-real-numbers'],
  [/^(an)?infinite(lymany|numberof)?(solutions?)?$/, 'infinitely-many'],
  [/^(undefined|not(a)?real(number)?)$/, 'undefined'],
];
const MAY_BE_PHRASE = /^\s*([a-z]\s*=\s*)?([a-z][a-z ]{3}|[∅øℝ{])/i;
const LEAD_IN = /^([a-z]=|there(is|are))/;

export function readPhrase(text: string): Phrase | undefined {
  if (!MAY_BE_PHRASE.test(text)) return undefined;
  const squeezed = text
    .toLowerCase()
    .replace(/[\s.]/g, '')
    .replace(LEAD_IN, '');
  const found = PHRASES.find(([pattern]) => pattern.test(squeezed));
  return found && {kind: 'phrase', phrase: found[1]};
}

const NOT_ASCII = /[^ -~]/;
const FULL_WIDTH = /[！-～]/g;
const INVISIBLE = /[\u200b-\u200f\u2060]/g;
const SUPERSCRIPTS = /[⁰¹²³⁴-⁹⁺⁻ⁿˣ]+/g;
const FRACTION_GLYPH = /(\d ?)?([¼-¾⅐-⅞])/g;
const DIGITS_WITH_COMMAS = /[\d.]+(,[\d.]+)+/g;
const X_FOR_TIMES = /(\d\s*)x(?=\s*10\s*\^)/gi;
const PI = /pi/gi;
const THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/** Most lines have no sign of any of these, which one look can tell. */
const MAY_NEED_RESPELLING = /[^ -~]|,\d{3}|\+-|10\s*\^|pi/i;

const plain = (glyphs: string) => glyphs.normalize('NFKC');

function spellOutGlyphs(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .replace(FULL_WIDTH, plain)
    .replace(SUPERSCRIPTS, raised => `^(${plain(raised)})`)
    .replace(FRACTION_GLYPH, (_, whole: string | undefined, part: string) =>
      whole ? `${whole} ${plain(part)}` : `(${plain(part)})`,
    );
}

function joinThousands(text: string): string {
  return text.replace(DIGITS_WITH_COMMAS, digits =>
    THOUSANDS.test(digits) ? digits.replace(/,/g, '') : digits,
  );
}

/** `x+-3` adds a negative, unless several values are expected. `x = +-3` and `1 +- 3` do not. */
function joinPlusMinus(text: string, values: ReadOptions['values']): string {
  if (values === 'several') return text.replace(/\+[-−]/g, '±');
  return text.replace(/(^|[=(,])\s*\+[-−]| \+[-−] /g, '$1±');
}

/** Rewrites the spellings that span more than one token. */
export function respell(typed: string, {values, letters}: ReadOptions): string {
  if (!MAY_NEED_RESPELLING.test(typed)) return typed;
  const spelled = NOT_ASCII.test(typed) ? spellOutGlyphs(typed) : typed;
  const crossed = spelled.replace(X_FOR_TIMES, '$1×');
  const text = letters?.includes('π') ? crossed.replace(PI, 'π') : crossed;
  const signed = joinPlusMinus(text, values);
  return values === 'one' ? joinThousands(signed) : signed;
}

/** The problem's own letter, where the typed one differs only in case. */
export function matchCase(name: string, known?: readonly string[]): string {
  if (!known || known.includes(name)) return name;
  const lower = name.toLowerCase();
  return known.find(other => other.toLowerCase() === lower) ?? name;
}
