import {StyleSheet, View} from 'react-native';
import {FIELD_TEXT_SCALE} from '../../../config/practice';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {t, type Sentence} from '../../../i18n';
import {speakSentence} from '../../../typeset/sentence';
import {SentenceView} from '../../math/SentenceView';
import {CornerButton} from '../parts/CornerButton';
import {useControls} from '../controls/useControls';

interface AskProps {
  sentence: Sentence;
}

/** What the climber is asked for in place of the answer, and the way back. */
export function Ask({sentence}: AskProps) {
  const {backToAnswer} = useControls();
  useAnnouncement(speakSentence(sentence));
  return (
    <View style={styles.ask}>
      <SentenceView
        sentence={sentence}
        weight="medium"
        maxScale={FIELD_TEXT_SCALE}
        style={styles.words}
      />
      <CornerButton
        label={t('common.cancel')}
        color="muted"
        onPress={backToAnswer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ask: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
  words: {flex: 1},
});
