import type {ViewProps} from 'react-native';
import Animated, {css, linear} from 'react-native-reanimated';
import {DURATION, SPRING} from '../../../config/motion';
import {useIsStill} from '../../../hooks/useIsStill';

const SPRING_SAMPLES = 40;
/** A spring counts as still once its swing has shrunk by e to this power. */
const SETTLING = 4.5;

/** A damped spring as an easing curve, which plays with no JavaScript on each frame. */
function springTiming({damping, stiffness, mass}: typeof SPRING.gain) {
  const decay = damping / (2 * mass);
  const frequency = Math.sqrt(stiffness / mass - decay ** 2);
  const seconds = SETTLING / decay;
  const positions = Array.from({length: SPRING_SAMPLES}, (_, sample) => {
    const time = (seconds * sample) / SPRING_SAMPLES;
    const swing =
      Math.cos(frequency * time) +
      (decay / frequency) * Math.sin(frequency * time);
    return 1 - Math.exp(-decay * time) * swing;
  });
  return {
    animationDuration: seconds * 1000,
    animationTimingFunction: linear(...positions, 1),
  };
}

function growingFrom(scale: number) {
  return css.keyframes({
    from: {transform: [{scale}]},
    to: {transform: [{scale: 1}]},
  });
}

const MOTIONS = {
  gain: {animationName: growingFrom(0.4), ...springTiming(SPRING.gain)},
  radio: {animationName: growingFrom(0.7), ...springTiming(SPRING.radio)},
  slide: {
    animationName: css.keyframes({
      from: {opacity: 0, transform: [{translateY: -12}]},
      to: {opacity: 1, transform: [{translateY: 0}]},
    }),
    animationDuration: DURATION.move,
  },
  fade: {
    animationName: css.keyframes({from: {opacity: 0}, to: {opacity: 1}}),
    animationDuration: DURATION.reducedFade,
  },
};

interface EntranceProps extends ViewProps {
  motion: keyof typeof MOTIONS;
}

/** Moves into place as it appears, or only fades where motion is reduced. */
export function Entrance({motion, style, ...viewProps}: EntranceProps) {
  const arriving = MOTIONS[useIsStill() ? 'fade' : motion];
  return <Animated.View style={[style, arriving]} {...viewProps} />;
}
