import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {css} from 'react-native-reanimated';
import {DURATION} from '../../config/motion';
import {useIsStill} from '../../hooks/useIsStill';
import {OutOfSight} from '../common/OutOfSight';

interface DrawerProps {
  isOpen: boolean;
  /** How far it reaches past each side of its parent. */
  bleed: number;
  children: ReactNode;
}

/** A transform, since a growing height would lay the whole screen out on every frame. */
const RISE = {
  animationName: css.keyframes({
    from: {transform: [{translateY: 72}]},
    to: {transform: [{translateY: 0}]},
  }),
  animationDuration: DURATION.keypad,
  animationTimingFunction: 'ease-out',
} as const;

/** Rises into its room. Shut, it keeps its children mounted, so that opening is cheap. */
export function Drawer({isOpen, bleed, children}: DrawerProps) {
  const isStill = useIsStill();
  return (
    <View
      style={isOpen ? [styles.open, {marginHorizontal: -bleed}] : styles.shut}>
      <Animated.View style={isOpen && !isStill && RISE}>
        <OutOfSight isNeeded={isOpen}>{children}</OutOfSight>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  open: {overflow: 'hidden'},
  shut: {display: 'none'},
});
