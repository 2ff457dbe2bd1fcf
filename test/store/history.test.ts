import {SKILLS} from '../../src/course/route';
import {deviceWithSam, settle} from './device';

function practiceFor(device, days) {
  for (let day = 0; day < days; day++) {
    device.clock.advanceHours(24);
    device.drill(SKILLS[0].id, '+-');
  }
}

/** The bytes that a launch to Home reads, and that twenty answers write. */
async function traffic(device) {
  const takeBytes = () =>
    device.storage.calls.splice(0).reduce((sum, call) => sum + call.bytes, 0);
  device.actions.leave();
  await device.relaunch();
  const {calls} = device.storage;
  expect(new Set(calls.map(call => call.method))).toEqual(new Set(['getMany']));
  expect(calls.flatMap(call => call.keys).join()).not.toContain('/day/');
  const read = takeBytes();
  for (let answers = 0; answers < 20; answers++) {
    device.drill(SKILLS[0].id, answers % 2 ? '-' : '+');
    await settle();
  }
  return {read, written: takeBytes()};
}

test('ten times the history is no more to read at launch, or to write for an answer', async () => {
  const device = await deviceWithSam();
  practiceFor(device, 40);
  const early = await traffic(device);
  practiceFor(device, 360);
  const late = await traffic(device);
  expect(late.read).toBeLessThan(early.read * 1.2);
  expect(late.written).toBeLessThan(early.written * 1.2);
  expect(await device.actions.readDays()).toHaveLength(400);
});
