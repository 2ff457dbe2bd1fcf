/** How many of one faulty rule's outcomes are held against an answer. */
export const MOST_OUTCOMES_PER_RULE = 40;

/** A slip is looked for in this many parts of a solution, earliest first. */
export const MOST_SITES = 80;

/** A slip on both sides is looked for in this many first and last equations. */
export const RELATIONS_AT_EACH_END = 6;

/** In a longer sum, only neighbors are tried as a pair that was wrongly joined. */
export const MOST_TERMS_PAIRED = 4;

/** The inputs tried, in order, to show that two lines disagree. */
export const TRIAL_INPUTS = [2, 3, 1, 4, 5, 10, -1];

/** A value of more characters than this is too much to check by hand. */
export const LONGEST_TRIAL_VALUE = 7;

/** A right answer is shown in its equation if that takes at most this many characters. */
export const LONGEST_CHECK = 36;
