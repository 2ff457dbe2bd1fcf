import {useId} from 'react';
import {ClipPath, Defs, G, Rect} from 'react-native-svg';
import type {Plot, Point} from '../../../drawing/figure';
import {toPixel, type Frame} from '../../../drawing/layout/frame';
import {straightPath} from '../../../drawing/layout/paths';
import {tracePlot, traceShade} from '../../../drawing/plots';
import {Dots} from './Dots';
import {Trace, type Pen} from './Trace';

interface PlotShapeProps {
  frame: Frame;
  plot: Plot;
  pen: Pen;
  /** False draws only the edge of a half-plane. */
  hasShade?: boolean;
}

const SHADE = 0.16;
/** Keeps a line along the grid's edge from being cut in half. */
const BLEED = 2;

export function PlotShape({frame, plot, pen, hasShade = true}: PlotShapeProps) {
  const clipId = useId();
  const {grid, left, right, top, bottom} = frame;
  const pathOf = (points: Point[]) =>
    straightPath(points.map(point => toPixel(frame, point)));

  if (plot.kind === 'dots') {
    return (
      <Dots
        centers={plot.points.map(point => toPixel(frame, point))}
        color={pen.color}
        radius={3.5 + 0.6 * pen.width}
        isOpen={plot.isOpen}
      />
    );
  }
  const isHalfPlane = plot.kind === 'half-plane';
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect
            x={left - BLEED}
            y={top - BLEED}
            width={right - left + 2 * BLEED}
            height={bottom - top + 2 * BLEED}
          />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        {isHalfPlane && hasShade && (
          <Trace
            path={pathOf(traceShade(grid, plot))}
            color={pen.color}
            width={0}
            wash={SHADE}
          />
        )}
        <Trace
          {...pen}
          path={pathOf(tracePlot(grid, plot))}
          isDashed={isHalfPlane ? plot.isDashed : pen.isDashed}
        />
      </G>
    </>
  );
}
