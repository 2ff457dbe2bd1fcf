import {memo} from 'react';
import {View} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {LIGHT_PALETTE} from '../../../config/palette';

const {amber, amberEdge, amberInk, night} = LIGHT_PALETTE;
const METAL = '#8F86D0';
const SIGNAL = '#7CF0C0';

export const Handset = memo(function Handset() {
  return (
    <View aria-hidden>
      <Svg width={46} height={84} viewBox="0 0 46 84">
        <Rect x={9} width={6} height={26} rx={3} fill={METAL} />
        <Rect x={28} y={15} width={9} height={10} rx={2} fill={METAL} />
        <Rect y={36} width={6} height={16} rx={2} fill={amberEdge} />
        <Rect x={3} y={22} width={40} height={61} rx={7} fill={amber} />
        <Rect x={9} y={29} width={28} height={18} rx={4} fill={night} />
        <G fill="none" strokeLinecap="round">
          <Path
            d="M14 37v2M18.5 34v8M23 36v4M27.5 33v10M32 37v2"
            stroke={SIGNAL}
            strokeWidth={2}
          />
          <Path
            d="M14 56H33M14 62H33M14 68H33M14 74H33"
            stroke={amberInk}
            strokeWidth={3}
            strokeDasharray="0.01 6"
          />
          <Path
            d="M21 3q3 4 0 8M26 1q4.5 6 0 12"
            stroke={amber}
            strokeWidth={1.8}
          />
        </G>
      </Svg>
    </View>
  );
});
