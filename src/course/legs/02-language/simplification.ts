import type {Notation} from '../../../algebra/syntax/tree';
import {exercise, type Sketch} from '../../kit';

export function simplification(start: Notation, answer: Notation): Sketch {
  return exercise({task: 'simplify', form: 'simplified', start, answer});
}
