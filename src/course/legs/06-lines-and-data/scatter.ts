import type {Grid, Point} from '../../../drawing/figure';
import {roundTo} from '../../../drawing/numbers';
import {axisOf} from '../../kit';
import type {Random} from '../../kit';
import scatterStories from './scatterStories.json';

/** A line in grid squares, counted from the grid's lower left corner. */
export interface Trend {
  start: number;
  /** Over the whole width of the grid. */
  rise: number;
}

export const SQUARES = 10;

export const SCATTER_STORIES = scatterStories.stories;

/** A story with its grid, and a trend that is believable for it. */
export function drawSetting(random: Random, stories = SCATTER_STORIES) {
  const {across, up, isRising, ...story} = random.pick(stories);
  const grid: Grid = {x: axisOf(across, SQUARES), y: axisOf(up, SQUARES)};
  const size = random.integer(4, 7);
  const low = random.integer(2, SQUARES - 1 - size);
  const trend: Trend = isRising
    ? {start: low, rise: size}
    : {start: SQUARES - low, rise: -size};
  const place = ([x, y]: Point): Point => [
    roundTo(x * across.step),
    roundTo(up.min + y * up.step),
  ];
  return {story, isRising, grid, trend, place};
}

export const trendAt = ({start, rise}: Trend, x: number) =>
  start + (rise * x) / SQUARES;

/** One dot for each miss, a square apart, on the nearest half square. */
export function scatterAbout(trend: Trend, misses: number[]): Point[] {
  return misses.map((miss, index) => {
    const x = index + 1;
    return [x, Math.round(2 * trendAt(trend, x)) / 2 + miss];
  });
}

/** Nine misses that balance in each third, so that the trend stays a good fit. */
export const drawMisses = (random: Random) =>
  [1, 2, 3].flatMap(() =>
    random.shuffle(
      random.pick([
        [-1, 0, 1],
        [-1, 0.5, 0.5],
        [1, -0.5, -0.5],
      ]),
    ),
  );
