import {Circle} from 'react-native-svg';
import type {ColorName} from '../../../config/palette';
import type {Point} from '../../../drawing/figure';
import {usePalette} from '../../../hooks/usePalette';

interface DotProps {
  at: Point;
  color: ColorName;
  radius: number;
  isOpen?: boolean;
}

const RIM = 2.4;

export function Dot({at: [x, y], color, radius, isOpen}: DotProps) {
  const palette = usePalette();
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius - RIM / 2}
      fill={palette[isOpen ? 'paper' : color]}
      stroke={palette[color]}
      strokeWidth={RIM}
    />
  );
}
