import Fraction from 'fraction.js';
import {mirror} from '../../../../algebra/syntax/relations';
import type {RelationSign} from '../../../../algebra/syntax/tree';
import {isInteger} from '../../../../algebra/value/rational';
import {
  fill,
  math,
  meansGreater,
  numeral,
  oneOf,
  signAfterScaling,
  storyProblem,
  withOtherEndpoint,
} from '../../../kit';
import type {Draw, Random, SkillGenerator} from '../../../kit';
import words from './words.json';

/** start + rate · x, held against a limit. */
interface Limit {
  start: number;
  rate: number;
  sign: RelationSign;
  limit: number;
}

interface Story {
  text: string;
  starts: number[];
  rates: number[];
  counts: number[];
}

const GOAL = {task: 'solve', form: 'simplified', unknown: 'x'} as const;

const boundaryOf = ({start, rate, limit}: Limit) =>
  new Fraction(limit - start, rate);

function modelAndAnswer(facts: Limit) {
  const {start, rate, sign, limit} = facts;
  return {
    model: math`${start} + ${rate}x ${sign} ${limit}`,
    answer: math`x ${signAfterScaling(sign, rate)} ${boundaryOf(facts)}`,
  };
}

function shapeOf({start, rate}: Limit): keyof typeof words.models {
  if (start === 0) return 'product';
  if (rate === 1) return 'sum';
  return rate > 0 ? 'rising' : 'falling';
}

function misreadings(facts: Limit) {
  const {start, rate, sign} = facts;
  const wrongSigns = [
    mirror(sign),
    withOtherEndpoint(sign),
    mirror(withOtherEndpoint(sign)),
  ].map(other => ({
    id: 'limit-words' as const,
    ...modelAndAnswer({...facts, sign: other}),
  }));
  if (shapeOf(facts) !== 'rising') return wrongSigns;
  const swapped = modelAndAnswer({...facts, start: rate, rate: start});
  return [...wrongSigns, {id: 'rate-start-swap' as const, ...swapped}];
}

function drawLimit(random: Random, story: Story, sign: RelationSign): Limit {
  const start = random.pick(story.starts);
  const rate = random.pick(story.rates);
  return {start, rate, sign, limit: start + rate * random.pick(story.counts)};
}

function tell({text}: Story, facts: Limit) {
  const values = {...facts, rate: Math.abs(facts.rate)};
  return {
    text: fill(text, values),
    modelWords: fill(words.models[shapeOf(facts)], values),
    goal: GOAL,
    slips: misreadings(facts),
    ...modelAndAnswer(facts),
  };
}

/** No amount in these stories is negative, and an answer may say so. */
function startingFromZero(facts: Limit) {
  if (meansGreater(signAfterScaling(facts.sign, facts.rate))) return undefined;
  const {answer} = modelAndAnswer(facts);
  return [`0 <= ${answer}`, `0 < ${answer}`];
}

/** The answer is the solved inequality. */
function range(stories: Story[], sign: RelationSign): Draw[] {
  return stories.map(story => random => {
    const facts = drawLimit(random, story, sign);
    return storyProblem({
      ...tell(story, facts),
      title: words.titles.range,
      alsoRight: startingFromZero(facts),
    });
  });
}

/** The limit falls between two whole numbers, and the story decides on one. */
function wholeCount(stories: Story[], sign: RelationSign): Draw[] {
  return stories.map(story => random => {
    const exact = drawLimit(random, story, sign);
    const facts = {...exact, limit: 5 * Math.ceil(exact.limit / 5)};
    const boundary = boundaryOf(facts);
    if (isInteger(boundary)) return undefined;

    const isFewest = meansGreater(signAfterScaling(sign, facts.rate));
    const count = isFewest ? boundary.ceil() : boundary.floor();
    const impossible = [
      isFewest ? boundary.floor() : boundary.ceil(),
      boundary,
      boundary.round(1),
      boundary.round(2),
    ].map(value => ({id: 'context-ignored' as const, answer: numeral(value)}));
    const told = tell(story, facts);
    const division = `${boundary.n} ÷ ${boundary.d}`;
    return storyProblem({
      ...told,
      ...fill(isFewest ? words.fewest : words.most, {
        boundary,
        division,
        count,
      }),
      title: words.titles.wholeCount,
      answer: numeral(count),
      slips: [...impossible, ...told.slips],
    });
  });
}

const {oneStep, twoStep, counting} = words;

export const inequalityWordProblems: SkillGenerator = {
  easy: oneOf(
    ...range(oneStep.atMost, '<='),
    ...range(oneStep.atLeast, '>='),
    ...range(oneStep.above, '>'),
  ),
  medium: oneOf(
    ...range(twoStep.atMost, '<='),
    ...range(twoStep.atLeast, '>='),
    ...range(twoStep.above, '>'),
    ...range(twoStep.below, '<'),
  ),
  hard: oneOf(
    ...wholeCount(counting.atMost, '<='),
    ...wholeCount(counting.atLeast, '>='),
  ),
};
