/** A solution that needs more steps than this is declined. */
export const MOST_STEPS = 80;

/** The chips in the row of moves. */
export const MOST_OFFERS = 5;
