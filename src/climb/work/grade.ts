import type {Grade, Work} from './types';

/** Only the first graded Check counts, so a grade that is there stays. */
export function firstGrade(
  work: Work,
  outcome: Omit<Grade, 'isHintFree'>,
): Grade {
  return work.grade ?? {...outcome, isHintFree: work.hintsUsed === 0};
}
