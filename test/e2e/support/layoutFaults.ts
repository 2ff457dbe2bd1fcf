import {MIN_TARGET} from '../../../src/config/spacing';
import type {Box, Piece} from './survey';

/** The way on and the way out never scroll away. */
const PINNED = ['Check', 'Next', 'Close', 'Back'];
/** Home's mountain lies behind its words, a result's mark on its picture, and a climber's name may be shortened. */
const EXEMPT =
  /camps reached$|^(Right|Wrong)$|^(Mateo|Maximiliana|Wolfeschlegelstein)\S*$/;
/** Layout is rounded, so boxes may cross by this much. */
const SLACK = 2.5;
/** Of a line's height, how much above and below its letters is empty. */
const LEADING = 0.18;
/** Any less shows no whole line. */
const LEAST_SCROLL_HEIGHT = 30;

const widthOf = (box: Box) => box.right - box.left;
const heightOf = (box: Box) => box.bottom - box.top;
const hasArea = (box: Box) => Math.min(widthOf(box), heightOf(box)) > SLACK;

function shared(a: Box, b: Box): Box {
  return {
    left: Math.max(a.left, b.left),
    top: Math.max(a.top, b.top),
    right: Math.min(a.right, b.right),
    bottom: Math.min(a.bottom, b.bottom),
  };
}

const leavesSides = (box: Box, bounds: Box) =>
  Math.max(bounds.left - box.left, box.right - bounds.right) > SLACK;

const leaves = (box: Box, bounds: Box) =>
  leavesSides(box, bounds) ||
  Math.max(bounds.top - box.top, box.bottom - bounds.bottom) > SLACK;

function inkOf({kind, box}: Piece): Box {
  const empty = kind === 'word' ? heightOf(box) * LEADING : 0;
  return {...box, top: box.top + empty, bottom: box.bottom - empty};
}

const scrollerOf = ({holders}: Piece) =>
  holders.find(({kind}) => kind === 'scrolls');

const layerOf = ({holders}: Piece) =>
  holders.find(({kind}) => kind === 'scrolls' || kind === 'floats')?.id;

/** What a scroll brings into view is not cut off. */
function isCutOff(piece: Piece, safeArea: Box): boolean {
  const ink = inkOf(piece);
  const scroller = scrollerOf(piece);
  const bounds = piece.holders.map(({box}) => box);
  if (!scroller) {
    return [...bounds, safeArea].some(each => leaves(ink, each));
  }
  const depth = piece.holders.indexOf(scroller);
  return (
    bounds.slice(0, depth).some(each => leaves(ink, each)) ||
    leavesSides(ink, shared(scroller.box, safeArea)) ||
    piece.holders
      .slice(depth)
      .some(({kind, box}) => kind !== 'scrolls' && leaves(scroller.box, box)) ||
    heightOf(scroller.box) < LEAST_SCROLL_HEIGHT
  );
}

function faultOf(piece: Piece, safeArea: Box) {
  const {kind, name, box, lines} = piece;
  if (kind === 'word' && lines > 1) {
    return 'is broken across lines';
  }
  if (isCutOff(piece, safeArea)) {
    return 'is cut off, or leaves its place';
  }
  if (kind !== 'control') {
    return undefined;
  }
  if (PINNED.includes(name) && scrollerOf(piece)) {
    return 'can scroll away';
  }
  const side = Math.round(Math.min(widthOf(box), heightOf(box)));
  return side < MIN_TARGET ? `is a target of only ${side}` : undefined;
}

function overlap(a: Piece, b: Piece): boolean {
  const isNested =
    a.path.includes(b.path.at(-1)) || b.path.includes(a.path.at(-1));
  // What passes under a bar or a button can be scrolled clear of it.
  const shareLayer = layerOf(a) === layerOf(b);
  // A caption is drawn twice, to give it a halo.
  const isHalo = a.name === b.name && a.box.left === b.box.left;
  const areTargets = a.kind === 'control' && b.kind === 'control';
  const canClash = areTargets || (a.hasFace && b.hasFace);
  return (
    canClash &&
    !isNested &&
    !isHalo &&
    shareLayer &&
    hasArea(shared(inkOf(a), inkOf(b)))
  );
}

/** What is cut off, broken, too small, out of reach or on top of something else. */
export function layoutFaults(surveyed: Piece[], safeArea: Box): string[] {
  const pieces = surveyed.filter(({name}) => !EXEMPT.test(name));
  const called = ({kind, name}: Piece) => `${kind} "${name.slice(0, 40)}"`;
  const faults = pieces.flatMap(piece => {
    const fault = faultOf(piece, safeArea);
    return fault ? `${called(piece)} ${fault}` : [];
  });
  const whole = pieces.filter(piece => piece.lines === 1);
  const overlaps = whole.flatMap((piece, index) =>
    whole
      .slice(0, index)
      .filter(other => overlap(piece, other))
      .map(other => `${called(piece)} overlaps ${called(other)}`),
  );
  return [...faults, ...overlaps];
}
