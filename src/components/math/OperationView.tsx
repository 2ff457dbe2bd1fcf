import {memo} from 'react';
import type {Operation} from '../../algebra/moves/types';
import type {ColorName} from '../../config/palette';
import {outlineOperation} from '../../typeset/outline';
import {OutlineView} from './OutlineView';
import {useMathScale} from './useMathScale';

interface OperationViewProps {
  operation: Operation;
  size: number;
  color?: ColorName;
  maxScale?: number;
}

/** Silent to screen readers, since a move's label says it in full. */
export const OperationView = memo(function OperationView({
  operation,
  size,
  color,
  maxScale,
}: OperationViewProps) {
  const fontScale = useMathScale(maxScale);
  return (
    <OutlineView
      outline={outlineOperation(operation)}
      size={size * fontScale}
      color={color}
    />
  );
});
