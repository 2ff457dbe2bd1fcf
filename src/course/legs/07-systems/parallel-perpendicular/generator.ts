import type Fraction from 'fraction.js';
import type {Notation} from '../../../../algebra/syntax/tree';
import type {Point} from '../../../../drawing/figure';
import {
  drawOffAxes,
  fill,
  graphOf,
  math,
  pairOf,
  pickOpening,
  slopeIntercept,
} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import type {LikelyMistake, Stage} from '../../../problem';
import {plotOf, solvingForY} from '../graphing';
import {
  anySlope,
  fractionSlope,
  inSolvedForm,
  inStandardForm,
  slopedThrough,
  wholeSlope,
} from '../lines';
import words from './words.json';

interface Question {
  relation: 'parallel' | 'perpendicular';
  form: 'slope-intercept' | 'standard';
  /** That of the line to write. */
  slope: Fraction;
  point: Point;
}

const quarterTurn = (slope: Fraction) => slope.inverse().neg();

/** Half of a quarter turn, either way, and then all of it. */
function wrongSlopes(slope: Fraction): Fraction[] {
  if (slope.abs().equals(1)) return [slope.neg()];
  return [slope.neg(), slope.inverse(), quarterTurn(slope)];
}

function firstLine({slope, point: [x, y]}: Question): {
  start: Notation;
  note: Notation;
} {
  return x === 0
    ? {start: slopeIntercept(slope, y), note: 'y = mx + b'}
    : {
        start: math`y - ${y} = ${slope}(x - ${x})`,
        note: 'y - y_1 = m(x - x_1)',
      };
}

function writingStage(question: Question, given: Fraction): Stage {
  const {relation, form, slope} = question;
  const {reason, ...opening} = fill(words[relation].opening, {given});
  const {start, note} = firstLine(question);
  const labelOf = (value: Fraction) => fill(words.useSlope, {slope: value});
  const wrongTurns = wrongSlopes(slope).map(wrong => ({
    label: labelOf(wrong),
    reason,
  }));
  return {
    opening: pickOpening({...opening, label: labelOf(slope), note, wrongTurns}),
    start,
    task: 'solve',
    form,
  };
}

function mistakesOf({slope, point}: Question): LikelyMistake[] {
  const [x, y] = point;
  const mistakes = wrongSlopes(slope).map((wrong): LikelyMistake => ({
    id: 'perpendicular-half',
    answer: inSolvedForm(slopedThrough(point, wrong)),
  }));
  if (x === 0) return mistakes;
  return [
    ...mistakes,
    {id: 'point-as-intercept', answer: slopeIntercept(slope, y)},
  ];
}

function writeLine(random: Random, question: Question): Sketch | undefined {
  const {relation, form, slope, point} = question;
  const givenSlope = relation === 'parallel' ? slope : quarterTurn(slope);
  const given = slopedThrough([0, random.signed(1, 5)], givenSlope);
  const isOnGiven = slopedThrough(point, givenSlope).c === given.c;
  if (isOnGiven || slope.equals(1)) return undefined;

  const hidesSlope = form === 'standard';
  const write = hidesSlope ? inStandardForm : inSolvedForm;
  const shown = write(given);
  const figure = graphOf([plotOf(given), {kind: 'dots', points: [point]}]);
  return {
    title: words.title,
    text: fill(words[relation].text, {point: pairOf(point), given: shown}),
    ...(hidesSlope ? {math: shown} : {figure}),
    expected: {
      kind: 'typed',
      answer: write(slopedThrough(point, slope)),
      form,
      question: shown,
    },
    stages: [
      ...(hidesSlope ? [solvingForY(shown)] : []),
      writingStage(question, givenSlope),
    ],
    mistakes: mistakesOf(question),
  };
}

/** Parallel to y = 3x + 1, through (0, −4) */
const parallel: Draw = random => {
  const x = random.chance(0.5) ? 0 : random.signed(1, 3);
  return writeLine(random, {
    relation: 'parallel',
    form: 'slope-intercept',
    slope: x === 0 ? anySlope(random) : wholeSlope(random, 4),
    point: [x, random.signed(1, 5)],
  });
};

/** Perpendicular to y = 2x − 5, through (4, 1), with a whole intercept. */
const perpendicular: Draw = random => {
  const slope = anySlope(random);
  const run = Number(slope.d);
  const x = run * random.signed(1, Math.floor(4 / run));
  return writeLine(random, {
    relation: 'perpendicular',
    form: 'slope-intercept',
    slope,
    point: [x, random.signed(1, 5)],
  });
};

/** Perpendicular to 2x + 3y = 6, through (2, −1) */
const standard: Draw = random =>
  writeLine(random, {
    relation: random.chance(0.7) ? 'perpendicular' : 'parallel',
    form: 'standard',
    slope: fractionSlope(random),
    point: drawOffAxes(random, 5),
  });

export const parallelPerpendicular: SkillGenerator = {
  easy: parallel,
  medium: perpendicular,
  hard: standard,
};
