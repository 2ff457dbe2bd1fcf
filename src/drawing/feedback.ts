import Fraction from 'fraction.js';
import {GRADING} from '../config/drawing';
import type {Message} from '../i18n';
import {dotsOf, isBlankDrawing} from './drawings';
import type {Grid} from './figure';
import {heightAt, isVertical, slopeOf, type Pair} from './geometry';
import {gridOf, isGridPoint} from './grid';
import {isInPlace} from './match';
import {firstMissing} from './missing';
import {numberAsMath, pointAsMath} from './numbers';
import type {Drawing, DrawingKey, DrawingVerdict} from './types';

/** Given a float just off a whole number, fraction.js takes millions of steps. Digits take none. */
const exactly = (value: number) =>
  `\`${new Fraction(value.toFixed(9)).simplify(1e-6).toFraction()}\``;

const roughly = (value: number) => numberAsMath(value, 1);

function readOutLine(grid: Grid, line: Pair): Message {
  const slope = slopeOf(line);
  const isExact = line.every(handle => isGridPoint(grid, handle));
  const lean = Math.abs(grid.y.step / (slope * grid.x.step));
  if (isVertical(line) || (!isExact && lean <= GRADING.flatSlope)) {
    const x = roughly((line[0][0] + line[1][0]) / 2);
    return {
      key: `drawing.read.${isExact ? 'vertical' : 'nearVertical'}`,
      values: {x},
    };
  }
  const write = isExact ? exactly : roughly;
  return {
    key: `drawing.read.${isExact ? 'line' : 'nearLine'}`,
    values: {slope: write(slope), intercept: write(heightAt(line, 0))},
  };
}

function readOutParabola([vertex, other]: Pair): Message {
  return {
    key: 'drawing.read.parabola',
    values: {vertex: pointAsMath(vertex, 1), point: pointAsMath(other, 1)},
  };
}

function gradedFeedback(
  {board, targets}: DrawingKey,
  drawing: Drawing,
  verdict: 'correct' | 'wrong',
): Message {
  const grid = gridOf(board);
  const curves = drawing.flatMap(part =>
    part.kind === 'curve' && part.handles ? [part.handles] : [],
  );
  const [curve] = curves;
  const kinds = targets.map(target => target.kind);
  if (kinds.includes('intervals')) {
    return {key: `drawing.${verdict}.intervals`};
  }
  if (!curve) {
    const count = targets.flatMap(dotsOf).length;
    return {key: `drawing.${verdict}.points`, values: {count}};
  }
  const isShaded = kinds.includes('half-plane');
  if (targets.length === 1 && !isShaded) {
    return kinds.includes('parabola')
      ? readOutParabola(curve)
      : readOutLine(grid, curve);
  }
  const found = targets.filter(target =>
    curves.some(handles => isInPlace(grid, target, handles)),
  );
  const count = curves.length - found.length;
  if (count <= 0) {
    return {key: `drawing.${verdict}.${isShaded ? 'shade' : 'crossing'}`};
  }
  return curves.length === 1
    ? readOutLine(grid, curve)
    : {key: 'drawing.wrong.lines', values: {count}};
}

function missingFeedback(key: DrawingKey, drawing: Drawing): Message {
  const {what = 'line', count = 1} = firstMissing(key, drawing) ?? {};
  return what === 'line' && !isBlankDrawing(drawing)
    ? {key: 'drawing.missing.otherLine'}
    : {key: `drawing.missing.${what}`, values: {count}};
}

/** What to say after Check: what to fix, or what the drawing shows. */
export function drawingFeedback(
  key: DrawingKey,
  drawing: Drawing,
  verdict: DrawingVerdict,
): Message {
  switch (verdict) {
    case 'correct':
    case 'wrong':
      return gradedFeedback(key, drawing, verdict);
    case 'unfinished':
      return missingFeedback(key, drawing);
    default:
      return {key: `drawing.refused.${verdict}`};
  }
}
