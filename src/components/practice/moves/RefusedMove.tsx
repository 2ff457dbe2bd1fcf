import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../../config/spacing';
import {usePalette} from '../../../hooks/usePalette';
import type {Sentence} from '../../../i18n';
import {ResultMark} from '../../common/ResultMark';
import {SentenceView} from '../../math/SentenceView';

interface RefusedMoveProps {
  label: Sentence;
  reason: Sentence;
}

export function RefusedMove({label, reason}: RefusedMoveProps) {
  const {wrongTint} = usePalette();
  return (
    <View style={[styles.note, {backgroundColor: wrongTint}]}>
      <ResultMark isRight={false} size={19} />
      <View style={styles.words}>
        <SentenceView
          sentence={label}
          weight="medium"
          size={15}
          color="wrong"
        />
        <SentenceView sentence={reason} size={15} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: 8,
    marginTop: 6,
    padding: 10,
    borderRadius: RADIUS.key,
  },
  words: {flex: 1},
});
