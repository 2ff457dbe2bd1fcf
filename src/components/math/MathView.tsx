import {memo} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {Notation} from '../../algebra/syntax/tree';
import type {ColorName} from '../../config/palette';
import {useMeasuredWidth} from '../../hooks/useMeasuredSize';
import type {Axis} from '../../typeset/fit';
import {outlineMath} from '../../typeset/outline';
import {speakMath} from '../../typeset/speech';
import {FittedMath} from './FittedMath';
import {OutlineView} from './OutlineView';
import {useMathScale} from './useMathScale';

interface MathViewProps {
  math: Notation;
  size: number;
  color?: ColorName;
  /** Fills the row and centers. A long line shrinks, then wraps, then scrolls. */
  fit?: boolean;
  /** From `sharedAxis`: fits the line, with its relation sign on that axis. */
  axis?: Axis;
  /** The row's width, where it is known. The line then need not be drawn twice. */
  room?: number;
  /** Limits growth where the space is fixed, as on a key. */
  maxScale?: number;
  style?: StyleProp<ViewStyle>;
}

export const MathView = memo(function MathView({
  math,
  size,
  color,
  axis,
  room,
  fit = axis !== undefined,
  maxScale,
  style,
}: MathViewProps) {
  const fontScale = useMathScale(maxScale);
  const [measured, handleLayout] = useMeasuredWidth();
  return (
    <View
      accessible
      role="math"
      aria-label={speakMath(math)}
      onLayout={fit && room === undefined ? handleLayout : undefined}
      style={[fit ? styles.filling : styles.hugging, style]}>
      {fit ? (
        <FittedMath
          math={math}
          size={size}
          fontScale={fontScale}
          color={color}
          axis={axis}
          width={room ?? measured ?? Infinity}
        />
      ) : (
        <OutlineView
          outline={outlineMath(math)}
          size={size * fontScale}
          color={color}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  filling: {alignSelf: 'stretch'},
  hugging: {maxWidth: '100%'},
});
