import {math, oneOf, solveFor} from '../../../kit';
import type {Draw, Sketch, SkillGenerator} from '../../../kit';
import {
  fromCenter,
  fromZero,
  ofMultiple,
  ofTwoSteps,
  withFraction,
  type Distance,
} from '../distances';

function equate(
  {unknown, bars, size, low, high}: Distance,
  factor = 1,
  added = 0,
): Sketch {
  const start = math`${factor}${bars} + ${added} = ${factor * size + added}`;
  return solveFor(unknown, start, `${low}, ${high}`);
}

/** 3|2x + 1| − 4 = 17 */
const buriedBars: Draw = random => {
  const distance = random.pick([ofTwoSteps, ofTwoSteps, withFraction])(random);
  return equate(distance, random.integer(2, 3), random.signed(1, 9));
};

/** −2|x − 1| + 3 = −7, which only looks as if it had no solution. */
const negativeOutside: Draw = random =>
  equate(fromCenter(random), -random.integer(2, 4), random.signed(1, 9));

/** 2|x − 1| + 9 = 3 */
const negativeDistance: Draw = random => {
  const {unknown, bars, size} = fromCenter(random);
  const factor = random.integer(1, 3);
  const total = random.integer(1, 9);
  const start = math`${factor}${bars} + ${total + factor * size} = ${total}`;
  return solveFor(unknown, start, 'no solution');
};

export const absoluteValueEquations: SkillGenerator = {
  easy: oneOf(
    random => equate(fromZero(random)),
    random => equate(ofMultiple(random)),
    random => equate(fromZero(random), 1, random.signed(1, 9)),
  ),
  medium: oneOf(
    random => equate(fromCenter(random)),
    random => equate(ofTwoSteps(random)),
    random => equate(fromCenter(random), 1, random.signed(1, 9)),
  ),
  hard: oneOf(
    buriedBars,
    buriedBars,
    buriedBars,
    negativeOutside,
    negativeDistance,
  ),
};
