import type {MistakeId} from '../algebra/mistakes/ids';
import type {MoveId} from '../algebra/moves/ids';
import type {ExtraKey} from '../typeset/entry/types';
import foundations from './legs/01-foundations/leg.json';
import language from './legs/02-language/leg.json';
import equations from './legs/03-equations/leg.json';
import inequalities from './legs/04-inequalities/leg.json';
import functions from './legs/05-functions/leg.json';
import linesAndData from './legs/06-lines-and-data/leg.json';
import systems from './legs/07-systems/leg.json';
import exponents from './legs/08-exponents/leg.json';
import polynomials from './legs/09-polynomials/leg.json';
import factoring from './legs/10-factoring/leg.json';
import quadratics from './legs/11-quadratics/leg.json';
import radicals from './legs/12-radicals/leg.json';

export interface Skill {
  /** Also names the skill's lesson and its generator. */
  id: string;
  legIndex: number;
  title: string;
  kind: 'expression' | 'equation' | 'graph' | 'choice';
  allowedMoves: MoveId[];
  /** The keypad's amber row, the same for every problem of the skill. */
  extraKeys: ExtraKey[];
  mistakes: MistakeId[];
  /** Common Core codes. */
  standards: string[];
}

export interface Leg {
  /** From 1. */
  index: number;
  title: string;
  campName: string;
  campShortName: string;
  campFact: string;
  startAltitudeM: number;
  endAltitudeM: number;
  free: boolean;
  skills: Skill[];
}

const LEG_FILES = [
  foundations,
  language,
  equations,
  inequalities,
  functions,
  linesAndData,
  systems,
  exponents,
  polynomials,
  factoring,
  quadratics,
  radicals,
];

// JSON imports widen ids to strings; route.test.ts proves each one.
export const LEGS: Leg[] = LEG_FILES.map(leg => ({
  ...leg,
  skills: leg.skills.map(row => ({...row, legIndex: leg.index}) as Skill),
}));

export const SUMMIT_M = Math.max(...LEGS.map(leg => leg.endAltitudeM));

/** Every skill, in the order of the climb. */
export const SKILLS = LEGS.flatMap(leg => leg.skills);

const SKILLS_BY_ID = new Map(SKILLS.map(skill => [skill.id, skill]));

export function isSkillId(id: string): boolean {
  return SKILLS_BY_ID.has(id);
}

export function skillById(id: string): Skill {
  const skill = SKILLS_BY_ID.get(id);
  if (!skill) {
    throw new Error(`There is no skill named "${id}".`);
  }
  return skill;
}

export function legAt(index: number): Leg {
  const leg = LEGS[index - 1];
  if (!leg) {
    throw new Error(`There is no leg ${index}.`);
  }
  return leg;
}
