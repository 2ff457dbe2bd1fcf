import type {Notation} from '../../../algebra/syntax/tree';
import type {Grid, Point, StraightLine} from '../../../drawing/figure';
import {minus, plus} from '../../../drawing/geometry';
import {isOnGrid, STANDARD_GRID} from '../../../drawing/grid';
import {roundTo} from '../../../drawing/numbers';
import type {Target} from '../../../drawing/types';
import type {Sentence} from '../../../i18n';
import type {Expected, Stage} from '../../problem';
import {slopeOfLinear, type Linear} from './lines';
import {determinantOf} from './system';

const xInterceptOf = ({a, c}: Linear): Point => [roundTo(c / a), 0];

export const yInterceptOf = ({b, c}: Linear): Point => [0, roundTo(c / b)];

/** From one grid point of a line to the next. */
export function strideOf(line: Linear): Point {
  if (line.b === 0) return [0, 1];
  const {s, n, d} = slopeOfLinear(line);
  return [Number(d), Number(s * n)];
}

/** Through its intercept, and the grid point that the slope leads to. */
export function plotOf(line: Linear, grid = STANDARD_GRID): StraightLine {
  const start = line.b === 0 ? xInterceptOf(line) : yInterceptOf(line);
  const ahead = plus(start, strideOf(line));
  const next = isOnGrid(grid, ahead) ? ahead : minus(start, strideOf(line));
  return {kind: 'line', through: [start, next]};
}

export function onGrid(
  targets: Target[],
  names?: Sentence[],
  grid: Grid = STANDARD_GRID,
): Expected {
  return {
    kind: 'drawn',
    board: {kind: 'graph', grid, plots: []},
    targets,
    names,
  };
}

export function solvingForY(start: Notation): Stage {
  return {start, task: 'solve', form: 'solved-for', unknown: 'y'};
}

/** Whether two lines meet at an angle wide enough to see where: over 26°. */
export function crossClearly(first: Linear, second: Linear): boolean {
  const alignment = first.a * second.a + first.b * second.b;
  return 2 * Math.abs(determinantOf(first, second)) >= Math.abs(alignment);
}
