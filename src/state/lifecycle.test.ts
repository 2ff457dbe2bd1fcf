import {TestDevice, deviceWithSam, settle} from '../../test/store/device';
import {skillState} from '../climb/practice/skills';
import {offersFor} from '../climb/work/offers';
import {SKILLS} from '../course/route';
import {typeText} from '../typeset/entry/keyboard';
import {EMPTY_ENTRY} from '../typeset/entry/rows';
import {selectDraft, selectProblem, selectStrokes} from './selectors';

const SKILL = SKILLS[0].id;
const STROKES = [{points: [[1, 2]]}];

test('the app opens on Home with one climber, and otherwise on the picker', async () => {
  const device = new TestDevice();
  const screens = [];
  for (const name of ['Sam', 'Ana', 'Lee']) {
    await device.relaunch();
    screens.push(device.state.firstScreen);
    device.actions.addClimber(name);
  }
  expect(screens).toEqual(['picker', 'home', 'picker']);
});

test('a kill brings back the second climber’s problem, step, hint, entry and strokes', async () => {
  const device = await deviceWithSam();
  const sam = device.climb;
  device.actions.addClimber('Ana');
  device.actions.practiceSkill('two-step-equations');
  offersFor(device.open.work).forEach(offer =>
    device.actions.act({type: 'move', offer}),
  );
  device.actions.act({type: 'hint'});
  const answer = typeText(EMPTY_ENTRY, '-7').entry;
  device.actions.updateDraft({answer});
  device.actions.updateDraft({ownLine: EMPTY_ENTRY});
  device.actions.setStrokes(STROKES);
  const ana = device.climb;

  await device.relaunch();
  expect(device.state.firstScreen).toBe('practice');
  expect(device.climb).toEqual(ana);
  expect(device.open.work).toMatchObject({steps: [{stage: 0}], hintLevel: 1});
  expect(answer.row).toHaveLength(2);
  expect(selectDraft(device.state)).toEqual({answer, ownLine: EMPTY_ENTRY});
  expect(selectStrokes(device.state)).toEqual(STROKES);
  await device.actions.openClimber(sam.climber.id);
  expect(device.climb).toEqual(sam);
});

test('a kill right after the mastering answer keeps it, once', async () => {
  const device = await deviceWithSam();
  device.drill(SKILL, '+++++++');
  await settle();
  device.storage.killAfter(1);
  device.check(true);
  await device.relaunch();
  device.play('+');
  expect(skillState(device.climb, SKILL)).toBe('mastered');
  expect(device.climb.standing.altitudeM).toBe(8 * 18);
  expect(device.state.pause.kind).toBe('mastered');
});

test.each([
  ['23.9 hours', device => device.clock.advanceHours(23.9), 'practice'],
  ['24 hours', device => device.clock.advanceHours(24), 'home'],
  ['leaving', device => device.actions.leave(), 'home'],
])('after %s, the place in a test is kept', async (_, happen, firstScreen) => {
  const device = await deviceWithSam();
  device.actions.startTest(1);
  device.play('+-');
  const {open} = device;
  happen(device);
  await device.relaunch();
  expect(device.state.firstScreen).toBe(firstScreen);
  device.actions.startTest(1);
  expect(device.open).toEqual(open);
  expect(device.climb.test.results).toHaveLength(2);
});

test('a failed read at launch changes nothing, and can be tried again', async () => {
  const device = await deviceWithSam();
  await device.kill();
  device.storage.failing.reads = true;
  await device.actions.launch();
  await settle();
  expect(device.state.status).toBe('failed');
  expect(device.storage.calls).toEqual([]);
  device.storage.failing.reads = false;
  await device.actions.launch();
  expect(device.climb.climber.name).toBe('Sam');
});

test('the date turns over at local midnight', async () => {
  const device = await deviceWithSam();
  device.clock.setZone('Asia/Kathmandu');
  device.clock.setTime('2027-03-01T18:15Z');
  await device.actions.tick();
  expect(device.state.today).toBe('2027-03-02');
});

describe('after a screen crashes', () => {
  test('its problem is not restored, and a test goes on with another', async () => {
    const device = await deviceWithSam();
    device.actions.startTest(1);
    device.play('++');
    const crashed = device.origin;
    device.actions.discardProblem();
    expect(selectProblem(device.state)).toBeUndefined();

    await device.relaunch();
    expect(device.state.firstScreen).toBe('home');
    device.actions.startTest(1);
    expect(device.climb.test.results).toHaveLength(2);
    expect(device.origin.skillId).toBe(crashed.skillId);
    expect(device.origin.seed).not.toBe(crashed.seed);
  });

  test('a problem that was only waiting is kept', async () => {
    const device = await deviceWithSam();
    device.actions.practiceSkill(SKILL);
    const {open} = device;
    device.actions.leave();
    device.actions.discardProblem();
    expect(device.open).toBe(open);
  });
});
