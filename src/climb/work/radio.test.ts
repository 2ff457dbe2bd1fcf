import {followRadio} from '../../../test/followRadio';
import {hint, linesOf, move, solving, workOn} from '../../../test/working';
import {exercise} from '../../course/kit';
import {offersFor} from './offers';
import {hintsFor} from './radio';

test('with one step left, the third hint shows the work undone', () => {
  const hints = hintsFor(solving('x + 9 = 14', '5'));
  expect(hints[2].line).toBe('x + 9 - 9 = 14 - 9');
  expect(JSON.stringify(hints)).not.toContain('5');
});

test('the move is named before its line is shown', () => {
  const [, advice, next] = hintsFor(solving('3 - 2x = 6', '-3/2'));
  expect(advice.text).toMatch(/subtract(ing)? `3` from both sides/i);
  expect(next.line).toBe('-2x = 3');
});

test('hints start over from wherever a move has led', () => {
  const work = move(hint(hint(solving('2x + 3 = 11', '4'))), 'Add `3`');
  expect(work).toMatchObject({hintLevel: 0, hintsUsed: 2});
  expect(hintsFor(work)[1].text).toContain('`6`');
});

test.each([
  [
    'solve',
    'solved-for',
    'd = rt',
    't = d/r',
    /^(t = ▢\/▢|▢\/▢ = t|d\/r = rt\/r)$/,
  ],
  [
    'factor',
    'factored',
    'x^2 + 8x + 15',
    '(x + 3)(x + 5)',
    /^\(x \+ ▢\)\(x \+ ▢\)$/,
  ],
  ['simplify', 'simplified', '4x + 3x', '7x', /^\(4 \+ 3\)x$/],
  ['solve', 'lowest-terms', '2(3t + 1) = 6t - 5', 'no solution', /^2 = -5$/],
])('%s (%s) %s ends under a veil', (task, form, start, answer, veiled) => {
  const unknown = task === 'solve' ? 't' : undefined;
  const work = workOn(exercise({task, form, unknown, start, answer}));
  expect(linesOf(followRadio(work).at(-1)).at(-1)).toMatch(veiled);
});

test('a root that a story asks for is not shown beside the other one', () => {
  const width = solving('x^2 + 3x = 40', '5', {
    skill: 'factoring-word-problems',
  });
  const last = followRadio(width).at(-1);
  expect(last.steps.at(-1).line).toContain('x = 5');
  expect(linesOf(last).join()).not.toContain('x = 5');
});

test('a last sum offers no move, and Radio leaves its result blank', () => {
  const sketch = {
    task: 'evaluate',
    form: 'lowest-terms',
    start: '3 + 4 × 5',
    answer: '23',
  };
  const work = move(
    workOn(exercise(sketch), {skill: 'order-of-operations'}),
    '4 × 5',
  );
  expect(offersFor(work)).toEqual([]);
  expect(hintsFor(work)[2].line).toBe('3 + 20 = ▢');
});

test('on a line with no letter left, Radio helps to read it and does not tell', () => {
  const [always, never] = [
    solving('2(x - 4) = 2x - 8', 'all real numbers'),
    solving('2(x - 4) = 2x - 9', 'no solution'),
  ].map(work => hintsFor(followRadio(work).at(-1))[2]);
  expect(always).toEqual({text: expect.stringContaining('always true')});
  expect(never).toEqual(always);
});

test('a value that a system has already given stays in view', () => {
  const start = 'y = x^2 - x + 1; x = 2';
  const work = workOn(
    exercise({task: 'solve', form: 'simplified', start, answer: '(2, 3)'}),
  );
  expect(linesOf(followRadio(work).at(-1)).at(-1)).toBe('y = ▢; x = 2');
});

test('a pattern that is set up is to be finished, not worked back out', () => {
  const work = workOn(
    exercise({
      task: 'factor',
      form: 'factored',
      start: 'x^2 - 49',
      answer: '(x - 7)(x + 7)',
    }),
  );
  expect(hintsFor(followRadio(work).at(-1))[1].text).toContain('factors');
});
