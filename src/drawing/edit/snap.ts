import {TOUCH} from '../../config/drawing';
import {endpointsOf} from '../drawings';
import type {Point} from '../figure';
import {isWithin} from '../geometry';
import {gridOf, nearestGridPoint, stopsOf} from '../grid';
import type {Target} from '../types';
import type {Easel} from './types';

function valuesOnNumberLine(target: Target): number[] {
  if (target.kind === 'intervals') {
    return target.intervals.flatMap(endpointsOf).map(end => end.at);
  }
  return target.kind === 'marks' ? target.values : [];
}

/**
 * Where a touch comes to rest. Half steps on a phone are narrower than a
 * finger's aim, so a near miss of a right value gets the benefit of the doubt.
 */
export function snapTouch({key, target}: Easel, touch: Point): Point {
  const slack = TOUCH.numberLine * gridOf(key.board).x.step;
  const meant = valuesOnNumberLine(target).find(value =>
    isWithin(value, touch[0], slack),
  );
  return nearestGridPoint(stopsOf(key.board), [meant ?? touch[0], touch[1]]);
}
