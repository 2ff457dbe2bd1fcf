/** A solution that needs more steps than this is declined. */
export const MOST_STEPS = 80;

/** The chips in the row of moves. */
export const MOST_OFFERS = 5;

/** Math of more characters than this does not fit on one line of a chip. */
export const LONGEST_CHIP_MATH = 24;

/** A power is written out as repeated factors up to this exponent. */
export const MOST_REPEATED_FACTORS = 6;

/** How many more places show in a decimal that the climber is to round. */
export const SPARE_PLACES = 3;

/** On the way to a rounded answer, no power is written out past this many places. */
export const MOST_PLACES_SHOWN = 10;

/** How many of the parts last read keep their exact values at hand. */
export const PARTS_REMEMBERED = 24;
