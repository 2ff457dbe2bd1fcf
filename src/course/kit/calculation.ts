import type {Notation} from '../../algebra/syntax/tree';
import type {Expected, Stage} from '../problem';
import {exercise} from './exercise';
import {numeral, type Amount} from './notation';
import type {Sketch} from './sketch';
import {pickOpening} from './story';

const EVALUATE = {task: 'evaluate', form: 'lowest-terms'} as const;

/** A bare line to work out, with the values of any letters in it. */
export function calculation(
  start: Notation,
  value: Amount,
  givens?: Notation[],
): Sketch {
  return exercise({...EVALUATE, start, givens, answer: numeral(value)});
}

/** The climber picks how to calculate it, and then does the arithmetic. */
export function calculationStage(
  openingWords: Parameters<typeof pickOpening>[0],
  start: Notation,
): Stage {
  return {...EVALUATE, opening: pickOpening(openingWords), start};
}

export function expectNumber(value: Amount, alsoRight?: Notation[]): Expected {
  return {
    kind: 'typed',
    answer: numeral(value),
    form: 'lowest-terms',
    alsoRight,
  };
}
