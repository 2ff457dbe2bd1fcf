import Fraction from 'fraction.js';
import {mirror} from '../../../../algebra/syntax/relations';
import type {Notation} from '../../../../algebra/syntax/tree';
import type {Axis} from '../../../../drawing/figure';
import {HALF_STEP_AXIS, WHOLE_STEP_AXIS} from '../../../../drawing/grid';
import {
  fill,
  meansGreater,
  numeral,
  oneOf,
  pickSign,
  pickUnknown,
  withOtherEndpoint,
} from '../../../kit';
import type {Amount, Random, Sketch, SkillGenerator} from '../../../kit';
import {circleOf, onNumberLine, rayOf, shading} from '../numberLine';
import words from './words.json';

/** Leaves at least two ticks for the ray, whichever way it runs. */
function axisAround(at: number): Axis {
  const {min, max, step} = Number.isInteger(at)
    ? WHOLE_STEP_AXIS
    : HALF_STEP_AXIS;
  const shift = Math.abs(at) > max - 2 ? Math.sign(at) * max : 0;
  return {min: min + shift, max: max + shift, step};
}

function graphRay(
  random: Random,
  amount: Amount,
  letterSide: 'left' | 'right',
): Sketch {
  const x = pickUnknown(random);
  const sign = pickSign(random);
  const at = amount.valueOf();
  const boundary = numeral(amount);
  const claim = (subject: Notation) =>
    letterSide === 'left'
      ? `${subject} ${sign} ${boundary}`
      : `${boundary} ${mirror(sign)} ${subject}`;
  const {title, hints, swap, circle, shade} = fill(words, {
    boundary,
    inequality: claim(x),
    atBoundary: claim(boundary),
    trial: claim(at === 0 ? '1' : '0'),
    swapped: `${x} ${sign} ${boundary}`,
  });
  return {
    title,
    math: claim(x),
    expected: onNumberLine(axisAround(at), shading(rayOf({sign, at}))),
    hints,
    ending: [
      ...(letterSide === 'right' ? [swap] : []),
      circle[circleOf({sign, at})],
      meansGreater(sign) ? shade.right : shade.left,
    ],
    mistakes: [
      {
        id: 'endpoint-type',
        targets: shading(rayOf({sign: withOtherEndpoint(sign), at})),
      },
      {id: 'wrong-side', targets: shading(rayOf({sign: mirror(sign), at}))},
    ],
  };
}

const oddHalves = (random: Random) => 2 * random.integer(-6, 5) + 1;

export const graphInequalities: SkillGenerator = {
  easy: random => graphRay(random, random.integer(1, 10), 'left'),
  medium: random => graphRay(random, random.integer(-10, 0), 'left'),
  hard: oneOf(
    random => graphRay(random, oddHalves(random) / 2, 'right'),
    random => graphRay(random, new Fraction(oddHalves(random), 2), 'right'),
    random => graphRay(random, random.signed(1, 9), 'right'),
  ),
};
