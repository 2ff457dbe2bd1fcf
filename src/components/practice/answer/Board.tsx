import {memo, useCallback, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {BOARD_HEIGHT, GIVES_WAY} from '../../../config/practice';
import {emptyDrawing} from '../../../drawing/drawings';
import type {Drawing, DrawingKey} from '../../../drawing/types';
import {useActions} from '../../../hooks/useActions';
import {useDraft} from '../../../hooks/useProblem';
import {useSizes} from '../../../hooks/useSizes';
import {DrawingBoard} from '../../graph/DrawingBoard';

interface BoardProps {
  drawingKey: DrawingKey;
  isChecked: boolean;
}

export const Board = memo(function Board({drawingKey, isChecked}: BoardProps) {
  const {updateDraft} = useActions();
  const {hasTwoColumns} = useSizes();
  const blank = useMemo(() => emptyDrawing(drawingKey), [drawingKey]);
  const drawing = useDraft(draft => draft.drawing) ?? blank;
  const handleChange = useCallback(
    (changed: Drawing) => updateDraft({drawing: changed}),
    [updateDraft],
  );
  const {least, best, checked} =
    BOARD_HEIGHT[drawingKey.board.kind === 'graph' ? 'graph' : 'numberLine'];
  return (
    <View
      style={[
        styles.board,
        !hasTwoColumns && {
          height: isChecked ? checked : best,
          minHeight: least,
        },
      ]}>
      <DrawingBoard
        drawingKey={drawingKey}
        drawing={drawing}
        onChange={handleChange}
        isChecked={isChecked}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  board: {flexGrow: 1, flexShrink: GIVES_WAY.first, marginTop: 4},
});
