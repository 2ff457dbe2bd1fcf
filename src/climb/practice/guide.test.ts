import {deviceWithSam} from '../../../test/store/device';
import {promptOf} from '../../course/prompt';
import {SKILLS, legAt} from '../../course/route';
import {answersToMaster, legRemainder, skillState} from './skills';
import {skillToReview} from './syllabus';

const [first, second, third] = SKILLS;
let device;

beforeEach(async () => {
  device = await deviceWithSam();
});

const stateOf = skill => skillState(device.climb, skill.id);

function served(marks) {
  return [...marks].map(mark => {
    const {problem} = device.open.work;
    device.play(mark);
    return {...problem.origin, prompt: promptOf(problem)};
  });
}

describe('mastery', () => {
  test('a new skill opens with its lesson, and is learning from its first answer', () => {
    expect(device.actions.continueClimb()).toEqual({
      screen: 'lesson',
      skillId: first.id,
    });
    expect(device.actions.practiceSkill(first.id)).toEqual({
      screen: 'practice',
    });
    expect([first, second].map(stateOf)).toEqual(['new', 'later']);
    device.play('-');
    expect(stateOf(first)).toBe('learning');
  });

  test.each([
    ['+++++++', 'learning', 1],
    ['++++++++', 'mastered', 0],
    ['+-+-++++++', 'mastered', 0],
    ['+---++++++', 'learning', 2],
    ['+++++++---', 'learning', 8],
    ['hhhhhh++', 'mastered', 0],
    ['++++++hh', 'learning', 2],
    ['+++++h+h', 'learning', 1],
  ])('%s leaves a skill %s, with %i to go', (marks, state, toGo) => {
    device.drill(first.id, marks);
    expect(stateOf(first)).toBe(state);
    expect(answersToMaster(device.climb, first.id)).toBe(toGo);
  });

  test('practice pauses on a mastered skill, then opens the next lesson', () => {
    device.master(first);
    expect(device.state.pause).toEqual({
      kind: 'mastered',
      skillId: first.id,
      nextSkillId: second.id,
    });
    expect(stateOf(second)).toBe('new');
    expect(device.actions.dismissPause()).toEqual({
      screen: 'lesson',
      skillId: second.id,
    });
  });

  test('the problems to go are the fewest that master the rest of the leg', () => {
    device.master(first);
    device.drill(second.id, '+++');
    expect(legRemainder(device.climb, legAt(1))).toEqual({
      skills: 7,
      problems: 53,
      fraction: 11 / 64,
    });
  });

  test('only the first graded Check counts, and a correction earns altitude once', () => {
    device.actions.practiceSkill('two-step-equations');
    device.actions.act({type: 'check', response: {kind: 'typed', text: '5 +'}});
    expect(device.climb.skills).toEqual({});
    device.check(false);
    device.check(false);
    expect(device.climb.standing.altitudeM).toBe(0);
    device.check(true);
    device.check(true);
    expect(device.climb.standing.altitudeM).toBe(18);
    expect(device.climb.skills['two-step-equations']).toMatchObject({
      answered: 1,
      correct: 0,
      recent: [{isCorrect: false}],
    });
  });
});

describe('what is served', () => {
  test('tiers follow the right answers, and drop by one after a miss', () => {
    device.actions.practiceSkill(first.id);
    const tiers = served('+++-+++-++').map(({tier}) => tier[0]);
    expect(tiers.join('')).toBe('eeememmhmh');
  });

  test('three misses in a row offer the lesson', () => {
    device.drill(first.id, '--');
    expect(device.state.pause).toBeUndefined();
    device.play('-');
    expect(device.state.pause).toEqual({
      kind: 'lesson-offer',
      skillId: first.id,
    });
    device.actions.dismissPause();
    expect(device.state.pause).toBeUndefined();
    expect(device.open.work.status).toBe('open');
  });

  test('three of every five are current, review mixes tiers, and no prompt comes twice running', () => {
    device.master(first);
    device.actions.practiceSkill(second.id);
    const problems = served('h'.repeat(60));
    for (let start = 0; start < 55; start++) {
      const five = problems.slice(start, start + 5);
      expect(five.filter(({skillId}) => skillId === second.id)).toHaveLength(3);
      expect(five[0].prompt).not.toBe(five[1].prompt);
    }
    const review = problems.filter(({skillId}) => skillId === first.id);
    expect(new Set(review.map(({tier}) => tier)).size).toBe(3);
  });

  test('review leans toward the skill unseen for longest', () => {
    for (const skill of [second, first, third]) {
      device.master(skill);
      device.clock.advanceHours(1);
    }
    const picks = Array.from({length: 600}, (_, id) =>
      skillToReview(device.climb, {id, isUnlocked: false}),
    );
    const times = skill => picks.filter(id => id === skill.id).length;
    expect(times(second)).toBeGreaterThan(times(first));
    expect(times(first)).toBeGreaterThan(times(third));
    expect(times(third)).toBeGreaterThan(0);
  });

  test('neither leaving, the lesson nor a second tap on Next rerolls a problem', () => {
    device.drill(first.id, '+');
    const {open} = device;
    device.actions.next();
    device.actions.leave();
    device.actions.continueClimb();
    device.actions.practiceSkill(first.id);
    expect(device.open).toBe(open);
  });

  test('a mastered leg offers its test beside more review', () => {
    const offer = {kind: 'test-offer', legIndex: 1};
    device.master(...legAt(1).skills);
    device.actions.dismissPause();
    expect(device.state.pause).toEqual(offer);
    device.actions.dismissPause();
    device.play('+++++++++');
    expect(device.state.pause).toBeUndefined();
    device.play('+');
    expect(device.state.pause).toEqual(offer);
  });

  test('with no test left, lower legs come next, and then review for good', () => {
    device.passTests(1, 2, 3);
    device.master(...legAt(3).skills);
    expect(device.actions.dismissPause()).toEqual({
      screen: 'lesson',
      skillId: first.id,
    });
    device.master(...legAt(1).skills, ...legAt(2).skills);
    device.actions.dismissPause();
    device.play('+'.repeat(15));
    expect(device.state.pause).toBeUndefined();
    expect(device.open.work.status).toBe('open');
  });
});

describe('a second skill', () => {
  test('takes over when picked; the first goes back to new with its results', () => {
    const picked = legAt(3).skills[2];
    device.drill(first.id, '+++');
    device.drill(picked.id, '+');
    expect([first, picked].map(stateOf)).toEqual(['new', 'learning']);
    expect(answersToMaster(device.climb, first.id)).toBe(5);
    device.actions.continueClimb();
    expect(device.origin.skillId).toBe(picked.id);
  });

  test('is only reviewed when it is already mastered', () => {
    device.master(first);
    device.drill(second.id, '+');
    device.actions.practiceSkill(first.id);
    expect(served('+++++').map(({skillId}) => skillId)).toEqual(
      Array(5).fill(first.id),
    );
    expect([first, second].map(stateOf)).toEqual(['mastered', 'learning']);
  });

  test('is not picked by looking up its lesson during a review', () => {
    device.master(first);
    device.actions.practiceSkill(second.id);
    device.play('++');
    expect(device.origin.skillId).toBe(first.id);
    device.actions.practiceSkill(first.id);
    device.play('+');
    expect(device.origin.skillId).toBe(second.id);
  });

  test('takes over after three wrong reviews in a row, and no sooner', () => {
    device.master(first);
    device.drill(second.id, '+');
    device.drill(first.id, '--+-');
    expect(stateOf(first)).toBe('mastered');
    expect(device.climb.standing.altitudeM).toBe(180);
    device.drill(first.id, '--');
    expect([first, second].map(stateOf)).toEqual(['learning', 'new']);
  });
});
