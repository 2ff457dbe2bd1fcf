/** Scenery is dark in both appearances, so what sits on it never changes. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  /** Secondary text on scenery and in pills. */
  mist: '#DCD7F8',
  /** Text on amber. */
  night: '#1C1748',
  amber: '#FFB930',
  /** Overlines on scenery. */
  gold: '#FFD27A',
  pill: 'rgba(14, 10, 46, 0.72)',
  /** Quiet buttons and notes on the dark ground. */
  glass: 'rgba(255, 255, 255, 0.12)',
  dim: '#120E36',
};

export const LIGHT_PALETTE = {
  ...FIXED_COLORS,
  card: '#FFFFFF',
  cardBorder: 'transparent',
  divider: '#DDD7F7',
  /** What figures and the scratchpad are drawn on. */
  paper: '#F8F6FF',
  /** A drawn answer. The right answer's green shows on top of it. */
  crayon: '#8B72F2',
  dock: '#EEEBFA',
  key: '#FFFFFF',
  keyAlt: '#DDD7F7',
  edge: '#C5BDE8',
  outline: '#817AAE',
  ink: '#1C1748',
  muted: '#5A5486',
  primary: '#5B3DE0',
  primaryEdge: '#3C24A8',
  accent: '#5234D2',
  tint: '#F1EDFF',
  amberEdge: '#C77F0A',
  amberTint: '#FFF4DA',
  amberInk: '#7A4700',
  right: '#0B6E4A',
  rightTint: '#E1F7EC',
  wrong: '#B3243F',
  wrongTint: '#FFEDF0',
  radio: '#1C1748',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...FIXED_COLORS,
  card: '#1E1C46',
  cardBorder: '#38346E',
  divider: '#38346E',
  paper: '#17153A',
  crayon: '#7F66F6',
  dock: '#141233',
  key: '#35326C',
  keyAlt: '#262356',
  edge: '#08071C',
  outline: '#8680BE',
  ink: '#F4F2FF',
  muted: '#B7B2DE',
  primary: '#6F52F0',
  primaryEdge: '#432BB0',
  accent: '#C2B3FF',
  tint: '#2D2864',
  amberEdge: '#B06F06',
  amberTint: '#3A2C48',
  amberInk: '#FFD27A',
  right: '#66E0AC',
  rightTint: '#123A34',
  wrong: '#FF9AAA',
  wrongTint: '#471C36',
  radio: '#0B0A22',
};
