import {memo, useCallback, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {BOARD_HEIGHT, GIVES_WAY} from '../../../config/practice';
import {emptyDrawing} from '../../../drawing/drawings';
import type {Drawing, DrawingKey} from '../../../drawing/types';
import {useActions} from '../../../hooks/useActions';
import {useDraft} from '../../../hooks/useProblem';
import {DrawingBoard} from '../../graph/DrawingBoard';
import {useLayoutName} from '../layouts/useLayoutName';

interface BoardProps {
  drawingKey: DrawingKey;
  isChecked: boolean;
}

export const Board = memo(function Board({drawingKey, isChecked}: BoardProps) {
  const {updateDraft} = useActions();
  const layout = useLayoutName();
  const blank = useMemo(() => emptyDrawing(drawingKey), [drawingKey]);
  const drawing = useDraft(draft => draft.drawing) ?? blank;
  const handleChange = useCallback(
    (changed: Drawing) => updateDraft({drawing: changed}),
    [updateDraft],
  );
  const kind = drawingKey.board.kind === 'graph' ? 'graph' : 'numberLine';
  const {least, best} = BOARD_HEIGHT[kind][isChecked ? 'checked' : 'open'];
  return (
    <View
      style={[
        styles.board,
        layout === 'upright' && {height: best, minHeight: least},
        layout === 'scrolling' && {height: best},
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
