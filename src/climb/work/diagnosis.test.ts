import {check, solving, workOn, write} from '../../../test/working';
import {storyProblem} from '../../course/kit';
import {idealDrawing} from '../../drawing/drawings';
import {STANDARD_AXIS, STANDARD_GRID} from '../../drawing/grid';
import {t} from '../../i18n';
import {readHomework} from '../homework/read';
import {advance, startWork} from './advance';
import {explainMiss} from './diagnosis';

const sentenceFor = id => t(`mistakes.${id}`);

function homework(task, text) {
  const form = task === 'factor' ? 'factored' : 'simplified';
  return startWork(readHomework(text, {task, form}).problem, 'homework');
}

describe('an answer that no mistake explains', () => {
  test.each([
    ['solve', '2x + 3 = 11', '9', 'That makes the left side `21`, not `11`.'],
    ['solve', '16 = x + 9', '2', 'That makes the right side `11`, not `16`.'],
    [
      'solve',
      '7x = 4x + 15',
      '2',
      'That makes the left side `14` and the right side `23`.',
    ],
    [
      'solve',
      'x^2 = 7',
      '-2.65, 3',
      'Putting in `x = 3` makes the left side `9`, not `7`.',
    ],
    [
      'solve',
      'x + y = 10; x - y = 4',
      '(1, 1)',
      'In the first equation, that makes the left side `2`, not `10`.',
    ],
    [
      'solve',
      'x - 4 < 3',
      'x < 12',
      'What you wrote includes `x = 10`, but that number does not fit `x - 4 < 3`.',
    ],
    [
      'factor',
      'x^2 + 5x + 6',
      '(x + 1)(x + 6)',
      'Your factors multiply out to `x^2 + 7x + 6`. Which terms differ from the problem’s?',
    ],
    [
      'expand',
      '3(x + 4)',
      '3x + 11',
      'At `x = 2`, yours comes to `17`, but it should come to `18`.',
    ],
    [
      'simplify',
      'sqrt(12)',
      '5sqrt(3)',
      'Yours is about `8.7`, but the problem comes to about `3.5`.',
    ],
  ])('%s %s: %s', (task, text, typed, sentence) => {
    const work = check(homework(task, text), typed);
    expect(work.grade.mistake).toBeUndefined();
    expect(work.feedback).toEqual({kind: 'wrong', text: sentence});
  });

  test('is told nothing that happens to hold the right answer', () => {
    const work = check(homework('solve', 'x + 3 = 11'), '5');
    expect(work.feedback.text).toBe(t('tutor.otherwise.steps'));
  });
});

test('a rounded answer to an exact question is told so', () => {
  const work = check(homework('solve', '3x = 1'), '0.33');
  expect(work.feedback.text).toBe(t('tutor.notExact'));
});

test('a right answer is shown to check out', () => {
  expect(check(solving('2x + 3 = 11', '4'), 'x = 4').feedback).toEqual({
    kind: 'correct',
    text: 'It checks out: `2(4) + 3 = 11`.',
  });
});

test.each(['7', '9'])(
  'in a test, what is said of %s waits for the result',
  typed => {
    const {problem, grade, feedback} = check(
      solving('2x + 3 = 11', '4', {mode: 'test'}),
      typed,
    );
    expect(feedback.text).toBeUndefined();
    expect(explainMiss(problem, grade.response, grade.mistake)).toBe(
      check(solving('2x + 3 = 11', '4'), typed).feedback.text,
    );
  },
);

test.each([
  ['3x + 4 = 27', sentenceFor('partial-distribute')],
  ['3x = 39', sentenceFor('wrong-inverse')],
  [
    '3x = 6',
    'Your line holds at `x = 2`. In the line above, that makes the left side `18`, not `27`.',
  ],
])('the own line %s is diagnosed at no cost', (line, text) => {
  const work = write(solving('3(x + 4) = 27', '5'), line);
  expect(work.feedback).toEqual({kind: 'refused-line', text});
  expect(work.grade).toBeUndefined();
});

describe('a slip is followed through later work', () => {
  const stage = (start, task = 'solve') => ({start, task, form: 'simplified'});
  const story = (stages, ending, answer, form = 'simplified') =>
    workOn({
      title: 'A story',
      stages,
      ending: [{label: 'Finish', line: ending}],
      expected: {kind: 'typed', answer, form},
    });

  test('to a quantity other than the letter', () => {
    const work = story([stage('4x + 6 = 26')], '5 + 3 = 8', '8');
    expect(check(work, '11').grade.mistake).toBe('wrong-inverse');
  });

  test('to the root that a story keeps', () => {
    const work = story([stage('x(x + 3) = 40')], 'x = 5', '5');
    expect(check(work, '8').grade.mistake).toBe('root-sign');
  });

  test('to a whole number of boxes', () => {
    const work = story([stage('6x + 13 <= 60')], '7', '7');
    expect(check(work, '12').grade.mistake).toBe('wrong-inverse');
  });

  test('from a slope to its intercept', () => {
    const stages = [
      stage('(13 - (-3))/(3 - 1)', 'evaluate'),
      stage('13 = 8(3) + b'),
    ];
    const work = story(stages, 'y = 8x - 11', 'y = 8x - 11', 'slope-intercept');
    expect(check(work, 'y = 5x - 2').grade.mistake).toBe('subtract-negative');
  });
});

describe('a drawing is read as algebra', () => {
  function mistakeIn(stage, board, right, drawn) {
    const expected = {kind: 'drawn', board, targets: [right]};
    const drawing = idealDrawing({...expected, targets: [drawn]});
    const work = workOn({
      title: 'Graph it',
      stages: [{...stage, task: 'solve'}],
      expected,
    });
    return advance(work, {type: 'check', response: {kind: 'drawn', drawing}})
      .grade.mistake;
  }

  test('on a number line', () => {
    const above = at => ({
      kind: 'intervals',
      intervals: [{from: {at, isClosed: false}}],
    });
    const board = {kind: 'number-line', axis: STANDARD_AXIS};
    const stage = {start: 'x + 1 > 3', form: 'simplified'};
    expect(mistakeIn(stage, board, above(2), above(4))).toBe('wrong-inverse');
  });

  test('on a grid', () => {
    const from = y => ({
      kind: 'line',
      through: [
        [0, y],
        [3, y - 3],
      ],
    });
    const board = {kind: 'graph', grid: STANDARD_GRID, plots: []};
    const stage = {start: 'y + 2 = -x', form: 'solved-for', unknown: 'y'};
    expect(mistakeIn(stage, board, from(-2), from(2))).toBe('wrong-inverse');
  });
});

test('a factoring story is not blamed on the quadratic formula', () => {
  const story = storyProblem({
    text: 'A floor of 55 square feet is `x` by `x + 6` feet. How wide is it?',
    model: 'x(x + 6) = 55',
    modelWords: {},
    ending: [{label: 'A width is positive', line: 'x = 5'}],
    answer: '5',
    slips: [],
  });
  const mistakeBy = skill => check(workOn(story, {skill}), '2').grade.mistake;
  expect(mistakeBy('quadratic-models')).toBe('short-fraction-bar');
  expect(mistakeBy('factoring-word-problems')).toBeUndefined();
});
