/** Lengths are in grid squares, so that they hold on a grid of any scale. */
export const GRADING = {
  slopeShare: 0.1,
  /** Takes the place of `slopeShare` for a slope below 1 in size. */
  flatSlope: 0.15,
  intercept: 0.5,
  /** A line of fit's residual, over the least-squares line's. */
  fitResidual: 1.25,
  vertex: 0.5,
  leadingShare: 0.25,
};

export const STROKE = {
  fewestPoints: 10,
  mostPoints: 2000,
  /** The share of the grid that a stroke must span. */
  shortestSpan: 0.3,
  /** How far a stroke may stray from its curve (root mean square). */
  wobble: {base: 0.18, perSquare: 0.025, most: 0.45},
  /** The gap between the points that fill in a quick swipe. */
  spacing: 0.2,
};

export const TOUCH = {
  /** A touch that travels less than this is a tap. */
  tap: 0.35,
  grab: 0.7,
  /** A line's ends settle onto grid points this near. */
  settle: 0.4,
  /** A number line of more steps than this has no stops between its ticks. */
  mostHalvedSteps: 12,
  /** How much settling may change a parabola's leading coefficient. */
  leadingShare: 0.2,
};

/** What a problem may ask a finger to draw. */
export const DRAWABLE = {steepestSlope: 3, widestScatter: 0.9, intervals: 2};

/** Lengths are in points, on a scratchpad shown at full size. */
export const SCRATCHPAD = {
  mostStrokes: 1000,
  mostPoints: 60_000,
  spacing: 2,
  penWidth: 2.5,
  eraserRadius: 14,
};

export const FIGURE = {
  fontSize: 12,
  compactFontSize: 11,
  /** Labels grow with the text size only so far, or they would bury the data. */
  maxTextScale: 1.35,
  widest: 460,
  compactSide: 170,
  /** A graph that is short of room shrinks to this, and then scrolls. */
  smallestSide: 132,
  /** A graph's side, as a share of the window's height and within limits. */
  graphSide: {share: 0.34, least: 260, most: 400},
  numberLineHeight: 76,
  /** A number line that is drawn on leaves room for a finger. */
  numberLineBoardHeight: 132,
};
