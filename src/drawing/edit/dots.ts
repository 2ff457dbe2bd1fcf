import {dotsOf} from '../drawings';
import type {Point} from '../figure';
import {cheapest, distinctPoints, endsOf, isSamePoint} from '../geometry';
import {gridOf, nearestGridPoint, squaresBetween, ticksOf} from '../grid';
import type {DrawnPart} from '../types';
import {snapTouch} from './snap';
import type {Easel, Editor} from './types';

type Dots = Extract<DrawnPart, {kind: 'marks' | 'points'}>;

function withDots({kind}: Dots, points: Point[]): Dots {
  return kind === 'marks'
    ? {kind, values: points.map(([x]) => x)}
    : {kind, points};
}

const isFull = ({target}: Easel, part: Dots) =>
  dotsOf(part).length >= distinctPoints(dotsOf(target)).length;

/** Once every dot is down, a new one takes the place of the nearest. */
function place(easel: Easel, part: Dots, point: Point): Dots {
  const grid = gridOf(easel.key.board);
  const dots = dotsOf(part);
  const replaced = isFull(easel, part)
    ? cheapest(dots, dot => squaresBetween(grid, dot, point))
    : undefined;
  return withDots(part, [...dots.filter(dot => dot !== replaced), point]);
}

/** Grid points and number-line marks. */
export const dotsEditor: Editor<Dots> = {
  grips: (_easel, part) => dotsOf(part),

  move(_easel, part, grip, to) {
    const dots = dotsOf(part).map((dot, index) => (index === grip ? to : dot));
    return withDots(part, dots);
  },

  tap(easel, part, at) {
    const point = snapTouch(easel, at);
    const others = dotsOf(part).filter(dot => !isSamePoint(dot, point));
    const isOnDot = others.length < dotsOf(part).length;
    return isOnDot ? withDots(part, others) : place(easel, part, point);
  },

  sweep: (easel, part, path) =>
    place(easel, part, snapTouch(easel, endsOf(path)[1])),

  add(easel, part) {
    const grid = gridOf(easel.key.board);
    const free = ticksOf(grid.x)
      .reverse()
      .map(x => nearestGridPoint(grid, [x, 0]))
      .filter(spot => !dotsOf(part).some(dot => isSamePoint(dot, spot)));
    const spot = cheapest(free, ([x]) => Math.abs(x));
    return spot && !isFull(easel, part) ? place(easel, part, spot) : undefined;
  },
};
