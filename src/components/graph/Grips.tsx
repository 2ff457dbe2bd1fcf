import {memo} from 'react';
import {Circle} from 'react-native-svg';
import {focusOf} from '../../drawing/edit/editor';
import type {Sketch} from '../../drawing/edit/types';
import {toPixel, type Frame} from '../../drawing/layout/frame';
import {horizontal, straightPath, vertical} from '../../drawing/layout/paths';
import type {DrawingKey} from '../../drawing/types';
import {usePalette} from '../../hooks/usePalette';
import {Dots} from '../figure/parts/Dots';
import {Trace} from '../figure/parts/Trace';
import {Overlay} from './Overlay';
import {penForPart} from './pens';

interface GripsProps {
  frame: Frame;
  drawingKey: DrawingKey;
  sketch: Sketch;
  /** Guide lines then show where the grip under the finger is. */
  isDragging: boolean;
}

/** A curve's handles, and a glow around the grip that the arrows move. */
export const Grips = memo(function Grips({
  frame,
  drawingKey,
  sketch,
  isDragging,
}: GripsProps) {
  const palette = usePalette();
  const {part, grips} = focusOf(drawingKey, sketch);
  const {color} = penForPart(sketch.index);
  const pixels = grips.map(grip => toPixel(frame, grip));
  const held = pixels[sketch.grip];
  if (!held) {
    return null;
  }
  const [x, y] = held;
  const guides = straightPath(
    vertical(x, 0, frame.height),
    drawingKey.board.kind === 'graph' ? horizontal(y, 0, frame.width) : [],
  );
  return (
    <Overlay>
      {isDragging && (
        <Trace path={guides} color={color} width={1.5} opacity={0.5} />
      )}
      <Circle
        cx={x}
        cy={y}
        r={11}
        fill="none"
        stroke={palette[color]}
        strokeWidth={6}
        opacity={0.25}
      />
      {part.kind === 'curve' && (
        <Dots centers={pixels} color={color} radius={8} isOpen />
      )}
    </Overlay>
  );
});
