import type {Problem, Response} from '../src/course/problem';
import {idealDrawing} from '../src/drawing/drawings';
import type {Point} from '../src/drawing/figure';
import type {DrawingKey, DrawnPart} from '../src/drawing/types';

/** No problem in the course has this answer. */
const STRAY_NUMBER = '987654';

export function rightResponse({expected}: Problem): Response {
  switch (expected.kind) {
    case 'typed':
      return {kind: 'typed', text: expected.answer};
    case 'choice':
      return {kind: 'choice', index: expected.rightIndex};
    case 'drawn':
      return {kind: 'drawn', drawing: idealDrawing(expected)};
  }
}

function displace(part: DrawnPart, {board}: DrawingKey): DrawnPart {
  if (part.kind === 'marks') {
    return {...part, values: part.values.map(value => value + 1)};
  }
  if (part.kind === 'intervals') {
    const intervals = part.intervals.map(({from, to}) => ({
      from: from && {...from, at: from.at + 1},
      to: to && {...to, at: to.at + 1},
    }));
    return {...part, intervals};
  }
  if (board.kind !== 'graph') return part;
  // Steeper than any line in the course, so that none slides along itself.
  const shift = ([x, y]: Point): Point => [
    x + board.grid.x.step,
    y + 5 * board.grid.y.step,
  ];
  if (part.kind === 'points') return {...part, points: part.points.map(shift)};
  const {handles, stroke, inside} = part;
  return {
    ...part,
    stroke: stroke.map(shift),
    handles: handles && [shift(handles[0]), shift(handles[1])],
    inside: inside && shift(inside),
  };
}

export function wrongResponse({expected}: Problem): Response {
  switch (expected.kind) {
    case 'typed':
      return {kind: 'typed', text: STRAY_NUMBER};
    case 'choice':
      return {kind: 'choice', index: expected.rightIndex === 0 ? 1 : 0};
    case 'drawn': {
      const ideal = idealDrawing(expected);
      return {
        kind: 'drawn',
        drawing: ideal.map(part => displace(part, expected)),
      };
    }
  }
}
