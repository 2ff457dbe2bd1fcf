import {EXAMPLE_EQUATION} from '../../dev/exampleProblems';
import {deviceWithSam} from '../../test/store/device';
import {legAt, skillById} from '../course/route';
import {selectProblem} from '../state/selectors';
import {legAccess, nextCamp, playingLeg} from './legs';
import {FINAL_TEST, testAhead} from './sets/tests';

const [paidSkill, nextPaidSkill] = legAt(4).skills;
const [freeSkill] = legAt(3).skills;

const WAYS_INTO_LEG_4 = {
  practice: actions => actions.practiceSkill(paidSkill.id),
  test: actions => actions.startTest(4),
  homework: actions => actions.startHomework(EXAMPLE_EQUATION, 4),
};

async function atCamp3(isUnlocked) {
  const device = await deviceWithSam({isUnlocked});
  device.passTests(1, 2, 3);
  return device;
}

test('every way into a locked leg leads to Unlock', async () => {
  const {actions} = await atCamp3(false);
  for (const enter of Object.values(WAYS_INTO_LEG_4)) {
    expect(enter(actions)).toEqual({screen: 'unlock'});
  }
  expect(actions.startTest(FINAL_TEST)).toEqual({screen: 'unlock'});
});

test('at camp 3 without the purchase, leg 3 goes on and no locked test is named', async () => {
  const device = await atCamp3(false);
  const {standing} = device.climb;
  expect(playingLeg(standing, false).index).toBe(3);
  expect(nextCamp(standing).index).toBe(4);
  expect(testAhead(standing, false)).toBeUndefined();
  expect(testAhead(standing, true)).toBe(4);
  device.actions.startWindow();
  device.play('+++++');
  expect(device.climb.window).toMatchObject({legIndex: 3, gainM: 0});
  expect(device.climb.patches['clear-skies']).toBeDefined();
});

describe('after a refund', () => {
  test('progress is kept, read-only, and left out of practice', async () => {
    const device = await atCamp3(true);
    device.master(paidSkill);
    device.drill(nextPaidSkill.id, '+');
    const {standing} = device.climb;
    await device.refund();

    const access = [3, 4, 5].map(index =>
      legAccess(device.climb, legAt(index), false),
    );
    expect(access).toEqual(['open', 'read-only', 'locked']);
    expect(device.actions.continueClimb()).toEqual({
      screen: 'lesson',
      skillId: freeSkill.id,
    });
    device.actions.practiceSkill(freeSkill.id);
    for (let turn = 0; turn < 10; turn++) {
      expect(device.origin.skillId).toBe(freeSkill.id);
      device.play('h');
    }
    expect(device.climb.standing).toEqual(standing);
    expect(device.climb.skills[paidSkill.id].isMastered).toBe(true);
  });

  test.each([
    ...Object.entries(WAYS_INTO_LEG_4),
    ['window', actions => actions.startWindow()],
  ])('an open %s problem is not resumed', async (_, enter) => {
    const device = await atCamp3(true);
    expect(enter(device.actions)).toEqual({screen: 'practice'});
    await device.refund();
    expect(selectProblem(device.state)).toBeUndefined();
    expect(device.actions.next().screen).not.toBe('practice');
    await device.relaunch();
    expect(device.state.firstScreen).toBe('home');
  });

  test('an unfinished window gives way to that of leg 3', async () => {
    const device = await atCamp3(true);
    device.actions.startWindow();
    await device.refund();
    device.actions.startWindow();
    const legs = device.climb.window.origins.map(
      ({skillId}) => skillById(skillId).legIndex,
    );
    expect(Math.max(...legs)).toBe(3);
  });
});
