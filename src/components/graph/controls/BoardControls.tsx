import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FIGURE} from '../../../config/drawing';
import {isBlankDrawing} from '../../../drawing/drawings';
import {clearSketch} from '../../../drawing/edit/editor';
import {nextInstruction} from '../../../drawing/edit/instruction';
import {TextScaleContext, useTextScale} from '../../../hooks/useTextScale';
import {say} from '../../../i18n';
import {Label} from '../../common/Label';
import {BoardButton} from './BoardButton';
import {EndpointButton} from './EndpointButton';
import {PartTabs} from './PartTabs';
import {ShadeButtons} from './ShadeButtons';
import {StepButtons} from './StepButtons';
import type {ControlProps} from './types';

export function BoardControls(props: ControlProps) {
  const {drawingKey, sketch, onChange} = props;
  const {t} = useTranslation();
  // Any larger, and the controls would crowd out the board.
  const textScale = Math.min(useTextScale(), FIGURE.maxTextScale);
  const hasTabs = drawingKey.targets.length > 1;
  const hasShade = drawingKey.targets.some(({kind}) => kind === 'half-plane');
  return (
    <TextScaleContext value={textScale}>
      <Label variant="caption" color="muted" centered>
        {say(nextInstruction(drawingKey, sketch))}
      </Label>
      {(hasTabs || hasShade) && (
        <View style={styles.row}>
          {hasTabs && <PartTabs {...props} />}
          <ShadeButtons {...props} />
        </View>
      )}
      <View style={styles.row}>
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
    </TextScaleContext>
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
