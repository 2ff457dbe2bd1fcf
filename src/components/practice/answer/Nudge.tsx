import {useEffect, useState, type ReactNode} from 'react';
import Animated, {css} from 'react-native-reanimated';
import {DURATION} from '../../../config/motion';
import {useIsStill} from '../../../hooks/useIsStill';

interface NudgeProps {
  /** Each new cause gives one shake of the head. */
  cause?: object;
  children: ReactNode;
}

const SWING = 6;

const SHAKE = {
  animationName: css.keyframes({
    '25%': {transform: [{translateX: SWING}]},
    '50%': {transform: [{translateX: -SWING}]},
    '75%': {transform: [{translateX: SWING}]},
  }),
  animationDuration: DURATION.nudge,
  animationTimingFunction: 'ease-in-out',
} as const;

export function Nudge({cause, children}: NudgeProps) {
  const isStill = useIsStill();
  const [shakenAt, setShakenAt] = useState<object>();
  const isShaking = cause !== undefined && cause !== shakenAt && !isStill;
  useEffect(() => {
    const timer = setTimeout(() => setShakenAt(cause), DURATION.nudge);
    return () => clearTimeout(timer);
  }, [cause]);
  return <Animated.View style={isShaking && SHAKE}>{children}</Animated.View>;
}
