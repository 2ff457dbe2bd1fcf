import {hasOuterSign, isStacked, needsParentheses} from './precedence';
import type {Expr, Joined, Line, NodeOf, Notation, Phrase} from './tree';

const JOINERS: Record<Joined['by'], string> = {
  or: ' or ',
  and: ' and ',
  system: '; ',
  list: ', ',
};

const PHRASES: Record<Phrase['phrase'], string> = {
  'no-solution': 'no solution',
  'all-real-numbers': 'all real numbers',
  'infinitely-many': 'infinitely many solutions',
  undefined: 'undefined',
};

const BARE_EXPONENTS = new Set<Expr['kind']>(['number', 'letter', 'blank']);
const BARE_BOTTOMS = new Set([
  ...BARE_EXPONENTS,
  'power',
  'root',
  'abs',
  'call',
]);

const STARTS_WITH_WORD = /^(sqrt|cbrt|abs)\(/;
const ENDS_IN_LETTER_OR_EXPONENT = /([a-z]|\^[\d.]+)$/i;
const SPELLS_WORD = /o r|an d|ab s|sqr t|cbr t/i;
const BAR_BETWEEN_FACTORS = /[^\s(|-]\|+[^\s|)^/]/;

function printIn(expr: Expr, hasParentheses: boolean): Notation {
  return hasParentheses ? `(${print(expr)})` : print(expr);
}

function printSum(sum: NodeOf<'sum'>): Notation {
  const terms = sum.terms.map(({sign, expr}, index) => {
    const text = printIn(expr, needsParentheses(sum, index));
    if (index > 0) return ` ${sign} ${text}`;
    return sign === '+' ? text : sign + text;
  });
  return terms.join('');
}

/** Side by side, with a space where letters would run into a word. */
function juxtapose(left: string, right: string): string {
  const needsSpace = STARTS_WITH_WORD.test(right)
    ? ENDS_IN_LETTER_OR_EXPONENT.test(left)
    : SPELLS_WORD.test(`${left.slice(-3)} ${right.charAt(0)}`);
  return needsSpace ? `${left} ${right}` : left + right;
}

function printProduct(product: NodeOf<'product'>): Notation {
  const isImplicit = product.style === 'implicit';
  const factors = product.factors.map((factor, index) =>
    printIn(
      factor,
      needsParentheses(product, index) || (isImplicit && isStacked(factor)),
    ),
  );
  if (isImplicit) return factors.reduce(juxtapose);
  return factors.join(product.style === 'dot' ? ' * ' : ' × ');
}

function printQuotient(quotient: NodeOf<'quotient'>): Notation {
  const {top, bottom} = quotient;
  if (quotient.style === 'obelus') {
    const parts = [top, bottom].map((part, index) =>
      printIn(part, needsParentheses(quotient, index) || isStacked(part)),
    );
    return parts.join(' ÷ ');
  }
  const isTopBare =
    top.kind === 'product' ? !hasOuterSign(top) : BARE_BOTTOMS.has(top.kind);
  const isBottomBare = BARE_BOTTOMS.has(bottom.kind);
  return `${printIn(top, !isTopBare)}/${printIn(bottom, !isBottomBare)}`;
}

function printPower(power: NodeOf<'power'>): Notation {
  const base = printIn(power.base, needsParentheses(power, 0));
  const isBare = BARE_EXPONENTS.has(power.exponent.kind);
  return `${base}^${printIn(power.exponent, !isBare)}`;
}

function printAbs(inner: Expr): Notation {
  const text = print(inner);
  // In `|2|x| - 1|` the second bar would be read as closing the first.
  return BAR_BETWEEN_FACTORS.test(text) ? `abs(${text})` : `|${text}|`;
}

/** Tidy notation that parses back to the same tree. */
export function print(line: Line): Notation {
  switch (line.kind) {
    case 'number':
      return line.digits;
    case 'mixed':
      return `${line.whole} ${line.top}/${line.bottom}`;
    case 'letter':
      return line.name;
    case 'blank':
      return '▢';
    case 'sum':
      return printSum(line);
    case 'product':
      return printProduct(line);
    case 'quotient':
      return printQuotient(line);
    case 'power':
      return printPower(line);
    case 'root':
      return `${line.index === 2 ? 'sqrt' : 'cbrt'}(${print(line.inner)})`;
    case 'abs':
      return printAbs(line.inner);
    case 'percent':
      return `${printIn(line.inner, needsParentheses(line, 0))}%`;
    case 'group':
      return `(${print(line.inner)})`;
    case 'call':
      return `${line.name}{${print(line.inner)}}`;
    case 'relation':
      return line.sides
        .map(print)
        .reduce(
          (left, right, index) => `${left} ${line.signs[index - 1]} ${right}`,
        );
    case 'joined':
      return line.parts.map(print).join(JOINERS[line.by]);
    case 'pair':
      return `(${print(line.x)}, ${print(line.y)})`;
    case 'phrase':
      return PHRASES[line.phrase];
  }
}
