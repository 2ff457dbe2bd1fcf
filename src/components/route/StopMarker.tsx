import {StyleSheet, View} from 'react-native';
import Animated, {type CSSAnimationProperties} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {DURATION} from '../../config/motion';
import {FIXED_COLORS, LIGHT_PALETTE} from '../../config/palette';
import {useIsStill} from '../../hooks/useIsStill';
import {ClimberFigure} from '../common/ClimberFigure';
import {Icon} from '../common/Icon';
import {Glow} from '../scenery/Glow';
import type {Stop} from './stops';

export const MARKER_SIZE = 72;

const HALO_SIZE = 140;
const {amber, mist, night, white} = FIXED_COLORS;

const BREATHING: CSSAnimationProperties = {
  animationName: {'50%': {opacity: 0.55, transform: [{scale: 1.1}]}},
  animationDuration: DURATION.breath,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

export function ClimberMarker() {
  const isStill = useIsStill();
  return (
    <>
      <Animated.View style={[styles.halo, !isStill && BREATHING]}>
        <Svg width={HALO_SIZE} height={HALO_SIZE} viewBox="-70 -70 140 140">
          <Glow radius={70} />
          <Circle r={44} fill="none" stroke={amber} strokeWidth={2} />
        </Svg>
      </Animated.View>
      <View style={[styles.disc, styles.here]}>
        <ClimberFigure height={48} packColor={white} />
      </View>
    </>
  );
}

export function StopMarker({stop}: {stop: Stop}) {
  return (
    <>
      <View style={[styles.disc, stop.isPassed && styles.passed]}>
        <Icon name={stop.isLocked ? 'lock' : 'tent'} color="white" size={26} />
      </View>
      {stop.isPassed && (
        <View style={[styles.disc, styles.tick]}>
          <Icon name="check" color="night" size={15} strokeWidth={3} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    pointerEvents: 'none',
  },
  disc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: mist,
    backgroundColor: night,
  },
  here: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 4,
    borderColor: white,
    backgroundColor: amber,
  },
  passed: {
    borderWidth: 4,
    borderColor: white,
    backgroundColor: LIGHT_PALETTE.primary,
  },
  tick: {
    position: 'absolute',
    right: 2,
    bottom: 4,
    width: 24,
    height: 24,
    borderWidth: 0,
    backgroundColor: amber,
  },
});
