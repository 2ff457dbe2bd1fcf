import type {Random} from '../../src/course/random';
import {ATOMS, randomExpression} from '../algebra/randomExpression';

const LINEAR = ['#', 'x', '#x', '(-#)', '#/#', '0.#x', '0'];
const TWO_LETTERS = ['#', 'x', 'y', '#x', '#y'];
const QUADRATIC = ['#', '#x', 'x^2', '#x^2', '(x - #)', '(x + #)^2'];
const FAMILIES = [
  ...Object.values(ATOMS),
  LINEAR,
  TWO_LETTERS,
  QUADRATIC,
  ['#', 'x', '|x - #|', '|#x|', '#|x|'],
  ['#', '#^x', '2^(x + #)', 'x^n', '#0^(#/4)', 'sqrt(#x + #)'],
  ['x^2', 'y^2', 'x', 'y', 'xy', 'x^3', '1', '4', '(x + y)'],
];

const SIGNS = ['=', '=', '=', '<', '<=', '>', '>=', '≠'];

/** In a shape, `A`, `B` and `C` are expressions, `N` is a digit and `~` a comparison. */
const STATEMENTS = [
  'A ~ B',
  'A + B ~ C',
  '(A)(B) ~ 0',
  'abs(A) ~ N',
  'abs(A) = abs(B)',
  '-N < A <= C',
  '1 < abs(A) < N',
  'A ~ B or C > N',
  'A ~ B and C < N',
  'A = y; B + y = C',
  'Nx + A = y; x - Ny = C',
];

const EXPRESSIONS = [
  'A',
  'A + B - C',
  '(A)(B)',
  '(A)/(B) + (C)/(B)',
  '((A)^2 - (B)^2)/(A + B)',
  '(A)(B) + (A)(C)',
  '(A)^2 - N(A) - N - 1',
  'sqrt(A)',
];

/** Both lines of each say the same. */
const LAWS = [
  ['(A)(B + C)', '(A)(B) + (C)(A)'],
  ['(A + B)^2', '(A)^2 + 2(A)(B) + (B)^2'],
  ['(A)/N - (B)/N', '(A - (B))/N'],
  ['abs(A - (B))', 'abs(B - (A))'],
  ['A ~ B', 'A + N ~ N + B'],
  ['A < B', '-N(A) > -N(B)'],
  ['A ~ B', '(A)^3 ~ (B)^3'],
  ['abs(A) < N', '-N < A < N'],
  ['abs(A) = abs(B)', '(A)^2 = (B)^2'],
  ['A <= B', 'A < B or A = B'],
];

/** These hold only for some `A`, `B` and `C`, which tests the checker hardest. */
const HALF_TRUTHS = [
  ['A', 'B'],
  ['(A + B)^2', '(A)^2 + (B)^2'],
  ['sqrt((A)^2)', 'A'],
  ['sqrt((A)(B))', 'sqrt(A)sqrt(B)'],
  ['((A)^2)^(3/2)', '(A)^3'],
  ['abs(A + B)', 'abs(A) + abs(B)'],
  ['abs(A)', 'A'],
  ['A ~ B', 'A ~ C'],
  ['A ~ B', '(A)^2 ~ (B)^2'],
  ['A ~ B', '(A)(C) ~ (B)(C)'],
  ['(A)/(B) ~ 0', '(A)(B) ~ 0'],
  ['abs(A) ~ B', 'A ~ B or -(A) ~ B'],
  ['A ~ B', 'no solution'],
  ['A ~ B', 'all real numbers'],
];

const SCRAPS = [
  ...'0123456789xyXfπ+-*/^()[]{}|=<>,;.%_ ±×÷−≤≠≈√²½▢$\\\n😀',
  ...[
    'sqrt',
    'abs(',
    ' or ',
    ' and ',
    'no solution',
    'undefined',
    '^(-',
    '999',
    '__proto__',
  ],
];

/** Fills each of some shapes with the same random parts. */
function fill(random: Random, shapes: string[]): string[] {
  const atoms = random.pick(FAMILIES);
  const part = () =>
    randomExpression(random, atoms, random.pick([0, 0, 1, 1, 2]));
  const parts = {
    A: part(),
    B: part(),
    C: part(),
    N: String(random.integer(2, 9)),
    '~': random.pick(SIGNS),
  };
  return shapes.map(shape => shape.replace(/[ABCN~]/g, slot => parts[slot]));
}

export const randomLaw = (random: Random) => fill(random, random.pick(LAWS));

export const randomHalfTruth = (random: Random) =>
  fill(random, random.pick(HALF_TRUTHS));

export function randomProblem(random: Random): string {
  const shapes = random.pick([STATEMENTS, EXPRESSIONS]);
  return fill(random, [random.pick(shapes)])[0];
}

/** A slip of the finger: a character is added, dropped or replaced. */
export function mistype(random: Random, text: string): string {
  const at = random.integer(0, text.length);
  const added = random.chance(0.7) ? random.pick(SCRAPS) : '';
  return text.slice(0, at) + added + text.slice(at + random.integer(0, 1));
}

/** Anything from sound math to noise. */
export function randomText(random: Random): string {
  if (random.chance(0.3)) {
    const length = random.integer(0, 12);
    return Array.from({length}, () => random.pick(SCRAPS)).join('');
  }
  const problem = randomProblem(random);
  return random.chance(0.5) ? problem : mistype(random, problem);
}
