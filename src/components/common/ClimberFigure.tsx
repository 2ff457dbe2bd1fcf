import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {FIXED_COLORS} from '../../config/palette';

interface ClimberColors {
  color?: string;
  packColor?: string;
}

const WIDTH = 28;
const HEIGHT = 37;

/** For use inside an `Svg`: 32 tall, with its feet at the origin. */
export function ClimberShape({
  color = FIXED_COLORS.night,
  packColor = FIXED_COLORS.amber,
}: ClimberColors) {
  return (
    <G>
      <Rect
        x={-8.4}
        y={-26}
        width={7.6}
        height={13}
        rx={3}
        fill={packColor}
        transform="rotate(14 -4 -19)"
      />
      <G
        fill="none"
        stroke={color}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Path d="M1.4-22.5L-.8-14" strokeWidth={5.6} />
        <Path
          d="M-1-13L4.5-9.5L5-2L7-2.2M-1.2-13L-2.8-6.5L-6.5 0L-4.8.3"
          strokeWidth={3}
        />
        <Path d="M2-22L5.5-17.5L10-18.5" strokeWidth={2.2} />
        <Path d="M10-21L12.5-3" strokeWidth={1} />
      </G>
      <Circle cx={3.6} cy={-28.6} r={3.1} fill={color} />
    </G>
  );
}

export function ClimberFigure({
  height,
  ...colors
}: ClimberColors & {height: number}) {
  return (
    <Svg
      aria-hidden
      width={(height * WIDTH) / HEIGHT}
      height={height}
      viewBox={`-12 -34 ${WIDTH} ${HEIGHT}`}>
      <ClimberShape {...colors} />
    </Svg>
  );
}
