import type {GraphFigure, Point} from '../../../drawing/figure';
import type {Pair} from '../../../drawing/geometry';
import {fromSquares} from '../../../drawing/grid';
import {axisOf, graphOf} from '../../kit';
import type {Random} from '../../kit';
import graphStories from './graphStories.json';

const TRENDS = ['rising', 'level', 'falling'] as const;
const SQUARES = 8;
/** Ways to share the squares across among three stretches. */
const WIDTHS = [
  [2, 2, 4],
  [2, 3, 3],
  [1, 3, 4],
  [1, 2, 5],
];

export type Trend = (typeof TRENDS)[number];

type Story = Omit<(typeof graphStories.stories)[number], 'up' | 'across'>;

export interface Stretch {
  trend: Trend;
  ends: Pair;
}

export interface StoryGraph {
  story: Story;
  figure: GraphFigure;
  corners: Point[];
  stretches: Stretch[];
}

/** In squares. It leaves room to go the other way, and never touches an edge. */
function heightAfter(random: Random, trend: Trend, height: number): number {
  if (trend === 'level') return height;
  return trend === 'rising'
    ? random.integer(height + 2, SQUARES - 1)
    : random.integer(1, height - 2);
}

/** An amount that rises once, falls once and holds once, in any order. */
export function drawStoryGraph(random: Random): StoryGraph {
  const {up, across, ...story} = random.pick(graphStories.stories);
  const {squaresBelowZero = 0} = up;
  const step = random.pick(up.steps);
  const grid = {
    x: axisOf({title: across.title, step: random.pick(across.steps)}, SQUARES),
    y: axisOf(
      {title: up.title, step, min: 0 - squaresBelowZero * step},
      SQUARES,
    ),
  };
  const place = ([x, y]: Point) => fromSquares(grid, [x, y - squaresBelowZero]);

  const widths = random.shuffle(random.pick(WIDTHS));
  let corner: Point = [0, random.integer(3, 5)];
  const corners = [place(corner)];
  const stretches: Stretch[] = [];
  for (const [index, trend] of random.shuffle(TRENDS).entries()) {
    const [x, y]: Point = corner;
    const next: Point = [
      x + (widths[index] ?? 0),
      heightAfter(random, trend, y),
    ];
    stretches.push({trend, ends: [place(corner), place(next)]});
    corners.push(place(next));
    corner = next;
  }
  return {
    story,
    figure: graphOf([{kind: 'path', points: corners}], grid),
    corners,
    stretches,
  };
}
