import Svg, {Path} from 'react-native-svg';
import type {ColorName} from '../../config/palette';
import {usePalette} from '../../hooks/usePalette';
import type {Key} from '../../typeset/entry/keys';

const box = (x: number, y: number, side: number) =>
  `M${x} ${y}h${side}v${side}h${-side}Z`;

/** The keys that open a shape show it with empty boxes. */
export const SHAPE_PATHS: Record<Key, string> = {
  fraction: `${box(10.5, 2.5, 7)}M7 14h14${box(10.5, 18.5, 7)}`,
  mixed: `${box(1.5, 9.5, 9)}${box(17, 3.5, 6.5)}M14.5 14H26${box(17, 18, 6.5)}`,
  exponent: `${box(4, 11, 12)}${box(20, 5, 4)}${box(21.2, 6.2, 1.6)}`,
  root: `M1 16l3-2 4 9 5-18h14${box(16.5, 11, 9)}`,
};

interface ShapeIconProps {
  path: string;
  color: ColorName;
}

export function ShapeIcon({path, color}: ShapeIconProps) {
  const palette = usePalette();
  return (
    <Svg width={28} height={28} viewBox="0 0 28 28">
      <Path
        d={path}
        fill="none"
        stroke={palette[color]}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
