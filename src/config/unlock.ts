/** After this long, the screen says that it is still waiting for the store. */
export const STORE_PATIENCE_MS = 2500;

/** How long the good news stays before the Route map takes its place. */
export const GOOD_NEWS_MS = 4000;

export const UNLOCK_SCENE = 10;

/** The legs whose scenery shows what the purchase opens. */
export const PREVIEWED_LEGS = [4, 7, 8, 11, 12];
