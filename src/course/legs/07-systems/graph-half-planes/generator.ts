import type {Notation} from '../../../../algebra/syntax/tree';
import {fill} from '../../../kit';
import type {Draw, Sketch, SkillGenerator} from '../../../kit';
import {onGrid, solvingForY} from '../graphing';
import {
  anySlope,
  fractionSlope,
  inSolvedForm,
  inStandardForm,
  wholeSlope,
} from '../lines';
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
import words from './words.json';

function graphRegion(
  region: Region,
  shown: Notation,
  sideSlip: 'wrong-side' | 'no-flip' = 'wrong-side',
): Sketch | undefined {
  const trial = trialOf(shown, [region]);
  if (!trial) return undefined;
  return {
    title: words.title,
    math: shown,
    expected: onGrid([halfPlaneOf(region)]),
    hints: fill(words.hints, {...trial, boundary: inSolvedForm(region)}),
    ending: stepsToDraw(region),
    mistakes: [
      {id: 'endpoint-type', targets: [halfPlaneOf(otherStyle(region))]},
      {id: sideSlip, targets: [halfPlaneOf(otherSide(region))]},
      {id: 'wrong-side', targets: [halfPlaneOf(otherSide(otherStyle(region)))]},
    ],
  };
}

const alreadySolved = (region: Region) =>
  graphRegion(region, inSolvedForm(region, region.sign));

/** 2x − 3y < 6 */
const fromStandardForm: Draw = random => {
  const region = slanted(
    random,
    random.pick([anySlope, fractionSlope])(random),
  );
  const start = inStandardForm(region, region.sign);
  const sketch = graphRegion(
    region,
    start,
    region.b < 0 ? 'no-flip' : 'wrong-side',
  );
  return sketch && {...sketch, stages: [solvingForY(start)]};
};

export const graphHalfPlanes: SkillGenerator = {
  easy: random =>
    alreadySolved(
      random.chance(0.3)
        ? alongGrid(random)
        : slanted(random, wholeSlope(random, 1)),
    ),
  medium: random => {
    const slope = anySlope(random);
    return slope.abs().equals(1)
      ? undefined
      : alreadySolved(slanted(random, slope));
  },
  hard: fromStandardForm,
};
