import {Path} from 'react-native-svg';
import type {ColorName} from '../../../config/palette';
import {usePalette} from '../../../hooks/usePalette';

export interface Pen {
  color: ColorName;
  width: number;
  opacity?: number;
  isDashed?: boolean;
}

interface TraceProps extends Pen {
  path: string;
  /** How strongly the shape is filled with the pen's color, from 0 to 1. */
  wash?: number;
}

export function Trace({
  path,
  color,
  width,
  opacity,
  isDashed,
  wash,
}: TraceProps) {
  const ink = usePalette()[color];
  return (
    <Path
      d={path}
      fill={wash ? ink : 'none'}
      fillOpacity={wash}
      stroke={ink}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeDasharray={isDashed ? [4 + width, 2 + 2 * width] : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
