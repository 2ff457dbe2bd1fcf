import {streakOn} from '../../src/climb/history/streak';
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
  expect(await device.actions.readDays()).toHaveLength(121);
  expect(device.state.notices).toEqual([]);
});

test('a given problem opens in Practice, even on a fresh install', async () => {
  const device = new TestDevice();
  await writeOpenProblem(device.storage, device.clock, EXAMPLE_LINE);
  await device.relaunch();
  expect(device.state.firstScreen).toBe('practice');
  expect(device.open.work.problem).toEqual(EXAMPLE_LINE);
});
