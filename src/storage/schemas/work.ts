import {z} from 'zod/v3';
import type {Feedback, Work} from '../../climb/work/types';
import {count, flag, mistakeId, mode, ofKind, schemaOf, text} from './basics';
import {drawing} from './drawing';
import {problem} from './problem';

const operation = z.object({
  sign: z.enum(['+', '-', '×', '÷']).optional(),
  math: text,
});

const step = z.object({
  stage: count,
  label: text,
  why: text,
  operation: operation.optional(),
  note: text.optional(),
  line: text,
  veiled: text.optional(),
});

const response = z.discriminatedUnion('kind', [
  ofKind('typed', {text}),
  ofKind('choice', {index: count}),
  ofKind('drawn', {drawing}),
]);

const grade = z.object({
  isCorrect: flag,
  isHintFree: flag,
  response: response.optional(),
  mistake: mistakeId.optional(),
});

const feedback = schemaOf<Feedback>()(
  z.discriminatedUnion('kind', [
    ofKind('correct', {text: text.optional()}),
    ofKind('wrong', {text: text.optional()}),
    ofKind('fix', {text}),
    ofKind('refused-move', {label: text, text}),
    ofKind('refused-line', {text}),
  ]),
);

export const work = schemaOf<Work>()(
  z.object({
    problem,
    mode,
    steps: step.array(),
    hintLevel: z.union([
      z.literal(0),
      z.literal(1),
      z.literal(2),
      z.literal(3),
    ]),
    hintsUsed: count,
    status: z.enum(['open', 'correct', 'wrong', 'given-up']),
    grade: grade.optional(),
    feedback: feedback.optional(),
  }),
);
