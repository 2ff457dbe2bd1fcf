import {EXAMPLE_EQUATION} from '../../../dev/exampleProblems';
import {deviceWithSam} from '../../../test/store/device';

const HOMEWORK = {...EXAMPLE_EQUATION, origin: undefined};

test('homework is restored like any problem, and counts toward nothing', async () => {
  const device = await deviceWithSam();
  const before = device.climb;
  device.actions.startHomework(HOMEWORK, 3);
  device.check(false);
  const {open} = device;

  await device.relaunch();
  expect(device.state).toMatchObject({
    firstScreen: 'practice',
    mode: 'homework',
  });
  expect(device.open).toEqual(open);
  device.actions.leave();
  expect(device.actions.resumeHomework()).toEqual({screen: 'practice'});

  expect(device.play('+')).toEqual({screen: 'homework'});
  expect(device.open.work.status).toBe('correct');
  expect({...device.climb, problems: {}}).toEqual(before);
});
