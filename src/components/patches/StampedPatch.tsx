import {useEffect, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import Svg, {Circle, Defs, Line, RadialGradient, Stop} from 'react-native-svg';
import {SPRING} from '../../config/motion';
import {FIXED_COLORS} from '../../config/palette';
import {useIsStill} from '../../hooks/useIsStill';
import {PatchArt, type PatchArtProps} from './PatchArt';

/** In degrees from straight up. None points down, where words stand. */
const SPARK_ANGLES = [35, 58, 80, 102, 125, -125, -102, -80, -58, -35];
const HALO_SCALE = 1.7;

function Halo({size}: {size: number}) {
  const glowId = useId();
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0.2} stopColor={FIXED_COLORS.amber} stopOpacity={0.5} />
          <Stop offset={1} stopColor={FIXED_COLORS.amber} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={100} fill={`url(#${glowId})`} />
      {SPARK_ANGLES.map((angle, index) => (
        <Line
          key={angle}
          y1={-68}
          y2={index % 2 === 0 ? -80 : -75}
          transform={`rotate(${angle})`}
          stroke={index % 2 === 0 ? FIXED_COLORS.amber : FIXED_COLORS.white}
          strokeWidth={2.6}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}

/** A patch that lands like a stamp. With reduced motion it is simply there. */
export function StampedPatch(patch: PatchArtProps) {
  const landed = useSharedValue(useIsStill() ? 1 : 0);
  useEffect(() => landed.set(withSpring(1, SPRING.patch)), [landed]);

  const stamp = useAnimatedStyle(() => ({
    opacity: Math.min(1, 3 * landed.get()),
    transform: [
      {scale: interpolate(landed.get(), [0, 1], [1.3, 1])},
      {rotate: `${-5 * landed.get()}deg`},
    ],
  }));
  const burst = useAnimatedStyle(() => ({
    opacity: Math.min(1, landed.get()),
    transform: [{scale: interpolate(landed.get(), [0, 1], [0.6, 1])}],
  }));

  return (
    <View aria-hidden style={styles.stage}>
      <Animated.View style={[styles.halo, burst]}>
        <Halo size={patch.size * HALO_SCALE} />
      </Animated.View>
      <Animated.View style={stamp}>
        <PatchArt {...patch} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  halo: {position: 'absolute'},
});
