import {mirror} from '../../../../algebra/syntax/relations';
import type {Notation, RelationSign} from '../../../../algebra/syntax/tree';
import {
  math,
  meansGreater,
  oneOf,
  pickSign,
  signAfterScaling,
  solveInequality,
} from '../../../kit';
import type {Random, Sketch, SkillGenerator} from '../../../kit';
import {
  fromCenter,
  fromZero,
  ofMultiple,
  ofTwoSteps,
  type Distance,
  type DrawDistance,
} from '../distances';

function solutionOf(
  {unknown, low, high}: Distance,
  sign: RelationSign,
): Notation {
  return meansGreater(sign)
    ? `${unknown} ${mirror(sign)} ${low} or ${unknown} ${sign} ${high}`
    : `${low} ${sign} ${unknown} ${sign} ${high}`;
}

function limit(
  random: Random,
  drawDistance: DrawDistance,
  factor = 1,
  added = 0,
): Sketch {
  const distance = drawDistance(random);
  const {unknown, bars, size} = distance;
  const sign = pickSign(random);
  const left =
    factor < 0
      ? math`${added} + ${factor}${bars}`
      : math`${factor}${bars} + ${added}`;
  const start = math`${left} ${signAfterScaling(sign, factor)} ${factor * size + added}`;
  return solveInequality(unknown, start, solutionOf(distance, sign));
}

export const absoluteValueInequalities: SkillGenerator = {
  easy: oneOf(
    random => limit(random, fromZero),
    random => limit(random, ofMultiple),
    random => limit(random, fromZero, 1, random.signed(1, 9)),
  ),
  medium: oneOf(
    random => limit(random, fromCenter),
    random => limit(random, ofTwoSteps),
  ),
  hard: oneOf(
    random => limit(random, ofTwoSteps, -1, random.integer(5, 15)),
    random => limit(random, ofTwoSteps, 1, random.signed(2, 9)),
    random =>
      limit(random, fromCenter, random.integer(2, 4), random.signed(1, 9)),
    random =>
      limit(random, fromCenter, -random.integer(2, 3), random.integer(1, 12)),
  ),
};
