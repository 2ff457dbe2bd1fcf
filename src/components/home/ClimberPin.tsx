import {Circle, G, Path} from 'react-native-svg';
import {FIXED_COLORS} from '../../config/palette';
import {SUMMIT_M} from '../../course/route';
import {interpolate} from '../../utils/interpolate';
import {ClimberShape} from '../common/ClimberFigure';
import {Glow} from '../scenery/Glow';
import {headingAt, pointAt} from './trailShape';

const {amber, night, white} = FIXED_COLORS;
/** In degrees. Near the summit it lies low, to stay clear of the top bar. */
const leanAt = (altitudeM: number) =>
  interpolate(altitudeM, [
    [0, 24],
    [SUMMIT_M - 600, 24],
    [SUMMIT_M, 68],
  ]);
const HEAD_HEIGHT = 32;

/** Leans back from the way ahead, so that it never hides the next camp. */
export function ClimberPin({altitudeM}: {altitudeM: number}) {
  const {x, y} = pointAt(altitudeM);
  const lean = -leanAt(altitudeM) * headingAt(altitudeM);
  return (
    <G transform={`translate(${x} ${y}) rotate(${lean})`}>
      <G transform={`translate(0 ${-HEAD_HEIGHT})`}>
        <Glow radius={46} />
        <Path
          d="M0 27-7 17.7A19 19 0 1 1 7 17.7Z"
          fill={amber}
          stroke={white}
          strokeWidth={2.6}
          strokeLinejoin="round"
        />
        <G transform={`rotate(${-lean}) translate(-1.5 13) scale(0.84)`}>
          <ClimberShape packColor={white} />
        </G>
      </G>
      <Circle r={5} fill={white} stroke={night} strokeWidth={2} />
    </G>
  );
}
