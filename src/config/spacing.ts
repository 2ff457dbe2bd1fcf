export const SPACE = {
  gutter: 12,
  compactGutter: 8,
  cardPadding: 16,
  cardGap: 10,
};

export const RADIUS = {
  key: 12,
  chip: 16,
  button: 18,
  pill: 22,
  card: 24,
  dock: 28,
};

export const MIN_TARGET = 44;
export const BUTTON_HEIGHT = {regular: 56, compact: 48};

/** A column of cards grows no wider than this. */
export const COLUMN_WIDTH = 620;

export const BREAKPOINTS = {
  compactWidth: 375,
  compactHeight: 700,
  landscapeHeight: 560,
  wideWidth: 920,
};

export const CARD_SHADOW = '0 6px 18px rgba(12, 8, 48, 0.22)';
