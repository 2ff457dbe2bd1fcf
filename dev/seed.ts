import {storage} from '../native/storage';
import {buildProblem} from '../src/course/build';
import {loadSummaries} from '../src/storage/climbs';
import {loadDevice, saveDevice} from '../src/storage/device';
import {clock} from './adapters/clock';
import {writeDemoClimbers} from './demo/climbers';
import {writeOpenProblem} from './demo/openProblem';
import {editRecords} from './demo/records';
import {EXAMPLE_EQUATION, EXAMPLE_LINE} from './exampleProblems';
import type {Shortcuts} from './shortcuts';

/** A snapshot with no open problem makes the next launch open that climber's Home. */
function writeOpenClimber(name: string) {
  return editRecords(storage, async records => {
    const {roster} = await loadDevice(records);
    const summaries = await loadSummaries(records, roster.ids);
    const found = summaries.findLast(({climber}) => climber.name === name);
    if (!found) {
      throw new Error(`There is no climber named "${name}".`);
    }
    saveDevice(records, 'snapshot', {
      climberId: found.climber.id,
      mode: 'practice',
      savedAt: clock.now(),
    });
  });
}

function problemFrom({example, skill, tier = 'easy', seed = 0}: Shortcuts) {
  if (example) {
    return example === 'graph' ? EXAMPLE_LINE : EXAMPLE_EQUATION;
  }
  return skill ? buildProblem({skillId: skill, tier, seed}) : undefined;
}

/** Writes the climbers and the problem that the shortcuts ask for. */
export async function seedStorage(shortcuts: Shortcuts) {
  const {demo, climber} = shortcuts;
  if (demo !== undefined) {
    await writeDemoClimbers(storage, clock, demo ? demo.split(',') : undefined);
  }
  if (climber) {
    await writeOpenClimber(climber);
  }
  const problem = problemFrom(shortcuts);
  if (problem) {
    await writeOpenProblem(storage, clock, problem);
  }
}
