import {Path} from 'react-native-svg';
import {ticksOf} from '../../../drawing/grid';
import type {Frame} from '../../../drawing/layout/frame';
import {
  arrowhead,
  horizontal,
  straightPath,
  vertical,
} from '../../../drawing/layout/paths';
import {axisLetters, axisTitles, originOf} from '../../../drawing/layout/ticks';
import {usePalette} from '../../../hooks/usePalette';
import {UNITS_PER_EM, outlineMath} from '../../../typeset/outline';
import {Captions} from './Captions';
import {Trace} from './Trace';

interface GridLinesProps {
  frame: Frame;
}

const ARROW_REACH = 9;
const LETTER_SIZE = 16;

/** The squares of a grid and its two named axes. */
export function GridLines({frame}: GridLinesProps) {
  const {ink} = usePalette();
  const {grid, left, right, top, bottom, fontSize} = frame;
  const [originX, originY] = originOf(frame);
  const squares = straightPath(
    ...ticksOf(grid.x).map(x => vertical(frame.x(x), top, bottom)),
    ...ticksOf(grid.y).map(y => horizontal(frame.y(y), left, right)),
  );
  const axes = [
    horizontal(originY, left, right + ARROW_REACH),
    vertical(originX, bottom, top - ARROW_REACH),
  ];
  const arrows = axes.map(axis => arrowhead(axis, 5));
  return (
    <>
      <Trace path={squares} color="divider" width={1} />
      <Trace
        path={straightPath(...axes, ...arrows)}
        color="muted"
        width={1.5}
      />
      <Captions captions={axisTitles(frame)} size={fontSize} color="ink" />
      {axisLetters(frame).map(({text, at: [x, y]}) => (
        <Path
          key={text}
          d={outlineMath(text).path}
          transform={`translate(${x - 4} ${y + 3}) scale(${LETTER_SIZE / UNITS_PER_EM})`}
          fill={ink}
        />
      ))}
    </>
  );
}
