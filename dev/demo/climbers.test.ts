import {streakOn} from '../../src/climb/history/streak';
import {LEGS, SKILLS} from '../../src/course/route';
import {TestDevice} from '../../test/store/device';
import {EXAMPLE_LINE} from '../exampleProblems';
import {writeDemoClimbers} from './climbers';
import {writeOpenProblem} from './openProblem';

test('the named demo climbers load, each at its stage', async () => {
  const device = new TestDevice();
  await writeDemoClimbers(device.storage, device.clock, [
    'Noor',
    'Sam',
    'Amara',
  ]);
  await device.relaunch();
  const camps = device.state.climbers.map(
    ({standing}) => standing.camps.length,
  );
  expect(camps).toEqual([0, 2, 12]);
  await device.actions.openClimber('demo-summit');
  expect(device.climb.certificate.date).toBe(device.state.today);
  expect(streakOn(device.climb.streak, device.state.today)).toBe(34);
  // A day for each skill, each leg's Weather Window and test, and the final.
  const days = SKILLS.length + 2 * LEGS.length + 1;
  expect(await device.actions.readDays()).toHaveLength(days);
  expect(device.state.notices).toEqual([]);
});

test('a given problem opens in Practice, even on a fresh install', async () => {
  const device = new TestDevice();
  await writeOpenProblem(device.storage, device.clock, EXAMPLE_LINE);
  await device.relaunch();
  expect(device.state.firstScreen).toBe('practice');
  expect(device.open.work.problem).toEqual(EXAMPLE_LINE);
});
