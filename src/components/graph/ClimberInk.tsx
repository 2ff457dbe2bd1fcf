import {memo} from 'react';
import {onNumberLine, plotsOfDrawing} from '../../drawing/answer';
import type {Frame} from '../../drawing/layout/frame';
import type {Drawing, DrawingKey} from '../../drawing/types';
import {NumberLineInk} from '../figure/parts/NumberLineInk';
import {PlotShape} from '../figure/parts/PlotShape';
import {Overlay} from './Overlay';
import {penForPart} from './pens';

interface ClimberInkProps {
  frame: Frame;
  drawingKey: DrawingKey;
  drawing: Drawing;
}

export const ClimberInk = memo(function ClimberInk({
  frame,
  drawingKey,
  drawing,
}: ClimberInkProps) {
  if (drawingKey.board.kind === 'number-line') {
    return (
      <Overlay>
        <NumberLineInk
          frame={frame}
          {...onNumberLine(drawing)}
          pen={penForPart(0)}
        />
      </Overlay>
    );
  }
  return (
    <Overlay>
      {plotsOfDrawing(drawingKey, drawing).map((plot, index) => {
        const part = drawing[index];
        const isDashed = part?.kind === 'curve' && part.isDashed;
        const pen = {...penForPart(index), isDashed};
        return (
          plot && <PlotShape key={index} frame={frame} plot={plot} pen={pen} />
        );
      })}
    </Overlay>
  );
});
