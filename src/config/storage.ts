/** Older Android binds at most 999 variables in one SQL statement. */
export const MAX_KEYS_PER_CALL = 500;

/** A problem reopens at launch if it was opened or worked on within this time. */
export const SNAPSHOT_LIFE_MS = 24 * 60 * 60 * 1000;

/** How often the app looks at the date and tries a failed save again. */
export const TICK_MS = 2000;

/** Far above what a scratchpad holds. A higher count is damage. */
export const MAX_STORED_STROKES = 100_000;
