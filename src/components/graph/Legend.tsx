import {StyleSheet, View} from 'react-native';
import {isBlankDrawing} from '../../drawing/drawings';
import type {Drawing, DrawingKey, Target} from '../../drawing/types';
import {t} from '../../i18n';
import {Label} from '../common/Label';
import {ANSWER_PEN, penForPart} from './pens';
import {Swatch} from './Swatch';

interface LegendProps {
  drawingKey: DrawingKey;
  drawing: Drawing;
}

const ENTRIES = {
  marks: {noun: 'answer', yours: 'dot', correct: 'dot'},
  points: {noun: 'answer', yours: 'dot', correct: 'ring'},
  intervals: {noun: 'graph', yours: 'dot', correct: 'dot'},
  'half-plane': {noun: 'graph', yours: 'dot', correct: 'dot'},
  line: {noun: 'line', yours: 'line', correct: 'line'},
  fit: {noun: 'fit', yours: 'line', correct: 'line'},
  parabola: {noun: 'curve', yours: 'line', correct: 'line'},
} as const satisfies Record<Target['kind'], object>;

export function Legend({drawingKey: {targets}, drawing}: LegendProps) {
  const kind = targets[0]?.kind ?? 'line';
  const alike = targets.filter(target => target.kind === kind);
  const {yours, correct} = ENTRIES[kind];
  const noun = alike.length > 1 ? 'graph' : ENTRIES[kind].noun;
  return (
    <View aria-hidden style={styles.legend}>
      {!isBlankDrawing(drawing) && (
        <View style={styles.entry}>
          {alike.map((_, index) => (
            <Swatch key={index} pen={penForPart(index)} shape={yours} />
          ))}
          <Label variant="caption" weight="medium">
            {t(`drawing.legend.yours.${noun}`)}
          </Label>
        </View>
      )}
      <View style={styles.entry}>
        <Swatch pen={ANSWER_PEN} shape={correct} />
        <Label variant="caption" weight="medium">
          {t(`drawing.legend.correct.${noun}`)}
        </Label>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 16,
    paddingTop: 4,
  },
  entry: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
