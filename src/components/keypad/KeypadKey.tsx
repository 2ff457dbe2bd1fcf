import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {cellLabel, cellSpan, type Cell} from '../../typeset/entry/pages';
import {inkOf, Lipped} from '../common/Lipped';
import {KeyFace} from './KeyFace';

interface KeypadKeyProps {
  cell: Cell;
  isAmber: boolean;
  gap: number;
  onPress(cell: Cell): void;
}

export const KeypadKey = memo(function KeypadKey({
  cell,
  isAmber,
  gap,
  onPress,
}: KeypadKeyProps) {
  const isFigure = typeof cell === 'string' && /^[\d.]$/.test(cell);
  const plainKind = isFigure ? 'key' : 'keyAlt';
  const kind = isAmber ? 'keyAmber' : plainKind;
  const span = cellSpan(cell);
  return (
    <Lipped
      kind={kind}
      aria-label={cellLabel(cell)}
      onPress={() => onPress(cell)}
      style={[styles.key, {flexGrow: span, flexBasis: (span - 1) * gap}]}>
      <KeyFace cell={cell} color={inkOf(kind)} />
    </Lipped>
  );
});

const styles = StyleSheet.create({
  key: {flexShrink: 1},
});
