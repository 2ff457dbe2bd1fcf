export const SCENE_HEIGHT = 190;

/** A sign starts this far up the dark ground of its scene. */
const SIGN_OVERLAP = 76;
const SIGN_HEIGHT = 156;

/** Larger text also wraps more, so a sign grows faster than its letters. */
const SIGN_GROWTH = 1.4;

export interface StretchShape {
  height: number;
  signHeight: number;
  markerY: number;
}

export function stretchShape(textScale: number): StretchShape {
  const signHeight = Math.round(
    SIGN_HEIGHT * Math.max(1, textScale) ** SIGN_GROWTH,
  );
  const height = SCENE_HEIGHT - SIGN_OVERLAP + signHeight;
  return {height, signHeight, markerY: height - signHeight / 2};
}

type Spot = Record<'x' | 'y', number>;

/** Always drawn upward, so that its dots match from one stretch to the next. */
export function bend(from: Spot, to: Spot): string {
  const pull = (from.y - to.y) * 0.75;
  return `M${from.x} ${from.y}C${from.x} ${from.y - pull} ${to.x} ${to.y + pull} ${to.x} ${to.y}`;
}
