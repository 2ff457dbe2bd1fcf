import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, {
  Circle,
  Defs,
  G,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import {DURATION} from '../../../config/motion';
import {FIXED_COLORS} from '../../../config/palette';
import {useIsStill} from '../../../hooks/useIsStill';
import {ClimberShape} from '../../common/ClimberFigure';

interface TrailProps {
  /** How much of the leg is mastered, from 0 to 1. */
  fraction: number;
  width: number;
  /** The climber starts clear of whatever covers the left edge. */
  inset: number;
  ground: string;
}

const {amber, white} = FIXED_COLORS;
const HEIGHT = 76;
const FOOT = 10;
const RISE = 36;
const MARGIN = 34;
const GLOW = 36;

const Walker = memo(function Walker() {
  const id = useId();
  return (
    <Svg width={2 * GLOW} height={2 * GLOW}>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={amber} stopOpacity={0.5} />
          <Stop offset={1} stopColor={amber} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={GLOW} cy={GLOW} r={GLOW} fill={`url(#${id})`} />
      <G transform={`translate(${GLOW} ${1.5 * GLOW}) scale(1.2)`}>
        {/* A shadow keeps the climber in sight on ice. */}
        <G transform="translate(1 0.6)">
          <ClimberShape color={FIXED_COLORS.night} />
        </G>
        <ClimberShape color={white} />
      </G>
    </Svg>
  );
});

/** Amber behind the climber, dotted ahead, and a flag at camp. */
export const Trail = memo(function Trail({
  fraction,
  width,
  inset,
  ground,
}: TrailProps) {
  const slope = RISE / width;
  const at = (x: number) => `${x} ${HEIGHT - FOOT - slope * x}`;
  const flagX = width - MARGIN;
  const startX = inset + MARGIN;
  const climberX = startX + fraction * (flagX - MARGIN / 2 - startX);

  const walking = {
    transform: [{translateX: climberX}, {translateY: -slope * climberX}],
    transitionProperty: 'transform',
    transitionDuration: useIsStill() ? 0 : DURATION.countUp,
  } as const;

  return (
    <View aria-hidden style={styles.trail}>
      <Svg width={width} height={HEIGHT}>
        <Path d={`M${at(0)}L${at(width)}V${HEIGHT}H0Z`} fill={ground} />
        <G strokeLinecap="round">
          <Path
            d={`M${at(flagX)}L${at(climberX)}`}
            stroke={white}
            strokeWidth={2.2}
            strokeDasharray="0.01 6.5"
          />
          <Path
            d={`M${at(inset)}L${at(climberX)}`}
            stroke={amber}
            strokeWidth={3.5}
          />
          <Path d={`M${at(flagX)}v-25`} stroke={white} strokeWidth={1.6} />
        </G>
        <Path d={`M${at(flagX)}m1-25l14 5-14 5Z`} fill={amber} />
      </Svg>
      <Animated.View style={[styles.walker, walking]}>
        <Walker />
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  trail: {position: 'absolute', left: 0, bottom: -1, pointerEvents: 'none'},
  walker: {position: 'absolute', left: -GLOW, bottom: FOOT + 2 - GLOW / 2},
});
