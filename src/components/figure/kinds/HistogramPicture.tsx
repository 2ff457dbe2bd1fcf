import {ticksOf} from '../../../drawing/grid';
import {
  footerHeight,
  frameWithin,
  toPixel,
  widestTick,
} from '../../../drawing/layout/frame';
import {
  horizontal,
  rectangle,
  straightPath,
} from '../../../drawing/layout/paths';
import {numbersBeside} from '../../../drawing/layout/ticks';
import {AxisLine} from '../parts/AxisLine';
import {AxisNumbers} from '../parts/AxisNumbers';
import {Paper} from '../parts/Paper';
import {Trace} from '../parts/Trace';
import type {PictureProps} from './types';

export function HistogramPicture({
  figure,
  width,
  height,
  fontSize,
}: PictureProps<'histogram'>) {
  const {axis, counts, countTitle} = figure;
  const y = {min: 0, max: Math.max(...counts) + 1, step: 1, title: countTitle};
  const frame = frameWithin(
    {width, height: Math.min(height, width * 0.8), fontSize},
    {x: axis, y},
    {
      left: widestTick(y, fontSize) + 16,
      top: fontSize + 18,
      bottom: footerHeight(axis, fontSize),
    },
  );
  const guides = ticksOf(y).map(tick =>
    horizontal(frame.y(tick), frame.left, frame.right),
  );
  const bars = counts.map((count, index) => {
    const start = axis.min + index * axis.step;
    return rectangle(
      toPixel(frame, [start, count]),
      toPixel(frame, [start + axis.step, 0]),
    );
  });
  return (
    <Paper size={frame}>
      <Trace path={straightPath(...guides)} color="divider" width={1} />
      <Trace
        path={straightPath(...bars)}
        color="accent"
        width={1.5}
        wash={0.3}
      />
      <AxisNumbers
        numbers={numbersBeside(frame, frame.left - 2, fontSize + 2)}
        size={fontSize}
      />
      <AxisLine frame={frame} />
    </Paper>
  );
}
