import {StyleSheet, View} from 'react-native';
import {
  answersToMaster,
  isLookAhead,
  progressOf,
} from '../../../climb/practice/skills';
import type {Work} from '../../../climb/work/types';
import {GIVES_WAY} from '../../../config/practice';
import {skillById} from '../../../course/route';
import {useClimb} from '../../../hooks/useClimb';
import {useMeasuredWidth} from '../../../hooks/useMeasuredSize';
import {useSizes} from '../../../hooks/useSizes';
import {t} from '../../../i18n';
import {FigureView} from '../../figure/FigureView';
import {SentenceView} from '../../math/SentenceView';
import {WorkedSolution} from '../../results/WorkedSolution';
import {Kept} from '../../common/Kept';
import {Overflow} from '../../common/Overflow';
import type {ShownParts} from '../controls/view';
import {CardHeader} from './CardHeader';
import {LookAhead} from './LookAhead';
import {MasteryBar} from './MasteryBar';
import {StepList} from './StepList';
import {useFigureFit} from './useFigureFit';
import {useFolding} from './useFolding';

interface WorkPageProps {
  id: string;
  work: Work;
  shown: ShownParts;
  /** Leaves out what can wait, while something large has its turn. */
  isBrief: boolean;
  onMakeRoom?(): void;
}

/** In a test, solutions wait for the result. A drawing, or a choice of pictures, shows its own. */
function showsSolution({mode, status, problem}: Work): boolean {
  const {expected} = problem;
  const isPictured =
    expected.kind === 'drawn' ||
    (expected.kind === 'choice' && expected.options.some(({figure}) => figure));
  const isMissed = status === 'wrong' && !isPictured;
  return mode !== 'test' && (isMissed || status === 'given-up');
}

/** The problem and the work on it: what the work card holds. */
export function WorkPage({
  id,
  work,
  shown,
  isBrief,
  onMakeRoom,
}: WorkPageProps) {
  const climb = useClimb();
  const {height, isTight} = useSizes();
  const {problem, steps, status, mode} = work;
  const room = [id, height, status, isBrief, ...Object.values(shown)].join();
  const [width, measuring] = useMeasuredWidth();
  const figureFit = useFigureFit(room);
  const {capacity, fold, unfold} = useFolding(room, steps.length);
  const skill = problem.origin && skillById(problem.origin.skillId);
  const isReview =
    skill &&
    mode === 'practice' &&
    !climb.guide.pause &&
    progressOf(climb, skill.id).isMastered;
  const topic = isReview
    ? t('practice.card.review', {skill: skill.title})
    : skill?.title;
  const isSolutionShown = showsSolution(work);
  const isAlone =
    problem.math !== undefined &&
    steps.length === 0 &&
    !shown.board &&
    !isTight;
  const storySize = isTight ? 16 : 17;
  const isAboveBoard = shown.board && isBrief;
  const isTitleOnly =
    !problem.text && !problem.math && !problem.figure && steps.length === 0;

  function handleOverflow(excess: number) {
    figureFit.shrinkBy(excess);
    fold(excess);
  }

  return (
    <>
      <CardHeader
        problem={problem}
        topic={isBrief || !shown.sky ? undefined : topic}
        hasClose={!shown.sky}
        canUndo={status === 'open' && steps.length > 0 && !(isBrief && isTight)}
      />
      <View {...measuring} />
      <Overflow
        scene={id}
        ground="card"
        followsEnd={steps.length > 0 && !isSolutionShown}
        onOverflow={handleOverflow}
        onMakeRoom={onMakeRoom}
        style={[styles.page, !isTitleOnly && styles.filled]}>
        {skill && mode === 'window' && isLookAhead(climb, skill.id) && (
          <LookAhead skillId={skill.id} />
        )}
        {problem.text !== undefined && (
          <SentenceView
            sentence={problem.text}
            size={shown.sky ? storySize : 15}
            style={styles.given}
          />
        )}
        {problem.figure && (
          <View onLayout={figureFit.handleLayout} style={styles.given}>
            <FigureView
              figure={problem.figure}
              width={width}
              maxHeight={figureFit.maxHeight}
            />
          </View>
        )}
        <View
          role="group"
          aria-label={t('practice.card.name')}
          style={(isAlone || isSolutionShown) && styles.airy}>
          {isSolutionShown ? (
            <WorkedSolution problem={problem} showsProblem />
          ) : (
            <StepList
              work={work}
              width={width}
              capacity={capacity}
              onUnfold={unfold}
            />
          )}
        </View>
      </Overflow>
      <Kept>
        {skill &&
          mode === 'practice' &&
          status === 'correct' &&
          !isAboveBoard && (
            <MasteryBar count={answersToMaster(climb, skill.id)} />
          )}
      </Kept>
    </>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    flexShrink: GIVES_WAY.second,
  },
  filled: {minHeight: 34},
  given: {flexShrink: 0, marginBottom: 6},
  airy: {paddingVertical: 12},
});
