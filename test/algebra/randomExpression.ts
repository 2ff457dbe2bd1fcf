import type {Random} from '../../src/course/random';

/** An expression as untidy as a climber's own lines can be. It may be undefined. */
export function randomExpression(
  random: Random,
  atoms: string[],
  depth: number,
): string {
  if (depth === 0) {
    return random.pick(atoms).replace(/#/g, () => String(random.integer(1, 9)));
  }
  const shape = random.pick([
    '@ + @',
    '@ - @',
    '@ - (@)',
    '@ + @ - @',
    '(@)(@)',
    '(@) * (@)',
    '(@) ÷ (@)',
    '(@)/(@)',
    '-(@)',
    '(@)^2',
    '(@)^(-1)',
  ]);
  return shape.replace(/@/g, () =>
    randomExpression(random, atoms, random.integer(0, depth - 1)),
  );
}

/** What expressions are built from. Each `#` becomes a digit. */
export const ATOMS = {
  numbers: [
    '#',
    '(-#)',
    '0',
    '#/#',
    '#.#',
    '#%',
    '|# - #|',
    '#^2',
    '2^(-#)',
    '# 1/2',
  ],
  polynomials: ['#', 'x', '#x', '(-#y)', '#x^2', 'xy', '(#/#)x', 'x/#', '0.#x'],
  powers: [
    'x^#',
    '#x^(-#)',
    'y^0',
    '(#x^2y)^3',
    'x^(#/#)',
    '8^(#/3)',
    '(# × 10^#)',
  ],
  radicals: [
    '#',
    'sqrt(#)',
    '#sqrt(#0)',
    'sqrt(#/#)',
    'sqrt(#x^#)',
    'x',
    'cbrt(#4)',
  ],
};
