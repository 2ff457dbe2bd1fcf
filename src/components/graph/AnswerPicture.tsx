import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {describeBoard} from '../../drawing/describe';
import {emptyDrawing} from '../../drawing/drawings';
import {largestBoard, type Room} from '../../drawing/layout/frame';
import type {Drawing, DrawingKey} from '../../drawing/types';
import {PictureSlot} from '../figure/PictureSlot';
import {BoardPaper} from './BoardPaper';
import {CheckedBoard} from './CheckedBoard';
import {Legend} from './Legend';

interface AnswerPictureProps {
  drawingKey: DrawingKey;
  drawing?: Drawing;
}

/** The right answer as a figure, over the climber's drawing if there is one. */
export const AnswerPicture = memo(function AnswerPicture({
  drawingKey,
  drawing = emptyDrawing(drawingKey),
}: AnswerPictureProps) {
  function renderBoard(room: Room) {
    const frame = largestBoard(room, drawingKey.board);
    return (
      <>
        <BoardPaper frame={frame} board={drawingKey.board} />
        <CheckedBoard frame={frame} drawingKey={drawingKey} drawing={drawing} />
      </>
    );
  }

  return (
    <View style={styles.picture}>
      <PictureSlot description={describeBoard(drawingKey, drawing, true)}>
        {renderBoard}
      </PictureSlot>
      <Legend drawingKey={drawingKey} drawing={drawing} />
    </View>
  );
});

const styles = StyleSheet.create({
  picture: {width: '100%', gap: 4},
});
