import {
  check,
  hint,
  linesOf,
  move,
  solving,
  workOn,
} from '../../../test/working';
import {advance} from './advance';
import {helpFor} from './help';
import {offersFor} from './offers';
import {workedSolution} from './solution';
import {whyFor} from './why';

const example = options => solving('2x + 3 = 11', '4', options);
const labels = work => offersFor(work).map(offer => offer.label);

describe('moves', () => {
  test('a move does its own arithmetic, and can be undone', () => {
    const work = move(example(), 'Subtract `3` from both sides');
    expect(linesOf(work)).toEqual(['2x = 8']);
    expect(whyFor(work)).toBe(work.steps[0].why);
    expect(linesOf(advance(work, {type: 'undo'}))).toEqual([]);
  });

  test('the last move shows its work undone until the answer is typed', () => {
    const work = move(
      move(example(), 'Subtract `3`'),
      'Divide both sides by `2`',
    );
    expect(linesOf(work).at(-1)).toBe('2x/2 = 8/2');
    expect(offersFor(work)).toEqual([]);
    expect(linesOf(check(work, '4')).at(-1)).toBe('x = 4');
  });

  test('a wrong turn is on offer, and applies when it is legal', () => {
    expect(linesOf(move(example(), 'Add `3`'))).toEqual(['2x + 6 = 14']);
  });

  test('the row has at most five moves, in a steady order', () => {
    expect(labels(example()).length).toBeLessThanOrEqual(5);
    expect(labels(hint(example()))).toEqual(labels(example()));
  });

  test('a double tap on a move counts once', () => {
    const offer = offersFor(example()).find(({label}) =>
      label.includes('Subtract `3`'),
    );
    const once = advance(example(), {type: 'move', offer});
    expect(advance(once, {type: 'move', offer})).toBe(once);
  });

  test('an invalid move gives its reason and changes nothing', () => {
    const work = solving('-2x < 6', 'x > -3');
    const refused = move(work, 'Divide both sides by `-2`', 'keep');
    expect(refused.steps).toEqual([]);
    expect(refused.feedback).toMatchObject({kind: 'refused-move'});
  });
});

describe('Check', () => {
  test('an unfinished entry costs nothing, and a double tap counts once', () => {
    const unfinished = check(solving('4x = 20', '5'), '5 +');
    expect(unfinished.feedback.kind).toBe('fix');
    expect(unfinished.grade).toBeUndefined();

    const wrong = check(unfinished, '6');
    expect(wrong.grade.isCorrect).toBe(false);
    expect(check(wrong, '6').grade).toBe(wrong.grade);
  });

  test('a wrong form costs nothing, in a test too', () => {
    const work = check(solving('4x = 6', '3/2', {mode: 'test'}), '6/4');
    expect(work).toMatchObject({status: 'open', feedback: {kind: 'fix'}});
    expect(work.grade).toBeUndefined();
  });

  test('a corrected answer closes the problem but keeps its first grade', () => {
    const work = check(check(example(), '5'), '4');
    expect(work).toMatchObject({status: 'correct', grade: {isCorrect: false}});
  });

  test.each(['test', 'window'])('the %s has one graded Check', mode => {
    const work = check(check(example({mode}), '5'), '4');
    expect(work.status).toBe('wrong');
  });

  test('a choice has one graded Check', () => {
    const options = [{text: 'A'}, {text: 'B', mistake: 'xy-swap'}, {text: 'C'}];
    const work = workOn({
      title: 'Choose',
      expected: {kind: 'choice', options, rightIndex: 0},
    });
    const checked = advance(work, {
      type: 'check',
      response: {kind: 'choice', index: 1},
    });
    expect(checked).toMatchObject({
      status: 'wrong',
      grade: {mistake: 'xy-swap'},
    });
  });

  test('an answer after a hint is correct but not hint-free', () => {
    expect(check(hint(example()), '4').grade).toMatchObject({
      isCorrect: true,
      isHintFree: false,
    });
  });
});

describe('nobody is stuck', () => {
  const giveUp = work => advance(work, {type: 'give-up'});

  test('"Show me how" comes after a wrong Check or the third hint', () => {
    expect(giveUp(hint(hint(example()))).status).toBe('open');
    expect(helpFor(check(example(), '5')).showMeHow).toBe(true);
    expect(giveUp(hint(hint(hint(example()))))).toMatchObject({
      status: 'given-up',
      grade: {isCorrect: false},
    });
  });

  test('the worked solution ends at the answer', () => {
    const lines = workedSolution(example().problem).map(step => step.line);
    expect(lines).toEqual(['2x = 8', 'x = 4']);
  });

  test('a test has Skip and moves, but no Radio, Why? or own lines', () => {
    const work = example({mode: 'test'});
    expect(helpFor(work)).toMatchObject({
      skip: true,
      radio: false,
      why: false,
      ownLines: false,
    });
    expect(hint(work)).toBe(work);
    expect(labels(work)).toEqual(labels(example()));
  });

  test('homework offers no worked solution', () => {
    const work = check(hint(hint(hint(example({mode: 'homework'})))), '5');
    expect(giveUp(work)).toBe(work);
  });
});
