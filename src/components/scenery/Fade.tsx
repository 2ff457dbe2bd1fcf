import {memo, useId} from 'react';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

interface FadeProps {
  /** The parent's edge where the color is strongest. */
  edge: 'top' | 'bottom';
  color: string;
  height: DimensionValue;
  opacity?: number;
}

export const Fade = memo(function Fade({
  edge,
  color,
  height,
  opacity = 1,
}: FadeProps) {
  const id = useId();
  return (
    <View aria-hidden style={[styles.fade, {height, [edge]: 0}]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" x2="0" y1="0" y2="1">
            <Stop
              offset={0}
              stopColor={color}
              stopOpacity={edge === 'top' ? opacity : 0}
            />
            <Stop
              offset={1}
              stopColor={color}
              stopOpacity={edge === 'top' ? 0 : opacity}
            />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fade: {position: 'absolute', left: 0, right: 0, pointerEvents: 'none'},
});
