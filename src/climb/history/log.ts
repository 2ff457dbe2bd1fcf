import {LOGBOOK} from '../../config/climb';
import type {Problem} from '../../course/problem';
import {progressOf, withProgress} from '../practice/skills';
import type {Climb, DayLog, LocalDate, SkillProgress, Tally} from '../types';
import type {Grade} from '../work/types';

function tallied<Counts extends Tally>(tally: Counts, grade: Grade): Counts {
  return {
    ...tally,
    answered: tally.answered + 1,
    correct: tally.correct + (grade.isCorrect ? 1 : 0),
  };
}

function dayLog({latestDay, standing}: Climb, date: LocalDate): DayLog {
  return latestDay?.date === date
    ? latestDay
    : {date, answered: 0, correct: 0, altitudeM: standing.altitudeM};
}

function withMistake(progress: SkillProgress, {mistake}: Grade): SkillProgress {
  if (!mistake) {
    return progress;
  }
  const count = (progress.mistakes[mistake] ?? 0) + 1;
  return {...progress, mistakes: {...progress.mistakes, [mistake]: count}};
}

/** Adds a graded answer to the counts that the Logbook reads. */
export function logAnswer(
  climb: Climb,
  {origin, title, math}: Problem,
  grade: Grade,
  date: LocalDate,
): Climb {
  const latestDay = tallied(dayLog(climb, date), grade);
  if (!origin) {
    return {...climb, latestDay};
  }
  const miss = {origin, date, title, math, mistake: grade.mistake};
  const misses = grade.isCorrect
    ? climb.misses
    : [miss, ...climb.misses].slice(0, LOGBOOK.misses);
  const progress = tallied(progressOf(climb, origin.skillId), grade);
  const logged = {...climb, latestDay, misses};
  return withProgress(logged, origin.skillId, withMistake(progress, grade));
}

export function logAltitude(climb: Climb, date: LocalDate): Climb {
  const {altitudeM} = climb.standing;
  return {...climb, latestDay: {...dayLog(climb, date), altitudeM}};
}
