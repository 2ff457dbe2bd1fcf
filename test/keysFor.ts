import {parse} from '../src/algebra/syntax/parse';
import type {Line, Notation} from '../src/algebra/syntax/tree';
import type {Key} from '../src/typeset/entry/keys';
import {
  amberRows,
  pageRows,
  type Cell,
  type KeySet,
  type PageName,
} from '../src/typeset/entry/pages';

const JOINERS = {or: 'or', and: 'and', system: ';', list: ','};

function spell(line: Line): Key[] {
  switch (line.kind) {
    case 'number':
      return [...line.digits];
    case 'letter':
      return [line.name];
    case 'phrase':
      return [line.phrase];
    case 'mixed':
      return [
        ...line.whole,
        'mixed',
        ...line.top,
        'right',
        ...line.bottom,
        'right',
      ];
    case 'sum':
      return line.terms.flatMap(({sign, expr}, index) =>
        index === 0 && sign === '+' ? spell(expr) : [sign, ...spell(expr)],
      );
    case 'product':
      return line.style === 'implicit'
        ? line.factors.flatMap(spell)
        : spellBetween(line.factors, () => 'times');
    case 'quotient':
      return line.style === 'bar'
        ? [
            'fraction',
            ...spell(line.top),
            'right',
            ...spell(line.bottom),
            'right',
          ]
        : spellBetween([line.top, line.bottom], () => '÷');
    case 'power':
      return [
        ...spell(line.base),
        'exponent',
        ...spellExponent(line.exponent),
        'right',
      ];
    case 'root':
      return line.index === 2
        ? ['root', ...spell(line.inner), 'right']
        : ['(', ...spell(line.inner), ')', ...spell(parse('x^(1/3)')).slice(1)];
    case 'abs':
      return ['|', ...spell(line.inner), '|'];
    case 'percent':
      return [...spell(line.inner), '%'];
    case 'group':
      return ['(', ...spell(line.inner), ')'];
    case 'pair':
      return ['(', ...spell(line.x), ',', ...spell(line.y), ')'];
    case 'relation':
      return spellBetween(line.sides, index => line.signs[index] ?? '=');
    case 'joined':
      return spellBetween(line.parts, () => JOINERS[line.by]);
    default:
      throw new Error(`The keypad cannot type a ${line.kind}.`);
  }
}

function spellBetween(parts: Line[], keyAfter: (index: number) => Key): Key[] {
  return parts.flatMap((part, index) =>
    index === 0 ? spell(part) : [keyAfter(index - 1), ...spell(part)],
  );
}

/** A sign after a bare number leaves the exponent, so `1 − n` is grouped. */
function spellExponent(exponent: Line): Key[] {
  const keys = spell(exponent);
  return /^-?\d+[+-]/.test(keys.join('')) ? ['(', ...keys, ')'] : keys;
}

function cellsOn(page: PageName, keySet: KeySet): Cell[] {
  const amber = page === 'numbers' ? amberRows(keySet) : [];
  return [...amber, ...pageRows(page, keySet)].flat();
}

/** The fewest page turns that bring a key into view. */
function turnsTo(key: Key, from: PageName, keySet: KeySet) {
  const routes = new Map([[from, [] as {turnTo: PageName}[]]]);
  for (const [page, turns] of routes) {
    for (const cell of cellsOn(page, keySet)) {
      if (cell === key) {
        return turns;
      }
      if (typeof cell !== 'string' && !routes.has(cell.turnTo)) {
        routes.set(cell.turnTo, [...turns, cell]);
      }
    }
  }
  throw new Error(`The keypad has no key for "${key}".`);
}

/** The presses that type some math, from the numbers page and back to it. */
export function keysFor(notation: Notation, keySet: KeySet): Cell[] {
  const presses: Cell[] = [];
  let page: PageName = 'numbers';
  for (const key of spell(parse(notation))) {
    const turns = turnsTo(key, page, keySet);
    presses.push(...turns, key);
    page = turns.at(-1)?.turnTo ?? page;
  }
  return page === 'numbers' ? presses : [...presses, {turnTo: 'numbers'}];
}
