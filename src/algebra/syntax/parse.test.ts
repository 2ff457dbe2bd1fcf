import {say} from '../../i18n';
import {letter, num, plus, product} from './build';
import {parse, parseExpr, read} from './parse';
import {print} from './print';
import {letters, nodeAt, replaceAt, someNode, substitute} from './walk';

test.each([
  ['2x^2-3/4x', '2x^2 - (3/4)x'],
  ['-9/10÷3/5', '-(9/10) ÷ (3/5)'],
  ['6÷2x', '6 ÷ (2x)'],
  ['x + -3', 'x + (-3)'],
  ['x+-3', 'x + (-3)'],
  ['x=+-3', 'x = ±3'],
  ['1 +/- √2', '1 ± sqrt(2)'],
  ['p²√7', 'p^2 sqrt(7)'],
  ['x⁻¹²', 'x^(-12)'],
  ['x**2', 'x^2'],
  ['2^3^2', '2^(3^2)'],
  ['((x+1)/(2))', '(x + 1)/2'],
  ['((1)/(2))^(3)', '(1/2)^3'],
  ['2½ + ¾x', '2 1/2 + (3/4)x'],
  ['2[x − {1 + y}]', '2(x - (1 + y))'],
  ['||x| - 1|', '||x| - 1|'],
  ['abs(2|x| - 1)', 'abs(2|x| - 1)'],
  ['x < = .5', 'x <= 0.5'],
  ['x=2ORx=3', 'x = 2 or x = 3'],
  ['(x<1) or (x≥4)', 'x < 1 or x >= 4'],
  ['{1,2}', '1, 2'],
  ['(1,2),(3,4)', '(1, 2), (3, 4)'],
  ['A=πr^2;a_n=a_(n-1)+f{2}', 'A = πr^2; a_n = a_(n-1) + f{2}'],
  ['a n d', 'an d'],
  ['= $12.', '12'],
  ['２ｘ', '2x'],
  ['No Real Solutions.', 'no solution'],
])('%s prints as %s, which reads back the same', (typed, tidy) => {
  expect(print(parse(typed))).toBe(tidy);
  expect(parse(tidy)).toEqual(parse(typed));
});

test.each([
  ['(x + 1)/2', false],
  ['(1/2)x', false],
  ['x^(1/2)', false],
  ['3(1/2)', true],
  ['(1/2)^2', true],
  ['(-1/2)x', true],
])('whether the parentheses of %s show is %s', (text, shows) => {
  expect(someNode(parse(text), node => node.kind === 'group')).toBe(shows);
});

test('a line that can be typed can be read back, though printing lengthens it', () => {
  for (const typed of [Array(400).fill('x').join('+'), `${'-'.repeat(35)}x`]) {
    const {line} = read(typed);
    expect(parse(print(line))).toEqual(line);
  }
});

test('a times sign binds more loosely than a fraction bar', () => {
  expect(parse('2/3 × 3/8').factors.map(print)).toEqual(['2/3', '3/8']);
});

test.each([
  [' ', 'empty'],
  ['5 +', 'missingAfter'],
  ['x =', 'missingAfter'],
  ['× 5', 'missingBefore'],
  ['2 or', 'missingPart'],
  ['x^()', 'missingExponent'],
  ['(()/(2))', 'missingTop'],
  ['((2)/())', 'missingBottom'],
  ['sqrt()', 'emptyRoot'],
  ['2()', 'emptyBrackets'],
  ['||', 'emptyBars'],
  ['(x + 1', 'unclosed'],
  ['x + 1)', 'unopened'],
  ['|x', 'unclosedBar'],
  ['1.2.3', 'decimalPoint'],
  ['3 4', 'adjacentNumbers'],
  ['x2', 'numberAfterLetter'],
  ['[1, 2)', 'misplacedComma'],
  ['4 😀', 'unknownSymbol'],
  ['('.repeat(100), 'tooDeep'],
  ['1+'.repeat(600), 'tooLong'],
])('unreadable input %# is told why', (typed, cause) => {
  expect(read(typed).fix.key).toBe(`answers.unreadable.${cause}`);
});

test('a message shows a minus, never a hyphen', () => {
  expect(say(read('5 -').fix)).toContain('−');
});

test('a hand-built tree is printed with the parentheses that it needs', () => {
  const factors = [parseExpr('x + 1'), num(-2), num(3)];
  const tree = {kind: 'product', style: 'implicit', factors};
  expect(print(tree)).toBe('(x + 1)(-2)(3)');
});

test('constructors build what parsing would', () => {
  const built = plus(product([num(-2), letter('x')]), num(-3));
  expect(built).toEqual(parse('-2x - 3'));
});

test('parts are found, replaced and substituted', () => {
  const line = parse('y = 2x - x^2');
  expect(letters(line)).toEqual(['x', 'y']);
  expect(print(nodeAt(line, [1, 1]))).toBe('x^2');
  expect(print(replaceAt(line, [1, 1], parse('a + b')))).toBe(
    'y = 2x - (a + b)',
  );
  expect(print(substitute(line, {x: num(-3)}))).toBe('y = 2(-3) - (-3)^2');
});
