import {MAX_REDRAWS} from '../config/climb';
import {buildProblem} from '../course/build';
import type {Origin, Problem} from '../course/problem';
import {promptOf} from '../course/prompt';
import {createRandom, hashText, type Random} from '../course/random';
import {isLegOpen} from './legs';
import type {Climb, Moment, OpenProblem, Served, SetMode} from './types';
import {startWork} from './work/advance';
import type {Mode} from './work/types';

/** A problem before its numbers are drawn. */
export type Topic = Omit<Origin, 'seed'>;

const MAX_SEED = 2 ** 31 - 1;

export function randomFrom(text: string): Random {
  return createRandom(hashText(text));
}

/** Draws numbers until the prompt is none of those already seen. */
export function drawProblem(topic: Topic, random: Random, seen: string[]) {
  for (let draws = 1; ; draws++) {
    const {skillId, tier} = topic;
    const origin = {skillId, tier, seed: random.integer(0, MAX_SEED)};
    const problem = buildProblem(origin);
    const prompt = promptOf(problem);
    if (!seen.includes(prompt) || draws === MAX_REDRAWS) {
      return {origin, problem, prompt};
    }
  }
}

export function withProblem(
  climb: Climb,
  mode: Mode,
  problem: OpenProblem | undefined,
): Climb {
  return {...climb, problems: {...climb.problems, [mode]: problem}};
}

export function serveProblem(
  climb: Climb,
  next: {problem: Problem; mode: Mode; legIndex: number},
  {id}: Pick<Moment, 'id'>,
): Served {
  const {problem, mode, legIndex} = next;
  const open = {id, legIndex, work: startWork(problem, mode), gainM: 0};
  return {climb: withProblem(climb, mode, open), to: {screen: 'practice'}};
}

export function isSetMode(mode: Mode): mode is SetMode {
  return mode === 'test' || mode === 'window';
}

/** A mode's latest problem, unless its leg has been locked or its set lost. */
export function problemIn(
  climb: Climb,
  mode: Mode,
  isUnlocked: boolean,
): OpenProblem | undefined {
  const open = climb.problems[mode];
  if (!open || (isSetMode(mode) && !climb[mode])) {
    return undefined;
  }
  return isLegOpen(open.legIndex, isUnlocked) ? open : undefined;
}

/** The problem that the climber left unfinished. Leaving never rerolls it. */
export function waitingProblem(
  climb: Climb,
  mode: Mode,
  isUnlocked: boolean,
): OpenProblem | undefined {
  const open = problemIn(climb, mode, isUnlocked);
  return open?.work.status === 'open' ? open : undefined;
}

export function skillIdOf(open: OpenProblem | undefined): string | undefined {
  return open?.work.problem.origin?.skillId;
}
