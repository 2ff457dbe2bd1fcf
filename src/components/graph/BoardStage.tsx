import {StyleSheet, View} from 'react-native';
import {describeBoard} from '../../drawing/describe';
import {speakSentence} from '../../typeset/sentence';
import {BoardPaper} from './BoardPaper';
import {CheckedBoard} from './CheckedBoard';
import {OpenBoard} from './OpenBoard';
import {useBoardFrame} from './useBoardFrame';
import type {ControlProps} from './controls/types';

interface BoardStageProps extends ControlProps {
  isChecked: boolean;
}

/** The paper and its ink, as large as they fit. Measuring it redraws no control. */
export function BoardStage({isChecked, ...editing}: BoardStageProps) {
  const {drawingKey} = editing;
  const {drawing} = editing.sketch;
  const {board} = drawingKey;
  const [frame, measuring] = useBoardFrame(board, isChecked);
  return (
    <View
      accessible
      role="img"
      aria-label={speakSentence(describeBoard(drawingKey, drawing, isChecked))}
      {...measuring}
      style={styles.stage}>
      {frame && (
        <View aria-hidden style={styles.centered}>
          <View testID="board">
            <BoardPaper frame={frame} board={board} />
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
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1},
  centered: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
