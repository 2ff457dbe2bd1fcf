import type {Point} from '../figure';
import {nearestGridPoint, stopsOf} from '../grid';
import type {Easel} from './types';

/** Where a touch comes to rest. The board alone decides, and never the answer. */
export const snapTouch = ({key}: Easel, touch: Point): Point =>
  nearestGridPoint(stopsOf(key.board), touch);
