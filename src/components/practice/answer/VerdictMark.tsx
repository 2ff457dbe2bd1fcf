import {StyleSheet, View} from 'react-native';
import {t} from '../../../i18n';
import {Icon} from '../../common/Icon';
import {Label} from '../../common/Label';
import {ResultMark} from '../../common/ResultMark';
import {FIELD_TONES} from '../../keypad/EntryField';
import type {Mark} from '../controls/view';

interface VerdictMarkProps {
  mark: Mark;
}

export function VerdictMark({mark}: VerdictMarkProps) {
  const color = FIELD_TONES[mark].border;
  return (
    <View style={styles.mark}>
      <Label variant="row" weight="bold" color={color} maxScale={1.2}>
        {t(`practice.marks.${mark}`)}
      </Label>
      {mark === 'fix' ? (
        <Icon name="pencil" color={color} />
      ) : (
        <ResultMark isRight={mark === 'correct'} isDecorative />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
