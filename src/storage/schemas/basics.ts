import {z} from 'zod/v3';
import type {MistakeId} from '../../algebra/mistakes/ids';
import type {Mode} from '../../climb/work/types';
import {LEGS, isSkillId} from '../../course/route';
import mistakes from '../../i18n/locales/en/mistakes.json';

/** Compiles only if the schema takes every value of the type, and no other. */
export function schemaOf<Value>() {
  return <Schema extends z.ZodType<Value>>(
    schema: Schema & ([Value] extends [z.infer<Schema>] ? unknown : never),
  ): z.ZodType<Value> => schema;
}

/** One member of a union that is told apart by `kind`. */
export function ofKind<Kind extends string, Shape extends z.ZodRawShape>(
  kind: Kind,
  shape: Shape,
) {
  return z.object({kind: z.literal(kind), ...shape});
}

export const MODES = ['practice', 'window', 'test', 'homework'] as const;

export const mode = schemaOf<Mode>()(z.enum(MODES));

export const text = z.string();

export const flag = z.boolean();

export const number = z.number();

export const count = number.int().min(0);

export const localDate = text.date();

export const legIndex = number.int().min(1).max(LEGS.length);

export const skillId = text.refine(isSkillId);

export const mistakeId = z.custom<MistakeId>(
  id => typeof id === 'string' && id in mistakes,
);
