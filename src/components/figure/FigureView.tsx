import {memo} from 'react';
import {describeFigure} from '../../drawing/describe';
import type {Figure} from '../../drawing/figure';
import type {Room} from '../../drawing/layout/frame';
import {BoxPlotPicture} from './kinds/BoxPlotPicture';
import {DotPlotPicture} from './kinds/DotPlotPicture';
import {GraphPicture} from './kinds/GraphPicture';
import {HistogramPicture} from './kinds/HistogramPicture';
import {MappingPicture} from './kinds/MappingPicture';
import {NumberLinePicture} from './kinds/NumberLinePicture';
import {TablePicture} from './kinds/TablePicture';
import {TrianglePicture} from './kinds/TrianglePicture';
import {PictureSlot, type PictureLimits} from './PictureSlot';

interface FigureViewProps extends PictureLimits {
  figure: Figure;
}

function pictureOf(figure: Figure, room: Room) {
  switch (figure.kind) {
    case 'graph':
      return <GraphPicture figure={figure} {...room} />;
    case 'number-line':
      return <NumberLinePicture figure={figure} {...room} />;
    case 'table':
      return <TablePicture figure={figure} {...room} />;
    case 'mapping':
      return <MappingPicture figure={figure} {...room} />;
    case 'dot-plot':
      return <DotPlotPicture figure={figure} {...room} />;
    case 'box-plot':
      return <BoxPlotPicture figure={figure} {...room} />;
    case 'histogram':
      return <HistogramPicture figure={figure} {...room} />;
    case 'right-triangle':
      return <TrianglePicture figure={figure} {...room} />;
  }
}

export const FigureView = memo(function FigureView({
  figure,
  ...limits
}: FigureViewProps) {
  return (
    <PictureSlot description={describeFigure(figure)} {...limits}>
      {room => pictureOf(figure, room)}
    </PictureSlot>
  );
});
