import fc from 'fast-check';
import {MAX_ENTRY_ATOMS, MAX_ENTRY_DEPTH} from '../../config/entry';
import {say} from '../../i18n';
import {entryToNotation, isStatement} from './notation';
import {pageRows} from './pages';
import {pressKey} from './press';
import {atomCount, EMPTY_ENTRY} from './rows';

const pressAll = (keys, from = EMPTY_ENTRY) =>
  keys.reduce((entry, key) => pressKey(entry, key).entry, from);
const typed = keys => entryToNotation(pressAll(keys.split(' ')));

describe('shapes under the caret', () => {
  test.each([
    ['x exponent 1 2 right + 3', 'x^(12)+3'],
    ['x exponent 2 + 3', 'x^(2)+3'],
    ['3 exponent n - 1', '3^(n-1)'],
    ['x exponent - 2', 'x^(-2)'],
    ['x exponent 2 right exponent 3', 'x^(23)'],
    ['x exponent 7 fraction 4', 'x^(((7)/(4)))'],
    ['- 3 fraction 2', '-((3)/(2))'],
    ['fraction 1 right 2 right x', '((1)/(2))x'],
    ['1 + 2 x fraction 3', '1+((2x)/(3))'],
    ['( x + 1 ) fraction 2', '((x+1)/(2))'],
    ['( x + 1 ) ( x - 1 ) fraction 2', '(((x+1)(x-1))/(2))'],
    ['| x - 1 | fraction 2', '((|x-1|)/(2))'],
    ['| x fraction 2 right |', '|((x)/(2))|'],
    ['( 1 fraction 2 , 3 fraction 4 )', '(((1)/(2)),((3)/(4)))'],
    ['x fraction 2 = root 5 or x', '((x)/(2))=sqrt(5) or x'],
    ['x root 2', 'x sqrt(2)'],
    ['2 mixed 1 right 2', '2 1/2'],
    ['2 mixed 1 right 2 right 5', '2 1/2 5'],
    ['2 . 5 mixed 1 right 2', '2.5((1)/(2))'],
    ['4 . 2 times-ten - 3', '4.2×10^(-3)'],
    ['1 fraction 2 up 0 down 0', '((10)/(20))'],
    ['1 fraction 2 left left left left -', '-((1)/(2))'],
  ])('%s gives %s', (keys, notation) => {
    expect(typed(keys)).toBe(notation);
  });
});

describe('delete', () => {
  test.each([
    ['x exponent 4 delete delete + 1', 'x+1'],
    ['3 fraction delete 4', '34'],
    ['1 fraction 2 right delete 3', '((1)/(3))'],
    ['1 fraction 2 left delete', '((1)/(2))'],
    ['root 5 left delete', '5'],
    ['no-solution delete delete', ''],
  ])('%s gives "%s"', (keys, notation) => {
    expect(typed(keys)).toBe(notation);
  });
});

describe('limits', () => {
  test.each([
    ['1', MAX_ENTRY_ATOMS],
    ['root', MAX_ENTRY_DEPTH],
  ])('one %s too many is refused, and nothing is lost', (key, limit) => {
    const full = pressAll(Array(limit).fill(key));
    const {entry, refusal} = pressKey(full, key);
    expect(atomCount(entry.row)).toBe(limit);
    expect(say(refusal)).toContain(String(limit));
  });
});

test('only a relation or a phrase stands without a lead', () => {
  expect(isStatement(pressAll(['x', '<', '3']))).toBe(true);
  expect(isStatement(pressAll(['no-solution']))).toBe(true);
  expect(isStatement(pressAll(['2', ',', '3']))).toBe(false);
});

test('whatever was pressed, the arrow reaches its end and delete clears it', () => {
  const keys = ['numbers', 'symbols']
    .flatMap(page => pageRows(page, {letters: []}).flat())
    .filter(cell => typeof cell === 'string');
  const presses = fc.array(fc.constantFrom(...keys), {minLength: 15});
  fc.assert(
    fc.property(presses, pressed => {
      const entry = pressAll(pressed);
      const size = atomCount(entry.row);
      const atEnd = pressAll(Array(size * 3).fill('right'), entry);
      expect(atEnd.row).toEqual(entry.row);
      expect(pressAll(Array(size).fill('delete'), atEnd)).toEqual(EMPTY_ENTRY);
    }),
    {seed: 1, numRuns: 300},
  );
});
