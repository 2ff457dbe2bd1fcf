import {movesOffered} from '../../../../test/movesOffered';
import {say} from '../../../i18n';
import {applyMove, describeMove, nextStep, solve} from '../../solver';
import {parse} from '../../syntax/parse';
import {print} from '../../syntax/print';
import {MOVE_IDS} from '../ids';

const goalOf = (changes = {}) => ({
  task: 'simplify',
  form: 'simplified',
  givens: [],
  moves: MOVE_IDS,
  ...changes,
});

function linesOf(text, changes) {
  const solution = solve(parse(text), goalOf(changes));
  return solution.kind === 'solved'
    ? solution.steps.map(step => print(step.result))
    : solution.kind;
}

function expectWork(work, changes) {
  const [start, ...lines] = work.split(' → ');
  expect(linesOf(start, changes)).toEqual(lines);
}

describe('the lines on the board', () => {
  it.each([
    '24 ÷ 4 × 2 - 3^2 → 24 ÷ 4 × 2 - 9 → 6 × 2 - 9 → 12 - 9 → 3',
    '50(1 + 0.2)^2 → 50(1.2)^2 → 50(1.44) → 72',
    '6 - (-7) → 6 + 7 → 13',
    '1/4 - 5/6 → 3/12 - 10/12 → -7/12',
    '-9/10 ÷ 3/5 → -9/10 × 5/3 → -45/30 → -3/2',
    '15% × 60 → 0.15 × 60 → 9',
    '2(3x - 1) + 5x → 6x - 2 + 5x → 11x - 2',
    '(3x - 4)(2x + 1) → 6x^2 + 3x - 8x - 4 → 6x^2 - 5x - 4',
    '2(3x + 5)^2 → 2(9x^2 + 30x + 25) → 18x^2 + 60x + 50',
    '(x + 6)(x - 6) → x^2 - 36',
    'x/4 + 2/5 → (5x + 8)/20',
    '(12x^8)/(4x^2) → 3x^6',
    'x^2/x^5 → 1/x^3',
    '5x^2 * x^(-6) → 5x^(-4) → 5/x^4',
    '(-2x^4)^3 → -8x^12',
    '125^(2/3) → (cbrt(125))^2 → 5^2 → 25',
    '3sqrt(72) → 3(6sqrt(2)) → 18sqrt(2)',
    'sqrt(45)/sqrt(20) → sqrt(45/20) → sqrt(9/4) → 3/2',
    '10/sqrt(5) → 10sqrt(5)/5 → 2sqrt(5)',
    '(6 ± sqrt(32))/2 → (6 ± 4sqrt(2))/2 → 3 ± 2sqrt(2)',
    '(x^2 - 25)/(2x + 10) → (x + 5)(x - 5)/(2(x + 5)) → (x - 5)/2',
    'x/(x + 4) + 4/(x + 4) → (x + 4)/(x + 4) → 1',
    '(2 + 1/x)/(3 - 1/x) → (2x + 1)/(3x - 1)',
    'sqrt(9x + 9) → 3sqrt(x + 1)',
    'sqrt(x^2 - 2x + 1) → |x - 1|',
    '80^(1/4) → 16^(1/4) * 5^(1/4) → 2 * 5^(1/4)',
    '3^(1/4) * 27^(1/4) → (3 * 27)^(1/4) → 81^(1/4) → 3',
    '5^n * 5^9 → 5^(n + 9)',
    '1^n → 1',
    '|-2x| → 2|x|',
  ])('%s', work => expectWork(work));

  it('never writes a minus zero', () => {
    const givens = [parse('x = 0')];
    expectWork('-x + 3 → -(0) + 3 → 3', {givens});
    expectWork('-x^2 + 1 → -(0)^2 + 1 → 0 + 1 → 1', {givens});
  });

  it('follows the method being taught', () => {
    expectWork('(x - 7)^2 → x^2 - 7x - 7x + 49 → x^2 - 14x + 49', {
      moves: ['distribute', 'combine-like'],
    });
    expectWork('-4 - 9 → -4 + (-9) → -13', {
      moves: ['add-opposite', 'evaluate'],
    });
  });

  it('falls back on other moves where the method cannot go on', () => {
    expectWork('2(x + 1) + x → 2x + 2 + x → 3x + 2', {moves: ['combine-like']});
  });

  it('ends in the form asked for', () => {
    expectWork('(6 × 10^5)(4 × 10^(-2)) → 24 × 10^3 → 2.4 × 10^4', {
      form: 'scientific',
    });
    expectWork('5 - x^2 + 3x^4 → 3x^4 - x^2 + 5', {form: 'standard'});
    expectWork('sqrt(7) → 2.65', {form: 'rounded-2'});
  });

  it('substitutes values and rules', () => {
    expectWork('5x → 5(-3) → -15', {givens: [parse('x = -3')]});
    expectWork('f{4} → 3(4) - 1 → 12 - 1 → 11', {
      givens: [parse('f{x} = 3x - 1')],
    });
  });

  it.each([
    '1/0',
    '0 * (1/(2 - 2))',
    '0^0',
    'sqrt(-4)^2',
    '(-16)^(1/4)',
    '9^9^9',
    '(x + 1)^500',
  ])('declines %s', text => expect(linesOf(text)).toBe('unsupported'));
});

describe('the work shown in place of an answer', () => {
  const workOf = (text, changes) =>
    print(nextStep(parse(text), goalOf(changes)).work);

  it.each([
    ['4x + 3x', '(4 + 3)x'],
    ['3(x + 4)', '3(x) + 3(4)'],
    ['x^3 * x^4', 'x^(3 + 4)'],
  ])('%s shows %s', (text, work) => expect(workOf(text)).toBe(work));

  it('shows enough places that the climber rounds the right way', () => {
    expect(workOf('0.1449999', {form: 'rounded-2'})).toBe('0.1449999');
  });
});

describe('replies to a question', () => {
  it.each([
    ['1/4 + 1/6', '24', '6/24 + 4/24'],
    ['1/4 + 1/6', '8', '`6` does not divide `8`'],
    ['12/18', '2', '6/9'],
    ['12/18', '4', '`4` does not divide `18`'],
    ['12/18', '0', 'greater than `1`'],
    ['sqrt(72)', '9', '3sqrt(8)'],
    ['sqrt(72)', '8', '`8` is not a perfect square'],
    ['sqrt(72)', '25', '`25` does not divide `72`'],
  ])('%s with %s gives %s', (text, reply, expected) => {
    const line = parse(text);
    const move = {...nextStep(line, goalOf()).move, operand: parse(reply)};
    const step = applyMove(line, move, goalOf());
    expect(
      step.kind === 'refusal' ? say(step.reason) : print(step.result),
    ).toContain(expected);
  });
});

describe('the row of moves', () => {
  it.each([
    ['3 + 4 × 5', 'evaluate', 'Work out `4 × 5`', 'Work out `3 + 4`'],
    [
      '5x - 7 - x',
      'combine-like',
      'Combine like terms',
      'Combine `5x` and `-7`',
    ],
    ['3(x + 4)', 'distribute', 'Distribute `3`', 'Multiply only `x` by `3`'],
  ])('%s offers the usual move and a slip', (text, id, ...labels) => {
    const line = parse(text);
    const goal = goalOf({moves: [id]});
    const offers = movesOffered(line, goal);
    expect(
      offers.map(move => say(describeMove(line, move, goal).label)),
    ).toEqual(labels);
    expect(applyMove(line, offers[1], goal).kind).toBe('refusal');
  });

  it('never refuses words that also name a legal move', () => {
    const line = parse('2^3 + 2 × 3');
    const goal = goalOf({moves: ['evaluate']});
    const move = movesOffered(line, goal).find(
      offer =>
        say(describeMove(line, offer, goal).label) === 'Work out `2 × 3`',
    );
    expect(print(applyMove(line, move, goal).result)).toBe('2^3 + 6');
  });

  it('joins digits only to a whole number', () => {
    const goal = goalOf({moves: ['substitute'], givens: [parse('x = 100')]});
    expect(movesOffered(parse('3x'), goal)).toHaveLength(2);
    expect(movesOffered(parse('0.28x'), goal)).toHaveLength(1);
  });

  it('is empty on a finished line', () => {
    expect(movesOffered(parse('4x - 5'), goalOf())).toEqual([]);
  });
});
