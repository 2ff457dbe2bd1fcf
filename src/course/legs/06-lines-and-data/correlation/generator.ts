import {sampleCorrelation} from 'simple-statistics';
import type {Point} from '../../../../drawing/figure';
import {
  axisOf,
  choice,
  drawInOrder,
  fill,
  graphOf,
  integersFrom,
  numeral,
  oneOf,
} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import type {ChoiceOption} from '../../../problem';
import {drawSetting, SQUARES} from '../scatter';
import words from './words.json';

type Slip = ChoiceOption['mistake'];
type Pattern = keyof typeof words.residuals.options;
type Finding = keyof typeof words.studies.options;

const STRONG = 0.9;
const WEAK = 0.4;
/** Here r moves in sixtieths, so rounding error cannot tip it over this. */
const TOLERANCE = 0.025;
const PLACES = integersFrom(1, SQUARES - 1);

const optionFor = (r: number, mistake?: Slip): ChoiceOption => ({
  text: `\`r = ${numeral(r)}\``,
  mistake,
});

/** Every wording is an option, and `slipOf` names the slip behind a wrong one. */
function chooseAmong(
  random: Random,
  wordings: Record<string, string>,
  right: string,
  slipOf: (wrong: string) => Slip,
) {
  const wrong = Object.keys(wordings).filter(name => name !== right);
  return choice(
    random,
    {text: wordings[right]},
    wrong.map(name => ({text: wordings[name], mistake: slipOf(name)})),
  );
}

/** The heights 1 to 9, with neighbors swapped until r has fallen to `strength`. */
function drawHeights(random: Random, strength: number): number[] {
  const heights = [...PLACES];
  while (sampleCorrelation(PLACES, heights) > strength + TOLERANCE) {
    const index = random.integer(0, heights.length - 2);
    heights.splice(index, 2, ...heights.slice(index, index + 2).reverse());
  }
  return heights;
}

const estimate: Draw = random => {
  const {story, isRising, grid, place} = drawSetting(random);
  const strength = random.pick([STRONG, WEAK]);
  const points = drawHeights(random, strength).map((y, index) =>
    place([index + 1, isRising ? y : SQUARES - y]),
  );
  const r = isRising ? strength : -strength;
  const wrong = [-STRONG, -WEAK, WEAK, STRONG].filter(other => other !== r);
  const direction = isRising ? words.rising : words.falling;
  const tightness = strength === STRONG ? words.tight : words.loose;
  return {
    ...fill(words.estimate, {...direction, tightness, r}),
    text: story.intro,
    figure: graphOf([{kind: 'dots', points}], grid),
    expected: choice(
      random,
      optionFor(r),
      wrong.map(other => optionFor(other, 'negative-as-weak')),
    ),
  };
};

const strongest: Draw = random => {
  const r = (random.pick([-1, -1, 1]) * random.integer(82, 97)) / 100;
  const wrong = drawInOrder(random, 3, integersFrom(11, 78)).map(
    (hundredths, index) => {
      const other = (index === 1 ? -hundredths : hundredths) / 100;
      return optionFor(other, r < 0 ? 'negative-as-weak' : undefined);
    },
  );
  return {
    ...fill(words.strongest, {r}),
    expected: choice(random, optionFor(r), wrong),
  };
};

/** Fixed, since sides drawn by chance would now and then form a bend. */
const PATTERNLESS_SIDES = [
  [1, -1, -1, 1, -1, 1, -1, 1, -1],
  [1, -1, 1, -1, -1, 1, -1, 1, -1],
  [1, -1, -1, 1, 1, -1, 1, -1, 1],
  [-1, 1, 1, -1, 1, -1, -1, 1, -1],
];

/** Residuals in grid squares, from left to right. */
const RESIDUALS: Record<Pattern, (random: Random) => number[]> = {
  scattered(random) {
    const side = random.signed(1, 1);
    return random
      .pick(PATTERNLESS_SIDES)
      .map(sign => (side * sign * random.integer(3, 6)) / 2);
  },
  above: random => RESIDUALS.scattered(random).map(miss => 2.5 + miss / 4),
  below: random => RESIDUALS.above(random).map(miss => -miss),
  bent(random) {
    const side = random.signed(1, 1);
    return [3.5, 1.5, -1.5, -2.25, -2.5, -2.25, -1.5, 1.5, 3.5].map(
      miss => side * miss + random.integer(-1, 1) / 4,
    );
  },
};

const residualPlot: Draw = random => {
  const {story, grid} = drawSetting(random);
  const pattern = random.pick<Pattern>([
    'scattered',
    'scattered',
    'bent',
    'bent',
    'above',
    'below',
  ]);
  const {title, text, axis, hints, options, reasons} = words.residuals;
  const step = Math.ceil(grid.y.step / 5);
  const points = RESIDUALS[pattern](random).map((miss, index): Point => [
    (index + 1) * grid.x.step,
    miss * step,
  ]);
  return {
    title,
    text: fill(text, story),
    figure: graphOf([{kind: 'dots', points}], {
      x: grid.x,
      y: axisOf({min: -4 * step, step, title: axis}, 8),
    }),
    expected: chooseAmong(random, options, pattern, () => 'residual-pattern'),
    hints,
    ending: [{label: reasons[pattern]}],
  };
};

function judgeStudy(
  random: Random,
  finding: Finding,
  values: {study: string; r: number; lurking?: string},
): Sketch {
  const {title, result, hints, options, reasons} = words.studies;
  const slips: Record<string, Slip> = {
    cause: finding === 'link' ? 'cause-assumed' : undefined,
    none: values.r < 0 ? 'negative-as-weak' : undefined,
  };
  return {
    title,
    text: fill(result, values),
    expected: chooseAmong(random, options, finding, wrong => slips[wrong]),
    hints,
    ending: [{label: fill(reasons[finding], values)}],
  };
}

function strongStudy(
  finding: Finding,
  studies: typeof words.studies.tested,
): Draw {
  return random => {
    const {sign, ...study} = random.pick(studies);
    return judgeStudy(random, finding, {
      ...study,
      r: (sign * random.integer(78, 95)) / 100,
    });
  };
}

const observed = strongStudy('link', words.studies.observed);

const experiment = strongStudy('cause', words.studies.tested);

const unrelated: Draw = random =>
  judgeStudy(random, 'none', {
    study: random.pick(words.studies.unrelated),
    r: random.signed(1, 8) / 100,
  });

export const correlation: SkillGenerator = {
  easy: oneOf(estimate, estimate, estimate, strongest),
  medium: residualPlot,
  hard: oneOf(observed, observed, experiment, unrelated),
};
