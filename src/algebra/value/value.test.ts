import {createRandom} from '../../course/random';
import {parseExpr} from '../syntax/parse';
import {print} from '../syntax/print';
import {
  compareValues,
  factorize,
  polynomialExpr,
  polynomialOf,
  roundedDigits,
  sameValue,
  toExpr,
  valueOf,
} from '.';

const value = text => valueOf(parseExpr(text));

test.each([
  ['0.1 + 0.2', '3/10'],
  ['2 1/2 - 50%', '2'],
  ['-3^2', '-9'],
  ['(x + 2)(x - 3)', 'x^2 - x - 6'],
  ['4 - x^2 + 0x', '-x^2 + 4'],
  ['(3a^(-2)b)^(-2)', 'a^4/(9b^2)'],
  ['sqrt(72x^5)', '6x^2 sqrt(2x)'],
  ['4/(3 - sqrt(5))', '3 + sqrt(5)'],
  ['(-27)^(2/3)', '9'],
  ['cbrt(-54)', '-3cbrt(2)'],
  ['x^(1/4)x^(3/2)', 'x^(7/4)'],
  ['sqrt(x^2 - 6x + 9)', '|x - 3|'],
  ['|6 - 2x|', '2|x - 3|'],
  ['(x^2 - 9)/(x + 3)', 'x - 3'],
  ['1/x + 1/(x + 1)', '(2x + 1)/(x^2 + x)'],
  ['27^(t/3)', '3^t'],
])('%s comes to %s', (text, tidy) => {
  expect(print(toExpr(value(text)))).toBe(tidy);
});

test.each([
  '1/0',
  '1/(x - x)',
  '1/(sqrt(3 + 2sqrt(2)) - sqrt(2) - 1)',
  '0^0',
  '0^(-1)',
  'sqrt(-4)',
  'sqrt(1 - sqrt(2))',
  '±1',
  '▢',
])('%s has no value', text => expect(value(text)).toBeUndefined());

test.each([
  ['7 * 2^(n - 1)', '3.5(2^n)', true],
  ['0.25^t', '1/2^(2t)', true],
  ['(-2)^(2n)', '4^n', true],
  ['(x^a)^b', 'x^(ab)', true],
  ['sqrt(7 + 4sqrt(3))', '2 + sqrt(3)', true],
  ['sqrt((x - 2)^3)', '(x - 2)^(3/2)', true],
  ['|x^2 - 4|', '|x + 2||2 - x|', true],
  ['7 * 2^n', '14^n', false],
  ['(-2)^n', '-2^n', false],
  ['sqrt((x - 1)^2)', 'x - 1', false],
  ['sqrt(x + 9)', 'sqrt(x) + 3', false],
  ['sqrt(2)', '1.4142135623730951', false],
])('%s equals %s: %s', (a, b, isSame) => {
  expect(sameValue(value(a), value(b))).toBe(isSame);
});

test.each([
  ['sqrt(2)', '1.41421356237309504881', -1],
  ['sqrt(2)', '1.41421356237309504880', 1],
  ['sqrt(2) + sqrt(3)', 'sqrt(10)', -1],
  ['cbrt(3)', 'sqrt(2)', 1],
])('%s is ordered exactly against %s', (a, b, order) => {
  expect(compareValues(value(a), value(b))).toBe(order);
});

test.each([
  ['-2.645', 2, '-2.65'],
  ['1.005', 2, '1.01'],
  ['5/2', 0, '3'],
  ['-0.004', 2, '0.00'],
  ['(3 - sqrt(41))/4', 2, '-0.85'],
  ['1/(1 - cbrt(2))', 3, '-3.847'],
])('%s rounds to %i places as %s', (text, places, digits) => {
  expect(roundedDigits(value(text), places)).toBe(digits);
});

test.each([
  ['10x^2 - x - 21', ['2x - 3', '5x + 7']],
  ['x^4 + 64', ['x^2 + 4x + 8', 'x^2 - 4x + 8']],
  ['x^3 - 7x + 6', ['x + 3', 'x - 1', 'x - 2']],
  ['a^2 - b^2 + a + b', ['a + b', 'a - b + 1']],
  ['16x^4 + 81y^4', ['16x^4 + 81y^4']],
  ['6x^8 + 7x^4 - 20', ['2x^4 + 5', '3x^4 - 4']],
  ['x^8 + 256', ['x^8 + 256']],
  ['5x^9 + 12', ['5x^9 + 12']],
  ['12x^6y + 30x^3 - 35y^5', ['12x^6y - 35y^5 + 30x^3']],
  ['12x^7 - 30x^3 + 35', ['12x^7 - 30x^3 + 35']],
])('%s has the prime factors %j', (text, primes) => {
  const {factors} = factorize(polynomialOf(parseExpr(text)));
  expect(
    factors.map(({factor}) => print(polynomialExpr(factor))).sort(),
  ).toEqual(primes);
});

test('tidying a random expression keeps the number that it works out to', () => {
  const random = createRandom(1);
  const x = 1.7;
  function draw(depth) {
    if (depth === 0)
      return random.pick([
        ['x', x],
        ['2', 2],
        ['3', 3],
        ['0.5', 0.5],
      ]);
    const [[a, p], [b, q]] = [draw(depth - 1), draw(depth - 1)];
    return random.pick([
      [`(${a}) + (${b})`, p + q],
      [`(${a}) - (${b})`, p - q],
      [`(${a})(${b})`, p * q],
      [`(${a})/(1 + (${b})^2)`, p / (1 + q * q)],
      [`sqrt(1 + (${a})^2)`, Math.sqrt(1 + p * p)],
      [`abs(${a})`, Math.abs(p)],
    ]);
  }
  for (let round = 0; round < 200; round++) {
    const [text, number] = draw(2);
    const tidied = valueOf(toExpr(value(text)), {x: value('1.7')});
    expect(Number(roundedDigits(tidied, 8))).toBeCloseTo(number, 6);
  }
});
