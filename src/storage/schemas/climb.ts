import {z} from 'zod/v3';
import {nameFault} from '../../climb/climber';
import {FINAL_TEST} from '../../climb/sets/tests';
import type {
  Climb,
  DayLog,
  Guide,
  OpenProblem,
  SkillProgress,
} from '../../climb/types';
import {
  count,
  flag,
  legIndex,
  localDate,
  mistakeId,
  number,
  ofKind,
  schemaOf,
  skillId,
  text,
} from './basics';
import {origin} from './problem';
import {work} from './work';

/** The parts of a climb that are one record each. */
export type Part = Exclude<keyof Climb, 'skills' | 'problems'>;

const tally = {answered: count, correct: count};

export const skillProgress = schemaOf<SkillProgress>()(
  z.object({
    ...tally,
    mistakes: z.record(mistakeId, count),
    isMastered: flag,
    recent: z.object({isCorrect: flag, isHintFree: flag}).array(),
    missRun: count,
    lastSeenAt: number,
  }),
);

export const openProblem = schemaOf<OpenProblem>()(
  z.object({id: text, legIndex, work, gainM: count}),
);

export const dayLog = schemaOf<DayLog>()(
  z.object({...tally, date: localDate, altitudeM: count}),
);

const pause = z.discriminatedUnion('kind', [
  ofKind('mastered', {skillId, nextSkillId: skillId.optional()}),
  ofKind('lesson-offer', {skillId}),
]);

const guide = schemaOf<Guide>()(
  z.object({
    skillId: skillId.optional(),
    pickedSkillId: skillId.optional(),
    turn: count,
    reviewsBeforeOffer: count,
    pause: pause.optional(),
  }),
);

const window = z.object({
  legIndex,
  date: localDate,
  origins: origin.array().min(1),
  results: work.array(),
  gainM: count,
});

const test = window.extend({legIndex: legIndex.or(z.literal(FINAL_TEST))});

const miss = z.object({
  origin,
  date: localDate,
  title: text,
  math: text.optional(),
  mistake: mistakeId.optional(),
});

export const PART_SCHEMAS: {[Name in Part]: z.ZodType<Climb[Name]>} = {
  climber: z.object({
    id: text,
    name: text.refine(name => !nameFault(name)),
    hasSeenTip: flag,
  }),
  standing: z.object({altitudeM: count, camps: legIndex.array()}),
  guide,
  streak: z.object({recent: z.object({date: localDate, days: count}).array()}),
  scores: z.record(count),
  certificate: z.object({date: localDate, score: count}),
  test,
  parkedTests: z.object({test, open: openProblem.optional()}).array(),
  window,
  windowDates: localDate.array(),
  habits: z.object({
    hintFreeRun: count,
    corrections: count,
    drawings: count,
    windows: count,
    bestWindow: count,
  }),
  patches: z.record(z.object({date: localDate, isSeen: flag})),
  misses: miss.array(),
  latestDay: dayLog,
};
