import {useEffect, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {DURATION} from '../../config/motion';

interface DrawerProps {
  isOpen: boolean;
  height: number;
  /** How far it reaches past each side of its parent. */
  bleed: number;
  children: ReactNode;
}

/** Rises to its height. Shut, it keeps its children mounted, so that opening is cheap. */
export function Drawer({isOpen, height, bleed, children}: DrawerProps) {
  const openness = useSharedValue(isOpen ? 1 : 0);
  useEffect(() => {
    openness.set(isOpen ? withTiming(1, {duration: DURATION.keypad}) : 0);
  }, [isOpen, openness]);
  const rising = useAnimatedStyle(() => ({height: openness.get() * height}));
  return (
    <Animated.View
      style={[
        styles.drawer,
        {marginHorizontal: -bleed},
        !isOpen && styles.shut,
        rising,
      ]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  drawer: {overflow: 'hidden'},
  shut: {display: 'none'},
});
