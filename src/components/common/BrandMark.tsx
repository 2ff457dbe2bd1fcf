import Svg, {Circle, Path} from 'react-native-svg';
import {FIXED_COLORS} from '../../config/palette';

const WIDTH = 76;
const HEIGHT = 50;

/** One rising line: a graph and a ridge. */
export function BrandMark({height}: {height: number}) {
  const {amber, white} = FIXED_COLORS;
  return (
    <Svg
      aria-hidden
      width={(height * WIDTH) / HEIGHT}
      height={height}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Path d="M3 50V47L20 25L28 32L46 7L76 50Z" fill="#8A70FA" />
      <Path d="M46 7L76 50H54L45 38L49 30Z" fill="#5F44DA" />
      <Path d="M46 7L33 26L39 24L41 31L46 25L49 30Z" fill="#FFF1E4" />
      <Path d="M46 7L49 30L53 25L61 28.5Z" fill="#C9BBFF" />
      <Path
        d="M3 47L20 25L28 32L46 7"
        fill="none"
        stroke={amber}
        strokeWidth={5.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={46}
        cy={7}
        r={5}
        fill={white}
        stroke={amber}
        strokeWidth={3.2}
      />
    </Svg>
  );
}
