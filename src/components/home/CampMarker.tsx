import {Circle, G, Path, Rect, Text} from 'react-native-svg';
import {FIXED_COLORS} from '../../config/palette';
import {FACES} from '../../config/typography';
import type {Camp} from './trailShape';

interface CampMarkerProps {
  camp: Camp;
  isReached: boolean;
  isNext: boolean;
}

const {amber, night, white} = FIXED_COLORS;
const TICK = 'M-4 0-1 3 4-3';
const TENT = 'M-7 6H7M-6 6 2-7M6 6-2-7M-2.5 6 0 1.5 2.5 6';
const LETTER_WIDTH = 6.6;
const INKED = {
  fill: 'none',
  stroke: night,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

function NameTag({text, x, y}: {text: string; x: number; y: number}) {
  const width = text.length * LETTER_WIDTH + 20;
  return (
    <>
      <Rect
        x={x - width / 2}
        y={y - 11}
        width={width}
        height={22}
        rx={11}
        fill={night}
      />
      <Text
        x={x}
        y={y + 4.4}
        textAnchor="middle"
        fontFamily={FACES.medium}
        fontSize={13}
        fill={white}>
        {text}
      </Text>
    </>
  );
}

export function CampMarker({camp, isReached, isNext}: CampMarkerProps) {
  const transform = `translate(${camp.x} ${camp.y})`;
  if (isReached) {
    return (
      <G transform={transform}>
        <Circle r={10} fill={amber} stroke={night} strokeWidth={2} />
        <Path d={TICK} strokeWidth={2} {...INKED} />
      </G>
    );
  }
  if (isNext) {
    return (
      <G transform={transform}>
        <Circle r={13} fill={white} stroke={night} strokeWidth={2} />
        <Path d={TENT} strokeWidth={1.5} {...INKED} />
        {camp.name && <NameTag text={camp.leg.campShortName} {...camp.name} />}
      </G>
    );
  }
  return (
    <G transform={transform}>
      <Circle r={10} fill={night} stroke={white} strokeWidth={1.6} />
      <Text
        y={4.2}
        textAnchor="middle"
        fontFamily={FACES.bold}
        fontSize={12}
        fill={white}>
        {camp.leg.index}
      </Text>
    </G>
  );
}
