/** Symbols and shapes in one entry. A long homework system has about 60. */
export const MAX_ENTRY_ATOMS = 120;

/** A fraction in an exponent under a root in a fraction. */
export const MAX_ENTRY_DEPTH = 4;

export const KEYPAD_COLUMNS = 6;

/** After this long without a key, a screen reader says the entry. */
export const TYPING_PAUSE_MS = 700;
