import {newClimb} from '../../src/climb/climber';
import {serveProblem} from '../../src/climb/problems';
import type {Problem} from '../../src/course/problem';
import type {Clock} from '../../src/services';
import type {KeyValueStorage} from '../../src/services/storage';
import {loadClimb, saveClimb} from '../../src/storage/climbs';
import {loadDevice, saveDevice} from '../../src/storage/device';
import type {Records} from '../../src/storage/records';
import {editRecords} from './records';

/** Whoever was practicing, else the first climber, else a new one. */
async function someClimb(records: Records) {
  const {roster, snapshot} = await loadDevice(records);
  const id = snapshot?.climberId ?? roster.ids[0];
  if (id) {
    return loadClimb(records, id);
  }
  const climb = newClimb(records.newId(), 'Sam');
  saveClimb(records, climb);
  saveDevice(records, 'roster', {...roster, ids: [climb.climber.id]});
  return climb;
}

/** The next launch opens this problem in Practice. */
export function writeOpenProblem(
  storage: KeyValueStorage,
  clock: Clock,
  problem: Problem,
) {
  return editRecords(storage, async records => {
    const before = await someClimb(records);
    const mode = 'practice';
    // Filed under the first leg, so that it opens with or without the purchase.
    const {climb} = serveProblem(
      before,
      {problem, mode, legIndex: 1},
      {id: records.newId()},
    );
    saveClimb(records, climb, before);
    saveDevice(records, 'snapshot', {
      climberId: climb.climber.id,
      mode,
      savedAt: clock.now(),
    });
  });
}
