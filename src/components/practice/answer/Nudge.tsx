import {useEffect, type ReactNode} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {DURATION} from '../../../config/motion';

interface NudgeProps {
  /** Each new cause gives one shake of the head. */
  cause?: object;
  children: ReactNode;
}

const SWINGS = [6, -6, 6, 0];

export function Nudge({cause, children}: NudgeProps) {
  const shift = useSharedValue(0);
  useEffect(() => {
    if (cause) {
      const duration = DURATION.nudge / SWINGS.length;
      shift.set(withSequence(...SWINGS.map(to => withTiming(to, {duration}))));
    }
  }, [cause, shift]);
  const style = useAnimatedStyle(() => ({
    transform: [{translateX: shift.get()}],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
