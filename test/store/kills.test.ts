import {isDeepStrictEqual} from 'node:util';
import fc from 'fast-check';
import {isSkillOpen, nextCamp} from '../../src/climb/legs';
import {accuracyOf} from '../../src/climb/history/logbook';
import {skillState} from '../../src/climb/practice/skills';
import {SKILLS} from '../../src/course/route';
import {loadClimberState} from '../../src/state/climbers';
import {selectProblem} from '../../src/state/selectors';
import {loadEarlierDays} from '../../src/storage/climbs';
import {climberIdIn} from '../../src/storage/keys';
import {createRecords} from '../../src/storage/records';
import {createMemoryStorage} from '../standIns/storage';
import {DEEDS} from './deeds';
import {deviceWithSam, settle} from './device';

const KILLS = process.env.LONG_RUN ? 10_000 : 100;
const KILLS_PER_RUN = 25;

const plain = value => JSON.parse(JSON.stringify(value));

/**
 * A world is every climber's records, with our own count of their answers.
 * The model keeps each world since the last that was surely saved. Whatever a
 * kill leaves on the disk must be exactly one of them.
 */
class Model {
  constructor(device) {
    this.device = device;
    this.worlds = [{}];
    this.observe(0);
  }

  observe(newAnswers) {
    const {climb, climbers, drafts, pads} = this.device.state;
    const last = this.worlds.at(-1);
    const world = {};
    for (const {climber} of climbers) {
      const before = last[climber.id];
      if (climber.id === climb?.climber.id) {
        const answers = (before?.answers ?? 0) + newAnswers;
        world[climber.id] = {climb, drafts, pads, answers};
        expectSound(climb, answers, before?.climb);
      } else {
        world[climber.id] = {...before, climb: {...before.climb, climber}};
      }
    }
    const isSaved =
      !this.isDying && !this.device.state.notices.includes('unsaved');
    this.worlds = isSaved ? [world] : [...this.worlds, world];
  }

  async do([name, dice]) {
    const {device} = this;
    const before = selectProblem(device.state);
    DEEDS[name](device, dice);
    const after = selectProblem(device.state);
    const isGraded =
      before &&
      before.id === after?.id &&
      !before.work.grade &&
      after.work.grade;
    await settle();
    this.observe(isGraded && before.work.mode !== 'homework' ? 1 : 0);

    const origin = selectProblem(device.state)?.work.problem.origin;
    expect(
      !origin || isSkillOpen(origin.skillId, device.state.isUnlocked),
    ).toBe(true);
  }

  async killDuring({lastDeeds, calls, launchCalls}) {
    const {device} = this;
    this.isDying = true;
    device.storage.killAfter(calls);
    for (const deed of lastDeeds) {
      await this.do(deed);
    }
    // The next launch, which may have a deletion to finish, is killed too.
    await device.kill();
    device.storage.killAfter(launchCalls);
    device.actions.launch();
    await device.relaunch();
    this.isDying = false;

    expect(device.state).toMatchObject({status: 'ready', notices: []});
    const found = plain(await worldOnDisk(device));
    const match = this.worlds.find(world =>
      isDeepStrictEqual(plain(world), found),
    );
    if (!match) {
      expect(found).toEqual(plain(this.worlds[0]));
    }
    this.worlds = [found];
  }
}

function expectSound(climb, answers, before) {
  const {altitudeM} = climb.standing;
  const learning = Object.keys(climb.skills).filter(
    id => skillState(climb, id) === 'learning',
  );
  expect(accuracyOf(climb, SKILLS).answered).toBe(answers);
  expect(learning.length).toBeLessThanOrEqual(1);
  expect(altitudeM).toBeGreaterThanOrEqual(before?.standing.altitudeM ?? 0);
  expect(altitudeM).toBeLessThanOrEqual(nextCamp(climb.standing).endAltitudeM);
}

async function worldOnDisk({state, storage}) {
  const ids = state.climbers.map(({climber}) => climber.id);
  const owners = [...storage.disk.keys()].flatMap(
    key => climberIdIn(key) ?? [],
  );
  expect(new Set(owners)).toEqual(new Set(ids));

  const onUnusable = jest.fn();
  const copy = createMemoryStorage(new Map(storage.disk));
  const records = createRecords(copy, {newId: () => 'copy', onUnusable});
  const world = {};
  for (const id of ids) {
    const {climb, drafts, pads} = await loadClimberState(records, id);
    const days = (await loadEarlierDays(records, id)).concat(
      climb.latestDay ?? [],
    );
    const answers = days.reduce((sum, day) => sum + day.answered, 0);
    world[id] = {climb, drafts, pads, answers};
  }
  expect(onUnusable).not.toHaveBeenCalled();
  return world;
}

const dice = fc.noBias(fc.nat(999));
const deed = fc.tuple(fc.noBias(fc.constantFrom(...Object.keys(DEEDS))), dice);

/** Enough answers in a row to finish a test or master a skill. */
const spell = fc.array(dice, {minLength: 3, maxLength: 10}).map(rolls =>
  rolls.flatMap(roll => [
    ['next', roll],
    ['answer', roll],
  ]),
);

const deeds = maxLength =>
  fc
    .array(fc.oneof({arbitrary: fc.tuple(deed), weight: 5}, spell), {
      minLength: 1,
      maxLength,
    })
    .map(groups => groups.flat());

const life = fc.record({
  firstDeeds: deeds(8),
  lastDeeds: deeds(3),
  calls: fc.nat(4),
  launchCalls: fc.nat(8),
  pickerDice: dice,
});

test(`nothing saved is lost or counted twice in ${KILLS} kills`, async () => {
  const lives = fc.array(life, {
    minLength: KILLS_PER_RUN,
    maxLength: KILLS_PER_RUN,
  });
  const survivesKills = fc.asyncProperty(lives, async run => {
    const model = new Model(await deviceWithSam());
    await settle();
    for (const {firstDeeds, pickerDice, ...death} of run) {
      const picker = model.device.state.climb ? [] : [['switch', pickerDice]];
      for (const each of [...picker, ...firstDeeds]) {
        await model.do(each);
      }
      await model.killDuring(death);
    }
  });
  await fc.assert(survivesKills, {
    seed: 8849,
    numRuns: KILLS / KILLS_PER_RUN,
    endOnFailure: true,
  });
}, 3_600_000);
