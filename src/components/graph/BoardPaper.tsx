import {memo} from 'react';
import type {Frame} from '../../drawing/layout/frame';
import type {DrawingKey} from '../../drawing/types';
import {GridLines} from '../figure/parts/GridLines';
import {NumberLine} from '../figure/parts/NumberLine';
import {NumberLineInk} from '../figure/parts/NumberLineInk';
import {Paper} from '../figure/parts/Paper';
import {PlotShape} from '../figure/parts/PlotShape';
import {GIVEN_PEN} from './pens';

interface BoardPaperProps {
  frame: Frame;
  board: DrawingKey['board'];
}

/** The grid or the number line, with whatever the problem gives. */
export const BoardPaper = memo(function BoardPaper({
  frame,
  board,
}: BoardPaperProps) {
  if (board.kind === 'number-line') {
    return (
      <Paper size={frame}>
        <NumberLine frame={frame} />
        <NumberLineInk
          frame={frame}
          marks={board.marks}
          intervals={board.intervals}
          pen={GIVEN_PEN}
        />
      </Paper>
    );
  }
  const {plots} = board;
  return (
    <Paper size={frame}>
      <GridLines frame={frame} />
      {plots.map((plot, index) => (
        <PlotShape key={index} frame={frame} plot={plot} pen={GIVEN_PEN} />
      ))}
    </Paper>
  );
});
