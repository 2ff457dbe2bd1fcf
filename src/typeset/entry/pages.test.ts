import {keysFor} from '../../../test/keysFor';
import {parse} from '../../algebra/syntax/parse';
import {KEYPAD_COLUMNS} from '../../config/entry';
import {entryToNotation} from './notation';
import {amberRows, cellLabel, cellSpan, pageRows} from './pages';
import {pressKey} from './press';
import {EMPTY_ENTRY} from './rows';

const ONLY_X = {letters: ['x'], extraKeys: []};

test.each(['numbers', 'symbols', 'letters', 'capitals'])(
  'the %s page is a full grid of keys with different names',
  page => {
    const rows = pageRows(page, ONLY_X);
    for (const row of rows) {
      const span = row.reduce((sum, cell) => sum + cellSpan(cell), 0);
      expect(span).toBe(KEYPAD_COLUMNS);
    }
    expect(new Set(rows.flat().map(cellLabel)).size).toBe(rows.flat().length);
  },
);

test('keys that do not fit the amber row start a second one', () => {
  const keySet = {letters: [...'Plwh'], extraKeys: ['or', 'no-solution', ',']};
  expect(amberRows(keySet)).toEqual([
    ['l', 'w', 'h', 'or'],
    ['no-solution', ','],
  ]);
});

test.each([
  '-2.5',
  '(x + 1)(x - 4)',
  'x >= 3',
  'y = 2x',
  '(2, -1)',
  '(1/2, -3/4)',
  '-2 1/2',
  'y = -(3/4)x + 1/2',
  'w = (P - 2l)/2',
  'x = (-5 ± sqrt(17))/4',
  'x < -1 or x >= 4',
  '3x^2y^-3',
  'x^(7/4)',
  '2x sqrt(3)',
  '5(1/2)^(n - 1)',
  '4.2 × 10^-3',
  '|x - 3| = 5',
  'x + y = 3; x - y = 1',
  'no solution',
])('the keypad types %s', notation => {
  const entry = keysFor(notation, ONLY_X)
    .filter(cell => typeof cell === 'string')
    .reduce((typed, key) => pressKey(typed, key).entry, EMPTY_ENTRY);
  expect(parse(entryToNotation(entry))).toEqual(parse(notation));
});
