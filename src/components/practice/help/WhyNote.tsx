import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Work} from '../../../climb/work/types';
import {whyFor} from '../../../climb/work/why';
import {RADIUS} from '../../../config/spacing';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {usePalette} from '../../../hooks/usePalette';
import {t} from '../../../i18n';
import {speakSentence} from '../../../typeset/sentence';
import {Label} from '../../common/Label';
import {TextButton} from '../../common/TextButton';
import {SentenceView} from '../../math/SentenceView';
import {CornerButton} from '../parts/CornerButton';
import {Overflow} from '../../common/Overflow';
import {Entrance} from '../parts/Entrance';
import {useControls} from '../controls/useControls';

interface WhyNoteProps {
  work: Work;
}

export const WhyNote = memo(function WhyNote({work}: WhyNoteProps) {
  const {closeHelp, openLesson} = useControls();
  const backgroundColor = usePalette().amberTint;
  const {origin} = work.problem;
  const why = whyFor(work);
  useAnnouncement(speakSentence(why));
  return (
    <Entrance
      motion="slide"
      role="note"
      style={[styles.note, {backgroundColor}]}>
      <View style={[styles.header, styles.inset]}>
        <Label variant="overline" color="amberInk" maxScale={1.3}>
          {t(
            work.steps.length > 0
              ? 'practice.whyNote.move'
              : 'practice.whyNote.idea',
          )}
        </Label>
        <CornerButton
          label={t('practice.whyNote.close')}
          color="amberInk"
          onPress={closeHelp}
        />
      </View>
      <Overflow ground="amberTint">
        <SentenceView sentence={why} style={styles.inset} />
        <View style={styles.footer}>
          {origin && (
            <TextButton
              icon="book"
              color="amberInk"
              label={t('practice.whyNote.lesson')}
              onPress={() => openLesson(origin.skillId)}
            />
          )}
        </View>
      </Overflow>
    </Entrance>
  );
});

const styles = StyleSheet.create({
  note: {
    flexShrink: 1,
    minHeight: 84,
    paddingHorizontal: 10,
    paddingTop: 8,
    borderRadius: RADIUS.pill,
  },
  // As far in as the link's own padding puts its icon.
  inset: {paddingHorizontal: 6},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  footer: {alignItems: 'flex-start', minHeight: 14},
});
