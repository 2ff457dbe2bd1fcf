import type {Notation} from '../../../../algebra/syntax/tree';
import type {Grid} from '../../../../drawing/figure';
import {STANDARD_GRID} from '../../../../drawing/grid';
import {fill, leastCommonMultiple, oneOf, writeOpening} from '../../../kit';
import type {Draw, Sketch, SkillGenerator} from '../../../kit';
import type {LikelyMistake} from '../../../problem';
import {crossClearly, onGrid, solvingForY} from '../graphing';
import {anySlope, inSolvedForm, inStandardForm, wholeSlope} from '../lines';
import {
  alongGrid,
  halfPlaneOf,
  otherSide,
  otherStyle,
  slanted,
  stepsToDraw,
  trialOf,
  type Region,
} from '../regions';
import {crossingOf} from '../system';
import words from './words.json';

type Regions = [Region, Region];

type Story = (typeof words.fewestInAll)[number];

/** Boundaries that cross this near the origin leave the overlap in view. */
const FARTHEST_CORNER = 4;
/** A story's grid is the first quadrant, with this many squares at most. */
const MOST_SQUARES = 12;

function systemOf(regions: Regions, write = inStandardForm): Notation {
  return regions.map(region => write(region, region.sign)).join('; ');
}

/** The same slip in the first inequality, in the second, and in both. */
function slipping(
  [first, second]: Regions,
  slip: (region: Region) => Region,
): Regions[] {
  return [
    [slip(first), second],
    [first, slip(second)],
    [slip(first), slip(second)],
  ];
}

function mistakesOf(
  regions: Regions,
  grid: Grid,
  styleSlip: LikelyMistake['id'],
): LikelyMistake[] {
  const drawn = (id: LikelyMistake['id']) => (wrong: Regions) => ({
    id,
    targets: wrong.map(region => halfPlaneOf(region, grid)),
  });
  return [
    ...slipping(regions, otherSide).map(drawn('wrong-side')),
    ...slipping(regions, otherStyle).map(drawn(styleSlip)),
  ];
}

function graphBoth(
  regions: Regions,
  system: Notation,
  grid = STANDARD_GRID,
): Sketch | undefined {
  const trial = trialOf(system, regions);
  if (!trial) return undefined;
  return {
    title: words.titles.system,
    expected: onGrid(
      regions.map(region => halfPlaneOf(region, grid)),
      words.names,
      grid,
    ),
    hints: fill(words.hints, {...trial, boundary: inSolvedForm(regions[0])}),
    ending: [
      ...regions.flatMap(region => stepsToDraw(region, grid)),
      words.overlap,
    ],
    mistakes: mistakesOf(regions, grid, 'endpoint-type'),
  };
}

function bareSystem(regions: Regions, system: Notation): Sketch | undefined {
  const isInView = crossingOf(...regions)?.every(value =>
    value.abs().lte(FARTHEST_CORNER),
  );
  if (!isInView || !crossClearly(...regions)) return undefined;
  const sketch = graphBoth(regions, system);
  return sketch && {...sketch, math: system};
}

/** y ≥ 1 and y < x */
const alreadySolved: Draw = random => {
  const regions: Regions = [
    random.chance(0.6)
      ? alongGrid(random)
      : slanted(random, wholeSlope(random, 1)),
    slanted(random, wholeSlope(random, 2)),
  ];
  return bareSystem(regions, systemOf(regions, inSolvedForm));
};

/** x + y ≤ 4 and 2x − y < 1 */
const fromStandardForm: Draw = random => {
  const regions: Regions = [
    slanted(random, wholeSlope(random, 2)),
    slanted(random, anySlope(random)),
  ];
  const system = systemOf(regions);
  const sketch = bareSystem(regions, system);
  return sketch && {...sketch, stages: [solvingForY(system)]};
};

function graphStory(story: Story, regions: Regions): Sketch | undefined {
  const [{c: count}, {a, b, c: total}] = regions;
  const values = {count, a, b, total};
  const farthest = total / Math.min(a, b);
  const axis = {min: 0, max: Math.min(farthest + 2, MOST_SQUARES), step: 1};
  const grid = {
    x: {...axis, title: story.across},
    y: {...axis, title: story.up},
  };
  const system = systemOf(regions);
  const slips = [otherSide, otherStyle]
    .flatMap(slip => slipping(regions, slip))
    .map(wrong => systemOf(wrong))
    .map(model => ({id: 'limit-words' as const, model, answer: model}));
  const opening = writeOpening(
    fill(words.model, {
      ...values,
      first: regions[0].sign,
      second: regions[1].sign,
    }),
    slips,
  );
  const sketch = graphBoth(regions, system, grid);
  if (!sketch) return undefined;
  return {
    ...sketch,
    title: words.titles.story,
    text: fill(story.text, values),
    stages: [{...solvingForY(system), opening}],
    mistakes: mistakesOf(regions, grid, 'limit-words'),
  };
}

/** One limit on x + y, and one the other way on ax + by. */
function twoLimits(stories: Story[], sign: '<=' | '>='): Draw {
  return random => {
    const story = random.pick(stories);
    const a = random.pick(story.first);
    const b = random.pick(story.second);
    const [cheap, dear] = a < b ? [a, b] : [b, a];
    const unit = leastCommonMultiple(a, b);
    const total =
      unit * random.integer(2, Math.floor((MOST_SQUARES * cheap) / unit));
    const [fewest, most] = [total / dear, total / cheap];
    if (fewest < 3) return undefined;
    const count = random.integer(fewest + 1, most - 1);
    return graphStory(story, [
      {a: 1, b: 1, c: count, sign},
      otherSide({a, b, c: total, sign}),
    ]);
  };
}

export const systemsOfInequalities: SkillGenerator = {
  easy: alreadySolved,
  medium: fromStandardForm,
  hard: oneOf(
    twoLimits(words.fewestInAll, '>='),
    twoLimits(words.mostInAll, '<='),
  ),
};
