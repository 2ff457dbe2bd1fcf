import {ScrollView, StyleSheet, View} from 'react-native';
import type {Notation} from '../../algebra/syntax/tree';
import type {ColorName} from '../../config/palette';
import {fitMath, type Room} from '../../typeset/fit';
import {OutlineView} from './OutlineView';

interface FittedMathProps extends Room {
  math: Notation;
  size: number;
  color?: ColorName;
}

export function FittedMath({math, size, color, ...room}: FittedMathProps) {
  const fitted = fitMath(math, size, room);
  const drawn = {outline: fitted.outline, size: fitted.size, color};
  return fitted.overflows ? (
    <ScrollView
      horizontal
      persistentScrollbar
      keyboardShouldPersistTaps="always"
      tabIndex={0}>
      <OutlineView {...drawn} />
    </ScrollView>
  ) : (
    <View style={[styles.line, {left: fitted.shift}]}>
      <OutlineView {...drawn} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {alignSelf: 'center', maxWidth: '100%'},
});
