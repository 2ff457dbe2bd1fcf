import {patchesOf} from '../../src/climb/history/patches';
import {unmastered} from '../../src/climb/practice/skills';
import {createRandom} from '../../src/course/random';
import {SKILLS} from '../../src/course/route';
import {deviceWithSam} from './device';

const TAPS_A_DAY = 40;
const ACCURACY = 0.9;

/** Does what the screen suggests, and returns where that leads. */
function follow(device, to, random) {
  const {actions, state} = device;
  if (to.screen === 'lesson') {
    return actions.practiceSkill(to.skillId);
  }
  if (to.screen !== 'practice') {
    return actions.continueClimb();
  }
  if (state.pause?.kind === 'test-offer') {
    return actions.startTest(state.pause.legIndex);
  }
  return state.pause
    ? actions.dismissPause()
    : device.play(random.chance(ACCURACY) ? '+' : '-');
}

test('following the guide leads from 0 m to the certificate at 8,849 m', async () => {
  const device = await deviceWithSam();
  const random = createRandom(1953);
  expect(device.climb.standing.altitudeM).toBe(0);

  for (let day = 0; day < 100 && !device.climb.certificate; day++) {
    let to = device.actions.startWindow();
    for (let tap = 0; tap < TAPS_A_DAY; tap++) {
      to = follow(device, to, random);
    }
    const {climb} = device;
    if (climb.standing.camps.includes(3) && !device.state.isUnlocked) {
      expect(climb.standing.altitudeM).toBe(3440);
      await device.actions.buy();
    }
    device.clock.advanceHours(24);
    await device.relaunch();
    expect(device.state.notices).toEqual([]);
    expect(device.climb).toEqual(climb);
  }

  const {climb, state} = device;
  expect(climb.certificate.score).toBeGreaterThanOrEqual(20);
  expect(climb.standing.altitudeM).toBe(8849);
  expect(unmastered(climb, SKILLS).length).toBeLessThanOrEqual(1);
  const earned = patchesOf(climb, state.today).filter(patch => patch.earnedOn);
  expect(earned.filter(patch => patch.legIndex)).toHaveLength(12);
  expect(earned.map(patch => patch.id)).toContain('whole-route');
});
