import {useMemo, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {largestBoard} from '../../drawing/layout/frame';
import type {DrawingKey} from '../../drawing/types';
import type {Size} from '../../hooks/useMeasuredSize';
import {useFigureFontSize} from '../figure/useFigureFontSize';

/** A checked board grows by no less, so that it stays as it is when its controls go. */
const LEAST_GROWTH = 1.08;

/** The largest board that a stage holds, and the handler for that stage's `onLayout`. */
export function useBoardFrame(board: DrawingKey['board'], isChecked: boolean) {
  const fontSize = useFigureFontSize();
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    const {width, height} = largestBoard({...layout, fontSize}, board);
    const slack = isChecked ? LEAST_GROWTH : 1;
    const isNear = (length: number, known = 0) =>
      length >= known && length <= known * slack;
    const isKept = isNear(width, size?.width) && isNear(height, size?.height);
    // A screen that is covered by another reports no width.
    if (width > 0 && !isKept) {
      setSize({width, height});
    }
  }

  const frame = useMemo(
    () => size && largestBoard({...size, fontSize}, board),
    [size, fontSize, board],
  );
  return [frame, handleLayout] as const;
}
