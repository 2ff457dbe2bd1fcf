import {mirror} from '../../../../algebra/syntax/relations';
import type {Notation} from '../../../../algebra/syntax/tree';
import {WHOLE_STEP_AXIS} from '../../../../drawing/grid';
import type {Target} from '../../../../drawing/types';
import {fill, math, withOtherEndpoint} from '../../../kit';
import type {Sketch} from '../../../kit';
import type {LikelyMistake} from '../../../problem';
import {
  circleOf,
  onNumberLine,
  rayOf,
  shading,
  type Bound,
} from '../numberLine';
import words from './words.json';

/** A solved compound inequality: a segment for "and", two rays for "or". */
export interface Compound {
  joiner: 'and' | 'or';
  low: Bound;
  high: Bound;
}

export const turned = ({sign, at}: Bound): Bound => ({sign: mirror(sign), at});

const recircled = ({sign, at}: Bound): Bound => ({
  sign: withOtherEndpoint(sign),
  at,
});

function graphOf({joiner, low, high}: Compound): Target[] {
  return joiner === 'and'
    ? shading({...rayOf(low), ...rayOf(high)})
    : shading(rayOf(low), rayOf(high));
}

/** The same circles, with the shading on their other sides. */
export function insideOut({joiner, low, high}: Compound): Target[] {
  return graphOf({
    joiner: joiner === 'and' ? 'or' : 'and',
    low: turned(low),
    high: turned(high),
  });
}

function wrongCircles(compound: Compound): LikelyMistake[] {
  const low = recircled(compound.low);
  const high = recircled(compound.high);
  return [{low}, {high}, {low, high}].map(change => ({
    id: 'endpoint-type',
    targets: graphOf({...compound, ...change}),
  }));
}

/** What the compound inequality says of a letter, or of a number. */
export function claimOf(
  {joiner, low, high}: Compound,
  subject: string | number,
): Notation {
  return joiner === 'and'
    ? math`${low.at} ${mirror(low.sign)} ${subject} ${high.sign} ${high.at}`
    : math`${subject} ${low.sign} ${low.at} or ${subject} ${high.sign} ${high.at}`;
}

export function graphCompound(
  compound: Compound,
  shown: Notation,
  slips: LikelyMistake[] = [],
): Sketch {
  const {joiner, low, high} = compound;
  const between = Math.floor((low.at + high.at) / 2);
  return {
    title: words.titles.graph,
    math: shown,
    expected: onNumberLine(WHOLE_STEP_AXIS, graphOf(compound)),
    hints: {
      aim: words[joiner].aim,
      ...fill(words.hints, {between, trial: claimOf(compound, between)}),
    },
    ending: [
      ...[low, high].map(bound =>
        fill(words.circle[circleOf(bound)], {at: bound.at}),
      ),
      words[joiner].shade,
    ],
    mistakes: [
      ...slips,
      {id: 'and-or-swap', targets: insideOut(compound)},
      ...wrongCircles(compound),
    ],
  };
}
