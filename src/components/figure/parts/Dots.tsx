import {Path} from 'react-native-svg';
import type {ColorName} from '../../../config/palette';
import type {Point} from '../../../drawing/figure';
import {circlesPath} from '../../../drawing/layout/paths';
import {usePalette} from '../../../hooks/usePalette';

interface DotsProps {
  centers: Point[];
  color: ColorName;
  radius: number;
  isOpen?: boolean;
}

const RIM = 2.4;

export function Dots({centers, color, radius, isOpen}: DotsProps) {
  const palette = usePalette();
  return (
    <Path
      d={circlesPath(centers, radius - RIM / 2)}
      fill={palette[isOpen ? 'paper' : color]}
      stroke={palette[color]}
      strokeWidth={RIM}
    />
  );
}
