import {deviceWithSam} from '../../../test/store/device';
import {promptOf} from '../../course/prompt';
import {SKILLS, legAt} from '../../course/route';
import {logAnswer} from './log';
import {
  accuracyOf,
  altitudeByDay,
  daysPracticed,
  frequentMistakes,
  weakestSkills,
} from './logbook';

let device;

beforeEach(async () => {
  device = await deviceWithSam();
});

test('before the first answer there is nothing to show', async () => {
  expect(await device.actions.readDays()).toEqual([]);
  expect(weakestSkills(device.climb)).toEqual([]);
  expect(frequentMistakes(device.climb)).toEqual([]);
});

test('each date has one altitude, even a date that was lived twice', async () => {
  for (const hours of [0, 24, -24, 72]) {
    device.clock.advanceHours(hours);
    device.drill(SKILLS[0].id, '+-');
    await device.relaunch();
  }
  const days = await device.actions.readDays();
  expect(days.reduce((sum, day) => sum + day.answered, 0)).toBe(8);
  expect(daysPracticed(days)).toBe(3);
  expect(altitudeByDay(days)).toEqual([
    {date: '2027-03-01', altitudeM: 54},
    {date: '2027-03-02', altitudeM: 54},
    {date: '2027-03-04', altitudeM: 72},
  ]);
});

test('accuracy counts practice and tests alike', () => {
  device.drill(SKILLS[0].id, '+--');
  device.passTests(1);
  expect(accuracyOf(device.climb, legAt(1).skills)).toEqual({
    answered: 13,
    correct: 11,
  });
  expect(accuracyOf(device.climb, legAt(2).skills)).toEqual({
    answered: 0,
    correct: 0,
  });
});

test('the weakest skills are the three least accurate that have enough answers', () => {
  ['+++-', '-', '+--', '++++', '---', '+-+-'].forEach((marks, index) =>
    device.drill(SKILLS[index].id, marks),
  );
  const weakest = weakestSkills(device.climb).map(({skill}) =>
    SKILLS.indexOf(skill),
  );
  expect(weakest).toEqual([4, 2, 5]);
});

test('a mistake is counted across skills, and points to where it is commonest', () => {
  const climb = [
    [SKILLS[0], 'subtract-negative'],
    [SKILLS[0], 'sign-dropped'],
    [SKILLS[1], 'sign-dropped'],
    [SKILLS[1], 'sign-dropped'],
  ].reduce(
    (before, [skill, mistake]) =>
      logAnswer(before, {origin: {skillId: skill.id}}, {mistake}, '2027-03-01'),
    device.climb,
  );
  expect(frequentMistakes(climb)).toEqual([
    {mistake: 'sign-dropped', count: 3, skill: SKILLS[1]},
    {mistake: 'subtract-negative', count: 1, skill: SKILLS[0]},
  ]);
});

test('a recent miss is tried again with new numbers, and leaves the list', () => {
  device.actions.startTest(3);
  device.play('----------');
  const missed = device.open.work.problem;
  expect(device.climb.misses).toHaveLength(8);

  device.actions.retryMiss(device.climb.misses[0]);
  expect(device.origin).toMatchObject({
    skillId: missed.origin.skillId,
    tier: 'hard',
  });
  expect(promptOf(device.open.work.problem)).not.toBe(promptOf(missed));
  expect(device.climb.misses).toHaveLength(7);
});
