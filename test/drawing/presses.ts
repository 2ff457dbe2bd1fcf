import {emptyDrawing, idealDrawing} from '../../src/drawing/drawings';
import {flipShade, toggleDashes} from '../../src/drawing/edit/curve';
import {
  addPiece,
  focusOf,
  nudge,
  withPart,
} from '../../src/drawing/edit/editor';
import {endpointAt, toggleEndpoint} from '../../src/drawing/edit/intervals';
import type {Sketch} from '../../src/drawing/edit/types';
import type {Point} from '../../src/drawing/figure';
import {isSamePoint, offsetFrom} from '../../src/drawing/geometry';
import {gridOf} from '../../src/drawing/grid';
import {gridPointsOn} from '../../src/drawing/plots';
import type {DrawingKey} from '../../src/drawing/types';
import {t} from '../../src/i18n';

export type Press = {button: string} | {tab: number};

const ARROWS = {
  left: [-1, 0],
  right: [1, 0],
  up: [0, 1],
  down: [0, -1],
} as const;

/** Works the board's buttons on paper, and notes each press. */
class Rehearsal {
  key: DrawingKey;
  sketch: Sketch;
  presses: Press[] = [];

  constructor(key: DrawingKey) {
    this.key = key;
    this.sketch = {drawing: emptyDrawing(key), index: 0, grip: 0};
  }

  get focus() {
    return focusOf(this.key, this.sketch);
  }

  press(words: string, next: Sketch) {
    this.presses.push({button: t(`drawing.${words}`)});
    this.sketch = next;
  }

  change(words: string, changePart) {
    this.press(words, withPart(this.sketch, changePart(this.focus.part)));
  }

  openTab(index: number) {
    this.presses.push({tab: index});
    this.sketch = {...this.sketch, index, grip: 0};
  }

  add() {
    this.press(
      `add.${this.focus.target.kind}`,
      addPiece(this.key, this.sketch),
    );
  }

  hold(wanted: number) {
    while (this.sketch.grip !== wanted) {
      const grip = (this.sketch.grip + 1) % this.focus.grips.length;
      this.press('controls.switchPoint', {...this.sketch, grip});
    }
  }

  /** Takes the held grip to a point by the fewest arrows. */
  walkTo(goal: Point) {
    const routes = [{sketch: this.sketch, steps: []}];
    const seen = new Set();
    for (const {sketch, steps} of routes) {
      const held = focusOf(this.key, sketch).grips[sketch.grip];
      if (isSamePoint(held, goal)) {
        steps.forEach(step => this.press(`controls.${step}`, sketch));
        return;
      }
      if (!seen.has(String(held))) {
        seen.add(String(held));
        for (const [name, direction] of Object.entries(ARROWS)) {
          routes.push({
            sketch: nudge(this.key, sketch, direction),
            steps: [...steps, name],
          });
        }
      }
    }
    throw new Error(`The arrows cannot reach ${goal}.`);
  }
}

function placeIntervals(board: Rehearsal, ideal) {
  for (let left = 0; left < ideal.grips.length; left += 2) {
    board.add();
    board.walkTo(ideal.grips[left]);
    board.hold(board.sketch.grip === left ? left + 1 : left);
    board.walkTo(ideal.grips[left + 1]);
  }
  for (const grip of ideal.grips.keys()) {
    if (endpointAt(ideal.part, grip)?.isClosed === false) {
      board.hold(grip);
      board.change('controls.closedSpoken', part => toggleEndpoint(part, grip));
    }
  }
}

function placeCurve(board: Rehearsal, {target, grips}) {
  board.add();
  const isLine = 'through' in target;
  const [first, second] = isLine
    ? gridPointsOn(gridOf(board.key.board), target)
    : grips;
  const isTaken =
    target.kind !== 'parabola' && isSamePoint(first, board.focus.grips[1]);
  board.walkTo(isTaken ? second : first);
  board.hold(1);
  board.walkTo(isTaken ? first : second);
}

function shade(board: Rehearsal, {through, inside, isDashed}) {
  board.change('controls.shadeOne', flipShade);
  if (
    offsetFrom(through, inside) * offsetFrom(through, board.focus.part.inside) <
    0
  ) {
    board.change('controls.shadeOther', flipShade);
  }
  if (isDashed) {
    board.change('controls.solidSpoken', toggleDashes);
  }
}

/** The presses that give a key's answer without drawing, and what they leave. */
export function pressesFor(key: DrawingKey) {
  const board = new Rehearsal(key);
  for (const [index, target] of key.targets.entries()) {
    const ideal = focusOf(key, {drawing: idealDrawing(key), index, grip: 0});
    if (index > 0) {
      board.openTab(index);
    }
    if (ideal.part.kind === 'intervals') {
      placeIntervals(board, ideal);
    } else if (ideal.part.kind === 'curve') {
      placeCurve(board, ideal);
    } else {
      for (const point of ideal.grips) {
        board.add();
        board.walkTo(point);
      }
    }
    if (target.kind === 'half-plane') {
      shade(board, target);
    }
  }
  return {presses: board.presses, drawing: board.sketch.drawing};
}
