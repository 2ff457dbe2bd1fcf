import {createMemoryStorage} from '../../test/standIns/storage';
import {deviceWithSam, settle} from '../../test/store/device';
import {SKILLS} from '../course/route';
import {createWriteQueue} from './queue';

test('one call is made at a time, in order', async () => {
  const storage = createMemoryStorage();
  const slow = {
    ...storage,
    setMany: entries => settle().then(() => storage.setMany(entries)),
  };
  const queue = createWriteQueue(slow, () => {});
  queue.write([['a', '1']]);
  await Promise.resolve();
  queue.write([['b', '2']]);
  queue.remove(['a', 'b']);
  queue.write([['a', '3']]);
  expect(await queue.allKeys()).toEqual(['a']);
  await queue.flush();
  const writes = storage.calls
    .slice(1)
    .map(({method, keys}) => `${method} ${keys}`);
  expect(writes).toEqual([
    'setMany a',
    'setMany b',
    'removeMany a,b',
    'setMany a',
  ]);
  expect([...storage.disk]).toEqual([['a', '3']]);
});

test('an answer that ends a day and a test and earns a patch is one write', async () => {
  const device = await deviceWithSam();
  device.actions.startTest(1);
  device.play('+++++++++');
  await settle();
  device.storage.calls.length = 0;
  device.clock.advanceHours(24);
  device.check(true);
  await settle();
  expect(device.storage.calls).toMatchObject([{method: 'setMany'}]);
  const {climb} = device;
  await device.relaunch();
  expect(device.climb).toEqual(climb);
});

test('a failed write is shown, kept across a change of climber, and tried again', async () => {
  const device = await deviceWithSam();
  await settle();
  device.storage.failing.writes = true;
  device.drill(SKILLS[0].id, '++');
  const sam = device.climb;
  await settle();
  expect(device.state.notices).toEqual(['unsaved']);

  device.actions.addClimber('Ana');
  await device.actions.openClimber(sam.climber.id);
  expect(device.climb).toEqual(sam);

  await settle();
  device.storage.failing.writes = false;
  await device.actions.tick();
  expect(device.state.notices).toEqual([]);
  await device.relaunch();
  await device.actions.openClimber(sam.climber.id);
  expect(device.climb).toEqual(sam);
});
