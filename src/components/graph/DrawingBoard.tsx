import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {describeBoard} from '../../drawing/describe';
import {largestBoard} from '../../drawing/layout/frame';
import type {Drawing, DrawingKey} from '../../drawing/types';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {speakSentence} from '../../typeset/sentence';
import {useFigureFontSize} from '../figure/useFigureFontSize';
import {CheckedBoard} from './CheckedBoard';
import {BoardControls} from './controls/BoardControls';
import {Legend} from './Legend';
import {OpenBoard} from './OpenBoard';
import {useSketch} from './useSketch';

interface DrawingBoardProps {
  drawingKey: DrawingKey;
  drawing: Drawing;
  onChange(drawing: Drawing): void;
  /** Locks the board and lays the right answer over the drawing. */
  isChecked: boolean;
}

const SIDE_PANEL_WIDTH = 190;
/** With this much more width than height, the controls stand beside a grid. */
const SPARE_WIDTH_FOR_PANEL = 120;

/** Where an answer is drawn. It fills the room that it is given. */
export function DrawingBoard({
  drawingKey,
  drawing,
  onChange,
  isChecked,
}: DrawingBoardProps) {
  const {board} = drawingKey;
  const [room, handleRoomLayout] = useMeasuredSize();
  const [stage, handleStageLayout] = useMeasuredSize();
  const [sketch, changeSketch] = useSketch(drawingKey, drawing, onChange);
  const fontSize = useFigureFontSize();
  const frame = useMemo(
    () => stage && largestBoard({...stage, fontSize}, board),
    [stage, fontSize, board],
  );
  const hasSidePanel =
    board.kind === 'graph' &&
    room !== null &&
    room.width - room.height > SPARE_WIDTH_FOR_PANEL;
  const editing = {drawingKey, sketch, onChange: changeSketch};

  return (
    <View
      onLayout={handleRoomLayout}
      style={[styles.room, hasSidePanel && styles.sideBySide]}>
      <View
        accessible
        role="img"
        aria-label={speakSentence(
          describeBoard(drawingKey, drawing, isChecked),
        )}
        onLayout={handleStageLayout}
        style={styles.stage}>
        {frame && (
          <View aria-hidden style={styles.centered}>
            {isChecked ? (
              <CheckedBoard
                frame={frame}
                drawingKey={drawingKey}
                drawing={drawing}
              />
            ) : (
              <OpenBoard frame={frame} {...editing} />
            )}
          </View>
        )}
      </View>
      <View style={[styles.panel, hasSidePanel && styles.sidePanel]}>
        {isChecked ? (
          <Legend drawingKey={drawingKey} drawing={drawing} />
        ) : (
          <BoardControls {...editing} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {flex: 1, gap: 6},
  sideBySide: {flexDirection: 'row'},
  stage: {flex: 1, minHeight: 96},
  centered: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  panel: {gap: 4},
  sidePanel: {width: SIDE_PANEL_WIDTH, justifyContent: 'center'},
});
