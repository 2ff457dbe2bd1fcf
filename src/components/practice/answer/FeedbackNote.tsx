import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../../config/spacing';
import {usePalette} from '../../../hooks/usePalette';
import {useHasLargeText} from '../../../hooks/useTextScale';
import {t} from '../../../i18n';
import {TextButton} from '../../common/TextButton';
import {FIELD_TONES} from '../../keypad/EntryField';
import {SentenceView} from '../../math/SentenceView';
import {Overflow} from '../../common/Overflow';
import {useControls} from '../controls/useControls';
import type {Note} from './useNote';
import {VerdictMark} from './VerdictMark';

interface FeedbackNoteProps {
  note?: Note;
  /** Under options, a frame would look like one more of them. */
  isFramed: boolean;
  offersSolution: boolean;
}

const UNFRAMED = {border: 'dock', fill: 'dock'} as const;

export function FeedbackNote({
  note,
  isFramed,
  offersSolution,
}: FeedbackNoteProps) {
  const palette = usePalette();
  const isStacked = useHasLargeText();
  const {showMeHow} = useControls();

  if (note?.verdict) {
    const {border, fill} = isFramed ? FIELD_TONES[note.verdict] : UNFRAMED;
    const colors = {
      borderColor: palette[border],
      backgroundColor: palette[fill],
    };
    return (
      <View style={[styles.banner, isStacked && styles.stacked, colors]}>
        <Overflow ground={fill} style={!isStacked && styles.bannerWords}>
          <SentenceView sentence={note.sentence} size={15} />
        </Overflow>
        <VerdictMark mark={note.verdict} />
      </View>
    );
  }
  return (
    <>
      {note && (
        <Overflow ground="dock" style={styles.note}>
          <SentenceView sentence={note.sentence} />
        </Overflow>
      )}
      {offersSolution && (
        <TextButton
          icon="lightbulb"
          label={t('practice.showMeHow')}
          onPress={showMeHow}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexShrink: 1,
    columnGap: 10,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: RADIUS.button,
  },
  stacked: {flexDirection: 'column-reverse'},
  bannerWords: {flexGrow: 1, flexBasis: 0, justifyContent: 'center'},
  note: {minHeight: 20, paddingHorizontal: 6},
});
