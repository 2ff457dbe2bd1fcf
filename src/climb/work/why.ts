import {lessonFor} from '../../course/lessons';
import type {Sentence} from '../../i18n';
import {hintsFor} from './radio';
import type {Work} from './types';

/** The reason for the last move, or the skill's idea before any move. */
export function whyFor(work: Work): Sentence {
  const last = work.steps.at(-1);
  if (last) return last.why;
  const {origin} = work.problem;
  // Homework has no skill, so it gets the aim of its first step.
  return origin ? lessonFor(origin.skillId).idea : hintsFor(work)[0].text;
}
