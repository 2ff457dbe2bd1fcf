import Fraction from 'fraction.js';
import {calculationStage, fill} from '../../../kit';
import type {Stage} from '../../../problem';
import words from './words.json';

/** A change of unit, in an amount or in the time that a rate is for. */
export interface Change {
  from: string;
  to: string;
  isPer?: boolean;
}

interface Converted {
  stage: Stage;
  value: number;
  /** What the amount was multiplied by. */
  scale: Fraction;
}

function reasoningFor({isPer}: Change, isToSmaller: boolean) {
  if (isPer) return isToSmaller ? words.ways.perShorter : words.ways.perLonger;
  return isToSmaller ? words.ways.toSmaller : words.ways.toLarger;
}

/** The climber picks which way up the factor goes, and then does the arithmetic. */
export function convert(amount: number, change: Change): Converted {
  const {from, to, isPer = false} = change;
  const units = words.units.find(({smalls, larges}) =>
    [from, to].every(unit => unit === smalls || unit === larges),
  );
  if (!units) throw new Error(`There is no way from ${from} to ${to}.`);

  const isToSmaller = to === units.smalls;
  const multiplies = isToSmaller !== isPer;
  const [right, wrong] = multiplies
    ? [words.multiply, words.divide]
    : [words.divide, words.multiply];
  const {reason, ...reasoning} = reasoningFor(change, isToSmaller);
  const opening = {
    label: right,
    ...reasoning,
    wrongTurns: [{label: wrong, reason}],
  };
  const scale = multiplies
    ? new Fraction(units.factor)
    : new Fraction(1, units.factor);
  return {
    stage: calculationStage(
      fill(opening, units),
      `${amount} ${multiplies ? '×' : '÷'} ${units.factor}`,
    ),
    value: scale.mul(String(amount)).valueOf(),
    scale,
  };
}
