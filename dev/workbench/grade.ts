import {parseExpr} from '../../src/algebra/syntax/parse';
import {num} from '../../src/algebra/syntax/build';
import {substitute} from '../../src/algebra/syntax/walk';
import {rationalOf} from '../../src/algebra/value';
import type {Point, StraightLine} from '../../src/drawing/figure';
import {gradeDrawing} from '../../src/drawing/grade';
import {STANDARD_GRID} from '../../src/drawing/grid';
import type {DrawingVerdict} from '../../src/drawing/types';

function lineOf(equation: string): StraightLine {
  const [left, right] = equation.split('=');
  const difference = parseExpr(`(${left}) - (${right})`);
  const valueAt = (x: number, y: number) =>
    Number(rationalOf(substitute(difference, {x: num(x), y: num(y)})));

  // The equation is ax + by + c = 0.
  const c = valueAt(0, 0);
  const a = valueAt(1, 0) - c;
  const b = valueAt(0, 1) - c;
  const pointAt = (place: number): Point =>
    b === 0 ? [-c / a, place] : [place, -(a * place + c) / b];
  return {kind: 'line', through: [pointAt(0), pointAt(1)]};
}

/** Grades a stroke on the standard grid against a linear equation. */
export function grade({
  line,
  points,
}: {
  line: string;
  points: Point[];
}): DrawingVerdict {
  return gradeDrawing(
    {
      board: {kind: 'graph', grid: STANDARD_GRID, plots: []},
      targets: [lineOf(line)],
    },
    [{kind: 'curve', stroke: points}],
  );
}
