import {StyleSheet, View} from 'react-native';
import type {Operation} from '../../../algebra/moves/types';
import type {Notation} from '../../../algebra/syntax/tree';
import {fitMath, type Axis} from '../../../typeset/fit';
import {UNITS_PER_EM} from '../../../typeset/outline';
import {OperationView} from '../../math/OperationView';
import {useMathScale} from '../../math/useMathScale';

interface BothSidesProps {
  operation: Operation;
  /** The line above, as it is drawn. */
  math: Notation;
  size: number;
  axis: Axis;
  width: number;
}

/** A relation sign with the space around it, in ems. */
const SIGN_ROOM = 1.3;

/** An operation written under each side of a line, as on paper. */
export function BothSides({
  operation,
  math,
  size,
  axis,
  width,
}: BothSidesProps) {
  const fontScale = useMathScale();
  const fitted = fitMath(math, size, {width, fontScale, axis});
  const {relationX, width: lineWidth} = fitted.outline;
  if (relationX === undefined) {
    return null;
  }
  const left =
    fitted.shift + ((relationX - lineWidth / 2) * fitted.size) / UNITS_PER_EM;
  const written = (
    <OperationView
      operation={operation}
      size={fitted.size / fontScale}
      color="accent"
    />
  );
  return (
    <View style={[styles.sides, {left, gap: fitted.size * SIGN_ROOM}]}>
      <View style={styles.leftSide}>{written}</View>
      <View style={styles.rightSide}>{written}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sides: {flexDirection: 'row'},
  leftSide: {flex: 1, alignItems: 'flex-end'},
  rightSide: {flex: 1, alignItems: 'flex-start'},
});
