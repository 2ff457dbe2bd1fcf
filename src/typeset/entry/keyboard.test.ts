import {typeText} from './keyboard';
import {entryToNotation} from './notation';
import {EMPTY_ENTRY} from './rows';

test.each([
  ['x^2+3', 'x^(2)+3'],
  ['x^2y^-3', 'x^(2)y^(-3)'],
  ['x² − 1', 'x^(2)-1'],
  ['5*3^(n-1)+2', '5×3^(n-1)+2'],
  ['2^x+1', '2^(x)+1'],
  ['x^(1/2)y', 'x^(((1)/(2)))y'],
  ['x^5/y^2', '((x^(5))/(y^(2)))'],
  ['1/2', '((1)/(2))'],
  ['y = -1/2x + 3', 'y=-((1)/(2))x+3'],
  ['(x + 1) / (x - 2) + 1', '((x+1)/(x-2))+1'],
  ['3/(x+1)^2', '((3)/((x+1)^(2)))'],
  ['2/3(x+1)', '((2)/(3))(x+1)'],
  ['-2 1/2', '-2 1/2'],
  ['x<=3', 'x<=3'],
  ['x=1/2 or x=3', 'x=((1)/(2)) or x=3'],
  ['2sqrt3+1', '2sqrt(3)+1'],
  ['sqrt(x+1)-2', 'sqrt(x+1)-2'],
  ['sqrt3/2', '((sqrt(3))/(2))'],
  ['1/sqrt(2)', '((1)/(sqrt(2)))'],
  ['No solutions', 'no solution'],
  ['no real solution', 'no solution'],
  ['infinitely many solutions', 'infinitely many'],
  ['$4?', '4'],
])('typing %s gives %s', (text, notation) => {
  expect(entryToNotation(typeText(EMPTY_ENTRY, text).entry)).toBe(notation);
});

test('two characters make one sign', () => {
  expect(typeText(EMPTY_ENTRY, '>=').entry.row).toEqual(['>=']);
});

test('a long paste stops at the limit and says so', () => {
  const {refusal} = typeText(EMPTY_ENTRY, '1+'.repeat(5000));
  expect(refusal.key).toBe('keypad.tooLong');
});
