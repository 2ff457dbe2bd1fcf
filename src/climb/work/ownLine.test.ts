import {advisedMove} from '../../../test/followRadio';
import {linesOf, move, solving, workOn, write} from '../../../test/working';
import {solve} from '../../algebra/solver';
import {parse} from '../../algebra/syntax/parse';
import {print} from '../../algebra/syntax/print';
import {buildProblem} from '../../course/build';
import {exercise, storyProblem} from '../../course/kit';
import {TIERS} from '../../course/problem';
import {SKILLS} from '../../course/route';
import {advance, startWork} from './advance';
import {placeOf} from './place';
import {hintsFor} from './radio';
import {hasAnswerShape} from './typedLine';

const example = options => solving('3(x - 4) = 5x + 2', '-7', options);

describe('an own line', () => {
  test('joins the steps when it is equivalent, and Radio goes on from it', () => {
    const work = write(example(), '-2X - 12=2');
    expect(linesOf(work)).toEqual(['-2x - 12 = 2']);
    expect(hintsFor(work)[2].line).toBe('-2x = 14');
  });

  test.each(['3x - 4 = 5x + 2', '3x -', '3(x - 4) = 5x + 2'])(
    'is refused at no cost: %s',
    line => {
      const work = write(example(), line);
      expect(work).toMatchObject({steps: [], feedback: {kind: 'refused-line'}});
      expect(work.grade).toBeUndefined();
    },
  );

  test('counts as a Check when it has the shape of an answer', () => {
    expect(write(example(), 'x = -7').status).toBe('correct');
    expect(write(example(), 'x = 7').grade.isCorrect).toBe(false);
  });

  test('may join the equations of a system with a comma', () => {
    const start = 'x + y = 10; x - y = 4';
    const work = workOn(
      exercise({task: 'solve', form: 'lowest-terms', start, answer: '(7, 3)'}),
    );
    expect(linesOf(write(work, 'x = 7, x + y = 10'))).toEqual([
      'x = 7; x + y = 10',
    ]);
  });

  test('may substitute what is given', () => {
    const work = workOn(
      exercise({
        task: 'evaluate',
        form: 'lowest-terms',
        start: '3x + 2',
        givens: ['x = 4'],
        answer: '14',
      }),
    );
    expect(linesOf(write(work, '3(4) + 2'))).toEqual(['3(4) + 2']);
    expect(linesOf(write(work, '34 + 2'))).toEqual([]);
  });

  test.each([',', ' and'])(
    'may be a system whose parts are joined by "%s"',
    joiner => {
      const system = exercise({
        task: 'solve',
        form: 'lowest-terms',
        start: 'x + y = 10; x - y = 4',
        answer: '(7, 3)',
      });
      const work = write(workOn(system), `x + y = 10${joiner} 2x = 14`);
      expect(hintsFor(work)[2].line).toBe('x + y = 10; x = 7');
    },
  );

  test.each(['test', 'window'])('is not taken in the %s', mode => {
    const work = example({mode});
    expect(write(work, '3x - 12 = 5x + 2')).toBe(work);
  });
});

describe('an own line before the last stretch of work', () => {
  const onFirstLine = (skillId, tier) => {
    const work = startWork(buildProblem({skillId, tier, seed: 0}), 'practice');
    if (placeOf(work).kind !== 'opening') return work;
    return advance(work, {type: 'move', ...advisedMove(work)});
  };
  const gradeOf = (work, text) => write(work, text).grade?.isCorrect;

  test('is a Check, right or wrong, where a story keeps one root', () => {
    const work = onFirstLine('factoring-word-problems', 'easy');
    expect(linesOf(work)).toEqual(['x(x + 2) = 63']);
    expect(gradeOf(work, 'x = 7')).toBe(true);
    expect(gradeOf(work, 'x = 6')).toBe(false);
    expect(write(work, 'x = 7 or x = -9').steps).toHaveLength(2);
  });

  test('is a step where the story asks for more than x', () => {
    const work = onFirstLine('equation-word-problems', 'medium');
    expect(linesOf(work)).toEqual(['2x + 2(x + 4) = 48']);
    expect(work.problem.expected.answer).toBe('14');
    expect(linesOf(write(work, 'x = 10'))).toContain('x = 10');
    expect(gradeOf(work, 'x = 14')).toBeUndefined();
    expect(write(work, 'x = 97').feedback.text).toContain('answer field');
  });

  test('may name a slope, but a whole line is a Check', () => {
    const work = onFirstLine('write-slope-intercept', 'hard');
    const slope = print(solve(placeOf(work).line, placeOf(work).goal).answer);
    expect(gradeOf(work, `m = ${slope}`)).toBeUndefined();
    expect(gradeOf(work, 'm = 97')).toBeUndefined();
    expect(gradeOf(work, work.problem.expected.answer)).toBe(true);
    expect(gradeOf(work, 'y = 97x + 1')).toBe(false);
  });

  test('is never graded when right but free when wrong', () => {
    const works = SKILLS.flatMap(({id}) =>
      TIERS.map(tier => onFirstLine(id, tier)),
    ).filter(
      ({steps, problem}) =>
        steps.length > 0 && /\d/.test(problem.expected.answer),
    );
    const lopsided = works.filter(work => {
      const right = work.problem.expected.answer;
      const wrong = right.replace(/\d/, '97$&');
      const isFree = write(work, wrong).feedback?.kind === 'refused-line';
      return (
        isFree &&
        hasAnswerShape(work.problem, parse(wrong)) &&
        gradeOf(work, right)
      );
    });
    expect(works.length).toBeGreaterThan(40);
    expect(lopsided.map(work => work.problem.origin)).toEqual([]);
  });
});

describe('a written model', () => {
  const story = workOn(
    storyProblem({
      text: 'A rental is $15 plus $8 a day. After how many days, `x`, is it $71?',
      model: '15 + 8x = 71',
      modelWords: {
        aim: 'Aim.',
        advice: 'Advice.',
        why: 'Why.',
        outline: '▢ = ▢',
      },
      answer: '7',
      slips: [{id: 'rate-start-swap', model: '8 + 15x = 71', answer: '21/5'}],
    }),
  );
  const model = text => move(story, 'Write it in algebra', text);

  test('stays as the climber wrote it', () => {
    expect(linesOf(model('71 = 8x + 15'))).toEqual(['71 = 8x + 15']);
  });

  test('may be given a name', () => {
    const area = storyProblem({
      text: 'A floor is `x` feet by `x + 3` feet. What is its area?',
      model: 'x(x + 3)',
      modelWords: {},
      goal: {task: 'expand', form: 'standard'},
      answer: 'x^2 + 3x',
      slips: [],
    });
    const work = move(workOn(area), 'Write it in algebra', 'A = x(x + 3)');
    expect(linesOf(work)).toEqual(['x(x + 3)']);
  });

  test('is told its mistake', () => {
    expect(model('15x + 8 = 71').feedback.text).toContain('which repeats');
  });

  test('cannot be used to try answers for free', () => {
    expect(model('x = 7').feedback).toEqual(model('x = 6').feedback);
  });
});
