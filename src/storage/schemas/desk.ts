import {z} from 'zod/v3';
import {MAX_STORED_STROKES} from '../../config/storage';
import type {Entry, Row, Shape} from '../../typeset/entry/types';
import type {ProblemDraft} from '../types';
import {count, schemaOf, text} from './basics';
import {drawing} from './drawing';

const row: z.ZodType<Row> = z.lazy(() => text.or(shape).array());

const shape = schemaOf<Shape>()(
  z.object({
    kind: z.enum(['fraction', 'exponent', 'root']),
    slots: row.array(),
  }),
);

const caret = z.object({
  within: z.object({atom: count, slot: count}).array(),
  offset: count,
});

const entry = schemaOf<Entry>()(z.object({row, caret}));

const draft = z.object({
  answer: entry,
  choiceIndex: count,
  drawing,
  ownLine: entry,
  reply: entry,
});

export const problemDraft = schemaOf<ProblemDraft>()(
  z.object({problemId: text, draft: draft.partial()}),
);

/** A scratchpad without its strokes, which are a record each. */
export const padCover = z.object({
  problemId: text,
  strokeCount: count.max(MAX_STORED_STROKES),
});
