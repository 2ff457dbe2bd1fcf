import type {Plot, Point} from '../figure';
import {cheapest, distance, fillIn} from '../geometry';
import {pointLabel} from '../numbers';
import {visiblePoints} from '../plots';
import {textWidth, toPixel, type Frame} from './frame';
import {axisLetters, gridNumbers, originOf, type Caption} from './ticks';

export interface PlotLabel extends Caption {
  /** The index of the plot that it belongs to. */
  plot: number;
}

/** Around a point, from the most to the least natural. */
const DIRECTIONS: Point[] = [
  [1, 0],
  [-1, 0],
  [0.9, -0.8],
  [-0.9, -0.8],
  [0.9, 0.8],
  [-0.9, 0.8],
  [0, -1],
  [0, 1],
];
const GAPS = [9, 20];
/** Where along a curve its name may stand. */
const NAME_PLACES = [0.9, 0.75, 0.1, 0.25, 0.5];
const COSTS = {clipped: 1000, onCaption: 50, misleading: 20, far: 2.5};

function wantedLabels(plot: Plot, pixels: Point[]) {
  if (plot.kind === 'dots' && plot.showsPairs) {
    return plot.points.map((point, index) => ({
      text: `${plot.name ?? ''}${pointLabel(point)}`,
      anchors: pixels.slice(index, index + 1),
    }));
  }
  const anchors = NAME_PLACES.map(
    share => pixels[Math.floor(share * pixels.length)],
  ).filter(anchor => anchor !== undefined);
  return plot.name ? [{text: plot.name, anchors}] : [];
}

function halfSize({fontSize}: Frame, text: string): Point {
  return [textWidth(text, fontSize) / 2 + 2, fontSize / 2 + 1];
}

function crowding(
  frame: Frame,
  {text, at: [x, y]}: Caption,
  captions: Caption[],
  ink: Point[],
) {
  const [halfWidth, halfHeight] = halfSize(frame, text);
  const touches = (other: Point, [reachX, reachY]: Point) =>
    Math.abs(other[0] - x) < halfWidth + reachX &&
    Math.abs(other[1] - y) < halfHeight + reachY;
  const isClipped =
    Math.min(x, frame.width - x) < halfWidth + 2 ||
    Math.min(y, frame.height - y) < halfHeight + 2;
  const covered = captions.filter(other =>
    touches(other.at, halfSize(frame, other.text)),
  );
  return (
    (isClipped ? COSTS.clipped : 0) +
    covered.length * COSTS.onCaption +
    ink.filter(point => touches(point, [4, 4])).length
  );
}

function spotsAround(frame: Frame, text: string, anchor: Point, dots: Point[]) {
  const [x, y] = anchor;
  const [halfWidth, halfHeight] = halfSize(frame, text);
  return GAPS.flatMap((gap, rank) =>
    DIRECTIONS.map(([across, down]) => {
      const at: Point = [
        x + across * (halfWidth + gap),
        y + down * (halfHeight + gap),
      ];
      const isMisleading = dots.some(
        dot => distance(dot, at) < distance(anchor, at),
      );
      return {
        text,
        at,
        cost: rank * COSTS.far + (isMisleading ? COSTS.misleading : 0),
      };
    }),
  );
}

function axesInk(frame: Frame): Point[] {
  const [x, y] = originOf(frame);
  const {left, right, top, bottom, fontSize} = frame;
  return [
    ...fillIn(
      [
        [left, y],
        [right, y],
      ],
      fontSize,
    ),
    ...fillIn(
      [
        [x, top],
        [x, bottom],
      ],
      fontSize,
    ),
  ];
}

/** Puts each name and pair where it covers the least. */
export function placeLabels(frame: Frame, plots: Plot[]): PlotLabel[] {
  const traces = plots.map(plot =>
    visiblePoints(frame.grid, plot).map(point => toPixel(frame, point)),
  );
  const ink = [...axesInk(frame), ...traces.flat()];
  const dots = traces
    .filter((_, index) => plots[index]?.kind === 'dots')
    .flat();
  const fixed = [...gridNumbers(frame), ...axisLetters(frame)];
  const placed: PlotLabel[] = [];

  for (const [index, plot] of plots.entries()) {
    for (const {text, anchors} of wantedLabels(plot, traces[index] ?? [])) {
      const captions = [...fixed, ...placed];
      const best = cheapest(
        anchors.flatMap(anchor => spotsAround(frame, text, anchor, dots)),
        spot => spot.cost + crowding(frame, spot, captions, ink),
      );
      if (best) {
        placed.push({text, at: best.at, plot: index});
      }
    }
  }
  return placed;
}
