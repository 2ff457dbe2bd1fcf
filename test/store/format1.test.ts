import {accuracyOf} from '../../src/climb/history/logbook';
import {skillState} from '../../src/climb/practice/skills';
import {streakOn} from '../../src/climb/history/streak';
import {SKILLS} from '../../src/course/route';
import {selectDraft, selectStrokes} from '../../src/state/selectors';
import {createMemoryStorage} from '../standIns/storage';
import {TestDevice, settle} from './device';
// A device as the first release saved it. Never edit it to make a test pass.
import SAVED from './format1.json';

const [SAM, ZOE] = JSON.parse(SAVED['device/roster']).data.ids;

async function launchWith(changed = {}) {
  const device = new TestDevice();
  device.storage = createMemoryStorage(
    new Map(Object.entries({...SAVED, ...changed})),
  );
  device.clock.setTime('2027-03-04T13:00Z');
  device.billing.change({isUnreachable: true});
  await device.relaunch();
  return device;
}

test('a device saved in format 1 opens whole', async () => {
  const device = await launchWith();
  const {actions, climb, state} = device;
  expect(state).toMatchObject({
    firstScreen: 'practice',
    isUnlocked: true,
    settings: {soundOn: false, appearance: 'dark', reminderTime: '07:05'},
    climbers: [
      {climber: {name: 'Sam'}, standing: {altitudeM: 36}},
      {climber: {name: 'Zoë 山田'}, standing: {altitudeM: 8849}},
    ],
  });
  expect(climb.certificate).toEqual({date: '2027-03-04', score: 22});
  expect(climb.patches['camp-1'].date).toBe('2027-03-02');
  expect(streakOn(climb.streak, state.today)).toBe(4);
  expect(SKILLS.slice(0, 2).map(({id}) => skillState(climb, id))).toEqual([
    'mastered',
    'new',
  ]);
  expect(accuracyOf(climb, SKILLS)).toEqual({answered: 159, correct: 155});
  expect(climb.misses).toHaveLength(4);
  expect(await actions.readDays()).toHaveLength(4);
  expect(selectStrokes(state)).toHaveLength(3);

  const {drawing} = selectDraft(state);
  actions.act({type: 'check', response: {kind: 'drawn', drawing}});
  expect(device.open.work.status).toBe('correct');
  actions.resumeHomework();
  expect(device.open.work.steps).toMatchObject([{line: '2x = 8'}]);
  actions.startWindow();
  expect(device.play('++++')).toEqual({screen: 'window-summary'});
  actions.startTest(3);
  expect(device.play('++++++++')).toEqual({screen: 'test-result'});
  actions.startTest(2);
  expect(device.play('+++++++++')).toEqual({screen: 'test-result'});

  await actions.openClimber(SAM);
  const reads = device.storage.calls.filter(call => call.method === 'getMany');
  expect(reads.flatMap(call => call.keys)).toEqual(
    expect.arrayContaining(Object.keys(SAVED)),
  );
  expect(device.state.notices).toEqual([]);
});

const ONE_OF_EACH_KIND = new Map(
  Object.keys(SAVED)
    .filter(key => !key.startsWith(SAM))
    .reverse()
    .map(key => [key.split('/')[1], key]),
);

const DAMAGES = Object.entries({
  'cut short': text => text.slice(0, text.length / 2),
  'of the wrong type': () => '{"format":1,"data":42}',
  'with an unknown skill': text => text.replace(/"skillId":"/, '$&lost-'),
});

/** All that the app holds of Zoë, by the kind of record that it comes from. */
async function holdings(device) {
  await device.actions.openClimber(ZOE);
  const {climb, climbers, drafts, pads, settings, isUnlocked} = device.state;
  const {skills, problems, ...parts} = climb;
  const days = await device.actions.readDays();
  await settle();
  return {
    ...parts,
    skill: skills,
    problem: problems,
    draft: drafts,
    day: days.filter(day => day !== climb.latestDay),
    pad: pads,
    roster: climbers.map(({climber}) => climber.id),
    settings,
    entitlement: isUnlocked,
  };
}

/** These are rebuilt from the other records, so they cost nothing. */
const REBUILT = ['roster', 'standing'];

let whole;

beforeAll(async () => {
  whole = await holdings(await launchWith());
});

async function expectTheRestKept(device, kind) {
  const kept = await holdings(device);
  const holder = kind === 'stroke' ? 'pad' : kind;
  const lost = REBUILT.includes(kind) ? {} : {[holder]: 'lost'};
  expect({...kept, ...lost}).toEqual({...whole, ...lost});
}

/** Plays in each mode, and expects the next launch to find it all. */
async function playOn(device) {
  const {actions} = device;
  device.billing.change({isUnreachable: false});
  await actions.buy();
  actions.changeSettings({soundOn: true});
  actions.renameClimber(ZOE, 'Zoë');
  device.clock.advanceHours(24);
  for (const start of [
    actions.startWindow,
    () => actions.startTest(2),
    () => actions.practiceSkill(SKILLS[0].id),
  ]) {
    expect(start()).toEqual({screen: 'practice'});
    actions.updateDraft({choiceIndex: 0});
    actions.setStrokes([{points: [[0, 0]]}]);
    device.check(false);
  }
  const {climb} = device;
  await device.relaunch();
  expect(device.climb).toEqual(climb);
}

describe.each([...ONE_OF_EACH_KIND])('the %s record', (kind, key) => {
  const damages = DAMAGES.map(([name, damage]) => [name, damage(SAVED[key])]);

  test.each(damages.filter(([, text]) => text !== SAVED[key]))(
    '%s is set aside and told of once, and the rest is kept',
    async (_, text) => {
      const device = await launchWith({[key]: text});
      await expectTheRestKept(device, kind);
      expect(device.state.notices).toEqual(['damaged']);
      await playOn(device);
      expect(device.state.notices).toEqual([]);
      const aside = [...device.storage.disk].filter(([other]) =>
        other.includes('#aside'),
      );
      expect(aside).toEqual([[expect.stringContaining(key), text]]);
    },
  );

  test('in a newer format is told of, and never overwritten', async () => {
    const text = SAVED[key].replace('"format":1', '"format":2');
    const device = await launchWith({[key]: text});
    await expectTheRestKept(device, kind);
    expect(device.state.notices).toEqual(['newer']);
    await playOn(device);
    expect(device.storage.disk.get(key)).toBe(text);
  });
});

test('a damaged skill or stroke costs only itself', async () => {
  const device = await launchWith({
    [ONE_OF_EACH_KIND.get('skill')]: '',
    [ONE_OF_EACH_KIND.get('stroke')]: '',
  });
  const strokes = [...selectStrokes(device.state), {points: [[7, 7]]}];
  device.actions.setStrokes(strokes);
  await device.relaunch();
  expect(Object.keys(device.climb.skills)).toHaveLength(95);
  expect(strokes).toHaveLength(3);
  expect(selectStrokes(device.state)).toEqual(strokes);
});
