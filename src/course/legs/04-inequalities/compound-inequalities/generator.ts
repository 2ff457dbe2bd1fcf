import type {Notation} from '../../../../algebra/syntax/tree';
import type {Target} from '../../../../drawing/types';
import {math, oneOf, signAfterScaling} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import {rayOf, shading, type Bound} from '../numberLine';
import {
  claimOf,
  graphCompound,
  insideOut,
  turned,
  type Compound,
} from './graphs';
import words from './words.json';

function drawCompound(random: Random, joiner: Compound['joiner']): Compound {
  const at = random.integer(-4, 2);
  const low: Bound = {at, sign: random.pick(['>', '>='])};
  const high: Bound = {
    at: random.integer(at + 2, 4),
    sign: random.pick(['<', '<=']),
  };
  return joiner === 'and'
    ? {joiner, low, high}
    : {joiner, low: turned(low), high: turned(high)};
}

function linear(a: number, b: number): Notation {
  return a < 0 && b > 0 ? math`${b} + ${a}x` : math`${a}x + ${b}`;
}

/** What a bound on x says of ax + b. */
function partOf({sign, at}: Bound, a: number, b: number): Notation {
  return math`${linear(a, b)} ${signAfterScaling(sign, a)} ${a * at + b}`;
}

/** What a segment says of ax + b, with the smaller number first. */
function chainOf({low, high}: Compound, a: number, b: number): Notation {
  const moved = ({sign, at}: Bound) => ({
    sign: signAfterScaling(sign, a),
    at: a * at + b,
  });
  const [first, last] = a > 0 ? [low, high] : [high, low];
  return claimOf(
    {joiner: 'and', low: moved(first), high: moved(last)},
    linear(a, b),
  );
}

function solveThenGraph(
  compound: Compound,
  start: Notation,
  unflipped?: Target[],
): Sketch {
  return {
    ...graphCompound(
      compound,
      start,
      unflipped && [{id: 'no-flip', targets: unflipped}],
    ),
    title: words.titles.solve,
    stages: [{start, task: 'solve', form: 'simplified', unknown: 'x'}],
  };
}

/** −2 < x ≤ 3, or x < −1 or x ≥ 2 */
const alreadySolved: Draw = random => {
  const compound = drawCompound(random, random.pick(['and', 'or']));
  return graphCompound(compound, claimOf(compound, 'x'));
};

/** x + 1 < −2 or 2x ≥ 4 */
const oneStepEach: Draw = random => {
  const compound = drawCompound(random, random.pick(['and', 'or', 'or']));
  const shifted = (bound: Bound) => partOf(bound, 1, random.signed(1, 7));
  const scaled = (bound: Bound) => partOf(bound, random.integer(2, 6), 0);
  const [first, second] = random.chance(0.5)
    ? [shifted, scaled]
    : [scaled, shifted];
  const {joiner, low, high} = compound;
  return solveThenGraph(compound, `${first(low)} ${joiner} ${second(high)}`);
};

/** 1 ≤ x + 4 < 7, or −6 < 3x < 9 */
const oneStepChain: Draw = random => {
  const compound = drawCompound(random, 'and');
  const start = random.chance(0.5)
    ? chainOf(compound, 1, random.signed(1, 7))
    : chainOf(compound, random.integer(2, 6), 0);
  return solveThenGraph(compound, start);
};

/** −5 ≤ 1 − 2x < 7 */
const twoStepChain: Draw = random => {
  const compound = drawCompound(random, 'and');
  const a = random.pick([-4, -3, -2, -2, -1, 2, 3]);
  const start = chainOf(compound, a, random.signed(1, 7));
  return solveThenGraph(
    compound,
    start,
    a < 0 ? insideOut(compound) : undefined,
  );
};

/** 3 − 2x > 7 or 3x − 1 ≥ 5, where one part flips. */
const twoStepsEach: Draw = random => {
  const compound = drawCompound(random, 'or');
  const bounds = [compound.low, compound.high];
  const flipping = random.pick(bounds);
  const parts = bounds.map(bound =>
    bound === flipping
      ? partOf(bound, -random.integer(1, 3), random.integer(1, 6))
      : partOf(bound, random.integer(2, 3), random.signed(1, 5)),
  );
  // Without the flip both rays run one way, and this one covers the other.
  return solveThenGraph(
    compound,
    parts.join(' or '),
    shading(rayOf(turned(flipping))),
  );
};

export const compoundInequalities: SkillGenerator = {
  easy: alreadySolved,
  medium: oneOf(oneStepEach, oneStepEach, oneStepChain),
  hard: oneOf(twoStepChain, twoStepsEach),
};
