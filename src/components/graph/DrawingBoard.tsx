import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Drawing, DrawingKey} from '../../drawing/types';
import {useMeasured} from '../../hooks/useMeasuredSize';
import {FixedRoom} from '../practice/parts/FixedRoom';
import {BoardStage} from './BoardStage';
import {BoardControls} from './controls/BoardControls';
import {PartTabs} from './controls/PartTabs';
import {
  CONTROLS_GAP,
  hasPartControls,
  placeControls,
  RAIL_WIDTH,
  SIDE_PANEL_WIDTH,
} from './controls/place';
import {ShadeButtons} from './controls/ShadeButtons';
import {Legend} from './Legend';
import {useSketch} from './useSketch';

interface DrawingBoardProps {
  drawingKey: DrawingKey;
  drawing: Drawing;
  onChange(drawing: Drawing): void;
  /** Locks the board and lays the right answer over the drawing. */
  isChecked: boolean;
}

/** Where an answer is drawn. It fills the room that it is given. */
export function DrawingBoard({
  drawingKey,
  drawing,
  onChange,
  isChecked,
}: DrawingBoardProps) {
  const [place, measuring] = useMeasured(
    useCallback(room => placeControls(drawingKey, room), [drawingKey]),
  );
  const [sketch, changeSketch] = useSketch(drawingKey, drawing, onChange);
  const hasSidePanel = place === 'beside';
  const hasRail = place === 'rail' && !isChecked;
  const editing = {drawingKey, sketch, onChange: changeSketch};
  const partControls = hasPartControls(drawingKey) && (
    <>
      <PartTabs {...editing} isUpright={hasRail} />
      <ShadeButtons {...editing} />
    </>
  );

  return (
    <View
      {...measuring}
      style={[styles.room, hasSidePanel && styles.sideBySide]}>
      <View style={styles.desk}>
        <BoardStage {...editing} isChecked={isChecked} />
        {hasRail && <View style={styles.rail}>{partControls}</View>}
      </View>
      <View style={[styles.panel, hasSidePanel && styles.sidePanel]}>
        <FixedRoom>
          {isChecked ? (
            <Legend drawingKey={drawingKey} drawing={drawing} />
          ) : (
            <BoardControls {...editing}>
              {!hasRail && partControls}
            </BoardControls>
          )}
        </FixedRoom>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {flex: 1, gap: CONTROLS_GAP},
  sideBySide: {flexDirection: 'row'},
  desk: {flex: 1, flexDirection: 'row', gap: CONTROLS_GAP, minHeight: 96},
  // A row that wraps after each control, so that they keep their own height.
  rail: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    width: RAIL_WIDTH,
    gap: CONTROLS_GAP,
  },
  panel: {gap: CONTROLS_GAP},
  sidePanel: {width: SIDE_PANEL_WIDTH, justifyContent: 'center'},
});
