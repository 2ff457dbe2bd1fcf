import {useEffect} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {DURATION, SPRING} from '../../config/motion';

interface SpringInProps extends ViewProps {
  spring: keyof typeof SPRING;
  fromScale: number;
}

const FADE = {duration: DURATION.reducedFade, reduceMotion: ReduceMotion.Never};

/** Springs to its size as it appears, or fades in where motion is reduced. */
export function SpringIn({
  spring,
  fromScale,
  style,
  ...viewProps
}: SpringInProps) {
  const isStill = useReducedMotion();
  const arrival = useSharedValue(0);
  useEffect(() => {
    arrival.set(isStill ? withTiming(1, FADE) : withSpring(1, SPRING[spring]));
  }, [arrival, isStill, spring]);
  const startScale = isStill ? 1 : fromScale;
  const arriving = useAnimatedStyle(() => ({
    opacity: Math.min(1, 2 * arrival.get()),
    transform: [{scale: startScale + (1 - startScale) * arrival.get()}],
  }));
  return <Animated.View style={[style, arriving]} {...viewProps} />;
}
