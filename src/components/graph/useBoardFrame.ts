import {useMemo, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {largestBoard} from '../../drawing/layout/frame';
import type {DrawingKey} from '../../drawing/types';
import type {Size} from '../../hooks/useMeasuredSize';
import {useFigureFontSize} from '../figure/useFigureFontSize';

/**
 * The largest board that a stage holds, and the handler for that stage's `onLayout`.
 * Once checked, it never grows, so that the drawing stays as the climber left it.
 */
export function useBoardFrame(board: DrawingKey['board'], isChecked: boolean) {
  const fontSize = useFigureFontSize();
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    const {width, height} = largestBoard({...layout, fontSize}, board);
    const isSame = width === size?.width && height === size.height;
    const stillFits = size && width >= size.width && height >= size.height;
    // A screen that is covered by another reports no width.
    if (width > 0 && !(isChecked ? stillFits : isSame)) {
      setSize({width, height});
    }
  }

  const frame = useMemo(
    () => size && largestBoard({...size, fontSize}, board),
    [size, fontSize, board],
  );
  return [frame, handleLayout] as const;
}
