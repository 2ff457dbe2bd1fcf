import {memo, useReducer} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE} from '../../config/spacing';
import type {Lesson, LessonStep} from '../../course/lesson';
import type {Skill} from '../../course/route';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {usePalette} from '../../hooks/usePalette';
import {useSizes} from '../../hooks/useSizes';
import {t} from '../../i18n';
import {speakSentence} from '../../typeset/sentence';
import {speakMath} from '../../typeset/speech';
import {Card} from '../common/Card';
import {Dock} from '../common/Dock';
import {Pill} from '../common/Pill';
import {TopBar} from '../common/TopBar';
import {useMathScale} from '../math/useMathScale';
import {ScreenFrame} from '../scenery/ScreenFrame';
import {exampleBlocks, ideaBlocks} from './blocks';
import {LessonControls} from './LessonControls';
import {LessonScroll} from './LessonScroll';
import {FIRST_READING, readOn} from './reading';
import type {LessonExit} from './types';

interface LessonScreenProps {
  skill: Skill;
  lesson: Lesson;
  exit: LessonExit;
  onExit(): void;
  onClose(): void;
}

const SCENE_HEIGHT = 84;

function speakStep({label, expr}: LessonStep): string {
  return expr
    ? `${speakSentence(label)}: ${speakMath(expr)}`
    : speakSentence(label);
}

const LessonTopBar = memo(function LessonTopBar({
  onClose,
}: Pick<LessonScreenProps, 'onClose'>) {
  return (
    <TopBar onClose={onClose}>
      <Pill icon="book" label={t('lesson.title')} />
    </TopBar>
  );
});

export function LessonScreen({
  skill,
  lesson,
  exit,
  onExit,
  onClose,
}: LessonScreenProps) {
  const {dock} = usePalette();
  const isLow = useSizes().sizeClass === 'landscape';
  const fontScale = useMathScale();
  const [reading, dispatch] = useReducer(readOn, FIRST_READING);
  const {steps} = lesson.examples[reading.tier];
  const newest = steps[reading.stepsShown - 1];
  useAnnouncement(newest && speakStep(newest));

  function blocksFor(width: number) {
    const room = {width, fontScale};
    return [
      ...ideaBlocks(lesson, skill.title, room),
      ...exampleBlocks(lesson, {reading, room, dispatch}),
    ];
  }

  const controls = (
    <LessonControls
      stepsShown={reading.stepsShown}
      total={steps.length}
      exit={exit}
      onPrevious={() => dispatch({type: 'previous'})}
      onNext={() => dispatch({type: 'next'})}
      onExit={onExit}
    />
  );
  return (
    <ScreenFrame
      legIndex={skill.legIndex}
      scrolls={false}
      sceneHeight={isLow ? 0 : SCENE_HEIGHT}
      topBar={<LessonTopBar onClose={onClose} />}
      dock={!isLow && <Dock>{controls}</Dock>}>
      <View style={styles.columns}>
        <Card style={styles.card}>
          <LessonScroll blocksFor={blocksFor} spotlight={reading.spotlight} />
        </Card>
        {isLow && (
          <View style={[styles.side, {backgroundColor: dock}]}>{controls}</View>
        )}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row', gap: SPACE.compactGutter},
  side: {
    width: '32%',
    alignSelf: 'flex-end',
    padding: SPACE.compactGutter,
    borderRadius: RADIUS.card,
  },
  card: {flex: 1, padding: 0, overflow: 'hidden'},
});
