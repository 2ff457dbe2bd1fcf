import {useCallback, useMemo} from 'react';
import {largestBoard} from '../../drawing/layout/frame';
import type {DrawingKey} from '../../drawing/types';
import {useMeasured, type Size} from '../../hooks/useMeasuredSize';
import {useFigureFontSize} from '../figure/useFigureFontSize';

/** A checked board grows by no less, so that it stays as it is when its controls go. */
const LEAST_GROWTH = 1.08;

/** The largest board that a stage holds, and the props that measure that stage. */
export function useBoardFrame(board: DrawingKey['board'], isChecked: boolean) {
  const fontSize = useFigureFontSize();
  const sizeIn = useCallback(
    (stage: Size, known: Size | null): Size => {
      const {width, height} = largestBoard({...stage, fontSize}, board);
      const slack = isChecked ? LEAST_GROWTH : 1;
      const isNear = (length: number, before: number) =>
        length >= before && length <= before * slack;
      const isKept =
        known && isNear(width, known.width) && isNear(height, known.height);
      return isKept ? known : {width, height};
    },
    [board, fontSize, isChecked],
  );
  const [size, measuring] = useMeasured(sizeIn);

  const frame = useMemo(
    () => size && largestBoard({...size, fontSize}, board),
    [size, fontSize, board],
  );
  return [frame, measuring] as const;
}
