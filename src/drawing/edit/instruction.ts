import type {Message} from '../../i18n';
import {firstMissing, missingFrom} from '../missing';
import type {DrawingKey} from '../types';
import {focusOf} from './editor';
import type {Sketch} from './types';

/** One line on what to do next on the board. */
export function nextInstruction(key: DrawingKey, sketch: Sketch): Message {
  const {target, part} = focusOf(key, sketch);
  if (part.kind === 'curve' && part.stroke.length > 0) {
    return {
      key: `drawing.redo.${target.kind === 'parabola' ? 'parabola' : 'line'}`,
    };
  }
  const missingHere = missingFrom(target, part);
  const missing = missingHere ?? firstMissing(key, sketch.drawing);
  if (!missing) {
    return {
      key: `drawing.adjust.${target.kind === 'half-plane' ? 'edge' : part.kind}`,
    };
  }
  if (missing.what === 'points' && key.targets.length > 1) {
    return {key: 'drawing.do.crossing'};
  }
  if (missing.what === 'line' && !missingHere) {
    return {key: 'drawing.do.otherLine'};
  }
  return {key: `drawing.do.${missing.what}`, values: {count: missing.count}};
}
