import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {subDays} from 'date-fns/subDays';
import {newClimb} from '../../src/climb/climber';
import {randomFrom} from '../../src/climb/problems';
import {FINAL_TEST} from '../../src/climb/sets/tests';
import type {Climb, LocalDate} from '../../src/climb/types';
import {LEGS, legAt} from '../../src/course/route';
import type {Clock} from '../../src/services';
import type {KeyValueStorage} from '../../src/services/storage';
import {saveClimb} from '../../src/storage/climbs';
import {loadDevice, saveDevice} from '../../src/storage/device';
import type {Records} from '../../src/storage/records';
import {backAtHome, passTest, study, takeWindow, type Outing} from './history';
import {editRecords} from './records';

interface DemoClimber {
  id: string;
  name: string;
  /** One for each day of practice, the last of them today. */
  outings: Outing[];
  /** There is a day off before each run of this many. */
  streakDays: number;
}

function upToCamp(legIndex: number): Outing[] {
  return LEGS.slice(0, legIndex).flatMap(leg => [
    ...leg.skills.map(skill => study(skill)),
    takeWindow,
    passTest(leg.index),
  ]);
}

/** Two skills mastered, and three answers short of the third. */
function partWayUp(legIndex: number): Outing[] {
  const skills = legAt(legIndex).skills.slice(0, 3);
  return [
    ...upToCamp(legIndex - 1),
    ...skills.map(skill => study(skill, skill === skills.at(-1) ? 3 : 0)),
  ];
}

const DEMO_CLIMBERS: DemoClimber[] = [
  {id: 'demo-new', name: 'Noor', outings: [], streakDays: 1},
  {id: 'demo-leg-3', name: 'Sam', outings: partWayUp(3), streakDays: 12},
  {id: 'demo-camp-3', name: 'Mateo', outings: upToCamp(3), streakDays: 4},
  {id: 'demo-leg-8', name: 'Priya', outings: partWayUp(8), streakDays: 9},
  {id: 'demo-final', name: 'Kenji', outings: upToCamp(12), streakDays: 6},
  {
    id: 'demo-summit',
    name: 'Amara',
    outings: [...upToCamp(12), passTest(FINAL_TEST)],
    streakDays: 34,
  },
  {
    id: 'demo-long-name',
    name: 'Maximiliana Wolfeschlegelstein',
    outings: partWayUp(2),
    streakDays: 2,
  },
];

function writeClimber(
  records: Records,
  demo: DemoClimber,
  lastDate: LocalDate,
) {
  const random = randomFrom(demo.id);
  let climb = newClimb(demo.id, demo.name);
  saveClimb(records, climb);

  function moveOn(next: Climb) {
    saveClimb(records, next, climb);
    climb = next;
  }

  demo.outings.forEach((outing, index) => {
    const toCome = demo.outings.length - 1 - index;
    const daysOff = Math.floor(toCome / demo.streakDays);
    const day = subDays(parseISO(lastDate), toCome + daysOff);
    const today = lightFormat(day, 'yyyy-MM-dd');
    const id = `${demo.id}-${index}`;
    moveOn(
      outing(climb, {id, today, now: day.getTime(), isUnlocked: true}, random),
    );
  });

  moveOn({
    ...backAtHome(climb),
    climber: {...climb.climber, hasSeenTip: demo.outings.length > 0},
  });
}

/** Adds or resets the demo climbers, or those named. Others are left alone. */
export function writeDemoClimbers(
  storage: KeyValueStorage,
  clock: Clock,
  names?: string[],
) {
  const demos = DEMO_CLIMBERS.filter(({name}) => names?.includes(name) ?? true);
  return editRecords(storage, async records => {
    const {roster} = await loadDevice(records);
    for (const demo of demos) {
      await records.removeAllOf(demo.id);
      writeClimber(records, demo, clock.today());
    }
    const ids = new Set([...roster.ids, ...demos.map(demo => demo.id)]);
    saveDevice(records, 'roster', {...roster, ids: [...ids]});
    saveDevice(records, 'snapshot', undefined);
  });
}
