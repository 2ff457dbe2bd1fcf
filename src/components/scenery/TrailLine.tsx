import {G, Path} from 'react-native-svg';
import {FIXED_COLORS} from '../../config/palette';

interface TrailLineProps {
  path: string;
  width: number;
  isWalked: boolean;
}

/** Amber behind the climber and dotted ahead, for use inside an `Svg`. */
export function TrailLine({path, width, isWalked}: TrailLineProps) {
  const {amber, night, white} = FIXED_COLORS;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={path} stroke={night} strokeOpacity={0.75} strokeWidth={width} />
      {isWalked ? (
        <Path d={path} stroke={amber} strokeWidth={width * 0.56} />
      ) : (
        <Path
          d={path}
          stroke={white}
          strokeWidth={width * 0.34}
          strokeDasharray={[0.1, width * 0.8]}
        />
      )}
    </G>
  );
}
