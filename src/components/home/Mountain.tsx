import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Text, parse} from 'react-native-svg';
import {nextCamp} from '../../climb/legs';
import type {Standing} from '../../climb/types';
import {FIXED_COLORS} from '../../config/palette';
import {FACES} from '../../config/typography';
import {SUMMIT_M} from '../../course/route';
import {useMeasuredSize, type Size} from '../../hooks/useMeasuredSize';
import {t} from '../../i18n';
import {TrailLine} from '../scenery/TrailLine';
import {CampMarker} from './CampMarker';
import {ClimberPin} from './ClimberPin';
import drawing from './mountain.generated.json';
import {CAMPS, MOUNTAIN_FRAME, pointAt, trailBetween} from './trailShape';

interface MountainProps {
  standing: Standing;
  /** Room that the route keeps clear of. The scenery goes on behind it. */
  clearTop: number;
  clearRight: number;
}

/** Most of the spare width goes to the left, where the altitude is written. */
const LEFT_SHARE = 0.8;

function viewBoxFor(
  {width, height}: Size,
  clearTop: number,
  clearRight: number,
) {
  const frame = MOUNTAIN_FRAME;
  const room = {width: width - clearRight, height: height - clearTop};
  const scale = Math.min(
    room.width / frame.width,
    room.height / (frame.bottom - frame.top),
  );
  const left = (frame.width - room.width / scale) * LEFT_SHARE;
  const box = [
    left,
    frame.bottom - height / scale,
    width / scale,
    height / scale,
  ];
  // While the device turns, the measured size is a frame behind the room asked for.
  return scale > 0 ? box.join(' ') : undefined;
}

/** Everest with the whole route on it, each camp as high as its altitude. */
export const Mountain = memo(function Mountain({
  standing,
  clearTop,
  clearRight,
}: MountainProps) {
  const [size, measuring] = useMeasuredSize();
  const scenery = useMemo(() => parse(drawing.svg)?.children, []);
  const {altitudeM, camps} = standing;
  const next = nextCamp(standing);
  const shore = pointAt(0);
  const summit = pointAt(SUMMIT_M);
  return (
    <View
      accessible
      role="img"
      aria-label={t('route.campsReached', {
        reached: camps.length,
        total: CAMPS.length,
      })}
      {...measuring}
      style={StyleSheet.absoluteFill}>
      {size && (
        <Svg {...size} viewBox={viewBoxFor(size, clearTop, clearRight)}>
          {scenery}
          <TrailLine
            path={trailBetween(altitudeM, SUMMIT_M)}
            width={7}
            isWalked={false}
          />
          <TrailLine path={trailBetween(0, altitudeM)} width={7} isWalked />
          <Circle cx={shore.x} cy={shore.y} r={4} fill={FIXED_COLORS.amber} />
          <G fontFamily={FACES.medium} fontSize={13} fill={FIXED_COLORS.white}>
            <Text x={shore.x + 36} y={shore.y - 2}>
              {t('route.seaLevel')}
            </Text>
            <Text x={summit.x + 19} y={summit.y + 4}>
              {t('common.meters', {meters: SUMMIT_M})}
            </Text>
          </G>
          <G transform={`translate(${summit.x} ${summit.y})`}>
            <Path d="M0 0V-27" stroke={FIXED_COLORS.white} strokeWidth={1.4} />
            <Path d="M0-27 13-22 0-17Z" fill={FIXED_COLORS.amber} />
          </G>
          {CAMPS.map(camp => (
            <CampMarker
              key={camp.leg.index}
              camp={camp}
              isReached={camps.includes(camp.leg.index)}
              isNext={camp.leg === next}
            />
          ))}
          <ClimberPin altitudeM={altitudeM} />
        </Svg>
      )}
    </View>
  );
});
