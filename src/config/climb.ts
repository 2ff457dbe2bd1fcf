export const MAX_NAME_LENGTH = 30;

/** A skill is mastered on 8 right of its last 10, with 2 of the last 3 hint-free. */
export const MASTERY = {right: 8, ofLast: 10, hintFree: 2, hintFreeOfLast: 3};

/** The right answers, among a skill's last ten, that bring each tier. */
export const TIER_FROM = {medium: 3, hard: 6};

/** So many misses in a row offer the lesson, and undo a skill's mastery. */
export const MISS_RUN = 3;

/** The guide goes round this list, one problem at a time. */
export const MIX = ['current', 'current', 'review', 'current', 'review'];

export const REVIEWS_BETWEEN_TEST_OFFERS = 10;

/** A leg's rise is spread over this many right answers for each of its skills. */
export const GAINS_PER_SKILL = 10;

export const CAMP_TEST_RULES = {total: 10, passMark: 8};

export const FINAL_TEST_RULES = {total: 24, passMark: 20};

export const WINDOW = {fromBelow: 3, fromPlayingLeg: 2};

/** How often a problem is drawn again because its prompt has just been seen. */
export const MAX_REDRAWS = 50;

/** How many dates the streak and the Weather Window remember. */
export const REMEMBERED_DATES = {streak: 7, window: 60};

/** No change of time zone moves the date back further than this. */
export const MAX_ZONE_SHIFT_DAYS = 2;

export const LOGBOOK = {
  misses: 8,
  mistakes: 3,
  weakSkills: 3,
  /** Fewer answers than this say nothing about a skill. */
  answersToJudge: 3,
};
