import type {Frame} from '../../drawing/layout/frame';
import type {Drawing, DrawingKey} from '../../drawing/types';
import {AnswerInk} from './AnswerInk';
import {ClimberInk} from './ClimberInk';

interface CheckedBoardProps {
  frame: Frame;
  drawingKey: DrawingKey;
  drawing: Drawing;
}

/** Over the paper, the drawing and the right answer. */
export function CheckedBoard(props: CheckedBoardProps) {
  return (
    <>
      <ClimberInk {...props} />
      <AnswerInk {...props} />
    </>
  );
}
