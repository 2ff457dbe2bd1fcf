import {movesOffered} from '../../../../test/movesOffered';
import {say} from '../../../i18n';
import {applyMove, describeMove, nextStep, solve} from '../../solver';
import {parse} from '../../syntax/parse';
import {print} from '../../syntax/print';
import {MOVE_IDS} from '../ids';

const BALANCE = ['add-both', 'subtract-both', 'multiply-both', 'divide-both'];

const goalWith = more => ({
  task: 'solve',
  form: 'simplified',
  givens: [],
  moves: MOVE_IDS,
  ...more,
});

const teaching = (...ids) => ({moves: [...BALANCE, ...ids]});

function answerTo(text, more) {
  const solution = solve(parse(text), goalWith(more));
  return solution.kind === 'solved' ? print(solution.answer) : 'declined';
}

const linesOf = (text, more) =>
  solve(parse(text), goalWith(more)).steps.map(step => print(step.result));

function refusalOf(text, {operand, ...move}) {
  const made = {target: [], operand: operand && parse(operand), ...move};
  return applyMove(parse(text), made, goalWith()).reason?.key;
}

describe('answers', () => {
  test.each([
    ['16 = x + 9', 'x = 7'],
    ['0.4x - 1.5 = 0.1x + 0.3', 'x = 6'],
    ['6/x = 3/4', 'x = 8'],
    ['2(3x + 1) = 6x - 5', 'no solution'],
    ['2(x + 1) = 2x + 2', 'all real numbers'],
    ['3 > x + 1', 'x < 2'],
    ['x < 2 or x + 1 < 5', 'x < 4'],
    ['2x > 2 and x <= 5', '1 < x <= 5'],
    ['5 < x + 1 < 2', 'no solution'],
    ['|x + 2| >= 5', 'x <= -7 or x >= 3'],
    ['|x| + 3 = 1', 'no solution'],
    ['|x - 1| >= 0', 'all real numbers'],
    ['|x - 2| <= 0', 'x = 2'],
    ['|x + 2| = |x - 2|', 'x = 0'],
    ['|x - 1| = 2x + 3', 'x = -2/3'],
    ['2x + y = 3; 4x + 2y = 6', 'infinitely many solutions'],
    ['x - x = 0; y + 1 = y', 'no solution'],
    ['y = x^2; y = x + 2', '(-1, 1), (2, 4)'],
    ['2x^2 + 2x - 3 = 0', 'x = (-1 ± sqrt(7))/2'],
    ['x^2 - x + 5 = 0', 'no solution'],
    ['x(x + 3)/2 = 20', 'x = 5 or x = -8'],
    ['x^3 = 8', 'x = 2'],
    ['2(1/x + 1) = 6', 'x = 1/2'],
    ['2 <= |x| < 5', '-5 < x <= -2 or 2 <= x < 5'],
    ['-1 < |x| < 5', '-5 < x < 5'],
    ['|x| > 1 and x < 4', 'x < -1 or 1 < x < 4'],
    ['x^2 < 4', '-2 < x < 2'],
    ['x - x^2 <= -12', 'x <= -3 or x >= 4'],
    ['x^2 + x + 3 > 0', 'all real numbers'],
  ])('%s comes to %s', (text, answer) => {
    expect(answerTo(text)).toBe(answer);
  });

  test.each([
    ['P = 2a + 2b', 'solved-for', 'b', 'b = (P - 2a)/2'],
    ['A = P + Prt', 'solved-for', 'P', 'P = A/(1 + rt)'],
    ['x + y <= 4; 2x - y < 1', 'solved-for', 'y', 'y <= -x + 4; y > 2x - 1'],
    ['y - 1 = -(1/2)(x - 4)', 'slope-intercept', 'y', 'y = -(1/2)x + 3'],
    ['y + 1 = (3/2)(x - 2)', 'standard', 'y', '3x - 2y = 8'],
    ['2x^2 + 5 = 4x', 'standard', 'x', '2x^2 - 4x + 5 = 0'],
    ['9x^2 = 4', 'rounded-2', 'x', 'x ≈ 0.67 or x ≈ -0.67'],
    ['2x^2 = 3x + 4', 'rounded-2', 'x', 'x ≈ 2.35 or x ≈ -0.85'],
  ])('%s in the form %s', (text, form, unknown, answer) => {
    expect(answerTo(text, {form, unknown})).toBe(answer);
  });

  test.each([
    'x = 5/0',
    '0x^2 = 0',
    '(3 - 3)x^2 = 0',
    'x^2/x = 0',
    'x/(x - 2) = 2/(x - 2)',
    'x + 1/x = 1/x',
    'sqrt(x) = 3',
    '2^x = 8',
    'x = y; |x - 1| + x + y = 9',
    'x^3 = 5',
  ])('%s is declined', text => {
    expect(answerTo(text)).toBe('declined');
  });
});

describe('the lines on the board', () => {
  test.each([
    ['3 - 2y = 6', teaching(), ['-2y = 3', 'y = -3/2']],
    ['(3/4)x - 1/2 = 1', teaching(), ['3x - 2 = 4', '3x = 6', 'x = 2']],
    [
      '-5 <= 1 - 2x < 7',
      teaching(),
      ['-6 <= -2x < 6', '3 >= x > -3', '-3 < x <= 3'],
    ],
    [
      'x + y = 10; x - y = 4',
      teaching('scale-equation', 'add-equations', 'substitute'),
      [
        'x + y = 10; 2x = 14',
        'x + y = 10; x = 7',
        '7 + y = 10; x = 7',
        'y = 3; x = 7',
        '(7, 3)',
      ],
    ],
    [
      'x^2 - 6x + 2 = 0',
      teaching('complete-square', 'use-pattern', 'root-both'),
      [
        'x^2 - 6x = -2',
        'x^2 - 6x + 9 = 7',
        '(x - 3)^2 = 7',
        'x - 3 = ±sqrt(7)',
        'x = 3 ± sqrt(7)',
      ],
    ],
    [
      'x^2 + 3x - 2 = 0',
      teaching('use-formula', 'evaluate'),
      [
        'x = (-3 ± sqrt(3^2 - 4(1)(-2)))/(2(1))',
        'x = (-3 ± sqrt(9 + 8))/2',
        'x = (-3 ± sqrt(17))/2',
      ],
    ],
    [
      'y = -3x^2 + 12x - 5',
      {
        form: 'vertex',
        ...teaching(
          'factor-gcf',
          'complete-square',
          'use-pattern',
          'combine-like',
        ),
      },
      [
        'y = -3(x^2 - 4x) - 5',
        'y = -3(x^2 - 4x + 4) - 5 + 12',
        'y = -3(x - 2)^2 - 5 + 12',
        'y = -3(x - 2)^2 + 7',
      ],
    ],
  ])('%s', (text, goal, lines) => {
    expect(linesOf(text, goal)).toEqual(lines);
  });

  test.each([
    ['x^2 + 6x = 16', ['factor-trinomial', 'zero-product']],
    ['x^2 + 6x = 16', ['complete-square', 'use-pattern', 'root-both']],
    ['x^2 + 6x = 16', ['use-formula']],
    ['3x + 2y = 4; 5x - y = 11', ['substitute', 'distribute']],
    ['3x + 2y = 4; 5x - y = 11', ['scale-equation', 'add-equations']],
  ])('%s follows the method taught: %s', (text, ids) => {
    const {steps} = solve(parse(text), goalWith(teaching(...ids)));
    expect(steps.map(step => step.move.id)).toEqual(
      expect.arrayContaining(ids),
    );
  });

  test.each([
    ['x + 9 = 14', 'x + 9 - 9 = 14 - 9'],
    ['2x = 8', '2x/2 = 8/2'],
    ['-x/3 > 2', '-3(-x/3) < -3(2)'],
  ])('%s has its work written out', (text, work) => {
    expect(print(nextStep(parse(text), goalWith()).work)).toBe(work);
  });

  test('after elimination, the equation that is kept has its own numbers back', () => {
    const goal = teaching('scale-equation', 'add-equations', 'substitute');
    expect(linesOf('3x + 2y = -2; -2x + 3y = 10', goal).slice(1, 3)).toEqual([
      '6x + 4y = -4; -6x + 9y = 30',
      '3x + 2y = -2; 13y = 26',
    ]);
  });

  test('the formula notes a, b and c', () => {
    const step = nextStep(
      parse('x^2 + 5x + 4 = 0'),
      goalWith(teaching('use-formula')),
    );
    expect(print(step.note)).toBe('a = 1, b = 5, c = 4');
  });
});

describe('choosing a move', () => {
  test('the row has the wrong inverse, and dividing too soon', () => {
    const [line, goal] = [parse('2x + 3 = 11'), goalWith(teaching())];
    const labels = movesOffered(line, goal).map(move =>
      say(describeMove(line, move, goal).label),
    );
    expect(labels).toEqual([
      'Subtract `3` from both sides',
      'Add `3` to both sides',
      'Multiply both sides by `2`',
      'Divide both sides by `2`',
    ]);
  });

  test.each([
    ['x^2 = 1500', /formula/],
    ['(x - 7)(x + 7) = 0', /formula/],
    ['1 = -(1/2)(8) + b', /`4`/],
    ['x + 2 = ±sqrt(10)', /÷/],
  ])('%s is offered no move like %s', (text, silly) => {
    const [line, goal] = [parse(text), goalWith()];
    const labels = movesOffered(line, goal).map(move =>
      say(describeMove(line, move, goal).label),
    );
    expect(labels.length).toBeGreaterThan(1);
    expect(labels.join()).not.toMatch(silly);
  });

  test.each([
    ['5x >= -20', 'option', /keep|flip/],
    ['|x| < 4', 'option', /and|or/],
    ['x^2 + 6x = 1', 'operand', /9/],
  ])(
    '%s asks a question that its chip does not answer',
    (text, kind, reply) => {
      const [line, goal] = [parse(text), goalWith()];
      const words = describeMove(line, nextStep(line, goal).move, goal);
      expect(words.question.kind).toBe(kind);
      expect(say(words.openLabel ?? words.label)).not.toMatch(reply);
    },
  );

  test.each([
    ['2x = 8', {id: 'multiply-both', operand: '0'}, 'multiplyByZero'],
    ['2x = 8', {id: 'divide-both', operand: '3 - 3'}, 'divideByZero'],
    ['x^2 = 7x', {id: 'divide-both', operand: 'x'}, 'divideByUnknown'],
    ['-2x < 6', {id: 'divide-both', operand: '-2', option: 'keep'}, 'keep'],
    ['5x > -20', {id: 'divide-both', operand: '5', option: 'flip'}, 'flip'],
    ['|x| + 2 = 5', {id: 'split-cases'}, 'splitTooSoon'],
    ['|x| = -3', {id: 'split-cases'}, 'negativeDistance'],
    ['|x| > 4', {id: 'split-cases', option: 'and'}, 'needsOr'],
    ['x(x + 3) = 40', {id: 'zero-product'}, 'productNotZero'],
    ['x^2 + 9 = 25', {id: 'root-both'}, 'rootTooSoon'],
    ['x^2 + 6x = 1', {id: 'complete-square', operand: '36'}, 'wrongCorner'],
    ['2x^2 = 3x + 4', {id: 'use-formula'}, 'notStandard'],
  ])('%s refuses %j', (text, move, reason) => {
    expect(refusalOf(text, move)).toBe(`solvingMoves.refusals.${reason}`);
  });
});
