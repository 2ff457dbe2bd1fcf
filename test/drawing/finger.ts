import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import {emptyDrawing} from '../../src/drawing/drawings';
import {toggleDashes} from '../../src/drawing/edit/curve';
import {focusOf, withPart} from '../../src/drawing/edit/editor';
import {applyTouch} from '../../src/drawing/edit/touch';
import type {Point} from '../../src/drawing/figure';
import {endsOf, isVertical, plus} from '../../src/drawing/geometry';
import {gradeDrawing} from '../../src/drawing/grade';
import {gridOf} from '../../src/drawing/grid';
import type {Drawing, DrawingKey} from '../../src/drawing/types';
import {gesturesFor, pathOf, type Gesture} from './gestures';

const GRID_PX = 340;
const AIM_ERROR_PX = 4;
const TREMOR_PX = 1;
const EVENTS_BETWEEN_AIMS = 8;

export type Aim = 'well' | 'one-square-off';

function createGaussian(seed: number) {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const uniform = () => uniformFloat64(generator);
  // The Box–Muller transform.
  return () =>
    Math.sqrt(-2 * Math.log(1 - uniform())) * Math.cos(2 * Math.PI * uniform());
}

/** One square up or down; sideways where that would change nothing. */
function oneSquareOff(key: DrawingKey, {aims}: Gesture, sign: number): Point {
  const {x, y} = gridOf(key.board);
  const isSideways =
    key.board.kind === 'number-line' ||
    (aims.length > 1 && isVertical(endsOf(aims)));
  return isSideways ? [sign * x.step, 0] : [0, sign * y.step];
}

/** What a seeded, unsteady finger leaves on the board for a key. */
function simulateFinger(key: DrawingKey, seed: number, aim: Aim): Drawing {
  const gaussian = createGaussian(seed);
  const {x, y} = gridOf(key.board);
  const error = (px: number): Point => [
    (gaussian() * px * (x.max - x.min)) / GRID_PX,
    (gaussian() * px * (y.max - y.min)) / GRID_PX,
  ];
  const sign = aim === 'well' ? 0 : Math.sign(gaussian());

  let sketch = {drawing: emptyDrawing(key), index: 0, grip: 0};
  for (const gesture of gesturesFor(key)) {
    const shift = oneSquareOff(key, gesture, sign);
    const misses = gesture.aims.map(() => plus(shift, error(AIM_ERROR_PX)));
    const path = pathOf(gesture, EVENTS_BETWEEN_AIMS, misses);
    const shaky = path.map((point, index) =>
      index % EVENTS_BETWEEN_AIMS === 0 ? point : plus(point, error(TREMOR_PX)),
    );
    sketch = applyTouch(key, sketch, shaky);
    if (gesture.isThenDashed) {
      sketch = withPart(sketch, toggleDashes(focusOf(key, sketch).part));
    }
  }
  return sketch.drawing;
}

/** The share of simulated drawings that pass, over `tries` for each key. */
export function passRate(keys: DrawingKey[], aim: Aim, tries: number): number {
  const verdicts = keys.flatMap((key, index) =>
    Array.from({length: tries}, (_, attempt) =>
      gradeDrawing(key, simulateFinger(key, index * tries + attempt, aim)),
    ),
  );
  return (
    verdicts.filter(verdict => verdict === 'correct').length / verdicts.length
  );
}
