import type {ColorName} from '../../../config/palette';
import type {Plot} from '../../../drawing/figure';
import type {Frame} from '../../../drawing/layout/frame';
import {placeLabels} from '../../../drawing/layout/labels';
import {gridNumbers} from '../../../drawing/layout/ticks';
import {AxisNumbers} from './AxisNumbers';
import {Captions} from './Captions';
import {Halo} from './Halo';

interface PlotLabelsProps {
  frame: Frame;
  plots: Plot[];
  /** One for each plot. */
  colors: ColorName[];
}

/** A grid's numbers, and the names and pairs of what is plotted on it. */
export function PlotLabels({frame, plots, colors}: PlotLabelsProps) {
  const numbers = gridNumbers(frame);
  return (
    <>
      <Halo captions={numbers} size={frame.fontSize} />
      <AxisNumbers numbers={numbers} size={frame.fontSize} />
      {placeLabels(frame, plots).map((label, index) => (
        <Captions
          key={index}
          captions={[label]}
          size={frame.fontSize + 1}
          color={colors[label.plot]}
          weight="bold"
          hasHalo
        />
      ))}
    </>
  );
}
