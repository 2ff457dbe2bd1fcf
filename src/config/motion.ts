/** In milliseconds. */
export const DURATION = {
  move: 220,
  keypad: 240,
  nudge: 240,
  countUp: 600,
  breath: 2000,
  reducedFade: 120,
};

export const SPRING = {
  gain: {damping: 10, stiffness: 180, mass: 1},
  radio: {damping: 16, stiffness: 200, mass: 1},
  patch: {damping: 9, stiffness: 150, mass: 1},
};
