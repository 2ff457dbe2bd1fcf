import type {Notation} from '../../../../algebra/syntax/tree';
import type {Plot, Point} from '../../../../drawing/figure';
import {endsOf} from '../../../../drawing/geometry';
import {pointsAsMath} from '../../../../drawing/numbers';
import {inOrderOnce} from '../../../../utils/lists';
import {fill, graphOf, integersFrom, oneOf, pairOf} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import type {Expected, LikelyMistake} from '../../../problem';
import {linearRule} from '../functionRules';
import {manyToOne, oneToOne} from '../relations';
import words from './words.json';

const DOMAIN = {names: words.domain, read: ([x]: Point) => x};
const RANGE = {names: words.range, read: ([, y]: Point) => y};

type Side = typeof DOMAIN;

const QUESTIONS = [
  {asked: DOMAIN, other: RANGE},
  {asked: RANGE, other: DOMAIN},
];
const COORDINATES = integersFrom(-5, 5);
const SIGNS = ['<', '<='];

const expectSet = (answer: Notation): Expected => ({
  kind: 'typed',
  answer,
  form: 'simplified',
});

/** The same interval with its ends included in every other way. */
function endpointSlips(interval: Notation): LikelyMistake[] {
  const [low, letter, high] = interval.split(/<=?/);
  return SIGNS.flatMap(left =>
    SIGNS.map(right => [low, left, letter, right, high].join('')),
  )
    .filter(answer => answer !== interval)
    .map(answer => ({id: 'endpoint-type', answer}));
}

const fromPairs: Draw = random => {
  const {asked, other} = random.pick(QUESTIONS);
  const pairs = random.chance(0.5)
    ? manyToOne(random, 4, COORDINATES)
    : oneToOne(random, random.integer(3, 4), COORDINATES);
  const listOf = ({read}: Side) => inOrderOnce(pairs.map(read)).join(', ');
  const answer = listOf(asked);
  const isMapping = random.chance(0.4);
  const values = {
    ...asked.names,
    answer,
    pairs: pointsAsMath(pairs),
    sample: pairOf(random.pick(pairs)),
  };
  return {
    title: asked.names.title,
    ...fill(words.list, values),
    figure: isMapping
      ? {kind: 'mapping', pairs}
      : graphOf([{kind: 'dots', points: pairs}]),
    hints: fill(isMapping ? words.mappingHints : words.dotHints, values),
    expected: expectSet(answer),
    mistakes: [{id: 'input-output-swap', answer: listOf(other)}],
  };
};

const fromGraph: Draw = random => {
  const {asked, other} = random.pick(QUESTIONS);
  const corners = oneToOne(random, random.integer(3, 4), COORDINATES);
  const ends = endsOf(corners);
  if (ends[1][0] - ends[0][0] < 5) return undefined;
  const openEnd = random.chance(0.5) ? random.pick(ends) : undefined;
  const signAt = (point: Point) => (point === openEnd ? '<' : '<=');
  const extremesOf = ({read}: Side) =>
    endsOf([...corners].sort((a, b) => read(a) - read(b)));
  const intervalOf = (side: Side, {letter} = side.names) => {
    const [low, high] = extremesOf(side);
    return `${side.read(low)} ${signAt(low)} ${letter} ${signAt(high)} ${side.read(high)}`;
  };

  const answer = intervalOf(asked);
  const [from, to] = extremesOf(asked);
  const dots = ends.map((end): Plot => ({
    kind: 'dots',
    points: [end],
    isOpen: end === openEnd,
  }));
  return {
    title: asked.names.title,
    ...fill(words.graph, {
      ...asked.names,
      answer,
      from: pairOf(from),
      to: pairOf(to),
    }),
    figure: graphOf([{kind: 'path', points: corners}, ...dots]),
    expected: expectSet(answer),
    mistakes: [
      {id: 'input-output-swap', answer: intervalOf(other)},
      {id: 'input-output-swap', answer: intervalOf(other, asked.names)},
      ...endpointSlips(answer),
    ],
  };
};

/** The story runs until its output reaches some amount. */
const domainOfStory: Draw = random => {
  const {rates, ends, text} = random.pick(words.until.stories);
  const rate = random.pick(rates);
  const end = random.pick(ends);
  const last = random.integer(5, 12);
  const start = end - rate * last;
  if (start <= 0) return undefined;
  const rule = linearRule(rate, start).written;
  const answer = `0 <= x <= ${last}`;
  const {hints, ending} = words.until;
  return {
    title: words.domain.title,
    text: fill(words.askDomain, {story: fill(text, {end})}),
    math: `f{x} = ${rule}`,
    ...fill({hints, ending}, {rule, end, last, answer}),
    expected: expectSet(answer),
    mistakes: [
      {id: 'context-ignored', answer: `x <= ${last}`},
      {id: 'context-ignored', answer: '0 <= x'},
      {id: 'context-ignored', answer: 'all real numbers'},
      {
        id: 'input-output-swap',
        answer: inOrderOnce([start, end]).join(' <= x <= '),
      },
      ...endpointSlips(answer),
    ],
  };
};

/** The story runs for a stated time. */
const rangeOfStory: Draw = random => {
  const {rates, starts, text} = random.pick(words.lasting.stories);
  const start = random.pick(starts);
  const rule = linearRule(random.pick(rates), start);
  const last = random.integer(4, 10);
  const end = rule.at(last);
  const answer = inOrderOnce([start, end]).join(' <= y <= ');
  const atEnd = rule.written.replace('x', `(${last})`);
  const {hints, ending} = words.lasting;
  return {
    title: words.range.title,
    text: fill(words.askRange, {story: fill(text, {last})}),
    math: `y = ${rule.written}`,
    ...fill({hints, ending}, {start, end, last, atEnd, answer}),
    expected: expectSet(answer),
    mistakes: [
      {id: 'context-ignored', answer: `0 <= y <= ${Math.max(start, end)}`},
      {id: 'input-output-swap', answer: `0 <= y <= ${last}`},
      {id: 'input-output-swap', answer: `0 <= x <= ${last}`},
      ...endpointSlips(answer),
    ],
  };
};

export const domainAndRange: SkillGenerator = {
  easy: fromPairs,
  medium: fromGraph,
  hard: oneOf(domainOfStory, domainOfStory, rangeOfStory),
};
