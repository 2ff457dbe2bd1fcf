import type {Notation} from '../algebra/syntax/tree';
import {TYPESET} from '../config/typeset';
import {rememberRecent} from '../utils/rememberRecent';
import {outlineMath, UNITS_PER_EM, type Outline} from './outline';

/** How far some lines reach to each side of their relation sign, in points. */
export interface Axis {
  left: number;
  right: number;
}

export interface Room {
  width: number;
  fontScale: number;
  axis?: Axis;
}

export interface Fitted {
  outline: Outline;
  /** Points to an em. */
  size: number;
  /** How far right of the room's middle the line's own middle stands. */
  shift: number;
  /** The width at which it was wrapped, in the outline's units. */
  wrapsAt: number;
  /** Even shrunk and wrapped it is too wide, and has to scroll. */
  overflows: boolean;
}

/** Each move fits all the lines above it again. */
const unwrapped = rememberRecent(TYPESET.mostKeptLines, outlineMath);

function within(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

export function sharedAxis(
  lines: readonly {math: Notation; size: number}[],
): Axis {
  const axis = {left: 0, right: 0};
  for (const {math, size} of lines) {
    const {relationX, width} = unwrapped(math);
    if (
      relationX !== undefined &&
      width <= TYPESET.longestAlignedEms * UNITS_PER_EM
    ) {
      const unit = size / UNITS_PER_EM;
      axis.left = Math.max(axis.left, relationX * unit);
      axis.right = Math.max(axis.right, (width - relationX) * unit);
    }
  }
  return axis;
}

/** A line aligns where it can. Too wide, it shrinks to a legible floor, then wraps. */
export function fitMath(
  math: Notation,
  wantedSize: number,
  {width, fontScale, axis}: Room,
): Fitted {
  const natural = unwrapped(math);
  const axisWidth = axis ? (axis.left + axis.right) * fontScale : 0;
  const axisScale =
    fontScale * within(width / axisWidth, TYPESET.leastAlignedScale, 1);
  const floor = Math.min(wantedSize, TYPESET.smallestSize) * fontScale;
  const fillingSize = (width / natural.width) * UNITS_PER_EM;
  const size = Math.max(floor, Math.min(wantedSize * axisScale, fillingSize));

  const unit = size / UNITS_PER_EM;
  const wrapsAt = size > fillingSize ? width / unit : Infinity;
  const outline =
    natural.width > wrapsAt ? outlineMath(math, wrapsAt) : natural;
  const centered = {
    outline,
    size,
    shift: 0,
    wrapsAt,
    overflows: outline.width > wrapsAt,
  };
  if (!axis || outline.relationX === undefined) {
    return centered;
  }
  const slack = Math.max(0, width - outline.width * unit) / 2;
  const axisOffset = ((axis.left - axis.right) / 2) * axisScale;
  const signOffset = (outline.relationX - outline.width / 2) * unit;
  return {...centered, shift: within(axisOffset - signOffset, -slack, slack)};
}
