import {View} from 'react-native';
import type {Frame} from '../../drawing/layout/frame';
import type {Drawing, DrawingKey} from '../../drawing/types';
import {AnswerInk} from './AnswerInk';
import {BoardPaper} from './BoardPaper';
import {ClimberInk} from './ClimberInk';

interface CheckedBoardProps {
  frame: Frame;
  drawingKey: DrawingKey;
  drawing: Drawing;
}

export function CheckedBoard(props: CheckedBoardProps) {
  return (
    <View>
      <BoardPaper
        frame={props.frame}
        board={props.drawingKey.board}
        hasLabels={false}
      />
      <ClimberInk {...props} />
      <AnswerInk {...props} />
    </View>
  );
}
