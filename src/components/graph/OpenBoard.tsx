import {StyleSheet, View} from 'react-native';
import {applyTouch, previewTouch} from '../../drawing/edit/touch';
import type {Sketch} from '../../drawing/edit/types';
import type {Point} from '../../drawing/figure';
import {fromPixel, type Frame} from '../../drawing/layout/frame';
import {smoothPath} from '../../drawing/layout/paths';
import type {DrawingKey} from '../../drawing/types';
import {Trace} from '../figure/parts/Trace';
import {ClimberInk} from './ClimberInk';
import {GivenLabels} from './GivenLabels';
import {Grips} from './Grips';
import {Overlay} from './Overlay';
import {penForPart} from './pens';
import {TouchSurface} from './TouchSurface';

interface OpenBoardProps {
  frame: Frame;
  drawingKey: DrawingKey;
  sketch: Sketch;
  onChange(sketch: Sketch): void;
}

/** Over the paper, the drawing while it can be changed. */
export function OpenBoard({
  frame,
  drawingKey,
  sketch,
  onChange,
}: OpenBoardProps) {
  const {board} = drawingKey;
  const {left, right, top, bottom} = frame;
  const inUnits = (pixels: Point[]) =>
    pixels.map(pixel => fromPixel(frame, pixel));

  function handleTouch(pixels: Point[]) {
    onChange(applyTouch(drawingKey, sketch, inUnits(pixels)));
  }

  function renderTouch(pixels: Point[]) {
    const {shown, inkedPart} = previewTouch(
      drawingKey,
      sketch,
      inUnits(pixels),
    );
    return (
      <>
        <ClimberInk
          frame={frame}
          drawingKey={drawingKey}
          drawing={shown.drawing}
        />
        <Grips
          frame={frame}
          drawingKey={drawingKey}
          sketch={shown}
          isDragging={shown !== sketch}
        />
        <Overlay>
          {inkedPart !== undefined && (
            <Trace {...penForPart(inkedPart)} path={smoothPath(pixels)} />
          )}
        </Overlay>
      </>
    );
  }

  return (
    <>
      {board.kind === 'graph' && (
        <GivenLabels frame={frame} plots={board.plots} />
      )}
      <View
        testID="board-axes"
        style={[
          styles.axes,
          {left, top, width: right - left, height: bottom - top},
        ]}
      />
      <TouchSurface onTouch={handleTouch}>{renderTouch}</TouchSurface>
    </>
  );
}

const styles = StyleSheet.create({
  axes: {position: 'absolute'},
});
