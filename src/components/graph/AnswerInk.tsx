import {
  curveOfTarget,
  landmarksOf,
  onNumberLine,
  plotsOfDrawing,
} from '../../drawing/answer';
import {endpointsOf} from '../../drawing/drawings';
import type {Plot} from '../../drawing/figure';
import {distinctPoints} from '../../drawing/geometry';
import {isOnGrid} from '../../drawing/grid';
import type {Frame} from '../../drawing/layout/frame';
import {numberLabel} from '../../drawing/numbers';
import type {Drawing, DrawingKey} from '../../drawing/types';
import {Captions} from '../figure/parts/Captions';
import {NumberLineInk} from '../figure/parts/NumberLineInk';
import {PlotLabels} from '../figure/parts/PlotLabels';
import {PlotShape} from '../figure/parts/PlotShape';
import {Overlay} from './Overlay';
import {ANSWER_PEN, GIVEN_PEN} from './pens';
import {spreadApart} from '../../drawing/layout/ticks';

interface AnswerInkProps {
  frame: Frame;
  drawingKey: DrawingKey;
  drawing: Drawing;
}

/** Above the line, where the answer cannot hide the climber's own circles. */
const LIFT = 22;

function NumberLineAnswer({frame, drawingKey}: AnswerInkProps) {
  const {marks, intervals} = onNumberLine(drawingKey.targets);
  const values = [
    ...marks,
    ...intervals.flatMap(endpointsOf).map(end => end.at),
  ];
  const level = frame.bottom - LIFT;
  const size = frame.fontSize + 1;
  const captions = spreadApart(
    values.map(value => ({
      text: numberLabel(value),
      at: [frame.x(value), level - 9 - size / 2],
    })),
    size,
  );
  return (
    <>
      <NumberLineInk
        frame={frame}
        marks={marks}
        intervals={intervals}
        pen={ANSWER_PEN}
        level={level}
      />
      <Captions
        captions={captions}
        size={size}
        color={ANSWER_PEN.color}
        weight="bold"
      />
    </>
  );
}

function GridAnswer({frame, drawingKey, drawing}: AnswerInkProps) {
  const {board, targets} = drawingKey;
  // Beside a crossing point, the lines' own points would only be clutter.
  const named =
    targets.length > 1
      ? targets.filter(({kind}) => kind === 'points')
      : targets;
  const points = distinctPoints(
    named.flatMap(target => landmarksOf(frame.grid, target)),
  ).filter(point => isOnGrid(frame.grid, point));
  const answer: Plot[] = [
    ...targets.flatMap(target => curveOfTarget(target) ?? []),
    {kind: 'dots', points, isOpen: true, showsPairs: true},
  ];
  const beneath = [
    ...(board.kind === 'graph' ? board.plots : []),
    ...plotsOfDrawing(drawingKey, drawing).flatMap(plot => plot ?? []),
  ];
  const colors = [
    ...answer.map(() => ANSWER_PEN.color),
    ...beneath.map(() => GIVEN_PEN.color),
  ];
  return (
    <>
      {answer.map((plot, index) => (
        <PlotShape key={index} frame={frame} plot={plot} pen={ANSWER_PEN} />
      ))}
      <PlotLabels
        frame={frame}
        plots={[...answer, ...beneath]}
        colors={colors}
      />
    </>
  );
}

/** The right answer, thin and labeled, over the climber's. */
export function AnswerInk(props: AnswerInkProps) {
  const Answer =
    props.drawingKey.board.kind === 'graph' ? GridAnswer : NumberLineAnswer;
  return (
    <Overlay>
      <Answer {...props} />
    </Overlay>
  );
}
