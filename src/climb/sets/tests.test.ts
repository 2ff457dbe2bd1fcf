import {deviceWithSam} from '../../../test/store/device';
import {buildProblem} from '../../course/build';
import {promptOf} from '../../course/prompt';
import {LEGS, SKILLS, legAt, skillById} from '../../course/route';
import {nextGain} from '../altitude';
import {newClimb} from '../climber';
import {playingLeg} from '../legs';
import {placeInSet} from './sets';
import {skillState} from '../practice/skills';
import {FINAL_TEST, startTest} from './tests';

const ALL_CAMPS = LEGS.map(leg => leg.index);
const promptsOf = set => set.origins.map(buildProblem).map(promptOf);
let device;

beforeEach(async () => {
  device = await deviceWithSam({isUnlocked: true});
});

describe('altitude', () => {
  test.each([
    [0, [], 18],
    [1390, [], 10],
    [1400, [], 0],
    [1400, [2, 3], 0],
    [2850, [1, 2], 7],
    [8849, ALL_CAMPS, 0],
  ])(
    'at %i m with camps %j, a right answer earns %i',
    (altitudeM, camps, gain) => {
      expect(nextGain({altitudeM, camps}, true)).toBe(gain);
    },
  );

  test('practice, a test and the Weather Window all earn the playing leg’s gain', () => {
    device.drill(legAt(3).skills[0].id, '+-');
    device.actions.startTest(2);
    device.play('+-');
    device.actions.startWindow();
    device.play('+-');
    expect(device.climb.standing.altitudeM).toBe(3 * 18);
  });

  test('the climber stands at the end of the unbroken run of camps', () => {
    device.passTests(2, 4);
    expect(device.climb.standing.altitudeM).toBe(20 * 18);
    device.passTests(1);
    expect(device.climb.standing.altitudeM).toBe(2850);
    expect(playingLeg(device.climb.standing, true).index).toBe(3);
  });
});

describe('a camp test', () => {
  test('covers its leg at medium and hard, with no prompt twice', () => {
    for (let seed = 0; seed < 200; seed++) {
      const leg = LEGS[seed % LEGS.length];
      const moment = {
        id: `test-${seed}`,
        today: '2027-03-01',
        isUnlocked: true,
      };
      const set = startTest(newClimb('id', 'Sam'), leg.index, moment).climb
        .test;
      const valuesOf = field =>
        new Set(set.origins.map(origin => origin[field]));
      expect(new Set(promptsOf(set)).size).toBe(10);
      expect(valuesOf('skillId')).toEqual(
        new Set(leg.skills.map(({id}) => id)),
      );
      expect(valuesOf('tier')).toEqual(new Set(['medium', 'hard']));
    }
  });

  test('fails at 7, passes at 8, and has new problems on a retake', () => {
    device.actions.startTest(1);
    expect(device.play('+++++++---')).toEqual({screen: 'test-result'});
    expect(device.climb.standing.camps).toEqual([]);
    const firstTry = promptsOf(device.climb.test);

    device.actions.startTest(1);
    device.play('--++++++++');
    expect(new Set([...firstTry, ...promptsOf(device.climb.test)]).size).toBe(
      20,
    );
    expect(device.climb.standing).toEqual({altitudeM: 1400, camps: [1]});
  });

  test('keeps the camp and the best score after a worse retake', () => {
    device.passTests(1);
    device.actions.startTest(1);
    device.play('----------');
    expect(device.climb.standing).toEqual({altitudeM: 1400, camps: [1]});
    expect(device.climb.scores[1]).toBe(10);
  });

  test('gives each problem one graded Check, and counts Skip as a miss', () => {
    device.actions.startTest(1);
    device.check(false);
    device.check(true);
    expect(placeInSet(device.climb.test, device.open.work)).toBe(1);
    device.actions.next();
    expect(placeInSet(device.climb.test, device.open.work)).toBe(2);
    device.actions.act({type: 'give-up'});
    expect(device.climb.test.results.map(work => work.status)).toEqual([
      'wrong',
      'given-up',
    ]);
  });

  test('waits, unfinished, while the climber practices or takes another', () => {
    device.actions.startTest(1);
    device.play('++-');
    const {open} = device;
    device.drill(SKILLS[0].id, '+');
    device.passTests(2);
    device.actions.startTest(1);
    expect(device.open).toBe(open);
    expect(device.climb.test.results).toHaveLength(3);
    expect(device.climb.parkedTests).toEqual([]);
  });

  test('when passed, masters nothing and sets the learning skill back to new', () => {
    device.drill(SKILLS[0].id, '++');
    device.passTests(1);
    const states = legAt(1).skills.map(({id}) => skillState(device.climb, id));
    expect(states).toEqual(['new', ...Array(7).fill('later')]);
    expect(device.actions.continueClimb()).toEqual({
      screen: 'lesson',
      skillId: legAt(2).skills[0].id,
    });
  });
});

describe('the final test', () => {
  test('opens with the twelfth camp, and has two problems from each leg', () => {
    device.passTests(...ALL_CAMPS.slice(1));
    expect(device.actions.startTest(FINAL_TEST)).toEqual({screen: 'home'});
    device.passTests(1);
    device.actions.startTest(FINAL_TEST);
    const legs = device.climb.test.origins.map(
      ({skillId}) => skillById(skillId).legIndex,
    );
    expect(legs).toEqual(ALL_CAMPS.flatMap(index => [index, index]));
  });

  test('passes at 20, and the certificate keeps the first pass', () => {
    function sit(score) {
      device.clock.advanceHours(24);
      device.actions.startTest(FINAL_TEST);
      device.play('+'.repeat(score).padEnd(24, '-'));
      return device.climb.certificate;
    }
    device.passTests(...ALL_CAMPS);
    expect(sit(19)).toBeUndefined();
    expect(sit(20)).toEqual({date: '2027-03-03', score: 20});
    expect(sit(24)).toEqual({date: '2027-03-03', score: 20});
  });
});
