import {memo} from 'react';
import type {ViewStyle} from 'react-native';
import {cellLabel, cellSpan, type Cell} from '../../typeset/entry/pages';
import {inkOf, Lipped} from '../common/Lipped';
import {KeyFace} from './KeyFace';

interface KeypadKeyProps {
  cell: Cell;
  isAmber: boolean;
  gap: number;
  onPress(cell: Cell): void;
}

/** The gap beside a key takes taps for it too, so that seven fit across the narrowest phone. */
export function keyPlace(gap: number, span = 1): ViewStyle {
  return {
    flexGrow: span,
    flexBasis: span * gap,
    borderLeftWidth: gap / 2,
    borderRightWidth: gap / 2,
    borderColor: 'transparent',
  };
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
  return (
    <Lipped
      kind={kind}
      aria-label={cellLabel(cell)}
      onPress={() => onPress(cell)}
      style={keyPlace(gap, cellSpan(cell))}>
      <KeyFace cell={cell} color={inkOf(kind)} />
    </Lipped>
  );
});
