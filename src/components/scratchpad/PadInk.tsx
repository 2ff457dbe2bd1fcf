import {memo} from 'react';
import {G} from 'react-native-svg';
import {chunk} from 'simple-statistics';
import {SCRATCHPAD} from '../../config/drawing';
import {smoothPath} from '../../drawing/layout/paths';
import type {Stroke} from '../../drawing/types';
import {Trace} from '../figure/parts/Trace';
import {Overlay} from '../graph/Overlay';

interface PadInkProps {
  strokes: Stroke[];
  scale: number;
}

/** Strokes share a path in batches, so that a new one redraws only the last. */
const BATCH_SIZE = 25;

const Batch = memo(
  function Batch({strokes}: {strokes: Stroke[]}) {
    const path = strokes.map(stroke => smoothPath(stroke.points)).join('');
    return <Trace path={path} color="ink" width={SCRATCHPAD.penWidth} />;
  },
  ({strokes: before}, {strokes: after}) =>
    before.length === after.length &&
    before.every((stroke, index) => stroke === after[index]),
);

export const PadInk = memo(function PadInk({strokes, scale}: PadInkProps) {
  return (
    <Overlay>
      <G transform={`scale(${scale})`}>
        {chunk(strokes, BATCH_SIZE).map((batch, index) => (
          <Batch key={index} strokes={batch} />
        ))}
      </G>
    </Overlay>
  );
});
