import {memo} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {Notation} from '../../algebra/syntax/tree';
import type {ColorName} from '../../config/palette';
import {useMeasuredWidth} from '../../hooks/useMeasuredSize';
import {fitMath, type Axis} from '../../typeset/fit';
import {speakMath} from '../../typeset/speech';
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
  room?: number | null;
  /** Limits growth where the space is fixed, as on a key. */
  maxScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** Padding on one side moves what is centered by half as much. */
function shiftedBy(shift: number): ViewStyle {
  return shift < 0 ? {paddingRight: -2 * shift} : {paddingLeft: 2 * shift};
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
  const [width, measuring] = useMeasuredWidth(fit ? room : null);
  const fitted = fitMath(math, size, {
    width: width ?? Infinity,
    fontScale,
    axis,
  });
  const ink = (
    <OutlineView outline={fitted.outline} size={fitted.size} color={color} />
  );
  return (
    <View
      accessible
      role="math"
      aria-label={speakMath(math)}
      {...measuring}
      style={[
        fit ? [styles.filling, shiftedBy(fitted.shift)] : styles.hugging,
        style,
      ]}>
      {fitted.overflows ? (
        <ScrollView
          horizontal
          persistentScrollbar
          keyboardShouldPersistTaps="always"
          tabIndex={0}
          style={styles.scroller}>
          {ink}
        </ScrollView>
      ) : (
        ink
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  filling: {alignSelf: 'stretch', alignItems: 'center'},
  hugging: {maxWidth: '100%'},
  scroller: {alignSelf: 'stretch'},
});
