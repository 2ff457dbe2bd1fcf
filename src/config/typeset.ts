export const TYPESET = {
  /** A long line shrinks to this size before it wraps. */
  smallestSize: 17,
  /** How far lines shrink for the sake of aligning on their relation sign. */
  leastAlignedScale: 0.82,
  /** A line wider than this many ems has no say in where the others align. */
  longestAlignedEms: 17,
  /** With larger text, math grows as type of this size does. */
  growsLikeSize: 22,
  /** KaTeX's letters are smaller than Fredoka's at the same size. */
  inlineScale: 1.1,
  /** Math in a sentence may break once it is wider than this many ems. */
  longestInlineEms: 8,
  /** Beside math, words wrap together up to this many letters. */
  mostJoinedLetters: 12,
  /** KaTeX's output is kept for a few lessons' worth of formulas. */
  mostKeptFormulas: 300,
  /** Our own typesetting is kept for a problem's worth of math. */
  mostKeptLines: 40,
} as const;
