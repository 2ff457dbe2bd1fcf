import {useState} from 'react';
import {SCRATCHPAD} from '../../config/drawing';
import type {Point} from '../../drawing/figure';
import {clamp} from '../../drawing/geometry';
import {smoothPath, straightPath} from '../../drawing/layout/paths';
import {erase, scaleToShow, thinStroke} from '../../drawing/scratch';
import type {Stroke} from '../../drawing/types';
import type {Size} from '../../hooks/useMeasuredSize';
import {Dots} from '../figure/parts/Dots';
import {Trace} from '../figure/parts/Trace';
import {Overlay} from '../graph/Overlay';
import {TouchSurface} from '../graph/TouchSurface';
import {PadInk} from './PadInk';

interface PadPageProps {
  size: Size;
  strokes: Stroke[];
  isErasing: boolean;
  isFull: boolean;
  onChange(strokes: Stroke[]): void;
}

/** The ink and the finger on it, for one size of pad. */
export function PadPage({
  size: {width, height},
  strokes,
  isErasing,
  isFull,
  onChange,
}: PadPageProps) {
  // Chosen once, so that the page never zooms under the pen or the eraser.
  const [scale] = useState(() => scaleToShow(strokes, width, height));

  function handleTouch(pixels: Point[]) {
    const path = pixels.map(([x, y]): Point => [
      clamp(x, 0, width) / scale,
      clamp(y, 0, height) / scale,
    ]);
    if (isErasing) {
      onChange(erase(strokes, path, SCRATCHPAD.eraserRadius / scale));
    } else if (!isFull) {
      onChange([...strokes, thinStroke(path)]);
    }
  }

  function renderTouch(pixels: Point[]) {
    const tip = pixels.at(-1);
    return (
      <Overlay>
        {tip && isErasing && (
          <>
            <Trace
              path={straightPath(pixels)}
              color="paper"
              width={2 * SCRATCHPAD.eraserRadius}
            />
            <Dots
              centers={[tip]}
              color="outline"
              radius={SCRATCHPAD.eraserRadius}
              isOpen
            />
          </>
        )}
        {tip && !isErasing && !isFull && (
          <Trace
            path={smoothPath(pixels)}
            color="ink"
            width={SCRATCHPAD.penWidth * scale}
          />
        )}
      </Overlay>
    );
  }

  return (
    <>
      <PadInk strokes={strokes} scale={scale} />
      <TouchSurface onTouch={handleTouch}>{renderTouch}</TouchSurface>
    </>
  );
}
