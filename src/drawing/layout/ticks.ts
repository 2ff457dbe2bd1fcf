import type {Axis, Point} from '../figure';
import {clamp} from '../geometry';
import {ticksOf} from '../grid';
import {numberLabel} from '../numbers';
import {textWidth, widestTick, type Frame} from './frame';

/** Text in a picture, placed by its center. */
export interface Caption {
  text: string;
  at: Point;
}

/** From the middle of a digit down to its baseline, in ems. */
export const BASELINE_DROP = 0.35;

const STRIDES = [1, 2, 5, 10, 20];
const SPARSEST_STRIDE = 50;
const GRID_NUMBER_GAP = 12;

/** The ticks that get a number: each one, or every second or fifth. */
function numberedTicks(axis: Axis, length: number, roomForEach: number) {
  const ticks = ticksOf(axis);
  const gap = length / (ticks.length - 1);
  const stride =
    STRIDES.find(each => each * gap >= roomForEach) ?? SPARSEST_STRIDE;
  return ticks.filter(tick => Math.round(tick / axis.step) % stride === 0);
}

/** Where the axes cross, or the nearest place on the grid's edge. */
export const originOf = (frame: Frame): Point => [
  clamp(frame.x(0), frame.left, frame.right),
  clamp(frame.y(0), frame.top, frame.bottom),
];

export function numbersUnder(
  frame: Frame,
  level: number,
  gap: number,
): Caption[] {
  const {grid, fontSize, left, right} = frame;
  const room = widestTick(grid.x, fontSize) + gap;
  return numberedTicks(grid.x, right - left, room).map(tick => ({
    text: numberLabel(tick),
    at: [frame.x(tick), level + 6 + fontSize / 2],
  }));
}

export function numbersBeside(
  frame: Frame,
  edge: number,
  room: number,
): Caption[] {
  const {grid, fontSize, top, bottom} = frame;
  return numberedTicks(grid.y, bottom - top, room).map(tick => {
    const text = numberLabel(tick);
    return {
      text,
      at: [edge - 6 - textWidth(text, fontSize) / 2, frame.y(tick)],
    };
  });
}

/** The numbers on both axes, without any that the other axis would cross. */
export function gridNumbers(frame: Frame): Caption[] {
  const {grid, fontSize} = frame;
  const [originX, originY] = originOf(frame);
  const across = numbersUnder(frame, originY, GRID_NUMBER_GAP);
  // A square grid numbers both axes alike. A story's may be wide and low.
  const rowHeight = grid.x.title
    ? fontSize + 2
    : textWidth('−0', fontSize) + GRID_NUMBER_GAP;
  const upward = numbersBeside(frame, originX, rowHeight);
  return [
    ...across.filter(({text}) => text !== '0' || grid.y.min >= 0),
    ...upward.filter(({text}) => text !== '0' || grid.x.min >= 0),
  ];
}

/** The letter at the tip of each axis that has no title. */
export function axisLetters(frame: Frame): Caption[] {
  const [originX, originY] = originOf(frame);
  const letters = [
    {text: 'x', at: [frame.right + 3, originY - 13]},
    {text: 'y', at: [originX + 13, frame.top - 3]},
  ] as const;
  return letters.filter(({text}) => !frame.grid[text].title);
}

export function captionFrom(
  text: string,
  [left, y]: Point,
  fontSize: number,
): Caption {
  return {text, at: [left + textWidth(text, fontSize) / 2, y]};
}

/** One title under the grid, and one above it, where it reads without turning. */
export function axisTitles({
  grid,
  left,
  right,
  height,
  fontSize,
}: Frame): Caption[] {
  const inset = 7 + fontSize / 2;
  const titles: Caption[] = [
    {text: grid.x.title ?? '', at: [(left + right) / 2, height - inset]},
    captionFrom(grid.y.title ?? '', [8, inset], fontSize),
  ];
  return titles.filter(({text}) => text !== '');
}

/** Slides captions on one row to the right until none overlap. */
export function spreadApart(captions: Caption[], fontSize: number): Caption[] {
  const leftToRight = [...captions].sort((a, b) => a.at[0] - b.at[0]);
  let freeFrom = 0;
  return leftToRight.map(({text, at: [x, y]}) => {
    const width = textWidth(text, fontSize);
    const left = Math.max(freeFrom, x - width / 2);
    freeFrom = left + width + 3;
    return captionFrom(text, [left, y], fontSize);
  });
}
