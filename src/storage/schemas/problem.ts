import {z} from 'zod/v3';
import type {Form} from '../../algebra/check/types';
import {MOVE_IDS} from '../../algebra/moves/ids';
import {
  TIERS,
  type Expected,
  type Problem,
  type Stage,
} from '../../course/problem';
import {EXTRA_KEYS} from '../../typeset/entry/types';
import {
  count,
  flag,
  mistakeId,
  number,
  ofKind,
  schemaOf,
  skillId,
  text,
} from './basics';
import {board, figure, target} from './drawing';

const form = schemaOf<Form>()(
  z.union([
    z.enum([
      'any',
      'solved-for',
      'lowest-terms',
      'simplified',
      'factored',
      'scientific',
      'slope-intercept',
      'point-slope',
      'standard',
      'vertex',
    ]),
    z.custom<`rounded-${number}`>(value => /^rounded--?\d+$/.test(value)),
  ]),
);

const extraKey = z.enum(EXTRA_KEYS);

const expected = schemaOf<Expected>()(
  z.discriminatedUnion('kind', [
    ofKind('typed', {
      answer: text,
      form,
      unknown: text.optional(),
      question: text.optional(),
      exact: text.optional(),
      anyEndpoints: flag.optional(),
      isRule: flag.optional(),
      alsoRight: z.array(text).optional(),
    }),
    ofKind('choice', {
      options: z.object({text, figure, mistake: mistakeId}).partial().array(),
      rightIndex: count,
    }),
    ofKind('drawn', {
      board,
      targets: target.array(),
      names: text.array().optional(),
    }),
  ]),
);

const mistakenAnswer = z.object({id: mistakeId, answer: text});
const mistakenDrawing = z.object({id: mistakeId, targets: target.array()});

const openingWords = {label: text, aim: text, advice: text, why: text};

const opening = z.discriminatedUnion('kind', [
  ofKind('pick', {
    ...openingWords,
    note: text.optional(),
    wrongTurns: z.object({label: text, reason: text}).array(),
  }),
  ofKind('write', {
    ...openingWords,
    ask: text,
    outline: text,
    mistakes: mistakenAnswer.array().optional(),
  }),
]);

const stage = schemaOf<Stage>()(
  z.object({
    opening: opening.optional(),
    start: text,
    task: z.enum(['evaluate', 'simplify', 'expand', 'factor', 'solve']),
    form,
    unknown: text.optional(),
    givens: text.array().optional(),
  }),
);

const hint = z.object({text, line: text.optional()});

const workedStep = z.object({
  label: text,
  line: text.optional(),
  note: text.optional(),
});

export const origin = z.object({skillId, tier: z.enum(TIERS), seed: number});

export const problem = schemaOf<Problem>()(
  z.object({
    origin: origin.optional(),
    title: text,
    text: text.optional(),
    math: text.optional(),
    figure: figure.optional(),
    expected,
    lead: text.optional(),
    letters: text.array(),
    extraKeys: extraKey.array(),
    stages: stage.array(),
    moves: z.enum(MOVE_IDS).array(),
    hints: z.tuple([hint, hint, hint]).readonly().optional(),
    ending: workedStep.array(),
    mistakes: z.union([mistakenAnswer, mistakenDrawing]).array(),
  }),
);
