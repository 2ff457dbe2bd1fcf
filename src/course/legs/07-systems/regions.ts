import type Fraction from 'fraction.js';
import {mirror} from '../../../algebra/syntax/relations';
import type {RelationSign} from '../../../algebra/syntax/tree';
import type {Axis, HalfPlane, Point} from '../../../drawing/figure';
import {STANDARD_GRID} from '../../../drawing/grid';
import {
  fill,
  includesBoundary,
  meansGreater,
  pairOf,
  pickSign,
  signAfterScaling,
  withOtherEndpoint,
} from '../../kit';
import type {Random} from '../../kit';
import type {WorkedStep} from '../../problem';
import {plotOf} from './graphing';
import {slopedThrough, withValue, type Linear} from './lines';
import words from './words.json';

/** ax + by < c, or the same with another sign. */
export interface Region extends Linear {
  sign: RelationSign;
}

export const otherSide = (region: Region): Region => ({
  ...region,
  sign: mirror(region.sign),
});

export const otherStyle = (region: Region): Region => ({
  ...region,
  sign: withOtherEndpoint(region.sign),
});

/** One side of a horizontal or a vertical line. */
export function alongGrid(random: Random): Region {
  const direction = random.chance(0.5) ? {a: 0, b: 1} : {a: 1, b: 0};
  return {...direction, c: random.signed(1, 4), sign: pickSign(random)};
}

export function slanted(random: Random, slope: Fraction): Region {
  return {
    ...slopedThrough([0, random.integer(-4, 4)], slope),
    sign: pickSign(random),
  };
}

const liesToward = ({sign}: Region, coefficient: number) =>
  meansGreater(signAfterScaling(sign, coefficient));

export function halfPlaneOf(region: Region, grid = STANDARD_GRID): HalfPlane {
  const farIn = ({min, max, step}: Axis, coefficient: number) =>
    liesToward(region, coefficient) ? max - step : min + step;
  return {
    kind: 'half-plane',
    through: plotOf(region, grid).through,
    isDashed: !includesBoundary(region.sign),
    inside: [farIn(grid.x, region.a), farIn(grid.y, region.b)],
  };
}

function sideOf(region: Region): keyof typeof words.shade {
  if (region.b === 0) return liesToward(region, region.a) ? 'right' : 'left';
  return liesToward(region, region.b) ? 'above' : 'below';
}

export function stepsToDraw(
  region: Region,
  grid = STANDARD_GRID,
): WorkedStep[] {
  const {through, isDashed} = halfPlaneOf(region, grid);
  const points = {first: pairOf(through[0]), second: pairOf(through[1])};
  return [
    fill(isDashed ? words.boundary.dashed : words.boundary.solid, points),
    words.shade[sideOf(region)],
  ];
}

const EASY_POINTS: Point[] = [
  [0, 0],
  [0, 1],
  [1, 0],
];

/** An easy point that is on no boundary, and the statement with it put in. */
export function trialOf(statement: string, regions: Region[]) {
  const isClear = ([x, y]: Point) =>
    regions.every(({a, b, c}) => a * x + b * y !== c);
  const point = EASY_POINTS.find(isClear);
  if (!point) return undefined;
  const [x, y] = point;
  return {
    point: pairOf(point),
    trial: withValue(withValue(statement, 'x', x), 'y', y),
  };
}
