import type {Figure, Point} from '../../../../drawing/figure';
import {
  changeFrom,
  fill,
  graphOf,
  numeral,
  oneOf,
  pairOf,
  pickOpening,
} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import type {LikelyMistake} from '../../../problem';
import {isPerfectSquare, simplestRoot, splitRoot} from '../radicals';
import words from './words.json';

const SOLVE = {task: 'solve', form: 'simplified'} as const;

const TRIPLES = [
  [3, 4, 5],
  [6, 8, 10],
  [9, 12, 15],
  [12, 16, 20],
  [15, 20, 25],

  [30, 40, 50],
  [5, 12, 13],
  [7, 24, 25],
  [8, 15, 17],
] as const;

/** A length that is given, or the one to find. */
type Side = number | 'x';

function triangle(
  base: number,
  height: number,
  shown: [Side, Side, Side],
): Figure {
  const label = (side: Side) => `\`${side}\``;
  const labels = {
    base: label(shown[0]),
    height: label(shown[1]),
    hypotenuse: label(shown[2]),
  };
  return {kind: 'right-triangle', base, height, labels};
}

function askingForRoot(
  unknown: string,
  square: number,
): Pick<Sketch, 'lead' | 'expected'> {
  return {
    lead: unknown,
    expected: {
      kind: 'typed',
      form: SOLVE.form,
      unknown,
      answer: simplestRoot(square),
    },
  };
}

function keptBothRoots(square: number): LikelyMistake {
  return {id: 'context-ignored', answer: `±${simplestRoot(square)}`};
}

function findHypotenuse(text: string, base: number, height: number): Sketch {
  const square = base * base + height * height;
  const gap = Math.abs(base * base - height * height);
  const values = {base, height, square, length: simplestRoot(square)};
  const opening = pickOpening(fill(words.hypotenuse.opening, values));
  const mistakes: LikelyMistake[] = [
    {id: 'root-over-sum', answer: numeral(base + height)},
    keptBothRoots(square),
  ];
  if (gap > 0)
    mistakes.push({id: 'wrong-hypotenuse', answer: simplestRoot(gap)});
  return {
    ...fill({text, ...words.side}, values),
    ...askingForRoot('x', square),
    figure: triangle(base, height, [base, height, 'x']),
    stages: [
      {...SOLVE, unknown: 'x', opening, start: `x^2 = ${base}^2 + ${height}^2`},
    ],
    mistakes,
  };
}

function findLeg(text: string, base: number, slant: number): Sketch {
  const square = slant * slant - base * base;
  const values = {base, slant, square, length: simplestRoot(square)};
  const opening = pickOpening(fill(words.leg.opening, values));
  // Rounded, so that the stored figure is the same on every device.
  const height = Math.round(10 * Math.sqrt(square)) / 10;
  return {
    ...fill({text, ...words.side}, values),
    ...askingForRoot('x', square),
    figure: triangle(base, height, [base, 'x', slant]),
    stages: [
      {...SOLVE, unknown: 'x', opening, start: `x^2 + ${base}^2 = ${slant}^2`},
    ],
    mistakes: [
      {
        id: 'wrong-hypotenuse',
        answer: simplestRoot(slant * slant + base * base),
      },
      {id: 'root-over-sum', answer: numeral(slant - base)},
      keptBothRoots(square),
    ],
  };
}

/** Legs of 6 and 8 */
const wholeSides: Draw = random => {
  const [a, b, c] = random.pick(TRIPLES);
  const [base, height] = random.pick([
    [a, b],
    [b, a],
  ] as const);
  return random.chance(0.65)
    ? findHypotenuse(words.plain, base, height)
    : findLeg(words.plain, base, c);
};

/** Always a root, and mostly one that has a square to take out. */
function isGoodPractice(random: Random, square: number): boolean {
  return (
    !isPerfectSquare(square) &&
    (splitRoot(square).outside > 1 || random.chance(0.2))
  );
}

const hypotenuseStory: Draw = random => {
  const {bases, heights, text} = random.pick(words.hypotenuse.stories);
  const [base, height] = [random.pick(bases), random.pick(heights)];
  if (!isGoodPractice(random, base * base + height * height)) return undefined;
  return {...findHypotenuse(text, base, height), title: words.exactTitle};
};

/** A 7 m ladder stands 2 m from a wall. */
const legStory: Draw = random => {
  const {bases, slants, text} = random.pick(words.leg.stories);
  const [base, slant] = [random.pick(bases), random.pick(slants)];
  if (!isGoodPractice(random, slant * slant - base * base)) return undefined;
  return {...findLeg(text, base, slant), title: words.exactTitle};
};

/** From (−3, 2) to (1, −4) */
const distance: Draw = random => {
  const [x1, y1] = [-random.integer(1, 5), random.signed(1, 5)];
  const [x2, y2] = [random.integer(1, 5), random.signed(1, 5)];
  const [run, rise] = [x2 - x1, Math.abs(y2 - y1)];
  const square = run * run + rise * rise;
  if (rise < 2 || !isGoodPractice(random, square)) return undefined;
  const [from, to]: [Point, Point] = [
    [x1, y1],
    [x2, y2],
  ];
  const values = {from: pairOf(from), to: pairOf(to)};
  const opening = pickOpening(fill(words.distance.opening, values));
  const start = `d = sqrt((${changeFrom(x1, x2)})^2 + (${changeFrom(y1, y2)})^2)`;
  const withSignsLost = (x2 + x1) ** 2 + (y2 - Math.abs(y1)) ** 2;
  if (withSignsLost === 0) return undefined;
  return {
    title: words.exactTitle,
    text: fill(random.pick(words.distance.stories), values),
    ...askingForRoot('d', square),
    figure: graphOf([
      {kind: 'path', points: [from, to]},
      {kind: 'dots', points: [from, to]},
    ]),
    stages: [{...SOLVE, unknown: 'd', opening, start}],
    mistakes: [
      {id: 'root-over-sum', answer: numeral(run + rise)},
      {id: 'subtract-negative', answer: simplestRoot(withSignsLost)},
    ],
  };
};

export const pythagorasAndDistance: SkillGenerator = {
  easy: wholeSides,
  medium: oneOf(legStory, hypotenuseStory),
  hard: distance,
};
