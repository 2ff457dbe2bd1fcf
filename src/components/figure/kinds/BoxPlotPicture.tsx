import {G} from 'react-native-svg';
import type {FiveNumbers} from '../../../drawing/figure';
import {ticksOf} from '../../../drawing/grid';
import {frameBands, type Frame} from '../../../drawing/layout/frame';
import {
  horizontal,
  rectangle,
  straightPath,
  vertical,
} from '../../../drawing/layout/paths';
import {AxisLine} from '../parts/AxisLine';
import {BandNames, nameHeight} from '../parts/BandNames';
import {Paper} from '../parts/Paper';
import {seriesColor} from '../parts/series';
import {Trace} from '../parts/Trace';
import type {PictureProps} from './types';

const BAND = 42;
const HALF_BOX = 13;
const HALF_CAP = 7;

function shapesOf({x}: Frame, five: FiveNumbers, level: number) {
  const [least, lower, median, upper, greatest] = five;
  const upright = (value: number, reach: number) =>
    vertical(x(value), level - reach, level + reach);
  return {
    box: straightPath(
      rectangle([x(lower), level - HALF_BOX], [x(upper), level + HALF_BOX]),
    ),
    lines: straightPath(
      upright(least, HALF_CAP),
      horizontal(level, x(least), x(lower)),
      upright(median, HALF_BOX),
      horizontal(level, x(upper), x(greatest)),
      upright(greatest, HALF_CAP),
    ),
  };
}

export function BoxPlotPicture({
  figure: {axis, sets},
  width,
  fontSize,
}: PictureProps<'box-plot'>) {
  const bandHeight = BAND + nameHeight(sets, fontSize);
  const frame = frameBands({width, fontSize}, axis, sets.length, bandHeight);
  const guides = ticksOf(axis).map(tick =>
    vertical(frame.x(tick), frame.top, frame.bottom),
  );
  return (
    <Paper size={frame}>
      <Trace path={straightPath(...guides)} color="divider" width={1} />
      <AxisLine frame={frame} />
      <BandNames frame={frame} sets={sets} />
      {sets.map(({five}, index) => {
        const level = frame.y(sets.length - index - 1) - 2 * HALF_BOX;
        const {box, lines} = shapesOf(frame, five, level);
        const pen = {color: seriesColor(index), width: 2};
        return (
          <G key={index}>
            <Trace {...pen} path={box} wash={0.18} />
            <Trace {...pen} path={lines} />
          </G>
        );
      })}
    </Paper>
  );
}
