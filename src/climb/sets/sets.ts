import {buildProblem} from '../../course/build';
import type {Origin} from '../../course/problem';
import type {Random} from '../../course/random';
import {LEGS, type Skill} from '../../course/route';
import {drawProblem, serveProblem, withProblem, type Topic} from '../problems';
import type {Climb, Moment, ProblemSet, Served, SetMode} from '../types';
import type {Work} from '../work/types';

const RESULT_SCREENS = {test: 'test-result', window: 'window-summary'} as const;

export function scoreOf(set: ProblemSet): number {
  return set.results.filter(work => work.grade?.isCorrect).length;
}

export function isFinished(set: ProblemSet): boolean {
  return set.results.length >= set.origins.length;
}

/** The number of the problem on the screen, from 1. */
export function placeInSet(set: ProblemSet, work: Work): number {
  return set.results.length + (work.grade ? 0 : 1);
}

/** Skills in random order. None comes again before all have come. */
export function dealSkills(
  skills: Skill[],
  count: number,
  random: Random,
): Skill[] {
  const rounds = Math.ceil(count / skills.length);
  const decks = Array.from({length: rounds}, () => random.shuffle(skills));
  return decks.flat().slice(0, count);
}

/** Gives each topic its numbers, with no prompt twice. */
export function drawOrigins(
  topics: Topic[],
  random: Random,
  seenBefore: string[] = [],
): Origin[] {
  const seen = [...seenBefore];
  return topics.map(topic => {
    const {origin, prompt} = drawProblem(topic, random, seen);
    seen.push(prompt);
    return origin;
  });
}

/** The set's unfinished problem, else its next one, else its result. */
export function serveFromSet(
  climb: Climb,
  mode: SetMode,
  moment: Moment,
): Served {
  const set = climb[mode];
  if (!set) {
    return {climb, to: {screen: 'home'}};
  }
  const origin = set.origins[set.results.length];
  if (!origin) {
    return {climb, to: {screen: RESULT_SCREENS[mode]}};
  }
  if (climb.problems[mode]?.work.status === 'open') {
    return {climb, to: {screen: 'practice'}};
  }
  // The final test has no leg of its own: it needs all of them.
  const legIndex = set.legIndex || LEGS.length;
  const problem = buildProblem(origin);
  return serveProblem(climb, {problem, mode, legIndex}, moment);
}

export function beginSet(
  climb: Climb,
  plan: {mode: SetMode; legIndex: number; origins: Origin[]},
  moment: Moment,
): Served {
  const {mode, legIndex, origins} = plan;
  const set = {legIndex, origins, date: moment.today, results: [], gainM: 0};
  const cleared = withProblem(climb, mode, undefined);
  return serveFromSet({...cleared, [mode]: set}, mode, moment);
}
