import {EXAMPLE_LINE} from '../../../dev/exampleProblems';
import {rightResponse} from '../../../test/responses';
import {deviceWithSam} from '../../../test/store/device';
import {SKILLS} from '../../course/route';
import words from '../../i18n/locales/en/patches.json';
import {workOn} from '../answer';
import {newPatchesOf, patchesOf} from './patches';
import {serveProblem} from '../problems';

const SKILL = 'two-step-equations';
let device;

beforeEach(async () => {
  device = await deviceWithSam();
});

const patch = (id, climb = device.climb) =>
  patchesOf(climb, device.clock.today()).find(other => other.id === id);

function practiceTomorrow() {
  device.clock.advanceHours(24);
  device.drill(SKILL, '-');
}

function correctAnAnswer() {
  device.actions.practiceSkill(SKILL);
  device.check(false);
  device.check(true);
}

function takeNextWindow() {
  device.clock.advanceHours(24);
  device.actions.startWindow();
  device.play('++++-');
}

test('there are 24 patches, each with its words, and a new climber has none', () => {
  const patches = patchesOf(device.climb, device.state.today);
  expect(patches.map(({count}) => count)).toEqual(Array(24).fill(0));
  expect(patches.map(({id}) => id)).toEqual(Object.keys(words.names));
  expect(patches.map(({id}) => id)).toEqual(Object.keys(words.goals));
});

test.each([
  ['camp-2', 1, () => device.passTests(2)],
  ['streak-3', 3, practiceTomorrow],
  ['streak-7', 7, practiceTomorrow],
  ['streak-30', 30, practiceTomorrow],
  ['first-skill', 1, () => device.master(SKILLS[0])],
  ['many-skills', 20, count => device.master(SKILLS[count])],
  ['radio-silence', 20, () => device.drill(SKILL, '+')],
  ['second-wind', 10, correctAnAnswer],
  ['weather-watcher', 10, takeNextWindow],
])('%s counts up to %i', (id, goal, step) => {
  for (let count = 0; count < goal; count++) {
    expect(patch(id)).toMatchObject({count, goal, earnedOn: undefined});
    step(count);
  }
  expect(patch(id)).toMatchObject({
    count: goal,
    earnedOn: device.clock.today(),
  });
});

test('a right drawing counts toward a steady hand', () => {
  const moment = {id: 'line', now: 0, today: device.state.today};
  const next = {problem: EXAMPLE_LINE, mode: 'practice', legIndex: 2};
  const check = {type: 'check', response: rightResponse(EXAMPLE_LINE)};
  const {climb} = serveProblem(device.climb, next, moment);
  expect(
    patch('steady-hand', workOn(climb, 'practice', check, moment)).count,
  ).toBe(1);
});

test('a hint ends the silence, and one miss clouds the skies', () => {
  takeNextWindow();
  device.drill(SKILL, '+++h+');
  expect(patch('radio-silence').count).toBe(1);
  expect(patch('clear-skies')).toMatchObject({count: 4, earnedOn: undefined});
});

test('an earned patch outlasts its streak, and is new until it is shown', async () => {
  [1, 2, 3].forEach(practiceTomorrow);
  device.clock.advanceHours(72);
  await device.relaunch();
  expect(patch('streak-3').earnedOn).toBe('2027-03-04');
  expect(patch('streak-7').count).toBe(0);
  expect(newPatchesOf(device.climb)).toMatchObject([{id: 'streak-3'}]);
  device.actions.markPatchesSeen();
  expect(newPatchesOf(device.climb)).toEqual([]);
});
