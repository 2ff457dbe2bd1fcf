import {newClimb} from '../climb/climber';
import {standingFromScores} from '../climb/sets/tests';
import type {Climb, Climber, ClimberSummary, DayLog} from '../climb/types';
import {SKILLS} from '../course/route';
import {t} from '../i18n';
import {climberKeys} from './keys';
import type {Change, Records} from './records';
import {MODES} from './schemas/basics';
import {
  PART_SCHEMAS,
  dayLog,
  openProblem,
  skillProgress,
  type Part,
} from './schemas/climb';

const PARTS = Object.keys(PART_SCHEMAS) as Part[];
const SKILL_IDS = SKILLS.map(skill => skill.id);

/** A table of the values that are there. */
export function tableOf<Name extends string, Value>(
  names: readonly Name[],
  valueOf: (name: Name) => Value | undefined,
): Partial<Record<Name, Value>> {
  const table: Partial<Record<Name, Value>> = {};
  for (const name of names) {
    const value = valueOf(name);
    if (value !== undefined) {
      table[name] = value;
    }
  }
  return table;
}

/** Rules never mutate, so what has changed is what is no longer identical. */
function changesIn<Name extends string>(
  names: readonly Name[],
  keyOf: (name: Name) => string,
  after: Partial<Record<Name, unknown>>,
  before?: Partial<Record<Name, unknown>>,
): Change[] {
  return names
    .filter(name => after[name] !== before?.[name])
    .map(name => [keyOf(name), after[name]]);
}

/** Writes, in one transaction, the records that differ from `before`. */
export function saveClimb(records: Records, climb: Climb, before?: Climb) {
  const keys = climberKeys(climb.climber.id);
  const changes = [
    ...changesIn<Part>(PARTS, keys.part, climb, before),
    ...changesIn(SKILL_IDS, keys.skill, climb.skills, before?.skills),
    ...changesIn(MODES, keys.problem, climb.problems, before?.problems),
  ];
  const lastDay = before?.latestDay;
  if (lastDay && lastDay.date !== climb.latestDay?.date) {
    changes.push([keys.day(lastDay.date, records.newId()), lastDay]);
  }
  records.write(changes);
}

export function saveClimber(records: Records, climber: Climber) {
  records.write([[climberKeys(climber.id).part('climber'), climber]]);
}

/** A record that is missing or damaged starts afresh; the others are kept. */
export async function loadClimb(records: Records, id: string): Promise<Climb> {
  const keys = climberKeys(id);
  const take = await records.read([
    ...PARTS.map(keys.part),
    ...SKILL_IDS.map(keys.skill),
    ...MODES.map(keys.problem),
  ]);
  const parts = tableOf(PARTS, part =>
    take<unknown>(keys.part(part), PART_SCHEMAS[part]),
  ) as Partial<Climb>;
  const climb = {
    ...newClimb(id, t('storage.unnamedClimber')),
    ...parts,
    skills: tableOf(SKILL_IDS, skill => take(keys.skill(skill), skillProgress)),
    problems: tableOf(MODES, mode => take(keys.problem(mode), openProblem)),
  };
  if (parts.climber && parts.standing) {
    return climb;
  }
  const mended = {
    ...climb,
    standing: parts.standing ?? standingFromScores(climb),
  };
  saveClimb(records, mended);
  return mended;
}

/** Two small records for each climber, however long the climb. */
export async function loadSummaries(
  records: Records,
  ids: string[],
): Promise<ClimberSummary[]> {
  const take = await records.read(
    ids
      .map(climberKeys)
      .flatMap(({part}) => [part('climber'), part('standing')]),
  );
  const summaries = ids.map(id => {
    const {part} = climberKeys(id);
    const climber = take(part('climber'), PART_SCHEMAS.climber);
    const standing = take(part('standing'), PART_SCHEMAS.standing);
    return climber && standing ? {climber, standing} : loadClimb(records, id);
  });
  return Promise.all(summaries);
}

/** The days before the latest. Only the Logbook reads them. */
export async function loadEarlierDays(
  records: Records,
  id: string,
): Promise<DayLog[]> {
  const allKeys = await records.allKeys();
  const keys = allKeys.filter(climberKeys(id).isDay).sort();
  const take = await records.read(keys);
  return keys.flatMap(key => take(key, dayLog) ?? []);
}
