import {deviceWithSam, settle} from '../../test/store/device';
import {SKILLS} from '../course/route';
import {selectDraft, selectStrokes} from './selectors';

const strokes = length =>
  Array.from({length}, (_, index) => ({points: [[1000 + index, 0]]}));
let device;

beforeEach(async () => {
  device = await deviceWithSam();
  device.actions.practiceSkill(SKILLS[0].id);
});

const strokeKeys = () =>
  [...device.storage.disk.keys()].filter(key => key.includes('/stroke/'));

test('a key press changes the drafts and nothing else', () => {
  const before = device.state;
  device.actions.updateDraft({choiceIndex: 1});
  const changed = Object.keys(before).filter(
    key => before[key] !== device.state[key],
  );
  expect(changed).toEqual(['drafts']);
});

test('a key press writes one record', async () => {
  await settle();
  device.storage.calls.splice(0);
  device.actions.updateDraft({choiceIndex: 1});
  await settle();
  expect(device.storage.calls.flatMap(call => call.keys)).toHaveLength(1);
});

test('each problem has its own draft and scratchpad', () => {
  device.actions.updateDraft({choiceIndex: 1});
  device.actions.setStrokes(strokes(2));
  const desk = () => [selectDraft(device.state), selectStrokes(device.state)];
  device.actions.startWindow();
  expect(desk()).toEqual([{}, []]);
  device.actions.continueClimb();
  expect(desk()).toEqual([{choiceIndex: 1}, strokes(2)]);
  device.play('+');
  expect(desk()).toEqual([{}, []]);
});

test('the 501st stroke writes as much as the first', async () => {
  async function bytesForOneMore(pad) {
    device.actions.setStrokes(pad);
    await settle();
    device.storage.calls.length = 0;
    device.actions.setStrokes([...pad, ...strokes(1)]);
    await settle();
    expect(device.storage.calls).toHaveLength(1);
    return device.storage.calls[0].bytes;
  }
  const onEmpty = await bytesForOneMore([]);
  expect(await bytesForOneMore(strokes(500))).toBeLessThan(onEmpty * 1.05);
});

test('erased strokes, and those of an earlier problem, leave no key', async () => {
  const pad = strokes(1200);
  device.actions.setStrokes(pad);
  device.actions.setStrokes([pad[0], pad[2]]);
  await settle();
  const widest = Math.max(...device.storage.calls.map(({keys}) => keys.length));
  expect(widest).toBe(500);

  await device.relaunch();
  expect(selectStrokes(device.state)).toEqual([pad[0], pad[2]]);
  expect(strokeKeys()).toHaveLength(2);
  device.play('+');
  device.actions.setStrokes(strokes(1));
  await settle();
  expect(strokeKeys()).toHaveLength(1);
});

test('an unfinished test keeps its typing and strokes while another is tried', async () => {
  device.actions.startTest(1);
  device.actions.updateDraft({choiceIndex: 1});
  device.actions.setStrokes(strokes(3));
  device.actions.startTest(2);
  device.actions.updateDraft({choiceIndex: 2});
  device.actions.setStrokes(strokes(1));
  await settle();
  await device.relaunch();

  device.actions.startTest(1);
  expect(selectDraft(device.state)).toEqual({choiceIndex: 1});
  expect(selectStrokes(device.state)).toEqual(strokes(3));
});
