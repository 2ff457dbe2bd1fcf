import {frameGrid} from '../../../drawing/layout/frame';
import {GridLines} from '../parts/GridLines';
import {Paper} from '../parts/Paper';
import {PlotLabels} from '../parts/PlotLabels';
import {PlotShape} from '../parts/PlotShape';
import {seriesColor} from '../parts/series';
import type {PictureProps} from './types';

export function GraphPicture({
  figure: {grid, plots},
  width,
  height,
  fontSize,
}: PictureProps<'graph'>) {
  const side = Math.min(width, height);
  // Axes that measure different things need no square grid.
  const room = {width: grid.x.title ? width : side, height: side, fontSize};
  const frame = frameGrid(room, grid);
  // Plots without a name are pieces of one graph, and share its color.
  const names = [...new Set(plots.map(plot => plot.name))];
  const colorOf = ({name}: {name?: string}) => seriesColor(names.indexOf(name));
  return (
    <Paper size={frame}>
      <GridLines frame={frame} />
      {plots.map((plot, index) => (
        <PlotShape
          key={index}
          frame={frame}
          plot={plot}
          pen={{color: colorOf(plot), width: 2.5}}
        />
      ))}
      <PlotLabels frame={frame} plots={plots} colors={plots.map(colorOf)} />
    </Paper>
  );
}
