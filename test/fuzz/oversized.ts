const nested = (open: string, close: string, depth: number) =>
  `${open.repeat(depth)}x${close.repeat(depth)}`;

const LETTERS = [...'abcdeijkmnpqstuvw'];

/** Each is past one of the engine's bounds. */
export const OVERSIZED = [
  '9^9^9^9',
  '2^(10^100)',
  '(9^999)^999',
  '0.1^99999',
  '2^(1/10^50)',
  '2^(99999999x)',
  'x^(10^30)',
  '((x^999)^999)^999 - 1',
  '(x+1)^9999',
  '(x+1)^999',
  '(x+1)^(-999)',
  '((x+1)^30+1)^30',
  '(a+b+c+d+e)^40',
  '(1+sqrt(2)+sqrt(3)+sqrt(x))^999',
  LETTERS.map(name => `(${name}+1)`).join(''),
  '(x+1)^9999 = 2',
  'x = 9^9^9^9',
  'x^999 - x + 1 = 0',
  'x + y = 9^9^9; x - y = 1',
  `sqrt(${'7'.repeat(59)})`,
  `x^2 + x = ${'7'.repeat(80)}`,
  '9'.repeat(500),
  nested('(', ')', 200),
  nested('sqrt(', ')', 100),
  nested('2^', '', 300),
  nested('-', '', 500),
  nested('(', '+1)^2', 30),
  Array(30).fill('x < ±1').join(' and '),
  '1+'.repeat(500_000) + '1',
];
