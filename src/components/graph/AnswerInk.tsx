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
import {toPixel, type Frame} from '../../drawing/layout/frame';
import {straightPath} from '../../drawing/layout/paths';
import {spreadApart} from '../../drawing/layout/ticks';
import {numberLabel} from '../../drawing/numbers';
import {stipple} from '../../drawing/plots';
import type {Drawing, DrawingKey} from '../../drawing/types';
import {Captions} from '../figure/parts/Captions';
import {NumberLineInk} from '../figure/parts/NumberLineInk';
import {PlotLabels} from '../figure/parts/PlotLabels';
import {PlotShape} from '../figure/parts/PlotShape';
import {Trace} from '../figure/parts/Trace';
import {Overlay} from './Overlay';
import {ANSWER_PEN, GIVEN_PEN} from './pens';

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

/** Dotted, because a second wash over the climber's own would turn to mud. */
function RightRegion({frame, drawingKey}: Omit<AnswerInkProps, 'drawing'>) {
  const planes = drawingKey.targets.filter(
    target => target.kind === 'half-plane',
  );
  if (planes.length === 0) {
    return null;
  }
  const dots = stipple(frame.grid, planes).map(dot => [toPixel(frame, dot)]);
  return (
    <Trace
      path={straightPath(...dots)}
      color={ANSWER_PEN.color}
      width={ANSWER_PEN.width}
    />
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
      <RightRegion frame={frame} drawingKey={drawingKey} />
      {answer.map((plot, index) => (
        <PlotShape
          key={index}
          frame={frame}
          plot={plot}
          pen={ANSWER_PEN}
          hasShade={false}
        />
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
