import {scaleLinear, type ScaleLinear} from 'd3-scale';
import {FIGURE} from '../../config/drawing';
import type {Axis, Grid, Point} from '../figure';
import {gridOf, ticksOf} from '../grid';
import {numberLabel} from '../numbers';
import type {DrawingKey} from '../types';

/** The room that a picture has, and the size of its labels. */
export interface Room {
  width: number;
  height: number;
  fontSize: number;
}

export interface Edges {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** A grid placed in a room. The edges are where its axes begin and end. */
export interface Frame extends Room, Edges {
  grid: Grid;
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
}

const PADDING = 14;
const ARROW_ROOM = 20;
const LETTER_WIDTH = 0.58;

/** An estimate, since SVG text cannot be measured before it is drawn. */
export function textWidth(text: string, fontSize: number): number {
  const halfWide = text.match(/[ .,()]/g) ?? [];
  return (text.length - halfWide.length / 2) * fontSize * LETTER_WIDTH;
}

export const widestTick = (axis: Axis, fontSize: number) =>
  Math.max(
    ...ticksOf(axis).map(tick => textWidth(numberLabel(tick), fontSize)),
  );

/** The height that numbers and a title take under a horizontal axis. */
export const footerHeight = ({title}: Axis, fontSize: number) =>
  fontSize + 13 + (title ? fontSize + 3 : 0);

export function frameWithin(
  room: Room,
  grid: Grid,
  margins: Partial<Edges>,
): Frame {
  const overhang = Math.max(PADDING, widestTick(grid.x, room.fontSize) / 2 + 4);
  const left = Math.max(margins.left ?? 0, overhang);
  const right = room.width - Math.max(margins.right ?? 0, overhang);
  const top = Math.max(margins.top ?? 0, PADDING);
  const bottom = room.height - Math.max(margins.bottom ?? 0, PADDING);
  const x = scaleLinear([grid.x.min, grid.x.max], [left, right]);
  const y = scaleLinear([grid.y.min, grid.y.max], [bottom, top]);
  return {...room, left, right, top, bottom, grid, x, y};
}

/** An axis along an edge needs a margin for its numbers. */
export function frameGrid(room: Room, grid: Grid): Frame {
  const {fontSize} = room;
  const titleHeight = PADDING + fontSize + 4;
  const underMiddleAxis = grid.x.title ? titleHeight : 0;
  return frameWithin(room, grid, {
    left: grid.x.min >= 0 ? widestTick(grid.y, fontSize) + PADDING : 0,
    top: grid.y.title ? titleHeight : 0,
    bottom: grid.y.min >= 0 ? footerHeight(grid.x, fontSize) : underMiddleAxis,
  });
}

export function frameBoard(room: Room, board: DrawingKey['board']): Frame {
  if (board.kind === 'graph') {
    return frameGrid(room, board.grid);
  }
  const level =
    (room.height + PADDING - footerHeight(board.axis, room.fontSize)) / 2;
  return frameWithin(room, gridOf(board), {
    left: ARROW_ROOM,
    right: ARROW_ROOM,
    top: level,
    bottom: room.height - level,
  });
}

/** Bands stacked over one horizontal axis. One unit of y is one band. */
export function frameBands(
  {width, fontSize}: Omit<Room, 'height'>,
  axis: Axis,
  count: number,
  bandHeight: number,
): Frame {
  const bottom = footerHeight(axis, fontSize);
  const height = PADDING + count * bandHeight + bottom;
  return frameWithin(
    {width, height, fontSize},
    {x: axis, y: {min: 0, max: count, step: 1}},
    {left: ARROW_ROOM, right: ARROW_ROOM, bottom},
  );
}

export const toPixel = (frame: Frame, [x, y]: Point): Point => [
  frame.x(x),
  frame.y(y),
];

export const fromPixel = (frame: Frame, [x, y]: Point): Point => [
  frame.x.invert(x),
  frame.y.invert(y),
];

/** The largest board to draw on that a room holds: a square, or a strip. */
export function largestBoard(
  {width, height, fontSize}: Room,
  board: DrawingKey['board'],
): Frame {
  const side = Math.floor(Math.min(width, height));
  const size =
    board.kind === 'graph'
      ? {width: side, height: side}
      : {width, height: Math.min(height, FIGURE.numberLineBoardHeight)};
  return frameBoard({...size, fontSize}, board);
}
