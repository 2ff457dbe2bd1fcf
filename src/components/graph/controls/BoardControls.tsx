import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {isBlankDrawing} from '../../../drawing/drawings';
import {clearSketch} from '../../../drawing/edit/editor';
import {nextInstruction} from '../../../drawing/edit/instruction';
import {say, t} from '../../../i18n';
import {Label} from '../../common/Label';
import {BoardButton} from './BoardButton';
import {EndpointButton} from './EndpointButton';
import {StepButtons} from './StepButtons';
import type {ControlProps} from './types';

interface BoardControlsProps extends ControlProps {
  /** A row above the buttons. */
  children: ReactNode;
}

export function BoardControls({children, ...props}: BoardControlsProps) {
  const {drawingKey, sketch, onChange} = props;
  return (
    <>
      <Label variant="caption" color="muted" centered>
        {say(nextInstruction(drawingKey, sketch))}
      </Label>
      {children && <View style={styles.row}>{children}</View>}
      <View testID="board-buttons" style={styles.row}>
        <StepButtons {...props} />
        <EndpointButton {...props} />
        <BoardButton
          label={t('drawing.controls.clear')}
          caption={t('drawing.controls.clear')}
          icon="eraser"
          disabled={isBlankDrawing(sketch.drawing)}
          onPress={() => onChange(clearSketch(drawingKey, sketch))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 2,
    rowGap: 4,
  },
});
