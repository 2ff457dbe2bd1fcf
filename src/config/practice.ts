/** A second tap this soon after the first is part of the same double tap. */
export const DOUBLE_TAP_MS = 300;

/** From this window height up, moves and keypad need not take turns. */
export const ROOM_FOR_ALL_HEIGHT = 1000;

/** Under this window height, a graph needs the room of the sky. */
export const CROWDED_HEIGHT = 760;

/** Under this window height, every problem needs the room of the amber row. */
export const LOW_KEYPAD_HEIGHT = 600;

/** Under this window height the card has too little room, and the page scrolls. */
export const FIXED_PAGE_HEIGHT = 560;

/** Under this window height, a tablet's parts take turns as a phone's do. */
export const SIDEBAR_HEIGHT = 400;

/** A story of more characters than this is as tall as a graph. */
export const LONG_STORY = 130;

/** A narrower top bar has room for the altitude alone. */
export const PILL_DETAIL_WIDTH = 350;

export const KEY_HEIGHT = {tight: 44, regular: 46, tall: 56};
export const KEY_GAP = {tight: 4, regular: 6};
/** A tablet at least this high gets tall keys. */
export const TALL_KEYS_HEIGHT = 760;
/** Keys keep their size, so their faces grow only this far with the text. */
export const KEY_TEXT_SCALE = 1.2;

export const FIELD_HEIGHT = {tight: 52, regular: 64};
export const FIELD_TEXT_SCALE = 1.3;

export const MATH_SIZE = {
  tight: {newest: 26, earlier: 21, answer: 25},
  regular: {newest: 30, earlier: 24, answer: 28},
  wide: {newest: 34, earlier: 28},
};

/** The least height of the scenery that has room for each thing. */
export const SKY_HEIGHT = {trail: 56, badge: 130};

/** A checked board has a legend in place of its controls. */
export const BOARD_HEIGHT = {
  graph: {open: {least: 300, best: 440}, checked: {least: 200, best: 380}},
  numberLine: {open: {least: 200, best: 220}, checked: {least: 160, best: 200}},
};

/** Values for `flexShrink`, far enough apart that parts give up height in turn. */
export const GIVES_WAY = {first: 20_000, second: 500};

/** A share of the window's width, up to a limit. */
export const SIDEBAR_WIDTH = {share: 0.225, most: 256};
export const INPUT_PANEL_WIDTH = {least: 328, most: 412};

/** How many numbers the altitude passes through as it counts up. */
export const COUNT_UP_TICKS = 6;
