import {useId} from 'react';
import {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';
import {FIXED_COLORS} from '../../config/palette';

/** An amber halo around the origin, for use inside an `Svg`. */
export function Glow({radius}: {radius: number}) {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0.2} stopColor={FIXED_COLORS.amber} stopOpacity={0.7} />
          <Stop offset={1} stopColor={FIXED_COLORS.amber} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={radius} fill={`url(#${id})`} />
    </>
  );
}
