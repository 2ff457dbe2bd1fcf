import {fitsOrder, mirror} from '../../algebra/syntax/relations';
import type {Notation, RelationSign} from '../../algebra/syntax/tree';
import type {Random} from '../random';
import {exercise} from './exercise';
import type {Sketch} from './sketch';

export {withOtherEndpoint} from '../../algebra/syntax/relations';

export function pickSign(random: Random): RelationSign {
  return random.pick(['<', '<=', '>', '>=']);
}

export const includesBoundary = (sign: RelationSign) => fitsOrder(sign, 0);

export const meansGreater = (sign: RelationSign) => fitsOrder(sign, 1);

/** The sign once both sides are multiplied or divided by a factor. */
export const signAfterScaling = (sign: RelationSign, factor: number) =>
  factor < 0 ? mirror(sign) : sign;

/** An inequality in one letter, whose answer has that letter alone. */
export function solveInequality(
  unknown: string,
  start: Notation,
  answer: Notation,
): Sketch {
  return exercise({task: 'solve', form: 'simplified', unknown, start, answer});
}
