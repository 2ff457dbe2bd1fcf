import {useMemo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Notation} from '../../algebra/syntax/tree';
import type {ColorName} from '../../config/palette';
import {useMeasuredWidth} from '../../hooks/useMeasuredSize';
import {fitMath, type Axis} from '../../typeset/fit';
import {OutlineView} from './OutlineView';

interface FittedMathProps {
  math: Notation;
  size: number;
  fontScale: number;
  color?: ColorName;
  axis?: Axis;
  room?: number;
}

export function FittedMath({
  math,
  size,
  fontScale,
  color,
  axis,
  room,
}: FittedMathProps) {
  const [measured, handleLayout] = useMeasuredWidth();
  const width = room ?? measured ?? Infinity;
  const fitted = useMemo(
    () => fitMath(math, size, {width, fontScale, axis}),
    [math, size, width, fontScale, axis],
  );
  const drawing = (
    <OutlineView outline={fitted.outline} size={fitted.size} color={color} />
  );
  return (
    <View onLayout={room === undefined ? handleLayout : undefined}>
      {fitted.overflows ? (
        <ScrollView
          horizontal
          persistentScrollbar
          keyboardShouldPersistTaps="always"
          tabIndex={0}>
          {drawing}
        </ScrollView>
      ) : (
        <View style={[styles.line, {left: fitted.shift}]}>{drawing}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {alignSelf: 'center', maxWidth: '100%'},
});
