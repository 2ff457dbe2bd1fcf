import {memo} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import type {Operation} from '../../../algebra/moves/types';
import {MATH_SIZE} from '../../../config/practice';
import type {Axis} from '../../../typeset/fit';
import {MathView} from '../../math/MathView';
import {MoveLabel} from '../../math/MoveLabel';
import {Entrance} from '../parts/Entrance';
import {BothSides} from './BothSides';
import type {PageLine} from './lines';

interface StepRowProps extends PageLine {
  fit: keyof typeof MATH_SIZE;
  axis: Axis;
  /** Null until the page is laid out. */
  width: number | null;
  /** What the next move did to both sides of this line. */
  operation?: Operation;
}

const NOTE_SIZE = 17;

function SlidingIn(viewProps: ViewProps) {
  return <Entrance motion="slide" {...viewProps} />;
}

/** A line of work, under the name of the move that led to it. */
export const StepRow = memo(function StepRow({
  place,
  math,
  label,
  note,
  age,
  fit,
  axis,
  width,
  operation,
}: StepRowProps) {
  const drawn = {math, axis, size: MATH_SIZE[fit][age]};
  const Row = place > 0 ? SlidingIn : View;
  return (
    <Row style={styles[fit]}>
      {label !== undefined && <MoveLabel label={label} />}
      {note !== undefined && (
        <MathView
          math={note}
          size={NOTE_SIZE}
          color="accent"
          room={width}
          fit
        />
      )}
      <MathView
        {...drawn}
        room={width}
        color={age === 'newest' ? 'ink' : 'muted'}
      />
      {operation && width !== null && (
        <BothSides {...drawn} operation={operation} width={width} />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  tight: {gap: 4, paddingVertical: 2},
  wide: {gap: 10, paddingVertical: 5},
  regular: {gap: 8, paddingVertical: 4},
});
