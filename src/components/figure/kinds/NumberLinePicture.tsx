import {FIGURE} from '../../../config/drawing';
import {frameBoard} from '../../../drawing/layout/frame';
import {NumberLine} from '../parts/NumberLine';
import {NumberLineInk} from '../parts/NumberLineInk';
import {Paper} from '../parts/Paper';
import type {PictureProps} from './types';

export function NumberLinePicture({
  figure,
  width,
  fontSize,
}: PictureProps<'number-line'>) {
  const frame = frameBoard(
    {width, height: FIGURE.numberLineHeight, fontSize},
    figure,
  );
  return (
    <Paper size={frame}>
      <NumberLine frame={frame} />
      <NumberLineInk
        frame={frame}
        marks={figure.marks}
        intervals={figure.intervals}
        pen={{color: 'accent', width: 4}}
      />
    </Paper>
  );
}
