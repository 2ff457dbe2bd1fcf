import {G, Rect} from 'react-native-svg';
import type {Pair} from '../../../drawing/geometry';
import {arrowhead, straightPath} from '../../../drawing/layout/paths';
import {numberLabel} from '../../../drawing/numbers';
import {usePalette} from '../../../hooks/usePalette';
import {t} from '../../../i18n';
import {inOrderOnce} from '../../../utils/lists';
import {Captions} from '../parts/Captions';
import {Paper} from '../parts/Paper';
import {Trace} from '../parts/Trace';
import type {PictureProps} from './types';

const WIDEST = 260;
/** Keeps a title clear of the mark in an option's corner. */
const LEFTMOST_TITLE = 38;

export function MappingPicture({
  figure: {pairs},
  width: room,
  fontSize,
}: PictureProps<'mapping'>) {
  const palette = usePalette();
  const width = Math.min(room, WIDEST);
  const inputs = {
    title: t('figures.input'),
    x: width * 0.21,
    values: inOrderOnce(pairs.map(([input]) => input)),
  };
  const outputs = {
    title: t('figures.output'),
    x: width * 0.79,
    values: inOrderOnce(pairs.map(([, output]) => output)),
  };
  const rowHeight = fontSize * 2.2;
  const radius = fontSize * 1.8;
  const top = fontSize + 14;
  const rows = Math.max(inputs.values.length, outputs.values.length);
  const ovalHeight = rows * rowHeight + 14;
  const levelOf = (values: number[], value: number) =>
    top +
    ovalHeight / 2 +
    (values.indexOf(value) - (values.length - 1) / 2) * rowHeight;

  const shafts = pairs.map(([input, output]): Pair => {
    const from = levelOf(inputs.values, input);
    const to = levelOf(outputs.values, output);
    // Arrows to one output land a little apart, so that each head shows.
    const landing = to + ((from - to) / rowHeight) * 4;
    return [
      [inputs.x + radius - 6, from],
      [outputs.x - radius + 6, landing],
    ];
  });
  const heads = shafts.map(shaft => arrowhead(shaft, 5));

  return (
    <Paper size={{width, height: top + ovalHeight + 10}}>
      {[inputs, outputs].map(({title, x, values}) => (
        <G key={title}>
          <Rect
            x={x - radius}
            y={top}
            width={2 * radius}
            height={ovalHeight}
            rx={radius}
            fill={palette.card}
            stroke={palette.outline}
          />
          <Captions
            captions={[
              {text: title, at: [Math.max(x, LEFTMOST_TITLE), top / 2 + 1]},
            ]}
            size={fontSize}
          />
          <Captions
            captions={values.map(value => ({
              text: numberLabel(value),
              at: [x, levelOf(values, value)],
            }))}
            size={fontSize + 3}
            color="ink"
          />
        </G>
      ))}
      <Trace
        path={straightPath(...shafts, ...heads)}
        color="accent"
        width={1.8}
      />
    </Paper>
  );
}
