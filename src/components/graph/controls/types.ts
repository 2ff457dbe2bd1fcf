import type {Sketch} from '../../../drawing/edit/types';
import type {DrawingKey} from '../../../drawing/types';

export interface ControlProps {
  drawingKey: DrawingKey;
  sketch: Sketch;
  onChange(sketch: Sketch): void;
}
