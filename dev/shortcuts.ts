import {z} from 'zod/v3';

/** Given with no value, as in `?reset`. */
const flag = z.literal('');

/** What the preview's address can ask for: `?demo=Sam&textScale=2`. */
const shortcutsSchema = z
  .object({
    reset: flag,
    /** Demo climbers' names with commas between, or no value for all of them. */
    demo: z.string(),
    /** Opens this climber's Home. */
    climber: z.string(),
    skill: z.string(),
    tier: z.enum(['easy', 'medium', 'hard']),
    seed: z.coerce.number().int(),
    example: z.enum(['equation', 'graph']),

    purchase: z.enum(['none', 'owned', 'family-shared']),
    /** How the next Buy ends. */
    buy: z.enum(['purchased', 'cancelled', 'pending', 'error']),
    approve: flag,
    store: z.enum(['reachable', 'slow', 'unreachable']),
    reminders: z.enum(['will-allow', 'will-refuse', 'granted', 'blocked']),
    date: z.string().date(),
    textScale: z.coerce.number().positive(),
    storage: z.enum(['working', 'failing-writes', 'failing-reads']),
  })
  .partial()
  .strict();

export type Shortcuts = z.infer<typeof shortcutsSchema>;

export type ChoiceShortcut =
  'tier' | 'purchase' | 'buy' | 'store' | 'reminders' | 'storage';

export function choicesFor(name: ChoiceShortcut): string[] {
  return shortcutsSchema.shape[name].unwrap().options;
}

export function readShortcuts(query: string): Shortcuts {
  return shortcutsSchema.parse(Object.fromEntries(new URLSearchParams(query)));
}

declare global {
  interface Window {
    /** Applies the device's shortcuts while the app runs. */
    changeDevice(query: string): void;
  }
}
