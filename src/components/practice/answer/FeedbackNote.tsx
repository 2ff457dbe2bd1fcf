import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {testAhead} from '../../../climb/tests';
import type {OpenProblem} from '../../../climb/types';
import {RADIUS} from '../../../config/spacing';
import {useAppStore} from '../../../hooks/useAppStore';
import {usePalette} from '../../../hooks/usePalette';
import {TextButton} from '../../common/TextButton';
import {FIELD_TONES} from '../../keypad/EntryField';
import {SentenceView} from '../../math/SentenceView';
import {Overflow} from '../Overflow';
import {useControls} from '../useControls';
import type {PracticeView} from '../view';
import {noteFor} from './notes';
import {VerdictMark} from './VerdictMark';

interface FeedbackNoteProps {
  open: OpenProblem;
  view: PracticeView;
  offersSolution: boolean;
}

const UNFRAMED = {border: 'dock', fill: 'dock'} as const;

export function FeedbackNote({open, view, offersSolution}: FeedbackNoteProps) {
  const {t} = useTranslation();
  const palette = usePalette();
  const {showMeHow} = useControls();
  const nextTest = useAppStore(({climb, isUnlocked}) =>
    climb && !climb.certificate
      ? testAhead(climb.standing, isUnlocked)
      : undefined,
  );
  const {problem, status} = open.work;
  const note = noteFor(open, view, nextTest);

  // A choice or a drawing has no field to carry its verdict.
  if (
    problem.expected.kind !== 'typed' &&
    (status === 'correct' || status === 'wrong')
  ) {
    // Under options, a frame would look like one more of them.
    const {border, fill} =
      problem.expected.kind === 'choice' ? UNFRAMED : FIELD_TONES[status];
    return (
      <View
        style={[
          styles.banner,
          {borderColor: palette[border], backgroundColor: palette[fill]},
        ]}>
        <Overflow ground={fill} style={styles.bannerWords}>
          <SentenceView sentence={note} size={15} />
        </Overflow>
        <VerdictMark mark={status} />
      </View>
    );
  }
  return (
    <>
      {note !== '' && (
        <Overflow ground="dock" style={styles.note}>
          <SentenceView sentence={note} />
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
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: RADIUS.button,
  },
  bannerWords: {flexGrow: 1, flexBasis: 0, justifyContent: 'center'},
  note: {minHeight: 20, paddingHorizontal: 6},
});
