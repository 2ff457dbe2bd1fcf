import {sum} from 'simple-statistics';
import type {MistakeId} from '../../algebra/mistakes/ids';
import {LOGBOOK} from '../../config/climb';
import {SKILLS, type Skill} from '../../course/route';
import {progressOf} from '../practice/skills';
import type {Climb, DayLog, LocalDate, Tally} from '../types';

export interface SkillAccuracy extends Tally {
  skill: Skill;
}

export interface MistakeCount {
  mistake: MistakeId;
  count: number;
  /** Where it was made most often. */
  skill: Skill;
}

export interface DayAltitude {
  date: LocalDate;
  altitudeM: number;
}

/** One point for each date, oldest first. A clock set back makes no dip. */
export function altitudeByDay(days: DayLog[]): DayAltitude[] {
  const oldestFirst = [...days].sort((one, other) =>
    one.date < other.date ? -1 : 1,
  );
  const points = new Map<LocalDate, DayAltitude>();
  let altitudeM = 0;
  for (const day of oldestFirst) {
    altitudeM = Math.max(altitudeM, day.altitudeM);
    points.set(day.date, {date: day.date, altitudeM});
  }
  return [...points.values()];
}

export function daysPracticed(days: DayLog[]): number {
  return new Set(days.map(day => day.date)).size;
}

/** For a leg's skills, one skill, or the whole route. */
export function accuracyOf(climb: Climb, skills: Skill[]): Tally {
  const tallies = skills.map(skill => progressOf(climb, skill.id));
  return {
    answered: sum(tallies.map(tally => tally.answered)),
    correct: sum(tallies.map(tally => tally.correct)),
  };
}

/** Weakest first. A skill that was never missed is not among them. */
export function weakestSkills(climb: Climb): SkillAccuracy[] {
  const share = ({correct, answered}: Tally) => correct / answered;
  return SKILLS.map(skill => ({skill, ...accuracyOf(climb, [skill])}))
    .filter(row => row.answered >= LOGBOOK.answersToJudge && share(row) < 1)
    .sort((one, other) => share(one) - share(other))
    .slice(0, LOGBOOK.weakSkills);
}

function mistakesIn(climb: Climb, skill: Skill): MistakeCount[] {
  const counts = Object.entries(progressOf(climb, skill.id).mistakes);
  return counts.map(([id, count]) => ({
    mistake: id as MistakeId,
    count,
    skill,
  }));
}

function mostFirst(one: MistakeCount, other: MistakeCount): number {
  return other.count - one.count;
}

export function frequentMistakes(climb: Climb): MistakeCount[] {
  const bySkill = SKILLS.flatMap(skill => mistakesIn(climb, skill));
  const totals = new Map<MistakeId, MistakeCount>();
  for (const row of bySkill.sort(mostFirst)) {
    const total = totals.get(row.mistake) ?? {...row, count: 0};
    totals.set(row.mistake, {...total, count: total.count + row.count});
  }
  return [...totals.values()].sort(mostFirst).slice(0, LOGBOOK.mistakes);
}
