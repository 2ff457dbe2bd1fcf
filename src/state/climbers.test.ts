import {deviceWithSam, settle} from '../../test/store/device';
import {nameFault} from '../climb/climber';
import {SKILLS} from '../course/route';

const names = device => device.state.climbers.map(({climber}) => climber.name);
const keysOf = (device, id) =>
  [...device.storage.disk.keys()].filter(key => key.startsWith(id));

test.each([
  ['', 'empty'],
  [' \t\u00a0', 'empty'],
  [` ${'a'.repeat(30)} `, undefined],
  ['𠮷'.repeat(30), undefined],
  ['a'.repeat(31), 'too-long'],
])('the fault in the name "%s" is %s', (name, fault) => {
  expect(nameFault(name)).toBe(fault);
});

test('names are trimmed, may be shared, and stay plain text', async () => {
  const device = await deviceWithSam();
  [' Sam ', '', 'Ana'].forEach(device.actions.addClimber);
  const {id} = device.climb.climber;
  device.actions.renameClimber(id, '<b>"`x`"</b> {{a}}');
  device.actions.renameClimber(id, 'a'.repeat(31));
  await device.relaunch();
  expect(names(device)).toEqual(['Sam', 'Sam', '<b>"`x`"</b> {{a}}']);
});

test('of two quick taps in the picker, the later wins', async () => {
  const device = await deviceWithSam();
  device.actions.addClimber('Ana');
  await device.relaunch();
  const taps = device.state.climbers.map(({climber}) =>
    device.actions.openClimber(climber.id),
  );
  expect(await Promise.all(taps)).toEqual([false, true]);
  expect(device.climb.climber.name).toBe('Ana');
});

test('a climb that cannot be read is not opened as an empty one', async () => {
  const device = await deviceWithSam();
  const {id} = device.climb.climber;
  device.actions.addClimber('Ana');
  device.storage.failing.reads = true;
  expect(await device.actions.openClimber(id)).toBe(false);
  expect(device.state.notices).toEqual(['unread']);
  device.storage.failing.reads = false;
  expect(await device.actions.openClimber(id)).toBe(true);
  expect(device.state.notices).toEqual([]);
});

test.each([0, 1, 2, 3, 4, 5])(
  'a deletion killed after %i storage calls leaves every key or none, and the other climber whole',
  async calls => {
    const device = await deviceWithSam();
    device.passTests(1);
    const sam = device.climb;
    device.actions.addClimber('Ana');
    const {id} = device.climb.climber;
    device.drill(SKILLS[0].id, '+');
    device.actions.setStrokes(
      Array.from({length: 600}, () => ({points: [[0, 0]]})),
    );
    await settle();
    device.storage.disk.set(`${id}/habits`, 'damaged');
    await device.relaunch();
    const keysBefore = keysOf(device, id);

    device.storage.killAfter(calls);
    device.actions.deleteClimber(id);
    await device.relaunch();

    // The roster is written by the second call.
    expect(names(device)).toEqual(calls < 2 ? ['Sam', 'Ana'] : ['Sam']);
    expect(keysOf(device, id)).toEqual(calls < 2 ? keysBefore : []);
    await device.actions.openClimber(sam.climber.id);
    expect(device.climb).toEqual(sam);
  },
);
