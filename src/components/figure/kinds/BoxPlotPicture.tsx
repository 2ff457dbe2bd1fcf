import {G} from 'react-native-svg';
import type {FiveNumbers} from '../../../drawing/figure';
import {clamp} from '../../../drawing/geometry';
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

const BAND = {least: 30, most: 48};
/** Of a band, how much lies between a box's middle and its edge. */
const HALF_BOX_SHARE = 0.27;

function shapesOf(
  {x}: Frame,
  five: FiveNumbers,
  level: number,
  halfBox: number,
) {
  const [least, lower, median, upper, greatest] = five;
  const upright = (value: number, reach: number) =>
    vertical(x(value), level - reach, level + reach);
  return {
    box: straightPath(
      rectangle([x(lower), level - halfBox], [x(upper), level + halfBox]),
    ),
    lines: straightPath(
      upright(least, halfBox / 2),
      horizontal(level, x(least), x(lower)),
      upright(median, halfBox),
      horizontal(level, x(upper), x(greatest)),
      upright(greatest, halfBox / 2),
    ),
  };
}

export function BoxPlotPicture({
  figure: {axis, sets},
  width,
  height,
  fontSize,
}: PictureProps<'box-plot'>) {
  const frameWith = (band: number) =>
    frameBands(
      {width, fontSize},
      axis,
      sets.length,
      band + nameHeight(sets, fontSize),
    );
  const spareHeight = height - frameWith(0).height;
  const band = clamp(spareHeight / sets.length, BAND.least, BAND.most);
  const frame = frameWith(band);
  const guides = ticksOf(axis).map(tick =>
    vertical(frame.x(tick), frame.top, frame.bottom),
  );
  return (
    <Paper size={frame}>
      <Trace path={straightPath(...guides)} color="divider" width={1} />
      <AxisLine frame={frame} />
      <BandNames frame={frame} sets={sets} />
      {sets.map(({five}, index) => {
        const level = frame.y(sets.length - index - 1) - band / 2;
        const {box, lines} = shapesOf(
          frame,
          five,
          level,
          band * HALF_BOX_SHARE,
        );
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
