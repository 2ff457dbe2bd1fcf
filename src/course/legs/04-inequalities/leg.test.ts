import {holdsAt} from '../../../../test/course/holdsAt';
import {numbersIn} from '../../../../test/course/shown';
import {testLeg} from '../../../../test/course/testLeg';

function isShaded({from, to}, value) {
  const isPastStart =
    !from || value > from.at || (from.isClosed && value === from.at);
  const isBeforeEnd = !to || value < to.at || (to.isClosed && value === to.at);
  return isPastStart && isBeforeEnd;
}

/** Tries each endpoint, a number on either side, and both ends of the axis. */
function shadesWhatIsTrue({math, letters: [letter], expected}) {
  const [{intervals}] = expected.targets;
  const {min, max} = expected.board.axis;
  const nearEnds = intervals
    .flatMap(interval => Object.values(interval))
    .flatMap(({at}) => [at - 0.25, at, at + 0.25]);
  for (const value of [min, ...nearEnds, max]) {
    expect(intervals.some(interval => isShaded(interval, value))).toBe(
      holdsAt(math, {[letter]: value}),
    );
  }
}

const LIMIT_WORDS = [
  [/at least/, '>='],
  [/at most|no more than|You have \$\d+\. What/, '<='],
  [/higher than|break the record/, '>'],
  [/below/, '<'],
];

function fitsItsStory({text, stages: [{start}], expected}) {
  const [, sign] = LIMIT_WORDS.find(([phrase]) => phrase.test(text));
  expect(start).toContain(` ${sign} `);
  expect(start.includes(' - ')).toBe(/keep|cools/.test(text));
  expect(numbersIn(start).sort()).toEqual(numbersIn(text).sort());

  const [boundary] = numbersIn(expected.answer);
  const trials = [boundary - 1, boundary, boundary + 1];
  const truths = claim => trials.map(x => holdsAt(claim, {x}));
  if (text.includes('greatest'))
    expect(truths(start)).toEqual([true, true, false]);
  else if (text.includes('the least'))
    expect(truths(start)).toEqual([false, true, true]);
  else expect(truths(start)).toEqual(truths(expected.answer));
}

testLeg(4, {
  'graph-inequalities': shadesWhatIsTrue,
  'inequality-word-problems': fitsItsStory,
  'compound-inequalities': shadesWhatIsTrue,
});
