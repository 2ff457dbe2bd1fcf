import type {Plot, Point} from '../../../drawing/figure';
import {drawInOrder} from '../../kit';
import type {Random} from '../../kit';

function withInputs(
  random: Random,
  outputs: number[],
  pool: number[],
): Point[] {
  const inputs = drawInOrder(random, outputs.length, pool);
  return inputs.map((x, index) => [x, outputs[index] ?? 0]);
}

/** A function's pairs, from left to right, with no output used twice. */
export function oneToOne(
  random: Random,
  size: number,
  pool: number[],
): Point[] {
  return withInputs(random, random.shuffle(pool).slice(0, size), pool);
}

/** A function's pairs, from left to right, two of which share an output. */
export function manyToOne(
  random: Random,
  size: number,
  pool: number[],
): Point[] {
  const outputs = drawInOrder(random, size - 1, pool);
  return withInputs(
    random,
    random.shuffle([...outputs, random.pick(outputs)]),
    pool,
  );
}

export const joinedDots = (points: Point[]): Plot[] => [
  {kind: 'path', points},
  {kind: 'dots', points},
];
