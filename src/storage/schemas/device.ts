import {z} from 'zod/v3';
import type {Entitlement, Roster, Settings, Snapshot} from '../types';
import {flag, mode, number, schemaOf, text} from './basics';

export const roster = schemaOf<Roster>()(
  z.object({ids: text.array(), leaving: text.array()}),
);

export const settings = schemaOf<Settings>()(
  z.object({
    soundOn: flag,
    appearance: z.enum(['system', 'light', 'dark']),
    reminderOn: flag,
    reminderTime: text.regex(/^([01]\d|2[0-3]):[0-5]\d$/),
    isReminderBlocked: flag,
  }),
);

export const entitlement = schemaOf<Entitlement>()(
  z.object({
    fullRouteUnlocked: flag,
    source: z.enum(['purchase', 'restore', 'family']),
    verifiedAt: number,
  }),
);

export const snapshot = schemaOf<Snapshot>()(
  z.object({climberId: text, mode, savedAt: number}),
);
