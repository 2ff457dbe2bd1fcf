import type {Axis} from '../../../../drawing/figure';
import {
  HALF_STEP_AXIS,
  isOnAxis,
  WHOLE_STEP_AXIS,
} from '../../../../drawing/grid';
import type {MistakeId} from '../../../../algebra/mistakes/ids';
import {fill, oneOf} from '../../../kit';
import type {Draw, Sketch, SkillGenerator} from '../../../kit';
import {
  absoluteValue,
  distanceBetween,
  negatedFraction,
  negatedInteger,
  negativeDecimal,
  oppositeOfNegative,
  type DrawMark,
} from './marks';
import words from './words.json';

const AXIS_IN_TWOS: Axis = {min: -8, max: 8, step: 2};

interface Slip {
  id: MistakeId;
  values: number[];
}

function marking(
  axis: Axis,
  values: number[],
  slips: Slip[] = [],
): Pick<Sketch, 'expected' | 'mistakes'> {
  const countingTicks: Slip = {
    id: 'scale-misread',
    values: values.map(value => value * axis.step),
  };
  const possible = (axis.step === 1 ? slips : [...slips, countingTicks]).filter(
    slip => slip.values.every(value => isOnAxis(axis, value)),
  );
  return {
    expected: {
      kind: 'drawn',
      board: {kind: 'number-line', axis},
      targets: [{kind: 'marks', values}],
    },
    mistakes: possible.map(slip => ({
      id: slip.id,
      targets: [{kind: 'marks', values: slip.values}],
    })),
  };
}

const sideOf = (value: number) => (value < 0 ? words.left : words.right);

/** −3 and its opposite */
const withItsOpposite: Draw = random => {
  const value = random.signed(1, 6);
  const values = {value, opposite: -value, side: sideOf(value)};
  return {
    title: words.title,
    ...fill(words.withItsOpposite, values),
    ...marking(WHOLE_STEP_AXIS, [value, -value]),
  };
};

/** The opposites of 2 and of −5 */
const twoOpposites: Draw = random => {
  const first = random.signed(1, 6);
  const second = -Math.sign(first) * random.integer(1, 6);
  if (first === -second) return undefined;
  const values = {
    first,
    second,
    side: sideOf(first),
    firstOpposite: -first,
    secondOpposite: -second,
  };
  return {
    title: words.title,
    ...fill(words.twoOpposites, values),
    ...marking(
      WHOLE_STEP_AXIS,
      [-first, -second],
      [{id: 'negative-order', values: [first, second]}],
    ),
  };
};

/** Two numbers, each to be worked out before it is marked. */
function twoMarks(axis: Axis, firsts: DrawMark[], seconds: DrawMark[]): Draw {
  return random => {
    const one = random.pick(firsts)(random);
    const other = random.pick(seconds)(random);
    if (Math.abs(one.value) === Math.abs(other.value)) return undefined;
    const [first, second] = random.chance(0.5) ? [one, other] : [other, one];
    const slips = [
      {id: first.slip.id, values: [first.slip.value, second.value]},
      {id: second.slip.id, values: [first.value, second.slip.value]},
    ];
    return {
      title: words.markBoth,
      math: `${first.shown}, ${second.shown}`,
      ...marking(axis, [first.value, second.value], slips),
      hints: {
        aim: axis.step === 1 ? words.aim : words.aimInTwos,
        advice: first.advice,
        next: second.advice,
      },
      ending: [first.step, second.step],
    };
  };
}

const decimalAndBars = twoMarks(
  HALF_STEP_AXIS,
  [negativeDecimal],
  [absoluteValue, absoluteValue, oppositeOfNegative],
);

export const numberLinePoints: SkillGenerator = {
  easy: oneOf(withItsOpposite, twoOpposites),
  medium: decimalAndBars,
  hard: oneOf(
    twoMarks(HALF_STEP_AXIS, [negatedFraction], [distanceBetween]),
    twoMarks(
      AXIS_IN_TWOS,
      [negatedInteger],
      [distanceBetween, oppositeOfNegative],
    ),
  ),
};
